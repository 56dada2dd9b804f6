"""Stores the catalogs that ship with the server. Running it again applies their changes."""

from dataclasses import asdict

from sqlalchemy.dialects.postgresql import insert

from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.services.diet.food_catalog import store_food_catalog


def store_catalogs() -> None:
    store_exercise_catalog()
    store_food_catalog()
    db.session.commit()


def store_exercise_catalog() -> None:
    rows = [{**asdict(exercise), "vetted": True} for exercise in load_exercise_catalog()]
    statement = insert(Exercise)
    updates = {column_name: statement.excluded[column_name] for column_name in rows[0]}
    db.session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=updates), rows)
