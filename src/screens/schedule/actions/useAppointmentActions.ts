import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/ui';
import {
  type Appointment,
  type MarkedOutcome,
  useSetAppointmentOutcome,
} from '../../../hooks/queries/schedule';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { parseDate } from '../../../utils/dates';
import { useSessionStarter } from '../../session/useSessionStarter';

export function canStartSession(appointment: Appointment): boolean {
  return (
    appointment.outcome === 'scheduled' &&
    appointment.userId !== null &&
    !appointment.isReadOnly &&
    isToday(parseDate(appointment.at))
  );
}

export function useAppointmentActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { startSession, isStarting } = useSessionStarter();
  const setOutcome = useSetAppointmentOutcome();

  function saveOutcome(
    appointmentId: string,
    outcome: MarkedOutcome,
    onUndo?: () => void
  ) {
    // `mutate` would drop these callbacks if the screen closed first.
    setOutcome.mutateAsync({ appointmentId, outcome }).then(
      () => showSnackbar(t(`schedule.marked.${outcome}`), { onUndo }),
      (error: unknown) => showSnackbar(getErrorMessage(error))
    );
  }

  return {
    isStarting,
    /** The outcome that is being saved. */
    pendingChange: setOutcome.isPending ? setOutcome.variables : undefined,
    markOutcome(
      { id, outcome: previous }: Appointment,
      outcome: MarkedOutcome
    ) {
      saveOutcome(
        id,
        outcome,
        previous === 'rescheduled' ? undefined : () => saveOutcome(id, previous)
      );
    },
    startSession({ userId, workout }: Appointment) {
      if (userId) {
        startSession({ userId, programDayRef: workout?.programDayRef });
      }
    },
    openForm({ id }: Appointment, includesFuture = false) {
      navigation.navigate('AppointmentForm', {
        appointmentId: id,
        includesFuture,
      });
    },
    openClient({ clientId }: Appointment) {
      navigation.navigate('ClientDetail', { clientId });
    },
  };
}

export type AppointmentActions = ReturnType<typeof useAppointmentActions>;
