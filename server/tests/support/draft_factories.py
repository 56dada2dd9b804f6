"""Draft briefs, model replies, and a model that returns them."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal

from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.pool import filter_pool
from kasrat.domain.enums import Equipment, Experience, Goal, Sex


def build_brief(equipment=tuple(Equipment), injury_areas=(), **overrides):
    defaults = {
        "goal": Goal.GAIN,
        "experience": Experience.INTERMEDIATE,
        "days_per_week": 2,
        "session_minutes": 60,
        "injuries": "",
        "sex": Sex.FEMALE,
        "age_years": 30,
        "height_cm": Decimal(160),
        "weight_kg": Decimal(60),
        "week_count": 4,
        "instructions": "",
        "one_rep_max_exercise_ids": frozenset(),
    }
    pool = filter_pool(load_exercise_catalog(), equipment, injury_areas)
    return DraftBrief(
        equipment=equipment, injury_areas=injury_areas, pool=pool, **defaults | overrides
    )


def build_row(exercise_id="back-squat", **overrides):
    return {
        "exerciseId": exercise_id,
        "sets": 3,
        "minReps": 8,
        "maxReps": 10,
        "seconds": None,
        "percent1RM": 65,
        "restSeconds": 90,
        "tempo": "",
        "note": "",
    } | overrides


def build_reply(*rows_by_day, **overrides):
    days = [
        {"title": f"Day {number}", "exercises": rows}
        for number, rows in enumerate(rows_by_day, start=1)
    ]
    return json.dumps(
        {
            "title": "Base block",
            "days": days,
            "progression": {"weeklyIncreasePercent": 2, "lighterWeekInterval": 4},
            "summary": "Two full-body days",
            "rationale": "Each muscle is trained twice a week.",
        }
        | overrides
    )


@dataclass
class ScriptedDraftModel:
    """Runs on_request, as if it happened during the model call, then returns reply."""

    reply: str = field(default_factory=lambda: build_reply([build_row()]))
    on_request: Callable[[], object] = lambda: None
    briefs: list[DraftBrief] = field(default_factory=list)

    def request_draft(self, brief):
        self.briefs.append(brief)
        self.on_request()
        return self.reply


def post_draft(coach_api, client, **fields):
    return coach_api.post("/programs/draft", {"clientId": str(client.id)} | fields)
