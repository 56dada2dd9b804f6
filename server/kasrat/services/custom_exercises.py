"""A user's own exercises. They are never vetted, and deletion only hides them from pickers."""

from http import HTTPStatus
from uuid import uuid4

from sqlalchemy import exists, func, select

from kasrat.access.users import lock_user
from kasrat.clock import get_now
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.exercise import Exercise, ExerciseGrant
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet
from kasrat.schemas.exercises import CreateExerciseRequest, CustomExerciseRequest, ExerciseResponse
from kasrat.services.exercise_library import build_exercise_response
from kasrat.services.live_updates import emit_change

MAX_CUSTOM_EXERCISE_COUNT = 500


def create_exercise(owner: User, request: CreateExerciseRequest) -> ExerciseResponse:
    # The lock keeps the id, name and count checks true until the commit.
    lock_user(owner)
    exercise_id = str(request.id or uuid4())
    if db.session.get(Exercise, exercise_id):
        return build_exercise_response(_get_owned_exercise(owner, exercise_id))
    exercise_count = db.session.execute(
        select(func.count()).select_from(Exercise).filter_by(owner_id=owner.id, deleted_at=None)
    ).scalar_one()
    if exercise_count >= MAX_CUSTOM_EXERCISE_COUNT:
        message = f"a user may have at most {MAX_CUSTOM_EXERCISE_COUNT} custom exercises"
        raise ApiError(HTTPStatus.CONFLICT, "exercise_limit", message)
    exercise = Exercise(id=exercise_id, owner_id=owner.id, vetted=False)
    _apply_request(exercise, request)
    db.session.add(exercise)
    db.session.commit()
    return build_exercise_response(exercise)


def update_exercise(
    owner: User, exercise_id: str, request: CustomExerciseRequest
) -> ExerciseResponse:
    lock_user(owner)
    exercise = _get_owned_exercise(owner, exercise_id)
    # Records and suggestions read logged weights according to the load type.
    if request.load_type is not exercise.load_type and db.session.scalar(
        select(exists().where(LoggedSet.exercise_id == exercise.id, ~LoggedSet.is_deleted))
    ):
        message = "loadType cannot change after a set is logged"
        raise ApiError(HTTPStatus.CONFLICT, "exercise_load_type_fixed", message)
    _apply_request(exercise, request)
    _commit_change(exercise)
    return build_exercise_response(exercise, is_selectable=exercise.deleted_at is None)


def delete_exercise(owner: User, exercise_id: str) -> None:
    exercise = _get_owned_exercise(owner, exercise_id)
    exercise.deleted_at = exercise.deleted_at or get_now()
    _commit_change(exercise)


def _get_owned_exercise(owner: User, exercise_id: str) -> Exercise:
    exercise = db.session.get(Exercise, exercise_id)
    if exercise is None or exercise.owner_id != owner.id:
        raise NotFoundError("exercise")
    return exercise


def _apply_request(exercise: Exercise, request: CustomExerciseRequest) -> None:
    is_name_taken = exists().where(
        Exercise.owner_id == exercise.owner_id,
        Exercise.id != exercise.id,
        Exercise.deleted_at.is_(None),
        func.lower(Exercise.name) == func.lower(request.name),
    )
    if db.session.scalar(select(is_name_taken)):
        message = "name must differ from the owner's other exercises"
        raise ApiError(HTTPStatus.CONFLICT, "exercise_name_taken", message)
    exercise.name = request.name
    exercise.primary_muscle = request.primary_muscle
    exercise.secondary_muscles = [
        muscle
        for muscle in dict.fromkeys(request.secondary_muscles)
        if muscle is not request.primary_muscle
    ]
    exercise.equipment = request.equipment
    exercise.load_type = request.load_type
    exercise.is_isolation = request.is_isolation
    exercise.cues = request.cues
    exercise.video_url = request.video_url


def _commit_change(exercise: Exercise) -> None:
    db.session.commit()
    grantee_ids = select(ExerciseGrant.user_id).filter_by(exercise_id=exercise.id)
    for user_id in db.session.scalars(grantee_ids).all():
        emit_change(user_id, ["exercises"])
