from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.sessions import LastValuesListResponse
from kasrat.schemas.today import PlannedWorkoutListResponse, TodayResponse
from kasrat.services import last_values, today

blueprint = Blueprint("today", __name__, url_prefix="/users/<uuid:user_id>")


@blueprint.get("/today")
@declare_endpoint()
def get_today_overview(user_id: UUID) -> TodayResponse:
    return today.get_today_overview(get_current_user(), user_id)


@blueprint.get("/planned-workouts")
@declare_endpoint()
def list_planned_workouts(user_id: UUID) -> PlannedWorkoutListResponse:
    return today.list_planned_workouts(get_current_user(), user_id)


@blueprint.get("/last-values")
@declare_endpoint()
def list_last_values(user_id: UUID) -> LastValuesListResponse:
    return last_values.list_last_values(get_current_user(), user_id)
