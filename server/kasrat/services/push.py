from uuid import UUID

from kasrat.gateways.push import DeviceToken
from kasrat.gateways.registry import get_gateways
from kasrat.models.user import User
from kasrat.schemas.push import PushTokenRequest


def send_push(user_id: UUID, title: str, body: str) -> None:
    """Send a push notification to the user's devices. Call it after the commit."""
    get_gateways().push.send(user_id, title, body)


def register_push_token(user: User, request: PushTokenRequest) -> None:
    get_gateways().push.register(DeviceToken(user.id, request.platform, request.value))
