"""Parsing of the model's reply, in which no type, id or number is trusted."""

import json
import math
import re
from dataclasses import dataclass, field

from kasrat.domain.drafting.brief import DraftBrief
from kasrat.domain.drafting.pool import PoolExercise
from kasrat.domain.drafting.template import (
    DraftCorrection,
    DraftDay,
    DraftExercise,
    DraftProgression,
    DraftSet,
    DraftTemplate,
)
from kasrat.domain.enums import LoadType, MovementPattern
from kasrat.domain.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from kasrat.domain.loads import calculate_draft_intensity_cap

SET_COUNT_BOUNDS = (1, 6)
REP_BOUNDS = (1, 30)
REST_SECONDS_BOUNDS = (15, 300)
HOLD_SECONDS_BOUNDS = (10, 120)
CONDITIONING_SECONDS_BOUNDS = (10, 1800)
WEEKLY_INCREASE_PERCENT_BOUNDS = (0, 3)
LIGHTER_WEEK_INTERVAL_BOUNDS = (4, 6)
MIN_INTENSITY_PERCENT = 30
DEFAULT_INTENSITY_MARGIN_PERCENT = 5
MAX_EXERCISES_PER_DAY = 12
MAX_DROPPED_ID_COUNT = 20
MAX_EXERCISE_NOTE_LENGTH = 200

CODE_FENCE_PATTERN = re.compile(r"```(?:json)?(.*)```", re.DOTALL)
TEMPO_PATTERN = re.compile(r"[0-9X](-[0-9X]){2,3}")
# Control characters other than line feed, and lone surrogates, which UTF-8 cannot encode.
UNSTORABLE_PATTERN = re.compile("[\x00-\x09\x0b-\x1f\ud800-\udfff]")


class InvalidReplyError(ValueError):
    """The reply cannot become a program. The message never quotes the reply."""


def parse_reply(content: str, brief: DraftBrief) -> DraftTemplate:
    """Return the template in content, limited to brief.pool and to the bounds of this module."""
    return _ReplyParser(brief).parse_template(_decode_json(content))


