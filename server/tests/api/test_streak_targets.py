"""A week that a change of plan completes still counts toward the streak after it ends."""

from datetime import date, timedelta

import pytest
import time_machine

from tests.support.coaching_factories import create_invite, create_invited_client
from tests.support.factories import build_intake_body
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    get_client_target,
    get_personal_target,
)
from tests.support.session_factories import log_session

MONDAY = date(2027, 1, 11)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(f"{MONDAY}T12:00:00+05:30") as traveller:
        yield traveller


@pytest.fixture
def train_until_thursday(clock, lifter_api):
    def log_monday_and_wednesday():
        for day_count in (2, 1):
            log_session(lifter_api, {})
            clock.shift(timedelta(days=day_count))

    return log_monday_and_wednesday


@pytest.fixture
def program(lifter, train_until_thursday):
    """Three planned days, of which the two past ones are trained."""
    body = build_program_body(day_count=3)
    program = create_published_program(get_personal_target(lifter), body, MONDAY, [1, 3, 5])
    train_until_thursday()
    return program


@pytest.fixture
def get_next_week_count(clock, lifter, lifter_api):
    def get_week_count():
        clock.shift(timedelta(weeks=1))
        return lifter_api.get(f"/users/{lifter.id}/today").json["streak"]["weekCount"]

    return get_week_count


def test_archiving_a_program_lowers_the_target(lifter_api, program, get_next_week_count):
    lifter_api.post(f"/programs/{program.id}/archive")

    assert get_next_week_count() == 1


@pytest.mark.usefixtures("program")
def test_replacing_a_program_lowers_the_target(lifter, lifter_api, get_next_week_count):
    draft = create_draft(get_personal_target(lifter))

    lifter_api.post(f"/programs/{draft.id}/publish", {"weekdays": [1, 3]})

    assert get_next_week_count() == 1


@pytest.mark.usefixtures("program")
def test_joining_a_coach_with_a_program_lowers_the_target(lifter_api, get_next_week_count):
    client = create_invited_client()
    create_published_program(get_client_target(client), weekdays=[1, 3])

    lifter_api.post("/invites/redeem", {"code": create_invite(client).code})

    assert get_next_week_count() == 1


def test_fewer_days_in_the_intake_lower_the_target(
    lifter, lifter_api, train_until_thursday, get_next_week_count
):
    train_until_thursday()

    lifter_api.put(f"/users/{lifter.id}/intake", build_intake_body(daysPerWeek=2))

    assert get_next_week_count() == 1


def test_lower_target_does_not_change_earlier_weeks(
    clock, lifter, lifter_api, train_until_thursday
):
    train_until_thursday()
    clock.shift(timedelta(weeks=1))

    lifter_api.put(f"/users/{lifter.id}/intake", build_intake_body(daysPerWeek=2))

    assert lifter_api.get(f"/users/{lifter.id}/today").json["streak"]["weekCount"] == 0
