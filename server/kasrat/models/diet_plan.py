from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.domain.diet.foods import Cuisine
from kasrat.domain.diet.plans import DietPlanSource, DietPlanStatus
from kasrat.models.base import Entity, build_enum_type
from kasrat.models.user import User


class DietPlan(Entity):
    """A client has at most one draft and one signed plan."""

    __tablename__ = "diet_plans"
    __table_args__ = (
        CheckConstraint(
            "(status = 'draft') = (draft_client_id IS NOT NULL)", name="draft_has_client"
        ),
        CheckConstraint(
            "status = 'draft' OR (signed_at IS NOT NULL AND athlete_id IS NOT NULL)",
            name="signed_has_athlete",
        ),
    )

    # A signed plan outlives its coach's account and client record.
    coach_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="SET NULL"), index=True
    )
    # Equals client_id until the plan is signed, so that a draft is deleted with its client.
    draft_client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), unique=True
    )
    athlete_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[DietPlanStatus] = mapped_column(build_enum_type(DietPlanStatus, "status"))
    source: Mapped[DietPlanSource] = mapped_column(build_enum_type(DietPlanSource, "source"))
    cuisine: Mapped[Cuisine | None] = mapped_column(build_enum_type(Cuisine, "cuisine"))
    version: Mapped[int] = mapped_column(default=0)
    target_kcal: Mapped[int]
    target_protein_g: Mapped[int]
    meals: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # A copy of each food that meals names, as saved. Only its tags follow later corrections.
    foods: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    note: Mapped[str] = mapped_column(default="")
    signed_at: Mapped[datetime | None]

    coach: Mapped[User | None] = relationship(foreign_keys=[coach_id])
