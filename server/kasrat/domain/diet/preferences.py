"""What a client may eat, and what they already eat."""

from dataclasses import dataclass
from enum import StrEnum, auto

from kasrat.domain.diet.foods import Food
from kasrat.domain.enums import Allergen, DietType

JAIN_VARIANT_ID_SUFFIX = "-jain"


class FoodConflict(StrEnum):
    ALLERGEN = auto()
    DIET_TYPE = auto()
    EXCLUDED = auto()


@dataclass(frozen=True, slots=True)
class FoodPreferences:
    """Confirming or excluding a dish also applies to its Jain variant."""

    diet_type: DietType
    allergens: frozenset[Allergen] = frozenset()
    confirmed_food_ids: frozenset[str] = frozenset()
    excluded_food_ids: frozenset[str] = frozenset()

    def find_conflict(self, food: Food) -> FoodConflict | None:
        if not self.allergens.isdisjoint(food.allergens):
            return FoodConflict.ALLERGEN
        if self.diet_type not in food.diet_tags:
            return FoodConflict.DIET_TYPE
        if _contains_food(self.excluded_food_ids, food):
            return FoodConflict.EXCLUDED
        return None

    def is_confirmed(self, food: Food) -> bool:
        return _contains_food(self.confirmed_food_ids, food)


def _contains_food(food_ids: frozenset[str], food: Food) -> bool:
    return food.id in food_ids or food.id.removesuffix(JAIN_VARIANT_ID_SUFFIX) in food_ids
