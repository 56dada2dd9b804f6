from kasrat.access.users import lock_user
from kasrat.clock import get_now
from kasrat.domain.enums import Role
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.schemas.users import UserResponse, UserUpdateRequest
from kasrat.services.demo_client import create_demo_client


def update_user(user: User, request: UserUpdateRequest) -> UserResponse:
    # The lock keeps a repeated request from creating two demo clients.
    lock_user(user)
    user.display_name = request.display_name or user.display_name
    user.units = request.units or user.units
    user.time_zone = request.time_zone or user.time_zone
    if request.default_rest_sec is not None:
        user.default_rest_sec = request.default_rest_sec
    if request.role and user.role is not Role.TRAINER:
        user.role = Role.TRAINER
        create_demo_client(user)
    if request.is_disclaimer_accepted:
        user.disclaimer_accepted_at = user.disclaimer_accepted_at or get_now()
    db.session.commit()
    return UserResponse.model_validate(user)
