from datetime import timedelta

from sqlalchemy import select

from kasrat.clock import get_now, get_today
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.schemas.schedule import ScheduleRuleCreateRequest
from kasrat.services.schedule_rules import create_rule
from tests.support.factories import save_row


def create_appointment(client, **columns):
    return save_row(Appointment(**{"client": client, "at": get_now()} | columns))


def build_rule_body(client, **fields):
    """The default rule is daily at 07:00, from tomorrow."""
    tomorrow = get_today(client.coach.time_zone) + timedelta(days=1)
    return {
        "clientId": str(client.id),
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "time": "07:00",
        "startDate": tomorrow.isoformat(),
    } | fields


def create_occurrences(client, **fields):
    """Create a rule and return its appointments by time."""
    request = ScheduleRuleCreateRequest.model_validate(build_rule_body(client, **fields))
    rule = create_rule(client.coach, request)
    statement = select(Appointment).where(Appointment.rule_id == rule.id).order_by(Appointment.at)
    return db.session.scalars(statement).all()
