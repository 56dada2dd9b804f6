from sqlalchemy import exists, select

from kasrat.access.clients import require_trainer
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.activity import GettingStartedResponse


def get_getting_started(coach: User) -> GettingStartedResponse:
    require_trainer(coach)
    is_real_client = (Client.coach_id == coach.id) & ~Client.is_demo
    has_published_program = exists().where(
        Program.owner_id == coach.id,
        Program.client_id.is_not(None),
        # The demo client's sample history is dated before the coach signed up.
        Program.published_at >= coach.created_at,
    )
    row = db.session.execute(
        select(
            has_published_program.label("has_published_program"),
            exists().where(is_real_client).label("has_added_client"),
            exists()
            .where(is_real_client, Client.linked_at.is_not(None))
            .label("has_linked_client"),
        )
    ).one()
    return GettingStartedResponse.model_validate(row)
