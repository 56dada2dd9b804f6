"""Program bodies and rows. `body` dictionaries are camelCase, as in a request."""

from decimal import Decimal

from kasrat.access.programs import ProgramTarget
from kasrat.clock import get_today
from kasrat.domain.one_rep_max import OneRepMaxSource
from kasrat.models.base import db
from kasrat.models.one_rep_max import OneRM
from kasrat.schemas.programs import ProgramContent
from kasrat.services.program_drafts import add_draft
from kasrat.services.program_publishing import publish_draft
from tests.support.factories import save_row

EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7]


def build_program_body(weeks=2, day_count=2, exercise_ids=("back-squat",), **set_fields):
    prescribed_set = {"repRange": [8, 10], "pct1RM": 0.77} | set_fields
    days = [
        {
            "id": f"day-{day_number}",
            "week": week,
            "title": f"Workout {day_number}",
            "exercises": [
                {"id": f"row-{index}", "exerciseId": exercise_id, "sets": [prescribed_set] * 3}
                for index, exercise_id in enumerate(exercise_ids)
            ],
        }
        for week in range(1, weeks + 1)
        for day_number in range(1, day_count + 1)
    ]
    return {"title": "Strength base", "weeks": weeks, "days": days}


def get_client_target(client):
    return ProgramTarget(client.coach, client, client.user)


def get_personal_target(user):
    return ProgramTarget(user, client=None, athlete=user)


def create_draft(target, body=None, **options):
    content = ProgramContent.model_validate(body or build_program_body())
    return save_row(add_draft(target, content, **options))


def create_published_program(target, body=None, start_date=None, weekdays=EVERY_WEEKDAY):
    """By default the first day is due today and the others follow on consecutive dates."""
    program = publish_draft(create_draft(target, body), target, start_date, weekdays)
    db.session.commit()
    return program


def create_tested_max(athlete, kg, exercise_id="back-squat"):
    return save_row(
        OneRM(
            user_id=athlete.id,
            exercise_id=exercise_id,
            kg=Decimal(kg),
            source=OneRepMaxSource.TESTED,
            date=get_today(athlete.time_zone),
        )
    )


def get_first_set(program_json):
    return program_json["days"][0]["exercises"][0]["sets"][0]
