"""Reading an athlete's sessions."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from kasrat.access.athletes import AthleteAccess, get_athlete_access, get_athlete_history_access
from kasrat.access.sessions import build_history_filter, get_session_for_viewer
from kasrat.domain.enums import ClientStatus, SessionStatus
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.session_history import (
    SessionHistoryItem,
    SessionHistoryQuery,
    SessionHistoryResponse,
)
from kasrat.schemas.sessions import OpenSessionListResponse, WorkoutSessionResponse
from kasrat.services.former_coach_records import calculate_visible_records
from kasrat.services.pagination import load_page
from kasrat.services.session_responses import build_session_response


def get_session(viewer: User, session_id: UUID) -> WorkoutSessionResponse:
    return build_session_response(*get_session_for_viewer(viewer, session_id))


def list_open_sessions(viewer: User) -> OpenSessionListResponse:
    """Return the viewer's own open session and those that they started for current clients."""
    client_user_ids = select(Client.user_id).filter_by(
        coach_id=viewer.id, status=ClientStatus.ACTIVE
    )
    sessions = db.session.scalars(
        select(WorkoutSession)
        .where(
            WorkoutSession.status == SessionStatus.IN_PROGRESS,
            or_(
                WorkoutSession.user_id == viewer.id,
                and_(
                    WorkoutSession.logged_by_id == viewer.id,
                    WorkoutSession.user_id.in_(client_user_ids),
                ),
            ),
        )
        .order_by(WorkoutSession.started_at)
    ).all()
    return OpenSessionListResponse(
        items=[
            build_session_response(session, get_athlete_access(viewer, session.user_id))
            for session in sessions
        ]
    )


def list_sessions(
    viewer: User, user_id: UUID, query: SessionHistoryQuery
) -> SessionHistoryResponse:
    return load_history_page(get_athlete_history_access(viewer, user_id), query)


def load_history_page(
    access: AthleteAccess, query: SessionHistoryQuery, *filters: ColumnElement[bool]
) -> SessionHistoryResponse:
    """Return finished sessions that have a set, newest first."""
    is_session_set = (LoggedSet.session_id == WorkoutSession.id) & ~LoggedSet.is_deleted
    exercise_names = (
        select(Exercise.name)
        .join(LoggedSet, LoggedSet.exercise_id == Exercise.id)
        .where(is_session_set)
        .group_by(Exercise.name)
        .order_by(func.min(LoggedSet.exercise_position), func.min(LoggedSet.logged_at))
    )
    record_count = select(func.count(ExerciseResult.new_record_type)).where(
        ExerciseResult.session_id == WorkoutSession.id
    )
    statement = select(
        WorkoutSession.id,
        WorkoutSession.title,
        WorkoutSession.started_at,
        WorkoutSession.finished_at,
        WorkoutSession.local_date,
        WorkoutSession.prescribed_set_count,
        WorkoutSession.working_set_count,
        WorkoutSession.volume_kg,
        record_count.scalar_subquery().label("record_count"),
        func.array(exercise_names.scalar_subquery()).label("exercise_names"),
        (WorkoutSession.note != "").label("has_note"),
        (WorkoutSession.coach_reply != "").label("has_coach_reply"),
    ).where(build_history_filter(access), select(1).where(is_session_set).exists(), *filters)
    rows, next_cursor = load_page(
        statement, WorkoutSession.started_at, WorkoutSession.id, query.cursor, query.limit
    )
    visible_records = calculate_visible_records(access) if access.visible_until else None
    items = []
    for row in rows:
        item = SessionHistoryItem.model_validate(row)
        if not access.can_see_private_content(row.started_at):
            item.has_note = item.has_coach_reply = False
        if visible_records is not None:
            item.record_count = len(visible_records[item.id])
        items.append(item)
    return SessionHistoryResponse(items=items, next_cursor=next_cursor)
