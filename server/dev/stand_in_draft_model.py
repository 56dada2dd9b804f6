"""A rule-based stand-in for the drafting model, so that the flow runs without one."""

import json
import math
from collections import Counter
from typing import NamedTuple

from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.pool import PoolExercise
from kasrat.domain.drafting.volume import MAJOR_MUSCLES
from kasrat.domain.enums import Equipment, Goal, LoadType, MovementPattern, Muscle

NON_LIFTING_PATTERNS = {
    MovementPattern.POWER,
    MovementPattern.CONDITIONING,
    MovementPattern.MOBILITY,
}
SKILL_EXERCISE_IDS = {"handstand-push-up", "handstand-hold", "nordic-curl", "pistol-squat"}
MINUTES_PER_EXERCISE = 8
MIN_EXERCISE_COUNT = 3

FULL_A = (Muscle.QUADS, Muscle.CHEST, Muscle.BACK, Muscle.HAMSTRINGS, Muscle.SHOULDERS, Muscle.ABS)
FULL_B = (Muscle.GLUTES, Muscle.BACK, Muscle.CHEST, Muscle.QUADS, Muscle.HAMSTRINGS, Muscle.BICEPS)
FULL_C = (Muscle.HAMSTRINGS, Muscle.SHOULDERS, Muscle.BACK, Muscle.QUADS, Muscle.CHEST, Muscle.ABS)
UPPER = (Muscle.CHEST, Muscle.BACK, Muscle.SHOULDERS, Muscle.BACK, Muscle.CHEST, Muscle.BICEPS)
LOWER = (Muscle.QUADS, Muscle.HAMSTRINGS, Muscle.GLUTES, Muscle.QUADS, Muscle.CALVES, Muscle.ABS)
PUSH = (Muscle.CHEST, Muscle.SHOULDERS, Muscle.CHEST, Muscle.TRICEPS, Muscle.ABS)
PULL = (Muscle.BACK, Muscle.BACK, Muscle.BACK, Muscle.BICEPS, Muscle.OBLIQUES)
# Fills a day that equipment and injuries leave short.
FALLBACK_MUSCLES = (Muscle.GLUTES, Muscle.ABS, Muscle.HAMSTRINGS)


class Split(NamedTuple):
    name: str
    muscles_by_day_title: dict[str, tuple[Muscle, ...]]


SPLITS_BY_DAY_COUNT = {
    2: Split("Full body", {"Full body A": FULL_A, "Full body B": FULL_B}),
    3: Split("Full body", {"Full body A": FULL_A, "Full body B": FULL_B, "Full body C": FULL_C}),
    4: Split(
        "Upper and lower", {"Lower A": LOWER, "Upper A": UPPER, "Lower B": LOWER, "Upper B": UPPER}
    ),
    5: Split(
        "Five-day split",
        {"Push": PUSH, "Pull": PULL, "Legs": LOWER, "Upper": UPPER, "Lower": LOWER},
    ),
    6: Split(
        "Push, pull and legs",
        {
            "Push A": PUSH,
            "Pull A": PULL,
            "Legs A": LOWER,
            "Push B": PUSH,
            "Pull B": PULL,
            "Legs B": LOWER,
        },
    ),
}


class RepScheme(NamedTuple):
    min_reps: int
    max_reps: int
    intensity_percent: int
    rest_seconds: int


ACCESSORY_SCHEME = RepScheme(12, 15, 58, 60)
MAIN_SCHEMES_BY_GOAL = {
    Goal.STRENGTH: RepScheme(3, 5, 75, 150),
    Goal.GAIN: RepScheme(8, 10, 66, 120),
    Goal.FAT_LOSS: RepScheme(10, 12, 62, 75),
    Goal.MAINTAIN: RepScheme(8, 12, 62, 90),
}


