"""The checks and notifications that every change to a schedule shares."""

from datetime import date, timedelta
from http import HTTPStatus

from kasrat.clock import get_now
from kasrat.errors import ApiError
from kasrat.models.client import Client
from kasrat.services.live_updates import emit_change

MAX_DISTANCE_DAYS = 730


def get_last_schedulable_date() -> date:
    return get_now().date() + timedelta(days=MAX_DISTANCE_DAYS)


def require_schedulable_date(day: date) -> None:
    if abs((day - get_now().date()).days) > MAX_DISTANCE_DAYS:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "appointment_out_of_range",
            f"the date must be within {MAX_DISTANCE_DAYS} days of today, got {day}",
        )


def emit_schedule_change(client: Client) -> None:
    """Call it after the commit."""
    emit_change(client.coach_id, ["schedule", "clients", "activity"])
    if client.user_id:
        emit_change(client.user_id, ["schedule"])
