import pytest
from sqlalchemy import select

from kasrat.catalog.starter_plans import load_starter_plans
from kasrat.domain.enums import Equipment, LoadType, SetType
from kasrat.domain.loads import calculate_draft_intensity_cap
from kasrat.domain.program_stats import estimate_day_minutes
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.services.starter_plans import build_starter_content
from tests.support.factories import create_lifter

for_each_plan = pytest.mark.parametrize("plan_id", load_starter_plans())


def list_rows(plan_id):
    return [row for day in build_starter_content(plan_id).days for row in day.exercises]


@pytest.fixture
def exercises(app):
    return {exercise.id: exercise for exercise in db.session.scalars(select(Exercise))}


def test_six_starter_plans_are_listed(api):
    assert len(api.as_user(create_lifter()).get("/starter-plans").json["items"]) == 6


@for_each_plan
def test_starter_plan_names_the_equipment_that_it_uses(exercises, plan_id):
    used_equipment = {exercises[row.exercise_id].equipment for row in list_rows(plan_id)}

    assert used_equipment - {Equipment.BODYWEIGHT} == set(load_starter_plans()[plan_id].equipment)


@for_each_plan
def test_starter_sets_match_their_exercises_load_type(exercises, plan_id):
    mismatched_ids = {
        row.exercise_id
        for row in list_rows(plan_id)
        if (load_type := exercises[row.exercise_id].load_type)
        and (
            (row.sets[0].type is SetType.TIMED) != (load_type is LoadType.TIMED)
            or (row.sets[0].pct_1rm is not None) != (load_type is LoadType.WEIGHT)
        )
    }

    assert mismatched_ids == set()


@for_each_plan
def test_starter_intensity_leaves_reps_in_reserve(plan_id):
    excessive_ids = {
        row.exercise_id
        for row in list_rows(plan_id)
        if (first_set := row.sets[0]).pct_1rm
        and first_set.pct_1rm
        > calculate_draft_intensity_cap(first_set.reps or first_set.rep_range[1])
    }

    assert excessive_ids == set()


@for_each_plan
def test_starter_days_fit_an_hour(plan_id):
    days = build_starter_content(plan_id).days

    assert max(estimate_day_minutes(day.exercises) for day in days) <= 60


def test_copied_starter_plan_has_a_lighter_week(api):
    response = api.as_user(create_lifter()).post("/starter-plans/barbell-strength/copy", {})

    squat_rows = [day["exercises"][0] for day in response.json["days"] if day["id"] == "day-1"]
    assert [(len(row["sets"]), row["sets"][0]["pct1RM"]) for row in squat_rows[3:5]] == [
        (4, 0.78),
        (3, 0.64),
    ]
