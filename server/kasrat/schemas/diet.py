from datetime import datetime
from decimal import Decimal
from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kasrat.domain.diet.foods import Cuisine, MealKind, PortionUnit
from kasrat.domain.diet.plans import DietPlanSource, DietPlanStatus
from kasrat.domain.diet.preferences import FoodConflict
from kasrat.domain.enums import Allergen, DietType, Goal, Sex
from kasrat.domain.units import round_half_up
from kasrat.schemas.base import (
    DocumentModel,
    Name,
    Note,
    Number,
    RequestModel,
    RequestNumber,
    ResponseModel,
    TextId,
)
from kasrat.schemas.foods import CommaSeparatedIds, FoodSnapshot

MAX_MEAL_COUNT = 10
MAX_MEAL_ITEM_COUNT = 20
MAX_ITEM_SWAP_COUNT = 4

Quantity = Annotated[
    RequestNumber,
    Field(ge=Decimal("0.25"), le=2000),
    AfterValidator(partial(round_half_up, decimal_count=2)),
]


class DietServing(DocumentModel):
    food_id: TextId
    unit: PortionUnit
    qty: Quantity


class DietItem(DietServing):
    swaps: Annotated[list[DietServing], Field(max_length=MAX_ITEM_SWAP_COUNT)] = Field(
        default_factory=list
    )


class DietMeal(DocumentModel):
    name: Name
    kind: MealKind = MealKind.OTHER
    note: Note = ""
    items: Annotated[list[DietItem], Field(max_length=MAX_MEAL_ITEM_COUNT)]


class DietTargets(DocumentModel):
    kcal: Annotated[int, Field(ge=1, le=10_000)]
    protein_g: Annotated[int, Field(ge=10, le=600)]


class DietGenerateRequest(RequestModel):
    client_id: UUID
    cuisine: Cuisine | None = None
    variation: Annotated[int, Field(ge=0, le=999)] = 0
    targets: DietTargets | None = None


class DietDraftRequest(RequestModel):
    base_version: Annotated[
        int | None, Field(description="The version of the draft that was edited; null for none")
    ] = None
    is_from_scratch: Annotated[
        bool, Field(description="The meals edit neither the draft nor the signed plan")
    ] = False
    targets: DietTargets
    meals: Annotated[list[DietMeal], Field(max_length=MAX_MEAL_COUNT)]
    note: Note = ""


class DietSignRequest(RequestModel):
    version: Annotated[int, Field(description="The version that the coach reviewed")]


class DietSwapQuery(RequestModel):
    food_id: TextId
    unit: PortionUnit
    qty: Quantity
    meal_food_ids: CommaSeparatedIds = ""
    cuisine: Cuisine | None = None


class DietSwapResponse(ResponseModel):
    food: FoodSnapshot
    unit: PortionUnit
    qty: Number


class DietSwapListResponse(ResponseModel):
    items: list[DietSwapResponse]


class DietTotalsResponse(ResponseModel):
    kcal: int
    protein_g: int


class DietConflictResponse(ResponseModel):
    """A food of the plan that the current intake rules out."""

    food_id: str
    food_name: str
    reason: FoodConflict
    allergens: list[Allergen]


class DietPlanResponse(ResponseModel):
    id: UUID
    client_id: UUID | None
    coach_name: str | None
    status: DietPlanStatus
    source: DietPlanSource
    cuisine: Cuisine | None
    version: int
    targets: DietTargets
    totals: DietTotalsResponse
    meals: list[DietMeal]
    foods: list[FoodSnapshot]
    conflicts: list[DietConflictResponse]
    note: str
    signed_at: datetime | None


class DietPlanListResponse(ResponseModel):
    items: list[DietPlanResponse]


class DietProfileResponse(ResponseModel):
    """The intake's filters, and each step from its measurements to the targets."""

    diet_type: DietType
    allergens: list[Allergen]
    confirmed_food_ids: list[str]
    health_flagged: bool
    sex: Sex
    weight_kg: Number
    height_cm: Number
    age_years: int
    days_per_week: int
    goal: Goal
    bmr: Number
    activity_factor: Number
    goal_adjustment_percent: int
    floor_kcal: int
    is_floor_applied: bool
    targets: DietTargets


class ClientDietResponse(ResponseModel):
    client_name: str
    is_read_only: bool
    profile: DietProfileResponse | None
    draft: DietPlanResponse | None
    signed: DietPlanResponse | None
