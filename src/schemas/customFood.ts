import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../services/api/types';
import { MAX_NAME_LENGTH } from './limits';

/** From the narrowest diet to the widest. Jain is asked separately. */
export const BASE_DIET_TYPES = ['vegan', 'veg', 'egg', 'nonveg'] as const;

function createRequiredNumber(min: number, max: number) {
  return z.number().nullable().pipe(z.number().min(min).max(max));
}

export function canSuitJainDiet(dietType: Schemas['DietType'] | null): boolean {
  return dietType === 'vegan' || dietType === 'veg';
}

/** Checks each field's range. The server checks that the fields agree with one another. */
export const customFoodSchema = z
  .object({
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    role: z.custom<Schemas['FoodRole']>(),
    kcal100: createRequiredNumber(0, 900),
    protein100: createRequiredNumber(0, 100),
    carb100: createRequiredNumber(0, 100),
    fat100: createRequiredNumber(0, 100),
    portions: z.array(
      z.object({
        unit: z.custom<Schemas['PortionUnit']>(),
        grams: createRequiredNumber(1, 2000),
      })
    ),
    dietType: z.enum(BASE_DIET_TYPES).nullable().pipe(z.enum(BASE_DIET_TYPES)),
    isJain: z.boolean(),
    // Null until the user states the allergens; an empty list states that there are none.
    allergens: z
      .custom<Schemas['Allergen'][] | null>()
      .pipe(z.custom<Schemas['Allergen'][]>((list) => list !== null)),
  })
  .transform(({ dietType, isJain, ...food }): Schemas['FoodUpdateRequest'] => ({
    ...food,
    dietTags:
      isJain && canSuitJainDiet(dietType) ? [dietType, 'jain'] : [dietType],
  }));

export type CustomFoodValues = z.input<typeof customFoodSchema>;
export type CustomFoodControl = Control<
  CustomFoodValues,
  unknown,
  Schemas['FoodUpdateRequest']
>;

export function createCustomFoodValues(name: string): CustomFoodValues {
  return {
    name,
    role: 'snack',
    kcal100: null,
    protein100: null,
    carb100: null,
    fat100: null,
    portions: [],
    dietType: null,
    isJain: false,
    allergens: null,
  };
}

export function getCustomFoodValues(
  food: Schemas['FoodSnapshot']
): CustomFoodValues {
  const { name, role, kcal100, protein100, carb100, fat100, dietTags } = food;
  return {
    name,
    role,
    kcal100,
    protein100,
    carb100,
    fat100,
    portions: food.portions,
    dietType: BASE_DIET_TYPES.find((type) => dietTags.includes(type)) ?? null,
    isJain: dietTags.includes('jain'),
    allergens: food.allergens,
  };
}
