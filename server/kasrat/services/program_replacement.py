"""Ends a program, now or when the next one starts. The caller commits.

An athlete has one program that has started, and at most one that follows it.
"""

from collections.abc import Sequence
from datetime import date, time

from sqlalchemy import ColumnElement, delete, select

from kasrat.clock import get_now, get_today
from kasrat.domain.enums import ProgramStatus
from kasrat.domain.program_calendar import calculate_current_week
from kasrat.domain.recurrence import get_instant
from kasrat.models.base import db
from kasrat.models.program import IS_LIVE_PROGRAM, Program
from kasrat.services.planned_workouts import delete_upcoming_workouts, schedule_workouts
from kasrat.services.program_content import read_program_content


def list_live_programs(*conditions: ColumnElement[bool]) -> Sequence[Program]:
    """Return the matching programs that are active or yet to start, the active one first."""
    return db.session.scalars(
        select(Program)
        .where(IS_LIVE_PROGRAM, *conditions)
        .order_by(Program.active_until.nulls_last())
        .execution_options(populate_existing=True)
    ).all()


def replace_programs(programs: Sequence[Program], start_date: date, time_zone: str) -> None:
    """End programs for one that starts on start_date. A running program continues until then.

    programs is in the order of `list_live_programs`.
    """
    today = get_today(time_zone)
    # After a time zone change, the next program can start before the first one's active_until.
    running_programs = [
        program
        for program in programs
        if 1 <= calculate_current_week(program.start_date or today, today) <= program.weeks
    ]
    for program in programs:
        if start_date > today and running_programs and program is running_programs[-1]:
            continue_program(program, start_date, time_zone)
        else:
            end_program(program, today)


def continue_program(program: Program, until: date | None, time_zone: str) -> None:
    """Keep program active on the dates before until, or to its end when until is None."""
    today = get_today(time_zone)
    program.status = ProgramStatus.ARCHIVED if until else ProgramStatus.PUBLISHED
    program.active_until = get_instant(until, time.min, time_zone) if until else None
    # This restores the workouts that an earlier value of until removed.
    schedule_workouts(
        program,
        read_program_content(program),
        start_date=program.start_date or today,
        weekdays=program.weekdays,
        first_due_date=today,
    )
    if until:
        delete_upcoming_workouts(program, until)


def end_program(program: Program, today: date) -> None:
    """Archive program now. Its past and started workouts stay."""
    delete_upcoming_workouts(program, today)
    db.session.execute(delete(Program).where(Program.revision_of_id == program.id))
    program.status = ProgramStatus.ARCHIVED
    program.active_until = None
    program.updated_at = get_now()
    db.session.flush()
