"""The messages and the reply schema that are sent to the drafting model."""

import json
from pathlib import Path
from string import Template

from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.pool import PoolExercise
from kasrat.domain.drafting.volume import MAJOR_MUSCLES

PROMPT_PATH = Path(__file__).parents[1] / "templates" / "prompts" / "program_draft.txt"
POOL_COLUMNS = "id|primary muscle|secondary muscles|pattern|equipment|load type"


def _build_object_schema(**properties: object) -> dict[str, object]:
    """Strict mode accepts only inline objects with every property required, and no bounds."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


_STRING = {"type": "string"}
_INTEGER = {"type": "integer"}
_NULLABLE_INTEGER = {"type": ["integer", "null"]}
_EXERCISE_SCHEMA = _build_object_schema(
    exerciseId=_STRING,
    sets=_INTEGER,
    minReps=_NULLABLE_INTEGER,
    maxReps=_NULLABLE_INTEGER,
    seconds=_NULLABLE_INTEGER,
    percent1RM=_NULLABLE_INTEGER,
    restSeconds=_INTEGER,
    tempo=_STRING,
    note=_STRING,
)
_DAY_SCHEMA = _build_object_schema(
    title=_STRING, exercises={"type": "array", "items": _EXERCISE_SCHEMA}
)
REPLY_SCHEMA = _build_object_schema(
    title=_STRING,
    days={"type": "array", "items": _DAY_SCHEMA},
    progression=_build_object_schema(weeklyIncreasePercent=_INTEGER, lighterWeekInterval=_INTEGER),
    summary=_STRING,
    rationale=_STRING,
)


def build_system_message(brief: DraftBrief) -> str:
    """Return the prompt. Only numbers and constants are substituted into it, never user text."""
    return Template(PROMPT_PATH.read_text(encoding="utf-8")).substitute(
        week_count=brief.week_count,
        days_per_week=brief.days_per_week,
        session_minutes=brief.session_minutes,
        major_muscles=", ".join(MAJOR_MUSCLES),
        min_set_count=brief.volume_target.min_set_count,
        max_set_count=brief.volume_target.max_set_count,
        reply_schema=json.dumps(REPLY_SCHEMA),
    )


def build_user_message(brief: DraftBrief) -> str:
    record = {
        "intake": {
            "goal": brief.goal,
            "experience": brief.experience,
            "daysPerWeek": brief.days_per_week,
            "sessionMinutes": brief.session_minutes,
            "equipment": brief.equipment,
            "injuryAreas": brief.injury_areas,
            "injuryNotes": brief.injuries,
            "sex": brief.sex,
            "ageYears": brief.age_years,
            "heightCm": float(brief.height_cm),
            "weightKg": float(brief.weight_kg),
        },
        "coachPreferences": brief.instructions,
        "liftsWith1RM": sorted(brief.one_rep_max_exercise_ids.intersection(brief.pool)),
        "poolColumns": POOL_COLUMNS,
        "pool": [_format_pool_row(exercise) for exercise in brief.pool.values()],
    }
    return json.dumps(record, ensure_ascii=False)


def _format_pool_row(exercise: PoolExercise) -> str:
    return "|".join(
        (
            exercise.id,
            exercise.primary_muscle,
            ",".join(exercise.secondary_muscles),
            exercise.movement_pattern,
            exercise.equipment,
            exercise.load_type,
        )
    )
