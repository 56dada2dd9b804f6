import { i18n } from '../../../i18n';
import type { Meal, MealItem } from '../../../utils/dietPlans';
import {
  createServingOfWeight,
  getServingGrams,
  type Serving,
} from '../../../utils/servings';

export type ItemPosition = { mealIndex: number; itemIndex: number };

const BLANK_MEAL_KINDS = [
  'breakfast',
  'lunch',
  'evening_snack',
  'dinner',
] as const;

/** Returns a copy of `list` with `removeCount` items at `index` replaced by `items`. */
export function spliceList<Item>(
  list: readonly Item[],
  index: number,
  removeCount: number,
  ...items: Item[]
): Item[] {
  return [
    ...list.slice(0, index),
    ...items,
    ...list.slice(index + removeCount),
  ];
}

export function createBlankMeals(): Meal[] {
  return BLANK_MEAL_KINDS.map((kind) => ({
    kind,
    name: i18n.t(`diet.mealKinds.${kind}`),
    note: '',
    items: [],
  }));
}

export function spliceItems(
  meals: readonly Meal[],
  { mealIndex, itemIndex }: ItemPosition,
  removeCount: number,
  ...items: MealItem[]
): Meal[] {
  return meals.map((meal, index) =>
    index === mealIndex
      ? {
          ...meal,
          items: spliceList(meal.items, itemIndex, removeCount, ...items),
        }
      : meal
  );
}

/** Gives `item` another serving, and resizes its swaps to the new energy. */
export function changeServing(item: MealItem, serving: Serving): MealItem {
  const kcal = serving.food.kcal100 * getServingGrams(serving);
  const isSameFood = serving.food.id === item.food.id;
  const swaps = item.swaps
    .filter((swap) => swap.food.id !== serving.food.id)
    .map((swap) =>
      isSameFood && swap.food.kcal100 > 0
        ? createServingOfWeight(swap.food, swap.unit, kcal / swap.food.kcal100)
        : swap
    );
  return { food: serving.food, unit: serving.unit, qty: serving.qty, swaps };
}

export function toggleSwap(item: MealItem, swap: Serving): MealItem {
  const otherSwaps = item.swaps.filter(({ food }) => food.id !== swap.food.id);
  const isOffered = otherSwaps.length < item.swaps.length;
  return { ...item, swaps: isOffered ? otherSwaps : [...otherSwaps, swap] };
}
