import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { Banner, Button, FullScreenModal } from '../../components/ui';
import { type Exercise, useSaveExercise } from '../../hooks/queries/exercises';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  customExerciseSchema,
  type CustomExerciseValues,
} from '../../schemas/customExercise';
import type { Schemas } from '../../services/api/types';
import { createId } from '../../services/ids';
import { DiscardChangesSheet } from '../fields/DiscardChangesGuard';
import { CustomExerciseFields } from './CustomExerciseFields';

function getInitialValues(
  exercise: Exercise | undefined,
  name: string
): CustomExerciseValues {
  return {
    name: exercise?.name ?? name,
    primaryMuscle: exercise?.primaryMuscle ?? null,
    secondaryMuscles: exercise?.secondaryMuscles ?? [],
    equipment: exercise?.equipment ?? 'dumbbell',
    loadType: exercise?.loadType ?? 'weight',
    isIsolation: exercise?.isIsolation ?? false,
    cues: exercise?.cues.join('\n') ?? '',
    videoUrl: exercise?.videoUrl ?? '',
  };
}

type CustomExerciseModalProps = {
  isVisible: boolean;
  /** The exercise to edit. Without it, the form creates one. */
  exercise?: Exercise;
  initialName?: string;
  onSaved?: (exercise: Exercise) => void;
  onClose: () => void;
  onDismissed?: () => void;
};

export function CustomExerciseModal({
  isVisible,
  exercise,
  initialName = '',
  onSaved,
  onClose,
  onDismissed,
}: CustomExerciseModalProps) {
  const { t } = useTranslation();
  const saveMutation = useSaveExercise();
  const [newId, setNewId] = useState(createId);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty, errors },
  } = useForm<CustomExerciseValues, unknown, Schemas['CustomExerciseRequest']>({
    resolver: zodResolver(customExerciseSchema),
    defaultValues: getInitialValues(exercise, initialName),
  });

  const resetForm = useEffectEvent(() => {
    reset(getInitialValues(exercise, initialName));
    saveMutation.reset();
    setNewId(createId());
  });
  useEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  const requestClose = () => (isDirty ? setIsDiscardVisible(true) : onClose());
  const saveExercise = handleSubmit((body) =>
    saveMutation.mutate(
      { id: exercise?.id ?? newId, isNew: !exercise, body },
      {
        onSuccess(savedExercise) {
          onSaved?.(savedExercise);
          onClose();
        },
      }
    )
  );

  return (
    <FullScreenModal
      isVisible={isVisible}
      onClose={requestClose}
      onDismissed={onDismissed}
    >
      <Screen
        header={
          <StackHeader
            backKind="close"
            onBack={requestClose}
            title={t(
              exercise ? 'library.form.editTitle' : 'library.form.createTitle'
            )}
          />
        }
        footer={
          <>
            {Object.keys(errors).length > 0 && (
              <Banner tone="danger" title={t('library.form.invalid')} />
            )}
            {saveMutation.isError && (
              <Banner
                tone="danger"
                title={getErrorMessage(saveMutation.error)}
              />
            )}
            <Button
              label={t('library.form.save')}
              isLoading={saveMutation.isPending}
              onPress={() => void saveExercise()}
            />
          </>
        }
      >
        <CustomExerciseFields control={control} />
      </Screen>
      <DiscardChangesSheet
        isVisible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        onDiscard={() => {
          setIsDiscardVisible(false);
          onClose();
        }}
      />
    </FullScreenModal>
  );
}
