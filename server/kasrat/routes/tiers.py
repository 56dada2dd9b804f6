"""The tier's routes, and the operator's `flask tiers` commands."""

from datetime import datetime, time

import click
from flask import Blueprint

from kasrat.domain.recurrence import get_instant
from kasrat.models.user import User
from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.tiers import ReceiptRequest, TierResponse
from kasrat.services import tiers

blueprint = Blueprint("tiers", __name__)


@blueprint.get("/me/tier")
@declare_endpoint()
def get_tier() -> TierResponse:
    return tiers.get_tier(get_current_user())


@blueprint.post("/me/tier/receipts")
@declare_endpoint()
def redeem_receipt(json: ReceiptRequest) -> TierResponse:
    return tiers.redeem_receipt(get_current_user(), json.receipt)


def get_trainer(identifier: str) -> User:
    try:
        trainer = tiers.find_trainer(identifier)
    except ValueError as error:
        raise click.ClickException(str(error)) from error
    if trainer is None:
        raise click.ClickException(f"no trainer has the phone or e-mail {identifier}")
    return trainer


@blueprint.cli.command("grant")
@click.argument("identifier")
@click.option("--until", type=click.DateTime(["%Y-%m-%d"]), help="The last paid date.")
def grant_paid_tier(identifier: str, until: datetime | None) -> None:
    """Give the paid tier to the trainer with this phone or e-mail."""
    trainer = get_trainer(identifier)
    expires_at = get_instant(until.date(), time.max, trainer.time_zone) if until else None
    tiers.grant_paid_tier(trainer, expires_at)
    click.echo(f"{identifier}: paid, expires at {expires_at or 'no date'}")


@blueprint.cli.command("lapse")
@click.argument("identifier")
def lapse_tier(identifier: str) -> None:
    """Lapse the trainer's paid tier. Clients beyond the free limit become read-only."""
    tiers.lapse_tier(get_trainer(identifier))
    click.echo(f"{identifier}: lapsed")


@blueprint.cli.command("reset")
@click.argument("identifier")
def reset_tier(identifier: str) -> None:
    """Return the trainer to the free tier."""
    tiers.reset_tier(get_trainer(identifier))
    click.echo(f"{identifier}: free")
