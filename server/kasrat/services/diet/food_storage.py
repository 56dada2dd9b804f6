"""Writes foods to the database: the catalog, and each user's custom foods."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kasrat.access.foods import get_owned_food
from kasrat.catalog.foods.loader import load_dishes, load_synonyms
from kasrat.clock import get_now
from kasrat.domain.diet.custom_foods import FoodDefect, expand_diet_tags, find_food_defect
from kasrat.domain.diet.foods import Frequency
from kasrat.domain.diet.search import build_search_text, split_search_terms
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.models.user import User
from kasrat.schemas.foods import FoodCreateRequest, FoodResponse, FoodSnapshot, FoodUpdateRequest
from kasrat.services.diet.tag_corrections import correct_plan_tags
from kasrat.services.live_updates import emit_athlete_change

DEFECT_DESCRIPTIONS = {
    FoodDefect.MACROS_EXCEED_WEIGHT: "protein100 + carb100 + fat100 must be at most 100",
    FoodDefect.ENERGY_MISMATCH: "kcal100 must be within 25% of 4 protein100 + 4 carb100 + 9 fat100",
    FoodDefect.TAGS_CONTRADICT_ALLERGENS: "dietTags names a diet that forbids one of allergens",
}


def store_food_catalog() -> None:
    """Create or update the catalog's rows, and hide those that left it. The caller commits."""
    dishes = sorted(load_dishes(), key=lambda dish: list(Frequency).index(dish.frequency))
    rows = [
        _build_columns(FoodSnapshot.from_food(dish.food), dish.aliases)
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


def create_custom_food(owner: User, request: FoodCreateRequest) -> FoodResponse:
    food_id = str(request.id or uuid4())
    columns = _build_custom_columns(food_id, request)
    db.session.execute(insert(Food).values(owner_id=owner.id, **columns).on_conflict_do_nothing())
    db.session.commit()
    return FoodResponse.model_validate(get_owned_food(owner, food_id))


def update_custom_food(owner: User, food_id: UUID, request: FoodUpdateRequest) -> FoodResponse:
    food = get_owned_food(owner, str(food_id))
    for column_name, value in _build_custom_columns(food.id, request).items():
        setattr(food, column_name, value)
    athlete_ids = correct_plan_tags(food.id, food.diet_tags, food.allergens)
    db.session.commit()
    for athlete_id in athlete_ids:
        emit_athlete_change(athlete_id, ["diet"])
    return FoodResponse.model_validate(food)


def delete_custom_food(owner: User, food_id: UUID) -> None:
    get_owned_food(owner, str(food_id)).deleted_at = get_now()
    db.session.commit()


def _correct_catalog_tags(foods: list[FoodSnapshot]) -> None:
    rows = db.session.execute(
        select(Food.id, Food.diet_tags, Food.allergens).where(Food.owner_id.is_(None))
    )
    stored_tags = {row.id: (row.diet_tags, row.allergens) for row in rows}
    for food in foods:
        if stored_tags.get(food.id) not in (None, (food.diet_tags, food.allergens)):
            correct_plan_tags(food.id, food.diet_tags, food.allergens)


def _build_custom_columns(food_id: str, request: FoodUpdateRequest) -> dict[str, Any]:
    fields = dict(request) | {"id": food_id, "diet_tags": expand_diet_tags(request.diet_tags)}
    food = FoodSnapshot.model_validate(fields).to_food()
    if defect := find_food_defect(food):
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, defect.value, DEFECT_DESCRIPTIONS[defect])
    return _build_columns(FoodSnapshot.from_food(food), aliases=())


def _build_columns(food: FoodSnapshot, aliases: Sequence[str]) -> dict[str, Any]:
    synonyms = load_synonyms()
    return dict(food) | {
        "portions": [portion.dump_document() for portion in food.portions],
        "name_terms": build_search_text([food.name], synonyms),
        "search_terms": build_search_text([food.name, *aliases], synonyms),
        "name_word_count": len(split_search_terms(food.name)),
    }
