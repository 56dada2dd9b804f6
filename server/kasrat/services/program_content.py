"""Writes a program's document, with the loads computed for its athlete."""

from collections.abc import Collection, Mapping
from decimal import Decimal
from fractions import Fraction
from functools import cache

from kasrat.access.exercises import get_visible_exercises
from kasrat.access.programs import ProgramTarget
from kasrat.clock import get_now
from kasrat.domain.loads import calculate_working_load
from kasrat.models.exercise import Exercise
from kasrat.models.program import Program
from kasrat.schemas.prescription import ProgramDay
from kasrat.schemas.programs import ProgramContent
from kasrat.services.one_rep_maxes import resolve_one_rep_maxes


def read_program_content(program: Program) -> ProgramContent:
    return ProgramContent.model_validate(
        {
            "title": program.title,
            "weeks": program.weeks,
            "days": program.days,
            "pct_cap": program.pct_cap,
        }
    )


def group_training_days(content: ProgramContent) -> dict[int, list[ProgramDay]]:
    """Return the days that have an exercise, by week. Empty days are never scheduled."""
    days_by_week: dict[int, list[ProgramDay]] = {}
    for day in content.days:
        if day.exercises:
            days_by_week.setdefault(day.week, []).append(day)
    return days_by_week


def resolve_content(content: ProgramContent, target: ProgramTarget) -> Collection[Exercise]:
    """Set `load_kg` on each set of content that has a percentage, and return its exercises."""
    exercise_ids = {row.exercise_id for day in content.days for row in day.exercises}
    exercises = get_visible_exercises([target.owner.id], exercise_ids)
    one_rep_maxes = resolve_one_rep_maxes(target.athlete, exercise_ids) if target.athlete else {}
    one_rep_max_kg_by_id = {key: one_rep_max.kg for key, one_rep_max in one_rep_maxes.items()}
    _fill_loads(content, target, one_rep_max_kg_by_id)
    return exercises.values()


def write_program_content(program: Program, content: ProgramContent) -> None:
    exercise_ids = (row.exercise_id for day in content.days for row in day.exercises)
    program.title = content.title
    program.weeks = content.weeks
    program.pct_cap = content.pct_cap
    program.days = [day.dump_document() for day in content.days]
    program.days_per_week = max(map(len, group_training_days(content).values()), default=0)
    program.featured_exercise_id = next(exercise_ids, None)
    program.updated_at = get_now()


def _fill_loads(
    content: ProgramContent, target: ProgramTarget, one_rep_max_kg_by_id: Mapping[str, Fraction]
) -> None:
    @cache
    def calculate_load_kg(exercise_id: str, intensity: Decimal) -> Decimal | None:
        return calculate_working_load(
            one_rep_max_kg_by_id.get(exercise_id),
            Fraction(intensity),
            unit=target.settings_user.units,
            intensity_cap=Fraction(content.pct_cap),
        )

    for day in content.days:
        for row in day.exercises:
            for prescribed_set in row.sets:
                if prescribed_set.pct_1rm is not None:
                    load_kg = calculate_load_kg(row.exercise_id, prescribed_set.pct_1rm)
                    prescribed_set.load_kg = load_kg
