"""Keeps the roll-ups of finished sessions equal to their logged sets."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true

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
END_OF_TIME = datetime.max.replace(tzinfo=UTC)

PREVIOUS_RESULT = (
    select(
        ExerciseResult.session_id,
        ExerciseResult.started_at,
        ExerciseResult.record_weight_kg,
        ExerciseResult.record_reps,
        ExerciseResult.record_seconds,
        ExerciseResult.record_date,
        ExerciseResult.record_e1rm_kg,
    )
    .where(
        ExerciseResult.user_id == bindparam("user_id"),
        ExerciseResult.exercise_id == Exercise.id,
        ExerciseResult.started_at < bindparam("before"),
    )
    .order_by(ExerciseResult.started_at.desc(), ExerciseResult.session_id.desc())
    .limit(1)
    .lateral()
)
EXERCISE_HISTORIES = (
    select(Exercise.id, Exercise.load_type, PREVIOUS_RESULT)
    .outerjoin(PREVIOUS_RESULT, true())
    .where(Exercise.id.in_(bindparam("exercise_ids")))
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


@dataclass(frozen=True)
class ExerciseHistory:
    """An exercise's latest result before some time. The optional fields are None without one."""

    load_type: LoadType
    session_id: UUID | None
    started_at: datetime | None
    all_time_bests: Bests | None


def rebuild_results(user_id: UUID, exercise_ids: Collection[str], since: datetime) -> None:
    """Recompute the results of exercise_ids in sessions that started at or after since.

    Each result carries the all-time bests so far, so the work depends on the number of later
    sessions and not on earlier history. The caller holds the athlete's lock and commits.
    """
    if not exercise_ids:
        return
    histories = load_histories(user_id, exercise_ids, before=since)
    parameters = {"user_id": user_id, "exercise_ids": list(exercise_ids), "since": since}
    db.session.execute(DELETE_RESULTS_SINCE, parameters)
    insert_results(user_id, histories, load_sets_since(user_id, exercise_ids, since))


def append_results(session: WorkoutSession, sets: Mapping[str, Sequence[SetValues]]) -> bool:
    """Insert the results of a session that has none, from its counted sets by exercise id.

    Return False and insert nothing if one of the exercises has a later result, which needs
    `rebuild_results`. The caller holds the athlete's lock and commits.
    """
    histories = load_histories(session.user_id, sets.keys(), before=END_OF_TIME)
    if any(
        item.started_at and item.started_at >= session.started_at for item in histories.values()
    ):
        return False
    sets_by_key = {
        ResultKey(session.id, exercise_id, session.started_at, session.local_date): exercise_sets
        for exercise_id, exercise_sets in sets.items()
    }
    insert_results(session.user_id, histories, sets_by_key)
    return True


def insert_results(
    user_id: UUID,
    histories: Mapping[str, ExerciseHistory],
    sets_by_key: Mapping[ResultKey, Sequence[SetValues]],
) -> None:
    """Continue histories with one result for each key of sets_by_key, which is oldest first."""
    bests = {exercise_id: item.all_time_bests for exercise_id, item in histories.items()}
    last_session_ids = {exercise_id: item.session_id for exercise_id, item in histories.items()}
    rows = []
    for key, sets in sets_by_key.items():
        load_type = histories[key.exercise_id].load_type
        row, bests[key.exercise_id] = build_result_row(key, sets, load_type, bests[key.exercise_id])
        rows.append(row | {"user_id": user_id})
        last_session_ids[key.exercise_id] = key.session_id
    insert_rows(ExerciseResult, rows)
    stats_rows = (
        {"user_id": user_id, "exercise_id": exercise_id, "last_session_id": session_id}
        for exercise_id, session_id in last_session_ids.items()
        if session_id
    )
    insert_rows(AthleteExerciseStats, stats_rows, replace_existing=True)


def load_histories(
    user_id: UUID, exercise_ids: Collection[str], before: datetime
) -> dict[str, ExerciseHistory]:
    parameters = {"user_id": user_id, "exercise_ids": list(exercise_ids), "before": before}
    histories = {}
    for row in db.session.execute(EXERCISE_HISTORIES, parameters):
        best_set = SetValues(row.record_weight_kg, row.record_reps, row.record_seconds)
        bests = Bests(best_set, row.record_date, row.record_e1rm_kg) if row.session_id else None
        histories[row.id] = ExerciseHistory(row.load_type, row.session_id, row.started_at, bests)
    return histories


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
