from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from kasrat.access.athletes import AthleteAccess, get_athlete_access
from kasrat.clock import get_now, get_today
from kasrat.domain.dates import get_week_start
from kasrat.domain.enums import ProgramStatus, SessionStatus
from kasrat.domain.program_stats import estimate_day_minutes
from kasrat.models.base import db
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.session_history import SessionHistoryQuery
from kasrat.schemas.today import (
    CoachReplyResponse,
    PlannedWorkoutItem,
    PlannedWorkoutListResponse,
    TodayProgramResponse,
    TodayResponse,
    UpcomingWorkoutResponse,
    WeekDayResponse,
)
from kasrat.services.session_history import load_history_page
from kasrat.services.session_responses import find_coach_name, list_session_exercises
from kasrat.services.streaks import get_streak

UPCOMING_WORKOUT_COUNT = 2
COACH_REPLY_WINDOW = timedelta(days=7)

IS_WORKOUT_FINISHED = (
    select(1)
    .where(
        WorkoutSession.planned_workout_id == PlannedWorkout.id,
        WorkoutSession.status == SessionStatus.FINISHED,
        WorkoutSession.working_set_count > 0,
    )
    .exists()
)
PLANNED_WORKOUT_QUERY = select(
    PlannedWorkout.id,
    PlannedWorkout.title,
    PlannedWorkout.week,
    PlannedWorkout.due_date,
    PlannedWorkout.working_set_count,
    IS_WORKOUT_FINISHED.label("is_finished"),
).order_by(PlannedWorkout.due_date)


def get_today_overview(viewer: User, user_id: UUID) -> TodayResponse:
    access = get_athlete_access(viewer, user_id)
    today = get_today(access.athlete.time_zone)
    program = find_active_program(user_id)
    workouts = list_upcoming_workouts(program.id, today) if program else []
    finished_sessions = load_history_page(
        access, SessionHistoryQuery(limit=1), WorkoutSession.local_date == today
    ).items
    return TodayResponse(
        local_date=today,
        coach_name=find_coach_name(user_id),
        program=program,
        upcoming_workouts=workouts,
        exercises=list_session_exercises(
            {entry.exercise_id for workout in workouts for entry in workout.prescription}
        ),
        finished_session=finished_sessions[0] if finished_sessions else None,
        streak=get_streak(user_id, today),
        week_days=list_week_days(user_id, today),
        coach_reply=find_recent_coach_reply(access),
    )


def list_planned_workouts(viewer: User, user_id: UUID) -> PlannedWorkoutListResponse:
    program = find_active_program(get_athlete_access(viewer, user_id).athlete.id)
    if program is None:
        return PlannedWorkoutListResponse(items=[])
    rows = db.session.execute(PLANNED_WORKOUT_QUERY.where(PlannedWorkout.program_id == program.id))
    return PlannedWorkoutListResponse(
        items=[PlannedWorkoutItem.model_validate(row) for row in rows]
    )


def find_active_program(user_id: UUID) -> TodayProgramResponse | None:
    row = db.session.execute(
        select(Program.id, Program.title, Program.weeks).filter_by(
            athlete_id=user_id, status=ProgramStatus.PUBLISHED
        )
    ).first()
    return TodayProgramResponse.model_validate(row) if row else None


def list_upcoming_workouts(program_id: UUID, today: date) -> list[UpcomingWorkoutResponse]:
    rows = db.session.execute(
        PLANNED_WORKOUT_QUERY.add_columns(PlannedWorkout.exercises)
        .where(
            PlannedWorkout.program_id == program_id,
            PlannedWorkout.due_date >= today,
            ~IS_WORKOUT_FINISHED,
        )
        .limit(UPCOMING_WORKOUT_COUNT)
    )
    workouts = []
    for row in rows:
        prescription = [PrescribedExercise.model_validate(entry) for entry in row.exercises]
        workouts.append(
            UpcomingWorkoutResponse(
                **dict(PlannedWorkoutItem.model_validate(row)),
                prescription=prescription,
                estimated_minutes=estimate_day_minutes(prescription),
            )
        )
    return workouts


def list_week_days(user_id: UUID, today: date) -> list[WeekDayResponse]:
    dates = [get_week_start(today) + timedelta(days=offset) for offset in range(7)]
    planned_dates = set(
        db.session.scalars(
            select(PlannedWorkout.due_date).where(
                PlannedWorkout.athlete_id == user_id,
                PlannedWorkout.due_date.between(dates[0], dates[-1]),
            )
        )
    )
    trained_dates = set(
        db.session.scalars(
            select(WorkoutSession.local_date).where(
                WorkoutSession.user_id == user_id,
                WorkoutSession.local_date.between(dates[0], dates[-1]),
                WorkoutSession.working_set_count > 0,
            )
        )
    )
    return [
        WeekDayResponse(
            local_date=day, is_planned=day in planned_dates, is_trained=day in trained_dates
        )
        for day in dates
    ]


def find_recent_coach_reply(access: AthleteAccess) -> CoachReplyResponse | None:
    if access.client:
        return None
    row = db.session.execute(
        select(
            WorkoutSession.id.label("session_id"),
            WorkoutSession.title.label("session_title"),
            WorkoutSession.coach_reply.label("text"),
        )
        .where(
            WorkoutSession.user_id == access.athlete.id,
            WorkoutSession.coach_replied_at > get_now() - COACH_REPLY_WINDOW,
        )
        .order_by(WorkoutSession.coach_replied_at.desc())
        .limit(1)
    ).first()
    return CoachReplyResponse.model_validate(row) if row else None
