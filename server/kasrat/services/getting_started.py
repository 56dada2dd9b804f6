from sqlalchemy import bindparam, exists, select

from kasrat.access.clients import require_trainer
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.activity import GettingStartedResponse

COACH_ID = bindparam("coach_id", type_=User.id.type)
HAS_PUBLISHED_PROGRAM = exists().where(
    Program.owner_id == COACH_ID, Program.client_id.is_not(None), Program.published_at.is_not(None)
)
HAS_REAL_CLIENT = exists().where(Client.coach_id == COACH_ID, ~Client.is_demo)
STEPS = select(
    HAS_PUBLISHED_PROGRAM.label("has_published_program"),
    HAS_REAL_CLIENT.label("has_added_client"),
    HAS_REAL_CLIENT.where(Client.linked_at.is_not(None)).label("has_linked_client"),
)


def get_getting_started(coach: User) -> GettingStartedResponse:
    require_trainer(coach)
    steps = db.session.execute(STEPS, {"coach_id": coach.id}).one()
    return GettingStartedResponse.model_validate(steps)
