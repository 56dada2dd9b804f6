"""Equivalent servings of other foods with the same role."""

from dataclasses import dataclass
from decimal import Decimal

from kasrat.domain.diet.foods import (
    QUANTITY_STEPS,
    STAPLE_ROLES,
    Cuisine,
    Dish,
    Food,
    Frequency,
    PortionUnit,
    Serving,
    sum_nutrients,
)
from kasrat.domain.diet.menu import Menu

ENERGY_TOLERANCE = 0.3
MIN_ENERGY_TOLERANCE_KCAL = 40
PROTEIN_TOLERANCE = 0.3
# Staples differ in protein by more than PROTEIN_TOLERANCE, and still replace one another.
MIN_PROTEIN_TOLERANCE_G_PER_KCAL = 0.025
CONFIRMED_BONUS = 1.0
CUISINE_BONUS = 1.0
DAILY_BONUS = 0.4
UNFAMILIAR_PENALTY = 1.0
CUSTOM_FOOD_MAX_PORTION_COUNT = 4
CUSTOM_FOOD_MAX_GRAMS = 400


@dataclass(frozen=True, slots=True)
class SwapContext:
    menu: Menu
    cuisine: Cuisine


def find_swaps(
    serving: Serving, context: SwapContext, side_ids: frozenset[str], limit: int
) -> list[Serving]:
    """Return up to limit servings of similar energy and protein, best first.

    side_ids are the foods of the serving's meal. A dish that needs a side, as idli needs sambar,
    is offered only when the meal has that side.
    """
    menu = context.menu
    totals = sum_nutrients([serving])
    kcal, protein_g = float(totals.kcal), float(totals.protein_g)
    kcal_tolerance = max(kcal * ENERGY_TOLERANCE, MIN_ENERGY_TOLERANCE_KCAL)
    protein_tolerance_g = max(
        protein_g * PROTEIN_TOLERANCE, kcal * MIN_PROTEIN_TOLERANCE_G_PER_KCAL, 2
    )
    roles = sorted(STAPLE_ROLES) if serving.food.role in STAPLE_ROLES else [serving.food.role]
    ranked_swaps = []
    for dish in (dish for role in roles for dish in menu.list_by_role(role)):
        if dish.food.id == serving.food.id or dish.food.id in side_ids:
            continue
        qty = _match_quantity(dish, kcal)
        energy_error = abs(qty * dish.unit_kcal - kcal) / kcal_tolerance
        protein_error = abs(qty * dish.unit_protein_g - protein_g) / protein_tolerance_g
        if energy_error <= 1 and protein_error <= 1 and _has_required_side(dish, menu, side_ids):
            rank = energy_error + protein_error - _calculate_bonus(dish, context)
            ranked_swaps.append((rank, dish.food.id, dish, qty))
    ranked_swaps.sort(key=lambda swap: swap[:2])
    return [Serving(dish.food, dish.unit, Decimal(qty)) for *_, dish, qty in ranked_swaps[:limit]]


def create_custom_dish(food: Food) -> Dish:
    """Return a custom food as a swap candidate, measured in its first portion or in grams."""
    unit, grams = next(iter(food.portions.items()), (PortionUnit.GRAM, Decimal(1)))
    is_weighed = unit is PortionUnit.GRAM
    return Dish(
        food=food,
        unit=unit,
        min_qty=QUANTITY_STEPS.get(unit, 1),
        usual_qty=1,
        max_qty=CUSTOM_FOOD_MAX_GRAMS if is_weighed else CUSTOM_FOOD_MAX_PORTION_COUNT,
        unit_kcal=float(food.kcal100 * grams / 100),
        unit_protein_g=float(food.protein100 * grams / 100),
        frequency=Frequency.DAILY,
    )


def _match_quantity(dish: Dish, kcal: float) -> float:
    step_count = round(kcal / dish.unit_kcal / dish.qty_step) if dish.unit_kcal else 1
    return min(max(step_count * dish.qty_step, dish.min_qty), dish.max_qty)


def _has_required_side(dish: Dish, menu: Menu, side_ids: frozenset[str]) -> bool:
    sides = menu.list_sides(dish.required_side_ids)
    return not dish.required_side_ids or any(side.food.id in side_ids for side in sides)


def _calculate_bonus(dish: Dish, context: SwapContext) -> float:
    return (
        CONFIRMED_BONUS * (dish.food.id in context.menu.confirmed_ids)
        + CUISINE_BONUS * (context.cuisine in dish.cuisines)
        + DAILY_BONUS * (dish.frequency is Frequency.DAILY)
        - UNFAMILIAR_PENALTY * context.menu.is_unfamiliar(dish)
    )
