from decimal import Decimal

import pytest

from kasrat.catalog.foods.loader import load_dishes
from kasrat.domain.diet.foods import (
    Cuisine,
    FoodRole,
    MealKind,
    PortionUnit,
    Serving,
    sum_nutrients,
)
from kasrat.domain.diet.generator import FloorUnreachableError, generate_day
from kasrat.domain.diet.menu import Menu
from kasrat.domain.diet.portion_solver import DailyTargets
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.diet.swaps import SwapContext, find_swaps
from kasrat.domain.enums import Allergen, DietType
from tests.domain.diet.intake_grid import list_servings

TARGETS = DailyTargets(kcal=2200, protein_g=104, floor_kcal=1600)
FOODS = {dish.food.id: dish.food for dish in load_dishes()}


def create_preferences(diet_type=DietType.VEG, allergens=(), confirmed=(), excluded=()):
    return FoodPreferences(
        diet_type, frozenset(allergens), frozenset(confirmed), frozenset(excluded)
    )


def generate_test_day(preferences, **options):
    return generate_day(load_dishes(), preferences, TARGETS, **options)


def list_food_ids(day, meal=None):
    servings = [item.serving for item in day.meals[meal]] if meal else list_servings(day)
    return [serving.food.id for serving in servings]


def list_swaps(food_id, unit, qty, preferences=None, side_ids=()):
    context = SwapContext(Menu(load_dishes(), preferences or create_preferences()), Cuisine.NORTH)
    serving = Serving(FOODS[food_id], PortionUnit(unit), Decimal(qty))
    return find_swaps(serving, context, frozenset(side_ids), limit=50)


def test_confirmed_foods_are_preferred():
    confirmed = {"jowar-roti", "lobia-curry", "tinda-masala", "gobi-paratha", "pear"}

    day = generate_test_day(create_preferences(confirmed=confirmed))

    assert confirmed <= set(list_food_ids(day))


def test_a_confirmed_food_with_an_allergen_is_left_out():
    day = generate_test_day(create_preferences(allergens=[Allergen.PEANUT], confirmed=["poha"]))

    assert "poha" not in list_food_ids(day)


def test_a_confirmed_fried_snack_is_left_out():
    assert "samosa" not in list_food_ids(
        generate_test_day(create_preferences(confirmed=["samosa"]))
    )


def test_a_jain_client_gets_the_jain_variant_of_a_confirmed_dish():
    day = generate_test_day(create_preferences(DietType.JAIN, confirmed=["rajma"]))

    assert "rajma-jain" in list_food_ids(day)


def test_excluding_a_dish_excludes_its_jain_variant():
    assert create_preferences(excluded=["rajma"]).find_conflict(FOODS["rajma-jain"]) == "excluded"


def test_confirmed_foods_decide_the_cuisine():
    assert (
        generate_test_day(create_preferences(confirmed=["idli", "roti"])).cuisine is Cuisine.SOUTH
    )


def test_idli_comes_with_sambar_and_chutney():
    day = generate_test_day(create_preferences(confirmed=["idli"]))

    assert list_food_ids(day, MealKind.BREAKFAST)[:3] == ["idli", "sambar", "coconut-chutney"]


def test_another_variation_gives_other_dishes():
    days = [generate_test_day(create_preferences(), variation=variation) for variation in (0, 1)]

    assert list_food_ids(days[0]) != list_food_ids(days[1])


def test_generation_fails_when_the_allowed_foods_cannot_reach_the_floor():
    preferences = create_preferences(excluded=FOODS.keys() - {"banana", "roti"})

    with pytest.raises(FloorUnreachableError, match="floor_kcal=1600"):
        generate_test_day(preferences)


def test_swaps_have_the_same_role_and_similar_energy_and_protein():
    swaps = list_swaps("toor-dal", "katori", "1.5")

    assert {swap.food.role for swap in swaps} == {FoodRole.DAL}
    assert all(145 <= sum_nutrients([swap]).kcal <= 275 for swap in swaps)
    assert all(5 <= sum_nutrients([swap]).protein_g <= 16 for swap in swaps)


def test_a_gluten_allergy_leaves_millet_roti_and_rice_as_swaps_for_roti():
    swaps = list_swaps("roti", "roti", 2, create_preferences(allergens=[Allergen.GLUTEN]))

    food_ids = {swap.food.id for swap in swaps}
    assert {"jowar-roti", "rice"} <= food_ids
    assert "multigrain-roti" not in food_ids


@pytest.mark.parametrize(("side_ids", "is_offered"), [((), False), (("sambar",), True)])
def test_idli_is_a_swap_only_in_a_meal_with_sambar(side_ids, is_offered):
    swaps = list_swaps("upma", "katori", "1.5", side_ids=side_ids)

    assert ("idli" in {swap.food.id for swap in swaps}) is is_offered
