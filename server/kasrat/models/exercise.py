from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.enums import Equipment, InjuryArea, LoadType, MovementPattern, Muscle
from kasrat.models.base import Base, build_enum_type


class Exercise(Base):
    """A catalog exercise, whose id is its slug, or a custom one, whose id is a UUID string."""

    __tablename__ = "exercises"
    __table_args__ = (CheckConstraint("owner_id IS NULL OR NOT vetted", name="custom_not_vetted"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    primary_muscle: Mapped[Muscle] = mapped_column(build_enum_type(Muscle, "primary_muscle"))
    secondary_muscles: Mapped[list[Muscle]] = mapped_column(
        ARRAY(build_enum_type(Muscle)), default=list
    )
    equipment: Mapped[Equipment] = mapped_column(build_enum_type(Equipment, "equipment"))
    movement_pattern: Mapped[MovementPattern | None] = mapped_column(
        build_enum_type(MovementPattern, "movement_pattern")
    )
    is_isolation: Mapped[bool] = mapped_column(default=False)
    load_type: Mapped[LoadType] = mapped_column(build_enum_type(LoadType, "load_type"))
    injury_areas: Mapped[list[InjuryArea]] = mapped_column(
        ARRAY(build_enum_type(InjuryArea)), default=list
    )
    aliases: Mapped[list[str]] = mapped_column(default=list)
    cues: Mapped[list[str]] = mapped_column(default=list)
    video_url: Mapped[str | None]
    vetted: Mapped[bool] = mapped_column(default=False)
    # A custom exercise outlives its owner's account while another athlete's log refers to it.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    deleted_at: Mapped[datetime | None]


class ExerciseGrant(Base):
    """Makes another user's custom exercise visible to an athlete who was prescribed it."""

    __tablename__ = "exercise_grants"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    exercise_id: Mapped[str] = mapped_column(
        ForeignKey("exercises.id", ondelete="CASCADE"), primary_key=True, index=True
    )
