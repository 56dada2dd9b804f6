"""Works out what importing a log file would add, without writing anything."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kasrat.access.exercises import build_visibility_filter
from kasrat.blocking import run_blocking
from kasrat.clock import get_now
from kasrat.domain.dates import get_local_date
from kasrat.domain.limits import MAX_IMPORT_EXERCISE_COUNT
from kasrat.domain.log_files.errors import LogFileError
from kasrat.domain.log_files.exercise_matching import ExerciseMatcher, LibraryExercise, NewExercise
from kasrat.domain.log_files.parsed_log import ParsedExercise, ParsedLog, ParsedSet, ParsedWorkout
from kasrat.domain.log_files.parser import parse_log
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.imports import (
    ExerciseMatchResponse,
    ImportPreviewResponse,
    ImportRequest,
    SkippedRowResponse,
)

MAX_LISTED_SKIPPED_ROW_COUNT = 200


@dataclass(frozen=True)
class ExerciseMatch:
    target: LibraryExercise | NewExercise
    set_count: int


@dataclass(frozen=True)
class ImportPlan:
    log: ParsedLog
    new_workouts: list[ParsedWorkout]
    matches: dict[ParsedExercise, ExerciseMatch]


def preview_import(user: User, request: ImportRequest) -> ImportPreviewResponse:
    return build_preview_response(user, plan_import(user, parse_upload(user, request), request))


def parse_upload(user: User, request: ImportRequest) -> ParsedLog:
    content, time_zone, now = request.file.read(), user.time_zone, get_now()
    try:
        return run_blocking(
            lambda: parse_log(
                content,
                time_zone=time_zone,
                now=now,
                unit=request.unit,
                date_order=request.date_order,
            )
        )
    except LogFileError as error:
        status = HTTPStatus.UNPROCESSABLE_ENTITY
        raise ApiError(status, error.code, str(error), error.values) from error


def plan_import(user: User, log: ParsedLog, request: ImportRequest) -> ImportPlan:
    start_times = db.session.scalars(select(WorkoutSession.started_at).filter_by(user_id=user.id))
    logged_minutes = set(map(truncate_to_minute, start_times))
    new_workouts = [
        workout
        for workout in log.workouts
        if truncate_to_minute(workout.started_at) not in logged_minutes
    ]
    matches = match_exercises(user.id, new_workouts, request.exercise_matches or {})
    return ImportPlan(log, new_workouts, matches)


def truncate_to_minute(instant: datetime) -> datetime:
    """A spreadsheet drops the seconds when it saves a file, which is still the same workout."""
    return instant.replace(second=0, microsecond=0)


def match_exercises(
    user_id: UUID, workouts: list[ParsedWorkout], chosen_ids: dict[str, str | None]
) -> dict[ParsedExercise, ExerciseMatch]:
    sets_by_exercise: dict[ParsedExercise, list[ParsedSet]] = defaultdict(list)
    for workout in workouts:
        for entry in workout.entries:
            sets_by_exercise[entry.exercise].extend(entry.sets)
    if len(sets_by_exercise) > MAX_IMPORT_EXERCISE_COUNT:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "import_too_many_exercises",
            f"the file must name at most {MAX_IMPORT_EXERCISE_COUNT} exercises",
        )

    library = db.session.scalars(
        select(Exercise)
        .where(build_visibility_filter([user_id]), Exercise.deleted_at.is_(None))
        .order_by(Exercise.id)
    ).all()
    library_by_id = {exercise.id: exercise for exercise in library}
    if any(chosen_id not in library_by_id for chosen_id in filter(None, chosen_ids.values())):
        raise NotFoundError("exercise")
    matcher = ExerciseMatcher(library)

    matches = {}
    for exercise, sets in sets_by_exercise.items():
        target: LibraryExercise | None
        if exercise.name not in chosen_ids:
            target = matcher.find_match(exercise)
        elif chosen_id := chosen_ids[exercise.name]:
            target = library_by_id[chosen_id]
        else:
            target = matcher.find_custom_match(exercise)
        matches[exercise] = ExerciseMatch(
            target or matcher.describe_new_exercise(exercise, sets), len(sets)
        )
    return matches


def build_preview_response(user: User, plan: ImportPlan) -> ImportPreviewResponse:
    dates = [get_local_date(workout.started_at, user.time_zone) for workout in plan.new_workouts]
    exercises = [
        ExerciseMatchResponse(
            name=exercise.name,
            set_count=match.set_count,
            exercise_id=None if isinstance(match.target, NewExercise) else match.target.id,
            exercise_name=match.target.name,
            primary_muscle=match.target.primary_muscle,
        )
        for exercise, match in plan.matches.items()
    ]
    skipped_rows = plan.log.skipped_rows
    return ImportPreviewResponse(
        workout_count=len(plan.new_workouts),
        set_count=sum(workout.set_count for workout in plan.new_workouts),
        duplicate_workout_count=len(plan.log.workouts) - len(plan.new_workouts),
        first_date=min(dates, default=None),
        last_date=max(dates, default=None),
        is_unit_required=plan.log.is_unit_missing and bool(plan.new_workouts),
        exercises=sorted(
            exercises, key=lambda item: (item.exercise_id is not None, -item.set_count)
        ),
        skipped_row_count=len(skipped_rows),
        skipped_rows=[
            SkippedRowResponse.model_validate(row)
            for row in skipped_rows[:MAX_LISTED_SKIPPED_ROW_COUNT]
        ],
    )
