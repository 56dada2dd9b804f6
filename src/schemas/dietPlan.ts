import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

export const MAX_MEAL_COUNT = 10;
export const MAX_MEAL_ITEM_COUNT = 20;
export const MAX_SWAP_COUNT = 4;
export const MAX_TARGET_KCAL = 10_000;
export const PROTEIN_TARGET_RANGE = { min: 10, max: 600 };

export const mealDetailsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export function createDietTargetsSchema(floorKcal: number) {
  const { min, max } = PROTEIN_TARGET_RANGE;
  return z.object({
    kcal: z.int().min(floorKcal).max(MAX_TARGET_KCAL),
    proteinG: z.int().min(min).max(max),
  });
}
