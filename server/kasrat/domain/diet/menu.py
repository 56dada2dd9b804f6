"""The dishes that may be suggested to one client."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from kasrat.domain.diet.foods import Cuisine, Dish, FoodRole, Frequency
from kasrat.domain.diet.preferences import JAIN_VARIANT_ID_SUFFIX, FoodPreferences
from kasrat.domain.enums import Allergen, DietType


class Menu:
    """Applies the filters once, so that no later step can see a forbidden dish."""

    def __init__(self, dishes: Iterable[Dish], preferences: FoodPreferences) -> None:
        self.preferences = preferences
        self._allowed_by_id: dict[str, Dish] = {}
        self._suggestions_by_role: dict[FoodRole, list[Dish]] = defaultdict(list)
        is_jain = preferences.diet_type is DietType.JAIN
        self._eats_dairy = (
            preferences.diet_type is not DietType.VEGAN
            and Allergen.MILK not in preferences.allergens
        )
        self._confirmed_dishes: list[Dish] = []
        for dish in dishes:
            if not preferences.find_conflict(dish.food):
                self._allowed_by_id[dish.food.id] = dish
            if preferences.is_confirmed(dish.food):
                self._confirmed_dishes.append(dish)
        self.confirmed_ids = {dish.food.id for dish in self._confirmed_dishes}
        for dish in self._allowed_by_id.values():
            is_unrequested_variant = (
                dish.is_jain_variant
                and not is_jain
                and dish.food.id not in preferences.confirmed_food_ids
            )
            if dish.frequency is Frequency.OCCASIONAL or is_unrequested_variant:
                continue
            if not dish.required_side_ids or self.list_sides(dish.required_side_ids):
                self._suggestions_by_role[dish.food.role].append(dish)

    def list_by_role(self, role: FoodRole) -> list[Dish]:
        return self._suggestions_by_role[role]

    def list_sides(self, food_ids: Iterable[str]) -> list[Dish]:
        """Return the allowed dishes among food_ids, with a Jain variant where one is needed."""
        sides = (
            self._allowed_by_id.get(food_id)
            or self._allowed_by_id.get(food_id + JAIN_VARIANT_ID_SUFFIX)
            for food_id in food_ids
        )
        return [side for side in sides if side]

    def is_unfamiliar(self, dish: Dish) -> bool:
        is_confirmed = dish.food.id in self.confirmed_ids
        return dish.is_dairy_substitute and self._eats_dairy and not is_confirmed

    def infer_cuisine(self) -> Cuisine:
        """Return the cuisine of the confirmed foods; north when they point to none."""
        votes: Counter[Cuisine] = Counter()
        for dish in self._confirmed_dishes:
            if dish.food.id in self.preferences.confirmed_food_ids:
                # A dish of one region says more than a dish of three. 12 divides by 1 to 4.
                votes.update(dict.fromkeys(dish.cuisines, 12 // len(dish.cuisines)))
        return max(Cuisine, key=lambda cuisine: votes[cuisine])
