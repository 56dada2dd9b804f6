"""The declarative base, the session, and column builders that tables share."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import CheckConstraint, DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from kasrat.clock import get_now


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(12, 3),
        list[str]: ARRAY(Text),
    }


class Entity(Base):
    """A table with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_enum_type(enum_class: type[StrEnum], constraint_name: str | None = None) -> Enum:
    """Store enum values as text, with a CHECK constraint when constraint_name is given."""
    return Enum(
        enum_class,
        name=constraint_name,
        native_enum=False,
        create_constraint=constraint_name is not None,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_range_check(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(
        f"{column_name} BETWEEN {minimum} AND {maximum}", name=f"{column_name}_range"
    )
