import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  BottomSheet,
  Button,
  FullScreenModal,
  IconButton,
} from '../../components/ui';
import type { Exercise } from '../../hooks/queries/exercises';
import { ExerciseBrowser } from './browser/ExerciseBrowser';
import { CustomExerciseModal } from './CustomExerciseModal';
import { useInjuryAreas } from './injuryConflicts';
import { ExerciseGuide } from './overview/ExerciseGuide';

type ExercisePickerProps = {
  isVisible: boolean;
  mode: 'single' | 'multiple';
  /** The athlete whose recent exercises come first. */
  userId?: string;
  initialMuscle?: Exercise['primaryMuscle'];
  /** Presets the equipment filter, with bodyweight added. */
  availableEquipment?: readonly Exercise['equipment'][];
  /** Offers only exercises of this load type. */
  loadType?: Exercise['loadType'];
  /** Receives the exercises in the order in which they were tapped. The caller closes the picker. */
  onSelect: (exercises: Exercise[]) => void;
  onClose: () => void;
};

export function ExercisePicker({
  isVisible,
  ...contentProps
}: ExercisePickerProps) {
  return (
    <FullScreenModal isVisible={isVisible} onClose={contentProps.onClose}>
      <PickerContent {...contentProps} />
    </FullScreenModal>
  );
}

function PickerContent({
  mode,
  userId,
  initialMuscle,
  availableEquipment,
  loadType,
  onSelect,
  onClose,
}: Omit<ExercisePickerProps, 'isVisible'>) {
  const { t } = useTranslation();
  const injuryAreas = useInjuryAreas(userId);
  const [selection, setSelection] = useState<Exercise[]>([]);
  const [details, setDetails] = useState<{
    exercise?: Exercise;
    isVisible: boolean;
  }>({ isVisible: false });
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);
  const [createdExercise, setCreatedExercise] = useState<Exercise | null>(null);

  const showDetails = useCallback(
    (exercise: Exercise) => setDetails({ exercise, isVisible: true }),
    []
  );
  const pickExercise = useCallback(
    (exercise: Exercise) => {
      if (mode === 'single') {
        onSelect([exercise]);
        return;
      }
      setSelection((current) =>
        current.some(({ id }) => id === exercise.id)
          ? current.filter(({ id }) => id !== exercise.id)
          : [...current, exercise]
      );
    },
    [mode, onSelect]
  );

  return (
    <Screen
      isScrollable={false}
      hasOfflineBanner={false}
      header={
        <StackHeader
          backKind="close"
          onBack={onClose}
          title={t(`library.picker.${mode}Title`)}
          trailing={
            <IconButton
              icon="add"
              label={t('library.form.createTitle')}
              onPress={() => setNewExerciseName('')}
            />
          }
        />
      }
      footer={
        mode === 'multiple' && (
          <Button
            label={t('library.picker.confirm', { count: selection.length })}
            isDisabled={selection.length === 0}
            onPress={() => onSelect(selection)}
          />
        )
      }
    >
      <ExerciseBrowser
        userId={userId}
        loadType={loadType}
        injuryAreas={injuryAreas}
        initialFilter={{
          muscle: initialMuscle ?? null,
          equipment: availableEquipment
            ? [...new Set([...availableEquipment, 'bodyweight' as const])]
            : [],
        }}
        selectedIds={selection.map(({ id }) => id)}
        onPress={pickExercise}
        onShowDetails={showDetails}
        onCreate={setNewExerciseName}
      />
      <BottomSheet
        isVisible={details.isVisible}
        onClose={() => setDetails({ ...details, isVisible: false })}
        title={details.exercise?.name}
      >
        {details.exercise && (
          <ExerciseGuide exercise={details.exercise} isInset />
        )}
      </BottomSheet>
      <CustomExerciseModal
        isVisible={newExerciseName !== null}
        initialName={newExerciseName ?? ''}
        onSaved={setCreatedExercise}
        onClose={() => setNewExerciseName(null)}
        // Picking can close this modal, which iOS allows only after its child has gone.
        onDismissed={() => {
          if (createdExercise) {
            setCreatedExercise(null);
            pickExercise(createdExercise);
          }
        }}
      />
    </Screen>
  );
}
