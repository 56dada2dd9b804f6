"""Generated drafts and swap lists."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kasrat.access.clients import get_client_for_coach, get_writable_client_for_coach
from kasrat.access.foods import get_visible_foods
from kasrat.catalog.foods.loader import load_dishes
from kasrat.domain.diet.foods import MealKind, Serving
from kasrat.domain.diet.generator import FloorUnreachableError, GeneratedDay, generate_day
from kasrat.domain.diet.menu import Menu
from kasrat.domain.diet.plans import DietPlanSource, DietPlanStatus
from kasrat.domain.diet.portion_solver import DailyTargets
from kasrat.domain.diet.swaps import SwapContext, create_custom_dish, find_swaps
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.models.user import User
from kasrat.schemas.diet import (
    DietGenerateRequest,
    DietItem,
    DietMeal,
    DietPlanResponse,
    DietServing,
    DietSwapListResponse,
    DietSwapQuery,
    DietSwapResponse,
    DietTargets,
)
from kasrat.schemas.foods import FoodSnapshot
from kasrat.services.diet.drafts import create_draft, lock_client_plans, store_draft
from kasrat.services.diet.plan_contents import PlanContents, require_known_unit
from kasrat.services.diet.plan_reads import build_plan_response
from kasrat.services.diet.profiles import (
    build_preferences,
    calculate_intake_targets,
    find_client_intake,
    get_generation_intake,
    require_target_above_floor,
)

SWAP_LIST_LENGTH = 12
# A meal's name is text that the coach edits, so it is stored rather than sent as a code.
DEFAULT_MEAL_NAMES = {
    MealKind.BREAKFAST: "Breakfast",
    MealKind.MORNING_SNACK: "Mid-morning",
    MealKind.LUNCH: "Lunch",
    MealKind.EVENING_SNACK: "Evening snack",
    MealKind.DINNER: "Dinner",
}


def generate_draft(coach: User, request: DietGenerateRequest) -> DietPlanResponse:
    """Replace the meals of the client's draft with a generated day."""
    client = get_writable_client_for_coach(coach, request.client_id)
    intake = get_generation_intake(client)
    preferences = build_preferences(intake)
    energy = calculate_intake_targets(intake)
    targets = request.targets or DietTargets(kcal=energy.kcal, protein_g=energy.protein_g)
    require_target_above_floor(targets.kcal, energy)
    daily_targets = DailyTargets(targets.kcal, targets.protein_g, energy.floor_kcal)
    try:
        day = generate_day(
            load_dishes(), preferences, daily_targets, request.cuisine, request.variation
        )
    except FloorUnreachableError as error:
        raise ApiError(
            HTTPStatus.CONFLICT, "floor_unreachable", "the allowed foods cannot reach floorKcal"
        ) from error

    plans = lock_client_plans(client)
    draft = plans.get(DietPlanStatus.DRAFT) or create_draft(client, plans)
    draft.source, draft.cuisine = DietPlanSource.GENERATED, day.cuisine
    contents = _build_contents(day)
    store_draft(draft, targets, contents)
    return build_plan_response(draft, contents, preferences)


def list_swaps(coach: User, client_id: UUID, query: DietSwapQuery) -> DietSwapListResponse:
    preferences = build_preferences(find_client_intake(get_client_for_coach(coach, client_id)))
    [row] = get_visible_foods(coach, [query.food_id])
    serving = Serving(FoodSnapshot.model_validate(row).to_food(), query.unit, query.qty)
    require_known_unit(serving.food, query.unit)
    custom_rows = db.session.scalars(select(Food).filter_by(owner_id=coach.id, deleted_at=None))
    custom_dishes = [
        create_custom_dish(FoodSnapshot.model_validate(row).to_food()) for row in custom_rows
    ]
    menu = Menu([*load_dishes(), *custom_dishes], preferences)
    context = SwapContext(menu, query.cuisine or menu.infer_cuisine())
    meal_food_ids = frozenset(query.meal_food_ids.split(","))
    return DietSwapListResponse(
        items=[
            DietSwapResponse(food=FoodSnapshot.from_food(swap.food), unit=swap.unit, qty=swap.qty)
            for swap in find_swaps(serving, context, meal_food_ids, SWAP_LIST_LENGTH)
        ]
    )


def _build_contents(day: GeneratedDay) -> PlanContents:
    meals = [
        DietMeal(
            name=DEFAULT_MEAL_NAMES[kind],
            kind=kind,
            items=[
                DietItem(
                    **dict(_build_serving(item.serving)),
                    swaps=[_build_serving(swap) for swap in item.swaps],
                )
                for item in items
            ],
        )
        for kind, items in day.meals.items()
    ]
    foods = {
        serving.food.id: serving.food
        for items in day.meals.values()
        for item in items
        for serving in (item.serving, *item.swaps)
    }
    return PlanContents(meals, [FoodSnapshot.from_food(food) for food in foods.values()])


def _build_serving(serving: Serving) -> DietServing:
    return DietServing(food_id=serving.food.id, unit=serving.unit, qty=serving.qty)
