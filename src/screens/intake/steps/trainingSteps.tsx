import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  Column,
  FormTextField,
  OptionCard,
  SectionLabel,
} from '../../../components/ui';
import { intakeSchema, type IntakeValues } from '../../../schemas/intakeForm';

const SELECTABLE_EQUIPMENT =
  intakeSchema.shape.equipment.element.options.filter(
    (equipment) => equipment !== 'bodyweight'
  );

export function EquipmentStep() {
  const { t } = useTranslation();
  const { field } = useController<IntakeValues, 'equipment'>({
    name: 'equipment',
  });

  const hasFullGym = SELECTABLE_EQUIPMENT.every((equipment) =>
    field.value.includes(equipment)
  );

  return (
    <>
      <OptionCard
        role="checkbox"
        icon="business"
        title={t('intake.equipment.fullGym')}
        description={t('intake.equipment.fullGymHint')}
        isSelected={hasFullGym}
        onPress={() => field.onChange(hasFullGym ? [] : SELECTABLE_EQUIPMENT)}
      />
      <SectionLabel title={t('intake.equipment.chooseItems')} />
      <ChipGroup
        options={SELECTABLE_EQUIPMENT.map((value) => ({
          value,
          label: t(`enums.equipment.${value}`),
        }))}
        values={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function InjuriesStep() {
  const { t } = useTranslation();
  const { control } = useFormContext<IntakeValues>();
  const { field } = useController({ control, name: 'injuryAreas' });
  const options = intakeSchema.shape.injuryAreas.element.options.map(
    (value) => ({ value, label: t(`enums.injuryArea.${value}`) })
  );

  return (
    <Column gap="xl">
      <ChipGroup
        options={options}
        values={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="injuries"
        multiline
        label={t('intake.injuries.note')}
        placeholder={t('intake.injuries.notePlaceholder')}
        invalidMessage={t('intake.injuries.noteInvalid')}
      />
    </Column>
  );
}
