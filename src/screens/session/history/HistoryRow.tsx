import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateBadge, Icon, ListRow, Row, Tag } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatLongDate, parseDate } from '../../../utils/dates';
import {
  formatSessionTitle,
  formatSessionTotals,
} from '../../../utils/session/sessionText';

const UNTITLED_NAME_COUNT = 2;

export function HistoryRow({
  session,
}: {
  session: Schemas['SessionHistoryItem'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useUnits();
  const date = parseDate(session.localDate);
  const { recordCount } = session;
  const hasText = session.hasNote || session.hasCoachReply;
  const title =
    session.title ??
    (session.exerciseNames.slice(0, UNTITLED_NAME_COUNT).join(', ') ||
      formatSessionTitle(null));
  const totals = formatSessionTotals(session, unit);
  const labelParts = [
    title,
    formatLongDate(date),
    totals,
    recordCount > 0 && t('session.history.records', { count: recordCount }),
    hasText && t('session.history.hasNote'),
  ];

  return (
    <ListRow
      title={title}
      subtitle={totals}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<DateBadge date={date} />}
      hasChevron={false}
      trailing={
        (recordCount > 0 || hasText) && (
          <Row gap="sm">
            {hasText && <Icon name="chatbubble" size={15} tone="muted" />}
            {recordCount > 0 && (
              <Tag label={String(recordCount)} icon="trophy" tone="warning" />
            )}
          </Row>
        )
      }
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
    />
  );
}
