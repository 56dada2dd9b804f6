import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/layout';
import {
  Banner,
  Button,
  FormTextField,
  FullScreenModal,
  useSnackbar,
} from '../../../components/ui';
import {
  type LibraryFood,
  useSaveCustomFood,
} from '../../../hooks/queries/foods';
import { getErrorMessage } from '../../../i18n/errorMessages';
import {
  createCustomFoodValues,
  customFoodSchema,
  getCustomFoodValues,
} from '../../../schemas/customFood';
import { MAX_NAME_LENGTH } from '../../../schemas/limits';
import { createId } from '../../../services/ids';
import { DiscardChangesSheet } from '../../fields/DiscardChangesGuard';
import { FoodNutrientFields, FoodPortionFields } from './FoodMeasureFields';
import { FoodTagFields } from './FoodTagFields';

type CustomFoodModalProps = {
  isVisible: boolean;
  /** The food to edit. Without it the form creates one. */
  food?: LibraryFood;
  initialName?: string;
  onSaved: (food: LibraryFood) => void;
  onClose: () => void;
};

export function CustomFoodModal({
  isVisible,
  food,
  initialName = '',
  onSaved,
  onClose,
}: CustomFoodModalProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const save = useSaveCustomFood();
  const [newId, setNewId] = useState(createId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(customFoodSchema),
    defaultValues: createCustomFoodValues(''),
  });
  const { isDirty, errors } = formState;

  const resetForm = useEffectEvent(() => {
    reset(
      food ? getCustomFoodValues(food) : createCustomFoodValues(initialName)
    );
    save.reset();
  });
  useEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  const submit = handleSubmit((body) =>
    save.mutate(
      { id: food?.id ?? newId, isNew: !food, body },
      {
        onSuccess(savedFood) {
          setNewId(createId());
          onClose();
          onSaved(savedFood);
          showSnackbar(t('diet.foodForm.saved', { food: savedFood.name }));
        },
      }
    )
  );
  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();
  const errorMessage =
    Object.keys(errors).length > 0
      ? t('diet.foodForm.incomplete')
      : save.error && getErrorMessage(save.error);

  return (
    <FullScreenModal isVisible={isVisible} onClose={requestClose}>
      <Screen
        header={
          <StackHeader
            backKind="close"
            title={t(
              food ? 'diet.foodForm.editTitle' : 'diet.foodForm.createTitle'
            )}
            onBack={requestClose}
          />
        }
        footer={
          <>
            {errorMessage && <Banner tone="danger" title={errorMessage} />}
            <Button
              label={t('diet.foodForm.save')}
              isLoading={save.isPending}
              onPress={() => void submit()}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('diet.foodForm.name')}
          invalidMessage={t('diet.foodForm.nameInvalid')}
          maxLength={MAX_NAME_LENGTH}
        />
        <FoodNutrientFields control={control} />
        <FoodPortionFields control={control} />
        <FoodTagFields control={control} />
      </Screen>
      <DiscardChangesSheet
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
      />
    </FullScreenModal>
  );
}
