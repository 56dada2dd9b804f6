"""Whatever the intake and the reply, a saved draft is within the safety rules."""

import json
from collections import Counter
from fractions import Fraction

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.clock import get_today
from kasrat.domain.drafting.pool import filter_pool
from kasrat.domain.enums import Equipment, Experience, Goal, InjuryArea, LoadType
from kasrat.domain.program_stats import estimate_day_minutes
from kasrat.models.base import db
from kasrat.models.draft import DraftRequest
from kasrat.models.one_rep_max import OneRM
from kasrat.models.program import Program
from kasrat.schemas.prescription import ProgramDay
from tests.support.draft_factories import (
    ScriptedDraftModel,
    build_reply,
    post_draft,
)
from tests.support.exercise_factories import create_custom_exercise
from tests.support.factories import create_client_with_intake, create_intake

CATALOG = {exercise.id: exercise for exercise in load_exercise_catalog()}
ONE_REP_MAX_KG = 103
CUSTOM_EXERCISE_ID = "0b0e7a52-6f0c-4c5e-9d55-3f1c6f0f8a11"

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8),
    lambda children: st.lists(children, max_size=2),
    max_leaves=2,
)
numbers = st.integers(-5, 130) | json_values
intakes = st.fixed_dictionaries(
    {
        "goal": st.sampled_from(Goal),
        "experience": st.sampled_from(Experience),
        "daysPerWeek": st.integers(2, 6),
        "sessionMinutes": st.integers(15, 180),
        "equipment": st.lists(st.sampled_from(Equipment), unique=True, min_size=1),
        "injuryAreas": st.lists(st.sampled_from(InjuryArea), unique=True, max_size=4),
    }
)


def build_row_strategy(exercise_ids):
    number_names = ("sets", "minReps", "maxReps", "seconds", "percent1RM", "restSeconds", "loadKg")
    return st.fixed_dictionaries(
        {"exerciseId": exercise_ids, "note": json_values} | dict.fromkeys(number_names, numbers)
    )


@st.composite
def draw_case(draw):
    """Most days get one allowed exercise, or few replies would be saved."""
    intake = draw(intakes)
    pool = filter_pool(CATALOG.values(), intake["equipment"], intake["injuryAreas"])
    allowed_rows = st.lists(build_row_strategy(st.sampled_from(list(pool))), min_size=1, max_size=3)
    any_ids = st.sampled_from(list(CATALOG)) | st.sampled_from([CUSTOM_EXERCISE_ID, "moon-squat"])
    any_rows = st.lists(build_row_strategy(any_ids), max_size=3)
    days = draw(st.lists(st.builds(list.__add__, any_rows, allowed_rows), min_size=1, max_size=3))
    progression = {"weeklyIncreasePercent": draw(numbers), "lighterWeekInterval": draw(numbers)}
    reply = build_reply(*days, progression=progression)
    malformed_replies = (reply[: len(reply) // 2], json.dumps(draw(json_values)))
    return intake, draw(st.sampled_from([reply] * 10 + list(malformed_replies)))


def replace_one_rep_maxes(athlete, exercise_ids):
    db.session.execute(delete(OneRM))
    values = {"kg": ONE_REP_MAX_KG, "source": "tested", "date": get_today(athlete.time_zone)}
    db.session.add_all(OneRM(user_id=athlete.id, exercise_id=key, **values) for key in exercise_ids)


def assert_safe_day(day, intake):
    assert day.exercises
    assert estimate_day_minutes(day.exercises) <= intake["sessionMinutes"]
    for row in day.exercises:
        exercise = CATALOG[row.exercise_id]
        assert exercise.equipment in {*intake["equipment"], Equipment.BODYWEIGHT}
        assert set(exercise.injury_areas).isdisjoint(intake["injuryAreas"])
        assert 1 <= len(row.sets) <= 6
        for prescribed_set in row.sets:
            assert (prescribed_set.load_kg is not None) == (exercise.load_type is LoadType.WEIGHT)
            if prescribed_set.load_kg:
                top_reps = prescribed_set.reps or prescribed_set.rep_range[1]
                cap = min(Fraction("0.85"), Fraction(30, 32 + top_reps))
                assert prescribed_set.load_kg <= ONE_REP_MAX_KG * cap


def test_no_saved_draft_breaks_the_pool_or_the_load_cap(api, gateways):
    client = create_client_with_intake()
    create_custom_exercise(client.coach, id=CUSTOM_EXERCISE_ID)
    coach_api = api.as_user(client.coach)
    status_counts = Counter()

    @seed(20270110)
    @settings(
        max_examples=60, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(draw_case(), st.integers(1, 16))
    def check_case(case, week_count):
        intake, reply = case
        db.session.execute(delete(Program))
        db.session.execute(delete(DraftRequest))
        create_intake(client.user, **intake)
        replace_one_rep_maxes(client.user, [key for key in CATALOG if f'"{key}"' in reply])
        gateways.draft_model = ScriptedDraftModel(reply)

        status = post_draft(coach_api, client, weeks=week_count).status_code

        status_counts[status] += 1
        days = [day for days in db.session.scalars(select(Program.days)) for day in days]
        assert len(days) == (week_count * intake["daysPerWeek"] if status == 201 else 0)
        for day in days:
            assert_safe_day(ProgramDay.model_validate(day), intake)

    check_case()

    assert status_counts.keys() == {201, 502}
    assert status_counts[201] >= 30
