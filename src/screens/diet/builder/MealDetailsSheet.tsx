import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FormTextField,
  IconButton,
  Row,
} from '../../../components/ui';
import { mealDetailsSchema } from '../../../schemas/dietPlan';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../schemas/limits';
import type { Meal } from '../../../utils/dietPlans';

type MealDetailsSheetProps = {
  isVisible: boolean;
  meal: Meal;
  /** Equals `mealCount` for a meal that is being added. */
  index: number;
  mealCount: number;
  onApply: (meal: Meal, index: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function MealDetailsSheet({
  isVisible,
  meal,
  index,
  mealCount,
  onApply,
  onRemove,
  onClose,
}: MealDetailsSheetProps) {
  const { t } = useTranslation();
  const isNew = index === mealCount;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(mealDetailsSchema),
    values: { name: meal.name, note: meal.note },
  });

  function applyAt(nextIndex: number) {
    void handleSubmit((details) =>
      onApply({ ...meal, ...details }, nextIndex)
    )();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={isNew ? t('diet.builder.newMeal') : meal.name}
      trailing={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={t('diet.builder.removeMeal')}
            onPress={onRemove}
          />
        )
      }
      footer={
        <Button
          label={t(isNew ? 'common.add' : 'common.done')}
          onPress={() => applyAt(index)}
        />
      }
      onClose={onClose}
      onDismissed={() => reset()}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('diet.builder.mealName')}
        invalidMessage={t('diet.builder.mealNameRequired')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('diet.builder.mealNote')}
        placeholder={t('diet.builder.mealNoteHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {!isNew && (
        <Row>
          <Button
            icon="arrow-up"
            label={t('diet.builder.moveEarlier')}
            variant="secondary"
            isCompact
            isFlexible
            isDisabled={index === 0}
            onPress={() => applyAt(index - 1)}
          />
          <Button
            icon="arrow-down"
            label={t('diet.builder.moveLater')}
            variant="secondary"
            isCompact
            isFlexible
            isDisabled={index === mealCount - 1}
            onPress={() => applyAt(index + 1)}
          />
        </Row>
      )}
    </BottomSheet>
  );
}
