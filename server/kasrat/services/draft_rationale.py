"""The model's reasoning for a draft, beside the facts that the server computed."""

from uuid import UUID

from sqlalchemy import select

from kasrat.access.exercises import find_visible_exercises
from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.expansion import find_lighter_weeks
from kasrat.domain.drafting.pool import find_injury_exclusions
from kasrat.domain.drafting.template import DraftTemplate
from kasrat.domain.drafting.volume import MAJOR_MUSCLES
from kasrat.domain.enums import ClientStatus, Equipment, ProgramStatus
from kasrat.domain.program_stats import count_sets_by_muscle
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.draft import DraftReport
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.drafts import (
    DraftFacts,
    DraftRationaleResponse,
    DraftVolumeResponse,
    InjuryExclusionResponse,
)
from kasrat.schemas.prescription import PrescribedExercise, ProgramDay
from kasrat.services.one_rep_maxes import resolve_one_rep_maxes


def add_draft_report(program_id: UUID, template: DraftTemplate, brief: DraftBrief) -> None:
    exclusions = find_injury_exclusions(
        load_exercise_catalog(), brief.equipment, brief.injury_areas
    )
    unlisted_equipment = {*brief.equipment, Equipment.BODYWEIGHT, Equipment.OTHER}
    facts = DraftFacts(
        summary=template.summary,
        min_set_count=brief.volume_target.min_set_count,
        max_set_count=brief.volume_target.max_set_count,
        lighter_weeks=find_lighter_weeks(template.progression, brief.week_count),
        injury_exclusions=[
            InjuryExclusionResponse(area=area, exercise_ids=exercise_ids)
            for area, exercise_ids in exclusions.items()
        ],
        missing_equipment=[item for item in Equipment if item not in unlisted_equipment],
        dropped_exercise_ids=list(template.dropped_exercise_ids),
        corrections=sorted(template.corrections),
    )
    db.session.merge(DraftReport(program_id=program_id, facts=facts.model_dump(mode="json")))


def get_draft_rationale(coach: User, program_id: UUID) -> DraftRationaleResponse:
    result = db.session.execute(
        select(Program, Program.days, DraftReport.facts)
        .join(DraftReport)
        .where(
            Program.id == program_id, Program.owner_id == coach.id, Program.client_id.is_not(None)
        )
    ).one_or_none()
    if result is None:
        raise NotFoundError("rationale")
    program, days, facts = result

    first_week = [ProgramDay.model_validate(day) for day in days if day["week"] == 1]
    rows = [exercise for day in first_week for exercise in day.exercises]
    exercises = find_visible_exercises([coach.id], {row.exercise_id for row in rows})
    set_counts = count_sets_by_muscle(rows, exercises)
    volumes = [
        DraftVolumeResponse(muscle=muscle, set_count=float(set_counts.get(muscle, 0)))
        for muscle in MAJOR_MUSCLES
    ]
    return DraftRationaleResponse.model_validate(
        facts
        | {
            "rationale": program.rationale or "",
            "client_id": program.client_id,
            "volumes": sorted(volumes, key=lambda volume: -volume.set_count),
            "exercise_ids_without_one_rep_max": _list_ids_without_one_rep_max(program, rows),
            "is_draft": program.status is ProgramStatus.DRAFT,
        }
    )


def _list_ids_without_one_rep_max(program: Program, rows: list[PrescribedExercise]) -> list[str]:
    """Return the exercises whose loads are blank, except those with a 1RM entered since."""
    blank_ids = dict.fromkeys(
        row.exercise_id
        for row in rows
        if any(item.pct_1rm and item.load_kg is None for item in row.sets)
    )
    client = db.session.get_one(Client, program.client_id)
    # A former coach learns nothing about later 1RMs.
    athlete = client.user if client.status is ClientStatus.ACTIVE else None
    one_rep_maxes = resolve_one_rep_maxes(athlete, blank_ids) if athlete else {}
    return [exercise_id for exercise_id in blank_ids if exercise_id not in one_rep_maxes]
