from enum import StrEnum, auto


class ActivityType(StrEnum):
    JOINED = auto()
    LEFT = auto()
    INTAKE = auto()
    WORKOUT = auto()
    RECORD = auto()
    CHECK_IN = auto()
    MISSED_SESSION = auto()
    COMPLIANCE_ALERT = auto()
    PROGRAM_ENDING = auto()
    RENEWAL_DUE = auto()
    HEALTH_CHANGE = auto()
    WEEKLY_SUMMARY = auto()
