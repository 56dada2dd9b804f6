"""Reads the food catalog. docs/features/diet.md describes the files."""

import csv
import math
from collections import defaultdict
from collections.abc import Iterator, Mapping
from decimal import Decimal
from functools import cache
from pathlib import Path

from kasrat.domain.diet.foods import QUANTITY_STEPS, Cuisine, Dish, FoodRole, Frequency, PortionUnit
from kasrat.domain.diet.preferences import JAIN_VARIANT_ID_SUFFIX
from kasrat.domain.diet.recipes import (
    Ingredient,
    IngredientTrait,
    Recipe,
    derive_food,
    remove_aromatics,
)
from kasrat.domain.diet.search import split_search_terms
from kasrat.domain.enums import Allergen

DATA_DIRECTORY = Path(__file__).parent
MIN_MAIN_DISH_KCAL = 170
DAIRY_SUBSTITUTE_IDS = frozenset({"tofu", "soy_milk", "soy_isolate"})
KEY_INGREDIENT_MIN_GRAMS = 20
# These appear in most meals, so repeating them does not make a day monotonous.
BACKGROUND_INGREDIENT_IDS = frozenset(
    {"onion", "tomato", "atta", "rice", "parboiled_rice", "curd", "hung_curd", "cucumber"}
)
# Ingredients that a diner sees as the same thing.
KEY_INGREDIENT_GROUPS = {
    "chicken_breast": "chicken",
    "egg_white": "egg",
    "skimmed_chhena": "paneer",
    "kala_chana": "kabuli_chana",
    "soybean": "soya_chunks",
    **dict.fromkeys(("rohu", "hilsa", "surmai", "bangda", "pomfret", "sardine"), "fish"),
}


@cache
def load_dishes() -> tuple[Dish, ...]:
    dishes = []
    for role in FoodRole:
        for row in read_rows(f"dishes/{role}.csv"):
            dishes.append(_create_dish(row, role, is_jain_variant=False))
            if row.get("has_jain_variant"):
                dishes.append(_create_dish(row, role, is_jain_variant=True))
    return tuple(dishes)


@cache
def load_synonyms() -> Mapping[str, tuple[str, ...]]:
    """Return each search term's group of equivalent terms, itself included."""
    lines = (DATA_DIRECTORY / "synonyms.txt").read_text(encoding="utf-8").splitlines()
    groups = [tuple(split_search_terms(line)) for line in lines]
    return {term: group for group in groups for term in group}


def read_rows(relative_path: str) -> Iterator[dict[str, str]]:
    with (DATA_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)


@cache
def _load_ingredients() -> Mapping[str, Ingredient]:
    return {
        row["id"]: Ingredient(
            id=row["id"],
            kcal100=Decimal(row["kcal"]),
            protein100=Decimal(row["protein_g"]),
            carb100=Decimal(row["carb_g"]),
            fat100=Decimal(row["fat_g"]),
            traits=frozenset(map(IngredientTrait, row["traits"].split())),
            allergens=frozenset(map(Allergen, row["allergens"].split())),
        )
        for row in read_rows("ingredients.csv")
    }


@cache
def _load_base_recipes() -> Mapping[str, str]:
    return {row["id"]: row["recipe"] for row in read_rows("bases.csv")}


def _parse_recipe(text: str) -> Recipe:
    """Parse "toor_dal:30 hing_tadka": grams of an ingredient, or the id of a base recipe."""
    recipe: dict[Ingredient, Decimal] = defaultdict(Decimal)
    for entry in text.split():
        for part in _load_base_recipes().get(entry, entry).split():
            ingredient_id, grams = part.split(":")
            recipe[_load_ingredients()[ingredient_id]] += Decimal(grams)
    return recipe


def _create_dish(row: Mapping[str, str], role: FoodRole, *, is_jain_variant: bool) -> Dish:
    food_id, name, recipe = row["id"], row["name"], _parse_recipe(row["recipe"])
    if is_jain_variant:
        food_id, name = food_id + JAIN_VARIANT_ID_SUFFIX, f"{name} (Jain)"
        recipe = remove_aromatics(recipe)
    unit, cooked_grams = PortionUnit(row["unit"]), Decimal(row["cooked_g"])
    portions = {unit: cooked_grams}
    for entry in row.get("other_portions", "").split():
        other_unit, grams = entry.split(":")
        portions[PortionUnit(other_unit)] = Decimal(grams)
    food = derive_food(food_id, name, role, recipe, cooked_grams, portions)
    usual_qty, unit_kcal = float(row["usual_qty"]), float(food.kcal100 * cooked_grams / 100)
    return Dish(
        food=food,
        unit=unit,
        min_qty=_calculate_min_qty(role, unit, usual_qty, unit_kcal),
        usual_qty=usual_qty,
        max_qty=float(row["max_qty"]),
        unit_kcal=unit_kcal,
        unit_protein_g=float(food.protein100 * cooked_grams / 100),
        aliases=tuple(filter(None, row.get("aliases", "").split(";"))),
        cuisines=frozenset(map(Cuisine, row.get("cuisines", "").split())) or frozenset(Cuisine),
        frequency=Frequency(row["frequency"]),
        key_ingredient_ids=_find_key_ingredient_ids(recipe),
        staple=FoodRole(row["staple"]) if row.get("staple") else None,
        required_side_ids=tuple(row.get("required_sides", "").split()),
        optional_side_ids=tuple(row.get("optional_sides", "").split()),
        is_jain_variant=is_jain_variant,
        is_dairy_substitute=any(item.id in DAIRY_SUBSTITUTE_IDS for item in recipe),
    )


def _calculate_min_qty(
    role: FoodRole, unit: PortionUnit, usual_qty: float, unit_kcal: float
) -> float:
    """Return the smallest serving that a home would put on a plate."""
    qty = max(min(usual_qty, 1), usual_qty / 2)
    if role in (FoodRole.BREAKFAST, FoodRole.ONE_POT):
        qty = max(qty, min(usual_qty, MIN_MAIN_DISH_KCAL / unit_kcal))
    step = QUANTITY_STEPS.get(unit, 1)
    return math.ceil(qty / step) * step


def _find_key_ingredient_ids(recipe: Recipe) -> frozenset[str]:
    return frozenset(
        KEY_INGREDIENT_GROUPS.get(ingredient.id, ingredient.id)
        for ingredient, grams in recipe.items()
        if grams >= KEY_INGREDIENT_MIN_GRAMS and ingredient.id not in BACKGROUND_INGREDIENT_IDS
    )
