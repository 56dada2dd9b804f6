from datetime import UTC, date, datetime

from kasrat.domain.dates import get_local_date


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return get_local_date(get_now(), time_zone)
