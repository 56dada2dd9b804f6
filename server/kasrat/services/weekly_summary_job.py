"""Writes weekly summaries. Each run recomputes them, so repeated and missed runs are harmless."""

import logging
from collections import defaultdict
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.domain.dates import ONE_WEEK, get_local_date, get_week_start
from kasrat.domain.enums import ClientStatus
from kasrat.domain.weekly_summary import (
    WeekTotals,
    calculate_weight_change,
    describe_week,
    list_completed_weeks,
)
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.models.weekly_summary import WeeklySummary
from kasrat.services.activity import record_activity
from kasrat.services.compliance import load_due_workouts
from kasrat.services.live_updates import emit_change
from kasrat.services.session_counts import select_session_counts

logger = logging.getLogger(__name__)

# An older weight says nothing about one week's change.
WEIGHT_BASELINE_PERIOD = timedelta(weeks=4)
VALUE_COLUMN_NAMES = ("sets_done", "sets_prescribed", "prs", "weight_change_kg", "text")


def write_all_summaries(revised_week_count: int | None, now: datetime | None = None) -> None:
    """Write each active client's missing weeks, and revise the latest revised_week_count.

    With revised_week_count None, every week is revised.
    """
    client_ids = db.session.scalars(select(Client.id).where(Client.status == ClientStatus.ACTIVE))
    for client_id in client_ids.all():
        try:
            write_client_summaries(client_id, revised_week_count, now or get_now())
        except IntegrityError:
            db.session.rollback()
            logger.warning("client %s was deleted while its summaries were written", client_id)


def write_client_summaries(client_id: UUID, revised_week_count: int | None, now: datetime) -> None:
    client = db.session.get(Client, client_id)
    if client is None or client.user is None or client.status is not ClientStatus.ACTIVE:
        return
    athlete = client.user
    linked_date = get_local_date(client.linked_at or client.created_at, athlete.time_zone)
    weeks = list_completed_weeks(
        get_week_start(linked_date), today=get_local_date(now, athlete.time_zone)
    )
    stored_weeks = set(
        db.session.scalars(select(WeeklySummary.week_start).filter_by(client_id=client.id))
    )
    revised_weeks = set(weeks if revised_week_count is None else weeks[-revised_week_count:])
    due_weeks = [week for week in weeks if week in revised_weeks or week not in stored_weeks]
    if not due_weeks:
        return

    summaries = build_summaries(client, athlete, due_weeks)
    has_changes = store_summaries(summaries)
    if weeks[-1] not in stored_weeks:
        record_summary_activity(client, summaries[-1], athlete.time_zone)
    db.session.commit()
    if has_changes:
        emit_change(athlete.id, ["progress"])
        emit_change(client.coach_id, ["progress", "activity"])


def build_summaries(client: Client, athlete: User, weeks: list[date]) -> list[WeeklySummary]:
    start_date, end_date = weeks[0], weeks[-1] + ONE_WEEK - timedelta(days=1)
    sessions_by_week = defaultdict(list)
    for session in select_session_counts(athlete.id, start_date, end_date):
        sessions_by_week[get_week_start(session.local_date)].append(session)
    prescribed_counts: dict[date, int] = defaultdict(int)
    for workout in load_due_workouts([client.id], start_date, end_date).get(client.id, ()):
        if not workout.is_cancelled:
            prescribed_counts[get_week_start(workout.due_date)] += workout.prescribed_set_count
    weights_kg = select_weights(athlete.id, start_date - WEIGHT_BASELINE_PERIOD, end_date)

    summaries = []
    for week_start in weeks:
        sessions = sessions_by_week[week_start]
        totals = WeekTotals(
            workout_count=len(sessions),
            sets_done=sum(session.set_count for session in sessions),
            sets_prescribed=prescribed_counts[week_start],
            record_count=sum(session.record_count for session in sessions),
        )
        baseline_start = week_start - WEIGHT_BASELINE_PERIOD
        summaries.append(
            WeeklySummary(
                client_id=client.id,
                week_start=week_start,
                sets_done=totals.sets_done,
                sets_prescribed=totals.sets_prescribed,
                prs=totals.record_count,
                weight_change_kg=calculate_weight_change(
                    [entry for entry in weights_kg if entry[0] >= baseline_start], week_start
                ),
                text=describe_week(totals),
            )
        )
    return summaries


def select_weights(user_id: UUID, start_date: date, end_date: date) -> list[tuple[date, Decimal]]:
    rows = db.session.execute(
        select(CheckIn.date, CheckIn.weight_kg)
        .where(CheckIn.user_id == user_id, CheckIn.date.between(start_date, end_date))
        .order_by(CheckIn.date, CheckIn.created_at)
    )
    return [(day, weight_kg) for day, weight_kg in rows]


def store_summaries(summaries: list[WeeklySummary]) -> bool:
    """Insert or update summaries. Return whether any row changed."""
    columns = WeeklySummary.__table__.c
    statement = insert(WeeklySummary).values(
        [{column.key: getattr(summary, column.key) for column in columns} for summary in summaries]
    )
    new_values = {name: statement.excluded[name] for name in VALUE_COLUMN_NAMES}
    changed_weeks = db.session.scalars(
        statement.on_conflict_do_update(
            index_elements=[WeeklySummary.client_id, WeeklySummary.week_start],
            set_=new_values,
            where=tuple_(*(columns[name] for name in new_values)).is_distinct_from(
                tuple_(*new_values.values())
            ),
        ).returning(WeeklySummary.week_start)
    )
    return bool(changed_weeks.all())


def record_summary_activity(client: Client, summary: WeeklySummary, time_zone: str) -> None:
    if summary.sets_done == 0 and summary.sets_prescribed == 0:
        return
    record_activity(
        client,
        ActivityType.WEEKLY_SUMMARY,
        {
            "weekStart": summary.week_start.isoformat(),
            "setsDone": summary.sets_done,
            "setsPrescribed": summary.sets_prescribed,
        },
        at=datetime.combine(summary.week_start + ONE_WEEK, time.min, ZoneInfo(time_zone)),
        deduplication_key=f"weekly_summary:{summary.week_start}",
    )
