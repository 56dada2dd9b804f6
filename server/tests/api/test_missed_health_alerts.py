"""The hourly alert job replaces a `recheck_health` job that never ran."""

from datetime import timedelta

import pytest
import time_machine

from kasrat.services.alerts import raise_alerts
from kasrat.services.health_reviews import recheck_health
from tests.support.factories import create_client_with_intake, create_intake
from tests.support.program_factories import (
    build_program_body,
    create_published_program,
    get_client_target,
)


@pytest.fixture
def clock():
    with time_machine.travel("2027-01-11T12:00:00+05:30") as traveller:
        yield traveller


@pytest.fixture
def client(app, clock):
    """A client with new injuries that exclude today's bench press and all later squats."""
    client = create_client_with_intake()
    body = build_program_body(weeks=4)
    body["days"][0]["exercises"][0]["exerciseId"] = "bench-press"
    create_published_program(get_client_target(client), body)
    create_intake(client.user, injuryAreas=["knee", "shoulder"])
    return client


def count_health_events(coach_api):
    return [item["type"] for item in coach_api.get("/activity").json["items"]].count(
        "health_change"
    )


def test_hourly_job_raises_a_missed_alert(coach_api):
    raise_alerts()

    assert count_health_events(coach_api) == 1


def test_alert_is_not_repeated_when_a_conflicting_workout_passes(clock, client, coach_api):
    recheck_health(client.user_id)
    clock.shift(timedelta(days=1))

    raise_alerts()

    assert count_health_events(coach_api) == 1
