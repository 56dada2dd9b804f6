"""Local calendar arithmetic. Weeks run from Monday to Sunday."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

DEFAULT_TIME_ZONE = "Asia/Kolkata"
ADULT_AGE_YEARS = 18
ONE_WEEK = timedelta(weeks=1)
# Local dates differ from the UTC date by at most one day.
TIME_ZONE_MARGIN = timedelta(days=1)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def calculate_age(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)
