from datetime import date

import pytest

from kasrat.domain.program_calendar import calculate_current_week, list_due_dates

MONDAY = date(2027, 1, 11)


def test_due_dates_fall_on_weekdays() -> None:
    due_dates = list_due_dates(MONDAY, [5, 1, 3], week=2)

    assert due_dates == [date(2027, 1, 18), date(2027, 1, 20), date(2027, 1, 22)]


def test_midweek_start_skips_no_day() -> None:
    due_dates = list_due_dates(date(2027, 1, 14), [1, 3, 5], week=1)

    assert due_dates == [date(2027, 1, 15), date(2027, 1, 18), date(2027, 1, 20)]


@pytest.mark.parametrize(
    ("today", "expected_week"),
    [(date(2026, 12, 1), 0), (date(2027, 1, 10), 0), (MONDAY, 1), (date(2027, 1, 18), 2)],
)
def test_current_week_counts_from_start_date(today: date, expected_week: int) -> None:
    assert calculate_current_week(MONDAY, today) == expected_week
