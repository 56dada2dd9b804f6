from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from kasrat.domain.enums import Allergen, DietType, Equipment, Experience, Goal, InjuryArea, Sex
from kasrat.domain.health_screen import HealthQuestion
from kasrat.schemas.base import (
    CalendarDate,
    Note,
    Number,
    RequestModel,
    RequestNumber,
    ResponseModel,
    TextId,
)

FoodIds = Annotated[list[TextId], Field(max_length=1000)]


class IntakeRequest(RequestModel):
    birth_date: CalendarDate
    goal: Goal
    experience: Experience
    days_per_week: Annotated[int, Field(ge=2, le=6)]
    session_minutes: Annotated[int, Field(ge=15, le=180)]
    equipment: list[Equipment]
    injuries: Note = ""
    injury_areas: list[InjuryArea] = Field(default_factory=list)
    height_cm: Annotated[RequestNumber, Field(ge=100, le=250)]
    weight_kg: Annotated[RequestNumber, Field(ge=25, le=350)]
    sex: Sex
    diet_type: DietType
    allergens: list[Allergen] = Field(default_factory=list)
    confirmed_food_ids: FoodIds = Field(default_factory=list)
    excluded_food_ids: FoodIds = Field(default_factory=list)
    health_answers: dict[HealthQuestion, bool]
    ai_consent: bool = False

    @field_validator("health_answers")
    @classmethod
    def require_every_answer(
        cls, answers: dict[HealthQuestion, bool]
    ) -> dict[HealthQuestion, bool]:
        missing_ids = [question.value for question in HealthQuestion if question not in answers]
        if missing_ids:
            raise ValueError(f"healthAnswers lacks {', '.join(missing_ids)}")
        return answers


class AiConsentRequest(RequestModel):
    ai_consent: bool


class HealthRiskResponse(ResponseModel):
    """A "yes" answer that still flags the intake. `withdrawnAt` is when it changed to "no"."""

    question_id: HealthQuestion
    created_at: datetime
    withdrawn_at: datetime | None


class IntakeResponse(ResponseModel):
    user_id: UUID
    birth_date: date
    goal: Goal
    experience: Experience
    days_per_week: int
    session_minutes: int
    equipment: list[Equipment]
    injuries: str
    injury_areas: list[InjuryArea]
    height_cm: Number
    weight_kg: Number
    sex: Sex
    diet_type: DietType
    allergens: list[Allergen]
    confirmed_food_ids: list[str]
    excluded_food_ids: list[str]
    health_answers: dict[HealthQuestion, bool]
    health_flagged: bool
    health_risks: list[HealthRiskResponse]
    ai_consent: bool
    updated_at: datetime


class HealthQuestionResponse(ResponseModel):
    id: HealthQuestion
    text: str


class HealthQuestionListResponse(ResponseModel):
    items: list[HealthQuestionResponse]
