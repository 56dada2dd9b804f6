from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Entity


class ClientNote(Entity):
    """A coach's private note. The client never sees it."""

    __tablename__ = "client_notes"
    __table_args__ = (Index(None, "client_id", "created_at"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    text: Mapped[str]
