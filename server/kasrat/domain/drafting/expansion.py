"""Expansion of a template week into the weeks of a program."""

import math
from dataclasses import replace

from kasrat.domain.drafting.reply import MIN_INTENSITY_PERCENT, REP_BOUNDS
from kasrat.domain.drafting.template import DraftDay, DraftExercise, DraftProgression, DraftSet
from kasrat.domain.loads import calculate_draft_intensity_cap

MIN_WEEK_COUNT_FOR_LIGHTER_WEEK = 6
LIGHTER_WEEK_REDUCTION_PERCENT = 10
SECONDS_PER_STEP = 5
STEPS_PER_ADDED_REP = 2


def find_lighter_weeks(progression: DraftProgression, week_count: int) -> list[int]:
    if week_count < MIN_WEEK_COUNT_FOR_LIGHTER_WEEK:
        return []
    interval = progression.lighter_week_interval
    return list(range(interval, week_count + 1, interval))


def expand_day(day: DraftDay, progression: DraftProgression, week_count: int) -> list[DraftDay]:
    """Return day as it is prescribed in each week.

    The demand rises by one step a week. After a lighter week it restarts one step above the
    start of the previous block.
    """
    lighter_weeks = find_lighter_weeks(progression, week_count)
    weekly_days = []
    block_index = step = 0
    for week in range(1, week_count + 1):
        if week in lighter_weeks:
            exercises = tuple(map(_reduce_exercise, day.exercises))
            block_index += 1
            step = block_index
        else:
            exercises = tuple(
                replace(exercise, target=_advance_set(exercise.target, step, progression))
                for exercise in day.exercises
            )
            step += 1
        weekly_days.append(replace(day, exercises=exercises))
    return weekly_days


def _advance_set(target: DraftSet, step: int, progression: DraftProgression) -> DraftSet:
    if progression.weekly_increase_percent == 0:
        return target
    if target.rep_range is None:
        return replace(target, seconds=(target.seconds or 0) + step * SECONDS_PER_STEP)
    min_reps, max_reps = target.rep_range
    if target.intensity_percent is None:
        added_reps = min(step // STEPS_PER_ADDED_REP, REP_BOUNDS[1] - max_reps)
        return replace(target, rep_range=(min_reps + added_reps, max_reps + added_reps))
    percent = target.intensity_percent + step * progression.weekly_increase_percent
    cap_percent = int(calculate_draft_intensity_cap(max_reps) * 100)
    return replace(target, intensity_percent=min(percent, cap_percent))


def _reduce_exercise(exercise: DraftExercise) -> DraftExercise:
    target = exercise.target
    if target.intensity_percent is not None:
        percent = target.intensity_percent - LIGHTER_WEEK_REDUCTION_PERCENT
        target = replace(target, intensity_percent=max(percent, MIN_INTENSITY_PERCENT))
    return replace(exercise, set_count=math.ceil(exercise.set_count / 2), target=target)
