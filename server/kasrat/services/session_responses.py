"""Builds the response that holds all that the app needs to run a session offline."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from kasrat.access.athletes import AthleteAccess
from kasrat.access.clients import get_read_only_client_ids
from kasrat.domain.enums import ClientStatus, SessionStatus
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.logged_sets import LoggedSetResponse
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.schemas.sessions import (
    LastValuesResponse,
    SessionExerciseResponse,
    SessionRecordResponse,
    WorkoutSessionResponse,
)
from kasrat.services.exercise_results import IS_COUNTED_SET
from kasrat.services.former_coach_records import calculate_visible_records
from kasrat.services.last_values import build_last_values, load_last_performances

StoredSet = Row[*tuple[Any, ...]]

STORED_SETS = (
    select(LoggedSet.__table__, IS_COUNTED_SET.label("is_counted"))
    .where(LoggedSet.session_id == bindparam("session_id"))
    .order_by(LoggedSet.exercise_position, LoggedSet.set_position, LoggedSet.logged_at)
)
COACH_NAME = (
    select(User.display_name)
    .join(Client, Client.coach_id == User.id)
    .where(Client.user_id == bindparam("user_id"), Client.status == ClientStatus.ACTIVE)
)
SESSION_EXERCISES = select(
    Exercise.id,
    Exercise.name,
    Exercise.primary_muscle,
    Exercise.secondary_muscles,
    Exercise.equipment,
    Exercise.load_type,
).where(Exercise.id.in_(bindparam("exercise_ids")))
SESSION_RECORDS = (
    select(
        ExerciseResult.exercise_id,
        ExerciseResult.new_record_type.label("type"),
        ExerciseResult.new_record_gain.label("gain"),
        ExerciseResult.best_weight_kg.label("weight_kg"),
        ExerciseResult.best_reps.label("reps"),
        ExerciseResult.best_seconds.label("seconds"),
        ExerciseResult.e1rm_kg,
    )
    .where(
        ExerciseResult.session_id == bindparam("session_id"),
        ExerciseResult.new_record_type.is_not(None),
    )
    .order_by(ExerciseResult.best_weight_kg.desc())
)


def load_stored_sets(session_id: UUID) -> Sequence[StoredSet]:
    """Return the session's sets in order, tombstones included."""
    return db.session.execute(STORED_SETS, {"session_id": session_id}).all()


def build_session_response(
    session: WorkoutSession, access: AthleteAccess, stored_sets: Sequence[StoredSet] | None = None
) -> WorkoutSessionResponse:
    """A caller that already has the session's stored_sets saves a statement by passing them."""
    if stored_sets is None:
        stored_sets = load_stored_sets(session.id)
    prescription = [PrescribedExercise.model_validate(entry) for entry in session.prescription]
    sets = [
        LoggedSetResponse.model_validate(row._asdict()) for row in stored_sets if not row.is_deleted
    ]
    exercise_ids = {entry.exercise_id for entry in prescription} | {s.exercise_id for s in sets}
    is_open = session.status is SessionStatus.IN_PROGRESS
    can_see_notes = access.can_see_private_content(session.started_at)
    can_edit = can_edit_sessions(access)
    return WorkoutSessionResponse(
        id=session.id,
        user_id=session.user_id,
        athlete_name=access.client.name if access.client else access.athlete.display_name,
        coach_name=None if access.visible_until else find_coach_name(session.user_id),
        is_logged_by_coach=session.logged_by_id != session.user_id,
        can_edit=can_edit,
        can_comment=can_edit and can_see_notes,
        program_day_ref=session.planned_workout_id,
        title=session.title,
        status=session.status,
        started_at=session.started_at,
        finished_at=session.finished_at,
        local_date=session.local_date,
        prescribed_set_count=session.prescribed_set_count,
        working_set_count=session.working_set_count,
        volume_kg=session.volume_kg,
        note=session.note if can_see_notes else "",
        coach_reply=session.coach_reply if can_see_notes else "",
        prescription=prescription,
        exercises=list_session_exercises(exercise_ids),
        last_values=build_entry_last_values(access.athlete, prescription, sets) if is_open else {},
        sets=sets,
        deleted_set_ids=[row.id for row in stored_sets if row.is_deleted],
        records=[] if is_open else list_session_records(session.id, access),
    )


def can_edit_sessions(access: AthleteAccess) -> bool:
    client = access.client
    if client is None:
        return True
    is_read_only = client.id in get_read_only_client_ids(client.coach)
    return client.status is ClientStatus.ACTIVE and not is_read_only


def find_coach_name(user_id: UUID) -> str | None:
    return db.session.scalar(COACH_NAME, {"user_id": user_id})


def list_session_exercises(exercise_ids: Collection[str]) -> list[SessionExerciseResponse]:
    rows = db.session.execute(SESSION_EXERCISES, {"exercise_ids": list(exercise_ids)})
    return [SessionExerciseResponse.model_validate(row._asdict()) for row in rows]


def build_entry_last_values(
    athlete: User, prescription: list[PrescribedExercise], sets: list[LoggedSetResponse]
) -> dict[str, LastValuesResponse]:
    prescribed_by_entry_id = {entry.id: entry for entry in prescription}
    # A logged set overrides its entry's exercise, which the athlete may have swapped.
    exercise_id_by_entry_id = {entry.id: entry.exercise_id for entry in prescription} | {
        logged_set.entry_id: logged_set.exercise_id for logged_set in sets
    }
    performances = load_last_performances(athlete.id, set(exercise_id_by_entry_id.values()))
    return {
        entry_id: build_last_values(
            performances[exercise_id], athlete.units, prescribed_by_entry_id.get(entry_id)
        )
        for entry_id, exercise_id in exercise_id_by_entry_id.items()
        if exercise_id in performances
    }


def list_session_records(session_id: UUID, access: AthleteAccess) -> list[SessionRecordResponse]:
    if access.visible_until:
        return calculate_visible_records(access)[session_id]
    rows = db.session.execute(SESSION_RECORDS, {"session_id": session_id})
    return [SessionRecordResponse.model_validate(row._asdict()) for row in rows]
