import os
import subprocess
import sys
from decimal import Decimal
from pathlib import Path

import pytest

from kasrat.catalog.foods.loader import load_dishes
from kasrat.domain.diet.foods import STAPLE_ROLES, FoodRole, MealKind
from kasrat.domain.enums import DietType
from tests.domain.diet import intake_grid

SERVER_DIRECTORY = Path(__file__).parents[3]


@pytest.fixture(scope="module")
def second_process():
    """Starts before the grid is generated here, so that both run at once."""
    with subprocess.Popen(
        [sys.executable, "-m", intake_grid.__name__],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "PYTHONHASHSEED": "random"},
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        yield process


@pytest.fixture(scope="module")
def grid(second_process):
    return intake_grid.generate_grid()


def test_no_row_or_swap_is_a_forbidden_food(grid):
    forbidden_ids = [
        serving.food.id
        for case in grid
        for items in case.day.meals.values()
        for item in items
        for serving in (item.serving, *item.swaps)
        if case.preferences.diet_type not in serving.food.diet_tags
        or case.preferences.allergens & serving.food.allergens
        or serving.food.id in case.preferences.excluded_food_ids
    ]

    assert forbidden_ids == []


def test_no_total_is_below_the_floor(grid):
    assert [case.inputs for case in grid if case.totals.kcal < case.targets.floor_kcal] == []


def test_95_percent_of_days_are_within_5_percent_of_the_energy_target(grid):
    errors = [abs(case.totals.kcal / case.targets.kcal - 1) for case in grid]

    assert sum(error <= Decimal("0.05") for error in errors) >= 950


def test_90_percent_of_non_vegan_days_reach_90_percent_of_the_protein_target(grid):
    shares = [
        case.totals.protein_g / case.targets.protein_g
        for case in grid
        if case.preferences.diet_type is not DietType.VEGAN
    ]

    assert sum(share >= Decimal("0.9") for share in shares) >= 720


def test_quantities_are_whole_pieces_or_halves_within_each_dishs_limit(grid):
    dishes = {dish.food.id: dish for dish in load_dishes()}

    unrealistic_servings = [
        serving
        for case in grid
        for serving in intake_grid.list_servings(case.day)
        if serving.qty % (Decimal("0.5") if serving.unit in ("katori", "glass") else 1)
        or serving.qty > dishes[serving.food.id].max_qty
    ]

    assert unrealistic_servings == []


def test_every_day_has_breakfast_lunch_a_snack_and_dinner(grid):
    required_meals = {MealKind.BREAKFAST, MealKind.LUNCH, MealKind.EVENING_SNACK, MealKind.DINNER}

    assert all(required_meals <= case.day.meals.keys() for case in grid)


def test_every_lunch_has_a_staple_dal_and_a_vegetable(grid):
    lunches = [{item.serving.food.role for item in case.day.meals[MealKind.LUNCH]} for case in grid]

    assert all(
        roles & STAPLE_ROLES and {FoodRole.DAL, FoodRole.VEGETABLE} <= roles for roles in lunches
    )


def test_a_second_process_generates_identical_days(grid, second_process):
    output, _ = second_process.communicate()

    assert output.strip() == intake_grid.calculate_digest(grid)
