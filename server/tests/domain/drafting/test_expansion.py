import pytest

from kasrat.domain.drafting.expansion import expand_day, find_lighter_weeks
from kasrat.domain.drafting.reply import parse_reply
from kasrat.domain.drafting.template import DraftProgression
from tests.support.draft_factories import build_brief, build_reply, build_row


def expand_row(row, week_count):
    template = parse_reply(build_reply([row]), build_brief())
    days = expand_day(template.days[0], template.progression, week_count)
    return [day.exercises[0] for day in days]


@pytest.mark.parametrize(
    ("week_count", "interval", "expected"),
    [(5, 4, []), (6, 6, [6]), (8, 5, [5]), (16, 4, [4, 8, 12, 16])],
)
def test_lighter_weeks_start_at_six_week_programs(week_count, interval, expected):
    assert find_lighter_weeks(DraftProgression(1, interval), week_count) == expected


def test_intensity_rises_in_blocks_up_to_the_cap():
    weeks = expand_row(build_row(percent1RM=66), week_count=7)

    assert [week.target.intensity_percent for week in weeks] == [66, 68, 70, 56, 68, 70, 71]


def test_lighter_week_halves_the_sets():
    weeks = expand_row(build_row(sets=5), week_count=6)

    assert [week.set_count for week in weeks] == [5, 5, 5, 3, 5, 5]


def test_bodyweight_exercise_gains_reps():
    weeks = expand_row(build_row("push-up"), week_count=3)

    assert [week.target.rep_range for week in weeks] == [(8, 10), (8, 10), (9, 11)]


def test_timed_exercise_gains_seconds():
    weeks = expand_row(build_row("plank", seconds=30), week_count=3)

    assert [week.target.seconds for week in weeks] == [30, 35, 40]
