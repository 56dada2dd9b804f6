"""Sending and checking sign-in codes. Their limits are counted in PostgreSQL, not Redis."""

import hmac
import logging
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, func, select

from kasrat.clock import get_now
from kasrat.config import get_settings
from kasrat.domain.codes import normalize_code
from kasrat.domain.identifiers import Identifier
from kasrat.errors import ApiError
from kasrat.gateways.registry import get_gateways
from kasrat.gateways.sign_in_code import DeliveryError
from kasrat.models.auth import SignInCode
from kasrat.models.base import db
from kasrat.services.codes import generate_code

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
SEND_WINDOW = timedelta(hours=1)
MAX_SEND_COUNT = 5

logger = logging.getLogger(__name__)


def send_code(identifier: Identifier) -> None:
    gateway = get_gateways().sms if identifier.is_phone else get_gateways().email
    if gateway is None:
        raise ApiError(HTTPStatus.CONFLICT, "phone_unavailable", "no SMS endpoint is configured")

    code = generate_code()
    stored_code = store_code(identifier, code)
    try:
        gateway.send_code(identifier.value, code)
    except DeliveryError as error:
        logger.warning("%s", error)
        # An undelivered code neither counts as a send nor replaces the previous code.
        db.session.delete(stored_code)
        db.session.commit()
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "delivery_failed", "the code could not be sent"
        ) from error


def store_code(identifier: Identifier, code: str) -> SignInCode:
    identifier_hash = hash_secret(identifier.value)
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identifier_hash))))
    send_count = db.session.execute(
        select(func.count()).where(
            SignInCode.identifier_hash == identifier_hash,
            SignInCode.created_at > get_now() - SEND_WINDOW,
        )
    ).scalar_one()
    if send_count >= MAX_SEND_COUNT:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "too_many_codes",
            f"an identifier gets at most {MAX_SEND_COUNT} codes an hour",
        )
    stored_code = SignInCode(identifier_hash=identifier_hash, code_hash=hash_secret(code))
    db.session.add(stored_code)
    db.session.commit()
    return stored_code


def consume_code(identifier: Identifier, code: str) -> None:
    """Mark the identifier's latest code as used. It stays usable unless the caller commits."""
    stored_code = db.session.scalar(
        select(SignInCode)
        .filter_by(identifier_hash=hash_secret(identifier.value))
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        stored_code is None
        or stored_code.used_at is not None
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        or get_now() - stored_code.created_at > CODE_LIFETIME
    ):
        raise ApiError(HTTPStatus.BAD_REQUEST, "code_expired", "identifier has no usable code")
    if not hmac.compare_digest(stored_code.code_hash, hash_secret(normalize_code(code))):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(HTTPStatus.BAD_REQUEST, "code_incorrect", "code does not match")
    stored_code.used_at = get_now()


def delete_codes(identifiers: list[str]) -> None:
    """The caller commits."""
    identifier_hashes = [hash_secret(identifier) for identifier in identifiers]
    db.session.execute(delete(SignInCode).where(SignInCode.identifier_hash.in_(identifier_hashes)))


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.created_at < get_now() - SEND_WINDOW))
    db.session.commit()


def hash_secret(text: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()
