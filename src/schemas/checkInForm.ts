import { z } from 'zod';

import { i18n } from '../i18n';
import {
  getLengthMeasure,
  getWeightMeasure,
  type Measure,
} from '../utils/measures';
import type { WeightUnit } from '../utils/weight';

const BODY_WEIGHT_RANGE_KG = [20, 400] as const;
const GIRTH_RANGE_CM = [15, 300] as const;

/** Accepts a value in the user's unit and yields it in the API's. */
function buildMeasureSchema(
  measure: Measure,
  [storedMin, storedMax]: readonly [number, number]
) {
  const min = Math.ceil(measure.convertToDisplay(storedMin));
  const max = Math.floor(measure.convertToDisplay(storedMax));
  const error = i18n.t('progress.checkIn.outOfRange', {
    min,
    max: `${max} ${measure.unitLabel}`,
  });
  return z
    .number({ error })
    .min(min, { error })
    .max(max, { error })
    .transform(measure.convertToStored);
}

export function buildCheckInFormSchema(units: WeightUnit) {
  const girth = buildMeasureSchema(
    getLengthMeasure(units),
    GIRTH_RANGE_CM
  ).nullable();
  return z.object({
    date: z.string(),
    weight: z
      .number()
      .nullable()
      .pipe(buildMeasureSchema(getWeightMeasure(units), BODY_WEIGHT_RANGE_KG)),
    waist: girth,
    neck: girth,
    hip: girth,
    note: z.string(),
  });
}

type CheckInFormSchema = ReturnType<typeof buildCheckInFormSchema>;
export type CheckInFormInput = z.input<CheckInFormSchema>;
