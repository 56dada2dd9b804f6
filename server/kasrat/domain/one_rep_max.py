"""One-rep maxes: estimates from a logged set, and the choice of the one that loads use."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction

MAX_ESTIMATE_REPS = 12
CURRENT_PERIOD_DAYS = 90


class OneRepMaxSource(StrEnum):
    TESTED = auto()
    ESTIMATED = auto()


@dataclass(frozen=True)
class OneRepMax:
    kg: Fraction
    source: OneRepMaxSource
    date: date


def calculate_e1rm(weight: Fraction | Decimal, reps: int) -> Fraction | None:
    """Return the Epley estimate, or None when weight or reps is 0."""
    if weight == 0 or reps == 0:
        return None
    return Fraction(weight * (30 + reps)) / 30


def calculate_load_basis(weight: Fraction | Decimal, reps: int) -> Fraction | None:
    """Return the 1RM that working loads are computed from, or None for an ineligible set.

    A single counts as its weight, because Epley would add 3% that was never lifted.
    """
    if weight == 0 or reps > MAX_ESTIMATE_REPS:
        return None
    return Fraction(weight) if reps == 1 else calculate_e1rm(weight, reps)


def get_current_period_start(today: date) -> date:
    return today - timedelta(days=CURRENT_PERIOD_DAYS)


def select_one_rep_max(candidates: Collection[OneRepMax], today: date) -> OneRepMax:
    """Return the current period's tested value, else its best estimate, else the latest value."""
    current = [item for item in candidates if item.date >= get_current_period_start(today)]
    if current:
        return max(current, key=lambda item: (item.source is OneRepMaxSource.TESTED, item.kg))
    return max(candidates, key=lambda item: (item.date, item.source is OneRepMaxSource.TESTED))
