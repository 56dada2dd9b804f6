from uuid import uuid4

import pytest

from tests.support.factories import create_client


def add_note(coach_api, client, text, **fields):
    return coach_api.post(f"/clients/{client.id}/notes", {"text": text} | fields)


def list_texts(coach_api, client):
    return [note["text"] for note in coach_api.get(f"/clients/{client.id}/notes").json["items"]]


def test_notes_are_listed_newest_first(coach_api, client):
    add_note(coach_api, client, "Prefers mornings")
    add_note(coach_api, client, "घुटने में दर्द")

    assert list_texts(coach_api, client) == ["घुटने में दर्द", "Prefers mornings"]


def test_retry_adds_one_note(coach_api, client):
    note_id = str(uuid4())

    for _ in range(2):
        add_note(coach_api, client, "Prefers mornings", id=note_id)

    assert list_texts(coach_api, client) == ["Prefers mornings"]


def test_note_id_of_another_client_changes_nothing(api, coach_api, client):
    note_id = add_note(coach_api, client, "Prefers mornings").json["id"]
    other = create_client()

    response = add_note(api.as_user(other.coach), other, "Replaced", id=note_id)

    assert (response.status_code, list_texts(coach_api, client)) == (404, ["Prefers mornings"])


def test_note_can_be_edited(coach_api, client):
    note_id = add_note(coach_api, client, "Prefers mornings").json["id"]

    coach_api.put(f"/clients/{client.id}/notes/{note_id}", {"text": "Prefers evenings"})

    assert list_texts(coach_api, client) == ["Prefers evenings"]


def test_note_can_be_deleted(coach_api, client):
    note_id = add_note(coach_api, client, "Prefers mornings").json["id"]

    coach_api.delete(f"/clients/{client.id}/notes/{note_id}")

    assert list_texts(coach_api, client) == []


def test_client_cannot_read_their_coachs_notes(api, client):
    assert api.as_user(client.user).get(f"/clients/{client.id}/notes").status_code == 404


@pytest.mark.parametrize("text", [" ", "x" * 5001])
def test_blank_or_long_note_is_refused(coach_api, client, text):
    assert add_note(coach_api, client, text).status_code == 422
