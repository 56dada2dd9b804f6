import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, Row } from '../../../components/ui';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { formatNumber } from '../../../utils/numbers';
import {
  PLATE_STEP_BY_UNIT,
  type SetFormValues,
} from '../../../utils/programs/setForm';
import type { WeightUnit } from '../../../utils/weight';
import { SetStepper } from './SetStepper';

const MAX_INCREMENT_STEP_COUNT = 5;

type ScopeFieldsProps = {
  form: UseFormReturn<SetFormValues>;
  setCount: number;
  weekCount: number;
  unit: WeightUnit;
};

export function ScopeFields({
  form,
  setCount,
  weekCount,
  unit,
}: ScopeFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [scope, loadMode, load] = useWatch({
    control,
    name: ['scope', 'loadMode', 'load'],
  });
  // The pinned footer must leave room for the focused field on a small phone.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPercent = loadMode === 'percent';
  const step = isPercent ? 1 : PLATE_STEP_BY_UNIT[unit];
  const suffix = isPercent ? '%' : ` ${t(`enums.weightUnit.${unit}`)}`;
  const scopes = (['set', 'exercise', 'program'] as const).filter(
    (value) =>
      ({ set: true, exercise: setCount > 1, program: weekCount > 1 })[value]
  );

  return (
    <>
      {scope === 'program' &&
        !isKeyboardVisible &&
        (isPercent || Boolean(load)) && (
          <Row>
            <SetStepper
              control={control}
              name={
                isPercent ? 'weeklyPercentIncrement' : 'weeklyLoadIncrement'
              }
              key={loadMode}
              label={t('programs.set.weeklyIncrement')}
              step={step}
              max={step * MAX_INCREMENT_STEP_COUNT}
              formatValue={(value) =>
                value === 0
                  ? t('programs.set.noIncrement')
                  : `+${formatNumber(value, 1)}${suffix}`
              }
            />
          </Row>
        )}
      {scopes.length > 1 && (
        <Row
          gap="sm"
          isWrapping
          role="radiogroup"
          aria-label={t('programs.set.applyTo')}
        >
          {scopes.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`programs.set.scope.${value}`, { setCount })}
              isSelected={value === scope}
              onPress={() => {
                Keyboard.dismiss();
                setValue('scope', value);
              }}
            />
          ))}
        </Row>
      )}
    </>
  );
}
