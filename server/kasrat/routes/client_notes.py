from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.base import PageQuery
from kasrat.schemas.client_notes import (
    ClientNoteCreateRequest,
    ClientNoteListResponse,
    ClientNoteResponse,
    ClientNoteUpdateRequest,
)
from kasrat.services import client_notes

blueprint = Blueprint("client_notes", __name__)


@blueprint.get("/clients/<uuid:client_id>/notes")
@declare_endpoint()
def list_client_notes(client_id: UUID, query: PageQuery) -> ClientNoteListResponse:
    return client_notes.list_notes(get_current_user(), client_id, query.cursor)


@blueprint.post("/clients/<uuid:client_id>/notes")
@declare_endpoint(status=HTTPStatus.CREATED)
def add_client_note(client_id: UUID, json: ClientNoteCreateRequest) -> ClientNoteResponse:
    return client_notes.add_note(get_current_user(), client_id, json)


@blueprint.put("/clients/<uuid:client_id>/notes/<uuid:note_id>")
@declare_endpoint()
def update_client_note(
    client_id: UUID, note_id: UUID, json: ClientNoteUpdateRequest
) -> ClientNoteResponse:
    return client_notes.update_note(get_current_user(), client_id, note_id, json.text)


@blueprint.delete("/clients/<uuid:client_id>/notes/<uuid:note_id>")
@declare_endpoint()
def delete_client_note(client_id: UUID, note_id: UUID) -> None:
    client_notes.delete_note(get_current_user(), client_id, note_id)
