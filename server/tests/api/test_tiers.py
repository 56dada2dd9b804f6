from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from kasrat.clock import get_now
from kasrat.domain.enums import Tier, TierStatus
from kasrat.gateways.receipts import StoreUnreachableError, VerifiedPurchase
from kasrat.models.base import db
from kasrat.models.subscription import Subscription
from kasrat.services.tiers import lapse_expired_tiers
from tests.support.factories import create_client, create_coach, save_row

RECEIPT = {"receipt": "stand-in:monthly:subscription-1"}


class ExpiredReceiptGateway:
    def verify(self, receipt):
        return VerifiedPurchase("subscription-1", get_now() - timedelta(days=1))


class UnreachableReceiptGateway:
    def verify(self, receipt):
        raise StoreUnreachableError


def create_expired_coach(receipt):
    coach = create_coach(tier=Tier.PAID)
    save_row(Subscription(user_id=coach.id, receipt=receipt, expires_at=get_now()))
    return coach


@pytest.fixture
def run_command(app):
    def run_tiers_command(*arguments):
        result = app.test_cli_runner().invoke(args=["tiers", *arguments])
        db.session.expire_all()
        return result

    return run_tiers_command


def test_tier_counts_clients_without_the_demo_client(api):
    coach = create_coach(tier=Tier.PAID, tier_status=TierStatus.LAPSED)
    for is_demo in [True, False, False, False, False, False]:
        create_client(coach, is_demo=is_demo)

    tier = api.as_user(coach).get("/me/tier").json

    assert (tier["clientCount"], tier["readOnlyClientCount"]) == (5, 2)


def test_verified_receipt_restores_a_lapsed_tier(api):
    coach = create_coach(tier=Tier.PAID, tier_status=TierStatus.LAPSED)

    tier = api.as_user(coach).post("/me/tier/receipts", RECEIPT).json

    assert (tier["tier"], tier["tierStatus"]) == ("paid", "active")


def test_same_account_can_send_a_receipt_again(api):
    coach_api = api.as_user(create_coach())
    coach_api.post("/me/tier/receipts", RECEIPT)

    assert coach_api.post("/me/tier/receipts", RECEIPT).status_code == 200


def test_receipt_of_another_account_is_refused(api):
    api.as_user(create_coach()).post("/me/tier/receipts", RECEIPT)
    coach = create_coach()

    response = api.as_user(coach).post("/me/tier/receipts", RECEIPT)

    assert (response.json["code"], coach.tier) == ("receipt_in_use", Tier.FREE)


def test_receipt_that_the_store_rejects_is_refused(api):
    response = api.as_user(create_coach()).post("/me/tier/receipts", {"receipt": "unknown"})

    assert response.json["code"] == "receipt_invalid"


@pytest.mark.parametrize(
    ("gateway", "expected_code"),
    [
        (None, "purchases_unavailable"),
        (ExpiredReceiptGateway(), "receipt_invalid"),
        (UnreachableReceiptGateway(), "store_unreachable"),
    ],
)
def test_unverified_receipt_leaves_the_tier_free(api, gateways, gateway, expected_code):
    gateways.receipts = gateway
    coach = create_coach()

    response = api.as_user(coach).post("/me/tier/receipts", RECEIPT)

    assert (response.json["code"], coach.tier) == (expected_code, Tier.FREE)


def test_user_cannot_set_their_own_tier(api):
    assert api.as_user(create_coach()).patch("/me", {"tier": "paid"}).status_code == 422


@pytest.mark.parametrize(
    ("receipt", "expected_status"),
    [(None, TierStatus.LAPSED), ("revoked", TierStatus.LAPSED), (RECEIPT["receipt"], "active")],
    ids=["operator's grant", "not renewed", "renewed"],
)
def test_expired_subscription_lapses_unless_renewed(app, receipt, expected_status):
    coach = create_expired_coach(receipt)

    lapse_expired_tiers()

    assert coach.tier_status == expected_status


def test_expired_subscription_stays_active_while_the_store_is_unreachable(gateways):
    gateways.receipts = UnreachableReceiptGateway()
    coach = create_expired_coach(RECEIPT["receipt"])

    lapse_expired_tiers()

    assert coach.tier_status is TierStatus.ACTIVE


def test_operator_grants_the_paid_tier_through_a_local_date(run_command):
    coach = create_coach(phone="+919876543210")

    run_command("grant", "98765 43210", "--until", "2030-03-31")

    assert coach.tier is Tier.PAID
    assert db.session.scalar(select(Subscription.expires_at)) == datetime(
        2030, 3, 31, 18, 29, 59, 999999, tzinfo=UTC
    )


@pytest.mark.parametrize(
    ("command", "expected"), [("lapse", ("paid", "lapsed")), ("reset", ("free", "active"))]
)
def test_operator_ends_a_paid_tier(run_command, command, expected):
    coach = create_coach(tier=Tier.PAID)

    run_command(command, coach.email)

    assert (coach.tier, coach.tier_status) == expected


@pytest.mark.parametrize("identifier", ["nobody@example.com", "not an identifier"])
def test_operator_command_fails_for_an_unknown_trainer(run_command, identifier):
    result = run_command("grant", identifier)

    assert (result.exit_code, result.output[:6]) == (1, "Error:")
