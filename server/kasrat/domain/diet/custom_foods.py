"""Plausibility rules for a food that a user enters."""

from collections.abc import Collection
from decimal import Decimal
from enum import StrEnum, auto

from kasrat.domain.diet.foods import Food, calculate_macronutrient_kcal
from kasrat.domain.enums import Allergen, DietType

# Labels round their figures, and fibre and sweeteners yield less than 4 kcal a gram.
ENERGY_TOLERANCE = Decimal("0.25")
MIN_ENERGY_TOLERANCE_KCAL = Decimal(20)
# From the widest diet to the narrowest: a food that suits one suits those before it.
NESTED_DIET_TYPES = (DietType.NONVEG, DietType.EGG, DietType.VEG)
FORBIDDEN_ALLERGENS = {
    DietType.EGG: {Allergen.FISH, Allergen.SHELLFISH},
    DietType.VEG: {Allergen.EGG},
    DietType.VEGAN: {Allergen.MILK},
}


class FoodDefect(StrEnum):
    MACROS_EXCEED_WEIGHT = auto()
    ENERGY_MISMATCH = auto()
    TAGS_CONTRADICT_ALLERGENS = auto()


def expand_diet_tags(diet_tags: Collection[DietType]) -> frozenset[DietType]:
    """Add the implied tags: a vegan or Jain food is also veg, and a veg food suits everyone."""
    narrowest_index = max(
        NESTED_DIET_TYPES.index(tag if tag in NESTED_DIET_TYPES else DietType.VEG)
        for tag in diet_tags
    )
    return frozenset([*diet_tags, *NESTED_DIET_TYPES[: narrowest_index + 1]])


def find_food_defect(food: Food) -> FoodDefect | None:
    if food.protein100 + food.carb100 + food.fat100 > 100:
        return FoodDefect.MACROS_EXCEED_WEIGHT
    expected_kcal = calculate_macronutrient_kcal(food.protein100, food.carb100, food.fat100)
    tolerance_kcal = max(expected_kcal * ENERGY_TOLERANCE, MIN_ENERGY_TOLERANCE_KCAL)
    if abs(food.kcal100 - expected_kcal) > tolerance_kcal:
        return FoodDefect.ENERGY_MISMATCH
    if any(food.allergens & FORBIDDEN_ALLERGENS.get(tag, set()) for tag in food.diet_tags):
        return FoodDefect.TAGS_CONTRADICT_ALLERGENS
    return None
