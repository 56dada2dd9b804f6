import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  Icon,
  ListRow,
  Row,
  Tag,
} from '../../../components/ui';
import type { Appointment } from '../../../hooks/queries/schedule';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, radii, spacing, toneColors } from '../../../theme';
import { formatDuration } from '../../../utils/durations';
import {
  type AppointmentActions,
  canStartSession,
} from '../actions/useAppointmentActions';
import { describeAppointment, joinWithAnd } from '../appointmentText';
import { OUTCOME_TONES, OutcomeTag } from '../OutcomeTag';

const QUICK_OUTCOMES = ['completed', 'missed'] as const;

type AppointmentCardProps = {
  appointment: Appointment;
  isNext: boolean;
  isAwaitingOutcome: boolean;
  overlappingNames: string[];
  actions: AppointmentActions;
  onPress: () => void;
};

function getEdgeColor({
  appointment,
  isNext,
  isAwaitingOutcome,
}: AppointmentCardProps): string {
  if (appointment.outcome === 'scheduled' && !isAwaitingOutcome) {
    return isNext ? colors.accentText : colors.line;
  }
  const tone = OUTCOME_TONES[appointment.outcome];
  return tone === 'neutral' ? colors.line : toneColors[tone].foreground;
}

function QuickOutcomeButtons({
  appointment,
  actions,
}: Pick<AppointmentCardProps, 'appointment' | 'actions'>) {
  const { t } = useTranslation();
  const { pendingChange } = actions;
  const getLabels = (label: string) => ({
    label,
    accessibilityLabel: t('schedule.actionFor', {
      action: label,
      name: appointment.clientName,
    }),
  });

  return (
    <Row gap="xs" isWrapping style={styles.quickOutcomes}>
      {QUICK_OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          {...getLabels(t(`schedule.outcomes.${outcome}`))}
          variant="secondary"
          isCompact
          isDisabled={pendingChange?.appointmentId === appointment.id}
          onPress={() => actions.markOutcome(appointment, outcome)}
          style={styles.quickOutcome}
        />
      ))}
      <Button
        {...getLabels(t('schedule.move'))}
        variant="secondary"
        isCompact
        onPress={() => actions.openForm(appointment)}
        style={styles.quickOutcome}
      />
    </Row>
  );
}

export function AppointmentCard(props: AppointmentCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { appointment, isNext, overlappingNames, actions, onPress } = props;
  const { clientName, outcome, isReadOnly } = appointment;
  const hasOutcomePrompt = props.isAwaitingOutcome && !isReadOnly;
  const hasStartButton = isNext && canStartSession(appointment);

  function renderStatus() {
    if (outcome !== 'scheduled') {
      return <OutcomeTag outcome={outcome} />;
    }
    if (isReadOnly) {
      return <Tag label={t('schedule.readOnly')} />;
    }
    return !hasStartButton && <Icon name="ellipsis-horizontal" tone="muted" />;
  }

  return (
    <View style={[styles.card, { borderLeftColor: getEdgeColor(props) }]}>
      <ListRow
        title={clientName}
        subtitle={
          hasOutcomePrompt
            ? t('schedule.outcomePrompt')
            : (describeAppointment(appointment) ??
              formatDuration(appointment.durationMinutes * 60))
        }
        leading={<Avatar name={clientName} size={40} />}
        trailing={renderStatus()}
        action={
          hasStartButton && (
            <Button
              label={t('schedule.start')}
              accessibilityLabel={t('schedule.startWith', { name: clientName })}
              isCompact
              isLoading={actions.isStarting}
              isDisabled={!isOnline}
              onPress={() => actions.startSession(appointment)}
            />
          )
        }
        onPress={onPress}
      />
      {overlappingNames.length > 0 && (
        <Row style={styles.quickOutcomes}>
          <Tag
            tone="warning"
            icon="layers"
            label={t('schedule.overlaps', {
              names: joinWithAnd(overlappingNames),
            })}
          />
        </Row>
      )}
      {hasOutcomePrompt && (
        <QuickOutcomeButtons appointment={appointment} actions={actions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderLeftWidth: 3,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  quickOutcomes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  quickOutcome: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
