import { i18n } from '../../i18n';
import { diet } from '../../i18n/en/diet';
import type { Schemas } from '../../services/api/types';

export const FOOD_ROLES = Object.keys(diet.roles) as Schemas['FoodRole'][];
const CUISINES = Object.keys(diet.cuisines) as Schemas['Cuisine'][];

export function getRoleOptions() {
  return FOOD_ROLES.map((value) => ({
    value,
    label: i18n.t(`diet.roles.${value}`),
  }));
}

export function getCuisineOptions() {
  return CUISINES.map((value) => ({
    value,
    label: i18n.t(`diet.cuisines.${value}`),
  }));
}
