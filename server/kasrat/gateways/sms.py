import httpx2
from pydantic import SecretStr

from kasrat.gateways.sign_in_code import DeliveryError

SMS_TIMEOUT_SECONDS = 8


class HttpSmsGateway:
    """Posts `{to, code, text}` to the operator's endpoint, which passes it to an SMS provider."""

    def __init__(self, endpoint_url: str, token: SecretStr | None) -> None:
        self.endpoint_url = endpoint_url
        self.headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}

    def send_code(self, recipient: str, code: str) -> None:
        text = f"{code} is your Kasrat code. It is valid for 10 minutes."
        try:
            httpx2.post(
                self.endpoint_url,
                json={"to": recipient, "code": code, "text": text},
                headers=self.headers,
                timeout=SMS_TIMEOUT_SECONDS,
            ).raise_for_status()
        except httpx2.HTTPError as error:
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}") from error
