from dataclasses import dataclass
from fractions import Fraction

from kasrat.domain.enums import MovementPattern, Muscle, SetKind
from kasrat.domain.program_stats import (
    count_sets_by_muscle,
    count_working_sets,
    estimate_day_minutes,
)


@dataclass(frozen=True)
class SetStub:
    kind: SetKind = SetKind.WORKING
    reps: int | None = None
    rep_range: tuple[int, int] | None = (8, 10)
    seconds: int | None = None
    rest_sec: int = 120


@dataclass(frozen=True)
class ExerciseStub:
    exercise_id: str = "squat"
    is_superset_with_next: bool = False
    sets: tuple[SetStub, ...] = (SetStub(),) * 3


@dataclass(frozen=True)
class TargetsStub:
    primary_muscle: Muscle
    secondary_muscles: tuple[Muscle, ...] = ()
    movement_pattern: MovementPattern | None = None


def test_day_length_adds_warm_up_setup_work_and_rest() -> None:
    plank = ExerciseStub(sets=(SetStub(rep_range=None, seconds=45, rest_sec=60),) * 2)

    assert estimate_day_minutes([ExerciseStub(), ExerciseStub(), plank]) == 30


def test_superset_rests_once_a_round() -> None:
    assert estimate_day_minutes([ExerciseStub(is_superset_with_next=True), ExerciseStub()]) == 15


def test_empty_day_has_no_length() -> None:
    assert estimate_day_minutes([]) == 0


def test_warm_ups_are_not_working_sets() -> None:
    exercise = ExerciseStub(sets=(SetStub(kind=SetKind.WARM_UP), SetStub(), SetStub()))

    assert count_working_sets([exercise]) == 2


def test_secondary_muscle_counts_half() -> None:
    targets = {
        "squat": TargetsStub(Muscle.QUADS, (Muscle.GLUTES,)),
        "hip-thrust": TargetsStub(Muscle.GLUTES),
    }

    set_counts = count_sets_by_muscle([ExerciseStub(), ExerciseStub("hip-thrust")], targets)

    assert set_counts == {Muscle.QUADS: 3, Muscle.GLUTES: Fraction(9, 2)}


def test_conditioning_counts_toward_no_muscle() -> None:
    targets = {"treadmill": TargetsStub(Muscle.QUADS, (), MovementPattern.CONDITIONING)}

    assert count_sets_by_muscle([ExerciseStub("treadmill")], targets) == {}
