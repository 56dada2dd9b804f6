"""Writes the food catalog to the database."""

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kasrat.catalog.foods.loader import load_dishes
from kasrat.clock import get_now
from kasrat.domain.diet.foods import Frequency
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.schemas.foods import FoodSnapshot
from kasrat.services.diet.food_columns import build_food_columns
from kasrat.services.diet.tag_corrections import correct_plan_tags


def store_food_catalog() -> None:
    """Create or update the catalog's rows, and hide those that left it. The caller commits."""
    dishes = sorted(load_dishes(), key=lambda dish: list(Frequency).index(dish.frequency))
    rows = [
        build_food_columns(FoodSnapshot.from_food(dish.food), dish.aliases)
        | {
            "daily_cuisines": sorted(dish.cuisines) if dish.frequency is Frequency.DAILY else [],
            "sort_index": index,
            "deleted_at": None,
        }
        for index, dish in enumerate(dishes, start=1)
    ]
    _correct_catalog_tags([FoodSnapshot.from_food(dish.food) for dish in dishes])
    statement = insert(Food)
    updates = {column_name: statement.excluded[column_name] for column_name in rows[0]}
    db.session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=updates), rows)
    db.session.execute(
        update(Food)
        .where(Food.owner_id.is_(None), Food.id.not_in([dish.food.id for dish in dishes]))
        .values(deleted_at=get_now())
    )


def _correct_catalog_tags(foods: list[FoodSnapshot]) -> None:
    rows = db.session.execute(
        select(Food.id, Food.diet_tags, Food.allergens).where(Food.owner_id.is_(None))
    )
    stored_tags = {row.id: (row.diet_tags, row.allergens) for row in rows}
    for food in foods:
        if stored_tags.get(food.id) not in (None, (food.diet_tags, food.allergens)):
            correct_plan_tags(food.id, food.diet_tags, food.allergens)
