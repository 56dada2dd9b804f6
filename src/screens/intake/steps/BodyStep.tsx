import { subYears } from 'date-fns/subYears';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldFrame,
  NumberField,
  SegmentedControl,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import {
  intakeSchema,
  type IntakeValues,
  MAX_BODY_WEIGHT_KG,
  MIN_BODY_WEIGHT_KG,
} from '../../../schemas/intakeForm';
import { formatIsoDate, getTodayIsoDate } from '../../../utils/dates';
import {
  convertFromKg,
  convertToKg,
  formatWeight,
} from '../../../utils/weight';
import { DateTimeField } from '../../fields/DateTimeField';
import { HeightField } from './HeightField';

const INITIAL_PICKER_AGE_YEARS = 28;
const MAX_AGE_YEARS = 100;

function getIsoDateYearsAgo(yearCount: number): string {
  return formatIsoDate(subYears(new Date(), yearCount));
}

export function BodyStep() {
  const { t } = useTranslation();
  const units = useUnits();
  const { control } = useFormContext<IntakeValues>();
  const birthDate = useController({ control, name: 'birthDate' });
  const sex = useController({ control, name: 'sex' });
  const height = useController({ control, name: 'heightCm' });
  const weight = useController({ control, name: 'weightKg' });
  const birthDateError = t(
    birthDate.field.value ? 'errors.under_18' : 'intake.body.birthDateRequired'
  );
  const weightError = t('intake.body.weightInvalid', {
    min: formatWeight(MIN_BODY_WEIGHT_KG, units, 0),
    max: formatWeight(MAX_BODY_WEIGHT_KG, units, 0),
  });

  return (
    <Column gap="lg">
      <DateTimeField
        mode="date"
        startsWithYear
        label={t('intake.body.birthDate')}
        placeholder={t('intake.body.birthDatePlaceholder')}
        initialValue={getIsoDateYearsAgo(INITIAL_PICKER_AGE_YEARS)}
        minimumDate={getIsoDateYearsAgo(MAX_AGE_YEARS)}
        maximumDate={getTodayIsoDate()}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        error={birthDate.fieldState.error && birthDateError}
      />
      <FieldFrame
        label={t('intake.body.sex')}
        error={sex.fieldState.error && t('intake.chooseOne')}
      >
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('intake.body.sex')}
          options={intakeSchema.shape.sex.options.map((value) => ({
            value,
            label: t(`enums.sex.${value}`),
          }))}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
      </FieldFrame>
      <HeightField
        valueCm={height.field.value}
        onChange={height.field.onChange}
        error={height.fieldState.error && t('intake.body.heightInvalid')}
      />
      <NumberField
        label={t('intake.body.weight')}
        unit={t(`enums.weightUnit.${units}`)}
        value={weight.field.value && convertFromKg(weight.field.value, units)}
        onChange={(value) =>
          weight.field.onChange(value && convertToKg(value, units))
        }
        error={weight.fieldState.error && weightError}
      />
    </Column>
  );
}
