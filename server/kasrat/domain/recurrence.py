"""The length of an appointment, and the occurrences of a weekly schedule rule."""

from collections.abc import Collection
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DEFAULT_DURATION_MINUTES = 60
MIN_DURATION_MINUTES = 15
MAX_DURATION_MINUTES = 240


def get_instant(day: date, local_time: time, time_zone: str) -> datetime:
    """Return the UTC instant of local_time on day in time_zone.

    A time that a clock change skips moves forward by the change; a repeated time is its first.
    """
    return datetime.combine(day, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def list_occurrence_dates(
    weekdays: Collection[int], first_date: date, last_date: date
) -> list[date]:
    """Return the dates from first_date to last_date, inclusive, that fall on the ISO weekdays."""
    day_count = (last_date - first_date).days + 1
    dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [day for day in dates if day.isoweekday() in weekdays]
