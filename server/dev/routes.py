"""Test logins. Only the development entry registers these routes, and OpenAPI omits them."""

from http import HTTPStatus

from flask import Blueprint, request
from sqlalchemy import select

from dev.sample_data.people import TEST_LOGIN_EMAILS
from dev.stand_in_gateways import RecordingCodeGateway
from kasrat.errors import NotFoundError
from kasrat.gateways.registry import get_gateways
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.routes.support.authentication import allow_anonymous, get_current_user
from kasrat.services.sign_in import sign_in_user, validate_identifier
from kasrat.services.tiers import lapse_tier

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/accounts")
@allow_anonymous
def list_test_accounts() -> dict[str, object]:
    users = {key: find_test_user(key) for key in TEST_LOGIN_EMAILS}
    return {
        "items": [
            {"key": key, "displayName": user.display_name, "role": user.role}
            for key, user in users.items()
            if user
        ]
    }


@blueprint.post("/sign-in")
@allow_anonymous
def sign_in_test_account() -> dict[str, object]:
    user = find_test_user(request.get_json()["key"])
    if user is None:
        raise NotFoundError("test account")
    return sign_in_user(user).model_dump(mode="json")


@blueprint.get("/sign-in-code")
@allow_anonymous
def get_sign_in_code() -> dict[str, object]:
    gateway = get_gateways().email
    assert isinstance(gateway, RecordingCodeGateway)
    code = gateway.code_by_recipient.get(validate_identifier(request.args["identifier"]).value)
    if code is None:
        raise NotFoundError("sign-in code")
    return {"code": code}


@blueprint.post("/lapse-tier")
def lapse_own_tier() -> tuple[str, HTTPStatus]:
    lapse_tier(get_current_user())
    return "", HTTPStatus.NO_CONTENT


def find_test_user(key: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=TEST_LOGIN_EMAILS.get(key, "")))
