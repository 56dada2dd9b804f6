from datetime import date, datetime

from sqlalchemy import ColumnElement
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.dates import DEFAULT_TIME_ZONE
from kasrat.domain.enums import Role, Tier, TierStatus, WeightUnit
from kasrat.domain.limits import MAX_REST_SECONDS
from kasrat.models.base import Entity, build_enum_type, build_range_check


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (build_range_check("default_rest_sec", 0, MAX_REST_SECONDS),)

    role: Mapped[Role] = mapped_column(build_enum_type(Role, "role"))
    display_name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    birth_date: Mapped[date | None]
    adult_confirmed: Mapped[bool]
    units: Mapped[WeightUnit] = mapped_column(
        build_enum_type(WeightUnit, "units"), default=WeightUnit.KG
    )
    tier: Mapped[Tier] = mapped_column(build_enum_type(Tier, "tier"), default=Tier.FREE)
    tier_status: Mapped[TierStatus] = mapped_column(
        build_enum_type(TierStatus, "tier_status"), default=TierStatus.ACTIVE
    )
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    default_rest_sec: Mapped[int] = mapped_column(default=90)
    intake_completed_at: Mapped[datetime | None]
    disclaimer_accepted_at: Mapped[datetime | None]

    @hybrid_property
    def is_managed(self) -> bool:
        """A managed user cannot sign in: a coach enters all of their data."""
        return self.phone is None and self.email is None

    @is_managed.inplace.expression
    @classmethod
    def _build_is_managed_expression(cls) -> ColumnElement[bool]:
        return cls.phone.is_(None) & cls.email.is_(None)

    @property
    def has_client_limit(self) -> bool:
        return self.tier is Tier.FREE or self.tier_status is TierStatus.LAPSED
