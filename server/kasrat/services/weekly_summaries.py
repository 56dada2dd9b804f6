"""Reads weekly summaries."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from kasrat.access.athletes import get_athlete_history_access
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.models.weekly_summary import WeeklySummary
from kasrat.schemas.progress import WeeklySummaryListResponse, WeeklySummaryResponse

PAGE_SIZE = 6


def list_weekly_summaries(
    viewer: User, user_id: UUID, before: date | None
) -> WeeklySummaryListResponse:
    """Return summaries, newest first. An athlete also gets those from former coaches."""
    access = get_athlete_history_access(viewer, user_id)
    client_filter = Client.id == access.client.id if access.client else Client.user_id == user_id
    summaries = db.session.scalars(
        select(WeeklySummary)
        .join(Client)
        .where(client_filter, WeeklySummary.week_start < (before or date.max))
        .ext(distinct_on(WeeklySummary.week_start))
        .order_by(WeeklySummary.week_start.desc(), Client.linked_at.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    page = summaries[:PAGE_SIZE]
    return WeeklySummaryListResponse(
        items=[WeeklySummaryResponse.model_validate(summary) for summary in page],
        next_cursor=page[-1].week_start if len(summaries) > PAGE_SIZE else None,
    )
