from http import HTTPStatus

from kasrat.access.users import find_user
from kasrat.domain.enums import Role
from kasrat.domain.identifiers import Identifier, parse_identifier
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.schemas.auth import SignInResponse, VerifyCodeRequest
from kasrat.schemas.users import UserResponse
from kasrat.services import sign_in_codes
from kasrat.services.auth_tokens import issue_token
from kasrat.services.demo_client import create_demo_client


def request_code(identifier_text: str) -> None:
    sign_in_codes.send_code(validate_identifier(identifier_text))


def verify_code(request: VerifyCodeRequest) -> SignInResponse:
    """Sign in, creating the account when the identifier is new."""
    identifier = validate_identifier(request.identifier)
    sign_in_codes.consume_code(identifier, request.code)
    return sign_in_user(find_user(identifier) or create_user(identifier, request))


def sign_in_user(user: User) -> SignInResponse:
    token = issue_token(user)
    db.session.commit()
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


def validate_identifier(text: str) -> Identifier:
    try:
        return parse_identifier(text)
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalid_identifier",
            "identifier must be a mobile number or an e-mail address",
        ) from error


def create_user(identifier: Identifier, request: VerifyCodeRequest) -> User:
    if not (request.role and request.adult_confirmed and request.display_name):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "profile_required",
            "a new account requires role, displayName and adultConfirmed=true",
        )
    user = User(
        # Only redeeming an invite makes a client.
        role=Role.TRAINER if request.role is Role.TRAINER else Role.LIFTER,
        display_name=request.display_name,
        phone=identifier.value if identifier.is_phone else None,
        email=None if identifier.is_phone else identifier.value,
        adult_confirmed=True,
        time_zone=request.time_zone,
    )
    db.session.add(user)
    db.session.flush()
    if user.role is Role.TRAINER:
        create_demo_client(user)
    return user
