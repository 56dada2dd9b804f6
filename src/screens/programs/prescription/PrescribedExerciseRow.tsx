import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import {
  formatExerciseDetails,
  getExerciseName,
  listSetNotes,
} from '../../../utils/programs/prescriptionText';
import {
  getExerciseLoadWarning,
  type PrescriptionLookup,
} from '../../../utils/programs/setLoads';
import {
  EditableSetChips,
  GroupedSetChips,
  type SetEditing,
} from './SetChipLists';

type PrescribedExerciseRowProps = {
  row: PrescribedExercise;
  lookup: PrescriptionLookup;
  isSupersetWithPrevious: boolean;
  onPress?: () => void;
  editing?: SetEditing & { onOpenMenu: () => void };
};

export function PrescribedExerciseRow({
  row,
  lookup,
  isSupersetWithPrevious,
  onPress,
  editing,
}: PrescribedExerciseRowProps) {
  const { t } = useTranslation();
  const { exerciseId, isSupersetWithNext } = row;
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
    <Column gap="sm" style={styles.row}>
      {(isSupersetWithPrevious || isSupersetWithNext) && (
        <View
          style={[
            styles.supersetBar,
            // The bar stops short at each end, so that adjacent supersets stay distinct.
            {
              top: isSupersetWithPrevious ? -1 : spacing.md,
              bottom: isSupersetWithNext ? 0 : spacing.md,
            },
          ]}
        />
      )}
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
      {editing ? (
        <EditableSetChips row={row} lookup={lookup} {...editing} />
      ) : (
        <GroupedSetChips row={row} lookup={lookup} />
      )}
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
  supersetBar: {
    position: 'absolute',
    left: -spacing.md,
    width: 3,
    backgroundColor: colors.accent,
  },
  heading: { borderRadius: radii.control },
  menuButton: { marginRight: -spacing.sm },
});
