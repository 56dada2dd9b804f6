from datetime import timedelta

import pytest

from kasrat.clock import get_now
from kasrat.models.base import db
from tests.support.factories import create_client, create_coach, create_managed_client
from tests.support.session_factories import log_past_session


@pytest.fixture
def client():
    return create_client(linked_at=get_now() - timedelta(days=30))


def log_note(author_api, athlete, note="My knee hurt", age=timedelta(days=1)):
    session = log_past_session(author_api, athlete, {}, started_at=(get_now() - age).isoformat())
    assert author_api.put(f"/sessions/{session['id']}/note", {"text": note}).status_code == 200
    return session["id"]


def list_notes(api, coach):
    return api.as_user(coach).get("/unanswered-notes").json["items"]


def test_note_is_listed_with_its_session_and_client(api, client):
    session_id = log_note(api.as_user(client.user), client.user)

    assert list_notes(api, client.coach) == [
        {"sessionId": session_id, "clientName": "Priya Nair", "note": "My knee hurt"}
    ]


def test_reply_removes_the_note(api, client):
    session_id = log_note(api.as_user(client.user), client.user)

    api.as_user(client.coach).put(f"/sessions/{session_id}/reply", {"text": "Skip lunges"})

    assert list_notes(api, client.coach) == []


def test_session_without_a_note_is_not_listed(api, client):
    log_note(api.as_user(client.user), client.user, note="")

    assert list_notes(api, client.coach) == []


def test_note_older_than_four_days_is_not_listed(api, client):
    log_note(api.as_user(client.user), client.user, age=timedelta(days=4, minutes=1))

    assert list_notes(api, client.coach) == []


def test_note_from_before_the_link_is_not_listed(api, client):
    log_note(api.as_user(client.user), client.user)
    client.linked_at = get_now()
    db.session.commit()

    assert list_notes(api, client.coach) == []


def test_note_of_an_archived_client_is_not_listed(api, client):
    log_note(api.as_user(client.user), client.user)

    api.as_user(client.coach).post(f"/clients/{client.id}/archive")

    assert list_notes(api, client.coach) == []


def test_note_of_another_coachs_client_is_not_listed(api, client):
    log_note(api.as_user(client.user), client.user)

    assert list_notes(api, create_coach()) == []


def test_note_that_the_coach_wrote_for_a_managed_client_is_not_listed(api):
    client = create_managed_client(linked_at=get_now() - timedelta(days=30))
    log_note(api.as_user(client.coach), client.user)

    assert list_notes(api, client.coach) == []
