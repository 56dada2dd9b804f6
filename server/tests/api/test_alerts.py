from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.stand_in_gateways import SentPush
from kasrat.clock import get_now
from kasrat.domain.enums import AppointmentOutcome, ClientStatus
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.services import alerts
from kasrat.services.alerts import raise_alerts
from tests.support.factories import create_client, create_coach
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.schedule_factories import create_appointment

NOON_IN_INDIA = datetime(2027, 1, 11, 6, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(app):
    with time_machine.travel(NOON_IN_INDIA, tick=False) as traveller:
        yield traveller


def list_events():
    statement = select(ActivityEvent.type, ActivityEvent.values).order_by(ActivityEvent.at)
    return [tuple(row) for row in db.session.execute(statement)]


def miss_two_sessions(client):
    for _ in range(2):
        create_appointment(client, outcome=AppointmentOutcome.MISSED)


def test_compliance_alert_is_raised_once_while_its_reason_lasts(clock):
    create_client(linked_at=NOON_IN_INDIA - timedelta(days=12))

    for _ in range(3):
        raise_alerts()
        clock.shift(timedelta(days=8))

    assert list_events() == [("compliance_alert", {"reason": "check_in_overdue", "value": 12})]


def test_alert_is_pushed_to_the_coach_once(gateways):
    client = create_client()
    miss_two_sessions(client)

    raise_alerts()
    raise_alerts()

    assert gateways.push.sent_pushes == [
        SentPush(client.coach_id, "Priya Nair", "Missed 2 sessions in the last 14 days")
    ]


@pytest.mark.parametrize(("cleared_after_days", "expected_count"), [(1, 1), (8, 2)])
def test_reason_that_returns_alerts_again_only_after_a_week(
    clock, cleared_after_days, expected_count
):
    client = create_client(linked_at=NOON_IN_INDIA - timedelta(days=12))
    raise_alerts()
    clock.shift(timedelta(days=cleared_after_days))
    client.linked_at = get_now()
    raise_alerts()
    client.linked_at = NOON_IN_INDIA - timedelta(days=12)

    raise_alerts()

    assert len(list_events()) == expected_count


@pytest.mark.parametrize(("day", "expected_count"), [(10, 1), (18, 1), (19, 0)])
def test_renewal_alert_starts_seven_days_ahead(day, expected_count):
    create_client(renewal_date=date(2027, 1, day))

    raise_alerts()
    raise_alerts()

    assert list_events() == [("renewal_due", {"renewalDate": f"2027-01-{day}"})] * expected_count


def test_new_renewal_date_gets_its_own_alert():
    client = create_client(renewal_date=date(2027, 1, 12))
    raise_alerts()
    client.renewal_date = date(2027, 1, 15)

    raise_alerts()

    assert len(list_events()) == 2


@pytest.mark.parametrize(("day", "expected_count"), [(10, 0), (11, 1), (18, 1), (19, 0)])
def test_program_ending_alert_covers_the_last_week(day, expected_count):
    client = create_client()
    create_planned_workout(client.user, client, due_date=date(2027, 1, day))

    raise_alerts()
    raise_alerts()

    expected = ("program_ending", {"title": "Strength base", "endDate": f"2027-01-{day}"})
    assert list_events() == [expected] * expected_count


@pytest.mark.parametrize("columns", [{"is_demo": True}, {"status": ClientStatus.ARCHIVED}])
def test_demo_and_archived_clients_raise_no_alert(columns):
    miss_two_sessions(create_client(renewal_date=date(2027, 1, 12), **columns))

    raise_alerts()

    assert list_events() == []


def test_no_alert_is_raised_in_the_coachs_night():
    miss_two_sessions(create_client(create_coach(time_zone="America/New_York")))

    raise_alerts()

    assert list_events() == []


def test_every_batch_of_clients_is_evaluated(monkeypatch):
    monkeypatch.setattr(alerts, "CLIENT_BATCH_SIZE", 2)
    for _ in range(5):
        create_client(renewal_date=date(2027, 1, 12))

    raise_alerts()

    assert len(list_events()) == 5
