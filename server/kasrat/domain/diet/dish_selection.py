"""Chooses the dish for each part of a day's meals."""

import zlib
from collections.abc import Iterable
from enum import IntEnum

from kasrat.domain.diet.foods import STAPLE_ROLES, Cuisine, Dish, FoodRole, Frequency
from kasrat.domain.diet.menu import Menu
from kasrat.domain.enums import Allergen, DietType


class ProteinEmphasis(IntEnum):
    """How far the choice of dishes leans toward protein. Only MAXIMUM allows a supplement."""

    NORMAL = 0
    HIGH = 1
    MAXIMUM = 2


CONFIRMED_SCORE = 150
CUISINE_SCORE = 60
REGIONAL_DISH_SCORE = 3
DAILY_SCORE = 9
UNFAMILIAR_SCORE = -25
ANIMAL_PROTEIN_SCORE = 16
REPETITION_SCORE = -250
MAX_VARIATION_SCORE = 12
# The score for each gram of protein in 100 kcal.
PROTEIN_DENSITY_SCORES = {
    ProteinEmphasis.NORMAL: 0.3,
    ProteinEmphasis.HIGH: 3.0,
    ProteinEmphasis.MAXIMUM: 4.0,
}
PROTEIN_SOURCE_ROLES = frozenset(
    {
        FoodRole.BREAKFAST,
        FoodRole.DAL,
        FoodRole.PROTEIN,
        FoodRole.PROTEIN_SIDE,
        FoodRole.CURD,
        FoodRole.MILK,
        FoodRole.SNACK,
    }
)
# A home serves the same roti, curd or chai twice a day, but not the same sabzi.
REPEATABLE_ROLES = STAPLE_ROLES | {
    FoodRole.CURD,
    FoodRole.DRINK,
    FoodRole.MILK,
    FoodRole.SUPPLEMENT,
}


class DishSelector:
    def __init__(self, menu: Menu, cuisine: Cuisine, emphasis: ProteinEmphasis, seed: int) -> None:
        self.menu = menu
        self.cuisine = cuisine
        self.emphasis = emphasis
        self._seed = seed
        self._used_keys: set[str] = set()

    def select(self, candidates: Iterable[Dish]) -> Dish | None:
        """Return the best candidate and record it, so that the day does not repeat it."""
        dish = max(candidates, key=self._calculate_score, default=None)
        if dish and dish.food.role not in REPEATABLE_ROLES:
            self._used_keys |= {dish.food.id, *dish.key_ingredient_ids}
        return dish

    def select_by_role(self, role: FoodRole, staple: FoodRole | None = None) -> Dish | None:
        dishes = self.menu.list_by_role(role)
        return self.select(dish for dish in dishes if not staple or dish.staple in (None, staple))

    def select_protein(self, staple: FoodRole) -> Dish | None:
        """Return None rather than repeat a dish or borrow one: the meal then relies on dal."""
        return self.select(
            dish
            for dish in self.menu.list_by_role(FoodRole.PROTEIN)
            if dish.staple in (None, staple)
            and (self.cuisine in dish.cuisines or dish.food.id in self.menu.confirmed_ids)
            and not self._is_repetition(dish)
        )

    def list_confirmed(self, role: FoodRole) -> list[Dish]:
        dishes = self.menu.list_by_role(role)
        return [dish for dish in dishes if dish.food.id in self.menu.confirmed_ids]

    def _is_repetition(self, dish: Dish) -> bool:
        used_keys = self._used_keys
        return dish.food.id in used_keys or not used_keys.isdisjoint(dish.key_ingredient_ids)

    def _calculate_score(self, dish: Dish) -> float:
        food = dish.food
        score = 0.0
        if food.id in self.menu.confirmed_ids:
            score += CONFIRMED_SCORE
        if self.cuisine in dish.cuisines:
            score += CUISINE_SCORE + (REGIONAL_DISH_SCORE if len(dish.cuisines) == 1 else 0)
        if dish.frequency is Frequency.DAILY:
            score += DAILY_SCORE
        if self.menu.is_unfamiliar(dish):
            score += UNFAMILIAR_SCORE
        if self._is_repetition(dish):
            score += REPETITION_SCORE
        if food.role in PROTEIN_SOURCE_ROLES:
            protein_density = 100 * dish.unit_protein_g / dish.unit_kcal
            score += PROTEIN_DENSITY_SCORES[self.emphasis] * protein_density
        if food.role is not FoodRole.BREAKFAST and DietType.VEG not in food.diet_tags:
            is_meat = Allergen.EGG not in food.allergens
            score += ANIMAL_PROTEIN_SCORE * (1.5 if is_meat else 1)
        if food.role in REPEATABLE_ROLES:
            return score
        # CRC-32, unlike hash(), gives the same value in every process.
        checksum = zlib.crc32(f"{food.id}:{self._seed}".encode())
        return score + MAX_VARIATION_SCORE * (checksum * 2654435761 % 2**32) / 2**32
