"""Compliance over the last 14 dates, and the reasons why a client needs attention."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

COMPLIANCE_WINDOW_DAYS = 14
MIN_COMPLIANCE_PERCENT = 60
MISSED_SESSION_THRESHOLD = 2
CHECK_IN_OVERDUE_DAYS = 10


class AttentionCode(StrEnum):
    """Members are declared in priority order."""

    MISSED_SESSIONS = auto()
    LOW_COMPLIANCE = auto()
    CHECK_IN_OVERDUE = auto()


@dataclass(frozen=True, slots=True)
class AttentionReason:
    """`value` is a session count, a percent or a day count, according to `code`."""

    code: AttentionCode
    value: int


class DueWorkout(NamedTuple):
    """`logged_set_count` is the working sets logged against the workout on any date."""

    due_date: date
    prescribed_set_count: int
    logged_set_count: int
    is_finished: bool = False
    is_cancelled: bool = False


@dataclass(frozen=True, slots=True)
class Compliance:
    sets_counted: int
    sets_prescribed: int

    @property
    def percent(self) -> int | None:
        """The percent rounded down, or None when sets_prescribed is 0."""
        if self.sets_prescribed == 0:
            return None
        return self.sets_counted * 100 // self.sets_prescribed


def get_window_start(today: date) -> date:
    """Return the first of the COMPLIANCE_WINDOW_DAYS dates that end on today."""
    return today - timedelta(days=COMPLIANCE_WINDOW_DAYS - 1)


def calculate_compliance(
    workouts: Iterable[DueWorkout], today: date, start: date | None = None
) -> Compliance:
    """Total the workouts due from start to today. start defaults to the 14-date window's start."""
    first_date = start or get_window_start(today)
    counted = [
        workout
        for workout in workouts
        if first_date <= workout.due_date <= today
        and not workout.is_cancelled
        and (workout.due_date < today or workout.is_finished)
    ]
    return Compliance(
        sets_counted=sum(
            min(workout.logged_set_count, workout.prescribed_set_count) for workout in counted
        ),
        sets_prescribed=sum(workout.prescribed_set_count for workout in counted),
    )


def find_attention_reasons(
    *,
    today: date,
    compliance: Compliance,
    missed_appointment_dates: Iterable[date],
    linked_date: date,
    last_check_in_date: date | None,
) -> list[AttentionReason]:
    """Return every reason that applies on today, highest priority first."""
    window_start = get_window_start(today)
    missed_count = sum(window_start <= missed <= today for missed in missed_appointment_dates)
    days_without_check_in = (today - max(linked_date, last_check_in_date or linked_date)).days

    reasons = []
    if missed_count >= MISSED_SESSION_THRESHOLD:
        reasons.append(AttentionReason(AttentionCode.MISSED_SESSIONS, missed_count))
    if compliance.percent is not None and compliance.percent < MIN_COMPLIANCE_PERCENT:
        reasons.append(AttentionReason(AttentionCode.LOW_COMPLIANCE, compliance.percent))
    if days_without_check_in >= CHECK_IN_OVERDUE_DAYS:
        reasons.append(AttentionReason(AttentionCode.CHECK_IN_OVERDUE, days_without_check_in))
    return reasons


def get_urgency_key(reason: AttentionReason) -> tuple[int, int]:
    """Return a sort key that orders reasons by priority, then from worst to mildest."""
    severity = reason.value if reason.code is AttentionCode.LOW_COMPLIANCE else -reason.value
    return list(AttentionCode).index(reason.code), severity
