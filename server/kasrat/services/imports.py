"""Storing, listing and undoing imports."""

from dataclasses import asdict
from http import HTTPStatus
from itertools import pairwise
from typing import Any
from urllib.parse import unquote
from uuid import UUID, uuid4

from sqlalchemy import exists, select, update

from kasrat.access.clients import find_active_client
from kasrat.clock import get_now
from kasrat.domain.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from kasrat.domain.log_files.exercise_matching import NewExercise
from kasrat.domain.log_files.parsed_log import ParsedExercise, ParsedWorkout
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.history_import import HistoryImport
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.imports import (
    HistoryImportListResponse,
    HistoryImportResponse,
    ImportRequest,
    ImportResultResponse,
)
from kasrat.schemas.prescription import PrescribedExercise
from kasrat.services.bulk_sessions import BulkEntry, BulkSession, insert_sessions
from kasrat.services.import_planning import (
    ImportPlan,
    build_preview_response,
    parse_upload,
    plan_import,
)
from kasrat.services.session_activity import emit_history_change, rewrite_session_activity
from kasrat.services.session_completion import delete_sessions
from kasrat.services.session_totals import lock_athletes


def import_log(user: User, request: ImportRequest) -> ImportResultResponse:
    log = parse_upload(user, request)
    lock_athletes([user.id])
    plan = plan_import(user, log, request)
    preview = build_preview_response(user, plan)
    if preview.is_unit_required:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "import_unit_required",
            "unit is required: the file does not name one",
        )
    if not plan.new_workouts:
        return ImportResultResponse(**dict(preview), id=None)

    exercise_ids, created_exercise_ids = create_missing_exercises(user, plan)
    history_import = HistoryImport(
        user_id=user.id,
        # React Native percent-encodes the file name of an upload.
        file_name=unquote(request.file.filename or "").replace("\x00", "")[:MAX_NAME_LENGTH],
        workout_count=preview.workout_count,
        set_count=preview.set_count,
        created_exercise_ids=created_exercise_ids,
    )
    db.session.add(history_import)
    db.session.flush()
    insert_sessions(
        user, [build_session(item, exercise_ids, history_import.id) for item in plan.new_workouts]
    )
    client = find_active_client(user.id)
    rewrite_session_activity(client, since=plan.new_workouts[0].started_at)
    db.session.commit()
    emit_history_change(user.id, client)
    return ImportResultResponse(**dict(preview), id=history_import.id)


def create_missing_exercises(
    user: User, plan: ImportPlan
) -> tuple[dict[ParsedExercise, str], list[str]]:
    """Return the exercise id of each name in the file, and the ids that were created."""
    exercise_ids = {}
    created_id_by_name: dict[str, str] = {}
    for exercise, match in plan.matches.items():
        if not isinstance(match.target, NewExercise):
            exercise_ids[exercise] = match.target.id
            continue
        name = exercise.name.casefold()
        if name not in created_id_by_name:
            created_id_by_name[name] = str(uuid4())
            db.session.add(
                Exercise(id=created_id_by_name[name], owner_id=user.id, **asdict(match.target))
            )
        exercise_ids[exercise] = created_id_by_name[name]
    return exercise_ids, list(created_id_by_name.values())


def build_session(
    workout: ParsedWorkout, exercise_ids: dict[ParsedExercise, str], import_id: UUID
) -> BulkSession:
    entries = [
        BulkEntry(f"imported-{index}", exercise_ids[entry.exercise], entry.sets)
        for index, entry in enumerate(workout.entries)
    ]
    return BulkSession(
        title=workout.title or None,
        started_at=workout.started_at,
        finished_at=workout.finished_at,
        entries=entries,
        note="\n".join(workout.notes)[:MAX_NOTE_LENGTH],
        prescription=build_superset_links(workout, entries),
        import_id=import_id,
    )


def build_superset_links(workout: ParsedWorkout, entries: list[BulkEntry]) -> list[dict[str, Any]]:
    """Return a prescription without sets, which is where a session keeps its supersets."""
    links = [
        entry.superset_id != "" and entry.superset_id == next_entry.superset_id
        for entry, next_entry in pairwise(workout.entries)
    ]
    if not any(links):
        return []
    return [
        PrescribedExercise(
            id=entry.id, exercise_id=entry.exercise_id, is_superset_with_next=is_linked, sets=[]
        ).dump_document()
        for entry, is_linked in zip(entries, [*links, False], strict=True)
    ]


def list_imports(user: User) -> HistoryImportListResponse:
    imports = db.session.scalars(
        select(HistoryImport).filter_by(user_id=user.id).order_by(HistoryImport.created_at.desc())
    )
    return HistoryImportListResponse(
        items=[HistoryImportResponse.model_validate(item) for item in imports]
    )


def undo_import(user: User, import_id: UUID) -> None:
    """Delete the import's sessions, and the exercises that it created and no other set uses."""
    lock_athletes([user.id])
    history_import = db.session.get(HistoryImport, import_id)
    if history_import is None or history_import.user_id != user.id:
        raise NotFoundError("import")
    client = find_active_client(user.id)
    delete_sessions(user.id, client, WorkoutSession.import_id == import_id)
    db.session.execute(
        update(Exercise)
        .where(
            Exercise.id.in_(history_import.created_exercise_ids),
            ~exists().where(LoggedSet.exercise_id == Exercise.id),
        )
        .values(deleted_at=get_now())
    )
    db.session.delete(history_import)
    db.session.commit()
    emit_history_change(user.id, client)
