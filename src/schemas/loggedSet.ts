import { z } from 'zod';

import { convertFromKg, type WeightUnit } from '../utils/weight';
import { MAX_REPS, MAX_WEIGHT_KG } from './limits';

export const MAX_SET_SECONDS = 24 * 60 * 60;

export function getMaxWeight(unit: WeightUnit): number {
  return Math.floor(convertFromKg(MAX_WEIGHT_KG, unit));
}

/** `weight` is in `unit`. `amount` is seconds for a timed set, and otherwise reps. */
export function createSetFormSchema(unit: WeightUnit, isTimed: boolean) {
  const maxAmount = isTimed ? MAX_SET_SECONDS : MAX_REPS;
  return z.object({
    weight: z
      .number()
      .nullable()
      .pipe(z.number().min(0).max(getMaxWeight(unit))),
    amount: z.number().nullable().pipe(z.int().min(1).max(maxAmount)),
    rpe: z.number().nullable(),
    kind: z.enum(['working', 'warm_up', 'drop', 'failure']),
  });
}

type SetFormSchema = ReturnType<typeof createSetFormSchema>;
export type SetFormInput = z.input<SetFormSchema>;
export type SetFormOutput = z.output<SetFormSchema>;
