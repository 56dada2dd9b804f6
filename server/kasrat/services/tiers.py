"""The only code that sets a tier: from a verified receipt, an operator, or an expiry."""

import logging
from datetime import datetime
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from kasrat.access.clients import (
    FREE_CLIENT_LIMIT,
    count_used_slots,
    get_read_only_client_ids,
    require_trainer,
)
from kasrat.access.users import find_user
from kasrat.clock import get_now
from kasrat.domain.enums import Role, Tier, TierStatus
from kasrat.domain.identifiers import parse_identifier
from kasrat.errors import ApiError
from kasrat.gateways.receipts import StoreUnreachableError, VerifiedPurchase
from kasrat.gateways.registry import get_gateways
from kasrat.models.base import db
from kasrat.models.subscription import Subscription
from kasrat.models.user import User
from kasrat.schemas.tiers import TierResponse
from kasrat.services.live_updates import ALL_TOPICS, emit_change

logger = logging.getLogger(__name__)


def get_tier(coach: User) -> TierResponse:
    require_trainer(coach)
    expires_at = select(Subscription.expires_at).where(Subscription.user_id == coach.id)
    return TierResponse(
        tier=coach.tier,
        tier_status=coach.tier_status,
        expires_at=db.session.scalar(expires_at),
        free_client_limit=FREE_CLIENT_LIMIT,
        client_count=count_used_slots(coach),
        read_only_client_count=len(get_read_only_client_ids(coach)),
    )


def redeem_receipt(coach: User, receipt: str) -> TierResponse:
    require_trainer(coach)
    if get_gateways().receipts is None:
        raise ApiError(HTTPStatus.CONFLICT, "purchases_unavailable", "no receipt gateway is set")
    try:
        purchase = find_current_purchase(receipt)
    except StoreUnreachableError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "store_unreachable", "the store did not answer"
        ) from error
    if purchase is None:
        raise ApiError(HTTPStatus.BAD_REQUEST, "receipt_invalid", "receipt is invalid or expired")
    try:
        store_subscription(coach, purchase.expires_at, purchase.subscription_id, receipt)
    except IntegrityError as error:
        db.session.rollback()
        raise ApiError(
            HTTPStatus.CONFLICT, "receipt_in_use", "receipt belongs to another account"
        ) from error
    commit_tier(coach, Tier.PAID, TierStatus.ACTIVE)
    return get_tier(coach)


def find_trainer(identifier_text: str) -> User | None:
    """Raise ValueError unless identifier_text is a mobile number or an e-mail address."""
    user = find_user(parse_identifier(identifier_text))
    return user if user and user.role is Role.TRAINER else None


def grant_paid_tier(coach: User, expires_at: datetime | None) -> None:
    store_subscription(coach, expires_at)
    commit_tier(coach, Tier.PAID, TierStatus.ACTIVE)


def lapse_tier(coach: User) -> None:
    commit_tier(coach, Tier.PAID, TierStatus.LAPSED)


def reset_tier(coach: User) -> None:
    db.session.execute(delete(Subscription).where(Subscription.user_id == coach.id))
    commit_tier(coach, Tier.FREE, TierStatus.ACTIVE)


def lapse_expired_tiers() -> None:
    """Lapse each expired subscription that its store has not renewed."""
    rows = db.session.execute(
        select(User, Subscription)
        .join(Subscription, Subscription.user_id == User.id)
        .where(User.tier_status == TierStatus.ACTIVE, Subscription.expires_at <= get_now())
    ).all()
    for coach, subscription in rows:
        try:
            purchase = find_current_purchase(subscription.receipt)
        except StoreUnreachableError:
            logger.warning(
                "subscription %s stays active: the store is unreachable", subscription.id
            )
            continue
        if purchase:
            subscription.expires_at = purchase.expires_at
            db.session.commit()
        else:
            lapse_tier(coach)


def find_current_purchase(receipt: str | None) -> VerifiedPurchase | None:
    gateway = get_gateways().receipts
    purchase = gateway.verify(receipt) if gateway and receipt else None
    return purchase if purchase and purchase.expires_at > get_now() else None


def store_subscription(
    coach: User,
    expires_at: datetime | None,
    store_subscription_id: str | None = None,
    receipt: str | None = None,
) -> None:
    columns = {
        "expires_at": expires_at,
        "store_subscription_id": store_subscription_id,
        "receipt": receipt,
    }
    db.session.execute(
        insert(Subscription)
        .values(user_id=coach.id, **columns)
        .on_conflict_do_update(index_elements=[Subscription.user_id], set_=columns)
    )


def commit_tier(coach: User, tier: Tier, tier_status: TierStatus) -> None:
    coach.tier = tier
    coach.tier_status = tier_status
    db.session.commit()
    emit_change(coach.id, ALL_TOPICS)
