from decimal import Decimal
from fractions import Fraction

import pytest

from kasrat.domain.one_rep_max import calculate_e1rm, calculate_load_basis
from kasrat.domain.units import round_half_up


@pytest.mark.parametrize(
    ("weight", "reps", "expected_e1rm", "expected_basis"),
    [
        ("100", 1, "103.33", Fraction(100)),
        ("100", 2, "106.67", Fraction(320, 3)),
        ("100", 5, "116.67", Fraction(350, 3)),
        ("100", 10, "133.33", Fraction(400, 3)),
        ("60", 10, "80", Fraction(80)),
        ("62.5", 8, "79.17", Fraction(475, 6)),
        ("100", 12, "140", Fraction(140)),
        ("100", 13, "143.33", None),
        ("60", 30, "120", None),
    ],
)
def test_estimates_follow_epley(
    weight: str, reps: int, expected_e1rm: str, expected_basis: Fraction | None
) -> None:
    e1rm = calculate_e1rm(Decimal(weight), reps)

    assert e1rm is not None
    assert round_half_up(e1rm, 2) == Decimal(expected_e1rm)
    assert calculate_load_basis(Decimal(weight), reps) == expected_basis


@pytest.mark.parametrize(("weight", "reps"), [(100, 0), (0, 15)])
def test_set_without_weight_or_reps_has_no_estimate(weight: int, reps: int) -> None:
    assert calculate_e1rm(Decimal(weight), reps) is None
    assert calculate_load_basis(Decimal(weight), reps) is None
