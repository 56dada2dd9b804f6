"""The workout log as CSV, in a layout that the importer reads back."""

import csv
import io
from decimal import Decimal
from itertools import groupby
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kasrat.domain.log_files.formula_escape import escape_cell
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession

HEADINGS = [
    "Start time",
    "End time",
    "Workout name",
    "Workout notes",
    "Exercise",
    "Exercise position",
    "Superset id",
    "Set type",
    "Weight (kg)",
    "Reps",
    "Seconds",
    "RPE",
    "Custom muscle",
    "Custom equipment",
    "Custom load type",
]


def export_log(user: User) -> bytes:
    rows = db.session.execute(
        select(WorkoutSession, LoggedSet, Exercise)
        .join(LoggedSet, LoggedSet.session_id == WorkoutSession.id)
        .join(Exercise, Exercise.id == LoggedSet.exercise_id)
        .where(WorkoutSession.user_id == user.id, ~LoggedSet.is_deleted)
        .order_by(
            WorkoutSession.started_at,
            WorkoutSession.id,
            LoggedSet.exercise_position,
            LoggedSet.set_position,
            LoggedSet.logged_at,
        )
        .execution_options(yield_per=1000)
    )
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADINGS)
    for session, session_rows in groupby(rows, key=lambda row: row.WorkoutSession):
        session_cells = build_session_cells(session, ZoneInfo(user.time_zone))
        superset_ids = number_supersets(session.prescription)
        entries = groupby(session_rows, key=lambda row: (row.LoggedSet.entry_id, row.Exercise))
        for position, ((entry_id, exercise), entry_rows) in enumerate(entries, start=1):
            entry_cells = [escape_cell(exercise.name), position, superset_ids.get(entry_id)]
            writer.writerows(
                session_cells + entry_cells + build_set_cells(row.LoggedSet, exercise)
                for row in entry_rows
            )
    # The byte-order mark makes Excel read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def build_session_cells(session: WorkoutSession, zone: ZoneInfo) -> list[object]:
    times = (session.started_at, session.finished_at or session.started_at)
    return [
        *(time.astimezone(zone).isoformat(" ", "seconds") for time in times),
        escape_cell(session.title or ""),
        escape_cell(session.note),
    ]


def build_set_cells(logged_set: LoggedSet, exercise: Exercise) -> list[object]:
    custom_cells = [exercise.primary_muscle, exercise.equipment, exercise.load_type]
    return [
        logged_set.kind,
        format_decimal(logged_set.weight_kg),
        logged_set.reps,
        logged_set.seconds,
        format_decimal(logged_set.rpe) if logged_set.rpe else None,
        *(None if exercise.vetted else cell for cell in custom_cells),
    ]


def number_supersets(prescription: list[dict[str, Any]]) -> dict[str, int]:
    """Map each entry id in a superset to the number of that superset, counted from 1."""
    superset_ids: dict[str, int] = {}
    superset_count = 0
    is_previous_linked = False
    for entry in prescription:
        is_linked = entry["isSupersetWithNext"]
        superset_count += is_linked and not is_previous_linked
        if is_linked or is_previous_linked:
            superset_ids[entry["id"]] = superset_count
        is_previous_linked = is_linked
    return superset_ids


def format_decimal(value: Decimal) -> str:
    return f"{value.normalize():f}"
