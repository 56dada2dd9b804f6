"""What a coach prescribes: the content of a program, a planned workout and a session."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from kasrat.domain.enums import SetKind, SetType
from kasrat.domain.limits import MAX_PROGRAM_WEEKS
from kasrat.schemas.base import (
    DocumentModel,
    Name,
    Note,
    Reps,
    RequestNumber,
    RestSeconds,
    SetSeconds,
    TextId,
    WeightKg,
)

MAX_SETS_PER_EXERCISE = 20
MAX_EXERCISES_PER_DAY = 30


class PrescribedSet(DocumentModel):
    type: SetType = SetType.REPS
    kind: SetKind = SetKind.WORKING
    reps: Reps | None = None
    rep_range: tuple[Reps, Reps] | None = None
    seconds: SetSeconds | None = None
    pct_1rm: Annotated[RequestNumber, Field(gt=0, le=1)] | None = Field(
        default=None, alias="pct1RM"
    )
    load_kg: WeightKg | None = None
    tempo: Annotated[str, Field(max_length=20)] = ""
    rest_sec: RestSeconds = 90
    note: Note = ""

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if self.type is SetType.TIMED and not self.seconds:
            raise ValueError("a timed set requires seconds")
        if self.type is SetType.REPS and not (self.reps or self.rep_range):
            raise ValueError("a reps set requires reps or repRange")
        if self.rep_range and self.rep_range[0] > self.rep_range[1]:
            raise ValueError("repRange must be in ascending order")
        return self


class PrescribedExercise(DocumentModel):
    id: TextId
    exercise_id: TextId
    is_superset_with_next: bool = False
    sets: Annotated[list[PrescribedSet], Field(max_length=MAX_SETS_PER_EXERCISE)]


class ProgramDay(DocumentModel):
    id: TextId
    week: Annotated[int, Field(ge=1, le=MAX_PROGRAM_WEEKS)]
    title: Name
    exercises: Annotated[list[PrescribedExercise], Field(max_length=MAX_EXERCISES_PER_DAY)]
