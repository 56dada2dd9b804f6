"""The rule-based diet draft. The same arguments always give the same day."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from kasrat.domain.diet.dish_selection import DishSelector, ProteinEmphasis
from kasrat.domain.diet.foods import Cuisine, Dish, MealKind, Serving, sum_nutrients
from kasrat.domain.diet.meal_composition import compose_day
from kasrat.domain.diet.menu import Menu
from kasrat.domain.diet.portion_solver import DailyTargets, solve_quantities
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.diet.swaps import SwapContext, find_swaps

ACCEPTED_PROTEIN_SHARE = Decimal("0.92")
SUGGESTED_SWAP_COUNT = 2
# An emphasis is skipped when the target's grams of protein in 100 kcal exceed its limit.
MAX_PROTEIN_DENSITIES = {ProteinEmphasis.NORMAL: 6.0, ProteinEmphasis.HIGH: 8.0}


class FloorUnreachableError(Exception):
    """The allowed foods cannot supply floor_kcal within their portion limits."""


@dataclass(frozen=True, slots=True)
class GeneratedItem:
    serving: Serving
    swaps: list[Serving]


@dataclass(frozen=True, slots=True)
class GeneratedDay:
    cuisine: Cuisine
    meals: dict[MealKind, list[GeneratedItem]]


def generate_day(
    dishes: Sequence[Dish],
    preferences: FoodPreferences,
    targets: DailyTargets,
    cuisine: Cuisine | None = None,
    variation: int = 0,
) -> GeneratedDay:
    """Return a day of meals. Another variation gives other dishes under the same rules."""
    menu = Menu(dishes, preferences)
    cuisine = cuisine or menu.infer_cuisine()
    servings_by_meal: dict[MealKind, list[Serving]] = {}
    best_protein_g = Decimal(-1)
    for emphasis in ProteinEmphasis:
        protein_density = 100 * targets.protein_g / targets.kcal
        if protein_density > MAX_PROTEIN_DENSITIES.get(emphasis, protein_density):
            continue
        selector = DishSelector(menu, cuisine, emphasis, seed=targets.kcal * 1000 + variation)
        attempt = _plan_servings(selector, targets)
        totals = sum_nutrients(serving for servings in attempt.values() for serving in servings)
        if totals.kcal >= targets.floor_kcal and totals.protein_g > best_protein_g:
            servings_by_meal, best_protein_g = attempt, totals.protein_g
        if best_protein_g >= ACCEPTED_PROTEIN_SHARE * targets.protein_g:
            break
    if not servings_by_meal:
        raise FloorUnreachableError(f"allowed foods cannot reach floor_kcal={targets.floor_kcal}")
    context = SwapContext(menu, cuisine)
    meals = {meal: _add_swaps(servings, context) for meal, servings in servings_by_meal.items()}
    return GeneratedDay(cuisine, meals)


def _plan_servings(selector: DishSelector, targets: DailyTargets) -> dict[MealKind, list[Serving]]:
    slots = compose_day(selector)
    servings_by_meal: dict[MealKind, list[Serving]] = {meal: [] for meal in MealKind}
    for slot, qty in zip(slots, solve_quantities(slots, targets), strict=True):
        if qty:
            serving = Serving(slot.dish.food, slot.dish.unit, Decimal(qty))
            servings_by_meal[slot.meal].append(serving)
    return {meal: servings for meal, servings in servings_by_meal.items() if servings}


def _add_swaps(servings: list[Serving], context: SwapContext) -> list[GeneratedItem]:
    side_ids = frozenset(serving.food.id for serving in servings)
    return [
        GeneratedItem(serving, find_swaps(serving, context, side_ids, SUGGESTED_SWAP_COUNT))
        for serving in servings
    ]
