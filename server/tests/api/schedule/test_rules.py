from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus
from kasrat.models.appointment import ScheduleRule
from kasrat.models.base import db
from tests.support.api_client import run_concurrently
from tests.support.schedule_factories import build_rule_body, create_occurrences

MONDAYS = {"weekdays": [1], "startDate": "2027-01-11"}


def get_times(appointments):
    return [appointment["at"] for appointment in appointments]


def test_rule_creates_an_appointment_on_each_weekday_until_its_end(
    coach_api, client, list_appointments
):
    body = build_rule_body(client, weekdays=[4, 1], startDate="2027-01-11", endDate="2027-01-18")

    coach_api.post("/schedule-rules", body)

    assert get_times(list_appointments()) == [
        "2027-01-11T01:30:00Z",
        "2027-01-14T01:30:00Z",
        "2027-01-18T01:30:00Z",
    ]


def test_london_rule_stays_at_seven_across_the_clock_change(client, list_appointments):
    create_occurrences(client, timeZone="Europe/London", **MONDAYS)

    appointments = list_appointments("2027-03-22", "2027-03-30")

    assert get_times(appointments) == ["2027-03-22T07:00:00Z", "2027-03-29T06:00:00Z"]


def test_rule_without_an_end_extends_to_a_month_that_is_read(client, list_appointments):
    create_occurrences(client, **MONDAYS)

    assert get_times(list_appointments("2028-01-01", "2028-01-08")) == ["2028-01-03T01:30:00Z"]


def test_concurrent_reads_extend_a_rule_once(client, list_appointments):
    create_occurrences(client, **MONDAYS)

    results = run_concurrently([partial(list_appointments, "2028-01-01", "2028-02-01")] * 4)

    assert [len(items) for items in results] == [5, 5, 5, 5]


def test_concurrent_retries_create_one_rule(coach_api, client):
    body = build_rule_body(client, id=str(uuid4()))

    responses = run_concurrently([partial(coach_api.post, "/schedule-rules", body)] * 4)

    assert {response.status_code for response in responses} == {201}
    assert db.session.scalar(select(func.count(ScheduleRule.id))) == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"endDate": "2027-01-01"}, "schedule_rule_empty"),
        ({"weekdays": [1], "endDate": "2027-01-17"}, "schedule_rule_empty"),
        ({"startDate": "2031-01-01"}, "appointment_out_of_range"),
        ({"time": "24:00"}, "validation_failed"),
        ({"weekdays": []}, "validation_failed"),
    ],
)
def test_invalid_rule_is_refused(coach_api, client, fields, expected_code):
    response = coach_api.post("/schedule-rules", build_rule_body(client, **fields))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_deleted_occurrence_is_not_generated_again(coach_api, client, list_appointments):
    occurrences = create_occurrences(client, **MONDAYS)

    coach_api.delete(f"/appointments/{occurrences[1].id}")
    list_appointments("2028-01-01", "2028-01-08")

    assert get_times(list_appointments()) == ["2027-01-11T01:30:00Z", "2027-01-25T01:30:00Z"]


def test_editing_all_future_leaves_earlier_occurrences(coach_api, client, list_appointments):
    occurrences = create_occurrences(client, **MONDAYS)

    coach_api.put(f"/appointments/{occurrences[1].id}/future", {"weekdays": [2], "time": "18:30"})

    assert get_times(list_appointments()) == ["2027-01-11T01:30:00Z", "2027-01-19T13:00:00Z"]


def test_editing_all_future_keeps_a_cancelled_date_cancelled(coach_api, client, list_appointments):
    occurrences = create_occurrences(client, **MONDAYS)
    coach_api.put(f"/appointments/{occurrences[1].id}/outcome", {"outcome": "cancelled"})

    coach_api.put(f"/appointments/{occurrences[0].id}/future", {"weekdays": [1], "time": "08:00"})

    assert [(item["at"], item["outcome"]) for item in list_appointments()] == [
        ("2027-01-11T02:30:00Z", "scheduled"),
        ("2027-01-18T01:30:00Z", "cancelled"),
        ("2027-01-25T02:30:00Z", "scheduled"),
    ]


def test_refused_edit_of_all_future_deletes_nothing(coach_api, client, list_appointments):
    occurrences = create_occurrences(client, **MONDAYS)
    body = {"weekdays": [1], "time": "08:00", "endDate": "2027-01-01"}

    coach_api.put(f"/appointments/{occurrences[0].id}/future", body)

    assert len(list_appointments()) == 3


def test_deleting_all_future_ends_the_rule(coach_api, client, list_appointments):
    occurrences = create_occurrences(client, **MONDAYS)

    coach_api.delete(f"/appointments/{occurrences[1].id}/future")

    assert list_appointments("2028-01-01", "2028-02-01") == []
    assert [item["rule"]["endDate"] for item in list_appointments()] == ["2027-01-17"]


def test_deleting_from_the_first_occurrence_deletes_the_rule(coach_api, client):
    occurrences = create_occurrences(client, **MONDAYS)

    coach_api.delete(f"/appointments/{occurrences[0].id}/future")

    assert db.session.scalar(select(func.count(ScheduleRule.id))) == 0


def test_archived_client_keeps_only_earlier_appointments(client, list_appointments):
    create_occurrences(client, weekdays=[1], startDate="2027-01-04")
    client.status, client.archived_at = ClientStatus.ARCHIVED, get_now()

    items = list_appointments(start="2027-01-01")

    assert [(item["at"], item["isReadOnly"]) for item in items] == [("2027-01-04T01:30:00Z", True)]
