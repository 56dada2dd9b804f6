import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconBadge,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import type { Client } from '../../../hooks/queries/clients';
import {
  type Appointment,
  useAppointments,
} from '../../../hooks/queries/schedule';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { isAwaitingOutcome } from '../../../utils/appointments';
import { getFirstName } from '../../../utils/clientNames';
import { AppointmentActionSheet } from '../../schedule/actions/AppointmentActionSheet';
import { useAppointmentActions } from '../../schedule/actions/useAppointmentActions';
import { formatTimeSpan } from '../../schedule/appointmentText';
import { ClientTaskRow } from './ClientTaskRow';
import { listClientTasks } from './clientTasks';

const COLLAPSED_ROW_COUNT = 3;
const UNMARKED_WINDOW_DAYS = 7;

/** Returns the recent appointments that ended without an outcome, the latest first. */
function useUnmarkedAppointments(now: Date): Appointment[] {
  const today = startOfDay(now);
  const { data = [] } = useAppointments({
    start: addDays(today, -UNMARKED_WINDOW_DAYS),
    end: addDays(today, 1),
  });
  return data
    .filter((item) => !item.isReadOnly && isAwaitingOutcome(item, now))
    .reverse();
}

export function CoachTaskList({ clients }: { clients: Client[] }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const actions = useAppointmentActions();
  const unmarkedAppointments = useUnmarkedAppointments(now);
  const [selected, setSelected] = useState<Appointment | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...listClientTasks(clients, now).map((task) => (
      <ClientTaskRow key={`${task.type} ${task.client.id}`} {...task} />
    )),
    ...unmarkedAppointments.map((appointment) => (
      <ListRow
        key={appointment.id}
        title={t('home.tasks.markOutcome', {
          name: getFirstName(appointment.clientName),
        })}
        subtitle={formatTimeSpan(appointment)}
        leading={<IconBadge icon="time" tone="warning" />}
        onPress={() => setSelected(appointment)}
      />
    )),
  ];
  const expansionAction = {
    label: isExpanded
      ? t('home.tasks.showFewer')
      : t('home.tasks.showAll', { count: rows.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      {rows.length > 0 && (
        <>
          <SectionHeading
            title={t('home.tasks.title')}
            action={
              rows.length > COLLAPSED_ROW_COUNT ? expansionAction : undefined
            }
          />
          <RowGroup>
            {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
          </RowGroup>
        </>
      )}
      <AppointmentActionSheet
        appointment={selected}
        actions={actions}
        onClose={() => setSelected(null)}
      />
    </>
  );
}
