"""Assigns the programs that were built for an invited or managed client to their account."""

from sqlalchemy import select, update
from sqlalchemy.orm import undefer

from kasrat.access.exercises import find_visible_exercises, grant_exercises
from kasrat.domain.enums import ProgramStatus
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.services.program_replacement import list_live_programs, replace_programs


def assign_client_programs(client: Client, athlete: User) -> None:
    """Make athlete the trainee of client's programs, without a commit."""
    programs = db.session.scalars(
        select(Program).where(Program.client_id == client.id).options(undefer(Program.days))
    ).all()
    start_dates = [item.start_date for item in programs if item.is_live and item.start_date]
    if start_dates:
        own_programs = list_live_programs(
            Program.athlete_id == athlete.id, Program.client_id.is_distinct_from(client.id)
        )
        replace_programs(own_programs, min(start_dates), athlete.time_zone)

    exercise_ids = {
        row["exerciseId"]
        for program in programs
        if program.status is not ProgramStatus.DRAFT
        for day in program.days
        for row in day["exercises"]
    }
    grant_exercises(athlete.id, find_visible_exercises([client.coach_id], exercise_ids).values())
    for program in programs:
        program.athlete_id = athlete.id
    db.session.execute(
        update(PlannedWorkout)
        .where(PlannedWorkout.program_id.in_([program.id for program in programs]))
        .values(athlete_id=athlete.id)
    )
