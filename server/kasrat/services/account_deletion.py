"""Deletes an account. Foreign keys cascade to the user's own data; the rest is handled here."""

from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select, update

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus, ProgramStatus
from kasrat.models.auth import AuthToken
from kasrat.models.base import Base, db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise, ExerciseGrant
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.services.auth_tokens import delete_tokens
from kasrat.services.client_links import emit_link_change, end_link
from kasrat.services.live_updates import close_sockets
from kasrat.services.name_redaction import redact_client_name
from kasrat.services.session_totals import lock_athletes
from kasrat.services.sign_in_codes import delete_codes

DELETED_CLIENT_NAME = "Deleted client"


def delete_account(user: User) -> None:
    lock_athletes([user.id])
    records_of_user = db.session.scalars(select(Client).filter_by(user_id=user.id)).all()
    for client in records_of_user:
        anonymize_client(client, user)
    unlinked_clients = unlink_clients(user)
    delete_codes([identifier for identifier in (user.phone, user.email) if identifier])
    socket_ids = delete_tokens(AuthToken.user_id == user.id)
    db.session.execute(delete(User).filter_by(id=user.id))
    delete_orphaned_exercises()
    db.session.commit()
    close_sockets(socket_ids)
    for client in [*records_of_user, *unlinked_clients]:
        emit_link_change(client)


def anonymize_client(client: Client, user: User) -> None:
    """Leave the coach an archived record that holds a session count and nothing else."""
    if client.status is not ClientStatus.ARCHIVED:
        end_link(client, get_now())
    client.anonymized_session_count = db.session.scalar(
        select(func.count()).where(
            WorkoutSession.user_id == user.id,
            WorkoutSession.working_set_count > 0,
            WorkoutSession.started_at.between(client.created_at, client.archived_at),
        )
    )
    redact_client_name(client, user)
    client.name = DELETED_CLIENT_NAME
    client.goal = ""
    client.renewal_date = None
    client.user = None
    client.anonymized_at = get_now()
    db.session.flush()
    delete_client_rows(client.id)


def delete_client_rows(client_id: UUID) -> None:
    """Delete every row that refers to the client, in whichever table, since any may name them."""
    for table in reversed(Base.metadata.sorted_tables):
        for foreign_key in table.foreign_keys:
            if foreign_key.references(Client.__table__):
                db.session.execute(delete(table).where(foreign_key.parent == client_id))


def unlink_clients(coach: User) -> list[Client]:
    """Make the coach's clients lifters who keep their published plans. Return the active ones."""
    clients = db.session.scalars(select(Client).filter_by(coach_id=coach.id)).all()
    active_clients = [client for client in clients if client.status is ClientStatus.ACTIVE]
    for client in active_clients:
        end_link(client, get_now())
    managed_user_ids = [
        client.user.id for client in clients if client.user and client.user.is_managed
    ]

    is_unshared = or_(Program.status == ProgramStatus.DRAFT, Program.athlete_id.is_(None))
    db.session.execute(delete(Program).where(Program.owner_id == coach.id, is_unshared))
    db.session.execute(update(Program).filter_by(owner_id=coach.id).values(rationale=None))
    db.session.execute(delete(User).where(User.id.in_(managed_user_ids)))
    return active_clients


def delete_orphaned_exercises() -> None:
    """Delete custom exercises that have no owner, and that no remaining athlete was given."""
    db.session.execute(
        delete(Exercise).where(
            ~Exercise.vetted,
            Exercise.owner_id.is_(None),
            ~exists().where(ExerciseGrant.exercise_id == Exercise.id),
            ~exists().where(LoggedSet.exercise_id == Exercise.id),
        )
    )
