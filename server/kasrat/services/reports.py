"""Collects a client's progress report. It holds no health answer, photo or note."""

from collections.abc import Callable, Sequence
from datetime import date, timedelta
from decimal import Decimal
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select

from kasrat.access.athletes import AthleteAccess
from kasrat.access.clients import get_client_for_coach
from kasrat.clock import get_now
from kasrat.domain.chart_layout import DatedValue
from kasrat.domain.compliance import calculate_compliance
from kasrat.domain.dates import get_local_date, get_week_start
from kasrat.domain.enums import LoadType, WeightUnit
from kasrat.domain.progress_report import (
    ProgressReport,
    ReportBrand,
    ReportRecord,
    ReportSeries,
    ReportWeek,
)
from kasrat.domain.trends import BodyMetric
from kasrat.domain.units import convert_from_kg
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.weekly_summary import WeeklySummary
from kasrat.schemas.progress import SeriesPointResponse
from kasrat.schemas.reports import ReportPeriodQuery
from kasrat.services.body_progress import select_body_series
from kasrat.services.compliance import load_due_workouts
from kasrat.services.former_coach_records import calculate_visible_records
from kasrat.services.personal_records import select_personal_records
from kasrat.services.report_rendering import render_report_pdf
from kasrat.services.report_settings import get_comment, get_report_athlete, load_branding
from kasrat.services.session_counts import select_session_counts
from kasrat.services.strength_progress import select_strength_series

DEFAULT_PERIOD = timedelta(weeks=12)
MAX_LIFT_COUNT = 8
MAX_RECORD_COUNT = 8
CM_PER_INCH = 2.54
TAPE_TITLES = {BodyMetric.WAIST: "Waist", BodyMetric.HIP: "Hip", BodyMetric.NECK: "Neck"}


def create_report_pdf(coach: User, client_id: UUID, period: ReportPeriodQuery) -> bytes:
    client = get_client_for_coach(coach, client_id)
    access = AthleteAccess(get_report_athlete(client), client)
    today = get_local_date(access.visible_until or get_now(), access.athlete.time_zone)
    end_date = min(period.end_date or today, today)
    start_date = period.start_date or end_date - DEFAULT_PERIOD + timedelta(days=1)
    if start_date > end_date:
        message = f"from must not be after {end_date}, got {start_date}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "report_period_invalid", message)

    report = ReportBuilder(client, access, start_date, end_date).build_report(today)
    # Rendering takes a second or more, during which the connection serves other requests.
    db.session.close()
    return render_report_pdf(report)


