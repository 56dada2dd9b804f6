"""Turns a log file into workouts. Rows are grouped by start time and never deduplicated."""

import unicodedata
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import islice

from kasrat.domain.enums import WeightUnit
from kasrat.domain.limits import (
    MAX_IMPORT_ROW_COUNT,
    MAX_NAME_LENGTH,
    MAX_SET_SECONDS,
    MAX_WEIGHT_KG,
)
from kasrat.domain.log_files import cells
from kasrat.domain.log_files.columns import Column
from kasrat.domain.log_files.errors import LogFileError, RowError, SkipReason
from kasrat.domain.log_files.parsed_log import (
    ParsedEntry,
    ParsedExercise,
    ParsedLog,
    ParsedSet,
    ParsedWorkout,
    SkippedRow,
)
from kasrat.domain.log_files.table import Row, read_rows
from kasrat.domain.log_files.timestamps import DateOrder, TimestampParser, find_date_order
from kasrat.domain.units import convert_to_kg

# Empty lines also take time to read. A spreadsheet saves at most 1,048,576 rows.
MAX_LINE_COUNT = 1_200_000


def parse_log(
    content: bytes,
    *,
    time_zone: str,
    now: datetime,
    unit: WeightUnit | None = None,
    date_order: DateOrder | None = None,
) -> ParsedLog:
    """Parse content. unit and date_order apply only where the file leaves them open."""
    start_texts = list_start_texts(content)
    timestamps = TimestampParser(time_zone, date_order or find_date_order(start_texts))
    builder = LogBuilder(timestamps, now, unit)
    skipped_rows = []
    for row in read_rows(content):
        try:
            builder.add_row(row)
        except RowError as error:
            skipped_rows.append(SkippedRow(row.line_number, error.reason, error.column_name))
    workouts = sorted(builder.workouts.values(), key=lambda workout: workout.started_at)
    return ParsedLog(workouts, skipped_rows, builder.is_unit_missing)


def list_start_texts(content: bytes) -> list[str]:
    size_error = LogFileError(
        "import_too_many_rows",
        f"the file must have at most {MAX_IMPORT_ROW_COUNT} rows in {MAX_LINE_COUNT} lines",
        {"maxRowCount": str(MAX_IMPORT_ROW_COUNT)},
    )
    if max(content.count(b"\n"), content.count(b"\r")) > MAX_LINE_COUNT:
        raise size_error
    rows = islice(read_rows(content), MAX_IMPORT_ROW_COUNT + 1)
    texts = [row.get_text(Column.START) for row in rows]
    if len(texts) > MAX_IMPORT_ROW_COUNT:
        raise size_error
    return texts


@dataclass
class LogBuilder:
    timestamps: TimestampParser
    now: datetime
    default_unit: WeightUnit | None
    workouts: dict[datetime, ParsedWorkout] = field(default_factory=dict)
    is_unit_missing: bool = False

    def add_row(self, row: Row) -> None:
        if not row.has_matching_column_count:
            raise RowError(SkipReason.COLUMN_COUNT)
        started_at = self.read_start(row)
        exercise = read_exercise(row)
        parsed_set = self.read_set(row)
        if parsed_set is None:
            return
        if started_at not in self.workouts:
            title = row.get_text(Column.TITLE)[:MAX_NAME_LENGTH]
            self.workouts[started_at] = ParsedWorkout(
                started_at, self.read_end(row, started_at), title
            )
        workout = self.workouts[started_at]
        add_notes(workout, row, exercise)
        find_or_add_entry(workout, row, exercise).sets.append(parsed_set)

    def read_start(self, row: Row) -> datetime:
        started_at = self.timestamps.parse(row.get_text(Column.START))
        if started_at is None:
            raise cells.build_row_error(SkipReason.INVALID_DATE, row, Column.START)
        if started_at > self.now:
            raise cells.build_row_error(SkipReason.FUTURE_DATE, row, Column.START)
        return started_at

    def read_end(self, row: Row, started_at: datetime) -> datetime:
        """Return started_at when the length is unknown, or implausible because a timer ran on."""
        end_text = row.get_text(Column.END)
        finished_at = self.timestamps.parse(end_text) if end_text else None
        if finished_at:
            duration_seconds = (finished_at - started_at).total_seconds()
        else:
            duration_seconds = cells.read_duration_seconds(row, Column.DURATION)
        is_plausible = 0 <= duration_seconds <= MAX_SET_SECONDS
        return started_at + timedelta(seconds=duration_seconds if is_plausible else 0)

    def read_set(self, row: Row) -> ParsedSet | None:
        kind = cells.read_set_kind(row)
        if kind is None:
            return None
        weight, file_unit = cells.read_weight(row)
        unit = file_unit or self.default_unit
        # Without a unit the result serves only a preview, where lb rejects the fewest rows.
        weight_kg = convert_to_kg(weight, unit or WeightUnit.LB)
        cells.require_range(row, Column.WEIGHT, weight_kg, 0, MAX_WEIGHT_KG)
        parsed_set = ParsedSet(
            kind, weight_kg, cells.read_reps(row), cells.read_set_seconds(row), cells.read_rpe(row)
        )
        if not (weight_kg or parsed_set.reps or parsed_set.seconds):
            raise RowError(SkipReason.EMPTY_SET)
        self.is_unit_missing |= unit is None and weight_kg > 0
        return parsed_set


def read_exercise(row: Row) -> ParsedExercise:
    name = " ".join(unicodedata.normalize("NFC", row.get_text(Column.EXERCISE)).split())
    if not name:
        raise cells.build_row_error(SkipReason.MISSING_VALUE, row, Column.EXERCISE)
    return ParsedExercise(
        name=name[:MAX_NAME_LENGTH],
        muscle=row.get_normalized_text(Column.MUSCLE),
        equipment=row.get_normalized_text(Column.EQUIPMENT),
        load_type=row.get_normalized_text(Column.LOAD_TYPE),
    )


def add_notes(workout: ParsedWorkout, row: Row, exercise: ParsedExercise) -> None:
    if workout_note := row.get_text(Column.WORKOUT_NOTE):
        workout.notes[workout_note] = None
    if exercise_note := row.get_text(Column.EXERCISE_NOTE):
        workout.notes[f"{exercise.name}: {exercise_note}"] = None


def find_or_add_entry(workout: ParsedWorkout, row: Row, exercise: ParsedExercise) -> ParsedEntry:
    """Continue the previous row's entry, so that an exercise in two blocks stays two entries."""
    entry = ParsedEntry(
        exercise, row.get_text(Column.SUPERSET), row.get_text(Column.EXERCISE_POSITION)
    )
    last_entry = workout.entries[-1] if workout.entries else None
    if last_entry and (last_entry.exercise, last_entry.position) == (exercise, entry.position):
        return last_entry
    workout.entries.append(entry)
    return entry
