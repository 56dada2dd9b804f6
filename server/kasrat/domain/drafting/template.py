"""A template week whose values are within bounds, and the corrections that made it so."""

from dataclasses import dataclass
from enum import StrEnum, auto

from kasrat.domain.enums import SetKind, SetType


class DraftCorrection(StrEnum):
    INTENSITY_CAPPED = auto()
    VALUES_BOUNDED = auto()
    DAY_COUNT_FITTED = auto()
    SESSION_SHORTENED = auto()
    VOLUME_REDUCED = auto()


@dataclass(frozen=True, kw_only=True)
class DraftSet:
    rep_range: tuple[int, int] | None
    seconds: int | None
    intensity_percent: int | None
    rest_sec: int
    tempo: str
    kind: SetKind = SetKind.WORKING

    @property
    def type(self) -> SetType:
        return SetType.TIMED if self.rep_range is None else SetType.REPS

    @property
    def reps(self) -> int | None:
        """Return the rep count of a set whose range is a single number."""
        if self.rep_range and self.rep_range[0] == self.rep_range[1]:
            return self.rep_range[0]
        return None


@dataclass(frozen=True, kw_only=True)
class DraftExercise:
    exercise_id: str
    set_count: int
    target: DraftSet
    note: str
    is_superset_with_next: bool = False

    @property
    def sets(self) -> list[DraftSet]:
        return [self.target] * self.set_count


@dataclass(frozen=True)
class DraftDay:
    title: str
    exercises: tuple[DraftExercise, ...]


@dataclass(frozen=True)
class DraftProgression:
    weekly_increase_percent: int
    lighter_week_interval: int


@dataclass(frozen=True, kw_only=True)
class DraftTemplate:
    title: str
    summary: str
    rationale: str
    days: tuple[DraftDay, ...]
    progression: DraftProgression
    dropped_exercise_ids: tuple[str, ...]
    corrections: frozenset[DraftCorrection]
