import pytest

from kasrat.domain.drafting.reply import InvalidReplyError, parse_reply
from tests.support.draft_factories import build_brief, build_reply, build_row

BRIEF = build_brief()


def parse_row(exercise_id="back-squat", **values):
    return parse_reply(build_reply([build_row(exercise_id, **values)]), BRIEF).days[0].exercises[0]


@pytest.mark.parametrize(
    ("top_reps", "expected"), [(3, 85), (5, 81), (6, 78), (8, 75), (10, 71), (12, 68), (15, 63)]
)
def test_intensity_is_capped_by_top_reps(top_reps, expected):
    exercise = parse_row(minReps=1, maxReps=top_reps, percent1RM=100)

    assert exercise.target.intensity_percent == expected


def test_missing_intensity_defaults_below_the_cap():
    assert parse_row(percent1RM=None).target.intensity_percent == 66


def test_bodyweight_exercise_has_no_intensity():
    assert parse_row("push-up", percent1RM=70).target.intensity_percent is None


def test_timed_exercise_has_seconds_and_no_reps():
    target = parse_row("plank", seconds=9000).target

    assert (target.seconds, target.rep_range) == (120, None)


def test_reversed_rep_range_is_sorted():
    assert parse_row(minReps=500, maxReps=-2).target.rep_range == (1, 30)


@pytest.mark.parametrize(
    ("rest_seconds", "expected"), [(0, 15), (9000, 300), (60.9, 60), ("2 min", 90), (True, 90)]
)
def test_rest_is_bounded(rest_seconds, expected):
    assert parse_row(restSeconds=rest_seconds).target.rest_sec == expected


@pytest.mark.parametrize(("tempo", "expected"), [("3-1-X-0", "3-1-X-0"), ("slowly", "")])
def test_tempo_must_be_in_tempo_notation(tempo, expected):
    assert parse_row(tempo=tempo).target.tempo == expected


def test_unstorable_characters_are_removed():
    assert parse_row(note="Brace\x00\ud800").note == "Brace"


@pytest.mark.parametrize(
    "content",
    ["", "[]", "[" * 5000, build_reply(), build_reply([]), build_reply([7]), build_reply(days=1)],
    ids=["empty", "array", "deep nesting", "no days", "no rows", "numeric row", "numeric days"],
)
def test_malformed_reply_is_rejected(content):
    with pytest.raises(InvalidReplyError):
        parse_reply(content, BRIEF)
