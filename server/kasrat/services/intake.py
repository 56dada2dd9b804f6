from http import HTTPStatus
from uuid import UUID

from kasrat.access.athletes import get_athlete_access, get_personal_data_write_access
from kasrat.access.clients import find_active_client
from kasrat.access.users import lock_user
from kasrat.clock import get_now, get_today
from kasrat.domain.activity import ActivityType
from kasrat.domain.dates import ADULT_AGE_YEARS, calculate_age
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.intake import Intake
from kasrat.models.user import User
from kasrat.schemas.intake import IntakeRequest, IntakeResponse
from kasrat.services.activity import record_activity
from kasrat.services.check_ins import recalculate_body_fat
from kasrat.services.health_screen import update_health_risks
from kasrat.services.jobs import enqueue_job
from kasrat.services.live_updates import emit_athlete_change
from kasrat.services.streaks import lower_current_week_target


def get_intake(viewer: User, user_id: UUID) -> IntakeResponse:
    return IntakeResponse.model_validate(load_intake(get_athlete_access(viewer, user_id).athlete))


def save_intake(viewer: User, user_id: UUID, request: IntakeRequest) -> IntakeResponse:
    athlete = get_personal_data_write_access(viewer, user_id).athlete
    is_first_intake = athlete.intake_completed_at is None
    client = find_active_client(athlete.id)
    intake = store_intake(
        athlete, request, is_coach_review_required=bool(client) and viewer is athlete
    )
    recalculate_body_fat(intake)
    lower_current_week_target(athlete)
    if client and is_first_intake:
        record_activity(client, ActivityType.INTAKE, {"isFlagged": intake.health_flagged})
    db.session.commit()

    emit_intake_change(athlete.id)
    if client:
        enqueue_job("recheck_health", str(athlete.id))
    return IntakeResponse.model_validate(intake)


def store_intake(
    athlete: User, request: IntakeRequest, *, is_coach_review_required: bool
) -> Intake:
    """Create or replace the athlete's intake. The caller commits."""
    if calculate_age(request.birth_date, get_today(athlete.time_zone)) < ADULT_AGE_YEARS:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "under_18",
            f"birthDate must be at least {ADULT_AGE_YEARS} years ago",
        )
    # The lock keeps two concurrent saves from recording one risk twice.
    lock_user(athlete)
    athlete.birth_date = request.birth_date
    athlete.intake_completed_at = athlete.intake_completed_at or get_now()
    is_flagged = update_health_risks(athlete.id, request.health_answers, is_coach_review_required)
    answers = request.model_dump(by_alias=False, exclude={"birth_date"})
    return db.session.merge(
        Intake(user_id=athlete.id, health_flagged=is_flagged, updated_at=get_now(), **answers)
    )


def set_ai_consent(viewer: User, user_id: UUID, ai_consent: bool) -> IntakeResponse:
    intake = load_intake(get_personal_data_write_access(viewer, user_id).athlete)
    intake.ai_consent = ai_consent
    db.session.commit()
    emit_intake_change(intake.user_id)
    return IntakeResponse.model_validate(intake)


def load_intake(athlete: User) -> Intake:
    intake = db.session.get(Intake, athlete.id)
    if intake is None:
        raise NotFoundError("intake")
    return intake


def emit_intake_change(athlete_id: UUID) -> None:
    """An intake also decides body fat, food conflicts and whether a draft is allowed."""
    emit_athlete_change(
        athlete_id,
        ["diet", "checkIns", "progress"],
        coach_topics=["intake", "clients", "activity", "drafts"],
    )
