"""The streak that sessions store follows every change to an earlier week."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask_migrate import downgrade, upgrade

from kasrat.models.base import db
from kasrat.models.workout_session import WorkoutSession
from tests.imports.samples import HEVY_HEADER, import_file
from tests.support.coaching_factories import create_invite
from tests.support.factories import create_managed_client
from tests.support.session_factories import (
    build_set,
    log_past_session,
    start_session,
    upload_sets,
)

CURRENT_MONDAY = datetime(2027, 1, 18, 6, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(CURRENT_MONDAY + timedelta(days=4)) as traveller:
        yield traveller


def list_start_times(weeks_ago, day_count=3):
    """Three days meet the week of a user without a plan or an intake."""
    return [CURRENT_MONDAY + timedelta(days=day - 7 * weeks_ago) for day in range(day_count)]


def log_weeks(user_api, user, *weeks_ago, day_count=3):
    return [
        log_past_session(user_api, user, {}, started_at=started_at.isoformat())
        for week in weeks_ago
        for started_at in list_start_times(week, day_count)
    ]


def get_week_count(user_api, user):
    return user_api.get(f"/users/{user.id}/today").json["streak"]["weekCount"]


@pytest.mark.parametrize(
    ("weeks_ago", "expected_week_count"),
    [((3, 2, 1), 3), ((3, 2, 1, 0), 4), ((4, 2, 1), 2), ((3, 2), 0), ((1, 3, 2), 3)],
    ids=["in order", "with the current week", "gap", "last week missed", "gap filled later"],
)
def test_streak_counts_consecutive_weeks(lifter, lifter_api, weeks_ago, expected_week_count):
    log_weeks(lifter_api, lifter, *weeks_ago)

    assert get_week_count(lifter_api, lifter) == expected_week_count


def test_deleting_an_old_session_shortens_the_streak(lifter, lifter_api):
    first_session, *_ = log_weeks(lifter_api, lifter, 3, 2, 1)

    lifter_api.delete(f"/sessions/{first_session['id']}")

    assert get_week_count(lifter_api, lifter) == 2


def test_deleting_the_only_set_of_an_old_session_shortens_the_streak(lifter, lifter_api):
    first_session, *_ = log_weeks(lifter_api, lifter, 3, 2, 1)

    upload_sets(lifter_api, first_session["sets"][0] | {"revision": 2, "isDeleted": True})

    assert get_week_count(lifter_api, lifter) == 2


def test_late_set_of_an_open_session_completes_its_week(clock, lifter, lifter_api):
    log_weeks(lifter_api, lifter, 0, day_count=2)
    session_id = start_session(lifter_api)["id"]
    clock.shift(timedelta(weeks=2))
    log_weeks(lifter_api, lifter, -1)

    upload_sets(lifter_api, build_set(session_id))

    assert get_week_count(lifter_api, lifter) == 2


def test_imported_week_extends_the_streak(lifter, lifter_api):
    log_weeks(lifter_api, lifter, 1)
    rows = [
        f"Push,{at:%Y-%m-%d %H:%M},{at:%Y-%m-%d %H:%M},Bench Press (Barbell),normal,60,10\n"
        for at in list_start_times(weeks_ago=2)
    ]

    import_file(lifter_api, HEVY_HEADER + "".join(rows))

    assert get_week_count(lifter_api, lifter) == 2


def test_history_of_a_managed_user_extends_the_streak(api, lifter, lifter_api):
    client = create_managed_client()
    log_weeks(api.as_user(client.coach), client.user, 2)
    log_weeks(lifter_api, lifter, 1)

    lifter_api.post("/invites/redeem", {"code": create_invite(client).code})

    assert get_week_count(lifter_api, lifter) == 2


def test_recount_does_not_mark_later_sessions_as_updated(lifter, lifter_api):
    later_session = db.session.get(WorkoutSession, log_weeks(lifter_api, lifter, 1)[0]["id"])
    updated_at = later_session.updated_at

    log_weeks(lifter_api, lifter, 2)

    assert later_session.updated_at == updated_at


def test_migration_counts_the_streak_of_stored_sessions(lifter, lifter_api):
    log_weeks(lifter_api, lifter, 6, 5, 3, 2, 1)
    log_weeks(lifter_api, lifter, 4, day_count=2)
    db.session.close()

    downgrade(revision="0002")
    upgrade()

    assert get_week_count(lifter_api, lifter) == 3
