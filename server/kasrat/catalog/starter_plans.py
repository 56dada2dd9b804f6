"""Ready-made programs: one template week each, and a progression over the weeks."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pydantic import TypeAdapter

from kasrat.domain.enums import Equipment, Experience, Goal

STARTER_PLANS_PATH = Path(__file__).with_suffix(".toml")


class StarterExercise(NamedTuple):
    exercise_id: str
    set_count: int
    target: str
    percent: int
    rest_sec: int
    is_superset_with_next: bool = False


@dataclass(frozen=True)
class StarterDay:
    title: str
    exercises: list[StarterExercise]


@dataclass(frozen=True)
class StarterPlan:
    id: str
    title: str
    summary: str
    goal: Goal
    experience: Experience
    equipment: list[Equipment]
    percent_offsets: list[int]
    lighter_weeks: list[int]
    days: list[StarterDay]

    @property
    def week_count(self) -> int:
        return len(self.percent_offsets)


@cache
def load_starter_plans() -> dict[str, StarterPlan]:
    rows = tomllib.loads(STARTER_PLANS_PATH.read_text(encoding="utf-8"))["plans"]
    return {plan.id: plan for plan in TypeAdapter(list[StarterPlan]).validate_python(rows)}
