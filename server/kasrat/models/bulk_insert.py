from collections.abc import Iterable
from functools import cache
from itertools import islice
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Insert, Text, bindparam, cast, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSON

from kasrat.models.base import Base, db

CHUNK_ROW_COUNT = 2000


def insert_rows(model: type[Base], rows: Iterable[dict[str, Any]]) -> None:
    """Insert rows that all have the same keys.

    Each chunk travels as one JSON value, which is much faster than one parameter for each cell.
    """
    row_iterator = iter(rows)
    while chunk := list(islice(row_iterator, CHUNK_ROW_COUNT)):
        statement = build_json_insert(model.__tablename__, tuple(chunk[0]))
        db.session.execute(statement, {"rows": to_json(chunk).decode()})


@cache
def build_json_insert(table_name: str, column_names: tuple[str, ...]) -> Insert:
    table = Base.metadata.tables[table_name]
    records = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(column_names, select(records))
