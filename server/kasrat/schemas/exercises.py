from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kasrat.domain.enums import Equipment, InjuryArea, LoadType, MovementPattern, Muscle, SetKind
from kasrat.domain.limits import MAX_NAME_LENGTH
from kasrat.schemas.base import Name, Number, RequestModel, ResponseModel

Cue = Annotated[str, Field(min_length=1, max_length=200)]
VideoUrl = Annotated[str, Field(max_length=500, pattern=r"^https://[^\s/]+\.\S+$")]


class ExerciseQuery(RequestModel):
    query: Annotated[str, Field(max_length=MAX_NAME_LENGTH)] = ""


class CustomExerciseRequest(RequestModel):
    name: Name
    primary_muscle: Muscle
    secondary_muscles: Annotated[list[Muscle], Field(max_length=len(Muscle))] = Field(
        default_factory=list
    )
    equipment: Equipment
    load_type: LoadType = LoadType.WEIGHT
    is_isolation: bool = False
    cues: Annotated[list[Cue], Field(max_length=5)] = Field(default_factory=list)
    video_url: VideoUrl | None = None


class CreateExerciseRequest(CustomExerciseRequest):
    id: UUID | None = None


class ExerciseResponse(ResponseModel):
    """`isSelectable` is false for a deleted exercise and a client's own, which history names."""

    id: str
    name: str
    primary_muscle: Muscle
    secondary_muscles: list[Muscle]
    equipment: Equipment
    movement_pattern: MovementPattern | None
    is_isolation: bool
    load_type: LoadType
    injury_areas: list[InjuryArea]
    aliases: list[str]
    cues: list[str]
    video_url: str | None
    vetted: bool = True
    owner_id: UUID | None = None
    is_selectable: bool = True
    search_terms: list[str] = Field(default_factory=list)


class ExerciseListResponse(ResponseModel):
    """Custom exercises by name, then the catalog with the most common exercises first."""

    items: list[ExerciseResponse]


class RecentExercisesResponse(ResponseModel):
    exercise_ids: list[str]


class ExerciseLogSetResponse(ResponseModel):
    kind: SetKind
    weight_kg: Number
    reps: int
    seconds: int | None
    rpe: Number | None


class ExerciseLogEntryResponse(ResponseModel):
    session_id: UUID
    date: date
    is_record: bool
    sets: list[ExerciseLogSetResponse]


class ExerciseLogResponse(ResponseModel):
    items: list[ExerciseLogEntryResponse]
    next_cursor: str | None
