from decimal import Decimal

from flask import Flask
from sqlalchemy import select

from dev.sample_data.people import HISTORY_WEEK_COUNT, SamplePeople, create_sample_people
from dev.sample_data.training import TrainingProfile, add_training
from kasrat.access.programs import ProgramTarget
from kasrat.app import import_modules
from kasrat.models.base import db
from kasrat.models.user import User

TRAINING_BY_CLIENT_KEY = {
    "kabir": TrainingProfile("upper-lower-muscle", 5, HISTORY_WEEK_COUNT, has_percent_loads=False),
    "priya": TrainingProfile("upper-lower-muscle", 2, HISTORY_WEEK_COUNT, Decimal("0.55"), 20),
    "sana": TrainingProfile("barbell-strength", 3, HISTORY_WEEK_COUNT, Decimal("0.66")),
    "rohan": TrainingProfile("first-weeks-at-the-gym", 4, HISTORY_WEEK_COUNT, Decimal("0.78"), 2),
    "divya": TrainingProfile("dumbbells-at-home", 6, HISTORY_WEEK_COUNT, Decimal("0.5"), 7),
}
LIFTER_TRAINING = TrainingProfile("barbell-strength", 4, HISTORY_WEEK_COUNT, Decimal("0.7"))


def load_sample_data(app: Flask) -> None:
    """Fill a database that has no users.

    Each module of `features` defines `add_sample_data(people)`. They run in alphabetical order,
    after the people and their training history exist.
    """
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)):
            return
        people = create_sample_people()
        add_sample_training(people)
        for module in import_modules("dev.sample_data.features"):
            module.add_sample_data(people)
            db.session.commit()


def add_sample_training(people: SamplePeople) -> None:
    for key, profile in TRAINING_BY_CLIENT_KEY.items():
        add_training(
            ProgramTarget(people.coach, people.clients[key], people.athletes[key]), profile
        )
    add_training(ProgramTarget(people.lifter, None, people.lifter), LIFTER_TRAINING)
    db.session.commit()
