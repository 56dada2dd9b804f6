"""The content of a log file, independent of the app that wrote it."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from kasrat.domain.enums import SetKind
from kasrat.domain.log_files.errors import SkipReason


@dataclass(frozen=True, slots=True)
class ParsedSet:
    kind: SetKind
    weight_kg: Decimal
    reps: int
    seconds: int | None
    rpe: Decimal | None


@dataclass(frozen=True, slots=True)
class ParsedExercise:
    """An exercise as the file names it. The other fields are empty unless the file has them."""

    name: str
    muscle: str = ""
    equipment: str = ""
    load_type: str = ""


@dataclass(slots=True)
class ParsedEntry:
    """One exercise row of a workout."""

    exercise: ParsedExercise
    superset_id: str
    position: str
    sets: list[ParsedSet] = field(default_factory=list)


@dataclass(slots=True)
class ParsedWorkout:
    started_at: datetime
    finished_at: datetime
    title: str
    # Keys of a dict, because every row repeats the notes and their order matters.
    notes: dict[str, None] = field(default_factory=dict)
    entries: list[ParsedEntry] = field(default_factory=list)

    @property
    def set_count(self) -> int:
        return sum(len(entry.sets) for entry in self.entries)


@dataclass(frozen=True)
class SkippedRow:
    line_number: int
    reason: SkipReason
    column_name: str | None


@dataclass
class ParsedLog:
    workouts: list[ParsedWorkout]
    skipped_rows: list[SkippedRow]
    # Whether a set has a weight for which neither the file nor the caller names a unit.
    is_unit_missing: bool
