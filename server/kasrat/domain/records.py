"""Personal records: which set is best, and when a session beats the earlier ones."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from kasrat.domain.enums import LoadType
from kasrat.domain.one_rep_max import MAX_ESTIMATE_REPS, calculate_e1rm, calculate_load_basis
from kasrat.domain.units import KG_DECIMAL_COUNT, round_half_up


class RecordType(StrEnum):
    WEIGHT = auto()
    REPS = auto()
    SECONDS = auto()
    ASSISTANCE = auto()
    E1RM = auto()


@dataclass(frozen=True)
class SetValues:
    weight_kg: Decimal
    reps: int
    seconds: int | None = None


@dataclass(frozen=True)
class Bests:
    """The best set and best estimated 1RM of one exercise, over one session or many."""

    best_set: SetValues
    best_set_date: date
    e1rm_kg: Decimal | None


@dataclass(frozen=True)
class NewRecord:
    type: RecordType
    gain: Decimal


def rank_set(values: SetValues, load_type: LoadType) -> dict[RecordType, Decimal]:
    """Return the measures of a set in order of importance. Higher is better for each."""
    reps, seconds = Decimal(values.reps), Decimal(values.seconds or 0)
    if load_type is LoadType.TIMED:
        return {RecordType.SECONDS: seconds, RecordType.WEIGHT: values.weight_kg}
    if load_type is LoadType.ASSISTED:
        load = {RecordType.ASSISTANCE: -values.weight_kg}
    else:
        load = {RecordType.WEIGHT: values.weight_kg}
    return {**load, RecordType.REPS: reps, RecordType.SECONDS: seconds}


def select_best_set(sets: Sequence[SetValues], load_type: LoadType) -> SetValues:
    """Return the best of sets, and the earliest of equals."""
    return max(sets, key=lambda values: tuple(rank_set(values, load_type).values()))


def select_estimate_sets(sets: Sequence[SetValues], load_type: LoadType) -> list[SetValues]:
    """Return the sets from which a 1RM can be estimated."""
    if load_type is not LoadType.WEIGHT:
        return []
    return [item for item in sets if item.weight_kg > 0 and 1 <= item.reps <= MAX_ESTIMATE_REPS]


def select_basis_set(sets: Sequence[SetValues], load_type: LoadType) -> SetValues | None:
    """Return the set with the highest load basis, and the heaviest of equals."""
    return max(
        select_estimate_sets(sets, load_type),
        key=lambda item: (calculate_load_basis(item.weight_kg, item.reps) or 0, item.weight_kg),
        default=None,
    )


def calculate_session_bests(sets: Sequence[SetValues], load_type: LoadType, day: date) -> Bests:
    estimates = (
        calculate_e1rm(item.weight_kg, item.reps) for item in select_estimate_sets(sets, load_type)
    )
    e1rm = max(filter(None, estimates), default=None)
    return Bests(
        best_set=select_best_set(sets, load_type),
        best_set_date=day,
        e1rm_kg=round_half_up(e1rm, KG_DECIMAL_COUNT) if e1rm else None,
    )


def merge_bests(earlier: Bests | None, session: Bests, load_type: LoadType) -> Bests:
    if earlier is None:
        return session
    best_set = select_best_set([earlier.best_set, session.best_set], load_type)
    return Bests(
        best_set=best_set,
        best_set_date=(earlier if best_set == earlier.best_set else session).best_set_date,
        e1rm_kg=max(filter(None, [earlier.e1rm_kg, session.e1rm_kg]), default=None),
    )


def find_new_record(earlier: Bests | None, session: Bests, load_type: LoadType) -> NewRecord | None:
    """Return the most important record that session set. A first session is a baseline."""
    if earlier is None:
        return None
    earlier_measures = rank_set(earlier.best_set, load_type)
    for record_type, measure in rank_set(session.best_set, load_type).items():
        gain = measure - earlier_measures[record_type]
        if gain > 0:
            return NewRecord(record_type, gain)
        if gain < 0:
            break
    if earlier.e1rm_kg and session.e1rm_kg and session.e1rm_kg > earlier.e1rm_kg:
        return NewRecord(RecordType.E1RM, session.e1rm_kg - earlier.e1rm_kg)
    return None
