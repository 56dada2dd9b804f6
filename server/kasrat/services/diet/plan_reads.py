from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from kasrat.access.athletes import get_athlete_access
from kasrat.access.clients import (
    get_client_for_coach,
    is_client_read_only,
)
from kasrat.domain.diet.plans import DietPlanStatus
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.units import round_half_up
from kasrat.models.base import db
from kasrat.models.diet_plan import DietPlan
from kasrat.models.intake import Intake
from kasrat.models.user import User
from kasrat.schemas.diet import (
    ClientDietResponse,
    DietConflictResponse,
    DietPlanListResponse,
    DietPlanResponse,
    DietTargets,
    DietTotalsResponse,
)
from kasrat.services.diet.plan_contents import PlanContents
from kasrat.services.diet.profiles import (
    build_preferences,
    build_profile_response,
    find_client_intake,
)


def get_client_diet(coach: User, client_id: UUID) -> ClientDietResponse:
    client = get_client_for_coach(coach, client_id)
    intake = find_client_intake(client)
    preferences = build_preferences(intake)
    plans = {
        plan.status: build_plan_response(plan, PlanContents.from_plan(plan), preferences)
        for plan in db.session.scalars(select(DietPlan).filter_by(client_id=client.id))
    }
    return ClientDietResponse(
        client_name=client.name,
        is_read_only=is_client_read_only(coach, client),
        profile=build_profile_response(intake) if intake else None,
        draft=plans.get(DietPlanStatus.DRAFT),
        signed=plans.get(DietPlanStatus.SIGNED),
    )


def list_signed_plans(viewer: User, user_id: UUID) -> DietPlanListResponse:
    """Return the athlete's plans, newest first. A coach gets only the plan that they signed."""
    access = get_athlete_access(viewer, user_id)
    statement = _select_signed_plans(user_id).options(joinedload(DietPlan.coach))
    if access.client:
        statement = statement.filter_by(client_id=access.client.id)
    plans = db.session.scalars(statement).all()
    preferences = build_preferences(db.session.get(Intake, user_id))
    return DietPlanListResponse(
        items=[
            build_plan_response(plan, PlanContents.from_plan(plan), preferences) for plan in plans
        ]
    )


def list_signed_plan_conflicts(intake: Intake, client_id: UUID) -> list[DietConflictResponse]:
    """Return the foods and swaps of the client's signed plan that intake now rules out."""
    plan = db.session.scalar(_select_signed_plans(intake.user_id).filter_by(client_id=client_id))
    return PlanContents.from_plan(plan).list_conflicts(build_preferences(intake)) if plan else []


def build_plan_response(
    plan: DietPlan, contents: PlanContents, preferences: FoodPreferences
) -> DietPlanResponse:
    totals = contents.calculate_totals()
    return DietPlanResponse(
        id=plan.id,
        client_id=plan.client_id,
        coach_name=plan.coach.display_name if plan.coach else None,
        status=plan.status,
        source=plan.source,
        cuisine=plan.cuisine,
        version=plan.version,
        targets=DietTargets(kcal=plan.target_kcal, protein_g=plan.target_protein_g),
        totals=DietTotalsResponse(
            kcal=int(round_half_up(totals.kcal)), protein_g=int(round_half_up(totals.protein_g))
        ),
        meals=contents.meals,
        foods=contents.foods,
        conflicts=contents.list_conflicts(preferences),
        note=plan.note,
        signed_at=plan.signed_at,
    )


def _select_signed_plans(athlete_id: UUID) -> Select[DietPlan]:
    return (
        select(DietPlan)
        .filter_by(athlete_id=athlete_id, status=DietPlanStatus.SIGNED)
        .order_by(DietPlan.signed_at.desc())
    )
