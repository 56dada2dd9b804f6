from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.clock import get_now
from kasrat.domain.enums import Allergen, DietType, Equipment, Experience, Goal, InjuryArea, Sex
from kasrat.domain.health_screen import HealthQuestion
from kasrat.models.base import Base, Entity, build_enum_type, build_range_check
from kasrat.models.user import User


class Intake(Base):
    __tablename__ = "intakes"
    __table_args__ = (build_range_check("days_per_week", 2, 6),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    goal: Mapped[Goal] = mapped_column(build_enum_type(Goal, "goal"))
    experience: Mapped[Experience] = mapped_column(build_enum_type(Experience, "experience"))
    days_per_week: Mapped[int]
    session_minutes: Mapped[int]
    equipment: Mapped[list[Equipment]] = mapped_column(ARRAY(build_enum_type(Equipment)))
    injuries: Mapped[str]
    injury_areas: Mapped[list[InjuryArea]] = mapped_column(ARRAY(build_enum_type(InjuryArea)))
    height_cm: Mapped[Decimal]
    weight_kg: Mapped[Decimal]
    sex: Mapped[Sex] = mapped_column(build_enum_type(Sex, "sex"))
    diet_type: Mapped[DietType] = mapped_column(build_enum_type(DietType, "diet_type"))
    allergens: Mapped[list[Allergen]] = mapped_column(ARRAY(build_enum_type(Allergen)))
    confirmed_food_ids: Mapped[list[str]]
    excluded_food_ids: Mapped[list[str]]
    health_answers: Mapped[dict[str, bool]] = mapped_column(JSONB)
    health_flagged: Mapped[bool]
    ai_consent: Mapped[bool]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship()
    health_risks: Mapped[list["HealthRisk"]] = relationship(
        primaryjoin="and_(Intake.user_id == foreign(HealthRisk.user_id), "
        "HealthRisk.cleared_at.is_(None))",
        order_by="HealthRisk.created_at",
        viewonly=True,
    )

    @property
    def birth_date(self) -> date | None:
        return self.user.birth_date


class HealthRisk(Entity):
    """One "yes" answer, kept on record after it changes. It flags the intake until cleared."""

    __tablename__ = "health_risks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    question_id: Mapped[HealthQuestion] = mapped_column(
        build_enum_type(HealthQuestion, "question_id")
    )
    withdrawn_at: Mapped[datetime | None]
    cleared_at: Mapped[datetime | None]
