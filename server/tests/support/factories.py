"""Users, clients and intakes. Each factory commits; keyword arguments override columns."""

from uuid import uuid4

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus, Role
from kasrat.domain.health_screen import HealthQuestion
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.intake import IntakeRequest
from kasrat.services.intake import store_intake


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_lifter(**columns):
    defaults = {
        "role": Role.LIFTER,
        "display_name": "Meera Das",
        "email": f"{uuid4().hex}@example.com",
        "adult_confirmed": True,
    }
    return save_row(User(**defaults | columns))


def create_coach(**columns):
    return create_lifter(**{"role": Role.TRAINER, "display_name": "Arjun Rao"} | columns)


def create_client(coach=None, **columns):
    """Return an active client. `client.user` is the athlete and `client.coach` the coach."""
    if "user" not in columns:
        columns["user"] = create_lifter(role=Role.CLIENT, display_name="Priya Nair")
    defaults = {
        "coach": coach or create_coach(),
        "name": "Priya Nair",
        "goal": "Fat loss",
        "status": ClientStatus.ACTIVE,
        "linked_at": get_now(),
    }
    return save_row(Client(**defaults | columns))


def create_managed_client(coach=None, **columns):
    return create_client(coach, user=create_lifter(role=Role.CLIENT, email=None), **columns)


def build_health_answers(**answers):
    return {question.value: False for question in HealthQuestion} | answers


def build_intake_body(**fields):
    return {
        "birthDate": "1994-06-15",
        "goal": "gain",
        "experience": "intermediate",
        "daysPerWeek": 3,
        "sessionMinutes": 60,
        "equipment": ["barbell", "dumbbell", "machine", "cable"],
        "heightCm": 170,
        "weightKg": 70,
        "sex": "female",
        "dietType": "veg",
        "healthAnswers": build_health_answers(),
        "aiConsent": True,
    } | fields


def create_intake(user, **fields):
    """fields are camelCase, as in the request body."""
    request = IntakeRequest.model_validate(build_intake_body(**fields))
    return save_row(store_intake(user, request, is_coach_review_required=False))


def create_client_with_intake(coach=None, **intake_fields):
    client = create_client(coach)
    create_intake(client.user, **intake_fields)
    return client
