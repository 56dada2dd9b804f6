from datetime import date

import pytest

from kasrat.domain.streak import Streak, TrainingWeek, calculate_streak

TWO_MET_WEEKS = {"2027-01-04": (3, 3), "2027-01-11": (3, 3)}

# name: (today, {week start: (trained days, planned days)}, expected)
CASES = {
    "no sessions": ("2027-01-20", {}, Streak(0, False)),
    "current week incomplete": (
        "2027-01-20",
        TWO_MET_WEEKS | {"2027-01-18": (1, 3)},
        Streak(2, False),
    ),
    "current week met": ("2027-01-20", TWO_MET_WEEKS | {"2027-01-18": (3, 3)}, Streak(3, True)),
    "previous week missed": (
        "2027-01-20",
        {"2027-01-04": (3, 3), "2027-01-11": (2, 3)},
        Streak(0, False),
    ),
    "Sunday": ("2027-01-24", TWO_MET_WEEKS, Streak(2, False)),
    "Monday after an empty week": ("2027-01-25", TWO_MET_WEEKS, Streak(0, False)),
    "target raised this week": (
        "2027-01-20",
        TWO_MET_WEEKS | {"2027-01-18": (0, 5)},
        Streak(2, False),
    ),
    "year boundary": ("2027-01-10", {"2026-12-28": (3, 3), "2027-01-04": (3, 3)}, Streak(2, True)),
    "nothing planned or trained": ("2027-01-20", {"2027-01-11": (0, 0)}, Streak(0, False)),
}


@pytest.mark.parametrize(("today", "day_counts", "expected"), CASES.values(), ids=CASES)
def test_streak_counts_consecutive_met_weeks(today, day_counts, expected):
    weeks = [TrainingWeek(date.fromisoformat(key), *counts) for key, counts in day_counts.items()]

    assert calculate_streak(weeks, date.fromisoformat(today)) == expected
