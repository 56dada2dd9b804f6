"""The external systems that an entry point hands to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from kasrat.gateways.draft_model import DraftModelGateway
from kasrat.gateways.push import PushGateway
from kasrat.gateways.receipts import ReceiptGateway
from kasrat.gateways.sign_in_code import SignInCodeGateway


@dataclass
class Gateways:
    """A gateway is None when its system is not configured."""

    email: SignInCodeGateway
    sms: SignInCodeGateway | None
    push: PushGateway
    receipts: ReceiptGateway | None
    draft_model: DraftModelGateway | None


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
