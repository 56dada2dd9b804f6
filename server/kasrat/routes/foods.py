from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.foods import (
    FoodCreateRequest,
    FoodListQuery,
    FoodListResponse,
    FoodResponse,
    FoodUpdateRequest,
)
from kasrat.services.diet import custom_foods, food_search

blueprint = Blueprint("foods", __name__)


@blueprint.get("/foods")
@declare_endpoint()
def list_foods(query: FoodListQuery) -> FoodListResponse:
    return food_search.list_foods(get_current_user(), query)


@blueprint.post("/foods")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_custom_food(json: FoodCreateRequest) -> FoodResponse:
    return custom_foods.create_custom_food(get_current_user(), json)


@blueprint.put("/foods/<uuid:food_id>")
@declare_endpoint()
def update_custom_food(food_id: UUID, json: FoodUpdateRequest) -> FoodResponse:
    return custom_foods.update_custom_food(get_current_user(), food_id, json)


@blueprint.delete("/foods/<uuid:food_id>")
@declare_endpoint()
def delete_custom_food(food_id: UUID) -> None:
    custom_foods.delete_custom_food(get_current_user(), food_id)
