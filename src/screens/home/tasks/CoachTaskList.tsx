import { useNavigation } from '@react-navigation/native';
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
import { useUnansweredNotes } from '../../../hooks/queries/activity';
import type { Client } from '../../../hooks/queries/clients';
import {
  type Appointment,
  useAppointments,
} from '../../../hooks/queries/schedule';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { isAwaitingOutcome } from '../../../utils/appointments';
import { AppointmentActionSheet } from '../../schedule/actions/AppointmentActionSheet';
import { useAppointmentActions } from '../../schedule/actions/useAppointmentActions';
import { formatTimeSpan } from '../../schedule/appointmentText';
import { useDistinctClientName } from '../useDistinctClientName';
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
  const navigation = useNavigation();
  const getName = useDistinctClientName();
  const notes = useUnansweredNotes().data?.items ?? [];
  const actions = useAppointmentActions();
  const unmarkedAppointments = useUnmarkedAppointments(now);
  const [selected, setSelected] = useState<Appointment | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...notes.map(({ sessionId, clientName, note }) => (
      <ListRow
        key={sessionId}
        title={t('home.tasks.reply', { name: getName(clientName) })}
        subtitle={t('home.activity.quotedNote', { note })}
        leading={<IconBadge icon="chatbubble" />}
        onPress={() => navigation.navigate('SessionDetail', { sessionId })}
      />
    )),
    ...listClientTasks(clients, now).map((task) => (
      <ClientTaskRow key={`${task.type} ${task.client.id}`} {...task} />
    )),
    ...unmarkedAppointments.map((appointment) => (
      <ListRow
        key={appointment.id}
        title={t('home.tasks.markOutcome', {
          name: getName(appointment.clientName),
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
