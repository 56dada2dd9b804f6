import os
import socket

import psutil
from pydantic import SecretStr
from sqlalchemy import make_url

from kasrat.config import Settings

DEFAULT_DATABASE_URL = "postgresql:///kasrat_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
DEFAULT_PORT = 8000


def get_port() -> int:
    return int(os.environ.get("PORT", DEFAULT_PORT))


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_dev_settings(database_url: str) -> Settings:
    default_base_url = f"http://{find_local_network_address()}:{get_port()}"
    return Settings(
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        public_base_url=os.environ.get("PUBLIC_BASE_URL", default_base_url),
        redis_namespace=str(make_url(database_url).database),
        sign_in_rate_limit="10000/minute",
    )


def find_local_network_address() -> str:
    """Return this computer's IPv4 address, so that a phone can open invite links."""
    addresses = (
        interface_address.address
        for interface_addresses in psutil.net_if_addrs().values()
        for interface_address in interface_addresses
        if interface_address.family == socket.AF_INET
    )
    return next((address for address in addresses if not address.startswith("127.")), "localhost")
