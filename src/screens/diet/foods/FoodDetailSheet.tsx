import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Card,
  ConfirmationSheet,
  ListRow,
  Row,
  RowGroup,
  SectionLabel,
  StatFigure,
  Tag,
} from '../../../components/ui';
import {
  type LibraryFood,
  useDeleteCustomFood,
} from '../../../hooks/queries/foods';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatNumber } from '../../../utils/numbers';
import {
  formatGrams,
  formatNutrients,
  formatPortion,
  sumNutrients,
} from '../../../utils/servings';
import { CustomFoodModal } from './CustomFoodModal';

type FoodDetailSheetProps = {
  food: LibraryFood | null;
  /** Receives the edited food, or null when the sheet closes. */
  onChange: (food: LibraryFood | null) => void;
};

function FoodFacts({ food }: { food: LibraryFood }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel title={t('diet.foods.per100')} />
      <Card isInset>
        <Row justify="space-between" isWrapping>
          <StatFigure
            label={t('diet.energy')}
            value={formatNumber(food.kcal100)}
            unit={t('diet.kcalUnit')}
          />
          <StatFigure
            label={t('diet.protein')}
            value={formatNumber(food.protein100, 1)}
            unit={t('diet.gramUnit')}
          />
          <StatFigure
            label={t('diet.foods.carb')}
            value={formatNumber(food.carb100)}
            unit={t('diet.gramUnit')}
          />
          <StatFigure
            label={t('diet.foods.fat')}
            value={formatNumber(food.fat100)}
            unit={t('diet.gramUnit')}
          />
        </Row>
      </Card>
      {food.portions.length > 0 && (
        <>
          <SectionLabel title={t('diet.foods.portions')} />
          <RowGroup isInset>
            {food.portions.map(({ unit, grams }) => (
              <ListRow
                key={unit}
                title={formatPortion({ unit, qty: 1 })}
                subtitle={formatNutrients(
                  sumNutrients([{ food, unit, qty: 1 }])
                )}
                value={formatGrams(grams)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionLabel title={t('diet.foods.suits')} />
      <Row gap="sm" isWrapping>
        {food.dietTags.map((tag) => (
          <Tag key={tag} label={t(`enums.dietType.${tag}`)} tone="success" />
        ))}
      </Row>
      <SectionLabel title={t('diet.foods.allergens')} />
      <Row gap="sm" isWrapping>
        {food.allergens.map((allergen) => (
          <Tag
            key={allergen}
            label={t(`enums.allergen.${allergen}`)}
            tone="danger"
          />
        ))}
        {food.allergens.length === 0 && (
          <Tag label={t('diet.foods.noAllergens')} />
        )}
      </Row>
      {!food.ownerId && (
        <AppText variant="small" tone="muted">
          {t('diet.foods.estimate')}
        </AppText>
      )}
    </>
  );
}

function CustomFoodActions({
  food,
  onChange,
}: FoodDetailSheetProps & { food: LibraryFood }) {
  const { t } = useTranslation();
  const [action, setAction] = useState<'edit' | 'delete' | null>(null);
  const deletion = useDeleteCustomFood();

  return (
    <Row>
      <Button
        label={t('common.delete')}
        variant="secondary"
        isFlexible
        onPress={() => setAction('delete')}
      />
      <Button
        label={t('common.edit')}
        isFlexible
        onPress={() => setAction('edit')}
      />
      <CustomFoodModal
        isVisible={action === 'edit'}
        food={food}
        onSaved={onChange}
        onClose={() => setAction(null)}
      />
      <ConfirmationSheet
        isVisible={action === 'delete'}
        title={t('diet.foods.deleteTitle', { food: food.name })}
        message={t('diet.foods.deletionNotice')}
        confirmLabel={t('diet.foods.deleteConfirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() =>
          deletion.mutate(food.id, { onSuccess: () => setAction(null) })
        }
        onClose={() => setAction(null)}
        onDismissed={() => deletion.isSuccess && onChange(null)}
      />
    </Row>
  );
}

export function FoodDetailSheet({ food, onChange }: FoodDetailSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={food !== null}
      title={food?.name}
      subtitle={food ? t(`diet.roles.${food.role}`) : undefined}
      footer={
        food?.ownerId && <CustomFoodActions food={food} onChange={onChange} />
      }
      onClose={() => onChange(null)}
    >
      {food && <FoodFacts food={food} />}
    </BottomSheet>
  );
}
