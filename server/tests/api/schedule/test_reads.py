from datetime import date, timedelta

from kasrat.clock import get_now
from kasrat.domain.enums import AppointmentOutcome
from tests.support.factories import create_client
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.schedule_factories import (
    create_appointment,
    create_occurrences,
)
from tests.support.session_factories import log_session
from tests.support.sql import count_sql_statements


def test_next_appointment_is_the_first_that_is_scheduled_and_has_not_ended(coach_api, client):
    now = get_now()
    create_appointment(client, at=now - timedelta(minutes=61))
    create_appointment(client, at=now - timedelta(minutes=40), outcome=AppointmentOutcome.CANCELLED)
    running = create_appointment(client, at=now - timedelta(minutes=30))
    create_appointment(client, at=now + timedelta(hours=1))

    assert coach_api.get("/appointments/next").json["appointment"]["id"] == str(running.id)


def test_appointment_names_the_workout_of_the_athletes_local_date(client, list_appointments):
    workout = create_planned_workout(
        client.user, client, due_date=date(2027, 1, 12), title="Lower A", week=3
    )
    # 05:00 on 12 January in India is 11 January in UTC.
    create_occurrences(client, time="05:00", startDate="2027-01-12", endDate="2027-01-13")

    assert [item["workout"] for item in list_appointments()] == [
        {
            "programDayRef": str(workout.id),
            "title": "Lower A",
            "week": 3,
            "weekCount": 8,
            "isFinished": False,
        },
        None,
    ]


def test_appointment_tells_that_the_client_finished_its_workout(api, coach_api, client):
    workout = create_planned_workout(client.user, client)
    create_appointment(client, at=get_now())
    log_session(api.as_user(client.user), {}, programDayRef=str(workout.id))

    assert coach_api.get("/appointments/next").json["appointment"]["workout"]["isFinished"]


def test_client_sees_their_own_next_appointment(api, client):
    create_appointment(create_client(client.coach))
    create_occurrences(client)

    appointment = api.as_user(client.user).get("/me/next-appointment").json["appointment"]

    assert (appointment["at"], appointment["coachName"]) == ("2027-01-12T01:30:00Z", "Arjun Rao")


def test_client_schedule_has_each_rule_and_the_nearest_appointments(coach_api, client):
    create_occurrences(client, weekdays=[2], startDate="2026-12-28")

    schedule = coach_api.get(f"/clients/{client.id}/schedule").json

    assert [item["at"][:10] for item in schedule["series"]] == ["2027-01-12"]
    assert [item["at"][:10] for item in schedule["recent"]] == ["2027-01-05", "2026-12-29"]
    assert len(schedule["upcoming"]) == 6


def test_range_longer_than_62_days_is_refused(coach_api):
    query = {"start": "2027-01-01T00:00:00Z", "end": "2027-04-01T00:00:00Z"}

    assert coach_api.get("/appointments", query_string=query).status_code == 422


def test_list_takes_the_same_statement_count_for_more_clients(client, list_appointments):
    create_occurrences(client)
    initial_count = count_sql_statements(list_appointments)
    for _ in range(2):
        create_occurrences(create_client(client.coach))

    assert count_sql_statements(list_appointments) == initial_count
