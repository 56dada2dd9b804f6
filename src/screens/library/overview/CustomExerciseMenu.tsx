import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmationSheet,
  IconButton,
} from '../../../components/ui';
import {
  type Exercise,
  useDeleteExercise,
} from '../../../hooks/queries/exercises';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { CustomExerciseModal } from '../CustomExerciseModal';

type CustomExerciseMenuProps = { exercise: Exercise; onDeleted: () => void };

export function CustomExerciseMenu({
  exercise,
  onDeleted,
}: CustomExerciseMenuProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteExercise();
  const [overlay, setOverlay] = useState<'menu' | 'form' | 'deletion' | null>(
    null
  );
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      {exercise.isSelectable && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('library.overview.options')}
          onPress={() => setOverlay('menu')}
        />
      )}
      <ActionSheet
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        title={exercise.name}
        actions={[
          {
            label: t('common.edit'),
            icon: 'create-outline',
            onPress: () => setOverlay('form'),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOverlay('deletion'),
          },
        ]}
      />
      <CustomExerciseModal
        isVisible={overlay === 'form'}
        exercise={exercise}
        onClose={closeOverlay}
      />
      <ConfirmationSheet
        isVisible={overlay === 'deletion'}
        isDestructive
        title={t('library.overview.deleteTitle', { name: exercise.name })}
        message={t('library.overview.deleteExplanation')}
        confirmLabel={t('common.delete')}
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
        onConfirm={() =>
          deleteMutation.mutate(exercise.id, { onSuccess: closeOverlay })
        }
        onClose={closeOverlay}
        onDismissed={() =>
          deleteMutation.isSuccess ? onDeleted() : deleteMutation.reset()
        }
      />
    </>
  );
}
