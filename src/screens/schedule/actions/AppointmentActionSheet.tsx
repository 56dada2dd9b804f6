import { endOfToday } from 'date-fns/endOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Avatar,
  type IconName,
  type SheetAction,
} from '../../../components/ui';
import type {
  Appointment,
  MarkedOutcome,
} from '../../../hooks/queries/schedule';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { parseDate } from '../../../utils/dates';
import { formatTimeSpan } from '../appointmentText';
import { DeleteAppointmentSheet } from './DeleteAppointmentSheet';
import {
  type AppointmentActions,
  canStartSession,
} from './useAppointmentActions';

const OUTCOME_ICONS: Record<MarkedOutcome, IconName> = {
  completed: 'checkmark-circle-outline',
  missed: 'close-circle-outline',
  cancelled: 'remove-circle-outline',
  scheduled: 'arrow-undo-outline',
};

type AppointmentActionSheetProps = {
  /** The sheet is closed while this is null. */
  appointment: Appointment | null;
  actions: AppointmentActions;
  /** False on the client's own page. */
  hasClientLink?: boolean;
  onClose: () => void;
};

function listNextOutcomes({ at, outcome }: Appointment): MarkedOutcome[] {
  const outcomes: MarkedOutcome[] =
    parseDate(at) <= endOfToday()
      ? ['completed', 'missed', 'cancelled', 'scheduled']
      : ['cancelled', 'scheduled'];
  return outcomes.filter((candidate) => candidate !== outcome);
}

export function AppointmentActionSheet({
  appointment,
  actions,
  hasClientLink = true,
  onClose,
}: AppointmentActionSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [deletionTarget, setDeletionTarget] = useState<Appointment | null>(
    null
  );

  function listEditActions(target: Appointment): (SheetAction | false)[] {
    return [
      canStartSession(target) && {
        label: t('schedule.actions.start'),
        description: isOnline
          ? target.workout?.title
          : t('session.offlineNote'),
        icon: 'play-outline',
        isDisabled: !isOnline,
        onPress: () => actions.startSession(target),
      },
      ...listNextOutcomes(target).map((outcome) => ({
        label: t(`schedule.actions.${outcome}`),
        description:
          outcome === 'cancelled' && target.workout
            ? t('schedule.actions.cancelledDescription')
            : undefined,
        icon: OUTCOME_ICONS[outcome],
        onPress: () => actions.markOutcome(target, outcome),
      })),
      target.outcome !== 'completed' && {
        label: t('schedule.actions.reschedule'),
        icon: 'time-outline',
        onPress: () => actions.openForm(target),
      },
      target.rule !== null &&
        target.outcome === 'scheduled' && {
          label: t('schedule.actions.editFuture'),
          icon: 'repeat-outline',
          onPress: () => actions.openForm(target, true),
        },
    ];
  }

  function listActions(target: Appointment): (SheetAction | false)[] {
    const isEditable = !target.isReadOnly && target.outcome !== 'rescheduled';
    return [
      ...(isEditable ? listEditActions(target) : []),
      hasClientLink && {
        label: t('schedule.actions.openClient'),
        icon: 'person-outline',
        onPress: () => actions.openClient(target),
      },
      isEditable && {
        label: t('schedule.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setDeletionTarget(target),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={appointment !== null}
        onClose={onClose}
        title={appointment?.clientName}
        subtitle={appointment ? formatTimeSpan(appointment) : undefined}
        leading={appointment && <Avatar name={appointment.clientName} />}
        actions={appointment ? listActions(appointment) : []}
      />
      <DeleteAppointmentSheet
        appointment={deletionTarget}
        onClose={() => setDeletionTarget(null)}
      />
    </>
  );
}
