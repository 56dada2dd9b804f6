import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, IconBadge, ListRow, RowGroup } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/clientNames';
import { formatSessionTitle } from '../../utils/session/sessionText';
import { CheckInReminderRow } from '../progress/CheckInReminderRow';
import { NextAppointmentRow } from '../schedule/NextAppointmentRow';

export function TodayLinks({
  today: { coachReply, coachName },
}: {
  today: Schemas['TodayResponse'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, role, intakeCompletedAt } = useCurrentUser();
  const isTrainer = role === 'trainer';
  const coach = coachName ?? t('session.detail.coach');

  return (
    <>
      {coachName && !intakeCompletedAt ? (
        <RowGroup>
          <ListRow
            title={t('session.today.intakeTitle')}
            subtitle={t('session.today.intakeHint', {
              coach: getFirstName(coachName),
            })}
            leading={<IconBadge icon="clipboard" tone="warning" />}
            onPress={() => navigation.navigate('Intake')}
          />
        </RowGroup>
      ) : null}
      {coachReply && (
        <RowGroup>
          <ListRow
            title={t('session.today.coachReply', {
              coach: getFirstName(coach),
              title: formatSessionTitle(coachReply.sessionTitle),
            })}
            subtitle={t('session.today.quote', { text: coachReply.text })}
            leading={<Avatar name={coach} size={36} />}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                sessionId: coachReply.sessionId,
              })
            }
          />
        </RowGroup>
      )}
      {coachName ? <NextAppointmentRow /> : null}
      <CheckInReminderRow />
      <RowGroup>
        {isTrainer && (
          <ListRow
            title={t('common.tabs.Plans')}
            leading={<IconBadge icon="clipboard" />}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
        {isTrainer && (
          <ListRow
            title={t('common.tabs.Progress')}
            leading={<IconBadge icon="stats-chart" />}
            onPress={() => navigation.navigate('Progress')}
          />
        )}
        <ListRow
          title={t('session.history.title')}
          leading={<IconBadge icon="time" />}
          onPress={() => navigation.navigate('SessionHistory', { userId })}
        />
      </RowGroup>
    </>
  );
}
