import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  Column,
  FormNumberField,
  Row,
  SectionLabel,
} from '../../../components/ui';
import type { CustomFoodControl } from '../../../schemas/customFood';
import type { PortionUnit } from '../../../utils/servings';

type FieldsProps = { control: CustomFoodControl };

const HOUSEHOLD_UNITS: PortionUnit[] = [
  'katori',
  'roti',
  'piece',
  'glass',
  'cup',
  'slice',
  'plate',
  'handful',
  'scoop',
  'tablespoon',
  'teaspoon',
];

export function FoodNutrientFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  function renderField(
    name: 'kcal100' | 'protein100' | 'carb100' | 'fat100',
    label: string
  ) {
    const isEnergy = name === 'kcal100';
    return (
      <Column isFlexible>
        <FormNumberField
          control={control}
          name={name}
          label={label}
          unit={t(isEnergy ? 'diet.kcalUnit' : 'diet.gramUnit')}
          invalidMessage={t(
            isEnergy
              ? 'diet.foodForm.kcalInvalid'
              : 'diet.foodForm.gramsInvalid'
          )}
        />
      </Column>
    );
  }

  return (
    <>
      <SectionLabel title={t('diet.foods.per100')} />
      <Row align="flex-start">
        {renderField('kcal100', t('diet.energy'))}
        {renderField('protein100', t('diet.protein'))}
      </Row>
      <Row align="flex-start">
        {renderField('carb100', t('diet.foods.carb'))}
        {renderField('fat100', t('diet.foods.fat'))}
      </Row>
    </>
  );
}

export function FoodPortionFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'portions',
  });

  return (
    <>
      <SectionLabel title={t('diet.foods.portions')} />
      <Row gap="sm" isWrapping>
        {HOUSEHOLD_UNITS.map((unit) => {
          const index = fields.findIndex((field) => field.unit === unit);
          return (
            <Chip
              key={unit}
              label={t(`diet.units.${unit}`)}
              isSelected={index >= 0}
              onPress={() =>
                index >= 0 ? remove(index) : append({ unit, grams: null })
              }
            />
          );
        })}
      </Row>
      {fields.map(({ id, unit }, index) => (
        <FormNumberField
          key={id}
          control={control}
          name={`portions.${index}.grams`}
          label={t('diet.foodForm.portionGrams', {
            unit: t(`diet.units.${unit}`).toLowerCase(),
          })}
          unit={t('diet.gramUnit')}
          invalidMessage={t('diet.foodForm.portionInvalid')}
        />
      ))}
    </>
  );
}
