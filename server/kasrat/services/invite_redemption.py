"""The athlete's side of an invite: previewing a code and redeeming it."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import NoReturn

from sqlalchemy import delete, func, select

from kasrat.access.clients import find_active_client
from kasrat.access.users import lock_user
from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.domain.codes import normalize_code
from kasrat.domain.enums import ClientStatus, Role
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.client import Client
from kasrat.models.invite import Invite, InviteFailure, InviteStatus
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.invites import CoachLinkChangeResponse, InvitePreviewResponse
from kasrat.schemas.users import UserResponse
from kasrat.services.activity import record_activity
from kasrat.services.client_links import emit_link_change, start_link, withdraw_consent
from kasrat.services.coach_link import build_coach_response
from kasrat.services.history_transfer import transfer_history
from kasrat.services.program_assignment import assign_client_programs
from kasrat.services.streaks import lower_current_week_target

MAX_FAILURE_COUNT = 5
FAILURE_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class HistoryCounts:
    workout_count: int
    check_in_count: int

    @property
    def is_empty(self) -> bool:
        return self.workout_count == 0 and self.check_in_count == 0


def preview_invite(athlete: User, code: str) -> InvitePreviewResponse:
    invite, client = lock_redeemable_invite(athlete, code)
    is_pending = invite.status is InviteStatus.PENDING
    current_client = find_active_client(athlete.id) if is_pending else None
    history = count_history(athlete)
    has_intake = athlete.intake_completed_at is not None
    is_new_account = history.is_empty and not has_intake and athlete.role is Role.LIFTER
    return InvitePreviewResponse(
        coach_name=client.coach.display_name,
        current_coach_name=current_client.coach.display_name if current_client else None,
        is_confirmation_required=is_pending and not is_new_account,
        has_managed_history=is_pending and client.user_id is not None,
        has_intake=has_intake,
        workout_count=history.workout_count,
        check_in_count=history.check_in_count,
    )


def redeem_invite(athlete: User, code: str) -> CoachLinkChangeResponse:
    """Link athlete to the code's client record, replacing any coach that they have."""
    invite, client = lock_redeemable_invite(athlete, code)
    changed_clients = []
    if invite.status is InviteStatus.PENDING:
        invite.status = InviteStatus.REDEEMED
        changed_clients = [*withdraw_consent(athlete, get_now()), client]
        link_account(client, athlete)
        record_activity(client, ActivityType.JOINED, {})
    db.session.commit()
    for changed_client in changed_clients:
        emit_link_change(changed_client)
    return CoachLinkChangeResponse(
        coach=build_coach_response(client), user=UserResponse.model_validate(athlete)
    )


def link_account(client: Client, athlete: User) -> None:
    managed_user = client.user
    # The link time hides earlier notes and photos. With none to hide, the managed link continues.
    kept_linked_at = client.linked_at if count_history(athlete).is_empty else None
    start_link(client, athlete, kept_linked_at or get_now())
    assign_client_programs(client, athlete)
    if managed_user:
        transfer_history(managed_user, athlete)
    lower_current_week_target(athlete)


def lock_redeemable_invite(athlete: User, code_text: str) -> tuple[Invite, Client]:
    """Return a pending invite, or the one by which athlete is linked now, so a retry succeeds."""
    # The lock makes concurrent guesses of one user count one after another.
    lock_user(athlete)
    require_remaining_attempts(athlete)
    code = normalize_code(code_text)
    client = db.session.scalar(
        select(Client)
        .join(Invite)
        .where(Invite.code == code)
        .with_for_update(of=Client, key_share=True)
    )
    # Every change to an invite holds its client's lock, so this later read is current.
    invite = db.session.get(Invite, code)
    if client is None or invite is None:
        reject_code(athlete)
    if client.coach_id == athlete.id:
        raise ApiError(HTTPStatus.CONFLICT, "own_invite", "a coach cannot redeem their own code")

    is_valid = invite.status is InviteStatus.PENDING and invite.expires_at > get_now()
    is_retry = invite.status is InviteStatus.REDEEMED and client.user_id == athlete.id
    if client.status is ClientStatus.ARCHIVED or not (is_valid or is_retry):
        reject_code(athlete)
    return invite, client


def require_remaining_attempts(athlete: User) -> None:
    failure_count = db.session.execute(
        select(func.count()).where(
            InviteFailure.user_id == athlete.id,
            InviteFailure.created_at > get_now() - FAILURE_WINDOW,
        )
    ).scalar_one()
    if failure_count >= MAX_FAILURE_COUNT:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "too_many_invite_attempts",
            f"at most {MAX_FAILURE_COUNT} invalid invite codes are allowed in an hour",
        )


def reject_code(athlete: User) -> NoReturn:
    """Count the failure, and answer alike for unknown, used, expired and revoked codes."""
    db.session.execute(
        delete(InviteFailure).where(
            InviteFailure.user_id == athlete.id,
            InviteFailure.created_at <= get_now() - FAILURE_WINDOW,
        )
    )
    db.session.add(InviteFailure(user_id=athlete.id))
    db.session.commit()
    raise ApiError(HTTPStatus.GONE, "invite_invalid", "the invite code is not valid")


def count_history(athlete: User) -> HistoryCounts:
    workout_count, check_in_count = db.session.execute(
        select(
            select(func.count()).where(WorkoutSession.user_id == athlete.id).scalar_subquery(),
            select(func.count()).where(CheckIn.user_id == athlete.id).scalar_subquery(),
        )
    ).one()
    return HistoryCounts(workout_count, check_in_count)
