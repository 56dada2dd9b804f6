import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  FieldFrame,
  PillTabs,
  Row,
  RowGroup,
  SwitchRow,
  toggleValue,
} from '../../../components/ui';
import {
  BASE_DIET_TYPES,
  canSuitJainDiet,
  type CustomFoodControl,
} from '../../../schemas/customFood';
import { intakeSchema } from '../../../schemas/intakeForm';
import type { Schemas } from '../../../services/api/types';
import { getRoleOptions } from '../dietOptions';

const ALLERGENS = intakeSchema.shape.allergens.element.options;

export function FoodTagFields({ control }: { control: CustomFoodControl }) {
  const { t } = useTranslation();
  const diet = useController({ control, name: 'dietType' });
  const jain = useController({ control, name: 'isJain' }).field;
  const allergens = useController({ control, name: 'allergens' });
  const role = useController({ control, name: 'role' }).field;
  const selectedAllergens = allergens.field.value;

  function toggleAllergen(allergen: Schemas['Allergen']) {
    const list = toggleValue(selectedAllergens ?? [], allergen);
    allergens.field.onChange(list.length > 0 ? list : null);
  }

  return (
    <>
      <FieldFrame
        label={t('diet.foodForm.diet')}
        error={diet.fieldState.error && t('diet.foodForm.dietInvalid')}
      >
        <Row gap="sm" isWrapping>
          {BASE_DIET_TYPES.map((dietType) => (
            <Chip
              key={dietType}
              role="radio"
              label={t(`diet.foodForm.dietOptions.${dietType}`)}
              isSelected={diet.field.value === dietType}
              onPress={() => diet.field.onChange(dietType)}
            />
          ))}
        </Row>
      </FieldFrame>
      {canSuitJainDiet(diet.field.value) && (
        <RowGroup>
          <SwitchRow
            title={t('diet.foodForm.jain')}
            subtitle={t('diet.foodForm.jainHint')}
            value={jain.value}
            onChange={jain.onChange}
          />
        </RowGroup>
      )}
      <FieldFrame
        label={t('diet.foodForm.allergens')}
        error={
          allergens.fieldState.error && t('diet.foodForm.allergensInvalid')
        }
      >
        <Row gap="sm" isWrapping>
          {ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              label={t(`enums.allergen.${allergen}`)}
              isSelected={Boolean(selectedAllergens?.includes(allergen))}
              onPress={() => toggleAllergen(allergen)}
            />
          ))}
          <Chip
            label={t('diet.foodForm.noAllergens')}
            isSelected={selectedAllergens?.length === 0}
            onPress={() =>
              allergens.field.onChange(
                selectedAllergens?.length === 0 ? null : []
              )
            }
          />
        </Row>
      </FieldFrame>
      <FieldFrame label={t('diet.foodForm.role')}>
        <PillTabs
          accessibilityLabel={t('diet.foodForm.role')}
          options={getRoleOptions()}
          value={role.value}
          onChange={role.onChange}
        />
      </FieldFrame>
    </>
  );
}
