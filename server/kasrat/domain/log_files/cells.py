"""Reads the numbers and keywords of one row. An unusable cell raises RowError."""

import re
from decimal import Decimal

from kasrat.domain import limits
from kasrat.domain.enums import SetKind, WeightUnit
from kasrat.domain.log_files.columns import Column, normalize_heading
from kasrat.domain.log_files.errors import RowError, SkipReason
from kasrat.domain.log_files.table import Row
from kasrat.domain.units import round_half_up

DECIMAL_PATTERN = re.compile(r"-?\d{0,12}[.,]?\d{1,20}([eE][+-]?0?\d)?")
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}[,.\s]\d{3}")
REPS_SUFFIX_PATTERN = re.compile(r"reps?$")
CLOCK_PATTERN = re.compile(r"(?:(\d{1,3}):)?(\d{1,3}):(\d\d)")
SPELLED_DURATION_PATTERN = re.compile(
    r"(?:(\d{1,5})h[a-z]*)?(?:(\d{1,5})m[a-z]*)?(?:(\d{1,5})s[a-z]*)?"
)

UNIT_BY_TEXT = {
    **dict.fromkeys(("kg", "kgs", "kilo", "kilos", "kilogram", "kilograms"), WeightUnit.KG),
    **dict.fromkeys(("lb", "lbs", "pound", "pounds"), WeightUnit.LB),
}
UNIT_SUFFIX_PATTERN = re.compile(rf"({'|'.join(UNIT_BY_TEXT)})$")
# In pounds this is a heavy leg press with a thousands separator, or a decimal comma.
AMBIGUOUS_POUNDS_PATTERN = re.compile(r"1,\d{3}(?!\d)")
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


def parse_decimal(text: str, row: Row, column: Column) -> Decimal:
    """Return text, from column, as a number with a decimal point or comma. Empty text is 0."""
    if text and not DECIMAL_PATTERN.fullmatch(text):
        raise build_row_error(SkipReason.INVALID_VALUE, row, column)
    return Decimal(text.replace(",", ".") or 0)


def read_decimal(row: Row, column: Column) -> Decimal:
    return parse_decimal(row.get_normalized_text(column), row, column)


def read_reps(row: Row) -> int:
    text = REPS_SUFFIX_PATTERN.sub("", row.get_normalized_text(Column.REPS)).strip()
    reps = require_range(
        row, Column.REPS, parse_decimal(text, row, Column.REPS), 0, limits.MAX_REPS
    )
    if reps % 1:
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.REPS)
    return int(reps)


def read_rpe(row: Row) -> Decimal | None:
    """Return None below MIN_RPE: Kasrat's scale starts there, and the set itself is valid."""
    rpe = require_range(row, Column.RPE, read_decimal(row, Column.RPE), 0, limits.MAX_RPE)
    return round_half_up(rpe, 1) if rpe >= limits.MIN_RPE else None


def read_weight(row: Row) -> tuple[Decimal, WeightUnit | None]:
    """Return the weight with the unit in its cell, else in the unit column, else in its heading."""
    text = row.get_normalized_text(Column.WEIGHT)
    suffix = UNIT_SUFFIX_PATTERN.search(text)
    weight = parse_decimal(text[: suffix.start()].strip() if suffix else text, row, Column.WEIGHT)
    cell_unit = UNIT_BY_TEXT[suffix[1]] if suffix else None

    unit_text = row.get_normalized_text(Column.WEIGHT_UNIT)
    column_unit = UNIT_BY_TEXT.get(unit_text)
    if unit_text and (column_unit is None or cell_unit not in (None, column_unit)):
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.WEIGHT_UNIT)
    unit = cell_unit or column_unit or row.layout.heading_unit
    if unit is not WeightUnit.KG and AMBIGUOUS_POUNDS_PATTERN.match(text):
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.WEIGHT)
    return weight, unit


def read_duration_seconds(row: Row, column: Column) -> int:
    """Read `90`, `3,600`, `1:30`, `0:01:30` or `1h 13m`. An empty cell is 0."""
    text = row.get_normalized_text(column)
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
    text = row.get_normalized_text(Column.SET_KIND)
    if DECIMAL_PATTERN.fullmatch(text):
        return SetKind.WORKING
    keyword = normalize_heading(text)
    if keyword not in SET_KIND_BY_TEXT and keyword not in NON_SET_TEXTS:
        raise build_row_error(SkipReason.INVALID_VALUE, row, Column.SET_KIND)
    return SET_KIND_BY_TEXT.get(keyword)
