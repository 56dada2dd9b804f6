from sqlalchemy import select

from kasrat.access.clients import require_trainer
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.activity import ActivityEventResponse, ActivityListResponse
from kasrat.services.pagination import load_page

PAGE_SIZE = 20
EVENTS = select(
    ActivityEvent.id,
    ActivityEvent.client_id,
    ActivityEvent.type,
    ActivityEvent.subject_id,
    ActivityEvent.values,
    ActivityEvent.at,
    Client.name.label("client_name"),
).join(Client)


def list_activity(coach: User, cursor: str | None) -> ActivityListResponse:
    require_trainer(coach)
    statement = EVENTS.where(ActivityEvent.coach_id == coach.id)
    rows, next_cursor = load_page(statement, ActivityEvent.at, ActivityEvent.id, cursor, PAGE_SIZE)
    return ActivityListResponse(
        items=[ActivityEventResponse.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
    )
