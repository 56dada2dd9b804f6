from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Entity


class HistoryImport(Entity):
    """One imported file. Deleting the row deletes the sessions that it created."""

    __tablename__ = "history_imports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    workout_count: Mapped[int]
    set_count: Mapped[int]
    created_exercise_ids: Mapped[list[str]]
