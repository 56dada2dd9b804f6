"""The addresses that carry an invite code, and the files that let the app claim them."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

from kasrat.config import get_settings
from kasrat.domain.codes import CODE_ALPHABET, CODE_LENGTH, normalize_code
from kasrat.errors import NotFoundError

APP_SCHEME = "kasrat"
PLAY_STORE_URL = "https://play.google.com/store/apps/details"


@dataclass(frozen=True)
class InvitePage:
    code: str
    app_url: str
    play_store_url: str
    app_store_url: str | None


def build_invite_url(code: str) -> str:
    return f"{get_settings().public_base_url}/invite/{code}"


def build_invite_page(code_text: str) -> InvitePage | None:
    """Return None for a malformed code.

    The page never reads the database: it would let anonymous callers test codes without a limit.
    """
    code = normalize_code(code_text)
    if len(code) != CODE_LENGTH or not set(code) <= set(CODE_ALPHABET):
        return None
    settings = get_settings()
    play_query = urlencode({"id": settings.android_package, "referrer": f"invite={code}"})
    return InvitePage(
        code=code,
        app_url=f"{APP_SCHEME}://invite/{code}",
        play_store_url=f"{PLAY_STORE_URL}?{play_query}",
        app_store_url=settings.app_store_url,
    )


def build_android_asset_links() -> list[dict[str, Any]]:
    settings = get_settings()
    if settings.android_certificate_sha256 is None:
        raise NotFoundError("assetlinks.json")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": [settings.android_certificate_sha256],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


def build_apple_site_association() -> dict[str, Any]:
    app_id = get_settings().ios_app_id
    if app_id is None:
        raise NotFoundError("apple-app-site-association")
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/invite/*"}]}]}}
