"""An athlete's finished sessions of one exercise, newest first."""

from collections import defaultdict
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from kasrat.access.athletes import get_athlete_history_access
from kasrat.models.base import db
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet
from kasrat.schemas.exercises import (
    ExerciseLogEntryResponse,
    ExerciseLogResponse,
    ExerciseLogSetResponse,
)

PAGE_SIZE = 10
CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"


def list_exercise_log(
    viewer: User, user_id: UUID, exercise_id: str, started_before: datetime | None
) -> ExerciseLogResponse:
    access = get_athlete_history_access(viewer, user_id)
    upper_bounds = [bound for bound in (started_before, access.visible_until) if bound]
    results = db.session.scalars(
        select(ExerciseResult)
        .filter_by(user_id=user_id, exercise_id=exercise_id)
        .where(*(ExerciseResult.started_at < bound for bound in upper_bounds))
        .order_by(ExerciseResult.started_at.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    page = results[:PAGE_SIZE]
    sets_by_session_id = _load_sets(exercise_id, [result.session_id for result in page])
    items = [
        ExerciseLogEntryResponse(
            session_id=result.session_id,
            date=result.local_date,
            is_record=result.new_record_type is not None,
            sets=sets_by_session_id[result.session_id],
        )
        for result in page
    ]
    has_next_page = len(results) > PAGE_SIZE
    cursor = page[-1].started_at.astimezone(UTC).strftime(CURSOR_FORMAT) if has_next_page else None
    return ExerciseLogResponse(items=items, next_cursor=cursor)


def _load_sets(
    exercise_id: str, session_ids: list[UUID]
) -> defaultdict[UUID, list[ExerciseLogSetResponse]]:
    logged_sets = db.session.scalars(
        select(LoggedSet)
        .filter_by(exercise_id=exercise_id, is_deleted=False)
        .where(LoggedSet.session_id.in_(session_ids))
        .order_by(LoggedSet.exercise_position, LoggedSet.set_position)
    )
    sets_by_session_id = defaultdict(list)
    for logged_set in logged_sets:
        response = ExerciseLogSetResponse.model_validate(logged_set)
        sets_by_session_id[logged_set.session_id].append(response)
    return sets_by_session_id
