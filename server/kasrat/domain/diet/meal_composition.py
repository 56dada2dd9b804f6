"""Lays out a day as a home kitchen serves it. Quantities are decided later."""

from dataclasses import dataclass

from kasrat.domain.diet.dish_selection import DishSelector, ProteinEmphasis
from kasrat.domain.diet.foods import Cuisine, Dish, FoodRole, MealKind
from kasrat.domain.enums import Allergen

# The portion solver's cost of including an optional dish. A negative cost favors the dish.
EXPECTED_DISH_COST = -3.5
CUSTOMARY_DISH_COST = -1.5
LIKELY_DISH_COST = 0.2
EXTRA_DISH_COST = 1.2
FALLBACK_DISH_COST = 4.0

RICE_CUISINES = frozenset({Cuisine.SOUTH, Cuisine.EAST})
SEAFOOD_ALLERGENS = frozenset({Allergen.FISH, Allergen.SHELLFISH})
MILK_INGREDIENT_IDS = frozenset({"toned_milk", "soy_milk"})


@dataclass(frozen=True, slots=True)
class MealSlot:
    meal: MealKind
    dish: Dish
    # None for a dish that the meal must have.
    inclusion_cost: float | None


Course = tuple[Dish | None, float | None]


def compose_day(selector: DishSelector) -> list[MealSlot]:
    # Required dishes are chosen before optional ones, which may never be served.
    lunch_dal = selector.select_by_role(FoodRole.DAL, _order_staples(selector, MealKind.LUNCH)[0])
    breakfast = selector.select_by_role(FoodRole.BREAKFAST)
    courses_by_meal = {
        MealKind.DINNER: _compose_dinner(selector),
        MealKind.LUNCH: _compose_thali(selector, MealKind.LUNCH, lunch_dal),
        MealKind.BREAKFAST: _compose_breakfast(selector, breakfast),
        MealKind.MORNING_SNACK: _compose_morning_snack(selector),
        MealKind.EVENING_SNACK: _compose_evening_snack(selector),
    }
    return [
        MealSlot(meal, dish, _discount_if_confirmed(selector, dish, inclusion_cost))
        for meal, courses in courses_by_meal.items()
        for dish, inclusion_cost in courses
        if dish
    ]


def _discount_if_confirmed(selector: DishSelector, dish: Dish, cost: float | None) -> float | None:
    if cost is None or dish.food.id not in selector.menu.confirmed_ids:
        return cost
    return min(cost, LIKELY_DISH_COST) - 1


def _compose_with_sides(selector: DishSelector, main: Dish | None) -> list[Course]:
    if not main:
        return []
    required_sides = selector.menu.list_sides(main.required_side_ids)
    optional_sides = selector.menu.list_sides(main.optional_side_ids)
    # Sides are listed in order of custom, which outranks every score.
    return [
        (main, None),
        (selector.select(required_sides[:1]), None),
        (selector.select(optional_sides[:1]), EXPECTED_DISH_COST),
    ]


def _compose_breakfast(selector: DishSelector, main: Dish | None) -> list[Course]:
    courses = _compose_with_sides(selector, main)
    if not main or Allergen.EGG not in main.food.allergens:
        protein_side = selector.select_by_role(FoodRole.PROTEIN_SIDE)
        is_egg = protein_side is not None and Allergen.EGG in protein_side.food.allergens
        courses.append(
            (protein_side, (LIKELY_DISH_COST if is_egg else 2 * EXTRA_DISH_COST) if main else None)
        )
    is_porridge = main is not None and not MILK_INGREDIENT_IDS.isdisjoint(main.key_ingredient_ids)
    if not is_porridge:
        courses.append((selector.select_by_role(FoodRole.MILK), LIKELY_DISH_COST))
    return courses


