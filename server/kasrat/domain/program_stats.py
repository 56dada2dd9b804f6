"""Figures derived from a prescription: set counts, estimated length and muscle volume."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from fractions import Fraction
from typing import Protocol

from kasrat.domain.enums import MovementPattern, Muscle, SetKind

GENERAL_WARM_UP_SECONDS = 300
EXERCISE_SETUP_SECONDS = 60
REP_DURATION_SECONDS = 4
ESTIMATE_STEP_MINUTES = 5
SECONDARY_MUSCLE_WEIGHT = Fraction(1, 2)
UNCOUNTED_PATTERNS = (MovementPattern.CONDITIONING, MovementPattern.MOBILITY)


class SetPrescription(Protocol):
    @property
    def kind(self) -> SetKind: ...
    @property
    def reps(self) -> int | None: ...
    @property
    def rep_range(self) -> Sequence[int] | None: ...
    @property
    def seconds(self) -> int | None: ...
    @property
    def rest_sec(self) -> int: ...


class ExercisePrescription(Protocol):
    @property
    def exercise_id(self) -> str: ...
    @property
    def is_superset_with_next(self) -> bool: ...
    @property
    def sets(self) -> Sequence[SetPrescription]: ...


class MuscleTargets(Protocol):
    @property
    def primary_muscle(self) -> Muscle: ...
    @property
    def secondary_muscles(self) -> Sequence[Muscle]: ...
    @property
    def movement_pattern(self) -> MovementPattern | None: ...


def count_working_sets(exercises: Iterable[ExercisePrescription]) -> int:
    return sum(
        prescribed_set.kind is not SetKind.WARM_UP
        for exercise in exercises
        for prescribed_set in exercise.sets
    )


def estimate_day_minutes(exercises: Sequence[ExercisePrescription]) -> int:
    """Return the length of a training day, rounded half up to ESTIMATE_STEP_MINUTES."""
    if not exercises:
        return 0
    total_seconds = GENERAL_WARM_UP_SECONDS + sum(map(_estimate_exercise_seconds, exercises))
    step_count = math.floor(Fraction(total_seconds, ESTIMATE_STEP_MINUTES * 60) + Fraction(1, 2))
    return step_count * ESTIMATE_STEP_MINUTES


def count_sets_by_muscle(
    exercises: Iterable[ExercisePrescription], targets_by_exercise_id: Mapping[str, MuscleTargets]
) -> dict[Muscle, Fraction]:
    """Return the working sets of each muscle in exercises. A secondary muscle counts half."""
    set_counts: defaultdict[Muscle, Fraction] = defaultdict(Fraction)
    for exercise in exercises:
        targets = targets_by_exercise_id[exercise.exercise_id]
        if targets.movement_pattern in UNCOUNTED_PATTERNS:
            continue
        set_count = count_working_sets([exercise])
        set_counts[targets.primary_muscle] += set_count
        for muscle in targets.secondary_muscles:
            set_counts[muscle] += set_count * SECONDARY_MUSCLE_WEIGHT
    return dict(set_counts)


def _estimate_exercise_seconds(exercise: ExercisePrescription) -> int:
    work_seconds = sum(map(_estimate_work_seconds, exercise.sets))
    # A superset rests only after its last exercise.
    rest_seconds = (
        0
        if exercise.is_superset_with_next
        else sum(prescribed_set.rest_sec for prescribed_set in exercise.sets)
    )
    return EXERCISE_SETUP_SECONDS + work_seconds + rest_seconds


def _estimate_work_seconds(prescribed_set: SetPrescription) -> int:
    if prescribed_set.seconds is not None:
        return prescribed_set.seconds
    top_reps = prescribed_set.rep_range[1] if prescribed_set.rep_range else prescribed_set.reps
    return (top_reps or 0) * REP_DURATION_SECONDS
