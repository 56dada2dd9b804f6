import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGroup,
  FieldFrame,
  FormTextField,
  Row,
  RowGroup,
  type SelectOption,
  SwitchRow,
} from '../../components/ui';
import {
  type CustomExerciseValues,
  MAX_CUE_COUNT,
  MAX_CUE_LENGTH,
} from '../../schemas/customExercise';
import type { Schemas } from '../../services/api/types';
import { ChipSheetField } from './ChipSheetField';
import {
  getEquipmentOptions,
  getLoadTypeOptions,
  getMuscleOptions,
} from './exerciseOptions';

type FormControl = Control<
  CustomExerciseValues,
  unknown,
  Schemas['CustomExerciseRequest']
>;

type RadioChipsProps = {
  label: string;
  options: SelectOption<string>[];
  value: string | null;
  onChange: (value: string) => void;
};

function RadioChips({ label, options, value, onChange }: RadioChipsProps) {
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

type SingleChoiceFieldProps = {
  control: FormControl;
  name: 'equipment' | 'loadType';
  options: SelectOption<string>[];
};

function SingleChoiceField({ control, name, options }: SingleChoiceFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`library.form.${name}`);

  return (
    <ChipSheetField
      label={label}
      value={options.find(({ value }) => value === field.value)?.label}
    >
      {(closeSheet) => (
        <RadioChips
          label={label}
          options={options}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            closeSheet();
          }}
        />
      )}
    </ChipSheetField>
  );
}

export function CustomExerciseFields({ control }: { control: FormControl }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('library.form.name')}
        hint={t('library.form.privacy')}
        invalidMessage={t('library.form.nameInvalid')}
        maxLength={100}
      />
      <Controller
        control={control}
        name="primaryMuscle"
        render={({ field, fieldState }) => (
          <FieldFrame
            label={t('library.form.primaryMuscle')}
            error={fieldState.error && t('library.form.primaryMuscleInvalid')}
          >
            <RadioChips
              label={t('library.form.primaryMuscle')}
              options={getMuscleOptions()}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      <SingleChoiceField
        control={control}
        name="equipment"
        options={getEquipmentOptions()}
      />
      <SingleChoiceField
        control={control}
        name="loadType"
        options={getLoadTypeOptions()}
      />
      <Controller
        control={control}
        name="isIsolation"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title={t('library.form.isolation')}
              subtitle={t('library.form.isolationHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
      <Controller
        control={control}
        name="secondaryMuscles"
        render={({ field }) => (
          <ChipSheetField
            label={t('library.form.secondaryMuscles')}
            placeholder={t('library.form.noSecondaryMuscles')}
            value={
              field.value
                .map((muscle) => t(`ui.muscles.${muscle}`))
                .join(', ') || undefined
            }
          >
            {() => (
              <ChipGroup
                options={getMuscleOptions()}
                values={field.value}
                onChange={field.onChange}
              />
            )}
          </ChipSheetField>
        )}
      />
      <FormTextField
        control={control}
        name="cues"
        multiline
        label={t('library.form.cues')}
        hint={t('library.form.cuesHint')}
        invalidMessage={t('library.form.cuesInvalid', {
          count: MAX_CUE_COUNT,
          length: MAX_CUE_LENGTH,
        })}
      />
      <FormTextField
        control={control}
        name="videoUrl"
        label={t('library.form.videoUrl')}
        invalidMessage={t('library.form.videoUrlInvalid')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
