import { i18n } from '../i18n';
import type { Schemas } from '../services/api/types';
import { formatNumber, roundHalfUp } from './numbers';

export type Food = Schemas['FoodSnapshot'];
export type PortionUnit = Schemas['PortionUnit'];
export type Serving = { food: Food; unit: PortionUnit; qty: number };
export type Nutrients = { kcal: number; proteinG: number };

const QUANTITY_STEPS: Partial<Record<PortionUnit, number>> = {
  katori: 0.5,
  glass: 0.5,
  cup: 0.5,
  plate: 0.5,
  gram: 10,
};
const FRACTION_SYMBOLS: Record<number, string> = {
  0.25: '¼',
  0.5: '½',
  0.75: '¾',
};

export function getQuantityStep(unit: PortionUnit): number {
  return QUANTITY_STEPS[unit] ?? 1;
}

export function getMaxQuantity(unit: PortionUnit): number {
  return unit === 'gram' ? 2000 : 30;
}

/** One of the food's first portion, or 100 g when it has none. */
export function createDefaultServing(food: Food): Serving {
  const unit = food.portions[0]?.unit;
  return unit ? { food, unit, qty: 1 } : { food, unit: 'gram', qty: 100 };
}

export function getServingGrams({ food, unit, qty }: Serving): number {
  const portion = food.portions.find((entry) => entry.unit === unit);
  return qty * (portion?.grams ?? 1);
}

/** Returns the nearest whole number of steps of `unit` that weighs `grams`. */
export function createServingOfWeight(
  food: Food,
  unit: PortionUnit,
  grams: number
): Serving {
  const step = getQuantityStep(unit);
  const stepGrams = getServingGrams({ food, unit, qty: step });
  const qty = Math.max(1, Math.round(grams / stepGrams)) * step;
  return { food, unit, qty: Math.min(qty, getMaxQuantity(unit)) };
}

/** Sums first and rounds once, as the server does. */
export function sumNutrients(servings: readonly Serving[]): Nutrients {
  const sumNutrient = (name: 'kcal100' | 'protein100') =>
    roundHalfUp(
      servings.reduce(
        (sum, serving) => sum + serving.food[name] * getServingGrams(serving),
        0
      ) / 100
    );
  return { kcal: sumNutrient('kcal100'), proteinG: sumNutrient('protein100') };
}

/** "2", "½", "1½" or "0.3" */
function formatQuantity(qty: number): string {
  const wholePart = Math.floor(qty);
  const symbol = FRACTION_SYMBOLS[qty - wholePart];
  return symbol ? `${wholePart || ''}${symbol}` : formatNumber(qty, 2);
}

/** "1½ katori" */
export function formatPortion({ unit, qty }: Omit<Serving, 'food'>): string {
  return i18n.t(`diet.portions.${unit}`, {
    count: Math.ceil(qty),
    quantity: formatQuantity(qty),
  });
}

/** "Toor dal, 1½ katori" */
export function formatServing(serving: Serving): string {
  return i18n.t('diet.serving', {
    food: serving.food.name,
    portion: formatPortion(serving),
  });
}

export function formatGrams(grams: number): string {
  return i18n.t('diet.grams', {
    grams: formatNumber(grams, grams < 10 ? 1 : 0),
  });
}

/** "240 kcal · 8 g protein" */
export function formatNutrients({ kcal, proteinG }: Nutrients): string {
  return i18n.t('diet.nutrients', {
    kcal: formatNumber(kcal),
    protein: formatNumber(proteinG),
  });
}

/** "2 roti · 240 kcal · 8 g protein" */
export function formatServingSummary(serving: Serving): string {
  return `${formatPortion(serving)} · ${formatNutrients(sumNutrients([serving]))}`;
}
