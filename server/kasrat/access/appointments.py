"""Authorized access to a coach's appointments."""

from uuid import UUID

from sqlalchemy import select

from kasrat.access.clients import require_writable_client
from kasrat.errors import NotFoundError
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User


def get_writable_appointment(coach: User, appointment_id: UUID) -> Appointment:
    """Return the appointment, locked until commit so that concurrent edits apply in turn."""
    appointment = db.session.scalar(
        select(Appointment)
        .join(Client)
        .where(Appointment.id == appointment_id, Client.coach_id == coach.id)
        .with_for_update(of=Appointment)
    )
    if appointment is None:
        raise NotFoundError("appointment")
    require_writable_client(coach, appointment.client)
    return appointment
