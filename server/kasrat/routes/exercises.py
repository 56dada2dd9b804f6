from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.base import PageQuery
from kasrat.schemas.exercises import (
    CreateExerciseRequest,
    CustomExerciseRequest,
    ExerciseListResponse,
    ExerciseLogResponse,
    ExerciseQuery,
    ExerciseResponse,
    RecentExercisesResponse,
)
from kasrat.services import custom_exercises, exercise_library, exercise_log

blueprint = Blueprint("exercises", __name__)


@blueprint.get("/exercises")
@declare_endpoint()
def list_exercises(query: ExerciseQuery) -> ExerciseListResponse:
    return exercise_library.list_exercises(get_current_user(), query.query)


@blueprint.post("/exercises")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_exercise(json: CreateExerciseRequest) -> ExerciseResponse:
    return custom_exercises.create_exercise(get_current_user(), json)


@blueprint.put("/exercises/<exercise_id>")
@declare_endpoint()
def update_exercise(exercise_id: str, json: CustomExerciseRequest) -> ExerciseResponse:
    return custom_exercises.update_exercise(get_current_user(), exercise_id, json)


@blueprint.delete("/exercises/<exercise_id>")
@declare_endpoint()
def delete_exercise(exercise_id: str) -> None:
    custom_exercises.delete_exercise(get_current_user(), exercise_id)


@blueprint.get("/users/<uuid:user_id>/recent-exercises")
@declare_endpoint()
def list_recent_exercises(user_id: UUID) -> RecentExercisesResponse:
    return exercise_library.list_recent_exercises(get_current_user(), user_id)


@blueprint.get("/users/<uuid:user_id>/exercises/<exercise_id>/log")
@declare_endpoint()
def list_exercise_log(user_id: UUID, exercise_id: str, query: PageQuery) -> ExerciseLogResponse:
    return exercise_log.list_exercise_log(get_current_user(), user_id, exercise_id, query.cursor)
