import logging
from dataclasses import dataclass, field
from uuid import UUID

from dev.stand_in_draft_model import StandInDraftModel
from dev.stand_in_receipts import StandInReceiptGateway
from kasrat.gateways.push import DeviceToken
from kasrat.gateways.registry import Gateways

logger = logging.getLogger("kasrat.dev")


@dataclass
class RecordingCodeGateway:
    """Logs each sign-in code and keeps the latest one for each recipient."""

    code_by_recipient: dict[str, str] = field(default_factory=dict)

    def send_code(self, recipient: str, code: str) -> None:
        self.code_by_recipient[recipient] = code
        logger.info("sign-in code for %s: %s", recipient, code)


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str


@dataclass
class RecordingPushGateway:
    tokens: list[DeviceToken] = field(default_factory=list)
    sent_pushes: list[SentPush] = field(default_factory=list)

    def register(self, token: DeviceToken) -> None:
        self.tokens.append(token)

    def send(self, user_id: UUID, title: str, body: str) -> None:
        self.sent_pushes.append(SentPush(user_id, title, body))
        logger.info("push to %s: %s", user_id, title)


def create_stand_in_gateways() -> Gateways:
    code_gateway = RecordingCodeGateway()
    return Gateways(
        email=code_gateway,
        sms=code_gateway,
        push=RecordingPushGateway(),
        receipts=StandInReceiptGateway(),
        draft_model=StandInDraftModel(),
    )
