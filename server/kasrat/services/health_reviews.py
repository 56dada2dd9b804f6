"""Changes to an intake that the coach must look at, and the coach's acknowledgement of them."""

import hashlib
from collections.abc import Sequence
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import JSONB

from kasrat.access.clients import (
    find_active_client,
    get_client_for_coach,
    get_writable_client_for_coach,
)
from kasrat.access.users import lock_user
from kasrat.clock import get_now, get_today
from kasrat.domain.activity import ActivityType
from kasrat.domain.diet.plans import DietPlanStatus
from kasrat.domain.diet.preferences import FoodConflict
from kasrat.domain.enums import ClientStatus
from kasrat.errors import ApiError
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.diet_plan import DietPlan
from kasrat.models.exercise import Exercise
from kasrat.models.health_review import HealthReview
from kasrat.models.intake import Intake
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.schemas.health_reviews import (
    ExerciseConflictResponse,
    HealthChangesResponse,
    HealthReviewResponse,
)
from kasrat.schemas.intake import HealthRiskResponse
from kasrat.services.activity import record_activity
from kasrat.services.diet.plan_reads import list_signed_plan_conflicts
from kasrat.services.health_screen import clear_withdrawn_risks, get_required_intake
from kasrat.services.live_updates import emit_athlete_change, emit_change
from kasrat.services.program_replacement import list_live_programs
from kasrat.services.push import send_push

MISSED_RECHECK_WINDOW = timedelta(days=7)


def get_health_review(coach: User, client_id: UUID) -> HealthReviewResponse:
    return _build_review(get_client_for_coach(coach, client_id))


def acknowledge_health_changes(
    coach: User, client_id: UUID, intake_updated_at: datetime
) -> HealthReviewResponse:
    client = get_writable_client_for_coach(coach, client_id)
    if client.user:
        # Saving an intake takes the same lock, so no answer can change unseen.
        lock_user(client.user)
    intake = get_required_intake(client.user_id)
    if intake.updated_at != intake_updated_at:
        raise ApiError(HTTPStatus.CONFLICT, "intake_changed", "intakeUpdatedAt is not the latest")
    clear_withdrawn_risks(intake)
    db.session.merge(HealthReview(client_id=client.id, acknowledged_at=get_now()))
    db.session.commit()
    emit_athlete_change(intake.user_id, ["intake"], coach_topics=["clients", "drafts", "diet"])
    return _build_review(client)


def recheck_health(user_id: UUID) -> None:
    """Alert the user's coach to unacknowledged changes, once for each set of changes."""
    client = find_active_client(user_id)
    # A coach who enters a managed client's intake needs no alert about it.
    if client is None or client.user is None or client.user.is_managed:
        return
    changes = _build_review(client).changes
    if changes is None:
        return
    fingerprint = f"{_find_acknowledgement_time(client)}{changes.model_dump_json()}"
    key = f"health:{hashlib.sha256(fingerprint.encode()).hexdigest()}"
    is_new = record_activity(client, ActivityType.HEALTH_CHANGE, {}, deduplication_key=key)
    db.session.commit()
    if is_new:
        emit_change(client.coach_id, ["activity"])
        send_push(client.coach_id, "Intake changed", f"Review the changes for {client.name}")


def recheck_recent_intakes(clients: Sequence[Client]) -> None:
    """Recheck each recently saved intake without an alert, in case its job was lost."""
    has_alert = exists().where(
        ActivityEvent.client_id == Client.id,
        ActivityEvent.type == ActivityType.HEALTH_CHANGE,
        ActivityEvent.at >= Intake.updated_at,
    )
    user_ids = db.session.scalars(
        select(Intake.user_id)
        .join(Client, Client.user_id == Intake.user_id)
        .where(
            Client.id.in_([client.id for client in clients]),
            Intake.updated_at > get_now() - MISSED_RECHECK_WINDOW,
            ~has_alert,
        )
    ).all()
    for user_id in user_ids:
        recheck_health(user_id)


def _build_review(client: Client) -> HealthReviewResponse:
    intake = (
        db.session.get(Intake, client.user_id) if client.status is ClientStatus.ACTIVE else None
    )
    if intake is None:
        return HealthReviewResponse(risks=[], changes=None, program_id=None, intake_updated_at=None)
    risks = [HealthRiskResponse.model_validate(risk) for risk in intake.health_risks]
    programs = _list_unfinished_programs(client, intake)
    changes = _find_changes(client, intake, risks, programs)
    return HealthReviewResponse(
        risks=risks,
        changes=None if changes == HealthChangesResponse() else changes,
        program_id=programs[0].id if programs else None,
        intake_updated_at=intake.updated_at,
    )


def _find_changes(
    client: Client, intake: Intake, risks: list[HealthRiskResponse], programs: Sequence[Program]
) -> HealthChangesResponse:
    """A plan conflicts only with answers given after its approval and the last acknowledgement."""
    changes = HealthChangesResponse(withdrawn_risks=[risk for risk in risks if risk.withdrawn_at])
    acknowledged_at = _find_acknowledgement_time(client)

    def is_unreviewed(answered_at: datetime, approved_at: datetime | None) -> bool:
        return approved_at is not None and answered_at > max(
            approved_at, acknowledged_at or approved_at
        )

    signed_at = db.session.scalar(
        select(DietPlan.signed_at).filter_by(client_id=client.id, status=DietPlanStatus.SIGNED)
    )
    approval_times = [signed_at, *(program.published_at for program in programs)]
    changes.new_risks = [
        risk
        for risk in risks
        if not risk.withdrawn_at
        and any(is_unreviewed(risk.created_at, at) for at in approval_times)
    ]
    changes.exercise_conflicts = _list_exercise_conflicts(
        [item.id for item in programs if is_unreviewed(intake.updated_at, item.published_at)],
        intake,
    )
    if is_unreviewed(intake.updated_at, signed_at):
        changes.conflicting_food_names = [
            conflict.food_name
            for conflict in list_signed_plan_conflicts(intake, client.id)
            if conflict.reason is not FoodConflict.EXCLUDED
        ]
    return changes


def _find_acknowledgement_time(client: Client) -> datetime | None:
    return db.session.scalar(select(HealthReview.acknowledged_at).filter_by(client_id=client.id))


def _list_unfinished_programs(client: Client, intake: Intake) -> Sequence[Program]:
    has_remaining_workout = exists().where(
        PlannedWorkout.program_id == Program.id,
        PlannedWorkout.due_date >= get_today(intake.user.time_zone),
    )
    return list_live_programs(Program.client_id == client.id, has_remaining_workout)


def _list_exercise_conflicts(
    program_ids: list[UUID], intake: Intake
) -> list[ExerciseConflictResponse]:
    row = func.jsonb_array_elements(PlannedWorkout.exercises, type_=JSONB)
    remaining_ids = select(func.jsonb_extract_path_text(row, "exerciseId")).where(
        PlannedWorkout.program_id.in_(program_ids),
        PlannedWorkout.due_date >= get_today(intake.user.time_zone),
    )
    exercises = db.session.scalars(
        select(Exercise).where(Exercise.id.in_(remaining_ids)).order_by(Exercise.name)
    )
    return [
        ExerciseConflictResponse(
            exercise_id=exercise.id, exercise_name=exercise.name, injury_areas=areas
        )
        for exercise in exercises
        if (areas := [area for area in exercise.injury_areas if area in intake.injury_areas])
    ]
