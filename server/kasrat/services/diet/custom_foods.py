"""A user's own foods."""

from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from kasrat.access.foods import get_owned_food
from kasrat.clock import get_now
from kasrat.domain.diet.custom_foods import FoodDefect, expand_diet_tags, find_food_defect
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.models.user import User
from kasrat.schemas.foods import FoodCreateRequest, FoodResponse, FoodSnapshot, FoodUpdateRequest
from kasrat.services.diet.food_columns import build_food_columns
from kasrat.services.diet.tag_corrections import correct_plan_tags
from kasrat.services.live_updates import emit_athlete_change

DEFECT_DESCRIPTIONS = {
    FoodDefect.MACROS_EXCEED_WEIGHT: "protein100 + carb100 + fat100 must be at most 100",
    FoodDefect.ENERGY_MISMATCH: "kcal100 must be within 25% of 4 protein100 + 4 carb100 + 9 fat100",
    FoodDefect.TAGS_CONTRADICT_ALLERGENS: "dietTags names a diet that forbids one of allergens",
}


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


def _build_custom_columns(food_id: str, request: FoodUpdateRequest) -> dict[str, Any]:
    fields = dict(request) | {"id": food_id, "diet_tags": expand_diet_tags(request.diet_tags)}
    food = FoodSnapshot.model_validate(fields).to_food()
    if defect := find_food_defect(food):
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, defect.value, DEFECT_DESCRIPTIONS[defect])
    return build_food_columns(FoodSnapshot.from_food(food), aliases=())
