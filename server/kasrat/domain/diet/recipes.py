"""Derives a dish's nutrients, diet tags and allergens from its recipe."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction

from kasrat.domain.diet.foods import Food, FoodRole, PortionUnit
from kasrat.domain.enums import Allergen, DietType
from kasrat.domain.units import round_half_up


class IngredientTrait(StrEnum):
    MEAT = auto()
    EGG = auto()
    DAIRY = auto()
    HONEY = auto()
    # Onion, garlic and fresh ginger, which a Jain variant of a dish leaves out.
    AROMATIC = auto()
    ROOT = auto()
    MUSHROOM = auto()
    BRINJAL = auto()
    YEAST = auto()


FORBIDDEN_TRAITS: Mapping[DietType, frozenset[IngredientTrait]] = {
    DietType.NONVEG: frozenset(),
    DietType.EGG: frozenset({IngredientTrait.MEAT}),
    DietType.VEG: frozenset({IngredientTrait.MEAT, IngredientTrait.EGG}),
    DietType.VEGAN: frozenset(
        {IngredientTrait.MEAT, IngredientTrait.EGG, IngredientTrait.DAIRY, IngredientTrait.HONEY}
    ),
    DietType.JAIN: frozenset(IngredientTrait) - {IngredientTrait.DAIRY},
}


@dataclass(frozen=True, slots=True)
class Ingredient:
    id: str
    kcal100: Decimal
    protein100: Decimal
    carb100: Decimal
    fat100: Decimal
    traits: frozenset[IngredientTrait]
    allergens: frozenset[Allergen]


# Raw grams of each ingredient.
Recipe = Mapping[Ingredient, Decimal]


def derive_food(
    food_id: str,
    name: str,
    role: FoodRole,
    recipe: Recipe,
    cooked_grams: Decimal,
    portions: Mapping[PortionUnit, Decimal],
) -> Food:
    """Return the food that recipe yields when it weighs cooked_grams after cooking."""

    def calculate_per_100_g(nutrient_name: str) -> Decimal:
        total = sum(getattr(item, nutrient_name) * grams for item, grams in recipe.items())
        return round_half_up(Fraction(total) / Fraction(cooked_grams), 1)

    traits = {trait for ingredient in recipe for trait in ingredient.traits}
    return Food(
        id=food_id,
        name=name,
        role=role,
        kcal100=calculate_per_100_g("kcal100"),
        protein100=calculate_per_100_g("protein100"),
        carb100=calculate_per_100_g("carb100"),
        fat100=calculate_per_100_g("fat100"),
        diet_tags=frozenset(diet for diet in DietType if not traits & FORBIDDEN_TRAITS[diet]),
        allergens=frozenset(allergen for item in recipe for allergen in item.allergens),
        portions=portions,
    )


def remove_aromatics(recipe: Recipe) -> Recipe:
    return {
        ingredient: grams
        for ingredient, grams in recipe.items()
        if IngredientTrait.AROMATIC not in ingredient.traits
    }
