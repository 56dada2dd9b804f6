"""Bearer tokens: a JWT that names a revocable row."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update

from kasrat.clock import get_now
from kasrat.config import get_settings
from kasrat.errors import ApiError
from kasrat.models.auth import AuthToken
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.services.live_updates import close_sockets

JWT_ALGORITHM = "HS256"
TOKEN_IDLE_LIFETIME = timedelta(days=30)
LAST_USE_RESOLUTION = timedelta(hours=1)

TOKEN_OWNER_QUERY = (
    select(User, AuthToken.last_used_at)
    .join(AuthToken, AuthToken.user_id == User.id)
    .where(AuthToken.id == bindparam("token_id"))
)


def issue_token(user: User) -> str:
    """Return a new bearer token for user. The caller commits."""
    token = AuthToken(user_id=user.id)
    db.session.add(token)
    db.session.flush()
    return jwt.encode(
        {"sub": str(user.id), "jti": str(token.id)}, load_signing_key(), JWT_ALGORITHM
    )


def authenticate_token(bearer_token: str) -> tuple[User, UUID]:
    """Return the user and the row id of bearer_token, and extend its idle lifetime."""
    unauthorized_error = ApiError(
        HTTPStatus.UNAUTHORIZED, "unauthorized", "bearer token is missing, invalid or expired"
    )
    try:
        token_id = UUID(jwt.decode(bearer_token, load_signing_key(), [JWT_ALGORITHM])["jti"])
    except jwt.InvalidTokenError as error:
        raise unauthorized_error from error

    row = db.session.execute(TOKEN_OWNER_QUERY, {"token_id": token_id}).first()
    now = get_now()
    if row is None or now - row.last_used_at > TOKEN_IDLE_LIFETIME:
        raise unauthorized_error
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        db.session.execute(update(AuthToken).filter_by(id=token_id).values(last_used_at=now))
        db.session.commit()
    return row.User, token_id


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def add_token_socket(token_id: UUID, socket_id: str) -> bool:
    """Record an open socket. Return False when the token has been revoked."""
    updated_id = db.session.scalar(
        update(AuthToken)
        .filter_by(id=token_id)
        .values(socket_ids=func.array_append(AuthToken.socket_ids, socket_id))
        .returning(AuthToken.id)
    )
    db.session.commit()
    return updated_id is not None


def remove_token_socket(token_id: UUID, socket_id: str) -> None:
    db.session.execute(
        update(AuthToken)
        .filter_by(id=token_id)
        .values(socket_ids=func.array_remove(AuthToken.socket_ids, socket_id))
    )
    db.session.commit()


def delete_tokens(condition: ColumnElement[bool]) -> list[str]:
    """Return the ids of the deleted tokens' sockets. The caller commits, then closes them."""
    id_lists = db.session.scalars(
        delete(AuthToken).where(condition).returning(AuthToken.socket_ids)
    )
    return [socket_id for socket_ids in id_lists for socket_id in socket_ids]


def revoke_tokens(condition: ColumnElement[bool]) -> None:
    socket_ids = delete_tokens(condition)
    db.session.commit()
    close_sockets(socket_ids)


def revoke_token(token_id: UUID) -> None:
    revoke_tokens(AuthToken.id == token_id)


def delete_idle_tokens() -> None:
    revoke_tokens(AuthToken.last_used_at < get_now() - TOKEN_IDLE_LIFETIME)
