import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import {
  type ExerciseAddress,
  findDay,
  MAX_SETS_PER_EXERCISE,
} from '../../../utils/programs/builderDocument';
import {
  deleteExercise,
  moveExercise,
  setSupersetLink,
} from '../../../utils/programs/exerciseEdits';
import { getExerciseName } from '../../../utils/programs/prescriptionText';
import { addWarmUpSet } from '../../../utils/programs/setEdits';
import type { EditSheetProps } from './builderSheet';

export function ExerciseMenu({
  isVisible,
  onClose,
  address,
  weeks,
  lookup,
  editWeeks,
  openSheet,
  athleteId,
}: EditSheetProps<ExerciseAddress> & { athleteId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = findDay(weeks, address)?.exercises ?? [];
  const rowIndex = rows.findIndex(({ id }) => id === address.rowId);
  const row = rows[rowIndex];
  if (!row) return null;
  const { exerciseId, isSupersetWithNext } = row;
  const hasNextRow = rowIndex < rows.length - 1;

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={getExerciseName(exerciseId, lookup)}
      actions={[
        row.sets.length < MAX_SETS_PER_EXERCISE && {
          label: t('programs.exercise.addWarmUp'),
          icon: 'flame-outline',
          onPress: () => editWeeks((current) => addWarmUpSet(current, address)),
        },
        hasNextRow && {
          label: t(
            `programs.exercise.${isSupersetWithNext ? 'unlink' : 'link'}`
          ),
          icon: isSupersetWithNext ? 'unlink-outline' : 'link-outline',
          onPress: () =>
            editWeeks((current) =>
              setSupersetLink(current, address, !isSupersetWithNext)
            ),
        },
        {
          label: t('programs.exercise.replaceEverywhere'),
          icon: 'swap-horizontal',
          onPress: () =>
            openSheet({ type: 'replaceExercise', address, scope: 'program' }),
        },
        {
          label: t('programs.exercise.replaceHere'),
          icon: 'repeat',
          onPress: () =>
            openSheet({ type: 'replaceExercise', address, scope: 'day' }),
        },
        rowIndex > 0 && {
          label: t('programs.moveUp'),
          icon: 'arrow-up',
          onPress: () =>
            editWeeks((current) => moveExercise(current, address, -1)),
        },
        hasNextRow && {
          label: t('programs.moveDown'),
          icon: 'arrow-down',
          onPress: () =>
            editWeeks((current) => moveExercise(current, address, 1)),
        },
        {
          label: t('programs.exercise.open'),
          icon: 'information-circle-outline',
          onPress: () =>
            navigation.navigate('ExerciseOverview', {
              exerciseId,
              userId: athleteId,
            }),
        },
        {
          label: t('programs.exercise.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            editWeeks((current) => deleteExercise(current, address)),
        },
      ]}
    />
  );
}
