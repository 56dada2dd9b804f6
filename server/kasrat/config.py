"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Fields without a default are required: production refuses to start without them."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    database_url: str
    redis_url: str
    public_base_url: Annotated[str, Field(pattern=r"^https?://")]

    # Prefixes the Socket.IO channel, Celery queue and limiter keys, so deployments can share Redis.
    redis_namespace: str = "kasrat"
    trusted_proxy_count: int = 0
    sign_in_rate_limit: str = "60/minute"

    sms_endpoint_url: str | None = None
    sms_endpoint_token: SecretStr | None = None

    draft_model_base_url: str | None = None
    draft_model_name: str | None = None
    draft_model_api_key: SecretStr | None = None

    android_package: str = "app.kasrat.mobile"
    android_certificate_sha256: str | None = None
    ios_app_id: str | None = None
    app_store_url: str | None = None
    support_email: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg2_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg2")
        return url.render_as_string(hide_password=False)

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, public_base_url: str) -> str:
        return public_base_url.rstrip("/")


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", hide_input_in_errors=True, env_ignore_empty=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    timeout_seconds: float = 8


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
