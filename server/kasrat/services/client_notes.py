from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kasrat.access.clients import get_client_for_coach, get_writable_client_for_coach
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.client_note import ClientNote
from kasrat.models.user import User
from kasrat.schemas.client_notes import (
    ClientNoteCreateRequest,
    ClientNoteListResponse,
    ClientNoteResponse,
)
from kasrat.services.pagination import load_page

PAGE_SIZE = 20


def list_notes(coach: User, client_id: UUID, cursor: str | None) -> ClientNoteListResponse:
    client = get_client_for_coach(coach, client_id)
    statement = select(ClientNote.id, ClientNote.text, ClientNote.created_at).where(
        ClientNote.client_id == client.id
    )
    rows, next_cursor = load_page(
        statement, ClientNote.created_at, ClientNote.id, cursor, PAGE_SIZE
    )
    return ClientNoteListResponse(
        items=[ClientNoteResponse.model_validate(row) for row in rows], next_cursor=next_cursor
    )


def add_note(coach: User, client_id: UUID, request: ClientNoteCreateRequest) -> ClientNoteResponse:
    client = get_writable_client_for_coach(coach, client_id)
    note_id = request.id or uuid4()
    db.session.execute(
        insert(ClientNote)
        .values(id=note_id, client_id=client.id, text=request.text)
        .on_conflict_do_nothing()
    )
    return update_note(coach, client_id, note_id, request.text)


def update_note(coach: User, client_id: UUID, note_id: UUID, text: str) -> ClientNoteResponse:
    note = get_writable_note(coach, client_id, note_id)
    note.text = text
    db.session.commit()
    return ClientNoteResponse.model_validate(note)


def delete_note(coach: User, client_id: UUID, note_id: UUID) -> None:
    db.session.delete(get_writable_note(coach, client_id, note_id))
    db.session.commit()


def get_writable_note(coach: User, client_id: UUID, note_id: UUID) -> ClientNote:
    client = get_writable_client_for_coach(coach, client_id)
    note = db.session.get(ClientNote, note_id)
    if note is None or note.client_id != client.id:
        raise NotFoundError("note")
    return note
