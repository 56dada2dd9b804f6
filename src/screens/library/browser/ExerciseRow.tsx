import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ExerciseThumbnail,
  IconButton,
  ListRow,
} from '../../../components/ui';
import type { Exercise } from '../../../hooks/queries/exercises';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { colors, radii } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import {
  formatInjuryAreas,
  type InjuryAreas,
  listInjuryConflicts,
} from '../injuryConflicts';

type ExerciseRowProps = {
  exercise: Exercise;
  /** The 1-based position in a multiple selection, or 0 when not selected. */
  selectionNumber: number;
  injuryAreas?: InjuryAreas;
  onPress: (exercise: Exercise) => void;
  onShowDetails?: (exercise: Exercise) => void;
};

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  selectionNumber,
  injuryAreas,
  onPress,
  onShowDetails,
}: ExerciseRowProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { name, primaryMuscle, equipment, vetted, ownerId } = exercise;
  const conflicts = listInjuryConflicts(exercise, injuryAreas);
  const warning =
    conflicts.length > 0 &&
    t('library.browser.injuryConflict', {
      areas: formatInjuryAreas(conflicts),
    });
  const isSelected = selectionNumber > 0;
  const details: string[] = [
    t(`ui.muscles.${primaryMuscle}`),
    t(`enums.equipment.${equipment}`),
  ];
  if (!vetted) {
    details.push(
      t(
        ownerId === user.id
          ? 'library.browser.yours'
          : 'library.browser.fromCoach'
      )
    );
  }

  return (
    <View style={isSelected && styles.selectedRow}>
      <ListRow
        title={name}
        subtitle={warning || joinDetails(details)}
        subtitleTone={warning ? 'warning' : 'secondary'}
        accessibilityLabel={joinDetails([
          isSelected ? t('library.browser.selected', { name }) : name,
          warning,
        ])}
        leading={<ExerciseThumbnail muscle={primaryMuscle} />}
        trailing={
          isSelected && (
            <View style={styles.selectionBadge}>
              <AppText variant="smallStrong" maxFontSizeMultiplier={1.2}>
                {selectionNumber}
              </AppText>
            </View>
          )
        }
        action={
          onShowDetails && (
            <IconButton
              icon="information-circle-outline"
              variant="plain"
              label={t('library.browser.about', { name })}
              onPress={() => onShowDetails(exercise)}
            />
          )
        }
        onPress={() => onPress(exercise)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: colors.accentTint },
  selectionBadge: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
