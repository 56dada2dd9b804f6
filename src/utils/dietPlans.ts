import { i18n } from '../i18n';
import type { Schemas } from '../services/api/types';
import { formatFullDate } from './dates';
import { type Serving, sumNutrients } from './servings';

export type DietPlan = Schemas['DietPlanResponse'];
export type DietConflict = Schemas['DietConflictResponse'];
export type MealItem = Serving & { swaps: Serving[] };
export type Meal = Omit<Schemas['DietMeal'], 'items'> & { items: MealItem[] };

const LOW_PROTEIN_SHARE = 0.9;

/** Gives each row its food, and leaves out the swaps that the intake now rules out. */
export function resolveMeals(plan: DietPlan): Meal[] {
  const foods = new Map(plan.foods.map((food) => [food.id, food]));

  function resolveServing({ foodId, unit, qty }: Schemas['DietServing']) {
    const food = foods.get(foodId);
    if (!food) {
      throw new Error(`diet plan ${plan.id} has no copy of food ${foodId}`);
    }
    return { food, unit, qty };
  }

  return plan.meals.map((meal) => ({
    ...meal,
    items: meal.items.map((item) => ({
      ...resolveServing(item),
      swaps: item.swaps
        .filter(({ foodId }) => !findConflict(plan.conflicts, foodId))
        .map(resolveServing),
    })),
  }));
}

export function serializeMeals(meals: readonly Meal[]): Schemas['DietMeal'][] {
  const serializeServing = ({ food, unit, qty }: Serving) => ({
    foodId: food.id,
    unit,
    qty,
  });
  return meals.map((meal) => ({
    ...meal,
    items: meal.items.map((item) => ({
      ...serializeServing(item),
      swaps: item.swaps.map(serializeServing),
    })),
  }));
}

export function sumMeals(meals: readonly Meal[]) {
  return sumNutrients(meals.flatMap((meal) => meal.items));
}

/** Returns the missing grams when protein is under 90% of its target, else 0. */
export function getProteinShortfall(proteinG: number, targetG: number): number {
  return proteinG < targetG * LOW_PROTEIN_SHARE ? targetG - proteinG : 0;
}

export function findConflict(
  conflicts: readonly DietConflict[],
  foodId: string
): DietConflict | undefined {
  return conflicts.find((conflict) => conflict.foodId === foodId);
}

/** Returns the conflicts that concern a row of `meals`, rather than only a swap. */
export function listRowConflicts(
  conflicts: readonly DietConflict[],
  meals: readonly Meal[]
): DietConflict[] {
  const items = meals.flatMap((meal) => meal.items);
  return conflicts.filter(({ foodId }) =>
    items.some((item) => item.food.id === foodId)
  );
}

export function formatConflict({ reason, allergens }: DietConflict): string {
  return i18n.t(`diet.conflicts.${reason}`, {
    allergens: allergens
      .map((allergen) => i18n.t(`enums.allergen.${allergen}`).toLowerCase())
      .join(', '),
  });
}

/** "Signed by Arjun Rao on 10 Jan 2027", or nothing for a draft. */
export function formatSignature({ coachName, signedAt }: DietPlan): string {
  if (!signedAt) {
    return '';
  }
  const date = formatFullDate(signedAt);
  return coachName
    ? i18n.t('diet.signedBy', { coach: coachName, date })
    : i18n.t('diet.signedByFormerCoach', { date });
}
