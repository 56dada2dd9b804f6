import { z } from 'zod';

import { convertToKg, type WeightUnit } from '../utils/weight';

export const MIN_ONE_REP_MAX_KG = 1;
export const MAX_ONE_REP_MAX_KG = 1000;

export function createOneRepMaxSchema(unit: WeightUnit) {
  return z
    .object({
      weight: z
        .number()
        .nullable()
        .transform((weight) => convertToKg(weight ?? 0, unit))
        .pipe(z.number().min(MIN_ONE_REP_MAX_KG).max(MAX_ONE_REP_MAX_KG)),
      source: z.enum(['tested', 'estimated']),
      date: z.string(),
    })
    .transform(({ weight, ...values }) => ({ kg: weight, ...values }));
}
