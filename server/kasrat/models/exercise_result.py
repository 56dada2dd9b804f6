"""Roll-ups of finished sessions, so that no read scans logged sets as history grows."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.domain.records import RecordType
from kasrat.models.base import Base, build_enum_type


class ExerciseResult(Base):
    """One exercise in one finished session, without warm-ups."""

    __tablename__ = "exercise_results"
    __table_args__ = (Index(None, "user_id", "exercise_id", "started_at"),)

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("workout_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    exercise_id: Mapped[str] = mapped_column(
        ForeignKey("exercises.id"), primary_key=True, index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    local_date: Mapped[date]

    # The session's best set, and its best Epley estimate from a set of 1-12 reps.
    best_weight_kg: Mapped[Decimal]
    best_reps: Mapped[int]
    best_seconds: Mapped[int | None]
    e1rm_kg: Mapped[Decimal | None]
    # The set with the highest load basis. `basis_kg` is rounded, and serves only for ordering.
    basis_kg: Mapped[Decimal | None]
    basis_weight_kg: Mapped[Decimal | None]
    basis_reps: Mapped[int | None]

    # The record that this session set, if any, and its gain in kg, reps or seconds.
    new_record_type: Mapped[RecordType | None] = mapped_column(
        build_enum_type(RecordType, "new_record_type")
    )
    new_record_gain: Mapped[Decimal | None]

    # The all-time bests up to and including this session.
    record_weight_kg: Mapped[Decimal]
    record_reps: Mapped[int]
    record_seconds: Mapped[int | None]
    record_date: Mapped[date]
    record_e1rm_kg: Mapped[Decimal | None]


class AthleteExerciseStats(Base):
    """Each exercise that an athlete has done. Its latest result holds the all-time bests."""

    __tablename__ = "athlete_exercise_stats"
    __table_args__ = (
        ForeignKeyConstraint(
            ["last_session_id", "exercise_id"],
            ["exercise_results.session_id", "exercise_results.exercise_id"],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    exercise_id: Mapped[str] = mapped_column(primary_key=True)
    last_session_id: Mapped[UUID] = mapped_column(index=True)

    latest_result: Mapped[ExerciseResult] = relationship(viewonly=True)