class ReportBuilder:
    """Reads one client's period and converts it to the client's units."""

    def __init__(
        self, client: Client, access: AthleteAccess, start_date: date, end_date: date
    ) -> None:
        self.client = client
        self.access = access
        self.period = (start_date, end_date)
        self.unit = access.athlete.units

    def build_report(self, today: date) -> ProgressReport:
        client, (start_date, end_date) = self.client, self.period
        branding = load_branding(client.coach)
        sessions = select_session_counts(
            self.access.athlete.id, start_date, end_date, self.access.visible_until
        )
        session_ids = [session.id for session in sessions]
        record_exercise_ids = self.list_record_exercise_ids(session_ids)
        workouts = load_due_workouts([client.id], start_date, end_date).get(client.id, ())
        length_unit, cm_per_unit = ("in", CM_PER_INCH) if self.unit is WeightUnit.LB else ("cm", 1)
        return ProgressReport(
            brand=ReportBrand(
                client.coach.display_name, branding.business_name, branding.color, branding.logo_png
            ),
            client_name=client.name,
            start_date=start_date,
            end_date=end_date,
            weight_unit=self.unit,
            comment=get_comment(client.coach, client.id).text,
            compliance_percent=calculate_compliance(workouts, today, start_date).percent,
            workout_count=len(sessions),
            set_count=sum(session.set_count for session in sessions),
            record_count=len(record_exercise_ids),
            lifts=self.build_lifts(session_ids),
            records=self.build_records(record_exercise_ids),
            body_weight=self.build_body_series(
                "Body weight", BodyMetric.WEIGHT, self.unit, self.convert_weight
            ),
            body_fat=self.build_body_series("Body fat trend", BodyMetric.BODY_FAT, "%", float),
            tape_measurements=[
                self.build_body_series(title, metric, length_unit, lambda cm: cm / cm_per_unit)
                for metric, title in TAPE_TITLES.items()
            ],
            weeks=self.build_weeks(),
        )

    def build_lifts(self, session_ids: list[UUID]) -> list[ReportSeries]:
        """Return the main lifts: compound first, then those with a trend, then the heaviest."""
        exercises = db.session.execute(
            select(Exercise.id, Exercise.name)
            .join(ExerciseResult)
            .where(ExerciseResult.session_id.in_(session_ids), ExerciseResult.e1rm_kg.is_not(None))
            .group_by(Exercise.id)
            .order_by(
                Exercise.is_isolation,
                func.least(func.count(), 3).desc(),
                func.max(ExerciseResult.e1rm_kg).desc(),
            )
            .limit(MAX_LIFT_COUNT)
        )
        return [
            convert_series(
                name,
                self.unit,
                select_strength_series(self.access, exercise_id, LoadType.WEIGHT, *self.period),
                self.convert_weight,
            )
            for exercise_id, name in exercises.all()
        ]

    def list_record_exercise_ids(self, session_ids: list[UUID]) -> Sequence[str]:
        """Return the exercise id of each record that one of the sessions set."""
        if self.access.visible_until:
            records = calculate_visible_records(self.access)
            return [item.exercise_id for session_id in session_ids for item in records[session_id]]
        return db.session.scalars(
            select(ExerciseResult.exercise_id).where(
                ExerciseResult.session_id.in_(session_ids),
                ExerciseResult.new_record_type.is_not(None),
            )
        ).all()

    def build_records(self, record_exercise_ids: Sequence[str]) -> list[ReportRecord]:
        """Return the newest best sets that beat an earlier one, which a baseline does not."""
        start_date, end_date = self.period
        records = [
            ReportRecord(
                exercise_name=record.exercise_name,
                date=record.date,
                weight=self.convert_weight(record.weight_kg),
                reps=record.reps,
                seconds=record.seconds,
                is_assisted=record.load_type is LoadType.ASSISTED,
                e1rm=self.convert_optional_weight(record.one_rep_max_kg),
            )
            for record in select_personal_records(self.access, end_date)
            if record.exercise_id in record_exercise_ids and record.date >= start_date
        ]
        return records[:MAX_RECORD_COUNT]

    def build_body_series(
        self, title: str, metric: BodyMetric, unit: str, convert_value: Callable[[float], float]
    ) -> ReportSeries:
        points = select_body_series(self.access, metric, *self.period)
        return convert_series(title, unit, points, convert_value)

    def build_weeks(self) -> list[ReportWeek]:
        start_date, end_date = self.period
        summaries = db.session.scalars(
            select(WeeklySummary)
            .where(
                WeeklySummary.client_id == self.client.id,
                WeeklySummary.week_start.between(get_week_start(start_date), end_date),
            )
            .order_by(WeeklySummary.week_start)
        )
        return [
            ReportWeek(
                summary.week_start,
                summary.sets_done,
                summary.sets_prescribed,
                self.convert_optional_weight(summary.weight_change_kg),
                summary.text,
            )
            for summary in summaries
        ]

    def convert_weight(self, weight_kg: Decimal | float) -> float:
        return float(convert_from_kg(Decimal(weight_kg), self.unit))

    def convert_optional_weight(self, weight_kg: Decimal | None) -> float | None:
        return None if weight_kg is None else self.convert_weight(weight_kg)


def convert_series(
    title: str,
    unit: str,
    points: Sequence[SeriesPointResponse],
    convert_value: Callable[[float], float],
) -> ReportSeries:
    values = [DatedValue(point.date, convert_value(point.value)) for point in points]
    return ReportSeries(title, unit, values)
