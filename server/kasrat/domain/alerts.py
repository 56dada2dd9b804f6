"""The alerts that apply to a client, with the wording of their push notifications."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from kasrat.domain.activity import ActivityType
from kasrat.domain.compliance import COMPLIANCE_WINDOW_DAYS, AttentionCode, AttentionReason
from kasrat.domain.renewal import RenewalStatus, get_renewal_status

PROGRAM_ENDING_NOTICE_DAYS = 7
# Alerts are raised only in these hours of the coach's day, so that no push arrives at night.
ALERT_HOURS = range(8, 21)

ATTENTION_TEXTS = {
    AttentionCode.MISSED_SESSIONS: "Missed {value} sessions in the last {days} days",
    AttentionCode.LOW_COMPLIANCE: "Logged {value}% of planned sets in the last {days} days",
    AttentionCode.CHECK_IN_OVERDUE: "No check-in in {value} days",
}


@dataclass(frozen=True)
class Alert:
    """A client gets one feed event and one push for each `key`."""

    type: ActivityType
    key: str
    values: dict[str, str | int]
    push_text: str
    subject_id: UUID | None = None


def build_attention_alert(reason: AttentionReason) -> Alert:
    return Alert(
        ActivityType.COMPLIANCE_ALERT,
        key=f"attention:{reason.code}",
        values={"reason": reason.code, "value": reason.value},
        push_text=ATTENTION_TEXTS[reason.code].format(
            value=reason.value, days=COMPLIANCE_WINDOW_DAYS
        ),
    )


def find_renewal_alert(renewal_date: date | None, today: date) -> Alert | None:
    if renewal_date is None or get_renewal_status(renewal_date, today) is RenewalStatus.CURRENT:
        return None
    return Alert(
        ActivityType.RENEWAL_DUE,
        key=f"renewal:{renewal_date}",
        values={"renewalDate": renewal_date.isoformat()},
        push_text=f"Renewal due on {format_day(renewal_date)}",
    )


def find_program_ending_alert(
    program_id: UUID, title: str, end_date: date, today: date
) -> Alert | None:
    if not 0 <= (end_date - today).days <= PROGRAM_ENDING_NOTICE_DAYS:
        return None
    return Alert(
        ActivityType.PROGRAM_ENDING,
        key=f"program_ending:{program_id}:{end_date}",
        values={"title": title, "endDate": end_date.isoformat()},
        push_text=f"{title} ends on {format_day(end_date)}",
        subject_id=program_id,
    )


def format_day(day: date) -> str:
    return f"{day.day} {day:%B}"
