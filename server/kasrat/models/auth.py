from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.clock import get_now
from kasrat.models.base import Entity


class SignInCode(Entity):
    """One sent code. The identifier is hashed too, so the table holds no contact."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "identifier_hash", "created_at"),)

    identifier_hash: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class AuthToken(Entity):
    """The row that a JWT names. Deleting it revokes the JWT."""

    __tablename__ = "auth_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
    # The open Socket.IO connections, in any process, which revocation closes.
    socket_ids: Mapped[list[str]] = mapped_column(server_default="{}")
