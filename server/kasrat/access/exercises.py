"""Which exercises a user may see and refer to."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert

from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.exercise import Exercise, ExerciseGrant


def build_visibility_filter(
    user_ids: Collection[UUID] | BindParameter[list[UUID]],
) -> ColumnElement[bool]:
    """Match the catalog, and custom exercises that one of user_ids owns or was granted."""
    granted_ids = select(ExerciseGrant.exercise_id).where(ExerciseGrant.user_id.in_(user_ids))
    return or_(Exercise.vetted, Exercise.owner_id.in_(user_ids), Exercise.id.in_(granted_ids))


VISIBLE_EXERCISES = select(Exercise).where(
    Exercise.id.in_(bindparam("exercise_ids")), build_visibility_filter(bindparam("user_ids"))
)


def find_visible_exercises(
    user_ids: Collection[UUID], exercise_ids: Collection[str]
) -> dict[str, Exercise]:
    parameters = {"user_ids": list(user_ids), "exercise_ids": list(exercise_ids)}
    return {exercise.id: exercise for exercise in db.session.scalars(VISIBLE_EXERCISES, parameters)}


def get_visible_exercises(
    user_ids: Collection[UUID], exercise_ids: Collection[str]
) -> dict[str, Exercise]:
    exercises = find_visible_exercises(user_ids, exercise_ids)
    if exercises.keys() != set(exercise_ids):
        raise NotFoundError("exercise")
    return exercises


def grant_exercises(user_id: UUID, exercises: Collection[Exercise]) -> None:
    """Let user_id see the custom exercises among exercises that another user owns."""
    grants = [
        {"user_id": user_id, "exercise_id": exercise.id}
        for exercise in exercises
        if not exercise.vetted and exercise.owner_id != user_id
    ]
    if grants:
        db.session.execute(insert(ExerciseGrant).on_conflict_do_nothing(), grants)
