"""The status of a client's renewal date. It is a reminder and never blocks access."""

from datetime import date
from enum import StrEnum, auto

RENEWAL_NOTICE_DAYS = 7


class RenewalStatus(StrEnum):
    NOT_SET = auto()
    CURRENT = auto()
    DUE_SOON = auto()
    OVERDUE = auto()


def get_renewal_status(renewal_date: date | None, today: date) -> RenewalStatus:
    if renewal_date is None:
        return RenewalStatus.NOT_SET
    remaining_days = (renewal_date - today).days
    if remaining_days < 0:
        return RenewalStatus.OVERDUE
    if remaining_days <= RENEWAL_NOTICE_DAYS:
        return RenewalStatus.DUE_SOON
    return RenewalStatus.CURRENT
