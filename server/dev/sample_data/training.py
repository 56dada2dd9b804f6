"""A published program and a history of sessions for a sample athlete."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kasrat.access.programs import ProgramTarget
from kasrat.catalog.exercise_catalog import CatalogExercise, load_exercise_catalog
from kasrat.clock import get_today
from kasrat.domain.enums import Equipment, LoadType, MovementPattern, SetKind
from kasrat.domain.log_files.parsed_log import ParsedSet
from kasrat.domain.simulated_training import simulate_sets
from kasrat.models.base import db
from kasrat.models.program import PlannedWorkout
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.programs import ProgramContent
from kasrat.services.bulk_sessions import BulkEntry, BulkSession, insert_sessions
from kasrat.services.program_drafts import add_draft
from kasrat.services.program_publishing import publish_draft
from kasrat.services.session_activity import rewrite_session_activity
from kasrat.services.starter_plans import build_starter_content

EXERCISE_BY_ID = {exercise.id: exercise for exercise in load_exercise_catalog()}
ONE_REP_MAX_KG_BY_PATTERN = {
    MovementPattern.HINGE: 135,
    MovementPattern.SQUAT: 115,
    MovementPattern.HORIZONTAL_PUSH: 82,
    MovementPattern.HORIZONTAL_PULL: 78,
    MovementPattern.VERTICAL_PULL: 75,
    MovementPattern.LUNGE: 60,
    MovementPattern.VERTICAL_PUSH: 50,
}
DEFAULT_ONE_REP_MAX_KG = 45
DUMBBELL_LOAD_SHARE = Decimal("0.4")
WEEKDAY_OFFSETS_BY_DAY_COUNT = {3: (0, 2, 4), 4: (0, 1, 3, 4), 6: (0, 1, 2, 3, 4, 5)}


@dataclass(frozen=True)
class TrainingProfile:
    starter_plan_id: str
    program_weeks_elapsed: int
    history_week_count: int
    strength_factor: Decimal = Decimal(1)
    # Every nth workout of the program is skipped, and the others lose their last exercise.
    skip_interval: int | None = None
    has_percent_loads: bool = True


def add_training(target: ProgramTarget, profile: TrainingProfile) -> None:
    """Log earlier weeks without a program, publish one that has a workout today, and follow it."""
    athlete = target.settings_user
    today = get_today(athlete.time_zone)
    content = build_content(profile)
    day_count = sum(day.week == 1 for day in content.days)
    weekdays = [
        (today.weekday() + offset) % 7 + 1 for offset in WEEKDAY_OFFSETS_BY_DAY_COUNT[day_count]
    ]
    start_date = today - timedelta(weeks=profile.program_weeks_elapsed)
    simulator = SessionSimulator(profile.strength_factor, today, ZoneInfo(athlete.time_zone))

    earlier_week_count = profile.history_week_count - profile.program_weeks_elapsed
    earlier_sessions = [
        simulator.build_session(
            day.title, start_date - timedelta(weeks=weeks_before, days=-offset), day.exercises
        )
        for weeks_before in range(1, earlier_week_count + 1)
        for day, offset in zip(content.days, WEEKDAY_OFFSETS_BY_DAY_COUNT[day_count], strict=False)
    ]
    insert_sessions(athlete, earlier_sessions)

    program = publish_draft(add_draft(target, content), target, start_date, weekdays)
    workouts = db.session.scalars(
        select(PlannedWorkout)
        .where(PlannedWorkout.program_id == program.id, PlannedWorkout.due_date < today)
        .order_by(PlannedWorkout.due_date)
    )
    planned_sessions = [
        simulator.build_planned_session(workout, is_shortened=profile.skip_interval is not None)
        for number, workout in enumerate(workouts, start=1)
        if profile.skip_interval is None or number % profile.skip_interval
    ]
    insert_sessions(athlete, planned_sessions)
    rewrite_session_activity(target.client, since=simulator.get_start_time(start_date, hour=0))


def build_content(profile: TrainingProfile) -> ProgramContent:
    content = build_starter_content(profile.starter_plan_id)
    if not profile.has_percent_loads:
        for day in content.days:
            for exercise in day.exercises:
                for prescribed_set in exercise.sets:
                    prescribed_set.pct_1rm = None
    return content


@dataclass(frozen=True)
class SessionSimulator:
    strength_factor: Decimal
    today: date
    zone: ZoneInfo

    def get_start_time(self, day: date, hour: int) -> datetime:
        return datetime.combine(day, time(hour), self.zone)

    def build_session(
        self, title: str, day: date, exercises: list[PrescribedExercise]
    ) -> BulkSession:
        started_at = self.get_start_time(day, hour=6 + int(self.strength_factor * 100) % 13)
        weeks_ago = (self.today - day).days // 7
        entries = [
            BulkEntry(exercise.id, exercise.exercise_id, self.build_sets(exercise, weeks_ago))
            for exercise in exercises
        ]
        duration = timedelta(minutes=48 + day.day % 14)
        return BulkSession(title, started_at, started_at + duration, entries)

    def build_planned_session(self, workout: PlannedWorkout, is_shortened: bool) -> BulkSession:
        exercises = [PrescribedExercise.model_validate(entry) for entry in workout.exercises]
        return replace(
            self.build_session(
                workout.title, workout.due_date, exercises[:-1] if is_shortened else exercises
            ),
            prescription=workout.exercises,
            prescribed_set_count=workout.working_set_count,
            planned_workout_id=workout.id,
        )

    def build_sets(self, prescribed: PrescribedExercise, weeks_ago: int) -> list[ParsedSet]:
        first_set, set_count = prescribed.sets[0], len(prescribed.sets)
        if first_set.seconds:
            return [ParsedSet(SetKind.WORKING, Decimal(0), 0, first_set.seconds, None)] * set_count
        top_reps = first_set.rep_range[1] if first_set.rep_range else first_set.reps or 1
        one_rep_max_kg = estimate_one_rep_max_kg(EXERCISE_BY_ID[prescribed.exercise_id])
        return simulate_sets(one_rep_max_kg * self.strength_factor, weeks_ago, top_reps, set_count)


def estimate_one_rep_max_kg(exercise: CatalogExercise) -> Decimal:
    if exercise.load_type is not LoadType.WEIGHT:
        return Decimal(0)
    kg = Decimal(ONE_REP_MAX_KG_BY_PATTERN.get(exercise.movement_pattern, DEFAULT_ONE_REP_MAX_KG))
    return kg * DUMBBELL_LOAD_SHARE if exercise.equipment is Equipment.DUMBBELL else kg
