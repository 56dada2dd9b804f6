"""Which foods a user may see: the catalog and their own."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, or_, select

from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.models.user import User


def build_food_visibility_filter(user: User) -> ColumnElement[bool]:
    return or_(Food.owner_id.is_(None), Food.owner_id == user.id)


def get_visible_foods(user: User, food_ids: Collection[str]) -> list[Food]:
    statement = select(Food).where(Food.id.in_(food_ids), build_food_visibility_filter(user))
    foods = list(db.session.scalars(statement.order_by(Food.id)))
    if len(foods) != len(set(food_ids)):
        raise NotFoundError("food")
    return foods


def get_owned_food(user: User, food_id: str) -> Food:
    food = db.session.get(Food, food_id)
    if food is None or food.owner_id != user.id:
        raise NotFoundError("food")
    return food
