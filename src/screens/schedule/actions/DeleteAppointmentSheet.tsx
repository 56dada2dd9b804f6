import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  OptionCard,
  useSnackbar,
} from '../../../components/ui';
import {
  type Appointment,
  useDeleteAppointment,
} from '../../../hooks/queries/schedule';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatTime, formatWeekdayDate } from '../../../utils/dates';

type DeleteAppointmentSheetProps = {
  appointment: Appointment | null;
  onClose: () => void;
};

export function DeleteAppointmentSheet({
  appointment,
  onClose,
}: DeleteAppointmentSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const deletion = useDeleteAppointment();
  const [includesFuture, setIncludesFuture] = useState(false);
  const hasScope = appointment?.rule && appointment.outcome === 'scheduled';

  function closeSheet() {
    deletion.reset();
    setIncludesFuture(false);
    onClose();
  }

  function announceDeletion() {
    closeSheet();
    showSnackbar(
      t(`schedule.deletion.${includesFuture ? 'futureDone' : 'done'}`)
    );
  }

  return (
    <ConfirmationSheet
      isVisible={appointment !== null}
      isDestructive
      icon="trash"
      title={t('schedule.deletion.title')}
      message={
        appointment
          ? t('schedule.deletion.message', {
              name: appointment.clientName,
              when: `${formatWeekdayDate(appointment.at)}, ${formatTime(appointment.at)}`,
            })
          : undefined
      }
      confirmLabel={t('common.delete')}
      cancelLabel={t('schedule.deletion.keep')}
      isLoading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() =>
        appointment &&
        deletion.mutate(
          { appointmentId: appointment.id, includesFuture },
          { onSuccess: announceDeletion }
        )
      }
      onClose={closeSheet}
    >
      {hasScope && (
        <>
          <OptionCard
            title={t('schedule.deletion.occurrence')}
            isSelected={!includesFuture}
            onPress={() => setIncludesFuture(false)}
          />
          <OptionCard
            title={t('schedule.deletion.future')}
            isSelected={includesFuture}
            onPress={() => setIncludesFuture(true)}
          />
        </>
      )}
    </ConfirmationSheet>
  );
}
