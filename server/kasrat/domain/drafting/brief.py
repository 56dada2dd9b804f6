"""Everything that the model is told. It has no field for a name or a contact."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal

from kasrat.domain.drafting.pool import PoolExercise
from kasrat.domain.drafting.volume import VolumeTarget, get_volume_target
from kasrat.domain.enums import Equipment, Experience, Goal, InjuryArea, Sex
from kasrat.domain.text import replace_words

REDACTION_MARKER = "[removed]"
EMAIL_PATTERN = re.compile(r"(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+")
PHONE_PATTERN = re.compile(r"\+?\d(?:[ ()-]{0,2}\d){9,}")
MIN_NAME_PART_LENGTH = 2


@dataclass(frozen=True, kw_only=True)
class DraftBrief:
    goal: Goal
    experience: Experience
    days_per_week: int
    session_minutes: int
    equipment: tuple[Equipment, ...]
    injury_areas: tuple[InjuryArea, ...]
    injuries: str
    sex: Sex
    age_years: int | None
    height_cm: Decimal
    weight_kg: Decimal
    week_count: int
    instructions: str
    pool: Mapping[str, PoolExercise]
    one_rep_max_exercise_ids: frozenset[str]

    @property
    def volume_target(self) -> VolumeTarget:
        return get_volume_target(self.goal, self.experience)


def redact_identity(text: str, names: Iterable[str]) -> str:
    """Return text without e-mail addresses, phone numbers or any word of names."""
    text = PHONE_PATTERN.sub(REDACTION_MARKER, EMAIL_PATTERN.sub(REDACTION_MARKER, text))
    name_parts = {
        part
        for name in names
        for part in re.split(r"[\s.,()]+", name)
        if len(part) >= MIN_NAME_PART_LENGTH
    }
    return replace_words(text, name_parts, REDACTION_MARKER, re.IGNORECASE)
