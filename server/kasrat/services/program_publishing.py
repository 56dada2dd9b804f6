"""Publishing and archiving a program."""

from collections.abc import Collection, Sequence
from datetime import date
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kasrat.access.clients import find_active_client, get_writable_client_for_coach
from kasrat.access.exercises import grant_exercises
from kasrat.access.programs import ProgramTarget, lock_visible_program, lock_writable_program
from kasrat.clock import get_now, get_today
from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.domain.program_calendar import DEFAULT_WEEKDAYS_BY_DAY_COUNT
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.programs import PublishProgramRequest
from kasrat.services.health_screen import get_unflagged_intake
from kasrat.services.live_updates import emit_change
from kasrat.services.planned_workouts import delete_upcoming_workouts, schedule_workouts
from kasrat.services.program_content import (
    read_program_content,
    resolve_content,
    write_program_content,
)
from kasrat.services.program_drafts import (
    build_stale_version_error,
    require_draft,
    require_live_program,
)
from kasrat.services.program_replacement import (
    continue_program,
    end_program,
    list_live_programs,
    replace_programs,
)
from kasrat.services.push import send_push
from kasrat.services.streaks import lower_current_week_target

ATHLETE_TOPICS = ["programs", "today", "exercises"]


def publish_program(owner: User, program_id: UUID, request: PublishProgramRequest) -> Program:
    draft, target = lock_writable_program(owner, program_id)
    if draft.is_live:
        return draft
    require_draft(draft)
    if request.version not in (None, draft.version):
        raise build_stale_version_error(draft, request.version or 0)
    if draft.source is ProgramSource.AI and not target.is_template:
        get_unflagged_intake(target.athlete.id if target.athlete else None)

    program = publish_draft(draft, target, request.start_date, request.weekdays)
    db.session.commit()
    if target.client and target.athlete:
        heading = "Your plan was updated" if draft.revision_of_id else "Your new plan is ready"
        send_push(target.athlete.id, heading, f"{owner.display_name} sent you {program.title}")
        emit_change(target.athlete.id, ATHLETE_TOPICS)
    return program


def publish_draft(
    draft: Program,
    target: ProgramTarget,
    start_date: date | None = None,
    weekdays: Collection[int] | None = None,
) -> Program:
    """Fix the loads and schedule the workouts, without a commit or a notification.

    A revision is merged into the program that it revises, which is the return value.
    """
    time_zone = target.settings_user.time_zone
    today = get_today(time_zone)
    start_date = start_date or draft.start_date or today
    weekdays = _choose_weekdays(draft, weekdays)
    content = read_program_content(draft)
    exercises = resolve_content(content, target)

    live_programs = _lock_live_programs(target.athlete, draft.client_id)
    if draft.revision_of_id:
        program = db.session.get_one(Program, draft.revision_of_id)
        require_live_program(program)
        db.session.delete(draft)
        delete_upcoming_workouts(program, today)
    else:
        program = draft
        if target.client is None:
            _require_no_current_coach(live_programs, target.owner)
    other_programs = [item for item in live_programs if item is not program]
    next_program = other_programs[0] if program.active_until else None
    if next_program is None:
        replace_programs(other_programs, start_date, time_zone)
        program.status = ProgramStatus.PUBLISHED
    write_program_content(program, content)
    program.start_date = start_date
    program.weekdays = weekdays
    program.published_at = get_now()
    program.version += 1
    first_due_date = start_date if program is draft else today
    schedule_workouts(
        program, content, start_date=start_date, weekdays=weekdays, first_due_date=first_due_date
    )
    if next_program:
        continue_program(program, next_program.start_date, time_zone)
    if target.athlete:
        grant_exercises(target.athlete.id, exercises)
        lower_current_week_target(target.athlete)
    return program


def archive_program(viewer: User, program_id: UUID) -> Program:
    """End a published program, as its author or as an athlete whose coach has left."""
    program = lock_visible_program(viewer, program_id)
    if program.status is ProgramStatus.DRAFT:
        raise ApiError(HTTPStatus.CONFLICT, "program_not_published", "status must be published")
    if program.owner_id != viewer.id:
        _require_no_current_coach([program], viewer)
    elif program.client_id:
        get_writable_client_for_coach(viewer, program.client_id)

    athlete = db.session.get(User, program.athlete_id) if program.athlete_id else None
    time_zone = (athlete or viewer).time_zone
    live_programs = _lock_live_programs(athlete, program.client_id)
    end_program(program, get_today(time_zone))
    # Cancelling a program that is yet to start lets the active one run to its end.
    if live_programs[1:] == [program]:
        continue_program(live_programs[0], until=None, time_zone=time_zone)
    if athlete:
        lower_current_week_target(athlete)
    db.session.commit()
    if athlete and athlete.id != viewer.id:
        emit_change(athlete.id, ATHLETE_TOPICS)
    return program


def _choose_weekdays(draft: Program, requested_weekdays: Collection[int] | None) -> list[int]:
    if draft.is_template:
        raise ApiError(HTTPStatus.CONFLICT, "program_is_template", "a template cannot be published")
    if draft.days_per_week == 0:
        raise ApiError(HTTPStatus.CONFLICT, "program_empty", "at least one exercise is required")
    if requested_weekdays is None:
        is_reusable = len(draft.weekdays) >= draft.days_per_week
        default_weekdays = DEFAULT_WEEKDAYS_BY_DAY_COUNT[draft.days_per_week]
        return list(draft.weekdays if is_reusable else default_weekdays)
    weekdays = sorted(set(requested_weekdays))
    if len(weekdays) < draft.days_per_week:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "too_few_weekdays",
            f"weekdays must have at least {draft.days_per_week} values, got {len(weekdays)}",
        )
    return weekdays


def _lock_live_programs(athlete: User | None, client_id: UUID | None) -> Sequence[Program]:
    """Return the live programs of athlete, or of an invited client, and serialize their changes."""
    if athlete:
        lock_statement = select(User.id).where(User.id == athlete.id)
        is_same_trainee = Program.athlete_id == athlete.id
    else:
        lock_statement = select(Client.id).where(Client.id == client_id)
        is_same_trainee = Program.client_id == client_id
    db.session.execute(lock_statement.with_for_update(key_share=True))
    return list_live_programs(is_same_trainee)


def _require_no_current_coach(programs: Sequence[Program], athlete: User) -> None:
    client = find_active_client(athlete.id)
    if client and any(program.client_id == client.id for program in programs):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "coach_program_active",
            "only the current coach may end or replace their published program",
        )
