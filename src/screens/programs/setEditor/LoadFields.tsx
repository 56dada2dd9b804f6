import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  Row,
  SegmentedControl,
  TextLink,
} from '../../../components/ui';
import { getMaxWeight } from '../../../schemas/loggedSet';
import { sizes } from '../../../theme';
import { formatPercent } from '../../../utils/programs/prescriptionText';
import {
  convertToSetEdit,
  PLATE_STEP_BY_UNIT,
  type SetFormValues,
} from '../../../utils/programs/setForm';
import {
  getSetLoadKg,
  getSetLoadWarning,
  type PrescriptionLookup,
} from '../../../utils/programs/setLoads';
import { formatWeight } from '../../../utils/weight';
import { SetStepper } from './SetStepper';

type LoadFieldsProps = {
  form: UseFormReturn<SetFormValues>;
  exerciseId: string;
  lookup: PrescriptionLookup;
  onEditOneRepMax: () => void;
};

export function LoadFields({
  form,
  exerciseId,
  lookup,
  onEditOneRepMax,
}: LoadFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue, getValues } = form;
  const [loadMode] = useWatch({
    control,
    name: ['loadMode', 'percent', 'load'],
  });
  const { unit, loads } = lookup;
  const loadType = lookup.exercisesById.get(exerciseId)?.loadType ?? 'weight';
  const isPercent = loadMode === 'percent';
  const { set } = convertToSetEdit(getValues(), unit);
  const loadKg = getSetLoadKg(exerciseId, set, lookup);
  const warning = getSetLoadWarning(exerciseId, set, lookup);

  function describeLoad() {
    if (warning) return t(`programs.set.warning.${warning}`);
    if (!isPercent) return t('programs.set.fixedHint');
    if (!loads) return t('programs.set.computedLater');
    return (set.pct1RM ?? 0) > loads.pctCap
      ? t('programs.set.capped', { cap: formatPercent(loads.pctCap) })
      : t('programs.set.rounded');
  }

  return (
    <>
      {(loadType === 'weight' || isPercent) && (
        <SegmentedControl
          role="radio"
          value={loadMode}
          onChange={(value) => setValue('loadMode', value)}
          options={(['percent', 'fixed'] as const).map((value) => ({
            value,
            label: t(`programs.set.loadMode.${value}`),
          }))}
        />
      )}
      <Row align="flex-end">
        {isPercent ? (
          <SetStepper
            key="percent"
            control={control}
            name="percent"
            label={t('programs.set.percent')}
            min={1}
            max={100}
          />
        ) : (
          <SetStepper
            key="load"
            control={control}
            name="load"
            label={t(`programs.set.loadLabel.${loadType}`, {
              unit: t(`enums.weightUnit.${unit}`),
            })}
            max={getMaxWeight(unit)}
            step={PLATE_STEP_BY_UNIT[unit]}
          />
        )}
        <Column
          gap="none"
          isFlexible
          align="flex-start"
          justify="center"
          style={styles.result}
        >
          {isPercent && loadKg !== null && (
            <AppText variant="figure" tone="accent" aria-live="polite">
              {formatWeight(loadKg, unit)}
            </AppText>
          )}
          <AppText variant="small" tone={warning ? 'warning' : 'secondary'}>
            {describeLoad()}
          </AppText>
          {warning === 'no_one_rep_max' && (
            <TextLink
              label={t('programs.set.addOneRepMax')}
              onPress={onEditOneRepMax}
            />
          )}
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ result: { minHeight: sizes.field } });
