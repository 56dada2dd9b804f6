from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from kasrat.access.athletes import AthleteAccess, get_athlete_access
from kasrat.clock import get_now, get_today
from kasrat.domain.dates import get_week_start
from kasrat.domain.enums import SessionStatus
from kasrat.domain.program_stats import estimate_day_minutes
from kasrat.models.base import db
from kasrat.models.program import IS_LIVE_PROGRAM, PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.session_history import SessionHistoryItem, SessionHistoryQuery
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
LIVE_PROGRAMS = select(Program.id, Program.title, Program.weeks).where(
    Program.athlete_id == bindparam("user_id"), IS_LIVE_PROGRAM
)
UPCOMING_WORKOUTS = (
    PLANNED_WORKOUT_QUERY.add_columns(PlannedWorkout.exercises)
    .where(
        PlannedWorkout.program_id.in_(LIVE_PROGRAMS.with_only_columns(Program.id)),
        PlannedWorkout.due_date >= bindparam("today"),
        ~IS_WORKOUT_FINISHED,
    )
    .limit(UPCOMING_WORKOUT_COUNT)
)
ACTIVE_PROGRAM = LIVE_PROGRAMS.order_by(Program.active_until.nulls_last()).limit(1)
PLANNED_DATES = select(PlannedWorkout.due_date).where(
    PlannedWorkout.athlete_id == bindparam("user_id"),
    PlannedWorkout.due_date.between(bindparam("start"), bindparam("end")),
)
TRAINED_DATES = select(WorkoutSession.local_date).where(
    WorkoutSession.user_id == bindparam("user_id"),
    WorkoutSession.local_date.between(bindparam("start"), bindparam("end")),
    WorkoutSession.working_set_count > 0,
)
WEEK_DATES = select(
    func.array(PLANNED_DATES.scalar_subquery()), func.array(TRAINED_DATES.scalar_subquery())
)
RECENT_COACH_REPLY = (
    select(
        WorkoutSession.id.label("session_id"),
        WorkoutSession.title.label("session_title"),
        WorkoutSession.coach_reply.label("text"),
    )
    .where(
        WorkoutSession.user_id == bindparam("user_id"),
        WorkoutSession.coach_replied_at > bindparam("since"),
    )
    .order_by(WorkoutSession.coach_replied_at.desc())
    .limit(1)
)


def get_today_overview(viewer: User, user_id: UUID) -> TodayResponse:
    access = get_athlete_access(viewer, user_id)
    today = get_today(access.athlete.time_zone)
    program = find_active_program(user_id)
    workouts = list_upcoming_workouts(user_id, today) if program else []
    week_days = list_week_days(user_id, today)
    return TodayResponse(
        local_date=today,
        coach_name=find_coach_name(user_id),
        program=program,
        upcoming_workouts=workouts,
        exercises=list_session_exercises(
            {entry.exercise_id for workout in workouts for entry in workout.prescription}
        ),
        finished_session=find_latest_session(access, today)
        if week_days[today.weekday()].is_trained
        else None,
        streak=get_streak(user_id, today),
        week_days=week_days,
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
    row = db.session.execute(ACTIVE_PROGRAM, {"user_id": user_id}).first()
    return TodayProgramResponse.model_validate(row) if row else None


def list_upcoming_workouts(user_id: UUID, today: date) -> list[UpcomingWorkoutResponse]:
    rows = db.session.execute(UPCOMING_WORKOUTS, {"user_id": user_id, "today": today})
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


def find_latest_session(access: AthleteAccess, day: date) -> SessionHistoryItem | None:
    page = load_history_page(access, SessionHistoryQuery(limit=1), WorkoutSession.local_date == day)
    return next(iter(page.items), None)


def list_week_days(user_id: UUID, today: date) -> list[WeekDayResponse]:
    dates = [get_week_start(today) + timedelta(days=offset) for offset in range(7)]
    parameters = {"user_id": user_id, "start": dates[0], "end": dates[-1]}
    planned_dates, trained_dates = db.session.execute(WEEK_DATES, parameters).one()
    return [
        WeekDayResponse(
            local_date=day, is_planned=day in planned_dates, is_trained=day in trained_dates
        )
        for day in dates
    ]


def find_recent_coach_reply(access: AthleteAccess) -> CoachReplyResponse | None:
    if access.client:
        return None
    parameters = {"user_id": access.athlete.id, "since": get_now() - COACH_REPLY_WINDOW}
    row = db.session.execute(RECENT_COACH_REPLY, parameters).first()
    return CoachReplyResponse.model_validate(row) if row else None
