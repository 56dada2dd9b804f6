import pytest


@pytest.fixture
def store_settings(app, monkeypatch):
    settings = app.extensions["settings"].model_copy(
        update={
            "android_certificate_sha256": "AB:CD",
            "ios_app_id": "TEAM123456.app.kasrat.mobile",
            "app_store_url": "https://apps.example.com/kasrat",
        }
    )
    monkeypatch.setitem(app.extensions, "settings", settings)


def test_page_carries_the_code_to_the_app_and_to_google_play(api):
    html = api.get("/invite/k7qm3x").text

    assert 'href="kasrat://invite/K7QM3X"' in html
    assert "id=app.kasrat.mobile&amp;referrer=invite%3DK7QM3X" in html


@pytest.mark.usefixtures("store_settings")
def test_page_links_to_the_configured_app_store_listing(api):
    assert 'href="https://apps.example.com/kasrat"' in api.get("/invite/K7QM3X").text


@pytest.mark.parametrize("code", ["K7QM3", "K7QM30", "<b>K7Q"])
def test_malformed_code_is_not_echoed(api, code):
    response = api.get(f"/invite/{code}")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text
    assert code not in response.text


@pytest.mark.usefixtures("store_settings")
def test_asset_links_name_the_android_package_and_certificate(api):
    [statement] = api.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.kasrat.mobile",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


@pytest.mark.usefixtures("store_settings")
def test_site_association_claims_only_invite_links(api):
    association = api.get("/.well-known/apple-app-site-association").json

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.kasrat.mobile"], "components": [{"/": "/invite/*"}]}
    ]
