from datetime import date
from uuid import UUID

from pydantic import Field

from kasrat.schemas.base import ResponseModel
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.session_history import SessionHistoryItem
from kasrat.schemas.sessions import SessionExerciseResponse, StreakResponse


class PlannedWorkoutItem(ResponseModel):
    """`id` is the `programDayRef` that starts the workout."""

    id: UUID
    title: str
    week: int
    due_date: date
    working_set_count: int
    is_finished: bool


class PlannedWorkoutListResponse(ResponseModel):
    items: list[PlannedWorkoutItem]


class UpcomingWorkoutResponse(PlannedWorkoutItem):
    estimated_minutes: int
    prescription: list[PrescribedExercise]


class TodayProgramResponse(ResponseModel):
    id: UUID
    title: str
    weeks: int


class WeekDayResponse(ResponseModel):
    local_date: date
    is_planned: bool
    is_trained: bool


class CoachReplyResponse(ResponseModel):
    session_id: UUID
    session_title: str | None
    text: str


class TodayResponse(ResponseModel):
    local_date: date
    coach_name: str | None
    program: TodayProgramResponse | None
    upcoming_workouts: list[UpcomingWorkoutResponse] = Field(
        description="The next 2 unfinished workouts due on localDate or later"
    )
    exercises: list[SessionExerciseResponse] = Field(description="Those of upcomingWorkouts")
    finished_session: SessionHistoryItem | None = Field(description="The latest of localDate")
    streak: StreakResponse
    week_days: list[WeekDayResponse] = Field(description="Monday to Sunday")
    coach_reply: CoachReplyResponse | None = Field(description="The latest of the last 7 days")
