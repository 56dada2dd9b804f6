from datetime import date
from decimal import Decimal

import pytest

from kasrat.domain.weekly_summary import (
    WeekTotals,
    calculate_weight_change,
    describe_week,
    list_completed_weeks,
)

MONDAY = date(2027, 1, 4)


@pytest.mark.parametrize(
    ("today", "expected_weeks"),
    [
        pytest.param(date(2027, 1, 10), [], id="sunday"),
        pytest.param(date(2027, 1, 11), [MONDAY], id="next monday"),
        pytest.param(date(2027, 1, 20), [MONDAY, date(2027, 1, 11)], id="two weeks"),
        pytest.param(date(2027, 1, 3), [], id="before the first week"),
    ],
)
def test_week_is_complete_after_its_sunday(today, expected_weeks):
    assert list_completed_weeks(MONDAY, today) == expected_weeks


@pytest.mark.parametrize(
    ("weights_by_day", "expected_change"),
    [
        pytest.param({1: "65", 3: "63.8", 5: "64", 10: "63.2"}, Decimal("-0.6"), id="baseline"),
        pytest.param({4: "64", 10: "64.5", 11: "70"}, Decimal("0.5"), id="no earlier weight"),
        pytest.param({5: "64"}, None, id="first weight"),
        pytest.param({1: "65", 3: "64"}, None, id="none in the week"),
    ],
)
def test_weight_change_compares_with_the_previous_weight(weights_by_day, expected_change):
    weights = [(date(2027, 1, day), Decimal(kg)) for day, kg in weights_by_day.items()]

    assert calculate_weight_change(weights, MONDAY) == expected_change


@pytest.mark.parametrize(
    ("totals", "expected_text"),
    [
        (WeekTotals(), "No workouts were planned or logged."),
        (WeekTotals(sets_prescribed=45), "No workouts were logged, with 45 planned sets."),
        (WeekTotals(1, 1, 0, 0), "Logged 1 set in 1 workout."),
        (WeekTotals(2, 30, 45, 0), "Logged 30 of 45 planned sets in 2 workouts."),
        (
            WeekTotals(3, 45, 45, 2),
            "Stayed on plan with 45 sets in 3 workouts, and set 2 new records.",
        ),
        (WeekTotals(4, 50, 45, 0), "Logged 50 sets in 4 workouts, more than planned."),
    ],
)
def test_week_is_described_in_one_sentence(totals, expected_text):
    assert describe_week(totals) == expected_text
