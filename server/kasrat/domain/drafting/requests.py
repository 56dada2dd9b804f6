"""States and limits of a coach's requests for a draft."""

from datetime import timedelta
from enum import StrEnum, auto

DAILY_DRAFT_QUOTA = 30
QUOTA_WINDOW = timedelta(hours=24)
# A request that is still pending after this time lost its worker, and counts as failed.
PENDING_EXPIRY = timedelta(seconds=50)


class DraftRequestStatus(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    FAILED = auto()


class DraftRefusal(StrEnum):
    """Why a client cannot get a draft now. Each value is also the error code."""

    INTAKE_MISSING = auto()
    HEALTH_FLAGGED = auto()
    AI_CONSENT_MISSING = auto()
    DRAFT_MODEL_UNCONFIGURED = auto()
    DRAFT_QUOTA_REACHED = auto()
