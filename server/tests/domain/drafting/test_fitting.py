from kasrat.domain.drafting.fitting import fit_template
from kasrat.domain.drafting.reply import parse_reply
from kasrat.domain.drafting.template import DraftCorrection
from kasrat.domain.enums import Experience
from tests.support.draft_factories import build_brief, build_reply, build_row


def fit_reply(*rows_by_day, **brief_values):
    brief = build_brief(**brief_values)
    return fit_template(parse_reply(build_reply(*rows_by_day), brief), brief)


def list_set_counts(day):
    return [(exercise.exercise_id, exercise.set_count) for exercise in day.exercises]


def test_template_within_limits_has_no_corrections():
    assert fit_reply([build_row()], [build_row("bench-press")]).corrections == set()


def test_surplus_days_are_removed():
    template = fit_reply([build_row()], [build_row()], [build_row()], days_per_week=2)

    assert [day.title for day in template.days] == ["Day 1", "Day 2"]


def test_missing_days_repeat_from_the_first():
    template = fit_reply([build_row()], [build_row()], days_per_week=3)

    assert [day.title for day in template.days] == ["Day 1", "Day 2", "Day 1"]


def test_long_day_loses_sets_from_its_end():
    rows = [build_row(item, sets=4) for item in ("back-squat", "bench-press", "barbell-row")]

    template = fit_reply(rows, rows, session_minutes=30)

    expected = [("back-squat", 4), ("bench-press", 4), ("barbell-row", 3)]
    assert list_set_counts(template.days[0]) == expected
    assert template.corrections == {DraftCorrection.SESSION_SHORTENED}


def test_long_conditioning_is_shortened_to_fit():
    rows = [build_row("treadmill", sets=1, seconds=1800)]

    template = fit_reply(rows, rows, session_minutes=20)

    assert template.days[0].exercises[0].target.seconds == 840


def test_volume_above_the_target_is_reduced():
    rows = [build_row("bench-press", sets=4), build_row("pec-deck", sets=4)]

    template = fit_reply(rows, rows, experience=Experience.NOVICE)

    expected = [("bench-press", 3), ("pec-deck", 2)]
    assert [list_set_counts(day) for day in template.days] == [expected, expected]
    assert template.corrections == {DraftCorrection.VOLUME_REDUCED}
