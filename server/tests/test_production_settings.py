import pytest
from pydantic import ValidationError

from kasrat.config import Settings

ENVIRONMENT = {
    "SECRET_KEY": "s" * 32,
    "DATABASE_URL": "postgresql://localhost/kasrat",
    "REDIS_URL": "redis://localhost",
    "PUBLIC_BASE_URL": "https://kasrat.example.com",
}


@pytest.mark.parametrize("missing_name", ENVIRONMENT)
def test_missing_setting_is_refused_by_name(monkeypatch, missing_name):
    for name, value in (ENVIRONMENT | {missing_name: ""}).items():
        monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=missing_name.lower()):
        Settings()


def test_production_app_has_no_test_login(api):
    assert api.post("/dev/sign-in", {"key": "coach"}).status_code == 404
