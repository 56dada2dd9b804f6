import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  Column,
  ComplianceRing,
  FeaturedCard,
  Row,
  SkeletonBlock,
  Touchable,
} from '../../components/ui';
import { useClients } from '../../hooks/queries/clients';
import {
  type Appointment,
  useNextCoachAppointment,
} from '../../hooks/queries/schedule';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../i18n';
import { radii, spacing } from '../../theme';
import { isAwaitingOutcome } from '../../utils/appointments';
import { formatRelativeDate, formatTime, parseDate } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import {
  canStartSession,
  useAppointmentActions,
} from './actions/useAppointmentActions';
import { describeAppointment } from './appointmentText';

const COUNTDOWN_MAX_MINUTES = 120;
const CARD_HEIGHT = 182;

function describeStart(at: string, now: Date): string {
  const minutes = differenceInMinutes(parseDate(at), now, {
    roundingMethod: 'ceil',
  });
  if (minutes <= 0) {
    return i18n.t('schedule.nextSession.now');
  }
  return minutes <= COUNTDOWN_MAX_MINUTES
    ? i18n.t('schedule.nextSession.startsIn', {
        duration: formatDuration(minutes * 60),
      })
    : formatRelativeDate(at);
}

type NextSessionActionProps = { appointment: Appointment; now: Date };

function NextSessionAction({ appointment, now }: NextSessionActionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useAppointmentActions();

  if (isAwaitingOutcome(appointment, now) && !appointment.isReadOnly) {
    return (
      <Button
        variant="white"
        icon="checkmark"
        label={t('schedule.nextSession.markCompleted')}
        isLoading={Boolean(actions.pendingChange)}
        onPress={() => actions.markOutcome(appointment, 'completed')}
      />
    );
  }
  if (!canStartSession(appointment)) {
    return (
      <Button
        variant="white"
        label={t('schedule.actions.openClient')}
        onPress={() => actions.openClient(appointment)}
      />
    );
  }
  return (
    <>
      <Button
        variant="white"
        icon="play"
        label={t('schedule.actions.start')}
        isLoading={actions.isStarting}
        isDisabled={!isOnline}
        onPress={() => actions.startSession(appointment)}
      />
      {!isOnline && (
        <AppText variant="small" tone="secondary" align="center">
          {t('session.offlineNote')}
        </AppText>
      )}
    </>
  );
}

function AppointmentFeature({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const actions = useAppointmentActions();
  const { at, clientId, clientName, workout } = appointment;
  const client = useClients().data?.items.find(({ id }) => id === clientId);

  return (
    <FeaturedCard>
      <Row>
        <AppText variant="label" style={styles.label}>
          {t('schedule.nextSession.label', { when: describeStart(at, now) })}
        </AppText>
        <AppText variant="bodyStrong">{formatTime(at)}</AppText>
      </Row>
      <Touchable
        onPress={() => actions.openClient(appointment)}
        style={styles.client}
      >
        <Avatar name={clientName} size={52} />
        <Column gap="none" isFlexible>
          <AppText variant="headline" numberOfLines={2}>
            {clientName}
          </AppText>
          <AppText variant="small" tone="secondary" numberOfLines={2}>
            {workout
              ? t(
                  `schedule.nextSession.${workout.isFinished ? 'finishedWorkout' : 'workout'}`,
                  workout
                )
              : (describeAppointment(appointment) ??
                formatDuration(appointment.durationMinutes * 60))}
          </AppText>
        </Column>
        {client?.status === 'active' && (
          <ComplianceRing percent={client.compliancePercent} size={52} />
        )}
      </Touchable>
      <NextSessionAction appointment={appointment} now={now} />
    </FeaturedCard>
  );
}

export function NextSessionCard({ fallback }: { fallback: ReactNode }) {
  const { data, isLoading } = useNextCoachAppointment();

  if (isLoading) {
    return <SkeletonBlock height={CARD_HEIGHT} radius={radii.featured} />;
  }
  return data?.appointment ? (
    <AppointmentFeature appointment={data.appointment} />
  ) : (
    fallback
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, opacity: 0.85 },
  client: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderRadius: radii.card,
  },
});
