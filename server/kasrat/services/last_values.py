"""Each exercise's sets in its latest finished session, and the suggestion that follows."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from kasrat.access.athletes import get_athlete_access
from kasrat.domain import progression
from kasrat.domain.enums import LoadType, SetKind, SetType, WeightUnit
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import AthleteExerciseStats
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.sessions import (
    LastValuesListResponse,
    LastValuesResponse,
    PreviousSetResponse,
    SuggestionResponse,
)

ALL_LAST_SETS = (
    select(
        AthleteExerciseStats.exercise_id,
        Exercise.load_type,
        Exercise.is_isolation,
        WorkoutSession.local_date,
        LoggedSet.entry_id,
        LoggedSet.kind,
        LoggedSet.weight_kg,
        LoggedSet.reps,
        LoggedSet.seconds,
        LoggedSet.rpe,
    )
    .join(Exercise, Exercise.id == AthleteExerciseStats.exercise_id)
    .join(WorkoutSession, WorkoutSession.id == AthleteExerciseStats.last_session_id)
    .join(LoggedSet, LoggedSet.session_id == AthleteExerciseStats.last_session_id)
    .where(
        AthleteExerciseStats.user_id == bindparam("user_id"),
        LoggedSet.exercise_id == AthleteExerciseStats.exercise_id,
    )
    .where(~LoggedSet.is_deleted)
    .order_by(LoggedSet.exercise_position, LoggedSet.set_position, LoggedSet.logged_at)
)
LAST_SETS = ALL_LAST_SETS.where(AthleteExerciseStats.exercise_id.in_(bindparam("exercise_ids")))


@dataclass(frozen=True)
class LastPerformance:
    exercise_id: str
    load_type: LoadType
    is_isolation: bool
    local_date: date
    # An exercise can appear twice in a session, as heavy sets and as back-off sets.
    sets_by_entry_id: dict[str, list[PreviousSetResponse]] = field(
        default_factory=lambda: defaultdict(list)
    )


def list_last_values(viewer: User, user_id: UUID) -> LastValuesListResponse:
    athlete = get_athlete_access(viewer, user_id).athlete
    performances = load_last_performances(athlete.id, exercise_ids=None).values()
    return LastValuesListResponse(
        items=[build_last_values(item, athlete.units, prescribed=None) for item in performances]
    )


def load_last_performances(
    user_id: UUID, exercise_ids: Collection[str] | None
) -> dict[str, LastPerformance]:
    """Load the performances of exercise_ids, or of every exercise when it is None."""
    if exercise_ids is None:
        rows = db.session.execute(ALL_LAST_SETS, {"user_id": user_id})
    else:
        rows = db.session.execute(
            LAST_SETS, {"user_id": user_id, "exercise_ids": list(exercise_ids)}
        )

    performances: dict[str, LastPerformance] = {}
    for row in rows:
        performance = performances.setdefault(
            row.exercise_id,
            LastPerformance(row.exercise_id, row.load_type, row.is_isolation, row.local_date),
        )
        performance.sets_by_entry_id[row.entry_id].append(
            PreviousSetResponse.model_validate(row._asdict())
        )
    return performances


def build_last_values(
    performance: LastPerformance, unit: WeightUnit, prescribed: PrescribedExercise | None
) -> LastValuesResponse:
    if prescribed and prescribed.id in performance.sets_by_entry_id:
        sets = performance.sets_by_entry_id[prescribed.id]
    else:
        sets = [item for entry_sets in performance.sets_by_entry_id.values() for item in entry_sets]
    suggestion = suggest_next_target(performance, sets, unit, prescribed)
    return LastValuesResponse(
        exercise_id=performance.exercise_id,
        local_date=performance.local_date,
        sets=sets,
        suggestion=SuggestionResponse.model_validate(suggestion) if suggestion else None,
    )


def suggest_next_target(
    performance: LastPerformance,
    sets: list[PreviousSetResponse],
    unit: WeightUnit,
    prescribed: PrescribedExercise | None,
) -> progression.Suggestion | None:
    last_sets = [
        progression.PerformedSet(item.weight_kg, item.reps, item.rpe, item.kind) for item in sets
    ]
    prescribed_sets = prescribed.sets if prescribed else []
    working_sets = [item for item in prescribed_sets if item.kind is SetKind.WORKING]
    if not working_sets:
        return progression.suggest_unplanned_progression(
            last_sets,
            load_type=performance.load_type,
            is_isolation=performance.is_isolation,
            unit=unit,
        )
    first_set = working_sets[0]
    if first_set.type is SetType.TIMED:
        return None
    return progression.suggest_progression(
        last_sets,
        rep_range=first_set.rep_range or (first_set.reps or 0, first_set.reps or 0),
        prescribed_set_count=len(working_sets),
        load_type=performance.load_type,
        is_isolation=performance.is_isolation,
        unit=unit,
    )
