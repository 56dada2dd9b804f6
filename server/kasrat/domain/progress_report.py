"""The content of a progress report. Weights and lengths are in the client's units."""

from dataclasses import dataclass
from datetime import date

from kasrat.domain.chart_layout import DatedValue


@dataclass(frozen=True)
class ReportBrand:
    coach_name: str
    business_name: str | None
    color: str
    logo_png: bytes | None


@dataclass(frozen=True)
class ReportSeries:
    title: str
    unit: str
    points: list[DatedValue]

    @property
    def change(self) -> float | None:
        return self.points[-1].value - self.points[0].value if len(self.points) > 1 else None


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
