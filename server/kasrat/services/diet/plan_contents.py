"""The meals of a plan with the foods that they name, and the checks on both."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Self

from kasrat.access.foods import get_visible_foods
from kasrat.domain.diet.foods import Food, NutrientTotals, PortionUnit, Serving, sum_nutrients
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.errors import ApiError
from kasrat.models.diet_plan import DietPlan
from kasrat.models.user import User
from kasrat.schemas.diet import DietConflictResponse, DietMeal, DietServing
from kasrat.schemas.foods import FoodSnapshot


@dataclass(frozen=True)
class PlanContents:
    meals: list[DietMeal]
    foods: list[FoodSnapshot]

    @classmethod
    def from_plan(cls, plan: DietPlan) -> Self:
        return cls(
            [DietMeal.model_validate(meal) for meal in plan.meals],
            [FoodSnapshot.model_validate(food) for food in plan.foods],
        )

    @classmethod
    def from_library(cls, coach: User, meals: list[DietMeal]) -> Self:
        """Pair meals with the current values of their foods, which coach must be able to see."""
        servings = list(_list_all_servings(meals))
        rows = get_visible_foods(coach, {serving.food_id for serving in servings})
        snapshots = [FoodSnapshot.model_validate(row) for row in rows]
        foods = {snapshot.id: snapshot.to_food() for snapshot in snapshots}
        for serving in servings:
            require_known_unit(foods[serving.food_id], serving.unit)
        return cls(meals, snapshots)

    def store(self, plan: DietPlan) -> None:
        plan.meals = [meal.dump_document() for meal in self.meals]
        plan.foods = [food.model_dump(mode="json") for food in self.foods]

    def calculate_totals(self) -> NutrientTotals:
        snapshots = {snapshot.id: snapshot for snapshot in self.foods}
        return sum_nutrients(
            Serving(snapshots[item.food_id].to_food(), item.unit, item.qty)
            for meal in self.meals
            for item in meal.items
        )

    def list_conflicts(self, preferences: FoodPreferences) -> list[DietConflictResponse]:
        return [
            DietConflictResponse(
                food_id=snapshot.id,
                food_name=snapshot.name,
                reason=reason,
                allergens=sorted(preferences.allergens.intersection(snapshot.allergens)),
            )
            for snapshot in self.foods
            if (reason := preferences.find_conflict(snapshot.to_food()))
        ]

    def require_no_conflict(self, preferences: FoodPreferences) -> None:
        if conflicts := self.list_conflicts(preferences):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "food_conflict",
                f"the client's filters rule out {len(conflicts)} of the plan's foods",
            )


def require_known_unit(food: Food, unit: PortionUnit) -> None:
    if food.get_unit_grams(unit) is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unknown_portion",
            f"food {food.id} has no portion with unit {unit}",
        )


def _list_all_servings(meals: Sequence[DietMeal]) -> Iterator[DietServing]:
    for meal in meals:
        for item in meal.items:
            yield item
            yield from item.swaps
