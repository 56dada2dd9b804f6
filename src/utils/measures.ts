import { i18n } from '../i18n';
import { formatNumber, roundHalfUp } from './numbers';
import { convertFromKg, convertToKg, type WeightUnit } from './weight';

const CM_PER_INCH = 2.54;

/** Converts one kind of quantity between the API's unit and the user's. */
export type Measure = {
  unitLabel: string;
  convertToDisplay: (storedValue: number) => number;
  convertToStored: (displayValue: number) => number;
};

export function getWeightMeasure(units: WeightUnit): Measure {
  return {
    unitLabel: i18n.t(`enums.weightUnit.${units}`),
    convertToDisplay: (weightKg) => convertFromKg(weightKg, units),
    convertToStored: (weight) => convertToKg(weight, units),
  };
}

/** A user who weighs in pounds measures in inches. */
export function getLengthMeasure(units: WeightUnit): Measure {
  const cmPerUnit = units === 'lb' ? CM_PER_INCH : 1;
  return {
    unitLabel: i18n.t(`progress.units.${units === 'lb' ? 'in' : 'cm'}`),
    convertToDisplay: (lengthCm) => roundHalfUp(lengthCm / cmPerUnit, 2),
    convertToStored: (length) => roundHalfUp(length * cmPerUnit, 3),
  };
}

export function getFixedMeasure(unit: 'percent' | 'reps' | 'seconds'): Measure {
  return {
    unitLabel: i18n.t(`progress.units.${unit}`),
    convertToDisplay: (value) => value,
    convertToStored: (value) => value,
  };
}

/** "63.2" */
export function formatMeasureValue(
  storedValue: number,
  measure: Measure
): string {
  return formatNumber(measure.convertToDisplay(storedValue), 1);
}

/** "63.2 kg", "17.2%" */
export function formatMeasure(storedValue: number, measure: Measure): string {
  const separator = measure.unitLabel === '%' ? '' : ' ';
  return (
    formatMeasureValue(storedValue, measure) + separator + measure.unitLabel
  );
}

/** Returns the sign of `storedChange` as displayed: 0 when it rounds to nothing. */
export function getChangeSign(storedChange: number, measure: Measure): number {
  const magnitude = roundHalfUp(
    measure.convertToDisplay(Math.abs(storedChange)),
    1
  );
  return magnitude === 0 ? 0 : Math.sign(storedChange);
}

/** "+0.4 kg", "−0.6 kg" */
export function formatMeasureChange(
  storedChange: number,
  measure: Measure
): string {
  const prefix = ['−', '±', '+'][getChangeSign(storedChange, measure) + 1];
  return `${prefix}${formatMeasure(Math.abs(storedChange), measure)}`;
}
