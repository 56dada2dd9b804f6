"""The records that a former coach sees.

The stored ones also depend on sessions that were backdated or imported after the link ended.
"""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from kasrat.access.athletes import AthleteAccess
from kasrat.access.sessions import build_result_filter
from kasrat.domain.records import Bests, SetValues, find_new_record, merge_bests
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.schemas.sessions import SessionRecordResponse


def calculate_visible_records(
    access: AthleteAccess,
) -> defaultdict[UUID, list[SessionRecordResponse]]:
    """Return the records of each session id, heaviest first, against visible sessions only."""
    rows = db.session.execute(
        select(ExerciseResult, Exercise.load_type)
        .join(Exercise, Exercise.id == ExerciseResult.exercise_id)
        .where(build_result_filter(access))
        .order_by(
            ExerciseResult.started_at,
            ExerciseResult.session_id,
            ExerciseResult.best_weight_kg.desc(),
        )
    )
    bests_by_exercise_id: dict[str, Bests] = {}
    records_by_session_id = defaultdict(list)
    for result, load_type in rows:
        best_set = SetValues(result.best_weight_kg, result.best_reps, result.best_seconds)
        bests = Bests(best_set, result.local_date, result.e1rm_kg)
        earlier_bests = bests_by_exercise_id.get(result.exercise_id)
        bests_by_exercise_id[result.exercise_id] = merge_bests(earlier_bests, bests, load_type)
        if record := find_new_record(earlier_bests, bests, load_type):
            records_by_session_id[result.session_id].append(
                SessionRecordResponse(
                    exercise_id=result.exercise_id,
                    e1rm_kg=result.e1rm_kg,
                    **vars(record),
                    **vars(best_set),
                )
            )
    return records_by_session_id
