from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kasrat.domain.enums import Equipment, LoadType, Muscle, SessionStatus, SetKind
from kasrat.domain.progression import ProgressionAction, ProgressionReason
from kasrat.domain.records import RecordType
from kasrat.schemas.base import Note, Number, RequestModel, ResponseModel
from kasrat.schemas.logged_sets import LoggedSetResponse
from kasrat.schemas.prescription import PrescribedExercise


class StartSessionRequest(RequestModel):
    id: UUID | None = None
    program_day_ref: UUID | None = None
    user_id: UUID | None = None
    replace_open_session: bool = False


class FinishSessionRequest(RequestModel):
    note: Note | None = None


class SessionNoteRequest(RequestModel):
    text: Note


class SessionExerciseResponse(ResponseModel):
    """What the app needs to show an exercise without the library."""

    id: str
    name: str
    primary_muscle: Muscle
    secondary_muscles: list[Muscle]
    equipment: Equipment
    load_type: LoadType


class PreviousSetResponse(ResponseModel):
    kind: SetKind
    weight_kg: Number
    reps: int
    seconds: int | None
    rpe: Number | None


class SuggestionResponse(ResponseModel):
    action: ProgressionAction
    weights_kg: list[Number]
    target_reps: int
    step_kg: Number
    reason_code: ProgressionReason | None


class LastValuesResponse(ResponseModel):
    """An exercise's sets in its latest finished session, warm-ups included, and the next target."""

    exercise_id: str
    local_date: date
    sets: list[PreviousSetResponse]
    suggestion: SuggestionResponse | None


class LastValuesListResponse(ResponseModel):
    items: list[LastValuesResponse]


class SessionRecordResponse(ResponseModel):
    """A record that a session set. `gain` is in kg, reps or seconds, according to `type`."""

    exercise_id: str
    type: RecordType
    gain: Number
    weight_kg: Number
    reps: int
    seconds: int | None
    e1rm_kg: Number | None = Field(alias="e1rmKg")


class WorkoutSessionResponse(ResponseModel):
    id: UUID
    user_id: UUID
    athlete_name: str
    coach_name: str | None = Field(description="The athlete's current coach")
    is_logged_by_coach: bool
    can_edit: bool = Field(description="Whether the caller may change or delete the session")
    can_comment: bool = Field(description="Whether the caller may write the note or the reply")
    program_day_ref: UUID | None
    title: str | None
    status: SessionStatus
    started_at: datetime
    finished_at: datetime | None
    local_date: date
    prescribed_set_count: int
    working_set_count: int
    volume_kg: Number
    note: str
    coach_reply: str
    prescription: list[PrescribedExercise]
    exercises: list[SessionExerciseResponse] = Field(description="Each one prescribed or logged")
    last_values: dict[str, LastValuesResponse] = Field(
        description="By entry id, for each entry with history; empty once finished"
    )
    sets: list[LoggedSetResponse]
    deleted_set_ids: list[UUID]
    records: list[SessionRecordResponse]


class OpenSessionListResponse(ResponseModel):
    items: list[WorkoutSessionResponse]


class StreakResponse(ResponseModel):
    """The streak, and the current week's progress toward extending it."""

    week_count: int
    is_current_week_met: bool
    trained_day_count: int
    planned_day_count: int


class FinishedSessionResponse(WorkoutSessionResponse):
    streak: StreakResponse
