from decimal import Decimal

import pytest

from kasrat.domain.enums import LoadType, SetKind, WeightUnit
from kasrat.domain.progression import (
    PerformedSet,
    suggest_progression,
    suggest_unplanned_progression,
)
from kasrat.domain.units import convert_from_kg, convert_to_kg

DEFAULT_OPTIONS = {
    "rep_range": (8, 10),
    "prescribed_set_count": 3,
    "load_type": LoadType.WEIGHT,
    "is_isolation": False,
    "unit": WeightUnit.KG,
}
ASSISTED = {"load_type": LoadType.ASSISTED, "prescribed_set_count": 1}

# name: (last sets as (weight, reps, RPE), options, (action, step, weights, target reps, reason))
CASES = {
    "top of range": ([(60, 10, 8)] * 3, {}, ("add_weight", 2.5, [62.5] * 3, 8, None)),
    "RPE 9 boundary": ([(60, 10, 9)] * 3, {}, ("add_weight", 2.5, [62.5] * 3, 8, None)),
    "one set at RPE 9.5": (
        [(60, 10, 8), (60, 10, 9), (60, 10, 9.5)],
        {},
        ("add_rep", 0, [60] * 3, 11, "high_rpe"),
    ),
    "isolation": (
        [(10, 15, 8)] * 3,
        {"rep_range": (12, 15), "is_isolation": True},
        ("add_weight", 1.25, [11.25] * 3, 12, None),
    ),
    "one set below top": (
        [(60, 10, 8), (60, 10, 8), (60, 9, 9)],
        {},
        ("add_rep", 0, [60] * 3, 10, None),
    ),
    "above top": ([(60, 12, 8)] * 3, {}, ("add_weight", 2.5, [62.5] * 3, 8, None)),
    "no RPE": ([(60, 10, None)] * 3, {}, ("add_weight", 2.5, [62.5] * 3, 8, None)),
    "one RPE missing": (
        [(60, 10, 8), (60, 10, None), (60, 10, 8)],
        {},
        ("add_weight", 2.5, [62.5] * 3, 8, None),
    ),
    "mixed weights": (
        [(50, 10, 7), (55, 10, 8), (60, 10, 9)],
        {},
        ("add_weight", 2.5, [52.5, 57.5, 62.5], 8, None),
    ),
    "warm-up excluded": (
        [(20, 5, None, SetKind.WARM_UP), *[(60, 10, 8)] * 3],
        {},
        ("add_weight", 2.5, [62.5] * 3, 8, None),
    ),
    "drop set excluded": (
        [*[(60, 10, 8)] * 3, (40, 6, 10, SetKind.DROP)],
        {},
        ("add_weight", 2.5, [62.5] * 3, 8, None),
    ),
    "one of three sets": ([(60, 10, 8)], {}, ("add_rep", 0, [60], 11, "incomplete_sets")),
    "below range": (
        [(62.5, 7, 9), (62.5, 6, 10), (62.5, 5, 10)],
        {},
        ("add_rep", 0, [62.5] * 3, 6, "below_range"),
    ),
    "unloaded bodyweight": (
        [(0, 10, 7)] * 3,
        {"load_type": LoadType.BODYWEIGHT},
        ("add_rep", 0, [0] * 3, 11, None),
    ),
    "bodyweight with added load": (
        [(5, 10, 8)] * 3,
        {"load_type": LoadType.BODYWEIGHT},
        ("add_weight", 2.5, [7.5] * 3, 8, None),
    ),
    "assisted": ([(20, 10, 8)], ASSISTED, ("reduce_assistance", 2.5, [17.5], 8, None)),
    "assistance stops at 0": ([(1, 10, 8)], ASSISTED, ("reduce_assistance", 1, [0], 8, None)),
    "lb compound": (
        [(135, 10, 8)] * 3,
        {"unit": WeightUnit.LB},
        ("add_weight", 5, [140] * 3, 8, None),
    ),
    "lb isolation": (
        [(25, 10, 8)] * 3,
        {"unit": WeightUnit.LB, "is_isolation": True},
        ("add_weight", 2.5, [27.5] * 3, 8, None),
    ),
}


def build_set(weight, reps, rpe, kind=SetKind.WORKING, unit=WeightUnit.KG):
    weight_kg = convert_to_kg(Decimal(str(weight)), unit)
    return PerformedSet(weight_kg, reps, None if rpe is None else Decimal(str(rpe)), kind)


@pytest.mark.parametrize(("rows", "overrides", "expected"), CASES.values(), ids=CASES)
def test_suggestion_follows_double_progression(rows, overrides, expected):
    options = DEFAULT_OPTIONS | overrides
    unit = options["unit"]

    suggestion = suggest_progression([build_set(*row, unit=unit) for row in rows], **options)

    assert (
        suggestion.action,
        convert_from_kg(suggestion.step_kg, unit),
        [convert_from_kg(weight_kg, unit) for weight_kg in suggestion.weights_kg],
        suggestion.target_reps,
        suggestion.reason_code,
    ) == expected


def test_timed_sets_get_no_suggestion():
    assert suggest_progression([build_set(0, 0, None)], **DEFAULT_OPTIONS) is None


def test_exercise_without_history_gets_no_suggestion():
    assert suggest_progression([], **DEFAULT_OPTIONS) is None


def test_unplanned_exercise_is_never_reported_below_range():
    suggestion = suggest_unplanned_progression(
        [build_set(100, 5, 8)], load_type=LoadType.WEIGHT, is_isolation=False, unit=WeightUnit.KG
    )

    assert (suggestion.target_reps, suggestion.reason_code) == (6, None)
