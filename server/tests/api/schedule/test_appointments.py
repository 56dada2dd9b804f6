from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from kasrat.domain.enums import AppointmentOutcome
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.services.appointments import complete_nearest_appointment
from tests.support.factories import create_client
from tests.support.schedule_factories import create_appointment

MONDAY = "2027-01-11T01:30:00Z"
MONDAY_EVENING = "2027-01-11T13:00:00Z"
TUESDAY = "2027-01-12T01:30:00Z"
WEDNESDAY = "2027-01-13T01:30:00Z"


@pytest.fixture
def path(client):
    return f"/appointments/{create_appointment(client, at=datetime.fromisoformat(MONDAY)).id}"


def get_outcomes(appointments):
    return [(appointment["at"], appointment["outcome"]) for appointment in appointments]


def list_event_values():
    return db.session.scalars(select(ActivityEvent.values)).all()


def test_retry_creates_one_appointment(coach_api, client, list_appointments):
    body = {"id": str(uuid4()), "clientId": str(client.id), "at": TUESDAY}

    statuses = [coach_api.post("/appointments", body).status_code for _ in range(2)]

    assert statuses == [201, 201]
    assert get_outcomes(list_appointments()) == [(TUESDAY, "scheduled")]


def test_id_of_another_coachs_appointment_reveals_nothing(coach_api, client):
    other = create_appointment(create_client())
    body = {"id": str(other.id), "clientId": str(client.id), "at": TUESDAY}

    assert coach_api.post("/appointments", body).status_code == 404


def test_overlapping_appointments_are_allowed(coach_api, client, path, list_appointments):
    body = {"clientId": str(create_client(client.coach, name="Kabir Singh").id), "at": MONDAY}

    coach_api.post("/appointments", body)

    assert [item["clientName"] for item in list_appointments()] == ["Kabir Singh", "Priya Nair"]


def test_marking_missed_twice_adds_one_feed_event(coach_api, path):
    for _ in range(2):
        coach_api.put(f"{path}/outcome", {"outcome": "missed"})

    assert list_event_values() == [{"date": "2027-01-11"}]


def test_undoing_missed_removes_its_feed_event(coach_api, path):
    coach_api.put(f"{path}/outcome", {"outcome": "missed"})

    coach_api.put(f"{path}/outcome", {"outcome": "scheduled"})

    assert list_event_values() == []


@pytest.mark.parametrize(
    ("outcome", "expected_status"), [("completed", 409), ("missed", 409), ("cancelled", 200)]
)
def test_later_appointment_can_only_be_cancelled(coach_api, client, outcome, expected_status):
    appointment = create_appointment(client, at=datetime.fromisoformat(TUESDAY))

    response = coach_api.put(f"/appointments/{appointment.id}/outcome", {"outcome": outcome})

    assert response.status_code == expected_status


def test_moving_to_another_date_links_both_appointments(coach_api, path, list_appointments):
    coach_api.post(f"{path}/reschedule", {"at": TUESDAY})

    assert [
        (item["outcome"], item["movedFrom"], item["movedTo"]) for item in list_appointments()
    ] == [("rescheduled", None, TUESDAY), ("scheduled", MONDAY, None)]


def test_moving_within_a_date_changes_the_appointment(coach_api, path, list_appointments):
    coach_api.post(f"{path}/reschedule", {"at": MONDAY_EVENING})

    assert get_outcomes(list_appointments()) == [(MONDAY_EVENING, "scheduled")]


def test_moving_again_keeps_one_replacement(coach_api, path, list_appointments):
    coach_api.post(f"{path}/reschedule", {"at": TUESDAY})

    coach_api.post(f"{path}/reschedule", {"at": WEDNESDAY})

    assert get_outcomes(list_appointments()) == [(MONDAY, "rescheduled"), (WEDNESDAY, "scheduled")]


def test_moving_back_restores_the_original(coach_api, path, list_appointments):
    replacement = coach_api.post(f"{path}/reschedule", {"at": TUESDAY}).json

    coach_api.post(f"/appointments/{replacement['id']}/reschedule", {"at": MONDAY})

    assert get_outcomes(list_appointments()) == [(MONDAY, "scheduled")]


def test_completed_appointment_cannot_move(coach_api, path):
    coach_api.put(f"{path}/outcome", {"outcome": "completed"})

    response = coach_api.post(f"{path}/reschedule", {"at": TUESDAY})

    assert response.json["code"] == "appointment_completed"


def test_deleting_a_replacement_deletes_its_original(coach_api, path, list_appointments):
    replacement = coach_api.post(f"{path}/reschedule", {"at": TUESDAY}).json

    coach_api.delete(f"/appointments/{replacement['id']}")

    assert list_appointments() == []


def test_session_completes_the_nearest_appointment_of_its_date(client):
    appointments = [
        create_appointment(client, at=datetime.fromisoformat(at))
        for at in (MONDAY, MONDAY_EVENING, "2027-01-11T18:30:00Z")
    ]

    complete_nearest_appointment(client, datetime.fromisoformat("2027-01-11T18:00:00Z"))

    assert [appointment.outcome for appointment in appointments] == [
        AppointmentOutcome.SCHEDULED,
        AppointmentOutcome.COMPLETED,
        AppointmentOutcome.SCHEDULED,
    ]
