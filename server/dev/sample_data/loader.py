from flask import Flask
from sqlalchemy import select

from dev.sample_data.people import create_sample_people
from kasrat.app import import_modules
from kasrat.models.base import db
from kasrat.models.user import User


def load_sample_data(app: Flask) -> None:
    """Fill a database that has no users.

    Each module of `features` defines `add_sample_data(people)`. They run in alphabetical order,
    after the people and their training history exist.
    """
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)):
            return
        people = create_sample_people()
        for module in import_modules("dev.sample_data.features"):
            module.add_sample_data(people)
            db.session.commit()
