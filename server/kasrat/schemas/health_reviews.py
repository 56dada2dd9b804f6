from datetime import datetime
from uuid import UUID

from pydantic import Field

from kasrat.domain.enums import InjuryArea
from kasrat.schemas.base import Instant, RequestModel, ResponseModel
from kasrat.schemas.intake import HealthRiskResponse


class ExerciseConflictResponse(ResponseModel):
    exercise_id: str
    exercise_name: str
    injury_areas: list[InjuryArea]


class HealthChangesResponse(ResponseModel):
    """What the coach has not yet acknowledged."""

    withdrawn_risks: list[HealthRiskResponse] = Field(default_factory=list)
    new_risks: list[HealthRiskResponse] = Field(default_factory=list)
    exercise_conflicts: list[ExerciseConflictResponse] = Field(default_factory=list)
    conflicting_food_names: list[str] = Field(default_factory=list)


class HealthReviewResponse(ResponseModel):
    """`risks` are the answers that flag the intake. `programId` is the live program."""

    risks: list[HealthRiskResponse]
    changes: HealthChangesResponse | None
    program_id: UUID | None
    intake_updated_at: datetime | None


class HealthAcknowledgementRequest(RequestModel):
    intake_updated_at: Instant = Field(description="From the review that the coach read")
