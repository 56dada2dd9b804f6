"""Due dates of a program's days. Week 1 is the 7 dates that begin on the start date."""

from collections.abc import Collection
from datetime import date, timedelta

DAYS_PER_WEEK = 7
DEFAULT_WEEKDAYS_BY_DAY_COUNT = {
    1: (1,),
    2: (1, 4),
    3: (1, 3, 5),
    4: (1, 2, 4, 5),
    5: (1, 2, 3, 5, 6),
    6: (1, 2, 3, 4, 5, 6),
    7: (1, 2, 3, 4, 5, 6, 7),
}


def list_due_dates(start_date: date, weekdays: Collection[int], week: int) -> list[date]:
    """Return the dates of the 1-based week that fall on the ISO weekdays, in order."""
    week_start = start_date + timedelta(weeks=week - 1)
    dates = (week_start + timedelta(days=offset) for offset in range(DAYS_PER_WEEK))
    return [due_date for due_date in dates if due_date.isoweekday() in weekdays]


def calculate_current_week(start_date: date, today: date) -> int:
    """Return the 1-based week that contains today, or 0 when today precedes start_date."""
    return max(0, (today - start_date).days // DAYS_PER_WEEK + 1)
