"""Drafts a program with the model, and saves it as a draft."""

import logging
from decimal import Decimal
from http import HTTPStatus
from uuid import UUID, uuid4

from kasrat.access.clients import get_writable_client_for_coach, require_trainer
from kasrat.access.programs import ProgramTarget
from kasrat.access.users import lock_user
from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.clock import get_today
from kasrat.domain.dates import calculate_age
from kasrat.domain.drafting.brief import DraftBrief, redact_identity
from kasrat.domain.drafting.expansion import expand_day
from kasrat.domain.drafting.fitting import fit_template
from kasrat.domain.drafting.pool import filter_pool
from kasrat.domain.drafting.reply import InvalidReplyError, parse_reply
from kasrat.domain.drafting.requests import DraftRequestStatus
from kasrat.domain.drafting.template import DraftExercise, DraftTemplate
from kasrat.domain.enums import ProgramSource
from kasrat.errors import ApiError, NotFoundError
from kasrat.gateways.draft_model import DraftModelError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.drafts import ProgramDraftRequest
from kasrat.schemas.prescription import PrescribedExercise, PrescribedSet, ProgramDay
from kasrat.schemas.programs import ProgramContent
from kasrat.services.draft_rationale import add_draft_report
from kasrat.services.draft_requests import (
    add_draft_request,
    get_draft_model,
    get_draftable_intake,
    set_request_status,
)
from kasrat.services.live_updates import emit_change
from kasrat.services.one_rep_maxes import resolve_one_rep_maxes
from kasrat.services.program_drafts import add_draft

logger = logging.getLogger(__name__)


def draft_program(coach: User, request: ProgramDraftRequest) -> UUID:
    """Return the id of the saved draft. A repeated request.id returns the earlier one."""
    require_trainer(coach)
    # The lock makes the id, pending-request and quota checks atomic.
    lock_user(coach)
    client = get_writable_client_for_coach(coach, request.client_id)
    program_id = request.id or uuid4()
    if program := db.session.get(Program, program_id):
        if program.client_id != client.id:
            raise NotFoundError("program")
        return program_id

    brief = _build_brief(client, request)
    model = get_draft_model()
    request_id = add_draft_request(coach, client, program_id)
    # The commit returns the connection to the pool for the duration of the model call.
    db.session.commit()

    coach_id = coach.id
    status = DraftRequestStatus.FAILED
    try:
        _add_program(coach, request, program_id, reply=model.request_draft(brief))
        status = DraftRequestStatus.COMPLETED
    except (DraftModelError, InvalidReplyError) as error:
        logger.warning("draft request %s failed: %s", request_id, error)
        raise ApiError(HTTPStatus.BAD_GATEWAY, "draft_failed", str(error)) from error
    finally:
        if status is DraftRequestStatus.FAILED:
            db.session.rollback()
        set_request_status(request_id, status)
        db.session.commit()
        emit_change(coach_id, ["drafts", "programs"])
    return program_id


def _add_program(coach: User, request: ProgramDraftRequest, program_id: UUID, reply: str) -> None:
    # The intake, the link and the tier may all have changed during the model call.
    db.session.expire_all()
    lock_user(coach)
    client = get_writable_client_for_coach(coach, request.client_id)
    brief = _build_brief(client, request)
    template = fit_template(parse_reply(reply, brief), brief)
    add_draft(
        ProgramTarget(coach, client, client.user),
        _build_content(template, brief.week_count),
        program_id=program_id,
        source=ProgramSource.AI,
        rationale=template.rationale,
    )
    add_draft_report(program_id, template, brief)


def _build_brief(client: Client, request: ProgramDraftRequest) -> DraftBrief:
    intake = get_draftable_intake(client.user_id)
    athlete = intake.user
    names = (client.name, athlete.display_name, client.coach.display_name)
    return DraftBrief(
        goal=intake.goal,
        experience=intake.experience,
        days_per_week=intake.days_per_week,
        session_minutes=intake.session_minutes,
        equipment=tuple(intake.equipment),
        injury_areas=tuple(intake.injury_areas),
        injuries=redact_identity(intake.injuries, names),
        sex=intake.sex,
        age_years=(
            calculate_age(athlete.birth_date, get_today(athlete.time_zone))
            if athlete.birth_date
            else None
        ),
        height_cm=intake.height_cm,
        weight_kg=intake.weight_kg,
        week_count=request.weeks,
        instructions=redact_identity(request.instructions, names),
        pool=filter_pool(load_exercise_catalog(), intake.equipment, intake.injury_areas),
        one_rep_max_exercise_ids=frozenset(resolve_one_rep_maxes(athlete)),
    )


def _build_content(template: DraftTemplate, week_count: int) -> ProgramContent:
    """A day and a row keep their id in every week, which the builder's all-week edits match on."""
    days = [
        ProgramDay(
            id=f"day-{day_number}",
            week=week,
            title=day.title,
            exercises=[
                _build_row(f"day-{day_number}-row-{row_number}", exercise)
                for row_number, exercise in enumerate(day.exercises, start=1)
            ],
        )
        for day_number, template_day in enumerate(template.days, start=1)
        for week, day in enumerate(expand_day(template_day, template.progression, week_count), 1)
    ]
    days.sort(key=lambda day: day.week)
    return ProgramContent(title=template.title, weeks=week_count, days=days)


def _build_row(row_id: str, exercise: DraftExercise) -> PrescribedExercise:
    target = exercise.target
    percent = target.intensity_percent
    prescribed_set = PrescribedSet(
        type=target.type,
        reps=target.reps,
        rep_range=None if target.reps else target.rep_range,
        seconds=target.seconds,
        pct_1rm=Decimal(percent) / 100 if percent else None,
        tempo=target.tempo,
        rest_sec=target.rest_sec,
        note=exercise.note,
    )
    sets = [prescribed_set.model_copy() for _ in range(exercise.set_count)]
    return PrescribedExercise(id=row_id, exercise_id=exercise.exercise_id, sets=sets)