@dataclass
class _ReplyParser:
    brief: DraftBrief
    corrections: set[DraftCorrection] = field(default_factory=set)
    dropped_ids: list[str] = field(default_factory=list)

    def parse_template(self, document: object) -> DraftTemplate:
        reply = _require_object(document, "reply")
        days = tuple(self._parse_day(day) for day in _require_items(reply.get("days"), "days"))
        progression = self._parse_progression(reply.get("progression"))
        return DraftTemplate(
            title=_require_text(reply.get("title"), "title", MAX_NAME_LENGTH),
            summary=_clean_text(reply.get("summary"), MAX_NAME_LENGTH),
            rationale=_require_text(reply.get("rationale"), "rationale", MAX_NOTE_LENGTH),
            days=days,
            progression=progression,
            dropped_exercise_ids=tuple(dict.fromkeys(self.dropped_ids))[:MAX_DROPPED_ID_COUNT],
            corrections=frozenset(self.corrections),
        )

    def _parse_progression(self, value: object) -> DraftProgression:
        progression = _require_object(value, "progression")
        return DraftProgression(
            self._clamp(
                progression.get("weeklyIncreasePercent"), WEEKLY_INCREASE_PERCENT_BOUNDS, 1
            ),
            self._clamp(progression.get("lighterWeekInterval"), LIGHTER_WEEK_INTERVAL_BOUNDS, 4),
        )

    def _parse_day(self, value: object) -> DraftDay:
        day = _require_object(value, "day")
        exercises = []
        for item in _require_items(day.get("exercises"), "exercises"):
            row = _require_object(item, "exercise")
            exercise_id = _require_text(row.get("exerciseId"), "exerciseId", MAX_NAME_LENGTH)
            if exercise_id in self.brief.pool:
                exercises.append(self._parse_exercise(row, self.brief.pool[exercise_id]))
            else:
                self.dropped_ids.append(exercise_id)
        if not exercises:
            raise InvalidReplyError("a day has no exercise from the pool")
        if len(exercises) > MAX_EXERCISES_PER_DAY:
            self.corrections.add(DraftCorrection.SESSION_SHORTENED)
        title = _require_text(day.get("title"), "day title", MAX_NAME_LENGTH)
        return DraftDay(title, tuple(exercises[:MAX_EXERCISES_PER_DAY]))

    def _parse_exercise(self, row: dict[str, object], exercise: PoolExercise) -> DraftExercise:
        is_timed = exercise.load_type is LoadType.TIMED
        rep_range = None if is_timed else self._parse_rep_range(row)
        tempo = _clean_text(row.get("tempo"), MAX_NAME_LENGTH)
        target = DraftSet(
            rep_range=rep_range,
            seconds=self._parse_seconds(row, exercise) if is_timed else None,
            intensity_percent=(
                self._parse_intensity(row, top_reps=rep_range[1])
                if rep_range and exercise.load_type is LoadType.WEIGHT
                else None
            ),
            rest_sec=self._clamp(row.get("restSeconds"), REST_SECONDS_BOUNDS, 90),
            tempo=tempo if TEMPO_PATTERN.fullmatch(tempo) else "",
        )
        return DraftExercise(
            exercise_id=exercise.id,
            set_count=self._clamp(row.get("sets"), SET_COUNT_BOUNDS, 3),
            target=target,
            note=_clean_text(row.get("note"), MAX_EXERCISE_NOTE_LENGTH),
        )

    def _parse_rep_range(self, row: dict[str, object]) -> tuple[int, int]:
        min_reps = self._clamp(row.get("minReps"), REP_BOUNDS, 8)
        max_reps = self._clamp(row.get("maxReps"), REP_BOUNDS, min_reps)
        return min(min_reps, max_reps), max(min_reps, max_reps)

    def _parse_seconds(self, row: dict[str, object], exercise: PoolExercise) -> int:
        is_conditioning = exercise.movement_pattern is MovementPattern.CONDITIONING
        bounds = CONDITIONING_SECONDS_BOUNDS if is_conditioning else HOLD_SECONDS_BOUNDS
        return self._clamp(row.get("seconds"), bounds, 30)

    def _parse_intensity(self, row: dict[str, object], top_reps: int) -> int:
        cap_percent = int(calculate_draft_intensity_cap(top_reps) * 100)
        default_percent = cap_percent - DEFAULT_INTENSITY_MARGIN_PERCENT
        percent = self._clamp(row.get("percent1RM"), (MIN_INTENSITY_PERCENT, 100), default_percent)
        if percent > cap_percent:
            self.corrections.add(DraftCorrection.INTENSITY_CAPPED)
        return min(percent, cap_percent)

    def _clamp(self, value: object, bounds: tuple[int, int], default: int) -> int:
        """Return value rounded down and limited to bounds, or default if it is not a number."""
        if isinstance(value, float) and math.isfinite(value):
            value = math.floor(value)
        if isinstance(value, bool) or not isinstance(value, int):
            return default
        bounded_value = min(max(value, bounds[0]), bounds[1])
        if bounded_value != value:
            self.corrections.add(DraftCorrection.VALUES_BOUNDED)
        return bounded_value


def _decode_json(content: str) -> object:
    is_bare_json = content.lstrip().startswith("{")
    fence_match = None if is_bare_json else CODE_FENCE_PATTERN.search(content)
    try:
        return json.loads(fence_match.group(1) if fence_match else content)
    except (ValueError, RecursionError) as error:
        raise InvalidReplyError("content is not JSON") from error


def _require_object(value: object, field_name: str) -> dict[str, object]:
    if not isinstance(value, dict):
        raise InvalidReplyError(f"{field_name} must be an object")
    return value


def _require_items(value: object, field_name: str) -> list[object]:
    if not isinstance(value, list) or not value:
        raise InvalidReplyError(f"{field_name} must be a non-empty array")
    return value


def _require_text(value: object, field_name: str, max_length: int) -> str:
    text = _clean_text(value, max_length)
    if not text:
        raise InvalidReplyError(f"{field_name} must be a non-empty string")
    return text


def _clean_text(value: object, max_length: int) -> str:
    if not isinstance(value, str):
        return ""
    return UNSTORABLE_PATTERN.sub("", value).strip()[:max_length].rstrip()
