from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.diet.foods import Cuisine, FoodRole
from kasrat.domain.enums import Allergen, DietType
from kasrat.models.base import Base, build_enum_type, build_range_check


class Food(Base):
    """A catalog food, whose id is its slug, or a custom one, whose id is a UUID string."""

    __tablename__ = "foods"
    __table_args__ = (
        build_range_check("kcal100", 0, 900),
        build_range_check("protein100", 0, 100),
        build_range_check("carb100", 0, 100),
        build_range_check("fat100", 0, 100),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    role: Mapped[FoodRole] = mapped_column(build_enum_type(FoodRole, "role"))
    kcal100: Mapped[Decimal]
    protein100: Mapped[Decimal]
    carb100: Mapped[Decimal]
    fat100: Mapped[Decimal]
    diet_tags: Mapped[list[DietType]] = mapped_column(ARRAY(build_enum_type(DietType)))
    allergens: Mapped[list[Allergen]] = mapped_column(ARRAY(build_enum_type(Allergen)))
    portions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Normalized terms with their synonyms: of the name alone, and of the name and aliases.
    name_terms: Mapped[str]
    search_terms: Mapped[str]
    name_word_count: Mapped[int]
    # The cuisines in which homes serve the food daily.
    daily_cuisines: Mapped[list[Cuisine]] = mapped_column(
        ARRAY(build_enum_type(Cuisine)), default=list
    )
    sort_index: Mapped[int] = mapped_column(default=0)
    # A deleted food leaves search and swaps, and still resolves in the plans that use it.
    deleted_at: Mapped[datetime | None]
