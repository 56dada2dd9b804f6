"""Which column of a log file holds which field."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from kasrat.domain.enums import WeightUnit


class Column(StrEnum):
    START = auto()
    END = auto()
    DURATION = auto()
    TITLE = auto()
    WORKOUT_NOTE = auto()
    EXERCISE = auto()
    EXERCISE_NOTE = auto()
    EXERCISE_POSITION = auto()
    SUPERSET = auto()
    SET_KIND = auto()
    WEIGHT = auto()
    WEIGHT_UNIT = auto()
    REPS = auto()
    SECONDS = auto()
    RPE = auto()
    MUSCLE = auto()
    EQUIPMENT = auto()
    LOAD_TYPE = auto()


KG_HEADINGS = ("kg", "kgs", "weight kg", "weight kgs")
LB_HEADINGS = ("lb", "lbs", "weight lb", "weight lbs")
HEADINGS_BY_COLUMN = {
    Column.START: ("date", "start time"),
    Column.END: ("end time",),
    Column.DURATION: ("duration", "duration sec", "workout duration"),
    Column.TITLE: ("workout name", "title"),
    Column.WORKOUT_NOTE: ("workout notes", "description"),
    Column.EXERCISE: ("exercise", "exercise name", "exercise title"),
    Column.EXERCISE_NOTE: ("notes", "exercise notes", "comment"),
    Column.EXERCISE_POSITION: ("exercise position",),
    Column.SUPERSET: ("superset id",),
    Column.SET_KIND: ("set order", "set type"),
    Column.WEIGHT: ("weight", *KG_HEADINGS, *LB_HEADINGS),
    Column.WEIGHT_UNIT: ("weight unit",),
    Column.REPS: ("reps",),
    Column.SECONDS: ("seconds", "duration seconds", "time"),
    Column.RPE: ("rpe",),
    Column.MUSCLE: ("custom muscle", "category"),
    Column.EQUIPMENT: ("custom equipment",),
    Column.LOAD_TYPE: ("custom load type",),
}
COLUMN_BY_HEADING = {
    heading: column for column, headings in HEADINGS_BY_COLUMN.items() for heading in headings
}
REQUIRED_COLUMNS = (Column.START, Column.EXERCISE, Column.WEIGHT, Column.REPS)

# Strong translates its headings but keeps their order. None marks the distance column.
_STRONG_SET_COLUMNS = (
    Column.EXERCISE,
    Column.SET_KIND,
    Column.WEIGHT,
    Column.REPS,
    None,
    Column.SECONDS,
    Column.EXERCISE_NOTE,
    Column.WORKOUT_NOTE,
    Column.RPE,
)
STRONG_ORDERS = (
    (Column.START, Column.TITLE, Column.DURATION, *_STRONG_SET_COLUMNS),
    (Column.START, Column.TITLE, *_STRONG_SET_COLUMNS),
)


@dataclass(frozen=True)
class Layout:
    headings: Sequence[str]
    index_by_column: dict[Column, int]

    @cached_property
    def last_required_index(self) -> int:
        return max(self.index_by_column[column] for column in REQUIRED_COLUMNS)

    @property
    def missing_columns(self) -> list[Column]:
        return [column for column in REQUIRED_COLUMNS if column not in self.index_by_column]

    @cached_property
    def heading_unit(self) -> WeightUnit | None:
        heading = normalize_heading(self.get_heading(Column.WEIGHT))
        if heading in KG_HEADINGS:
            return WeightUnit.KG
        return WeightUnit.LB if heading in LB_HEADINGS else None

    @cached_property
    def is_kasrat_export(self) -> bool:
        return Column.LOAD_TYPE in self.index_by_column

    def get_heading(self, column: Column) -> str:
        return self.headings[self.index_by_column[column]].strip()


def normalize_heading(text: str) -> str:
    return " ".join(re.findall(r"[^\W_]+", text.casefold()))


def match_layout(headings: Sequence[str]) -> Layout:
    """Return the layout that headings describe. It may lack required columns."""
    index_by_column: dict[Column, int] = {}
    for index, name in enumerate(map(normalize_heading, headings)):
        if name in COLUMN_BY_HEADING:
            index_by_column.setdefault(COLUMN_BY_HEADING[name], index)
    layout = Layout(headings, index_by_column)
    return layout if not layout.missing_columns else match_translated_layout(layout)


def match_translated_layout(layout: Layout) -> Layout:
    """Return Strong's layout when every heading that was recognized stands in its position."""
    for order in STRONG_ORDERS:
        index_by_column = {column: index for index, column in enumerate(order) if column}
        if (
            Column.RPE in layout.index_by_column
            and layout.index_by_column.items() <= index_by_column.items()
        ):
            return Layout(layout.headings, index_by_column)
    return layout
