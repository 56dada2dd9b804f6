import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Card,
  IconButton,
  PillTabs,
  Row,
  StatFigure,
  Stepper,
} from '../../../components/ui';
import type { MealItem } from '../../../utils/dietPlans';
import { formatNumber } from '../../../utils/numbers';
import {
  createServingOfWeight,
  formatNutrients,
  formatPortion,
  getMaxQuantity,
  getQuantityStep,
  getServingGrams,
  type Nutrients,
  type PortionUnit,
  sumNutrients,
} from '../../../utils/servings';
import { changeServing } from './mealEdits';

type ServingFieldsProps = {
  item: MealItem;
  onChange: (item: MealItem) => void;
};

type ServingSheetProps = Pick<ServingFieldsProps, 'onChange'> & {
  item: MealItem | null;
  dayTotals: Nutrients;
  onRemove: (item: MealItem) => void;
  onClose: () => void;
};

function ServingFields({ item, onChange }: ServingFieldsProps) {
  const { t } = useTranslation();
  const { food, unit } = item;
  const units: PortionUnit[] = [
    ...food.portions.map((portion) => portion.unit),
    'gram',
  ];
  const grams = getServingGrams(item);
  const { kcal, proteinG } = sumNutrients([item]);
  const isWeighed = unit === 'gram';

  return (
    <>
      <PillTabs
        accessibilityLabel={t('diet.builder.unit')}
        options={units.map((value) => ({
          value,
          label: t(`diet.units.${value}`),
        }))}
        value={unit}
        onChange={(nextUnit) =>
          onChange(
            changeServing(item, createServingOfWeight(food, nextUnit, grams))
          )
        }
      />
      <Stepper
        key={unit}
        label={t('diet.builder.quantity')}
        value={item.qty}
        min={isWeighed ? 1 : getQuantityStep(unit)}
        max={getMaxQuantity(unit)}
        step={getQuantityStep(unit)}
        formatValue={
          isWeighed ? undefined : (qty) => formatPortion({ unit, qty })
        }
        onChange={(qty) => onChange(changeServing(item, { food, unit, qty }))}
      />
      <Card isInset>
        <Row justify="space-between" isWrapping>
          <StatFigure
            label={t('diet.builder.weight')}
            value={formatNumber(grams)}
            unit={t('diet.gramUnit')}
          />
          <StatFigure
            label={t('diet.energy')}
            value={formatNumber(kcal)}
            unit={t('diet.kcalUnit')}
          />
          <StatFigure
            label={t('diet.protein')}
            value={formatNumber(proteinG)}
            unit={t('diet.gramUnit')}
          />
        </Row>
      </Card>
    </>
  );
}

export function ServingSheet({
  item,
  dayTotals,
  onChange,
  onRemove,
  onClose,
}: ServingSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={item !== null}
      title={item?.food.name}
      trailing={
        item && (
          <IconButton
            icon="trash-outline"
            label={t('diet.builder.removeFood', { food: item.food.name })}
            onPress={() => onRemove(item)}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {item && <ServingFields item={item} onChange={onChange} />}
      <AppText variant="small" tone="secondary" align="center">
        {t('diet.builder.dayTotals', { nutrients: formatNutrients(dayTotals) })}
      </AppText>
    </BottomSheet>
  );
}
