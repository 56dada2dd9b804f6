"""Double progression: add reps to the top of the range, then add weight."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum, auto

from kasrat.domain.enums import LoadType, SetKind, WeightUnit
from kasrat.domain.units import convert_from_kg, convert_to_kg

MAX_RPE_FOR_INCREASE = 9
UNPLANNED_REP_RANGE = (8, 12)
COMPOUND_STEPS = {WeightUnit.KG: Decimal("2.5"), WeightUnit.LB: Decimal(5)}
ISOLATION_STEPS = {WeightUnit.KG: Decimal("1.25"), WeightUnit.LB: Decimal("2.5")}
# A drop set is lighter by design, so its reps say nothing about the working weight.
PROGRESSION_SET_KINDS = frozenset({SetKind.WORKING, SetKind.FAILURE})


class ProgressionAction(StrEnum):
    ADD_WEIGHT = auto()
    REDUCE_ASSISTANCE = auto()
    ADD_REP = auto()


class ProgressionReason(StrEnum):
    HIGH_RPE = auto()
    INCOMPLETE_SETS = auto()
    BELOW_RANGE = auto()


@dataclass(frozen=True)
class PerformedSet:
    weight_kg: Decimal
    reps: int
    rpe: Decimal | None = None
    kind: SetKind = SetKind.WORKING


@dataclass(frozen=True)
class Suggestion:
    """`weights_kg` has one weight for each working set of the last session."""

    action: ProgressionAction
    weights_kg: tuple[Decimal, ...]
    target_reps: int
    step_kg: Decimal = Decimal(0)
    reason_code: ProgressionReason | None = None


def suggest_progression(
    last_sets: Sequence[PerformedSet],
    *,
    rep_range: tuple[int, int],
    prescribed_set_count: int,
    load_type: LoadType,
    is_isolation: bool,
    unit: WeightUnit,
) -> Suggestion | None:
    """Return the next target, or None when last_sets has no working set counted in reps."""
    sets = [item for item in last_sets if item.kind in PROGRESSION_SET_KINDS and item.reps > 0]
    if load_type is LoadType.TIMED or not sets:
        return None

    bottom_reps, top_reps = rep_range
    lowest_reps = min(item.reps for item in sets)
    reason_code = _find_blocking_reason(sets, bottom_reps, prescribed_set_count)
    is_unloaded = all(item.weight_kg == 0 for item in sets)
    if reason_code or lowest_reps < top_reps or is_unloaded:
        weights_kg = tuple(item.weight_kg for item in sets)
        return Suggestion(
            ProgressionAction.ADD_REP, weights_kg, lowest_reps + 1, reason_code=reason_code
        )

    step = (ISOLATION_STEPS if is_isolation else COMPOUND_STEPS)[unit]
    weights = [convert_from_kg(item.weight_kg, unit) for item in sets]
    if load_type is LoadType.ASSISTED:
        step = min(step, max(weights))
        action = ProgressionAction.REDUCE_ASSISTANCE
        next_weights = [max(weight - step, Decimal(0)) for weight in weights]
    else:
        action = ProgressionAction.ADD_WEIGHT
        next_weights = [weight + step for weight in weights]
    weights_kg = tuple(convert_to_kg(weight, unit) for weight in next_weights)
    return Suggestion(action, weights_kg, bottom_reps, step_kg=convert_to_kg(step, unit))


def suggest_unplanned_progression(
    last_sets: Sequence[PerformedSet], *, load_type: LoadType, is_isolation: bool, unit: WeightUnit
) -> Suggestion | None:
    """Return the next target of an exercise with no prescription, using UNPLANNED_REP_RANGE."""
    suggestion = suggest_progression(
        last_sets,
        rep_range=UNPLANNED_REP_RANGE,
        prescribed_set_count=1,
        load_type=load_type,
        is_isolation=is_isolation,
        unit=unit,
    )
    if suggestion and suggestion.reason_code is ProgressionReason.BELOW_RANGE:
        return replace(suggestion, reason_code=None)
    return suggestion


def _find_blocking_reason(
    sets: Sequence[PerformedSet], bottom_reps: int, prescribed_set_count: int
) -> ProgressionReason | None:
    if any(item.reps < bottom_reps for item in sets):
        return ProgressionReason.BELOW_RANGE
    if len(sets) < prescribed_set_count:
        return ProgressionReason.INCOMPLETE_SETS
    if any(item.rpe is not None and item.rpe > MAX_RPE_FOR_INCREASE for item in sets):
        return ProgressionReason.HIGH_RPE
    return None
