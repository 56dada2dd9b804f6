"""Moves a managed user's data to the account that redeems their invite.

Every foreign key to `users` is listed in `MOVED_COLUMNS` or `UNMOVED_COLUMNS`. A test fails
for one that is in neither, because deleting the managed user would drop its rows.
"""

from uuid import UUID

from sqlalchemy import delete, exists, update

from kasrat.models.base import Base, db
from kasrat.models.intake import HealthRisk, Intake
from kasrat.models.user import User

# Each value names the other columns of a unique key. On a conflict, the account's row is kept.
MOVED_COLUMNS: dict[str, tuple[str, ...] | None] = {
    "check_ins.user_id": None,
    "diet_plans.athlete_id": None,
    "exercise_grants.user_id": ("exercise_id",),
    "exercise_results.user_id": None,
    "exercise_summaries.user_id": ("exercise_id",),
    "exercises.owner_id": None,
    "health_risks.user_id": None,
    "history_imports.user_id": None,
    "intakes.user_id": (),
    "planned_workouts.athlete_id": None,
    "programs.athlete_id": None,
    "workout_sessions.user_id": None,
}
# These name a coach or a user who signs in, or are reassigned with the client record.
UNMOVED_COLUMNS = {
    "activity_events.coach_id",
    "auth_tokens.user_id",
    "clients.coach_id",
    "clients.user_id",
    "diet_plans.coach_id",
    "foods.owner_id",
    "invite_failures.user_id",
    "invites.coach_id",
    "programs.owner_id",
    "subscriptions.user_id",
    "workout_sessions.logged_by_id",
}


def transfer_history(managed_user: User, athlete: User) -> None:
    """Give athlete the data of managed_user, and delete managed_user. The caller commits."""
    if db.session.get(Intake, athlete.id):
        db.session.execute(delete(HealthRisk).where(HealthRisk.user_id == managed_user.id))
    athlete.birth_date = athlete.birth_date or managed_user.birth_date
    db.session.flush()
    for qualified_name, unique_column_names in MOVED_COLUMNS.items():
        move_rows(qualified_name, unique_column_names, managed_user.id, athlete.id)
    db.session.execute(delete(User).where(User.id == managed_user.id))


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
