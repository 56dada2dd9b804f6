import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  ExerciseThumbnail,
  IconButton,
  Row,
} from '../../../components/ui';
import { createId } from '../../../services/ids';
import { colors, spacing } from '../../../theme';
import type { LiveSession } from '../../../types/liveSession';
import { formatIntensity } from '../../../utils/programs/prescriptionText';
import { groupEntries } from '../../../utils/session/entryEdits';
import { getRowValues } from '../../../utils/session/prefill';
import { addRow, createRow } from '../../../utils/session/rowEdits';
import { formatSetScheme } from '../../../utils/session/sessionText';
import { findNextRow } from '../../../utils/session/setOrder';
import { joinDetails } from '../../../utils/text';
import { EntryGuidance } from './EntryGuidance';
import { useSessionControls, useSessionValue } from './liveSessionContext';
import { PlateHint } from './PlateHint';
import { SetTableHeader } from './SetTableHeader';
import { SetTableRow } from './SetTableRow';

/** Returns the entry's superset, counted from 1, or 0 when it is in none. */
function getSupersetNumber({ entries }: LiveSession, entryId: string): number {
  const supersets = groupEntries(entries).filter((group) => group.length > 1);
  return (
    supersets.findIndex((group) => group.some(({ id }) => id === entryId)) + 1
  );
}

/** Subscribes to its own entry, so logging a set re-renders one card. */
export const EntryCard = memo(function EntryCard({
  entryId,
}: {
  entryId: string;
}) {
  const { t } = useTranslation();
  const { isFinished, editSession, openOverlay } = useSessionControls();
  const entry = useSessionValue(({ entries }) =>
    entries.find(({ id }) => id === entryId)
  );
  const supersetNumber =
    useSessionValue((session) => getSupersetNumber(session, entryId)) ?? 0;
  const isSuperset = supersetNumber > 0;
  const nextRowId = useSessionValue((session) => {
    const next = findNextRow(session);
    return next?.entry.id === entryId ? next.row.id : null;
  });
  if (!entry) return null;

  const { exercise, prescribedSets, isSkipped } = entry;
  const tempo = prescribedSets.findLast((set) => set.tempo)?.tempo;
  const details = [
    prescribedSets.length > 0
      ? formatSetScheme(prescribedSets)
      : t(`ui.muscles.${exercise.primaryMuscle}`),
    // With no load and no history, the percentage is the only guide to the weight.
    !entry.lastValues &&
      formatIntensity(
        prescribedSets.filter(
          (set) => set.kind !== 'warm_up' && set.loadKg === null
        )
      ),
    tempo && t('session.entry.tempo', { tempo }),
  ];
  const rows = isSkipped
    ? entry.rows.filter((row) => row.loggedSet)
    : entry.rows;
  const hasPlates = exercise.equipment === 'barbell' && !isFinished;

  return (
    <Card style={[styles.card, isSuperset && styles.superset]}>
      <Column gap="sm" style={styles.heading}>
        <Row>
          <ExerciseThumbnail muscle={exercise.primaryMuscle} />
          <Column gap="none" isFlexible>
            {isSuperset && (
              <AppText variant="label" tone="accent">
                {t('session.entry.superset', { number: supersetNumber })}
              </AppText>
            )}
            <AppText
              role="heading"
              variant="heading"
              tone={isSkipped ? 'muted' : 'primary'}
            >
              {exercise.name}
            </AppText>
            <AppText variant="small" tone="secondary">
              {isSkipped ? t('session.entry.skipped') : joinDetails(details)}
            </AppText>
          </Column>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('session.entry.options', { exercise: exercise.name })}
            onPress={() => openOverlay({ type: 'options', entry })}
          />
        </Row>
        {!isSkipped && !isFinished && <EntryGuidance entry={entry} />}
      </Column>
      {rows.length > 0 && <SetTableHeader entry={entry} />}
      {rows.map((row) => (
        <Fragment key={row.id}>
          <SetTableRow entry={entry} row={row} isNext={row.id === nextRowId} />
          {hasPlates && row.id === nextRowId && (
            <PlateHint weightKg={getRowValues(entry, row).weightKg ?? 0} />
          )}
        </Fragment>
      ))}
      {!isSkipped && (
        <Button
          label={t('session.entry.addSet')}
          accessibilityLabel={t('session.entry.addSetLabel', {
            exercise: exercise.name,
          })}
          icon="add"
          variant="text"
          isCompact
          onPress={() =>
            editSession((session) =>
              addRow(session, entryId, createRow(createId(), 'working'))
            )
          }
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 6 },
  superset: {
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    paddingLeft: 3,
  },
  heading: { padding: spacing.sm, paddingRight: 0 },
});
