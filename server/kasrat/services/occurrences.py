"""Stores the occurrences of schedule rules as appointments. The caller commits."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.dialects.postgresql import insert

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus
from kasrat.domain.recurrence import get_instant, list_occurrence_dates
from kasrat.models.appointment import Appointment, ScheduleRule
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.services.schedule_changes import get_last_schedulable_date

MIN_HORIZON = timedelta(weeks=8)
# Generating past the required date makes the following reads free of writes.
GENERATION_MARGIN = timedelta(weeks=4)


def get_horizon_date() -> date:
    return get_now().date() + MIN_HORIZON


def generate_occurrences(rule: ScheduleRule, required_date: date) -> None:
    last_date = min(required_date + GENERATION_MARGIN, rule.end_date or date.max)
    first_date = rule.generated_through + timedelta(days=1)
    rows = [
        {
            "rule_id": rule.id,
            "client_id": rule.client_id,
            "occurrence_date": day,
            "at": get_instant(day, rule.local_time, rule.time_zone),
            "duration_minutes": rule.duration_minutes,
        }
        for day in list_occurrence_dates(rule.weekdays, first_date, last_date)
    ]
    if rows:
        db.session.execute(insert(Appointment).on_conflict_do_nothing(), rows)
    rule.generated_through = max(rule.generated_through, last_date)


def extend_rules(*client_conditions: ColumnElement[bool], through: date = date.min) -> int:
    """Generate occurrences up to the later of through and the horizon. Return the rule count."""
    required_date = min(max(through, get_horizon_date()), get_last_schedulable_date())
    rules = db.session.scalars(
        select(ScheduleRule)
        .join(Client)
        .where(
            *client_conditions,
            Client.status != ClientStatus.ARCHIVED,
            ScheduleRule.generated_through < required_date,
            or_(
                ScheduleRule.end_date.is_(None),
                ScheduleRule.generated_through < ScheduleRule.end_date,
            ),
        )
        .order_by(ScheduleRule.id)
        .with_for_update(of=ScheduleRule)
    ).all()
    yesterday = get_now().date() - timedelta(days=1)
    for rule in rules:
        # Dates that passed while the client was archived get no appointments.
        rule.generated_through = max(rule.generated_through, yesterday)
        generate_occurrences(rule, required_date)
    return len(rules)
