import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Chip,
  ChipGroup,
  Column,
  FieldError,
  Row,
  SectionLabel,
} from '../../../components/ui';
import { intakeSchema, type IntakeValues } from '../../../schemas/intakeForm';
import { FoodPreferencePicker } from '../../diet/FoodPreferencePicker';

export function DietStep() {
  const { t } = useTranslation();
  const dietType = useController<IntakeValues, 'dietType'>({
    name: 'dietType',
  });
  const allergens = useController<IntakeValues, 'allergens'>({
    name: 'allergens',
  }).field;
  const allergenOptions = intakeSchema.shape.allergens.element.options.map(
    (value) => ({ value, label: t(`enums.allergen.${value}`) })
  );
  const selectedDietType = dietType.field.value;

  return (
    <>
      <Column gap="sm">
        <Row role="radiogroup" isWrapping gap="sm">
          {intakeSchema.shape.dietType.options.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`enums.dietType.${value}`)}
              isSelected={selectedDietType === value}
              onPress={() => dietType.field.onChange(value)}
            />
          ))}
        </Row>
        {selectedDietType && (
          <AppText variant="small" tone="secondary">
            {t(`intake.dietHints.${selectedDietType}`)}
          </AppText>
        )}
        <FieldError
          message={dietType.fieldState.error && t('intake.chooseOne')}
        />
      </Column>
      <SectionLabel title={t('intake.diet.allergens')} />
      <ChipGroup
        options={allergenOptions}
        values={allergens.value}
        onChange={allergens.onChange}
      />
    </>
  );
}

export function FoodsStep() {
  const [dietType, allergens] = useWatch<
    IntakeValues,
    ['dietType', 'allergens']
  >({ name: ['dietType', 'allergens'] });
  const confirmed = useController<IntakeValues, 'confirmedFoodIds'>({
    name: 'confirmedFoodIds',
  }).field;
  const excluded = useController<IntakeValues, 'excludedFoodIds'>({
    name: 'excludedFoodIds',
  }).field;

  return (
    <FoodPreferencePicker
      dietType={dietType}
      allergens={allergens}
      confirmedFoodIds={confirmed.value}
      excludedFoodIds={excluded.value}
      onChange={({ confirmedFoodIds, excludedFoodIds }) => {
        confirmed.onChange(confirmedFoodIds);
        excluded.onChange(excludedFoodIds);
      }}
    />
  );
}