def _compose_morning_snack(selector: DishSelector) -> list[Course]:
    courses: list[Course] = [
        (selector.select_by_role(FoodRole.FRUIT), EXPECTED_DISH_COST),
        (selector.select_by_role(FoodRole.NUTS), LIKELY_DISH_COST),
    ]
    if selector.emphasis is ProteinEmphasis.MAXIMUM or selector.list_confirmed(FoodRole.SUPPLEMENT):
        courses.append((selector.select_by_role(FoodRole.SUPPLEMENT), FALLBACK_DISH_COST))
    return courses


def _compose_evening_snack(selector: DishSelector) -> list[Course]:
    is_protein_first = selector.emphasis is not ProteinEmphasis.NORMAL
    has_confirmed_snack = bool(selector.list_confirmed(FoodRole.SNACK))
    courses: list[Course] = [
        (selector.select_by_role(FoodRole.DRINK), CUSTOMARY_DISH_COST),
        (selector.select_by_role(FoodRole.SNACK), None),
    ]
    if is_protein_first and has_confirmed_snack:
        courses.append((selector.select_by_role(FoodRole.PROTEIN_SIDE), EXTRA_DISH_COST))
    courses.append((selector.select_by_role(FoodRole.FRUIT), EXTRA_DISH_COST))
    return courses


def _compose_dinner(selector: DishSelector) -> list[Course]:
    one_pot = selector.select(selector.list_confirmed(FoodRole.ONE_POT))
    if not one_pot:
        return _compose_thali(selector, MealKind.DINNER)
    return [
        *_compose_with_sides(selector, one_pot),
        (selector.select_protein(FoodRole.RICE), LIKELY_DISH_COST),
        (selector.select_by_role(FoodRole.SALAD), CUSTOMARY_DISH_COST),
    ]


def _order_staples(selector: DishSelector, meal: MealKind) -> list[FoodRole]:
    """Return rice and bread, with the meal's main staple first."""
    is_rice_meal = selector.cuisine in RICE_CUISINES and meal is MealKind.LUNCH
    breads = selector.menu.list_by_role(FoodRole.BREAD)
    if selector.cuisine in RICE_CUISINES and not any(dish.food.id == "roti" for dish in breads):
        is_rice_meal = True
    roles = [FoodRole.RICE, FoodRole.BREAD] if is_rice_meal else [FoodRole.BREAD, FoodRole.RICE]
    return sorted(
        roles,
        key=lambda role: (not selector.list_confirmed(role), not selector.menu.list_by_role(role)),
    )


def _compose_thali(selector: DishSelector, meal: MealKind, dal: Dish | None = None) -> list[Course]:
    """Lunch is built on dal, and dinner on a paneer, soy, egg, fish or meat dish."""
    is_lunch = meal is MealKind.LUNCH
    staple_role, second_staple_role = _order_staples(selector, meal)
    protein = selector.select_protein(staple_role)
    dal = dal or selector.select_by_role(FoodRole.DAL, staple_role)
    courses: list[Course] = [(selector.select_by_role(staple_role), None)]
    if second_staple_role is FoodRole.RICE:
        courses.append(
            (
                selector.select_by_role(second_staple_role),
                LIKELY_DISH_COST if is_lunch else EXTRA_DISH_COST,
            )
        )
    courses += [
        (dal, None if is_lunch or not protein else EXTRA_DISH_COST),
        (protein, LIKELY_DISH_COST if is_lunch else None),
        (selector.select_by_role(FoodRole.VEGETABLE, staple_role), None),
    ]
    # Many homes do not serve curd with fish.
    if is_lunch and (not protein or SEAFOOD_ALLERGENS.isdisjoint(protein.food.allergens)):
        curd = selector.select_by_role(FoodRole.CURD)
        is_customary = curd is not None and not curd.is_dairy_substitute
        courses.append((curd, CUSTOMARY_DISH_COST if is_customary else FALLBACK_DISH_COST))
    courses.append(
        (
            selector.select_by_role(FoodRole.SALAD),
            CUSTOMARY_DISH_COST if is_lunch else LIKELY_DISH_COST,
        )
    )
    if is_lunch:
        courses.append((selector.select_by_role(FoodRole.FAT), FALLBACK_DISH_COST))
    return courses
