"""The content of a progress report. Weights and lengths are in the client's units."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from kasrat.domain.chart_layout import DatedValue
from kasrat.domain.units import round_half_up


@dataclass(frozen=True)
class ReportBrand:
    coach_name: str
    business_name: str
    color: str
    logo_png: bytes | None


@dataclass(frozen=True)
class ReportSeries:
    title: str
    unit: str
    points: list[DatedValue]

    @property
    def change(self) -> float | None:
        """The difference between the last and first values as printed, to 1 decimal."""
        if len(self.points) < 2:
            return None
        first, last = (round_half_up(Decimal(str(self.points[end].value)), 1) for end in (0, -1))
        return float(last - first)


@dataclass(frozen=True)
class ReportRecord:
    exercise_name: str
    date: date
    weight: float
    reps: int
    seconds: int | None
    is_assisted: bool
    e1rm: float | None


@dataclass(frozen=True)
class ReportWeek:
    week_start: date
    sets_done: int
    sets_prescribed: int
    weight_change: float | None
    text: str


@dataclass(frozen=True)
class ProgressReport:
    brand: ReportBrand
    client_name: str
    start_date: date
    end_date: date
    weight_unit: str
    comment: str
    compliance_percent: int | None
    workout_count: int
    set_count: int
    record_count: int
    lifts: list[ReportSeries]
    records: list[ReportRecord]
    body_weight: ReportSeries
    body_fat: ReportSeries
    tape_measurements: list[ReportSeries]
    weeks: list[ReportWeek]
    """Oldest first."""
