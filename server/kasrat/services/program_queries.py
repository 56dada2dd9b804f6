"""Reads of programs. None of them parses a program's document."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Text, and_, case, cast, func, literal, select
from sqlalchemy.orm import aliased

from kasrat.access.clients import get_client_for_coach, get_read_only_client_ids
from kasrat.access.programs import build_program_visibility_filter, get_visible_program
from kasrat.access.sessions import SESSION_RECORDED_AT
from kasrat.clock import get_today
from kasrat.domain.enums import ClientStatus, ProgramStatus, SessionStatus
from kasrat.domain.program_calendar import calculate_current_week
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import IS_LIVE_PROGRAM, PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.programs import (
    ProgramHeaderResponse,
    ProgramListQuery,
    ProgramListResponse,
    ProgramListScope,
    ProgramSummaryResponse,
    ProgramWorkoutListResponse,
    ProgramWorkoutResponse,
    SerializedProgramResponse,
)

MAX_LISTED_PROGRAM_COUNT = 200

Athlete = aliased(User, name="athlete")
Owner = aliased(User, name="owner")
STATUS = case(
    (IS_LIVE_PROGRAM, literal(ProgramStatus.PUBLISHED, Program.status.type)), else_=Program.status
)
LIVE_START_DATE = case((IS_LIVE_PROGRAM, Program.start_date))
SUMMARY_COLUMNS = [
    STATUS.label("status") if column.name == "status" else column
    for column in Program.__table__.c
    if column.name in ProgramSummaryResponse.model_fields
]
SUMMARY_STATEMENT: Select[*tuple[Any, ...]] = (
    select(
        *SUMMARY_COLUMNS,
        Client.name.label("client_name"),
        Owner.display_name.label("coach_name"),
        Athlete.time_zone,
    )
    .select_from(Program)
    .outerjoin(Client, Client.id == Program.client_id)
    .outerjoin(Owner, Owner.id == Program.owner_id)
    .outerjoin(Athlete, Athlete.id == Program.athlete_id)
)
DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    Program.pct_cap,
    Program.rationale,
    Athlete.units,
    Client.status.label("client_status"),
    cast(Program.days, Text).label("days_json"),
)


def list_programs(viewer: User, query: ProgramListQuery) -> ProgramListResponse:
    # A revision that was opened and never saved equals its program.
    is_unsaved_revision = and_(Program.revision_of_id.is_not(None), Program.version == 1)
    rows = db.session.execute(
        SUMMARY_STATEMENT.where(_build_scope_filter(viewer, query), ~is_unsaved_revision)
        .order_by(LIVE_START_DATE.nulls_last(), Program.updated_at.desc())
        .limit(MAX_LISTED_PROGRAM_COUNT)
    )
    items = [ProgramSummaryResponse.model_validate(_build_summary(viewer, row)) for row in rows]
    return ProgramListResponse(items=items)


def get_program(viewer: User, program_id: UUID) -> SerializedProgramResponse:
    row = db.session.execute(
        DETAIL_STATEMENT.where(Program.id == program_id, build_program_visibility_filter(viewer))
    ).one_or_none()
    if row is None:
        raise NotFoundError("program")

    is_owner = row.owner_id == viewer.id
    is_coach_present = row.client_status in (ClientStatus.INVITED, ClientStatus.ACTIVE)
    is_writable = is_owner and (
        row.client_id is None
        or (is_coach_present and row.client_id not in get_read_only_client_ids(viewer))
    )
    is_archivable = is_writable if is_owner else not is_coach_present
    header = ProgramHeaderResponse.model_validate(
        _build_summary(viewer, row)
        | {
            "rationale": row.rationale if is_owner else None,
            "unit": row.units or viewer.units,
            "can_edit": is_writable and row.status is not ProgramStatus.ARCHIVED,
            "can_archive": is_archivable and row.status is ProgramStatus.PUBLISHED,
        }
    )
    return SerializedProgramResponse.assemble(header, row.days_json)


def list_program_workouts(viewer: User, program_id: UUID) -> ProgramWorkoutListResponse:
    program = get_visible_program(viewer, program_id)
    is_finished = and_(
        WorkoutSession.planned_workout_id == PlannedWorkout.id,
        WorkoutSession.status == SessionStatus.FINISHED,
    )
    if program.client_id and program.athlete_id != viewer.id:
        archived_at = select(Client.archived_at).where(Client.id == program.client_id)
        visible_until = func.coalesce(archived_at.scalar_subquery(), SESSION_RECORDED_AT)
        is_finished = and_(is_finished, visible_until >= SESSION_RECORDED_AT)
    rows = db.session.execute(
        select(
            PlannedWorkout.id,
            PlannedWorkout.week,
            PlannedWorkout.day_id,
            PlannedWorkout.due_date,
            select(WorkoutSession.id)
            .where(is_finished)
            .limit(1)
            .scalar_subquery()
            .label("finished_session_id"),
        )
        .join(Program)
        .where(Program.id == program.id, PlannedWorkout.due_date >= Program.start_date)
        .order_by(PlannedWorkout.due_date)
    )
    return ProgramWorkoutListResponse(items=list(map(ProgramWorkoutResponse.model_validate, rows)))


def _build_scope_filter(viewer: User, query: ProgramListQuery) -> ColumnElement[bool]:
    if query.client_id:
        return Program.client_id == get_client_for_coach(viewer, query.client_id).id
    if query.scope is ProgramListScope.PERSONAL:
        return and_(Program.athlete_id == viewer.id, build_program_visibility_filter(viewer))
    if query.scope is ProgramListScope.TEMPLATES:
        return and_(Program.owner_id == viewer.id, Program.is_template)
    return and_(Program.owner_id == viewer.id, Program.client_id.is_not(None))


def _build_summary(viewer: User, row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    is_owner = row.owner_id == viewer.id
    today = get_today(row.time_zone or viewer.time_zone)
    return row._asdict() | {
        "client_name": row.client_name if is_owner else None,
        "coach_name": None if is_owner else row.coach_name,
        "current_week": calculate_current_week(row.start_date, today) if row.start_date else None,
    }
