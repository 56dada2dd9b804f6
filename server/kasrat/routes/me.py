from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.users import UserResponse, UserUpdateRequest
from kasrat.services import users

blueprint = Blueprint("me", __name__)


@blueprint.get("/me")
@declare_endpoint()
def get_me() -> UserResponse:
    return UserResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@declare_endpoint()
def update_me(json: UserUpdateRequest) -> UserResponse:
    return users.update_user(get_current_user(), json)
