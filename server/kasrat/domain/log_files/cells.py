"""Reads the numbers and keywords of one row. An unusable cell raises RowError."""

import re
from decimal import Decimal

from kasrat.domain import limits
from kasrat.domain.enums import SetKind, WeightUnit
from kasrat.domain.log_files.columns import Column, normalize_heading
from kasrat.domain.log_files.errors import RowError, SkipReason
from kasrat.domain.log_files.table import Row
from kasrat.domain.units import convert_to_kg, round_half_up

DECIMAL_PATTERN = re.compile(r"-?\d{0,12}[.,]?\d{1,20}([eE][+-]?0?\d)?")
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}[,.\s]\d{3}")
CLOCK_PATTERN = re.compile(r"(?:(\d{1,3}):)?(\d{1,3}):(\d\d)")
SPELLED_DURATION_PATTERN = re.compile(
    r"(?:(\d{1,5})h[a-z]*)?(?:(\d{1,5})m[a-z]*)?(?:(\d{1,5})s[a-z]*)?"
)

UNIT_BY_TEXT = {
    "kg": WeightUnit.KG,
    "kgs": WeightUnit.KG,
    "lb": WeightUnit.LB,
    "lbs": WeightUnit.LB,
}
SET_KIND_BY_TEXT = {
    "": SetKind.WORKING,
    "normal": SetKind.WORKING,
    "working": SetKind.WORKING,
    "w": SetKind.WARM_UP,
    "warmup": SetKind.WARM_UP,
    "warm up": SetKind.WARM_UP,
    "d": SetKind.DROP,
    "drop": SetKind.DROP,
    "dropset": SetKind.DROP,
    "f": SetKind.FAILURE,
    "failure": SetKind.FAILURE,
}
NON_SET_TEXTS = {"rest timer", "note"}


def build_row_error(reason: SkipReason, row: Row, column: Column) -> RowError:
    return RowError(reason, row.layout.get_heading(column))


def require_range(row: Row, column: Column, value: Decimal, minimum: int, maximum: int) -> Decimal:
    if not minimum <= value <= maximum:
        raise build_row_error(SkipReason.OUT_OF_RANGE, row, column)
    return value


def read_decimal(row: Row, column: Column) -> Decimal:
    """Return the cell as a number with a decimal point or comma. An empty cell is 0."""
    text = row.get_text(column) or "0"
    if not DECIMAL_PATTERN.fullmatch(text):
        raise build_row_error(SkipReason.INVALID_VALUE, row, column)
    return Decimal(text.replace(",", "."))


def read_reps(row: Row) -> int:
    reps = require_range(row, Column.REPS, read_decimal(row, Column.REPS), 0, limits.MAX_REPS)
    if reps % 1:
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.REPS)
    return int(reps)


def read_rpe(row: Row) -> Decimal | None:
    """Return None below MIN_RPE: Kasrat's scale starts there, and the set itself is valid."""
    rpe = require_range(row, Column.RPE, read_decimal(row, Column.RPE), 0, limits.MAX_RPE)
    return round_half_up(rpe, 1) if rpe >= limits.MIN_RPE else None


def read_unit(row: Row) -> WeightUnit | None:
    text = row.get_text(Column.WEIGHT_UNIT).casefold()
    if text and text not in UNIT_BY_TEXT:
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.WEIGHT_UNIT)
    return UNIT_BY_TEXT.get(text)


def read_weight_kg(row: Row, unit: WeightUnit) -> Decimal:
    weight_kg = convert_to_kg(read_decimal(row, Column.WEIGHT), unit)
    return require_range(row, Column.WEIGHT, weight_kg, 0, limits.MAX_WEIGHT_KG)


def read_duration_seconds(row: Row, column: Column) -> int:
    """Read `90`, `3,600`, `1:30`, `0:01:30` or `1h 13m`. An empty cell is 0."""
    text = row.get_text(column).casefold()
    if GROUPED_INTEGER_PATTERN.fullmatch(text):
        return int(re.sub(r"\D", "", text))
    match = CLOCK_PATTERN.fullmatch(text) or SPELLED_DURATION_PATTERN.fullmatch(
        "".join(text.split())
    )
    if match is None:
        return int(round_half_up(read_decimal(row, column)))
    hours, minutes, seconds = map(int, match.groups("0"))
    return hours * 3600 + minutes * 60 + seconds


def read_set_seconds(row: Row) -> int | None:
    seconds = Decimal(read_duration_seconds(row, Column.SECONDS))
    return int(require_range(row, Column.SECONDS, seconds, 0, limits.MAX_SET_SECONDS)) or None


def read_set_kind(row: Row) -> SetKind | None:
    """Return None for a row that is no set, such as Strong's rest timer."""
    text = row.get_text(Column.SET_KIND)
    if DECIMAL_PATTERN.fullmatch(text):
        return SetKind.WORKING
    keyword = normalize_heading(text)
    if keyword not in SET_KIND_BY_TEXT and keyword not in NON_SET_TEXTS:
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.SET_KIND)
    return SET_KIND_BY_TEXT.get(keyword)
