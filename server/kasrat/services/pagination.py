"""Keyset pagination, newest first, so a page costs the same at any depth."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kasrat.errors import ApiError
from kasrat.models.base import db

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def load_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    page_size: int,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return the rows after cursor, and the next cursor. statement must select both columns."""
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    rows = db.session.execute(
        statement.order_by(time_column.desc(), id_column.desc()).limit(page_size + 1)
    ).all()
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]._mapping
    return rows[:page_size], encode_cursor(last_row[time_column], last_row[id_column])


def encode_cursor(instant: datetime, row_id: UUID) -> str:
    return f"{(instant - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, _, row_id = cursor.partition("_")
    try:
        return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            "cursor must be the nextCursor of an earlier response",
        ) from error
