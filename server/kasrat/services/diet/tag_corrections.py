"""Carries a food's corrected diet tags and allergens into the plans that hold a copy of it."""

from uuid import UUID

from sqlalchemy import select

from kasrat.domain.enums import Allergen, DietType
from kasrat.models.base import db
from kasrat.models.diet_plan import DietPlan


def correct_plan_tags(
    food_id: str, diet_tags: list[DietType], allergens: list[Allergen]
) -> set[UUID]:
    """Return the ids of the athletes whose plans changed. The caller commits."""
    tags = {"dietTags": diet_tags, "allergens": allergens}
    plans = db.session.scalars(
        select(DietPlan)
        .where(DietPlan.foods.contains([{"id": food_id}]))
        .order_by(DietPlan.id)
        .with_for_update()
    )
    athlete_ids = set()
    for plan in plans:
        foods = [food | tags if food["id"] == food_id else food for food in plan.foods]
        if plan.athlete_id and foods != plan.foods:
            athlete_ids.add(plan.athlete_id)
        plan.foods = foods
    return athlete_ids
