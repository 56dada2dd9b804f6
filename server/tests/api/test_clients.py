import re
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus, Role, Tier
from kasrat.models.base import db
from kasrat.models.user import User
from tests.support.api_client import run_concurrently
from tests.support.coaching_factories import (
    NEW_CLIENT_BODY,
    create_invite,
    create_invited_client,
    get_past_date,
)
from tests.support.factories import create_client, create_coach, create_managed_client


def create_coach_with_clients(client_count, **columns):
    coach = create_coach(**columns)
    return coach, [create_client(coach) for _ in range(client_count)]


def test_new_client_is_invited_with_a_code(api):
    response = api.as_user(create_coach()).post("/clients", NEW_CLIENT_BODY)

    client = response.json
    assert (response.status_code, client["status"], client["userId"]) == (201, "invited", None)
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", client["inviteCode"])
    assert client["invite"]["url"].endswith(f"/invite/{client['inviteCode']}")


def test_fourth_client_of_a_free_coach_is_refused(api):
    coach, _ = create_coach_with_clients(1)
    create_invited_client(coach)
    create_managed_client(coach)
    coach_api = api.as_user(coach)

    response = coach_api.post("/clients", NEW_CLIENT_BODY)

    assert (response.status_code, response.json["code"]) == (403, "client_limit_reached")
    assert len(coach_api.get("/clients").json["items"]) == 3


def test_demo_and_archived_clients_take_no_slot(api):
    coach, _ = create_coach_with_clients(2)
    create_managed_client(coach, is_demo=True)
    create_client(coach, status=ClientStatus.ARCHIVED, archived_at=get_now())

    assert api.as_user(coach).post("/clients", NEW_CLIENT_BODY).status_code == 201


def test_paid_coach_has_no_limit(api):
    coach, _ = create_coach_with_clients(3, tier=Tier.PAID)

    assert api.as_user(coach).post("/clients", NEW_CLIENT_BODY).status_code == 201


def test_ten_concurrent_additions_leave_a_free_coach_with_three_clients(api):
    coach_api = api.as_user(create_coach_with_clients(2)[0])

    responses = run_concurrently([partial(coach_api.post, "/clients", NEW_CLIENT_BODY)] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [403] * 9
    assert len(coach_api.get("/clients").json["items"]) == 3


def test_retry_that_took_the_last_slot_returns_the_same_client(api):
    coach_api = api.as_user(create_coach_with_clients(2)[0])
    body = NEW_CLIENT_BODY | {"id": str(uuid4())}

    first, second = coach_api.post("/clients", body), coach_api.post("/clients", body)

    assert (second.status_code, second.json) == (201, first.json)


def test_adding_with_another_coachs_client_id_reveals_nothing(api):
    body = NEW_CLIENT_BODY | {"id": str(create_client().id)}

    assert api.as_user(create_coach()).post("/clients", body).status_code == 404


@pytest.mark.parametrize("name", ["   ", "x" * 101])
def test_blank_or_long_name_is_refused(api, name):
    response = api.as_user(create_coach()).post("/clients", NEW_CLIENT_BODY | {"name": name})

    assert (response.status_code, list(response.json["fields"])) == (422, ["name"])


def test_archiving_makes_the_athlete_a_lifter(api):
    client = create_client()

    response = api.as_user(client.coach).post(f"/clients/{client.id}/archive")

    assert (response.json["status"], client.user.role) == ("archived", Role.LIFTER)


def test_unarchiving_restores_the_link(api):
    client = create_client()
    coach_api = api.as_user(client.coach)
    coach_api.post(f"/clients/{client.id}/archive")

    response = coach_api.post(f"/clients/{client.id}/unarchive")

    assert (response.json["status"], client.user.role) == ("active", Role.CLIENT)


def test_unarchiving_an_invited_client_issues_a_new_code(api):
    client = create_invited_client()
    old_code = create_invite(client).code
    coach_api = api.as_user(client.coach)
    coach_api.post(f"/clients/{client.id}/archive")

    response = coach_api.post(f"/clients/{client.id}/unarchive")

    assert response.json["status"] == "invited"
    assert response.json["inviteCode"] not in (None, old_code)


def test_limit_applies_to_concurrent_unarchiving(api):
    coach, _ = create_coach_with_clients(2)
    archived = [
        create_client(coach, status=ClientStatus.ARCHIVED, archived_at=get_now()) for _ in range(3)
    ]
    coach_api = api.as_user(coach)

    responses = run_concurrently(
        [partial(coach_api.post, f"/clients/{client.id}/unarchive") for client in archived]
    )

    assert sorted(response.status_code for response in responses) == [200, 403, 403]


def test_renewal_date_sets_the_renewal_status(api):
    client = create_client()
    body = {"renewalDate": (get_past_date(0) + timedelta(days=4)).isoformat()}

    response = api.as_user(client.coach).put(f"/clients/{client.id}/renewal", body)

    assert response.json.items() >= (body | {"renewalStatus": "due_soon"}).items()


def test_deleting_the_demo_client_deletes_its_managed_user(api):
    client = create_managed_client(is_demo=True)
    user_id, coach_api = client.user_id, api.as_user(client.coach)

    coach_api.delete(f"/clients/{client.id}")

    assert coach_api.get("/clients").json["items"] == []
    assert db.session.get(User, user_id) is None


def test_real_client_cannot_be_deleted(api):
    client = create_client()

    response = api.as_user(client.coach).delete(f"/clients/{client.id}")

    assert (response.status_code, response.json["code"]) == (409, "client_not_deletable")


def test_overdue_renewal_leaves_the_client_writable(api):
    client = create_client(renewal_date=get_past_date(30))

    item = api.as_user(client.coach).get(f"/clients/{client.id}").json

    assert (item["renewalStatus"], item["isReadOnly"]) == ("overdue", False)


def test_archiving_frees_a_slot(api):
    coach, clients = create_coach_with_clients(3)
    coach_api = api.as_user(coach)

    coach_api.post(f"/clients/{clients[0].id}/archive")

    assert coach_api.post("/clients", NEW_CLIENT_BODY).status_code == 201
