import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, RowGroup } from '../../components/ui';
import { useNextAthleteAppointment } from '../../hooks/queries/schedule';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getEndTime } from '../../utils/appointments';
import { getFirstName } from '../../utils/clientNames';
import { formatTimeSpan } from './appointmentText';

/** The client's next session with their coach. Draws nothing when there is none. */
export function NextAppointmentRow() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const hasCoach = useCurrentUser().role !== 'lifter';
  const appointment = useNextAthleteAppointment({ isEnabled: hasCoach }).data
    ?.appointment;

  // The persisted response can outlast the appointment while the phone is offline.
  if (!hasCoach || !appointment || getEndTime(appointment) <= now) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="calendar" />}
        title={t('schedule.nextSession.withCoach', {
          name: getFirstName(appointment.coachName),
        })}
        subtitle={formatTimeSpan(appointment)}
      />
    </RowGroup>
  );
}
