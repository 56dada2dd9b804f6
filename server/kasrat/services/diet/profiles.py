"""What an intake means for a diet plan: its filters and its targets."""

from http import HTTPStatus

from kasrat.catalog.foods.loader import load_dishes
from kasrat.clock import get_today
from kasrat.domain.dates import ADULT_AGE_YEARS, calculate_age
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.diet.targets import EnergyTargets, TargetInputs, calculate_energy_targets
from kasrat.domain.enums import ClientStatus, DietType
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.intake import Intake
from kasrat.schemas.diet import DietProfileResponse, DietTargets
from kasrat.services.health_screen import get_unflagged_intake


def find_client_intake(client: Client) -> Intake | None:
    """Return None also for an archived client, whose coach receives no new data."""
    if client.user_id is None or client.status is ClientStatus.ARCHIVED:
        return None
    return db.session.get(Intake, client.user_id)


def build_preferences(intake: Intake | None) -> FoodPreferences:
    """Without an intake nothing is filtered, and nothing can be signed."""
    if intake is None:
        return FoodPreferences(DietType.NONVEG)
    return FoodPreferences(
        diet_type=intake.diet_type,
        allergens=frozenset(intake.allergens),
        confirmed_food_ids=frozenset(intake.confirmed_food_ids),
        excluded_food_ids=frozenset(intake.excluded_food_ids),
    )


def calculate_intake_targets(intake: Intake) -> EnergyTargets:
    return calculate_energy_targets(_build_target_inputs(intake))


def get_generation_intake(client: Client) -> Intake:
    """Return the intake that a plan may be generated from, or refuse with 409."""
    intake = get_unflagged_intake(client.user_id)
    if calculate_intake_targets(intake).is_underweight_fat_loss:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "underweight_fat_loss",
            "a fat-loss draft is refused: refer the client to a qualified professional",
        )
    return intake


def require_target_above_floor(target_kcal: int, energy: EnergyTargets) -> None:
    if target_kcal < energy.floor_kcal:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "target_below_floor",
            "targets.kcal must be at least floorKcal",
        )


def build_profile_response(intake: Intake) -> DietProfileResponse:
    inputs = _build_target_inputs(intake)
    energy = calculate_energy_targets(inputs)
    preferences = build_preferences(intake)
    return DietProfileResponse(
        diet_type=intake.diet_type,
        allergens=intake.allergens,
        confirmed_food_ids=[
            dish.food.id for dish in load_dishes() if preferences.is_confirmed(dish.food)
        ],
        health_flagged=intake.health_flagged,
        sex=inputs.sex,
        weight_kg=inputs.weight_kg,
        height_cm=inputs.height_cm,
        age_years=inputs.age_years,
        days_per_week=inputs.days_per_week,
        goal=inputs.goal,
        bmr=energy.bmr,
        activity_factor=energy.activity_factor,
        goal_adjustment_percent=energy.goal_adjustment_percent,
        floor_kcal=energy.floor_kcal,
        is_floor_applied=energy.is_floor_applied,
        targets=DietTargets(kcal=energy.kcal, protein_g=energy.protein_g),
    )


def _build_target_inputs(intake: Intake) -> TargetInputs:
    if intake.birth_date is None:
        raise ValueError(f"user {intake.user_id} has an intake and no birth_date")
    age_years = calculate_age(intake.birth_date, get_today(intake.user.time_zone))
    return TargetInputs(
        sex=intake.sex,
        weight_kg=intake.weight_kg,
        height_cm=intake.height_cm,
        # A change of time zone on the 18th birthday can move the local date back by a day.
        age_years=max(age_years, ADULT_AGE_YEARS),
        days_per_week=intake.days_per_week,
        goal=intake.goal,
    )
