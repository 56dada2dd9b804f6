from celery import shared_task

from kasrat.services import auth_tokens, sign_in_codes


@shared_task(name="delete_expired_credentials")
def delete_expired_credentials() -> None:
    sign_in_codes.delete_expired_codes()
    auth_tokens.delete_idle_tokens()
