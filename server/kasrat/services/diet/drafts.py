"""A client's one diet draft: saving, discarding and signing it."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select

from kasrat.access.clients import get_writable_client_for_coach
from kasrat.clock import get_now
from kasrat.domain.diet.plans import DietPlanSource, DietPlanStatus
from kasrat.domain.units import round_half_up
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.diet_plan import DietPlan
from kasrat.models.intake import Intake
from kasrat.models.user import User
from kasrat.schemas.diet import DietDraftRequest, DietPlanResponse, DietTargets
from kasrat.services.diet.plan_contents import PlanContents
from kasrat.services.diet.plan_reads import build_plan_response
from kasrat.services.diet.profiles import (
    build_preferences,
    calculate_intake_targets,
    find_client_intake,
    get_generation_intake,
    require_target_above_floor,
)
from kasrat.services.health_screen import get_required_intake
from kasrat.services.live_updates import emit_change
from kasrat.services.push import send_push

SIGNED_PUSH_TITLE = "Your diet plan is ready"
SIGNED_PUSH_BODY = "{coach_name} signed it. Find it in Plans."


def save_draft(coach: User, client_id: UUID, request: DietDraftRequest) -> DietPlanResponse:
    client = get_writable_client_for_coach(coach, client_id)
    plans = lock_client_plans(client)
    draft = plans.get(DietPlanStatus.DRAFT)
    _require_version(draft.version if draft else None, request.base_version)
    intake = find_client_intake(client)
    preferences = build_preferences(intake)
    if intake:
        require_target_above_floor(request.targets.kcal, calculate_intake_targets(intake))
    contents = PlanContents.from_library(coach, request.meals)
    contents.require_no_conflict(preferences)

    draft = draft or create_draft(client, plans)
    if request.is_from_scratch:
        draft.source, draft.cuisine = DietPlanSource.MANUAL, None
    draft.note = request.note
    store_draft(draft, request.targets, contents)
    return build_plan_response(draft, contents, preferences)


def discard_draft(coach: User, client_id: UUID) -> None:
    client = get_writable_client_for_coach(coach, client_id)
    db.session.execute(delete(DietPlan).filter_by(draft_client_id=client.id))
    db.session.commit()


def sign_plan(coach: User, plan_id: UUID, version: int) -> DietPlanResponse:
    """Publish the draft in place of the client's signed plan. A retry returns the same plan."""
    client_id = db.session.scalar(
        select(DietPlan.client_id).filter_by(id=plan_id, coach_id=coach.id)
    )
    if client_id is None:
        raise NotFoundError("diet plan")
    client = get_writable_client_for_coach(coach, client_id)
    plans = lock_client_plans(client)
    plan = next((plan for plan in plans.values() if plan.id == plan_id), None)
    if plan is None:
        raise NotFoundError("diet plan")
    _require_version(plan.version, version)
    intake = get_required_intake(client.user_id)
    contents = PlanContents.from_plan(plan)
    if plan.status is DietPlanStatus.SIGNED:
        return build_plan_response(plan, contents, build_preferences(intake))

    if plan.source is DietPlanSource.GENERATED:
        get_generation_intake(client)
    contents = PlanContents.from_library(coach, [meal for meal in contents.meals if meal.items])
    _require_signable(plan, contents, intake)
    if previous_plan := plans.get(DietPlanStatus.SIGNED):
        db.session.delete(previous_plan)
    contents.store(plan)
    plan.status, plan.signed_at = DietPlanStatus.SIGNED, get_now()
    plan.athlete_id, plan.draft_client_id = intake.user_id, None
    db.session.commit()

    emit_change(intake.user_id, ["diet"])
    send_push(
        intake.user_id, SIGNED_PUSH_TITLE, SIGNED_PUSH_BODY.format(coach_name=coach.display_name)
    )
    return build_plan_response(plan, contents, build_preferences(intake))


def lock_client_plans(client: Client) -> dict[DietPlanStatus, DietPlan]:
    """Return the client's plans. Other writers of them wait until this transaction ends."""
    db.session.execute(select(Client.id).filter_by(id=client.id).with_for_update(key_share=True))
    plans = db.session.scalars(select(DietPlan).filter_by(client_id=client.id))
    return {plan.status: plan for plan in plans}


def create_draft(client: Client, plans: dict[DietPlanStatus, DietPlan]) -> DietPlan:
    """Return an unsaved draft, which revises the signed plan where there is one."""
    signed = plans.get(DietPlanStatus.SIGNED)
    return DietPlan(
        coach_id=client.coach_id,
        client_id=client.id,
        draft_client_id=client.id,
        athlete_id=client.user_id,
        status=DietPlanStatus.DRAFT,
        source=signed.source if signed else DietPlanSource.MANUAL,
        cuisine=signed.cuisine if signed else None,
        note=signed.note if signed else "",
        version=signed.version if signed else 0,
    )


def store_draft(draft: DietPlan, targets: DietTargets, contents: PlanContents) -> None:
    draft.target_kcal, draft.target_protein_g = targets.kcal, targets.protein_g
    draft.version += 1
    contents.store(draft)
    db.session.add(draft)
    db.session.commit()


def _require_version(stored_version: int | None, requested_version: int | None) -> None:
    if stored_version != requested_version:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "stale_diet_plan",
            f"the draft's version is {stored_version}, got {requested_version}",
        )


def _require_signable(plan: DietPlan, contents: PlanContents, intake: Intake) -> None:
    contents.require_no_conflict(build_preferences(intake))
    energy = calculate_intake_targets(intake)
    require_target_above_floor(plan.target_kcal, energy)
    if round_half_up(contents.calculate_totals().kcal) < energy.floor_kcal:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "total_below_floor",
            "totals.kcal must be at least floorKcal",
        )
