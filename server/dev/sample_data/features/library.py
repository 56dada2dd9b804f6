"""The sample coach's own exercise, and a tested 1RM."""

from datetime import timedelta
from decimal import Decimal

from dev.sample_data.people import SamplePeople
from kasrat.clock import get_today
from kasrat.domain.enums import Equipment, Muscle
from kasrat.domain.one_rep_max import OneRepMaxSource
from kasrat.models.base import db
from kasrat.models.one_rep_max import OneRM
from kasrat.schemas.exercises import CreateExerciseRequest
from kasrat.services.custom_exercises import create_exercise


def add_sample_data(people: SamplePeople) -> None:
    request = CreateExerciseRequest(
        name="Sandbag shoulder toss",
        primary_muscle=Muscle.GLUTES,
        secondary_muscles=[Muscle.BACK, Muscle.QUADS],
        equipment=Equipment.OTHER,
        cues=["Lap the bag first", "Drive your hips and let it go over one shoulder"],
    )
    create_exercise(people.coach, request)
    athlete = people.athletes["priya"]
    db.session.merge(
        OneRM(
            user_id=athlete.id,
            exercise_id="barbell-hip-thrust",
            kg=Decimal(85),
            source=OneRepMaxSource.TESTED,
            date=get_today(athlete.time_zone) - timedelta(days=20),
        )
    )
