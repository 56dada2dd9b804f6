import pytest

from kasrat.app import import_modules
from tests.support.factories import create_client, create_coach, create_lifter

ROWS = [row for module in import_modules("tests.access.rows") for row in module.ROWS]


def test_every_route_has_a_row(app):
    routes = {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint != "static"
    }

    assert routes == {(row.method, row.rule) for row in ROWS}


@pytest.mark.parametrize("caller", ["anonymous", "owner", "other_coach", "other_athlete"])
@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.rule}")
def test_route_returns_the_status_for_its_caller(api, row, caller):
    client = create_client()
    call = row.arrange(client)
    create_caller_api = {
        "anonymous": lambda: api,
        "owner": lambda: api.as_user(getattr(client, row.owner)),
        "other_coach": lambda: api.as_user(create_coach()),
        "other_athlete": lambda: api.as_user(create_lifter()),
    }[caller]

    response = row.send_call(create_caller_api(), call)

    assert response.status_code == getattr(row, f"{caller}_status"), response.data[:300]
