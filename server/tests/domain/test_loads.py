from decimal import Decimal
from fractions import Fraction

import pytest

from kasrat.domain.enums import WeightUnit
from kasrat.domain.loads import (
    calculate_draft_intensity_cap,
    calculate_working_load,
    list_loads_by_percent,
)
from kasrat.domain.one_rep_max import calculate_load_basis
from kasrat.domain.units import convert_from_kg, convert_to_kg


@pytest.mark.parametrize(
    ("one_rep_max", "intensity", "expected_load"),
    [
        (100, "0.77", "75"),
        (100, "0.75", "75"),
        (175, "0.7", "122.5"),
        (350, "0.7", "245"),
        (350, "0.35", "122.5"),
        (25, "0.8", "20"),
    ],
)
def test_load_rounds_down_to_plates(one_rep_max: int, intensity: str, expected_load: str) -> None:
    load = calculate_working_load(Fraction(one_rep_max), Fraction(intensity))

    assert load == Decimal(expected_load)


@pytest.mark.parametrize(
    ("weight", "reps", "intensity", "expected_load"),
    [
        ("100", 10, "0.75", "100"),
        ("50", 10, "0.75", "50"),
        ("50", 10, "0.6", "40"),
        ("62.5", 8, "0.6", "47.5"),
        ("42.5", 7, "0.62", "30"),
        ("100", 1, "0.85", "85"),
    ],
)
def test_load_from_logged_set_uses_exact_estimate(
    weight: str, reps: int, intensity: str, expected_load: str
) -> None:
    load = calculate_working_load(calculate_load_basis(Decimal(weight), reps), Fraction(intensity))

    assert load == Decimal(expected_load)


def test_intensity_is_capped_at_85_percent_by_default() -> None:
    load = calculate_working_load(Fraction(100), Fraction("0.95"))

    assert load == Decimal(85)


def test_raised_cap_allows_higher_intensity() -> None:
    load = calculate_working_load(Fraction(100), Fraction("0.95"), intensity_cap=Fraction(1))

    assert load == Decimal(95)


@pytest.mark.parametrize(("top_reps", "expected_cap"), [(12, "0.68"), (3, "0.85")])
def test_draft_cap_falls_as_reps_rise(top_reps: int, expected_cap: str) -> None:
    assert calculate_draft_intensity_cap(top_reps) == Fraction(expected_cap)


@pytest.mark.parametrize("unit", list(WeightUnit))
@pytest.mark.parametrize("one_rep_max_kg", [Fraction(4), Fraction(400, 3), Fraction("136.078")])
def test_load_table_equals_single_calculations(one_rep_max_kg: Fraction, unit: WeightUnit) -> None:
    expected_loads = [
        calculate_working_load(
            one_rep_max_kg, Fraction(percent, 100), unit=unit, intensity_cap=Fraction(1)
        )
        for percent in range(1, 101)
    ]

    assert list_loads_by_percent(one_rep_max_kg, unit) == expected_loads


def test_load_is_blank_without_one_rep_max() -> None:
    load = calculate_working_load(None, Fraction("0.7"))

    assert load is None


def test_load_that_rounds_to_zero_is_blank() -> None:
    load = calculate_working_load(Fraction(4), Fraction("0.6"))

    assert load is None


@pytest.mark.parametrize(
    ("weight_lb", "reps", "intensity", "expected_load_lb"),
    [
        (225, 1, "0.77", 170),
        (315, 1, "0.8", 250),
        (300, 1, "0.75", 225),
        (200, 1, "0.5", 100),
        (65, 1, "0.6", 35),
        (100, 10, "0.75", 100),
    ],
)
def test_pound_load_rounds_down_to_five_pounds(
    weight_lb: int, reps: int, intensity: str, expected_load_lb: int
) -> None:
    one_rep_max_kg = calculate_load_basis(convert_to_kg(Decimal(weight_lb), WeightUnit.LB), reps)

    load = calculate_working_load(one_rep_max_kg, Fraction(intensity), unit=WeightUnit.LB)

    assert convert_from_kg(load, WeightUnit.LB) == expected_load_lb
