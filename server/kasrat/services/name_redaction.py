"""Removes a deleted client's name from the coach's other programs. The caller commits.

A program that was copied from the client's can name them in a title or a note, and so can the
workouts, sessions and feed events that were made from the copy.
"""

from collections.abc import Collection
from functools import partial
from typing import Any

from pydantic import JsonValue
from sqlalchemy import ColumnElement, Select, Text, cast, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute

from kasrat.domain.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from kasrat.domain.text import replace_words
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import Entity, db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession

REPLACEMENT_TEXT = "client"
MIN_NAME_LENGTH = 2
MAX_LENGTH_BY_TEXT_KEY = {"title": MAX_NAME_LENGTH, "note": MAX_NOTE_LENGTH}
# Terms that contain a given name and are not in the exercise catalog.
TRAINING_TERMS = ("max effort", "max reps", "max strength", "max weight", "rep max", "training max")


def redact_client_name(client: Client, user: User) -> None:
    names = list_name_variants(client.name, user.display_name)
    if not names:
        return
    kept_phrases = list_kept_phrases(client, user, names)
    redact = partial(redact_rows, names=names, kept_phrases=kept_phrases)
    programs = (
        select(Client.name)
        .select_from(Program)
        .outerjoin(Client, Client.id == Program.client_id)
        .where(Program.owner_id == client.coach_id, Program.client_id.is_distinct_from(client.id))
    )
    workouts = programs.join(PlannedWorkout, PlannedWorkout.program_id == Program.id)
    sessions = workouts.join(WorkoutSession, WorkoutSession.planned_workout_id == PlannedWorkout.id)
    events = select(Client.name).join(ActivityEvent).where(Client.coach_id == client.coach_id)

    # The new version stops a builder that is open with the old text from saving it unnoticed.
    redact(Program, programs, [Program.title, Program.days], version=Program.version + 1)
    redact(PlannedWorkout, workouts, [PlannedWorkout.title, PlannedWorkout.exercises])
    # A new updated_at would hide the session from a former coach.
    redact(
        WorkoutSession,
        sessions,
        [WorkoutSession.title, WorkoutSession.prescription],
        updated_at=WorkoutSession.updated_at,
    )
    redact(ActivityEvent, events, [ActivityEvent.values])


def list_name_variants(client_name: str, display_name: str) -> set[str]:
    """Return both names, their first words and the surname, each as typed and in other cases.

    A single word is not converted to lower case, so that deleting "Max" leaves "max" alone.
    """
    full_names = {client_name, display_name}
    names = {*full_names, *(name.split()[0] for name in full_names), display_name.split()[-1]}
    variants = {variant for name in names for variant in (name, name.title(), name.upper())}
    variants |= {name.lower() for name in full_names if " " in name}
    return {variant for variant in variants if len(variant) >= MIN_NAME_LENGTH}


def list_kept_phrases(client: Client, user: User, names: Collection[str]) -> set[str]:
    """Return the exercises, terms and other people's full names that contain one of names."""
    exercise_names = db.session.scalars(select(Exercise.name).where(Exercise.vetted))
    client_names = db.session.scalars(select(Client.name).filter_by(coach_id=client.coach_id))
    phrases = {*TRAINING_TERMS, *exercise_names, *client_names, client.coach.display_name}
    name_words = {name.casefold() for name in names}
    deleted_words = set(f"{client.name} {user.display_name}".casefold().split())
    return {
        phrase
        for phrase in phrases
        if (words := set(phrase.casefold().split())) & name_words and words - deleted_words
    }


def redact_rows(
    model: type[Entity],
    client_names: Select[str],
    columns: list[InstrumentedAttribute[Any]],
    *,
    names: Collection[str],
    kept_phrases: Collection[str],
    **other_values: ColumnElement[Any] | InstrumentedAttribute[Any],
) -> None:
    """Redact columns in the rows of model that client_names joins, and set other_values there."""
    has_name = or_(
        *(
            cast(column, Text).contains(name, autoescape=True)
            for column in columns
            for name in names
        )
    )
    statement = client_names.add_columns(model.id, *columns).where(has_name)
    for client_name, row_id, *values in db.session.execute(statement).all():
        # A name that this row's own client shares refers to that client.
        own_words = set((client_name or "").casefold().split())
        other_names = [name for name in names if not own_words >= set(name.casefold().split())]
        original = {column.key: value for column, value in zip(columns, values, strict=True)}
        redacted = redact_document(original, other_names, kept_phrases)
        if redacted != original:
            db.session.execute(
                update(model).filter_by(id=row_id).values(**redacted, **other_values)
            )


def redact_document(
    document: JsonValue, names: Collection[str], kept_phrases: Collection[str], key: str = ""
) -> Any:  # noqa: ANN401
    """Return document with names replaced in each title and note."""
    if isinstance(document, dict):
        return {
            name: redact_document(value, names, kept_phrases, name)
            for name, value in document.items()
        }
    if isinstance(document, list):
        return [redact_document(item, names, kept_phrases) for item in document]
    if isinstance(document, str) and key in MAX_LENGTH_BY_TEXT_KEY:
        redacted_text = replace_words(document, names, REPLACEMENT_TEXT, kept_phrases=kept_phrases)
        return redacted_text[: MAX_LENGTH_BY_TEXT_KEY[key]]
    return document
