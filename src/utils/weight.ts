import { i18n } from '../i18n';
import { formatNumber, roundHalfUp } from './numbers';

export type WeightUnit = 'kg' | 'lb';

const KG_PER_LB = 0.45359237;
const STORED_DECIMAL_COUNT = 3;
const DISPLAYED_DECIMAL_COUNT = 2;

export function convertToKg(weight: number, unit: WeightUnit): number {
  const weightKg = unit === 'lb' ? weight * KG_PER_LB : weight;
  return roundHalfUp(weightKg, STORED_DECIMAL_COUNT);
}

/** Keeps 2 decimals, so a stored 135 lb reads back as 135. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  const weight = unit === 'lb' ? weightKg / KG_PER_LB : weightKg;
  return roundHalfUp(weight, DISPLAYED_DECIMAL_COUNT);
}

/** Formats `weightKg` in `unit`, without the unit's label: "62.5". */
export function formatWeightValue(
  weightKg: number,
  unit: WeightUnit,
  maxDecimalCount = DISPLAYED_DECIMAL_COUNT
): string {
  return formatNumber(convertFromKg(weightKg, unit), maxDecimalCount);
}

/** Formats `weightKg` in `unit`: "62.5 kg". */
export function formatWeight(
  weightKg: number,
  unit: WeightUnit,
  maxDecimalCount = DISPLAYED_DECIMAL_COUNT
): string {
  const value = formatWeightValue(weightKg, unit, maxDecimalCount);
  return `${value} ${i18n.t(`enums.weightUnit.${unit}`)}`;
}
