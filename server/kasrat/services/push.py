from uuid import UUID

from kasrat.gateways.registry import get_gateways


def send_push(user_id: UUID, title: str, body: str) -> None:
    """Send a push notification to the user's devices. Call it after the commit."""
    get_gateways().push.send(user_id, title, body)
