"""Fitting of a template week to the client's days, session length and weekly volume."""

from dataclasses import replace
from itertools import cycle, islice

from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.expansion import expand_day
from kasrat.domain.drafting.template import (
    DraftCorrection,
    DraftDay,
    DraftProgression,
    DraftTemplate,
)
from kasrat.domain.drafting.volume import MAJOR_MUSCLES
from kasrat.domain.enums import Muscle
from kasrat.domain.program_stats import count_sets_by_muscle, estimate_day_minutes

PREFERRED_MIN_SET_COUNT = 2
SECONDS_REDUCTION_STEP = 60

Days = tuple[DraftDay, ...]


def fit_template(template: DraftTemplate, brief: DraftBrief) -> DraftTemplate:
    """Return template within the limits of brief. A volume below the target is left as it is."""
    counted_days = tuple(islice(cycle(template.days), brief.days_per_week))
    shortened_days = tuple(_shorten_day(day, template.progression, brief) for day in counted_days)
    reduced_days = shortened_days
    for muscle in MAJOR_MUSCLES:
        reduced_days = _reduce_volume(reduced_days, muscle, brief)

    applied_by_correction = {
        DraftCorrection.DAY_COUNT_FITTED: counted_days != template.days,
        DraftCorrection.SESSION_SHORTENED: shortened_days != counted_days,
        DraftCorrection.VOLUME_REDUCED: reduced_days != shortened_days,
    }
    corrections = {item for item, is_applied in applied_by_correction.items() if is_applied}
    return replace(template, days=reduced_days, corrections=template.corrections | corrections)


def _shorten_day(day: DraftDay, progression: DraftProgression, brief: DraftBrief) -> DraftDay:
    """Remove work from the end of day until its longest week fits brief.session_minutes."""
    while _estimate_longest_minutes(day, progression, brief.week_count) > brief.session_minutes:
        shorter_day = _remove_lowest_priority_work(day)
        if shorter_day is None:
            break
        day = shorter_day
    return day


def _estimate_longest_minutes(day: DraftDay, progression: DraftProgression, week_count: int) -> int:
    weekly_days = expand_day(day, progression, week_count)
    return max(estimate_day_minutes(weekly_day.exercises) for weekly_day in weekly_days)


def _remove_lowest_priority_work(day: DraftDay) -> DraftDay | None:
    for index in reversed(range(len(day.exercises))):
        if day.exercises[index].set_count > PREFERRED_MIN_SET_COUNT:
            return _remove_set(day, index)
    *earlier_exercises, last_exercise = day.exercises
    seconds = (last_exercise.target.seconds or 0) - SECONDS_REDUCTION_STEP
    if seconds >= SECONDS_REDUCTION_STEP:
        shorter = replace(last_exercise, target=replace(last_exercise.target, seconds=seconds))
        return replace(day, exercises=(*earlier_exercises, shorter))
    if earlier_exercises:
        return replace(day, exercises=tuple(earlier_exercises))
    return _remove_set(day, 0) if last_exercise.set_count > 1 else None


def _reduce_volume(days: Days, muscle: Muscle, brief: DraftBrief) -> Days:
    """Remove sets that train muscle until its weekly count is at most the target's upper bound."""
    while _count_sets(days, muscle, brief) > brief.volume_target.max_set_count:
        # Priority: keep 2 sets of each exercise, then take direct work, the largest, the last.
        candidates = [
            (
                exercise.set_count > PREFERRED_MIN_SET_COUNT,
                brief.pool[exercise.exercise_id].primary_muscle is muscle,
                exercise.set_count if exercise.set_count > PREFERRED_MIN_SET_COUNT else 0,
                exercise_index,
                day_index,
            )
            for day_index, day in enumerate(days)
            for exercise_index, exercise in enumerate(day.exercises)
            if muscle in count_sets_by_muscle([exercise], brief.pool)
            and (exercise.set_count > 1 or len(day.exercises) > 1)
        ]
        if not candidates:
            break
        *_, exercise_index, day_index = max(candidates)
        reduced_day = _remove_set(days[day_index], exercise_index)
        days = (*days[:day_index], reduced_day, *days[day_index + 1 :])
    return days


def _count_sets(days: Days, muscle: Muscle, brief: DraftBrief) -> float:
    exercises = [exercise for day in days for exercise in day.exercises]
    return float(count_sets_by_muscle(exercises, brief.pool).get(muscle, 0))


def _remove_set(day: DraftDay, exercise_index: int) -> DraftDay:
    exercises = list(day.exercises)
    exercise = exercises.pop(exercise_index)
    if exercise.set_count > 1:
        exercises.insert(exercise_index, replace(exercise, set_count=exercise.set_count - 1))
    return replace(day, exercises=tuple(exercises))
