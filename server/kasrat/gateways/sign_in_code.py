from typing import Protocol


class DeliveryError(Exception):
    """The mail server or SMS endpoint did not accept the message."""


class SignInCodeGateway(Protocol):
    def send_code(self, recipient: str, code: str) -> None:
        """Deliver code to an e-mail address or E.164 number, or raise DeliveryError."""
