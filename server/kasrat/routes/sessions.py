from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.logged_sets import SetBatchRequest, SetBatchResponse
from kasrat.schemas.session_history import (
    PastSessionRequest,
    SessionHistoryQuery,
    SessionHistoryResponse,
)
from kasrat.schemas.sessions import (
    FinishedSessionResponse,
    FinishSessionRequest,
    OpenSessionListResponse,
    SessionNoteRequest,
    StartSessionRequest,
    WorkoutSessionResponse,
)
from kasrat.services import (
    logged_sets,
    session_completion,
    session_creation,
    session_history,
    session_notes,
)

blueprint = Blueprint("sessions", __name__)


@blueprint.post("/sessions/start")
@declare_endpoint()
def start_session(json: StartSessionRequest) -> WorkoutSessionResponse:
    return session_creation.start_session(get_current_user(), json)


@blueprint.get("/sessions/open")
@declare_endpoint()
def list_open_sessions() -> OpenSessionListResponse:
    return session_history.list_open_sessions(get_current_user())


@blueprint.get("/sessions/<uuid:session_id>")
@declare_endpoint()
def get_session(session_id: UUID) -> WorkoutSessionResponse:
    return session_history.get_session(get_current_user(), session_id)


@blueprint.delete("/sessions/<uuid:session_id>")
@declare_endpoint()
def delete_session(session_id: UUID) -> None:
    session_completion.delete_session(get_current_user(), session_id)


@blueprint.post("/sessions/<uuid:session_id>/finish")
@declare_endpoint()
def finish_session(session_id: UUID, json: FinishSessionRequest) -> FinishedSessionResponse:
    return session_completion.finish_session(get_current_user(), session_id, json.note)


@blueprint.put("/sessions/<uuid:session_id>/note")
@declare_endpoint()
def save_session_note(session_id: UUID, json: SessionNoteRequest) -> WorkoutSessionResponse:
    return session_notes.save_note(get_current_user(), session_id, json.text)


@blueprint.put("/sessions/<uuid:session_id>/reply")
@declare_endpoint()
def save_session_reply(session_id: UUID, json: SessionNoteRequest) -> WorkoutSessionResponse:
    return session_notes.save_reply(get_current_user(), session_id, json.text)


@blueprint.post("/sets/batch")
@declare_endpoint()
def store_set_batch(json: SetBatchRequest) -> SetBatchResponse:
    return logged_sets.store_set_batch(get_current_user(), json)


@blueprint.get("/users/<uuid:user_id>/sessions")
@declare_endpoint()
def list_sessions(user_id: UUID, query: SessionHistoryQuery) -> SessionHistoryResponse:
    return session_history.list_sessions(get_current_user(), user_id, query)


@blueprint.post("/users/<uuid:user_id>/sessions")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_past_session(user_id: UUID, json: PastSessionRequest) -> WorkoutSessionResponse:
    return session_creation.create_past_session(get_current_user(), user_id, json)
