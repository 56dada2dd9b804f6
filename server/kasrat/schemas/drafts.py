from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kasrat.domain.drafting.requests import DraftRefusal, DraftRequestStatus
from kasrat.domain.drafting.template import DraftCorrection
from kasrat.domain.enums import Equipment, InjuryArea, Muscle
from kasrat.domain.limits import MAX_PROGRAM_WEEKS
from kasrat.schemas.base import Note, RequestModel, ResponseModel

DEFAULT_WEEK_COUNT = 8


class ProgramDraftRequest(RequestModel):
    client_id: UUID
    weeks: Annotated[int, Field(ge=1, le=MAX_PROGRAM_WEEKS)] = DEFAULT_WEEK_COUNT
    instructions: Note = ""
    id: UUID | None = Field(default=None, description="The program's id. Reuse it for a retry.")


class DraftNoticeResponse(ResponseModel):
    program_id: UUID
    status: DraftRequestStatus
    created_at: datetime


class DraftStatusResponse(ResponseModel):
    """`notice` is the client's latest request, until the coach dismisses it."""

    refusal: DraftRefusal | None
    remaining_count: int
    notice: DraftNoticeResponse | None


class InjuryExclusionResponse(ResponseModel):
    area: InjuryArea
    exercise_ids: list[str]


class DraftFacts(ResponseModel):
    """What is fixed at drafting time. `summary` comes from the model; the rest from the server."""

    summary: str
    min_set_count: int
    max_set_count: int
    lighter_weeks: list[int]
    injury_exclusions: list[InjuryExclusionResponse]
    missing_equipment: list[Equipment]
    dropped_exercise_ids: list[str]
    corrections: list[DraftCorrection]


class DraftVolumeResponse(ResponseModel):
    muscle: Muscle
    set_count: float


class DraftRationaleResponse(DraftFacts):
    """`volumes` and `exerciseIdsWithoutOneRepMax` follow the program's saved edits."""

    rationale: str
    client_id: UUID
    volumes: list[DraftVolumeResponse]
    exercise_ids_without_one_rep_max: list[str]
    is_draft: bool
