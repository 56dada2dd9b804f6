"""Stores a batch from a phone's set queue. Each item succeeds or fails alone."""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select

from kasrat.access.athletes import get_writable_athlete_access
from kasrat.access.clients import find_active_client
from kasrat.access.exercises import find_visible_exercises, grant_exercises
from kasrat.clock import get_now
from kasrat.domain.dates import TIME_ZONE_MARGIN, get_week_start
from kasrat.domain.enums import SessionStatus
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.bulk_insert import insert_rows
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.logged_sets import (
    InvalidLoggedSet,
    LoggedSetRequest,
    SetBatchRequest,
    SetBatchResponse,
    SetRejectionCode,
    SetUploadResult,
    SetUploadStatus,
)
from kasrat.services import session_activity
from kasrat.services.exercise_results import rebuild_results
from kasrat.services.session_totals import lock_athletes, update_session_totals
from kasrat.services.streaks import rebuild_prior_streaks

Outcome = SetUploadStatus | SetRejectionCode

SESSION_OWNERS = select(WorkoutSession.id, WorkoutSession.user_id).where(
    WorkoutSession.id.in_(bindparam("session_ids"))
)
STORED_REVISIONS = select(
    LoggedSet.id, LoggedSet.session_id, LoggedSet.exercise_id, LoggedSet.revision
).where(LoggedSet.id.in_(bindparam("set_ids")))


@dataclass(frozen=True)
class StoredRevision:
    session_id: UUID
    exercise_id: str
    revision: int


def store_set_batch(viewer: User, request: SetBatchRequest) -> SetBatchResponse:
    items = {
        index: item for index, item in enumerate(request.sets) if isinstance(item, LoggedSetRequest)
    }
    session_ids = list({item.session_id for item in items.values()})
    owner_ids = dict(db.session.execute(SESSION_OWNERS, {"session_ids": session_ids}).all())

    outcomes: dict[int, Outcome] = dict.fromkeys(items, SetRejectionCode.SESSION_NOT_FOUND)
    for user_id in sorted(set(owner_ids.values())):
        athlete_items = {
            index: item
            for index, item in items.items()
            if owner_ids.get(item.session_id) == user_id
        }
        outcomes |= store_athlete_sets(viewer, user_id, athlete_items)
    return SetBatchResponse(
        results=[build_result(item, outcomes.get(index)) for index, item in enumerate(request.sets)]
    )


def store_athlete_sets(
    viewer: User, user_id: UUID, items: dict[int, LoggedSetRequest]
) -> dict[int, Outcome]:
    """Store one athlete's items in one transaction, and return each item's outcome by index."""
    try:
        access = get_writable_athlete_access(viewer, user_id)
    except ApiError as error:
        is_read_only = error.status is HTTPStatus.FORBIDDEN
        code = (
            SetRejectionCode.CLIENT_READ_ONLY
            if is_read_only
            else SetRejectionCode.SESSION_NOT_FOUND
        )
        return dict.fromkeys(items, code)

    lock_athletes([user_id])
    exercises = find_visible_exercises(
        {viewer.id, user_id}, {item.exercise_id for item in items.values()}
    )
    revisions = load_stored_revisions([item.id for item in items.values()])
    # An edit can move a set to another exercise, whose results then change too.
    changed_exercise_ids = {stored.exercise_id for stored in revisions.values()} | exercises.keys()

    outcomes: dict[int, Outcome] = {}
    accepted_items: dict[UUID, LoggedSetRequest] = {}
    for index, item in items.items():
        outcomes[index] = classify_item(item, revisions.get(item.id), item.exercise_id in exercises)
        if outcomes[index] is SetUploadStatus.STORED:
            accepted_items[item.id] = item
            revisions[item.id] = StoredRevision(item.session_id, item.exercise_id, item.revision)
    if not accepted_items:
        db.session.rollback()
        return outcomes

    grant_exercises(user_id, exercises.values())
    upsert_sets(list(accepted_items.values()))
    session_ids = {item.session_id for item in accepted_items.values()}
    sessions = update_session_totals(session_ids)
    first_date = min(session.local_date for session in sessions)
    # Only a session of a later week stores a streak that these sets can change.
    if first_date < get_week_start((get_now() + TIME_ZONE_MARGIN).date()):
        rebuild_prior_streaks(user_id, first_date)
    finished_start_times = [s.started_at for s in sessions if s.status is SessionStatus.FINISHED]
    client = access.client or find_active_client(user_id)
    if finished_start_times:
        rebuild_results(user_id, changed_exercise_ids, min(finished_start_times))
        session_activity.rewrite_session_activity(client, min(finished_start_times))
    db.session.commit()

    if finished_start_times:
        session_activity.emit_history_change(user_id, client)
    else:
        session_activity.emit_open_session_change(user_id, client)
    return outcomes


def load_stored_revisions(set_ids: Sequence[UUID]) -> dict[UUID, StoredRevision]:
    rows = db.session.execute(STORED_REVISIONS, {"set_ids": set_ids})
    return {row.id: StoredRevision(row.session_id, row.exercise_id, row.revision) for row in rows}


def classify_item(
    item: LoggedSetRequest, stored: StoredRevision | None, is_exercise_visible: bool
) -> Outcome:
    if stored and stored.session_id != item.session_id:
        return SetRejectionCode.INVALID_SET
    if stored and stored.revision >= item.revision:
        return SetUploadStatus.DUPLICATE
    return SetUploadStatus.STORED if is_exercise_visible else SetRejectionCode.EXERCISE_NOT_FOUND


def upsert_sets(items: list[LoggedSetRequest]) -> None:
    default_entry_ids = load_default_entry_ids(
        {item.session_id for item in items if not item.entry_id}
    )
    rows = [
        item.model_dump(by_alias=False, exclude={"synced"})
        | {
            "entry_id": item.entry_id
            or default_entry_ids.get((item.session_id, item.exercise_id), item.exercise_id)
        }
        for item in items
    ]
    insert_rows(LoggedSet, rows, replace_existing=True)


def load_default_entry_ids(session_ids: set[UUID]) -> dict[tuple[UUID, str], str]:
    """Map each session and exercise to the first entry that prescribes it."""
    if not session_ids:
        return {}
    rows = db.session.execute(
        select(WorkoutSession.id, WorkoutSession.prescription).where(
            WorkoutSession.id.in_(session_ids)
        )
    )
    return {
        (session_id, entry["exerciseId"]): entry["id"]
        for session_id, prescription in rows
        for entry in reversed(prescription)
    }


def build_result(
    item: LoggedSetRequest | InvalidLoggedSet, outcome: Outcome | None
) -> SetUploadResult:
    if isinstance(outcome, SetUploadStatus):
        return SetUploadResult(id=str(item.id), status=outcome)
    return SetUploadResult(
        id=str(item.id),
        status=SetUploadStatus.REJECTED,
        code=outcome or SetRejectionCode.INVALID_SET,
        field=item.field if isinstance(item, InvalidLoggedSet) else None,
    )
