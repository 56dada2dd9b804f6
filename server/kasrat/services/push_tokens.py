from kasrat.gateways.push import DeviceToken
from kasrat.gateways.registry import get_gateways
from kasrat.models.user import User
from kasrat.schemas.push import PushTokenRequest


def register_push_token(user: User, request: PushTokenRequest) -> None:
    get_gateways().push.register(DeviceToken(user.id, request.platform, request.value))
