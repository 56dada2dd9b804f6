"""Planned workouts on chosen dates, in a published program that is not built from days."""

from kasrat.clock import get_now, get_today
from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.models.program import PlannedWorkout, Program
from kasrat.schemas.prescription import PrescribedExercise, PrescribedSet
from tests.support.coaching_factories import get_past_date
from tests.support.factories import save_row


def build_program(athlete, client, **columns):
    defaults = {
        "owner_id": client.coach_id if client else athlete.id,
        "client_id": client.id if client else None,
        "athlete_id": athlete.id,
        "title": "Strength base",
        "weeks": 8,
        "days": [],
        "status": ProgramStatus.PUBLISHED,
        "source": ProgramSource.MANUAL,
        "start_date": get_today(athlete.time_zone),
        "weekdays": [1, 3, 5],
        "published_at": get_now(),
    }
    return Program(**defaults | columns)


def create_planned_workout(athlete, client=None, program=None, **columns):
    """Return 3 sets of 8-10 bench presses, due today. With client, their coach prescribed them."""
    entry = PrescribedExercise(
        id="entry-1", exercise_id="bench-press", sets=[PrescribedSet(rep_range=(8, 10))] * 3
    )
    defaults = {
        "program": program or build_program(athlete, client),
        "athlete_id": athlete.id,
        "day_id": "day-1",
        "week": 1,
        "due_date": get_today(athlete.time_zone),
        "title": "Push A",
        "working_set_count": 3,
        "exercises": [entry.dump_document()],
    }
    return save_row(PlannedWorkout(**defaults | columns))


def create_due_workouts(client, days_ago_values, **program_columns):
    """Publish a program with one 10-set workout on each of the given past dates."""
    defaults = {"start_date": get_past_date(max(days_ago_values))}
    program = build_program(client.user, client, **defaults | program_columns)
    return [
        create_planned_workout(
            client.user, program=program, due_date=get_past_date(days_ago), working_set_count=10
        )
        for days_ago in days_ago_values
    ]
