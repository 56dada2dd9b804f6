import pytest

from dev.stand_in_draft_model import StandInDraftModel
from kasrat.domain.drafting.fitting import fit_template
from kasrat.domain.drafting.reply import parse_reply
from kasrat.domain.enums import Equipment, InjuryArea
from tests.support.draft_factories import build_brief


def draft_template(brief):
    return fit_template(parse_reply(StandInDraftModel().request_draft(brief), brief), brief)


@pytest.mark.parametrize("days_per_week", range(2, 7))
@pytest.mark.parametrize("equipment", [(), (Equipment.DUMBBELL,), tuple(Equipment)])
@pytest.mark.parametrize("injury_areas", [(), (InjuryArea.KNEE,), tuple(InjuryArea)])
def test_stand_in_fills_every_day_from_the_pool(days_per_week, equipment, injury_areas):
    template = draft_template(build_brief(equipment, injury_areas, days_per_week=days_per_week))

    assert template.dropped_exercise_ids == ()
    assert [len(day.exercises) >= 2 for day in template.days] == [True] * days_per_week


def test_rationale_names_the_stand_in():
    assert "development stand-in" in draft_template(build_brief()).rationale
