"""The health flag, which only the server sets."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kasrat.clock import get_now
from kasrat.domain.health_screen import HEALTH_QUESTION_TEXTS, HealthQuestion
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.intake import HealthRisk, Intake
from kasrat.schemas.intake import HealthQuestionListResponse, HealthQuestionResponse


def list_health_questions() -> HealthQuestionListResponse:
    return HealthQuestionListResponse(
        items=[
            HealthQuestionResponse(id=question, text=text)
            for question, text in HEALTH_QUESTION_TEXTS.items()
        ]
    )


def update_health_risks(
    user_id: UUID, answers: dict[HealthQuestion, bool], is_coach_review_required: bool
) -> bool:
    """Record answers and return whether the user is flagged. The caller commits.

    With is_coach_review_required, a "yes" that changed to "no" flags until the coach clears it.
    """
    risks = db.session.scalars(select(HealthRisk).filter_by(user_id=user_id, cleared_at=None)).all()
    for risk in risks:
        if answers[risk.question_id]:
            risk.withdrawn_at = None
        else:
            risk.withdrawn_at = risk.withdrawn_at or get_now()
            risk.cleared_at = None if is_coach_review_required else get_now()

    recorded_questions = {risk.question_id for risk in risks}
    db.session.add_all(
        HealthRisk(user_id=user_id, question_id=question)
        for question, is_yes in answers.items()
        if is_yes and question not in recorded_questions
    )
    return any(answers.values()) or any(risk.cleared_at is None for risk in risks)


def get_required_intake(user_id: UUID | None) -> Intake:
    """Return the current intake from the database, or refuse with 409 `intake_missing`."""
    intake = db.session.get(Intake, user_id, populate_existing=True) if user_id else None
    if intake is None:
        raise ApiError(HTTPStatus.CONFLICT, "intake_missing", "the client has no intake")
    return intake


def get_unflagged_intake(user_id: UUID | None) -> Intake:
    """Return the intake that a plan may be generated from, or refuse with 409."""
    intake = get_required_intake(user_id)
    if intake.health_flagged:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "health_flagged",
            "automatic generation is refused: refer the client to a qualified professional",
        )
    return intake


def clear_withdrawn_risks(intake: Intake) -> None:
    """Stop each "yes" that has changed to "no" from flagging intake. The caller commits."""
    risks = intake.health_risks
    for risk in risks:
        if risk.withdrawn_at:
            risk.cleared_at = get_now()
    intake.health_flagged = any(risk.cleared_at is None for risk in risks)
    db.session.flush()
    db.session.expire(intake, ["health_risks"])
