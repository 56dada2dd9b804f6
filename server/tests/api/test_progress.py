from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests.support.check_in_factories import create_check_in
from tests.support.factories import create_intake
from tests.support.session_factories import log_past_session
from tests.support.sql import count_sql_statements

# A Wednesday.
NOW = datetime(2027, 1, 20, 6, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _fix_the_time():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def log_workout(lifter, lifter_api):
    return lambda day, *sets: log_past_session(
        lifter_api, lifter, *sets, started_at=f"{day}T01:00:00Z"
    )


@pytest.fixture
def get_progress(lifter, lifter_api):
    return lambda view, **query: (
        lifter_api.get(f"/users/{lifter.id}/progress/{view}", query_string=query).json
    )


def test_strength_trend_has_the_latest_e1rm_and_its_four_week_change(log_workout, get_progress):
    for day, weight_kg in [("2026-12-02", 54), ("2026-12-20", 60), ("2027-01-18", 66)]:
        log_workout(day, {"weightKg": weight_kg})

    (trend,) = get_progress("strength")["items"]

    assert [point["value"] for point in trend["points"]] == [72, 80, 88]
    assert (trend["metric"], trend["fourWeekChange"]) == ("e1rm", 8)


def test_gain_over_a_long_break_is_not_a_four_week_change(log_workout, get_progress):
    log_workout("2026-11-01", {"weightKg": 40})
    log_workout("2027-01-18", {"weightKg": 66})

    assert get_progress("strength")["items"][0]["fourWeekChange"] is None


def test_bodyweight_exercise_is_charted_by_reps(log_workout, get_progress):
    log_workout("2027-01-18", {"exerciseId": "push-up", "weightKg": 0, "reps": 34})

    (trend,) = get_progress("strength")["items"]

    assert (trend["metric"], trend["latest"]["value"]) == ("reps", 34)


def test_series_keeps_the_best_of_each_date_in_its_range(log_workout, get_progress):
    for day, weight_kg in [("2026-11-01", 45), ("2027-01-18", 66), ("2027-01-18", 60)]:
        log_workout(day, {"weightKg": weight_kg})

    series = get_progress("strength/series", exerciseId="bench-press", range="month")

    assert series["points"] == [{"date": "2027-01-18", "value": 88}]


def test_long_series_is_thinned_and_keeps_both_ends(lifter, get_progress):
    for index in range(250):
        create_check_in(lifter, date=date(2026, 1, 1) + timedelta(index), weight_kg=60 + index / 10)

    points = get_progress("body/series", metric="weight", range="all")["points"]

    assert len(points) <= 102
    assert (points[0]["value"], points[-1]["value"]) == (60, 84.9)


def test_record_is_the_best_set_with_its_date_and_muscle(log_workout, get_progress):
    log_workout("2027-01-07", {"weightKg": 62.5, "reps": 8})
    log_workout("2027-01-18", {"weightKg": 60})

    (record,) = get_progress("records")["items"]

    assert (record["weightKg"], record["reps"], record["date"]) == (62.5, 8, "2027-01-07")
    assert (record["primaryMuscle"], record["recency"]) == ("chest", "this_month")


def test_body_trends_list_only_what_was_measured(lifter, get_progress):
    create_check_in(lifter, date=date(2027, 1, 3), weight_kg=64, waist_cm=80)
    create_check_in(lifter, date=date(2027, 1, 17), weight_kg=63.2)

    trends = get_progress("body")["items"]

    assert {trend["metric"]: trend["fourWeekChange"] for trend in trends} == {
        "weight": -0.8,
        "waist": None,
    }


@pytest.mark.parametrize(("day", "is_due"), [(14, False), (13, True)])
def test_check_in_is_due_after_a_week(lifter, get_progress, day, is_due):
    create_check_in(lifter, date=date(2027, 1, day))

    assert get_progress("body")["isCheckInDue"] is is_due


def test_calendar_marks_trained_days_and_streak_weeks(lifter, log_workout, get_progress):
    create_intake(lifter, daysPerWeek=2)
    trained_dates = ["2027-01-05", "2027-01-11", "2027-01-13", "2027-01-18", "2027-01-19"]
    for day in trained_dates:
        log_workout(day, {})

    calendar = get_progress("calendar")

    assert [day["date"] for day in calendar["days"]] == trained_dates
    assert [week["isMet"] for week in calendar["weeks"]] == [False, False, True, True, False]
    assert calendar["streakWeeks"] == 2


@pytest.mark.parametrize("view", ["strength", "records", "calendar"])
def test_statement_count_does_not_grow_with_history(log_workout, get_progress, view):
    log_workout("2027-01-04", {})
    initial_count = count_sql_statements(lambda: get_progress(view))

    log_workout("2027-01-18", {}, {"exerciseId": "deadlift"}, {"exerciseId": "back-squat"})

    assert count_sql_statements(lambda: get_progress(view)) == initial_count
