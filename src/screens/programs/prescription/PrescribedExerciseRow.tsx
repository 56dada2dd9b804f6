import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  ExerciseThumbnail,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';
import type { PrescribedExercise } from '../../../types/programs';
import { MAX_SETS_PER_EXERCISE } from '../../../utils/programs/builderDocument';
import {
  formatExerciseDetails,
  formatSetChip,
  getExerciseName,
  listSetNotes,
} from '../../../utils/programs/prescriptionText';
import {
  getExerciseLoadWarning,
  type PrescriptionLookup,
} from '../../../utils/programs/setLoads';
import { AddSetChip, SetChip } from './SetChip';

type ExerciseRowEditing = {
  onEditSet: (setIndex: number) => void;
  onAddSet: () => void;
  onOpenMenu: () => void;
};

type PrescribedExerciseRowProps = {
  row: PrescribedExercise;
  lookup: PrescriptionLookup;
  isInSuperset: boolean;
  onPress?: () => void;
  editing?: ExerciseRowEditing;
};

export function PrescribedExerciseRow({
  row,
  lookup,
  isInSuperset,
  onPress,
  editing,
}: PrescribedExerciseRowProps) {
  const { t } = useTranslation();
  const { exerciseId, sets } = row;
  const name = getExerciseName(exerciseId, lookup);
  const warning = getExerciseLoadWarning(row, lookup);
  const heading = (
    <Row>
      <ExerciseThumbnail
        muscle={lookup.exercisesById.get(exerciseId)?.primaryMuscle}
      />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" tone={warning ? 'warning' : 'secondary'}>
          {warning
            ? t(`programs.loadWarning.${warning}`)
            : formatExerciseDetails(row)}
        </AppText>
      </Column>
    </Row>
  );

  return (
    <Column gap="sm" style={[styles.row, isInSuperset && styles.superset]}>
      <Row gap="none">
        <Column isFlexible>
          {onPress ? (
            <Touchable onPress={onPress} style={styles.heading}>
              {heading}
            </Touchable>
          ) : (
            heading
          )}
        </Column>
        {editing && (
          <Column style={styles.menuButton}>
            <IconButton
              icon="ellipsis-horizontal"
              variant="plain"
              tone="secondary"
              label={t('programs.optionsFor', { name })}
              onPress={editing.onOpenMenu}
            />
          </Column>
        )}
      </Row>
      <Row gap="sm" isWrapping>
        {sets.map((set, setIndex) => (
          <SetChip
            key={setIndex}
            kind={set.kind}
            text={formatSetChip(exerciseId, set, lookup, { hasUnit: !editing })}
            accessibilityLabel={t('programs.set.label', {
              name,
              number: setIndex + 1,
              kind: t(`enums.setKind.${set.kind}`),
              text: formatSetChip(exerciseId, set, lookup, { hasUnit: true }),
            })}
            onPress={editing && (() => editing.onEditSet(setIndex))}
          />
        ))}
        {editing && sets.length < MAX_SETS_PER_EXERCISE && (
          <AddSetChip
            accessibilityLabel={t('programs.set.add', { name })}
            onPress={editing.onAddSet}
          />
        )}
      </Row>
      {listSetNotes(row).map((note) => (
        <Row key={note} gap="sm" align="flex-start">
          <Icon name="chatbubble-outline" size={16} tone="muted" />
          <Column isFlexible>
            <AppText variant="small" tone="secondary">
              {note}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  superset: {
    marginLeft: -spacing.md,
    paddingLeft: spacing.md - 3,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  heading: { borderRadius: radii.control },
  menuButton: { marginRight: -spacing.sm },
});
