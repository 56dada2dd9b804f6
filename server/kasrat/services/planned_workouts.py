"""Keeps a program's planned workouts in step with its published content."""

from collections.abc import Collection
from datetime import date
from uuid import uuid4

from sqlalchemy import delete, exists, select

from kasrat.domain.program_calendar import list_due_dates
from kasrat.domain.program_stats import count_working_sets
from kasrat.models.base import db
from kasrat.models.bulk_insert import insert_rows
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.programs import ProgramContent
from kasrat.services.program_content import group_training_days


def delete_upcoming_workouts(program: Program, today: date) -> None:
    """Delete the workouts that are neither past nor started."""
    is_started = exists().where(WorkoutSession.planned_workout_id == PlannedWorkout.id)
    db.session.execute(
        delete(PlannedWorkout)
        .where(PlannedWorkout.program_id == program.id, PlannedWorkout.due_date >= today)
        .where(~is_started)
        .execution_options(synchronize_session=False)
    )


def schedule_workouts(
    program: Program,
    content: ProgramContent,
    *,
    start_date: date,
    weekdays: Collection[int],
    first_due_date: date,
) -> None:
    """Add a workout for each day that is due on or after first_due_date and has none yet.

    A workout before start_date belongs to an earlier run of the program and does not count.
    """
    scheduled_days = set(
        db.session.execute(
            select(PlannedWorkout.week, PlannedWorkout.day_id).where(
                PlannedWorkout.program_id == program.id, PlannedWorkout.due_date >= start_date
            )
        )
    )
    rows = [
        {
            "id": uuid4(),
            "program_id": program.id,
            "athlete_id": program.athlete_id,
            "day_id": day.id,
            "week": week,
            "due_date": due_date,
            "title": day.title,
            "working_set_count": count_working_sets(day.exercises),
            "exercises": day.exercises,
        }
        for week, days in group_training_days(content).items()
        for day, due_date in zip(days, list_due_dates(start_date, weekdays, week), strict=False)
        if due_date >= first_due_date and (week, day.id) not in scheduled_days
    ]
    insert_rows(PlannedWorkout, rows)
