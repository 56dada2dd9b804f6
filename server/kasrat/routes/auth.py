from http import HTTPStatus

from flask import Blueprint

from kasrat.config import get_settings
from kasrat.gateways.registry import get_gateways
from kasrat.routes.support.authentication import get_current_token_id
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.routes.support.rate_limit import limiter
from kasrat.schemas.auth import (
    SendCodeRequest,
    SignInMethodsResponse,
    SignInResponse,
    VerifyCodeRequest,
)
from kasrat.services import auth_tokens, sign_in

blueprint = Blueprint("auth", __name__, url_prefix="/auth")
limiter.limit(lambda: get_settings().sign_in_rate_limit, methods=["POST"])(blueprint)


@blueprint.get("/methods")
@declare_endpoint(is_public=True)
def get_sign_in_methods() -> SignInMethodsResponse:
    return SignInMethodsResponse(is_phone_enabled=get_gateways().sms is not None)


@blueprint.post("/request-code")
@declare_endpoint(status=HTTPStatus.ACCEPTED, is_public=True)
def request_code(json: SendCodeRequest) -> None:
    sign_in.request_code(json.identifier)


@blueprint.post("/verify")
@declare_endpoint(is_public=True)
def verify_code(json: VerifyCodeRequest) -> SignInResponse:
    return sign_in.verify_code(json)


@blueprint.post("/sign-out")
@declare_endpoint()
def sign_out() -> None:
    auth_tokens.revoke_token(get_current_token_id())
