"""Estimates of a one-rep max from a logged set."""

from decimal import Decimal
from fractions import Fraction

MAX_ESTIMATE_REPS = 12


def calculate_e1rm(weight: Fraction | Decimal, reps: int) -> Fraction | None:
    """Return the Epley estimate, or None when weight or reps is 0."""
    if weight == 0 or reps == 0:
        return None
    return Fraction(weight) * (1 + Fraction(reps, 30))


def calculate_load_basis(weight: Fraction | Decimal, reps: int) -> Fraction | None:
    """Return the 1RM that working loads are computed from, or None for an ineligible set.

    A single counts as its weight, because Epley would add 3% that was never lifted.
    """
    if weight == 0 or reps > MAX_ESTIMATE_REPS:
        return None
    return Fraction(weight) if reps == 1 else calculate_e1rm(weight, reps)
