"""Each exercise's best set, read from the per-session roll-ups."""

from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, true

from kasrat.access.athletes import AthleteAccess, get_athlete_history_access
from kasrat.access.sessions import build_result_filter
from kasrat.clock import get_today
from kasrat.domain.records import Bests, SetValues, merge_bests
from kasrat.domain.trends import get_record_recency
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.user import User
from kasrat.schemas.progress import PersonalRecordListResponse, PersonalRecordResponse

BestsRow = Row[*tuple[Any, ...]]
EXERCISE_COLUMNS = (Exercise.id, Exercise.name, Exercise.primary_muscle, Exercise.load_type)


def list_exercise_records(viewer: User, user_id: UUID) -> PersonalRecordListResponse:
    access = get_athlete_history_access(viewer, user_id)
    return PersonalRecordListResponse(items=select_personal_records(access, date.max))


def select_personal_records(access: AthleteAccess, end_date: date) -> list[PersonalRecordResponse]:
    """Return each exercise's best set as of end_date, newest first."""
    select_rows = select_session_bests if access.visible_until else select_all_time_bests
    today = get_today(access.athlete.time_zone)
    bests_by_id: dict[str, Bests] = {}
    records: dict[str, PersonalRecordResponse] = {}
    for row in select_rows(access, end_date):
        row_bests = Bests(SetValues(row.weight_kg, row.reps, row.seconds), row.date, row.e1rm_kg)
        bests = bests_by_id[row.id] = merge_bests(bests_by_id.get(row.id), row_bests, row.load_type)
        records[row.id] = PersonalRecordResponse(
            exercise_id=row.id,
            exercise_name=row.name,
            primary_muscle=row.primary_muscle,
            load_type=row.load_type,
            weight_kg=bests.best_set.weight_kg,
            reps=bests.best_set.reps,
            seconds=bests.best_set.seconds,
            one_rep_max_kg=bests.e1rm_kg,
            date=bests.best_set_date,
            recency=get_record_recency(bests.best_set_date, today),
        )
    return sorted(
        records.values(),
        key=lambda record: (-record.date.toordinal(), -record.weight_kg, record.exercise_name),
    )


def select_all_time_bests(access: AthleteAccess, end_date: date) -> Iterable[BestsRow]:
    """Return one row for each exercise: the running bests that its latest result holds."""
    latest = (
        select(
            ExerciseResult.record_weight_kg.label("weight_kg"),
            ExerciseResult.record_reps.label("reps"),
            ExerciseResult.record_seconds.label("seconds"),
            ExerciseResult.record_e1rm_kg.label("e1rm_kg"),
            ExerciseResult.record_date.label("date"),
        )
        .where(
            build_result_filter(access),
            ExerciseResult.exercise_id == Exercise.id,
            ExerciseResult.local_date <= end_date,
        )
        .order_by(ExerciseResult.started_at.desc())
        .limit(1)
        .lateral()
    )
    return db.session.execute(
        select(*EXERCISE_COLUMNS, latest)
        .select_from(Exercise)
        .join(AthleteExerciseStats, AthleteExerciseStats.exercise_id == Exercise.id)
        .join(latest, true())
        .where(AthleteExerciseStats.user_id == access.athlete.id)
    )


def select_session_bests(access: AthleteAccess, end_date: date) -> Iterable[BestsRow]:
    """Return one row for each visible result, oldest first.

    A former coach cannot use the running bests, which include sessions that were backdated or
    imported after the link ended.
    """
    return db.session.execute(
        select(
            *EXERCISE_COLUMNS,
            ExerciseResult.best_weight_kg.label("weight_kg"),
            ExerciseResult.best_reps.label("reps"),
            ExerciseResult.best_seconds.label("seconds"),
            ExerciseResult.e1rm_kg,
            ExerciseResult.local_date.label("date"),
        )
        .join(ExerciseResult, ExerciseResult.exercise_id == Exercise.id)
        .where(build_result_filter(access), ExerciseResult.local_date <= end_date)
        .order_by(ExerciseResult.started_at)
    )
