"""Invites, and dated rows for the coaching tests."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from kasrat.clock import get_now, get_today
from kasrat.domain.dates import DEFAULT_TIME_ZONE
from kasrat.domain.enums import ClientStatus, SessionStatus
from kasrat.models.invite import Invite
from kasrat.models.workout_session import WorkoutSession
from kasrat.services.codes import generate_code
from tests.support.check_in_factories import create_check_in
from tests.support.factories import create_client, save_row
from tests.support.schedule_factories import create_appointment

NEW_CLIENT_BODY = {"name": "Neha Kulkarni", "goal": "Fat loss"}
ATTESTATION_BODY = {"adultConfirmed": True, "consentConfirmed": True}


def get_past_date(days_ago):
    return get_today(DEFAULT_TIME_ZONE) - timedelta(days=days_ago)


def get_past_instant(days_ago, hour=7):
    return datetime.combine(get_past_date(days_ago), time(hour), ZoneInfo(DEFAULT_TIME_ZONE))


def create_invited_client(coach=None, **columns):
    return create_client(coach, user=None, status=ClientStatus.INVITED, linked_at=None, **columns)


def create_invite(client=None, **columns):
    client = client or create_invited_client()
    defaults = {
        "code": generate_code(),
        "coach_id": client.coach_id,
        "client_id": client.id,
        "expires_at": get_now() + timedelta(days=30),
    }
    return save_row(Invite(**defaults | columns))


def create_established_client(coach=None, **columns):
    """Return a client who was linked 60 days ago and checked in yesterday."""
    client = create_client(coach, **{"linked_at": get_past_instant(60)} | columns)
    create_dated_check_in(client.user, days_ago=1)
    return client


def create_dated_check_in(user, days_ago):
    return create_check_in(user, date=get_past_date(days_ago), weight_kg=Decimal(70))


def create_session_row(user, days_ago=0, **columns):
    defaults = {
        "user_id": user.id,
        "status": SessionStatus.FINISHED,
        "started_at": get_past_instant(days_ago),
        "finished_at": get_past_instant(days_ago, hour=8),
        "local_date": get_past_date(days_ago),
        "planned_day_count": 3,
    }
    return save_row(WorkoutSession(**defaults | columns))


def create_marked_appointment(client, days_ago, outcome, hour=7):
    return create_appointment(client, at=get_past_instant(days_ago, hour), outcome=outcome)
