import { type Control, Controller } from 'react-hook-form';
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

type SingleChoiceFieldProps = {
  control: FormControl;
  name: 'primaryMuscle' | 'equipment' | 'loadType';
  options: SelectOption<string>[];
  invalidMessage?: string;
};

function SingleChoiceField({
  control,
  name,
  options,
  invalidMessage,
}: SingleChoiceFieldProps) {
  const { t } = useTranslation();
  const label = t(`library.form.${name}`);

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <FieldFrame label={label} error={fieldState.error && invalidMessage}>
          <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Chip
                key={option.value}
                role="radio"
                label={option.label}
                isSelected={option.value === field.value}
                onPress={() => field.onChange(option.value)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    />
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
      <SingleChoiceField
        control={control}
        name="primaryMuscle"
        options={getMuscleOptions()}
        invalidMessage={t('library.form.primaryMuscleInvalid')}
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
          <FieldFrame label={t('library.form.secondaryMuscles')}>
            <ChipGroup
              options={getMuscleOptions()}
              values={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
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
