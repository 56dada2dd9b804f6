"""Entered and estimated 1RMs, and the one that each exercise's loads are computed from."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from fractions import Fraction
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select, true, union_all
from sqlalchemy.dialects.postgresql import insert

from kasrat.access.athletes import get_athlete_access, get_writable_athlete_access
from kasrat.access.exercises import get_visible_exercises, grant_exercises
from kasrat.clock import get_today
from kasrat.domain.enums import LoadType
from kasrat.domain.one_rep_max import (
    OneRepMax,
    OneRepMaxSource,
    calculate_load_basis,
    get_current_period_start,
    select_one_rep_max,
)
from kasrat.domain.units import KG_DECIMAL_COUNT, round_half_up
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.one_rep_max import OneRM
from kasrat.models.user import User
from kasrat.schemas.one_rep_maxes import (
    OneRepMaxEntryResponse,
    OneRepMaxListResponse,
    OneRepMaxRequest,
    OneRepMaxResponse,
)
from kasrat.services.live_updates import emit_athlete_change

CHANGE_TOPICS = ("oneRepMaxes", "programs")


def resolve_one_rep_maxes(
    athlete: User, exercise_ids: Collection[str] | None = None
) -> dict[str, OneRepMax]:
    """Return the 1RM of each of exercise_ids (None for all) that has one, in 2 statements."""
    return _select_by_exercise(athlete, _load_entries(athlete, exercise_ids), exercise_ids)


def list_one_rep_maxes(viewer: User, user_id: UUID) -> OneRepMaxListResponse:
    return _build_list(get_athlete_access(viewer, user_id).athlete)


def save_one_rep_max(
    viewer: User, user_id: UUID, exercise_id: str, request: OneRepMaxRequest
) -> OneRepMaxListResponse:
    athlete = get_writable_athlete_access(viewer, user_id).athlete
    exercise = get_visible_exercises({viewer.id, athlete.id}, [exercise_id])[exercise_id]
    if exercise.load_type is not LoadType.WEIGHT:
        message = f"loadType must be weight, got {exercise.load_type}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "one_rep_max_unsupported", message)
    today = get_today(athlete.time_zone)
    if request.date and request.date > max(today, get_today(viewer.time_zone)):
        message = f"date must not be after {today}, got {request.date}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "one_rep_max_in_future", message)

    values = {"kg": request.kg, "source": request.source, "date": request.date or today}
    db.session.execute(
        insert(OneRM)
        .values(user_id=athlete.id, exercise_id=exercise_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "exercise_id"], set_=values)
    )
    grant_exercises(athlete.id, [exercise])
    return _commit_change(
        athlete, CHANGE_TOPICS if exercise.vetted else (*CHANGE_TOPICS, "exercises")
    )


def delete_one_rep_max(viewer: User, user_id: UUID, exercise_id: str) -> OneRepMaxListResponse:
    athlete = get_writable_athlete_access(viewer, user_id).athlete
    get_visible_exercises({viewer.id, athlete.id}, [exercise_id])
    db.session.execute(delete(OneRM).filter_by(user_id=athlete.id, exercise_id=exercise_id))
    return _commit_change(athlete, CHANGE_TOPICS)


def _commit_change(athlete: User, topics: Sequence[str]) -> OneRepMaxListResponse:
    db.session.commit()
    emit_athlete_change(athlete.id, topics)
    return _build_list(athlete)


def _build_list(athlete: User) -> OneRepMaxListResponse:
    entries = _load_entries(athlete, exercise_ids=None)
    entry_by_id = {
        item.exercise_id: OneRepMaxEntryResponse.model_validate(item) for item in entries
    }
    period_start = get_current_period_start(get_today(athlete.time_zone))
    items = [
        OneRepMaxResponse(
            exercise_id=exercise_id,
            kg=round_half_up(one_rep_max.kg, KG_DECIMAL_COUNT),
            source=one_rep_max.source,
            date=one_rep_max.date,
            is_outdated=one_rep_max.date < period_start,
            entry=entry_by_id.get(exercise_id),
        )
        for exercise_id, one_rep_max in _select_by_exercise(athlete, entries, None).items()
    ]
    return OneRepMaxListResponse(items=sorted(items, key=lambda item: (-item.kg, item.exercise_id)))


def _select_by_exercise(
    athlete: User, entries: Iterable[OneRM], exercise_ids: Collection[str] | None
) -> dict[str, OneRepMax]:
    today = get_today(athlete.time_zone)
    candidates_by_id = _load_estimates(athlete, exercise_ids, get_current_period_start(today))
    for entry in entries:
        candidates_by_id[entry.exercise_id].append(
            OneRepMax(Fraction(entry.kg), entry.source, entry.date)
        )
    return {key: select_one_rep_max(items, today) for key, items in candidates_by_id.items()}


def _load_entries(athlete: User, exercise_ids: Collection[str] | None) -> list[OneRM]:
    statement = select(OneRM).where(OneRM.user_id == athlete.id)
    if exercise_ids is not None:
        statement = statement.where(OneRM.exercise_id.in_(exercise_ids))
    return list(db.session.scalars(statement))


def _load_estimates(
    athlete: User, exercise_ids: Collection[str] | None, period_start: date
) -> defaultdict[str, list[OneRepMax]]:
    """Return, for each exercise, its best set since period_start and its latest eligible set."""
    results = (
        select(ExerciseResult.basis_weight_kg, ExerciseResult.basis_reps, ExerciseResult.local_date)
        .where(
            ExerciseResult.user_id == AthleteExerciseStats.user_id,
            ExerciseResult.exercise_id == AthleteExerciseStats.exercise_id,
            ExerciseResult.basis_kg.is_not(None),
        )
        .correlate(AthleteExerciseStats)
        .limit(1)
    )
    # The index is on started_at. One day before period_start covers every UTC offset.
    earliest_start = datetime.combine(period_start - timedelta(days=1), time.min, UTC)
    best_result = results.where(
        ExerciseResult.started_at >= earliest_start, ExerciseResult.local_date >= period_start
    ).order_by(ExerciseResult.basis_kg.desc(), ExerciseResult.started_at.desc())
    latest_result = results.order_by(ExerciseResult.started_at.desc())
    candidates = union_all(best_result, latest_result).subquery().lateral()
    statement = (
        select(AthleteExerciseStats.exercise_id, *candidates.c)
        .join(Exercise, Exercise.id == AthleteExerciseStats.exercise_id)
        .join(candidates, true())
        .where(AthleteExerciseStats.user_id == athlete.id, Exercise.load_type == LoadType.WEIGHT)
    )
    if exercise_ids is not None:
        statement = statement.where(AthleteExerciseStats.exercise_id.in_(exercise_ids))

    estimates_by_id = defaultdict(list)
    for exercise_id, weight_kg, reps, local_date in db.session.execute(statement):
        if basis_kg := calculate_load_basis(weight_kg, reps):
            estimate = OneRepMax(basis_kg, OneRepMaxSource.ESTIMATED, local_date)
            estimates_by_id[exercise_id].append(estimate)
    return estimates_by_id
