"""Expands a starter plan's template week into a program."""

from decimal import Decimal

from kasrat.catalog.starter_plans import StarterExercise, StarterPlan, load_starter_plans
from kasrat.domain.enums import SetType
from kasrat.errors import NotFoundError
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.prescription import PrescribedExercise, PrescribedSet, ProgramDay
from kasrat.schemas.programs import (
    ProgramContent,
    ProgramTargetRequest,
    StarterPlanListResponse,
    StarterPlanResponse,
)
from kasrat.services.program_drafts import create_program


def list_starter_plans() -> StarterPlanListResponse:
    return StarterPlanListResponse(
        items=[
            StarterPlanResponse(
                id=plan.id,
                title=plan.title,
                summary=plan.summary,
                goal=plan.goal,
                experience=plan.experience,
                equipment=plan.equipment,
                weeks=plan.week_count,
                first_week_days=_build_week(plan, week=1),
            )
            for plan in load_starter_plans().values()
        ]
    )


def copy_starter_plan(owner: User, plan_id: str, request: ProgramTargetRequest) -> Program:
    return create_program(owner, request, build_starter_content(plan_id))


def build_starter_content(plan_id: str) -> ProgramContent:
    plan = load_starter_plans().get(plan_id)
    if plan is None:
        raise NotFoundError("starter plan")
    days = [day for week in range(1, plan.week_count + 1) for day in _build_week(plan, week)]
    return ProgramContent(title=plan.title, weeks=plan.week_count, days=days)


def _build_week(plan: StarterPlan, week: int) -> list[ProgramDay]:
    removed_set_count = int(week in plan.lighter_weeks)
    return [
        ProgramDay(
            id=f"day-{day_number}",
            week=week,
            title=day.title,
            exercises=[
                PrescribedExercise(
                    id=f"row-{day_number}-{row_number}",
                    exercise_id=row.exercise_id,
                    is_superset_with_next=row.is_superset_with_next,
                    sets=[
                        _build_set(row, plan.percent_offsets[week - 1])
                        for _ in range(row.set_count - removed_set_count)
                    ],
                )
                for row_number, row in enumerate(day.exercises, start=1)
            ],
        )
        for day_number, day in enumerate(plan.days, start=1)
    ]


def _build_set(row: StarterExercise, percent_offset: int) -> PrescribedSet:
    if row.target.endswith("s"):
        seconds = int(row.target.removesuffix("s"))
        return PrescribedSet(type=SetType.TIMED, seconds=seconds, rest_sec=row.rest_sec)
    bottom_reps, _, top_reps = row.target.partition("-")
    return PrescribedSet(
        reps=None if top_reps else int(bottom_reps),
        rep_range=(int(bottom_reps), int(top_reps)) if top_reps else None,
        pct_1rm=Decimal(row.percent + percent_offset) / 100 if row.percent else None,
        rest_sec=row.rest_sec,
    )
