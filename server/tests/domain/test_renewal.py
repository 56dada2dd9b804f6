from datetime import date

import pytest

from kasrat.domain.renewal import get_renewal_status


@pytest.mark.parametrize(
    ("renewal_date", "expected"),
    [
        (None, "not_set"),
        (date(2027, 1, 19), "overdue"),
        (date(2027, 1, 20), "due_soon"),
        (date(2027, 1, 27), "due_soon"),
        (date(2027, 1, 28), "current"),
    ],
)
def test_renewal_status_follows_the_remaining_days(renewal_date, expected):
    assert get_renewal_status(renewal_date, today=date(2027, 1, 20)) == expected
