import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Column, Row, SegmentedControl } from '../../../components/ui';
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
            <Column aria-hidden style={styles.incrementLabel}>
              <AppText variant="small" tone="secondary">
                {t('programs.set.weeklyIncrement')}
              </AppText>
            </Column>
            <SetStepper
              control={control}
              name={
                isPercent ? 'weeklyPercentIncrement' : 'weeklyLoadIncrement'
              }
              key={loadMode}
              label={t('programs.set.weeklyIncrement')}
              isLabelHidden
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
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('programs.set.applyTo')}
          options={scopes.map((value) => ({
            value,
            label: t(`programs.set.scope.${value}`, { setCount }),
          }))}
          value={scope}
          onChange={(value) => {
            Keyboard.dismiss();
            setValue('scope', value);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ incrementLabel: { width: 104 } });
