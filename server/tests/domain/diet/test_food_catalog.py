from collections import Counter
from decimal import Decimal

import pytest

from kasrat.catalog.foods.loader import load_dishes, read_rows
from kasrat.domain.diet.foods import Cuisine, FoodRole, calculate_macronutrient_kcal
from kasrat.domain.diet.menu import Menu
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.enums import DietType

DISHES = load_dishes()
FOODS = {dish.food.id: dish.food for dish in DISHES}


def test_the_catalog_has_300_foods_without_counting_jain_variants():
    assert sum(not dish.is_jain_variant for dish in DISHES) >= 300


def test_ids_and_names_are_unique():
    assert len(FOODS) == len({dish.food.name for dish in DISHES}) == len(DISHES)


def test_every_foods_energy_agrees_with_its_macronutrients():
    def is_inconsistent(food):
        expected_kcal = calculate_macronutrient_kcal(food.protein100, food.carb100, food.fat100)
        # USDA carbohydrate includes fibre, which yields less than 4 kcal a gram in leafy dishes.
        return abs(food.kcal100 - expected_kcal) > max(food.kcal100 * Decimal("0.15"), 10)

    assert [food.id for food in FOODS.values() if is_inconsistent(food)] == []


def test_no_food_has_more_than_100_g_of_macronutrients_in_100_g():
    assert [f.id for f in FOODS.values() if f.protein100 + f.carb100 + f.fat100 > 100] == []


def test_every_ingredient_names_its_source_row():
    rows = list(read_rows("ingredients.csv"))

    assert {row["source"] for row in rows} == {"usda_sr28", "uk_cofid"}
    assert all(row["source_code"] for row in rows)


def test_nutrients_come_from_the_recipe_and_cooked_weight():
    # 30 g of atta at 340 kcal and 13.2 g of protein for 100 g makes one roti of 40 g.
    assert (FOODS["roti"].kcal100, FOODS["roti"].protein100) == (255, Decimal("9.9"))


@pytest.mark.parametrize(
    ("food_id", "allergen"),
    [
        ("poha", "peanut"),
        ("peanut-chutney", "peanut"),
        ("chana-dal", "gluten"),
        ("upma", "gluten"),
        ("masala-oats", "gluten"),
        ("moong-dal-khichdi", "milk"),
        ("paneer-butter-masala", "tree_nut"),
        ("sambar", "mustard"),
    ],
)
def test_hidden_allergens_are_derived(food_id, allergen):
    assert allergen in FOODS[food_id].allergens


@pytest.mark.parametrize(
    ("food_id", "expected_tags"),
    [
        ("roti", "nonveg egg veg vegan jain"),
        ("curd", "nonveg egg veg jain"),
        ("honey", "nonveg egg veg"),
        ("jeera-aloo", "nonveg egg veg vegan"),
        ("brown-bread", "nonveg egg veg vegan"),
        ("rajma", "nonveg egg veg vegan"),
        ("rajma-jain", "nonveg egg veg vegan jain"),
        ("malabar-parotta", "nonveg egg"),
        ("macher-jhol", "nonveg"),
    ],
)
def test_diet_tags_are_derived(food_id, expected_tags):
    assert FOODS[food_id].diet_tags == set(expected_tags.split())


def test_every_jain_variant_suits_a_jain_diet():
    variants = [dish.food for dish in DISHES if dish.is_jain_variant]

    assert [food.id for food in variants if DietType.JAIN not in food.diet_tags] == []


def test_every_side_names_a_food():
    side_ids = {id_ for dish in DISHES for id_ in dish.required_side_ids + dish.optional_side_ids}

    assert side_ids - FOODS.keys() == set()


@pytest.mark.parametrize("diet_type", [DietType.JAIN, DietType.VEGAN])
@pytest.mark.parametrize("cuisine", list(Cuisine))
def test_jain_and_vegan_clients_have_a_choice_in_every_cuisine(diet_type, cuisine):
    menu = Menu(DISHES, FoodPreferences(diet_type))
    roles = (FoodRole.BREAKFAST, FoodRole.DAL, FoodRole.PROTEIN, FoodRole.VEGETABLE)

    counts = Counter(
        role for role in roles for dish in menu.list_by_role(role) if cuisine in dish.cuisines
    )

    assert min(counts[role] for role in roles) >= 4
