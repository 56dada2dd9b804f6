"""Keeps the roll-ups of finished sessions equal to their logged sets."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true
from sqlalchemy.orm import aliased

from kasrat.domain import records
from kasrat.domain.enums import LoadType, SessionStatus, SetKind
from kasrat.domain.one_rep_max import calculate_load_basis
from kasrat.domain.records import Bests, SetValues
from kasrat.domain.units import KG_DECIMAL_COUNT, round_half_up
from kasrat.models.base import db
from kasrat.models.bulk_insert import insert_rows
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.workout_session import LoggedSet, WorkoutSession

IS_COUNTED_SET = (
    ~LoggedSet.is_deleted
    & (LoggedSet.kind != SetKind.WARM_UP)
    & ((LoggedSet.reps > 0) | (LoggedSet.seconds > 0))
)
PREVIOUS_RESULT = aliased(
    ExerciseResult,
    select(ExerciseResult)
    .where(
        ExerciseResult.user_id == bindparam("user_id"),
        ExerciseResult.exercise_id == Exercise.id,
        ExerciseResult.started_at < bindparam("since"),
    )
    .order_by(ExerciseResult.started_at.desc(), ExerciseResult.session_id.desc())
    .limit(1)
    .lateral(),
)
PREVIOUS_RESULTS = (
    select(Exercise.id, Exercise.load_type, PREVIOUS_RESULT)
    .outerjoin(PREVIOUS_RESULT, true())
    .where(Exercise.id.in_(bindparam("exercise_ids")))
    .execution_options(populate_existing=True)
)
SETS_SINCE = (
    select(
        WorkoutSession.id,
        LoggedSet.exercise_id,
        WorkoutSession.started_at,
        WorkoutSession.local_date,
        LoggedSet.weight_kg,
        LoggedSet.reps,
        LoggedSet.seconds,
    )
    .join(LoggedSet, LoggedSet.session_id == WorkoutSession.id)
    .where(
        WorkoutSession.user_id == bindparam("user_id"),
        WorkoutSession.status == SessionStatus.FINISHED,
        WorkoutSession.started_at >= bindparam("since"),
        IS_COUNTED_SET,
    )
    .order_by(WorkoutSession.started_at, WorkoutSession.id)
)
DELETE_RESULTS_SINCE = (
    delete(ExerciseResult)
    .where(
        ExerciseResult.user_id == bindparam("user_id"),
        ExerciseResult.exercise_id.in_(bindparam("exercise_ids")),
        ExerciseResult.started_at >= bindparam("since"),
    )
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class ResultKey:
    session_id: UUID
    exercise_id: str
    started_at: datetime
    local_date: date


def rebuild_results(user_id: UUID, exercise_ids: Collection[str], since: datetime) -> None:
    """Recompute the results of exercise_ids in sessions that started at or after since.

    Each result carries the all-time bests so far, so the work depends on the number of later
    sessions and not on earlier history. The caller holds the athlete's lock and commits.
    """
    if not exercise_ids:
        return
    load_types, previous_results = load_previous_results(user_id, exercise_ids, since)
    bests = {result.exercise_id: get_all_time_bests(result) for result in previous_results}
    last_session_ids = {result.exercise_id: result.session_id for result in previous_results}

    rows = []
    for key, sets in load_sets_since(user_id, exercise_ids, since).items():
        load_type = load_types[key.exercise_id]
        row, bests[key.exercise_id] = build_result_row(
            key, sets, load_type, bests.get(key.exercise_id)
        )
        rows.append(row | {"user_id": user_id})
        last_session_ids[key.exercise_id] = key.session_id

    parameters = {"user_id": user_id, "exercise_ids": list(exercise_ids), "since": since}
    db.session.execute(DELETE_RESULTS_SINCE, parameters)
    insert_rows(ExerciseResult, rows)
    store_last_sessions(user_id, last_session_ids)


def load_previous_results(
    user_id: UUID, exercise_ids: Collection[str], before: datetime
) -> tuple[dict[str, LoadType], list[ExerciseResult]]:
    """Return each exercise's load type, and its latest result from before the given time."""
    parameters = {"user_id": user_id, "exercise_ids": list(exercise_ids), "since": before}
    rows = db.session.execute(PREVIOUS_RESULTS, parameters).all()
    load_types = {exercise_id: load_type for exercise_id, load_type, _ in rows}
    return load_types, [result for _, _, result in rows if result]


def load_sets_since(
    user_id: UUID, exercise_ids: Collection[str], since: datetime
) -> dict[ResultKey, list[SetValues]]:
    """Group the counted sets of finished sessions by session and exercise, oldest first."""
    rows = db.session.execute(SETS_SINCE, {"user_id": user_id, "since": since})
    sets_by_key = defaultdict(list)
    for session_id, exercise_id, started_at, local_date, weight_kg, reps, seconds in rows:
        # Filtered here: in SQL, the planner may scan all users' sets of an exercise once a session.
        if exercise_id in exercise_ids:
            key = ResultKey(session_id, exercise_id, started_at, local_date)
            sets_by_key[key].append(SetValues(weight_kg, reps, seconds))
    return sets_by_key


def get_all_time_bests(result: ExerciseResult) -> Bests:
    best_set = SetValues(result.record_weight_kg, result.record_reps, result.record_seconds)
    return Bests(best_set, result.record_date, result.record_e1rm_kg)


def build_result_row(
    key: ResultKey, sets: Sequence[SetValues], load_type: LoadType, earlier_bests: Bests | None
) -> tuple[dict[str, Any], Bests]:
    """Return the columns of one result, and the all-time bests that include it."""
    session_bests = records.calculate_session_bests(sets, load_type, key.local_date)
    new_record = records.find_new_record(earlier_bests, session_bests, load_type)
    all_time_bests = records.merge_bests(earlier_bests, session_bests, load_type)
    basis_set = records.select_basis_set(sets, load_type)
    basis = calculate_load_basis(basis_set.weight_kg, basis_set.reps) if basis_set else None
    row = {
        **vars(key),
        "best_weight_kg": session_bests.best_set.weight_kg,
        "best_reps": session_bests.best_set.reps,
        "best_seconds": session_bests.best_set.seconds,
        "e1rm_kg": session_bests.e1rm_kg,
        "basis_kg": round_half_up(basis, KG_DECIMAL_COUNT) if basis else None,
        "basis_weight_kg": basis_set.weight_kg if basis_set else None,
        "basis_reps": basis_set.reps if basis_set else None,
        "new_record_type": new_record.type if new_record else None,
        "new_record_gain": new_record.gain if new_record else None,
        "record_weight_kg": all_time_bests.best_set.weight_kg,
        "record_reps": all_time_bests.best_set.reps,
        "record_seconds": all_time_bests.best_set.seconds,
        "record_date": all_time_bests.best_set_date,
        "record_e1rm_kg": all_time_bests.e1rm_kg,
    }
    return row, all_time_bests


def store_last_sessions(user_id: UUID, session_id_by_exercise_id: dict[str, UUID]) -> None:
    rows = [
        {"user_id": user_id, "exercise_id": exercise_id, "last_session_id": session_id}
        for exercise_id, session_id in session_id_by_exercise_id.items()
    ]
    insert_rows(AthleteExerciseStats, rows, replace_existing=True)
