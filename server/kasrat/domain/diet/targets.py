"""Daily energy and protein targets."""

import math
from dataclasses import dataclass
from decimal import Decimal

from kasrat.domain.dates import ADULT_AGE_YEARS
from kasrat.domain.enums import Goal, Sex
from kasrat.domain.units import round_half_up

MIN_FAT_LOSS_BMI = Decimal("18.5")
PROTEIN_G_PER_KG = Decimal("1.6")
FEMALE_FLOOR_KCAL = 1200
MALE_FLOOR_KCAL = 1500
GOAL_ADJUSTMENT_PERCENTS = {Goal.FAT_LOSS: -15, Goal.GAIN: 10, Goal.STRENGTH: 0, Goal.MAINTAIN: 0}
ACTIVITY_FACTORS_BY_DAYS_PER_WEEK = {
    2: Decimal("1.375"),
    3: Decimal("1.375"),
    4: Decimal("1.55"),
    5: Decimal("1.55"),
    6: Decimal("1.725"),
}


@dataclass(frozen=True, slots=True)
class TargetInputs:
    sex: Sex
    weight_kg: Decimal
    height_cm: Decimal
    age_years: int
    days_per_week: int
    goal: Goal


@dataclass(frozen=True, slots=True)
class EnergyTargets:
    bmr: Decimal
    activity_factor: Decimal
    goal_adjustment_percent: int
    floor_kcal: int
    kcal: int
    is_floor_applied: bool
    protein_g: int
    is_underweight_fat_loss: bool


def calculate_bmr(inputs: TargetInputs) -> Decimal:
    """Return the basal metabolic rate in kcal by the Mifflin-St Jeor equation."""
    sex_constant = -161 if inputs.sex is Sex.FEMALE else 5
    return (
        10 * inputs.weight_kg
        + Decimal("6.25") * inputs.height_cm
        - 5 * inputs.age_years
        + sex_constant
    )


def calculate_energy_targets(inputs: TargetInputs) -> EnergyTargets:
    if inputs.age_years < ADULT_AGE_YEARS:
        raise ValueError(f"age_years must be at least {ADULT_AGE_YEARS}, got {inputs.age_years}")
    bmr = calculate_bmr(inputs)
    activity_factor = ACTIVITY_FACTORS_BY_DAYS_PER_WEEK[inputs.days_per_week]
    adjustment_percent = GOAL_ADJUSTMENT_PERCENTS[inputs.goal]
    adjusted_kcal = int(round_half_up(bmr * activity_factor * (100 + adjustment_percent) / 100))
    fixed_floor_kcal = FEMALE_FLOOR_KCAL if inputs.sex is Sex.FEMALE else MALE_FLOOR_KCAL
    floor_kcal = max(math.ceil(bmr), fixed_floor_kcal)
    is_underweight = inputs.weight_kg < MIN_FAT_LOSS_BMI * (inputs.height_cm / 100) ** 2
    return EnergyTargets(
        bmr=bmr,
        activity_factor=activity_factor,
        goal_adjustment_percent=adjustment_percent,
        floor_kcal=floor_kcal,
        kcal=max(adjusted_kcal, floor_kcal),
        is_floor_applied=adjusted_kcal < floor_kcal,
        protein_g=int(round_half_up(inputs.weight_kg * PROTEIN_G_PER_KG)),
        is_underweight_fat_loss=is_underweight and inputs.goal is Goal.FAT_LOSS,
    )