class StandInDraftModel:
    def request_draft(self, brief: DraftBrief) -> str:
        split = SPLITS_BY_DAY_COUNT[brief.days_per_week]
        exercises_by_title = _select_week(split, brief)
        set_counts = _allocate_sets(exercises_by_title, brief)
        days = [
            {
                "title": title,
                "exercises": [
                    _build_row(exercise, set_counts[exercise.primary_muscle], brief.goal)
                    for exercise in exercises
                ],
            }
            for title, exercises in exercises_by_title.items()
        ]
        return json.dumps(
            {
                "title": split.name,
                "days": days,
                "progression": {"weeklyIncreasePercent": 2, "lighterWeekInterval": 4},
                "summary": f"{split.name}, {brief.days_per_week} days a week",
                "rationale": (
                    "This draft comes from the development stand-in, not a language model. "
                    f"It spreads the most common suitable exercises over {brief.days_per_week} "
                    f"days of up to {brief.session_minutes} minutes, and does not read written "
                    "instructions."
                ),
            }
        )


def _select_week(split: Split, brief: DraftBrief) -> dict[str, list[PoolExercise]]:
    """Fill each muscle slot with the least used exercise, preferring a 1RM, then equipment."""
    max_exercise_count = max(MIN_EXERCISE_COUNT, brief.session_minutes // MINUTES_PER_EXERCISE)
    lifts = [
        exercise
        for exercise in brief.pool.values()
        if exercise.movement_pattern not in NON_LIFTING_PATTERNS
        and exercise.id not in SKILL_EXERCISE_IDS
    ]
    use_counts: Counter[str] = Counter()
    exercises_by_title = {}
    for title, muscles in split.muscles_by_day_title.items():
        selection: list[PoolExercise] = []
        for index, muscle in enumerate((*muscles, *FALLBACK_MUSCLES)):
            limit = max_exercise_count if index < len(muscles) else MIN_EXERCISE_COUNT
            candidates = [
                lift for lift in lifts if lift.primary_muscle is muscle and lift not in selection
            ]
            if candidates and len(selection) < limit:
                selection.append(
                    min(candidates, key=lambda lift: _rank_lift(lift, use_counts, brief))
                )
                use_counts[selection[-1].id] += 1
        exercises_by_title[title] = sorted(selection, key=_is_accessory)
    return exercises_by_title


def _rank_lift(lift: PoolExercise, use_counts: Counter[str], brief: DraftBrief) -> tuple[int, ...]:
    is_unloaded = lift.equipment is Equipment.BODYWEIGHT and lift.primary_muscle in MAJOR_MUSCLES
    return use_counts[lift.id], lift.id not in brief.one_rep_max_exercise_ids, is_unloaded


def _is_accessory(exercise: PoolExercise) -> bool:
    return exercise.movement_pattern in (MovementPattern.ISOLATION, MovementPattern.CORE)


def _allocate_sets(
    exercises_by_title: dict[str, list[PoolExercise]], brief: DraftBrief
) -> dict[Muscle, int]:
    """Return the sets for each exercise of a muscle that bring its weekly total to the target."""
    exercises = [exercise for day in exercises_by_title.values() for exercise in day]
    set_counts = {}
    for muscle, direct_count in Counter(item.primary_muscle for item in exercises).items():
        indirect_count = sum(muscle in exercise.secondary_muscles for exercise in exercises)
        needed_count = math.ceil(
            brief.volume_target.min_set_count / (direct_count + indirect_count / 2)
        )
        set_counts[muscle] = min(max(needed_count, 2), 5 if muscle in MAJOR_MUSCLES else 3)
    return set_counts


def _build_row(exercise: PoolExercise, set_count: int, goal: Goal) -> dict[str, object]:
    is_weighted = exercise.load_type is LoadType.WEIGHT
    is_timed = exercise.load_type is LoadType.TIMED
    main_scheme = MAIN_SCHEMES_BY_GOAL[goal if is_weighted else Goal.MAINTAIN]
    scheme = ACCESSORY_SCHEME if _is_accessory(exercise) else main_scheme
    return {
        "exerciseId": exercise.id,
        "sets": set_count,
        "minReps": None if is_timed else scheme.min_reps,
        "maxReps": None if is_timed else scheme.max_reps,
        "seconds": 30 if is_timed else None,
        "percent1RM": scheme.intensity_percent if is_weighted else None,
        "restSeconds": scheme.rest_seconds,
        "tempo": "",
        "note": "",
    }
