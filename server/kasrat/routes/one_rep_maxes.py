from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.one_rep_maxes import OneRepMaxListResponse, OneRepMaxRequest
from kasrat.services import one_rep_maxes

blueprint = Blueprint("one_rep_maxes", __name__)


@blueprint.get("/users/<uuid:user_id>/one-rep-maxes")
@declare_endpoint()
def list_one_rep_maxes(user_id: UUID) -> OneRepMaxListResponse:
    return one_rep_maxes.list_one_rep_maxes(get_current_user(), user_id)


@blueprint.put("/users/<uuid:user_id>/one-rep-maxes/<exercise_id>")
@declare_endpoint()
def save_one_rep_max(
    user_id: UUID, exercise_id: str, json: OneRepMaxRequest
) -> OneRepMaxListResponse:
    return one_rep_maxes.save_one_rep_max(get_current_user(), user_id, exercise_id, json)


@blueprint.delete("/users/<uuid:user_id>/one-rep-maxes/<exercise_id>")
@declare_endpoint()
def delete_one_rep_max(user_id: UUID, exercise_id: str) -> OneRepMaxListResponse:
    return one_rep_maxes.delete_one_rep_max(get_current_user(), user_id, exercise_id)
