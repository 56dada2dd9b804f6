import pytest

from tests.support.api_client import run_concurrently


def become_trainer(user_api):
    return user_api.patch("/me", {"role": "trainer"})


@pytest.fixture
def demo_client(lifter_api):
    become_trainer(lifter_api)
    return lifter_api.get("/clients").json["items"][0]


def test_new_trainer_gets_one_demo_client(lifter_api):
    run_concurrently([lambda: become_trainer(lifter_api)] * 3)

    assert [client["isDemo"] for client in lifter_api.get("/clients").json["items"]] == [True]


def test_demo_client_has_history(lifter_api, demo_client):
    last_values = lifter_api.get(f"/users/{demo_client['userId']}/last-values").json["items"]

    assert len(last_values) == 9


def test_demo_client_raises_no_events(lifter_api, demo_client):
    assert lifter_api.get("/activity").json["items"] == []


def test_deleted_demo_client_does_not_return(lifter_api, demo_client):
    lifter_api.delete(f"/clients/{demo_client['id']}")

    become_trainer(lifter_api)

    assert lifter_api.get("/clients").json["items"] == []
