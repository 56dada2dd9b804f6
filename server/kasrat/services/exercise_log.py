"""An athlete's finished sessions of one exercise, newest first."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from kasrat.access.athletes import get_athlete_history_access
from kasrat.access.sessions import build_result_filter
from kasrat.models.base import db
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet
from kasrat.schemas.exercises import (
    ExerciseLogEntryResponse,
    ExerciseLogResponse,
    ExerciseLogSetResponse,
)
from kasrat.services.former_coach_records import calculate_visible_records
from kasrat.services.pagination import load_page

PAGE_SIZE = 10


def list_exercise_log(
    viewer: User, user_id: UUID, exercise_id: str, cursor: str | None
) -> ExerciseLogResponse:
    access = get_athlete_history_access(viewer, user_id)
    statement = select(
        ExerciseResult.session_id,
        ExerciseResult.started_at,
        ExerciseResult.local_date,
        ExerciseResult.new_record_type,
    ).where(build_result_filter(access), ExerciseResult.exercise_id == exercise_id)
    results, next_cursor = load_page(
        statement, ExerciseResult.started_at, ExerciseResult.session_id, cursor, PAGE_SIZE
    )
    sets_by_session_id = _load_sets(exercise_id, [result.session_id for result in results])
    if access.visible_until:
        record_session_ids = {
            session_id
            for session_id, records in calculate_visible_records(access).items()
            if any(record.exercise_id == exercise_id for record in records)
        }
    else:
        record_session_ids = {result.session_id for result in results if result.new_record_type}
    items = [
        ExerciseLogEntryResponse(
            session_id=result.session_id,
            date=result.local_date,
            is_record=result.session_id in record_session_ids,
            sets=sets_by_session_id[result.session_id],
        )
        for result in results
    ]
    return ExerciseLogResponse(items=items, next_cursor=next_cursor)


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
