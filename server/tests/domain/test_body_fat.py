from decimal import Decimal

import pytest

from kasrat.domain.body_fat import calculate_body_fat_pct
from kasrat.domain.enums import Sex


@pytest.mark.parametrize(
    ("sex", "height_neck_waist_hip_cm", "expected_pct"),
    [
        pytest.param(Sex.MALE, (178, 38, 86, None), Decimal("17.2"), id="male"),
        pytest.param(Sex.FEMALE, (165, 33, 76, 100), Decimal("29.9"), id="female"),
        pytest.param(Sex.MALE, (178, 38, 38, None), None, id="waist equals neck"),
        pytest.param(Sex.MALE, (178, 38, 39, None), None, id="result below 2"),
        pytest.param(Sex.FEMALE, (165, 33, 76, None), None, id="female without hip"),
        pytest.param(Sex.MALE, (178, 38, 86, 100), Decimal("17.2"), id="male ignores hip"),
        pytest.param(Sex.MALE, (150, 30, 200, None), None, id="result above 60"),
        pytest.param(Sex.MALE, (178, None, 86, None), None, id="missing neck"),
        pytest.param(Sex.OTHER, (178, 38, 86, 100), None, id="sex other"),
        pytest.param(None, (None, 38, 86, None), None, id="no intake"),
    ],
)
def test_body_fat_follows_navy_formula(sex, height_neck_waist_hip_cm, expected_pct):
    lengths_cm = [length and Decimal(length) for length in height_neck_waist_hip_cm]

    assert calculate_body_fat_pct(sex, *lengths_cm) == expected_pct
