"""What the log stores for speed equals a recomputation, after any sequence of writes."""

from collections import defaultdict

import pytest
from sqlalchemy import select

from kasrat.clock import get_today
from kasrat.domain.dates import ONE_WEEK, get_week_start
from kasrat.models.base import db
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.schemas.base import EARLIEST_INSTANT
from kasrat.services.exercise_results import IS_COUNTED_SET, rebuild_results
from kasrat.services.streaks import get_streak
from tests.support.log_simulation import EXERCISE_IDS, simulate_writes

WRITE_COUNT = 50

pytestmark = pytest.mark.parametrize("seed", range(3))


def count_met_weeks_before(week_start, user_id):
    """Walk back one week at a time over the sessions that have a counted set."""
    sessions_by_week = defaultdict(list)
    for session in db.session.execute(
        select(WorkoutSession.local_date, WorkoutSession.planned_day_count)
        .join(LoggedSet)
        .where(WorkoutSession.user_id == user_id, IS_COUNTED_SET)
        .order_by(WorkoutSession.started_at)
    ):
        sessions_by_week[get_week_start(session.local_date)].append(session)
    week_count = 0
    while sessions := sessions_by_week[week_start - (week_count + 1) * ONE_WEEK]:
        if len({item.local_date for item in sessions}) < sessions[-1].planned_day_count:
            break
        week_count += 1
    return week_count


def assert_streak_equals_recount(athlete):
    """Earlier and later dates expose the stored counts that today's streak does not read."""
    for week_offset in range(-3, 2):
        day = get_today(athlete.time_zone) + week_offset * ONE_WEEK
        streak = get_streak(athlete.id, day)
        expected = count_met_weeks_before(get_week_start(day), athlete.id)
        assert streak.week_count - streak.is_current_week_met == expected


def load_roll_ups():
    tables = [ExerciseResult.__table__, AthleteExerciseStats.__table__]
    return [set(db.session.execute(select(table))) for table in tables]


def test_streak_equals_a_recount(api, seed):
    for simulation in simulate_writes(api, seed, WRITE_COUNT):
        assert_streak_equals_recount(simulation.athlete)


def test_results_equal_a_rebuild(api, seed):
    for simulation in simulate_writes(api, seed, WRITE_COUNT):
        stored_roll_ups = load_roll_ups()

        rebuild_results(simulation.athlete.id, EXERCISE_IDS, since=EARLIEST_INSTANT)

        assert stored_roll_ups == load_roll_ups()


def test_each_set_keeps_its_highest_revision(api, seed):
    *_, simulation = simulate_writes(api, seed, WRITE_COUNT)

    stored_sets = db.session.scalars(
        select(LoggedSet).join(WorkoutSession).where(WorkoutSession.import_id.is_(None))
    )

    assert {
        str(item.id): (item.revision, item.exercise_id, item.weight_kg, item.is_deleted)
        for item in stored_sets
    } == {
        set_id: (item["revision"], item["exerciseId"], item["weightKg"], item["isDeleted"])
        for set_id, item in simulation.latest_set_by_id.items()
    }
