"""Writes many rows in one statement.

Each chunk travels as one JSON value, which is much faster than one parameter for each cell.
All rows of a call must have the same keys.
"""

from collections.abc import Iterable
from functools import cache
from itertools import islice
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from kasrat.models.base import Base, db

CHUNK_ROW_COUNT = 2000


def insert_rows(
    model: type[Base], rows: Iterable[dict[str, Any]], *, replace_existing: bool = False
) -> None:
    """With replace_existing, a row replaces the stored one that has its primary key."""
    row_iterator = iter(rows)
    while chunk := list(islice(row_iterator, CHUNK_ROW_COUNT)):
        statement = build_json_insert(model.__tablename__, tuple(chunk[0]), replace_existing)
        db.session.execute(statement, {"rows": to_json(chunk).decode()})


@cache
def build_json_insert(
    table_name: str, column_names: tuple[str, ...], replace_existing: bool
) -> Insert:
    table = Base.metadata.tables[table_name]
    records = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(column_names, select(records))
    if not replace_existing:
        return statement
    updates = {item: statement.excluded[item.name] for item in table.c if not item.primary_key}
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=updates)
