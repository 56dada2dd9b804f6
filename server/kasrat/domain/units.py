"""Exact rounding, and conversion between stored kilograms and a user's unit."""

from decimal import Decimal
from fractions import Fraction

from kasrat.domain.enums import WeightUnit

KG_PER_LB = Fraction("0.45359237")
KG_DECIMAL_COUNT = 3
LB_DECIMAL_COUNT = 2


def round_half_up(value: Fraction | Decimal, decimal_count: int = 0) -> Decimal:
    numerator, denominator = value.as_integer_ratio()
    rounded_value = (2 * numerator * 10**decimal_count + denominator) // (2 * denominator)
    return Decimal(rounded_value).scaleb(-decimal_count)


def convert_to_kg(weight: Fraction | Decimal, unit: WeightUnit) -> Decimal:
    weight_kg = Fraction(weight) * KG_PER_LB if unit is WeightUnit.LB else weight
    return round_half_up(weight_kg, KG_DECIMAL_COUNT)


def convert_from_kg(weight_kg: Fraction | Decimal, unit: WeightUnit) -> Decimal:
    """Return weight_kg in unit. Pounds keep 2 decimals, so a stored 135 lb reads back as 135."""
    if unit is WeightUnit.LB:
        return round_half_up(Fraction(weight_kg) / KG_PER_LB, LB_DECIMAL_COUNT)
    return round_half_up(weight_kg, KG_DECIMAL_COUNT)
