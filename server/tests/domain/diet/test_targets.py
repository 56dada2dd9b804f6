from decimal import Decimal

import pytest

from kasrat.domain.diet.targets import TargetInputs, calculate_energy_targets
from kasrat.domain.enums import Goal, Sex


def create_inputs(sex, weight_kg, height_cm, age_years, days_per_week, goal):
    return TargetInputs(
        Sex(sex), Decimal(weight_kg), Decimal(height_cm), age_years, days_per_week, Goal(goal)
    )


@pytest.mark.parametrize(
    ("inputs", "expected"),
    [
        (
            ("female", "62", "158", 34, 3, "fat_loss"),
            ("1276.5", "1.375", 1277, 1492, False, 99, False),
        ),
        (("male", "80", "180", 30, 4, "maintain"), ("1780", "1.55", 1780, 2759, False, 128, False)),
        (("male", "70", "175", 25, 5, "gain"), ("1673.75", "1.55", 1674, 2854, False, 112, False)),
        (
            ("male", "70", "175", 25, 6, "strength"),
            ("1673.75", "1.725", 1674, 2887, False, 112, False),
        ),
        (
            ("female", "45", "150", 55, 2, "fat_loss"),
            ("951.5", "1.375", 1200, 1200, True, 72, False),
        ),
        (("male", "55", "160", 60, 2, "fat_loss"), ("1255", "1.375", 1500, 1500, True, 88, False)),
        (("other", "55", "160", 60, 2, "fat_loss"), ("1255", "1.375", 1500, 1500, True, 88, False)),
        (
            ("male", "130", "175", 35, 3, "fat_loss"),
            ("2223.75", "1.375", 2224, 2599, False, 208, False),
        ),
        (
            ("female", "38", "165", 22, 3, "fat_loss"),
            ("1140.25", "1.375", 1200, 1333, False, 61, True),
        ),
        (
            ("female", "38", "165", 22, 3, "gain"),
            ("1140.25", "1.375", 1200, 1725, False, 61, False),
        ),
        (
            ("male", "74", "200", 30, 3, "fat_loss"),
            ("1845", "1.375", 1845, 2156, False, 118, False),
        ),
        (("male", "60", "180", 30, 3, "maintain"), ("1580", "1.375", 1580, 2173, False, 96, False)),
        (
            ("female", "58.4", "162.5", 29, 4, "gain"),
            ("1293.625", "1.55", 1294, 2206, False, 93, False),
        ),
    ],
)
def test_energy_targets_follow_mifflin_st_jeor(inputs, expected):
    targets = calculate_energy_targets(create_inputs(*inputs))

    assert (
        targets.bmr,
        targets.activity_factor,
        targets.floor_kcal,
        targets.kcal,
        targets.is_floor_applied,
        targets.protein_g,
        targets.is_underweight_fat_loss,
    ) == (Decimal(expected[0]), Decimal(expected[1]), *expected[2:])


def test_energy_targets_reject_an_age_under_18():
    with pytest.raises(ValueError, match="age_years must be at least 18, got 17"):
        calculate_energy_targets(create_inputs("male", "60", "170", 17, 3, "gain"))
