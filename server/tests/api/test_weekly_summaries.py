from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.jobs import run_worker
from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.domain.enums import ClientStatus
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.weekly_summary import WeeklySummary
from kasrat.services.jobs import enqueue_job
from kasrat.services.weekly_summary_job import write_all_summaries
from kasrat.tasks.beat_schedule import BEAT_SCHEDULE
from tests.support.check_in_factories import create_check_in
from tests.support.factories import create_client, create_lifter
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.polling import wait_until
from tests.support.session_factories import (
    build_set,
    log_past_session,
    upload_sets,
)

# The week of Monday 5 January 2026 ends at 18:30 UTC on the 11th in India.
LINKED_AT = datetime(2026, 1, 5, tzinfo=UTC)
WEEK_END = datetime(2026, 1, 11, 18, 30, tzinfo=UTC)


@pytest.fixture
def client(lifter):
    return create_client(user=lifter, linked_at=LINKED_AT)


@pytest.fixture
def list_summaries(api, client):
    path = f"/users/{client.user_id}/weekly-summaries"
    return lambda **query: api.as_user(client.coach).get(path, query_string=query).json


def count_rows(model, *conditions):
    db.session.rollback()
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def test_summary_totals_the_week(client, lifter, lifter_api, list_summaries):
    create_planned_workout(lifter, client, due_date=date(2026, 1, 6))
    log_past_session(lifter_api, lifter, {}, started_at="2026-01-06T01:00:00Z")
    log_past_session(lifter_api, lifter, {"weightKg": 65}, started_at="2026-01-08T01:00:00Z")
    create_check_in(lifter, date=date(2026, 1, 4), weight_kg=64)
    create_check_in(lifter, date=date(2026, 1, 11), weight_kg=63.4)

    write_all_summaries(4, WEEK_END)

    assert list_summaries()["items"] == [
        {
            "clientId": str(client.id),
            "weekStart": "2026-01-05",
            "setsDone": 2,
            "setsPrescribed": 3,
            "prs": 1,
            "weightChangeKg": -0.6,
            "text": "Logged 2 of 3 planned sets in 2 workouts, and set 1 new record.",
        }
    ]


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Asia/Kolkata", 1), ("Asia/Dubai", 0)])
def test_summary_waits_for_the_end_of_the_local_week(app, time_zone, expected_count):
    create_client(user=create_lifter(time_zone=time_zone), linked_at=LINKED_AT)

    write_all_summaries(4, WEEK_END)

    assert count_rows(WeeklySummary) == expected_count


def test_run_after_downtime_writes_every_missed_week(list_summaries):
    write_all_summaries(4, WEEK_END)

    write_all_summaries(4, WEEK_END + timedelta(weeks=7))

    first_page = list_summaries()
    last_page = list_summaries(cursor=first_page["nextCursor"])
    assert len(first_page["items"]) == 6
    assert [item["weekStart"] for item in last_page["items"]] == ["2026-01-12", "2026-01-05"]


@pytest.mark.parametrize(("revised_week_count", "delay_weeks"), [(4, 1), (None, 5)])
def test_late_set_revises_its_week(
    lifter, lifter_api, list_summaries, revised_week_count, delay_weeks
):
    session = log_past_session(lifter_api, lifter, {}, started_at="2026-01-06T01:00:00Z")
    write_all_summaries(4, WEEK_END)
    upload_sets(lifter_api, build_set(session["id"]))

    write_all_summaries(revised_week_count, WEEK_END + timedelta(weeks=delay_weeks))

    assert list_summaries()["items"][-1]["setsDone"] == 2


def test_repeated_run_adds_no_feed_event(client, lifter, lifter_api):
    log_past_session(lifter_api, lifter, {}, started_at="2026-01-06T01:00:00Z")

    for _ in range(2):
        write_all_summaries(4, WEEK_END)

    assert count_rows(ActivityEvent, ActivityEvent.type == ActivityType.WEEKLY_SUMMARY) == 1


def test_archived_client_gets_no_summary(app):
    create_client(linked_at=LINKED_AT, status=ClientStatus.ARCHIVED, archived_at=LINKED_AT)

    write_all_summaries(4, WEEK_END)

    assert count_rows(WeeklySummary) == 0


def test_both_jobs_are_scheduled():
    assert {"write_weekly_summaries", "revise_weekly_summaries"} <= BEAT_SCHEDULE.keys()


def test_real_worker_writes_summaries(app, database_url):
    create_client(linked_at=get_now() - timedelta(weeks=3))

    with run_worker(database_url):
        enqueue_job("write_weekly_summaries")
        wait_until(lambda: count_rows(WeeklySummary) == 3)


def test_repeated_run_adds_no_summary(client):
    for _ in range(2):
        write_all_summaries(4, WEEK_END)

    assert count_rows(WeeklySummary) == 1
