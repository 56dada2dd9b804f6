from decimal import Decimal
from enum import StrEnum, auto
from functools import partial
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from kasrat.domain.diet.foods import Cuisine, Food, FoodRole, PortionUnit
from kasrat.domain.enums import Allergen, DietType
from kasrat.domain.units import round_half_up
from kasrat.schemas.base import (
    DocumentModel,
    Name,
    Number,
    RequestModel,
    RequestNumber,
    ResponseModel,
)

ROUND_TO_TENTHS = AfterValidator(partial(round_half_up, decimal_count=1))
GramsPer100 = Annotated[RequestNumber, Field(ge=0, le=100), ROUND_TO_TENTHS]
CommaSeparatedIds = Annotated[str, Field(max_length=3000, description="Comma-separated ids")]
MIN_PORTION_GRAMS = Decimal("0.1")
ALLERGEN_PATTERN = "|".join(Allergen)


class FoodOrigin(StrEnum):
    CATALOG = auto()
    CUSTOM = auto()


class FoodPortion(DocumentModel):
    unit: PortionUnit
    grams: Annotated[RequestNumber, Field(ge=MIN_PORTION_GRAMS, le=2000), ROUND_TO_TENTHS]


class FoodSnapshot(ResponseModel):
    """What a plan needs to show a food and to check it against an intake."""

    id: str
    name: str
    role: FoodRole
    kcal100: Number
    protein100: Number
    carb100: Number
    fat100: Number
    diet_tags: list[DietType]
    allergens: list[Allergen]
    portions: list[FoodPortion]

    @classmethod
    def from_food(cls, food: Food) -> Self:
        return cls(
            id=food.id,
            name=food.name,
            role=food.role,
            kcal100=food.kcal100,
            protein100=food.protein100,
            carb100=food.carb100,
            fat100=food.fat100,
            diet_tags=[tag for tag in DietType if tag in food.diet_tags],
            allergens=sorted(food.allergens),
            portions=[FoodPortion(unit=unit, grams=grams) for unit, grams in food.portions.items()],
        )

    def to_food(self) -> Food:
        return Food(
            id=self.id,
            name=self.name,
            role=self.role,
            kcal100=self.kcal100,
            protein100=self.protein100,
            carb100=self.carb100,
            fat100=self.fat100,
            diet_tags=frozenset(self.diet_tags),
            allergens=frozenset(self.allergens),
            portions={portion.unit: portion.grams for portion in self.portions},
        )


class FoodResponse(FoodSnapshot):
    owner_id: UUID | None


class FoodListResponse(ResponseModel):
    items: list[FoodResponse]
    next_cursor: str | None


class FoodListQuery(RequestModel):
    query: Annotated[str, Field(max_length=100)] = ""
    role: FoodRole | None = None
    origin: FoodOrigin | None = None
    daily_cuisine: Annotated[Cuisine | None, Field(description="Only its everyday dishes")] = None
    diet_type: DietType | None = None
    allergens: Annotated[
        str,
        Field(
            pattern=f"^(({ALLERGEN_PATTERN})(,({ALLERGEN_PATTERN}))*)?$",
            description="Comma-separated allergens to leave out",
        ),
    ] = ""
    client_id: Annotated[UUID | None, Field(description="Apply this client's filters")] = None
    ids: CommaSeparatedIds = ""
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,6}$")] = "0"


class FoodUpdateRequest(RequestModel):
    name: Name
    role: FoodRole = FoodRole.SNACK
    kcal100: Annotated[RequestNumber, Field(ge=0, le=900), ROUND_TO_TENTHS]
    protein100: GramsPer100
    carb100: GramsPer100
    fat100: GramsPer100
    diet_tags: Annotated[list[DietType], Field(min_length=1)]
    allergens: list[Allergen]
    portions: list[FoodPortion]

    @field_validator("portions")
    @classmethod
    def require_distinct_units(cls, portions: list[FoodPortion]) -> list[FoodPortion]:
        if len({portion.unit for portion in portions} - {PortionUnit.GRAM}) < len(portions):
            raise ValueError("portions must have distinct units other than gram")
        return portions


class FoodCreateRequest(FoodUpdateRequest):
    id: UUID | None = None
