"""All of an account's data as one JSON document, with one array for each table."""

from collections.abc import Iterator
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, select

from kasrat.domain.enums import ProgramStatus
from kasrat.models.base import Base, db

EXPORT_FORMAT_VERSION = 1
FETCH_ROW_COUNT = 20
# Credentials, counters, and roll-ups of the exported sets. A test fails for an unlisted table.
OMITTED_TABLE_NAMES = {
    "athlete_exercise_stats",
    "auth_tokens",
    "draft_reports",
    "draft_requests",
    "exercise_grants",
    "exercise_results",
    "health_reviews",
    "invite_failures",
    "sign_in_codes",
}
# A rationale is hidden from clients, and the others are a store credential and a derived copy.
OMITTED_COLUMN_NAMES = {"rationale", "receipt", "thumbnail"}


def build_row_filters(user_id: UUID) -> dict[str, ColumnElement[bool]]:
    """Return, for each exported table, the rows that the user wrote or may see."""
    columns = {name: table.c for name, table in Base.metadata.tables.items()}
    filters: dict[str, ColumnElement[bool]] = {"users": columns["users"].id == user_id}

    def add_children(parent_name: str, column_name: str, *table_names: str) -> None:
        parent_ids = select(columns[parent_name].id).where(filters[parent_name])
        filters.update({name: columns[name][column_name].in_(parent_ids) for name in table_names})

    add_children("users", "user_id", "intakes", "health_risks", "one_rep_maxes", "check_ins")
    add_children("users", "user_id", "workout_sessions", "history_imports", "subscriptions")
    add_children("users", "athlete_id", "planned_workouts")
    add_children("users", "owner_id", "foods", "exercises")
    add_children("users", "coach_id", "clients", "invites", "activity_events", "report_brandings")
    add_children("workout_sessions", "session_id", "logged_sets")
    add_children("check_ins", "check_in_id", "check_in_photos")
    add_children("clients", "client_id", "client_notes", "report_comments")

    clients, programs, diet_plans = columns["clients"], columns["programs"], columns["diet_plans"]
    shared_client_ids = select(clients.id).where(filters["clients"] | (clients.user_id == user_id))
    for name in ("schedule_rules", "appointments", "weekly_summaries"):
        filters[name] = columns[name].client_id.in_(shared_client_ids)
    granted_ids = select(columns["exercise_grants"].exercise_id).filter_by(user_id=user_id)
    filters["exercises"] |= columns["exercises"].id.in_(granted_ids)
    filters["logged_sets"] &= ~columns["logged_sets"].is_deleted
    filters["programs"] = (programs.owner_id == user_id) | (
        (programs.athlete_id == user_id) & (programs.status != ProgramStatus.DRAFT)
    )
    filters["diet_plans"] = (diet_plans.coach_id == user_id) | (
        (diet_plans.athlete_id == user_id) & diet_plans.signed_at.is_not(None)
    )
    return filters


def stream_account_export(user_id: UUID) -> Iterator[bytes]:
    """Yield the document in pieces, because its photos (base64) can exceed a worker's memory."""
    yield b'{"formatVersion":%d' % EXPORT_FORMAT_VERSION
    for table_name, row_filter in build_row_filters(user_id).items():
        table = Base.metadata.tables[table_name]
        columns = [c.label(to_camel(c.name)) for c in table.c if c.name not in OMITTED_COLUMN_NAMES]
        rows = db.session.execute(
            select(*columns).where(row_filter).execution_options(yield_per=FETCH_ROW_COUNT)
        )
        yield b",\n%b:[" % to_json(to_camel(table_name))
        for index, row in enumerate(rows.mappings()):
            yield (b",\n" if index else b"\n") + to_json(dict(row), bytes_mode="base64")
        yield b"]"
    yield b"}\n"
