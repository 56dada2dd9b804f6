import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconBadge,
  type IconName,
  ListRow,
} from '../../../components/ui';
import type { ActivityEvent } from '../../../hooks/queries/activity';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { ClientTab } from '../../../navigation/types';
import type { Tone } from '../../../theme';
import { useDistinctClientName } from '../useDistinctClientName';
import {
  describeRecord,
  formatEventAge,
  getEventDetail,
  getEventTitle,
} from './activityText';

/** `tab` is the tab of the client's page that an event without its own screen opens. */
const EVENT_TYPES: Record<
  ActivityEvent['type'],
  { icon: IconName; tone: Tone; tab?: ClientTab }
> = {
  joined: { icon: 'person-add', tone: 'success' },
  left: { icon: 'person-remove', tone: 'neutral' },
  intake: { icon: 'clipboard', tone: 'accent', tab: 'intake' },
  health_change: { icon: 'medkit', tone: 'danger', tab: 'intake' },
  workout: { icon: 'checkmark-done', tone: 'success' },
  record: { icon: 'trophy', tone: 'warning' },
  check_in: { icon: 'body', tone: 'accent' },
  missed_session: { icon: 'close-circle', tone: 'danger', tab: 'schedule' },
  compliance_alert: { icon: 'alert-circle', tone: 'warning' },
  program_ending: { icon: 'flag', tone: 'accent' },
  renewal_due: { icon: 'calendar', tone: 'warning', tab: 'renewal' },
  weekly_summary: { icon: 'stats-chart', tone: 'neutral', tab: 'reports' },
};

type ActivityRowProps = { event: ActivityEvent; record?: ActivityEvent };

export const ActivityRow = memo(function ActivityRow({
  event,
  record,
}: ActivityRowProps) {
  const getName = useDistinctClientName();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const unit = useUnits();
  const { icon, tone, tab } = EVENT_TYPES[(record ?? event).type];

  function openSubject() {
    const { subjectId } = event;
    if (subjectId && (event.type === 'workout' || event.type === 'record')) {
      navigation.navigate('SessionDetail', { sessionId: subjectId });
    } else if (subjectId && event.type === 'check_in') {
      navigation.navigate('CheckInDetail', { checkInId: subjectId });
    } else {
      navigation.navigate('ClientDetail', { clientId: event.clientId, tab });
    }
  }

  return (
    <ListRow
      title={getEventTitle(event, getName(event.clientName))}
      subtitle={getEventDetail(event, unit)}
      subtitleTone={event.values.isFlagged ? 'danger' : 'secondary'}
      footer={
        record && (
          <AppText variant="small" tone="warning">
            {t('home.activity.record', {
              detail: describeRecord(record.values, unit),
            })}
          </AppText>
        )
      }
      leading={<IconBadge icon={icon} tone={tone} />}
      value={formatEventAge(event.at)}
      hasChevron={false}
      onPress={openSubject}
    />
  );
});
