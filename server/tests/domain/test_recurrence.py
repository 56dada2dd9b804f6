from datetime import UTC, date, datetime, time

import pytest

from kasrat.domain.recurrence import get_instant, list_occurrence_dates


@pytest.mark.parametrize(
    ("day", "local_time", "expected"),
    [
        (date(2027, 3, 22), time(7), datetime(2027, 3, 22, 7, tzinfo=UTC)),
        (date(2027, 3, 29), time(7), datetime(2027, 3, 29, 6, tzinfo=UTC)),
        (date(2027, 3, 28), time(1, 30), datetime(2027, 3, 28, 1, 30, tzinfo=UTC)),
        (date(2027, 10, 31), time(1, 30), datetime(2027, 10, 31, 0, 30, tzinfo=UTC)),
    ],
    ids=["winter", "summer", "skipped time", "repeated time"],
)
def test_instant_follows_london_clock_changes(day, local_time, expected):
    assert get_instant(day, local_time, "Europe/London") == expected


def test_occurrence_dates_include_both_bounds():
    dates = list_occurrence_dates([1, 4], date(2027, 1, 11), date(2027, 1, 18))

    assert dates == [date(2027, 1, 11), date(2027, 1, 14), date(2027, 1, 18)]
