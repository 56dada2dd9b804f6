"""Foods, household portions and the nutrients of a serving."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from kasrat.domain.enums import Allergen, DietType

KCAL_PER_PROTEIN_G = 4
KCAL_PER_CARB_G = 4
KCAL_PER_FAT_G = 9


class FoodRole(StrEnum):
    """The part that a food plays in a meal."""

    BREAD = auto()
    RICE = auto()
    DAL = auto()
    VEGETABLE = auto()
    PROTEIN = auto()
    BREAKFAST = auto()
    CURD = auto()
    PROTEIN_SIDE = auto()
    ONE_POT = auto()
    MILK = auto()
    FRUIT = auto()
    SNACK = auto()
    NUTS = auto()
    SALAD = auto()
    DRINK = auto()
    CONDIMENT = auto()
    FAT = auto()
    SUPPLEMENT = auto()
    SWEET = auto()


class PortionUnit(StrEnum):
    KATORI = auto()
    ROTI = auto()
    PIECE = auto()
    GLASS = auto()
    CUP = auto()
    SLICE = auto()
    PLATE = auto()
    HANDFUL = auto()
    SCOOP = auto()
    TABLESPOON = auto()
    TEASPOON = auto()
    GRAM = auto()


class Cuisine(StrEnum):
    NORTH = auto()
    SOUTH = auto()
    EAST = auto()
    WEST = auto()


class Frequency(StrEnum):
    """How often a home serves a dish. An occasional dish is never suggested."""

    DAILY = auto()
    WEEKLY = auto()
    OCCASIONAL = auto()


class MealKind(StrEnum):
    BREAKFAST = auto()
    MORNING_SNACK = auto()
    LUNCH = auto()
    EVENING_SNACK = auto()
    DINNER = auto()
    OTHER = auto()


STAPLE_ROLES = frozenset({FoodRole.BREAD, FoodRole.RICE})
QUANTITY_STEPS = {PortionUnit.KATORI: 0.5, PortionUnit.GLASS: 0.5, PortionUnit.GRAM: 10.0}


@dataclass(frozen=True, slots=True)
class Food:
    id: str
    name: str
    role: FoodRole
    kcal100: Decimal
    protein100: Decimal
    carb100: Decimal
    fat100: Decimal
    diet_tags: frozenset[DietType]
    allergens: frozenset[Allergen]
    # Grams in each household unit. The first entry is the food's default unit.
    portions: Mapping[PortionUnit, Decimal]

    def get_unit_grams(self, unit: PortionUnit) -> Decimal | None:
        return Decimal(1) if unit is PortionUnit.GRAM else self.portions.get(unit)


@dataclass(frozen=True, slots=True)
class Dish:
    """A food with what the generator needs to place it in a meal."""

    food: Food
    unit: PortionUnit
    min_qty: float
    usual_qty: float
    max_qty: float
    unit_kcal: float
    unit_protein_g: float
    aliases: tuple[str, ...] = ()
    cuisines: frozenset[Cuisine] = frozenset(Cuisine)
    frequency: Frequency = Frequency.WEEKLY
    # The ingredients that give the dish its character; a day avoids repeating them.
    key_ingredient_ids: frozenset[str] = frozenset()
    # The only staple that the dish is eaten with, or None when either suits it.
    staple: FoodRole | None = None
    required_side_ids: tuple[str, ...] = ()
    optional_side_ids: tuple[str, ...] = ()
    is_jain_variant: bool = False
    # Made of tofu or soy milk, which a home that uses dairy seldom buys.
    is_dairy_substitute: bool = False

    @property
    def qty_step(self) -> float:
        return QUANTITY_STEPS.get(self.unit, 1.0)


@dataclass(frozen=True, slots=True)
class Serving:
    food: Food
    unit: PortionUnit
    qty: Decimal

    @property
    def grams(self) -> Decimal:
        unit_grams = self.food.get_unit_grams(self.unit)
        if unit_grams is None:
            raise ValueError(f"food {self.food.id} has no portion with unit {self.unit}")
        return unit_grams * self.qty


@dataclass(frozen=True, slots=True)
class NutrientTotals:
    kcal: Decimal
    protein_g: Decimal


def sum_nutrients(servings: Iterable[Serving]) -> NutrientTotals:
    """Return the exact totals. Callers round once, after summing."""
    kcal = protein_g = Decimal(0)
    for serving in servings:
        hundreds_of_grams = serving.grams / 100
        kcal += serving.food.kcal100 * hundreds_of_grams
        protein_g += serving.food.protein100 * hundreds_of_grams
    return NutrientTotals(kcal, protein_g)


def calculate_macronutrient_kcal(protein_g: Decimal, carb_g: Decimal, fat_g: Decimal) -> Decimal:
    """Return energy by the general Atwater factors."""
    return protein_g * KCAL_PER_PROTEIN_G + carb_g * KCAL_PER_CARB_G + fat_g * KCAL_PER_FAT_G
