"""The US Navy tape-measure estimate of body fat, in its metric form."""

import math
from decimal import Decimal

from kasrat.domain.enums import Sex
from kasrat.domain.units import round_half_up

MIN_BODY_FAT_PCT = 2
MAX_BODY_FAT_PCT = 60

# Body density = intercept - girth_factor * log10(girth) + height_factor * log10(height).
DENSITY_COEFFICIENTS = {
    Sex.MALE: (1.0324, 0.19077, 0.15456),
    Sex.FEMALE: (1.29579, 0.35004, 0.22100),
}


def calculate_body_fat_pct(
    sex: Sex | None,
    height_cm: Decimal | None,
    neck_cm: Decimal | None,
    waist_cm: Decimal | None,
    hip_cm: Decimal | None = None,
) -> Decimal | None:
    """Return the estimate to 1 decimal, or None for missing input or an implausible result."""
    counted_hip_cm = hip_cm if sex is Sex.FEMALE else Decimal(0)
    if sex is None or sex not in DENSITY_COEFFICIENTS:
        return None
    if height_cm is None or neck_cm is None or waist_cm is None or counted_hip_cm is None:
        return None
    girth_cm = waist_cm + counted_hip_cm - neck_cm
    if girth_cm <= 0:
        return None
    intercept, girth_factor, height_factor = DENSITY_COEFFICIENTS[sex]
    density = (
        intercept - girth_factor * math.log10(girth_cm) + height_factor * math.log10(height_cm)
    )
    body_fat_pct = round_half_up(Decimal(495 / density - 450), 1)
    return body_fat_pct if MIN_BODY_FAT_PCT <= body_fat_pct <= MAX_BODY_FAT_PCT else None
