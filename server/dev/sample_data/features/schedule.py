"""The sample coach's recurring sessions, with the outcomes of the last three weeks."""

from datetime import time, timedelta

from sqlalchemy import select

from dev.sample_data.people import SamplePeople
from kasrat.clock import get_now, get_today
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import AppointmentOutcome
from kasrat.domain.recurrence import get_instant
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.schemas.schedule import (
    AppointmentCreateRequest,
    AppointmentTimeRequest,
    ScheduleRuleCreateRequest,
)
from kasrat.services import appointments, schedule_rules

RULE_BY_CLIENT_KEY = {
    "kabir": ([1, 3, 5], "05:30"),
    "rohan": ([1, 3, 5, 7], "06:00"),
    "priya": ([1, 2, 4, 6], "07:00"),
    "divya": ([1, 4], "18:30"),
    "sana": ([2, 5, 7], "19:30"),
}
MISSED_SESSION_COUNT = 2


def add_sample_data(people: SamplePeople) -> None:
    start_date = get_today(people.coach.time_zone) - timedelta(weeks=3)
    for key, (weekdays, local_time) in RULE_BY_CLIENT_KEY.items():
        request = ScheduleRuleCreateRequest(
            client_id=people.clients[key].id,
            weekdays=weekdays,
            time=local_time,
            start_date=start_date,
        )
        schedule_rules.create_rule(people.coach, request)
    mark_past_outcomes(people)
    add_moved_session(people)


def mark_past_outcomes(people: SamplePeople) -> None:
    """Rohan's latest session stays unmarked, and he missed the two before it."""
    past = db.session.scalars(
        select(Appointment)
        .where(Appointment.at < get_now() - timedelta(hours=1), Appointment.rule_id.is_not(None))
        .order_by(Appointment.at.desc())
    ).all()
    unmarked, *earlier = [row for row in past if row.client_id == people.clients["rohan"].id]
    for appointment in past:
        if appointment is not unmarked:
            appointment.outcome = AppointmentOutcome.COMPLETED
    for appointment in earlier[:MISSED_SESSION_COUNT]:
        local_date = get_local_date(appointment.at, people.coach.time_zone)
        appointments.store_outcome(appointment, AppointmentOutcome.MISSED, local_date)
        event = db.session.scalars(select(ActivityEvent).filter_by(subject_id=appointment.id)).one()
        event.at = appointment.at + timedelta(hours=1)


def add_moved_session(people: SamplePeople) -> None:
    coach = people.coach
    at = get_instant(get_today(coach.time_zone), time(17), coach.time_zone)
    request = AppointmentCreateRequest(client_id=people.clients["vikram"].id, at=at)
    appointments.create_appointment(coach, request)
    appointments.reschedule_appointment(
        coach, request.id, AppointmentTimeRequest(at=at + timedelta(days=1, hours=2))
    )
