"""Moves a managed user's data to the account that redeems their invite.

Every foreign key to `users` is listed in `MOVED_COLUMNS` or `UNMOVED_COLUMNS`. A test fails
for one that is in neither, because deleting the managed user would drop its rows.
"""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from kasrat.domain.enums import SessionStatus
from kasrat.models.base import Base, db
from kasrat.models.intake import HealthRisk, Intake
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.services.session_completion import close_abandoned_session
from kasrat.services.session_totals import (
    find_logged_exercises,
    lock_athletes,
    rebuild_roll_ups,
)

# Each value names the other columns of a unique key. On a conflict, the account's row is kept.
MOVED_COLUMNS: dict[str, tuple[str, ...] | None] = {
    "check_ins.user_id": None,
    "diet_plans.athlete_id": None,
    "exercise_grants.user_id": ("exercise_id",),
    "exercise_results.user_id": None,
    "exercises.owner_id": None,
    "health_risks.user_id": None,
    "history_imports.user_id": None,
    "intakes.user_id": (),
    "one_rep_maxes.user_id": ("exercise_id",),
    "planned_workouts.athlete_id": None,
    "programs.athlete_id": None,
    "report_comments.user_id": None,
    "workout_sessions.user_id": None,
}
# These name a coach or a user who signs in, change with the client record, or are rebuilt.
UNMOVED_COLUMNS = {
    "activity_events.coach_id",
    "athlete_exercise_stats.user_id",
    "auth_tokens.user_id",
    "clients.coach_id",
    "clients.user_id",
    "diet_plans.coach_id",
    "foods.owner_id",
    "draft_requests.coach_id",
    "invite_failures.user_id",
    "invites.coach_id",
    "programs.owner_id",
    "subscriptions.user_id",
    "report_brandings.coach_id",
    "workout_sessions.logged_by_id",
}


def transfer_history(managed_user: User, athlete: User) -> None:
    """Give athlete the data of managed_user, and delete managed_user. The caller commits."""
    lock_athletes([managed_user.id])
    if db.session.get(Intake, athlete.id):
        db.session.execute(delete(HealthRisk).where(HealthRisk.user_id == managed_user.id))
    athlete.birth_date = athlete.birth_date or managed_user.birth_date
    close_conflicting_session(managed_user, athlete)
    logged_exercises = find_logged_exercises(WorkoutSession.user_id == managed_user.id)
    for qualified_name, unique_column_names in MOVED_COLUMNS.items():
        move_rows(qualified_name, unique_column_names, managed_user.id, athlete.id)
    db.session.execute(delete(User).where(User.id == managed_user.id))
    rebuild_roll_ups(athlete.id, logged_exercises)


def close_conflicting_session(managed_user: User, athlete: User) -> None:
    """Close the managed user's open session if athlete has one too: a user may have only one."""
    open_sessions = {
        session.user_id: session
        for session in db.session.scalars(
            select(WorkoutSession).where(
                WorkoutSession.user_id.in_([managed_user.id, athlete.id]),
                WorkoutSession.status == SessionStatus.IN_PROGRESS,
            )
        )
    }
    if managed_user.id in open_sessions and athlete.id in open_sessions:
        close_abandoned_session(open_sessions[managed_user.id], client=None)


def move_rows(
    qualified_name: str,
    unique_column_names: tuple[str, ...] | None,
    source_id: UUID,
    target_id: UUID,
) -> None:
    table_name, column_name = qualified_name.split(".")
    table = Base.metadata.tables[table_name]
    statement = update(table).where(table.c[column_name] == source_id)
    if unique_column_names is not None:
        target_rows = table.alias()
        has_conflict = exists().where(
            target_rows.c[column_name] == target_id,
            *(target_rows.c[name] == table.c[name] for name in unique_column_names),
        )
        statement = statement.where(~has_conflict)
    db.session.execute(statement.values({column_name: target_id}))
