from dev.sample_data.people import SamplePeople
from kasrat.access.programs import ProgramTarget
from kasrat.services.program_drafts import add_draft
from kasrat.services.starter_plans import build_starter_content

TEMPLATE_TITLES = {
    "first-weeks-at-the-gym": "New client block",
    "upper-lower-muscle": "Hypertrophy, 4 days",
}


def add_sample_data(people: SamplePeople) -> None:
    for plan_id, title in TEMPLATE_TITLES.items():
        content = build_starter_content(plan_id).model_copy(update={"title": title})
        add_draft(ProgramTarget(people.coach, client=None, athlete=None), content)

    content = build_starter_content("barbell-strength").model_copy(update={"title": "Next block"})
    add_draft(ProgramTarget(people.coach, people.clients["sana"], people.athletes["sana"]), content)
