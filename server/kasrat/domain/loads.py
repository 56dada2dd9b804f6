"""Working loads: a fraction of the 1RM, capped and rounded down to plates."""

import math
from decimal import Decimal
from fractions import Fraction
from functools import cache

from kasrat.domain.enums import WeightUnit
from kasrat.domain.units import KG_PER_LB, convert_to_kg

DEFAULT_INTENSITY_CAP = Fraction("0.85")
PLATE_STEP_BY_UNIT = {WeightUnit.KG: Fraction("2.5"), WeightUnit.LB: Fraction(5)}
EMPTY_BAR_BY_UNIT = {WeightUnit.KG: Fraction(20), WeightUnit.LB: Fraction(45)}
# Pounds are stored as kilograms with 3 decimals, so an exact plate multiple can read back
# slightly low. The tolerance exceeds that error and is below the 2 decimals that users see.
STORAGE_TOLERANCE_KG_BY_UNIT = {
    WeightUnit.KG: Fraction(0),
    WeightUnit.LB: Fraction("0.005") * KG_PER_LB,
}
PLATE_STEP_KG_BY_UNIT = {
    WeightUnit.KG: PLATE_STEP_BY_UNIT[WeightUnit.KG],
    WeightUnit.LB: PLATE_STEP_BY_UNIT[WeightUnit.LB] * KG_PER_LB,
}


def calculate_working_load(
    one_rep_max_kg: Fraction | None,
    intensity: Fraction,
    *,
    unit: WeightUnit = WeightUnit.KG,
    intensity_cap: Fraction = DEFAULT_INTENSITY_CAP,
) -> Decimal | None:
    """Return one_rep_max_kg * min(intensity, intensity_cap) in kg, rounded down to unit's plates.

    The result is None without a 1RM, or when it rounds to 0.
    """
    if one_rep_max_kg is None:
        return None
    load_kg = one_rep_max_kg * min(intensity, intensity_cap) + STORAGE_TOLERANCE_KG_BY_UNIT[unit]
    return _convert_plate_steps_to_kg(load_kg // PLATE_STEP_KG_BY_UNIT[unit], unit)


def list_loads_by_percent(one_rep_max_kg: Fraction, unit: WeightUnit) -> list[Decimal | None]:
    """Return the uncapped load in kg for 1% to 100%, as calculate_working_load would.

    It uses integers, because a table for each of an athlete's lifts is too slow in Fractions.
    """
    steps_per_percent = one_rep_max_kg / 100 / PLATE_STEP_KG_BY_UNIT[unit]
    tolerance_steps = STORAGE_TOLERANCE_KG_BY_UNIT[unit] / PLATE_STEP_KG_BY_UNIT[unit]
    denominator = steps_per_percent.denominator * tolerance_steps.denominator
    slope, intercept = int(steps_per_percent * denominator), int(tolerance_steps * denominator)
    return [
        _convert_plate_steps_to_kg((slope * percent + intercept) // denominator, unit)
        for percent in range(1, 101)
    ]


@cache
def _convert_plate_steps_to_kg(step_count: int, unit: WeightUnit) -> Decimal | None:
    return convert_to_kg(step_count * PLATE_STEP_BY_UNIT[unit], unit) if step_count else None


def calculate_draft_intensity_cap(top_reps: int) -> Fraction:
    """Return the highest whole-percent intensity that leaves 2 reps in reserve after top_reps."""
    intensity = min(DEFAULT_INTENSITY_CAP, Fraction(30, 32 + top_reps))
    return Fraction(math.floor(intensity * 100), 100)
