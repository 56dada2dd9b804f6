from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class DeviceToken:
    user_id: UUID
    platform: str
    value: str


class PushGateway(Protocol):
    def register(self, token: DeviceToken) -> None: ...

    def send(self, user_id: UUID, title: str, body: str) -> None: ...


class DisabledPushGateway:
    """The production gateway while no push vendor is chosen. Alerts still reach the feed."""

    def register(self, token: DeviceToken) -> None:
        pass

    def send(self, user_id: UUID, title: str, body: str) -> None:
        pass
