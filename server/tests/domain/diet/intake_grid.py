"""A seeded grid of intakes. Run as a module, it prints the digest of their generated days."""

import hashlib
import random
from dataclasses import dataclass
from decimal import Decimal

from kasrat.catalog.foods.loader import load_dishes
from kasrat.domain.diet.foods import NutrientTotals, Serving, sum_nutrients
from kasrat.domain.diet.generator import GeneratedDay, generate_day
from kasrat.domain.diet.portion_solver import DailyTargets
from kasrat.domain.diet.preferences import FoodPreferences
from kasrat.domain.diet.targets import TargetInputs, calculate_energy_targets
from kasrat.domain.enums import Allergen, DietType, Goal, Sex

INTAKE_COUNT = 1000


@dataclass(frozen=True)
class GridCase:
    inputs: TargetInputs
    preferences: FoodPreferences
    targets: DailyTargets
    day: GeneratedDay
    totals: NutrientTotals


def list_servings(day: GeneratedDay) -> list[Serving]:
    return [item.serving for items in day.meals.values() for item in items]


def generate_grid() -> list[GridCase]:
    generator = random.Random(7)
    dishes = load_dishes()
    food_ids = [dish.food.id for dish in dishes]
    cases = []
    while len(cases) < INTAKE_COUNT:
        index = len(cases)
        inputs = TargetInputs(
            sex=generator.choice(list(Sex)),
            weight_kg=Decimal(generator.randint(42, 130)),
            height_cm=Decimal(generator.randint(148, 190)),
            age_years=generator.randint(18, 65),
            days_per_week=generator.randint(2, 6),
            goal=list(Goal)[index // 5 % 4],
        )
        energy = calculate_energy_targets(inputs)
        if energy.is_underweight_fat_loss:
            continue
        preferences = FoodPreferences(
            diet_type=list(DietType)[index % 5],
            allergens=frozenset(generator.sample(list(Allergen), index // 20 % 4)),
            confirmed_food_ids=frozenset(generator.sample(food_ids, generator.randint(0, 15))),
            excluded_food_ids=frozenset(generator.sample(food_ids, generator.randint(0, 5))),
        )
        targets = DailyTargets(energy.kcal, energy.protein_g, energy.floor_kcal)
        day = generate_day(dishes, preferences, targets)
        cases.append(GridCase(inputs, preferences, targets, day, sum_nutrients(list_servings(day))))
    return cases


def calculate_digest(cases: list[GridCase]) -> str:
    rows = [
        (meal.value, serving.food.id, serving.unit.value, str(serving.qty))
        for case in cases
        for meal, items in case.day.meals.items()
        for item in items
        for serving in (item.serving, *item.swaps)
    ]
    return hashlib.sha256(repr(rows).encode()).hexdigest()


if __name__ == "__main__":
    print(calculate_digest(generate_grid()))
