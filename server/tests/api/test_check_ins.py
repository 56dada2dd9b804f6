from datetime import date, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from tests.support.check_in_factories import create_check_in, create_photo, get_photo_path
from tests.support.factories import (
    build_intake_body,
    create_client,
    create_intake,
    create_lifter,
    create_managed_client,
)

BODY = {"date": "2026-01-11", "weightKg": 63.2}
TAPE = {"waistCm": 76, "neckCm": 33, "hipCm": 100}


def list_check_ins(api, viewer, athlete, **query):
    return api.as_user(viewer).get(f"/users/{athlete.id}/checkins", query_string=query).json


def list_event_values():
    return db.session.scalars(select(ActivityEvent.values)).all()


def test_check_in_gets_a_body_fat_estimate(api):
    athlete = create_lifter()
    create_intake(athlete, sex="female", heightCm=165)

    response = api.as_user(athlete).post("/checkins", BODY | TAPE)

    assert (response.status_code, response.json["bodyFatPct"]) == (201, 29.9)


def test_check_in_saves_without_an_intake(api):
    response = api.as_user(create_lifter()).post("/checkins", BODY | TAPE)

    assert (response.status_code, response.json["bodyFatPct"]) == (201, None)


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "Asia/Kolkata", "Pacific/Kiritimati"])
def test_date_is_the_same_in_every_time_zone(api, time_zone):
    client = create_client(user=create_lifter(time_zone=time_zone))
    api.as_user(client.user).post("/checkins", BODY)

    assert list_check_ins(api, client.coach, client.user)["items"][0]["date"] == "2026-01-11"


def test_future_date_is_refused_and_stores_nothing(api):
    athlete = create_lifter()

    response = api.as_user(athlete).post("/checkins", BODY | {"date": "2099-01-01"})

    assert response.json["code"] == "check_in_in_future"
    assert list_check_ins(api, athlete, athlete)["items"] == []


def test_retry_with_the_same_id_keeps_one_check_in_and_one_event(api):
    client = create_client()
    body = BODY | {"id": str(uuid4())}

    for _ in range(2):
        api.as_user(client.user).post("/checkins", body)

    assert len(list_check_ins(api, client.user, client.user)["items"]) == 1
    assert len(list_event_values()) == 1


def test_id_of_another_users_check_in_is_not_found(api):
    check_in = create_check_in(create_lifter())

    response = api.as_user(create_lifter()).post("/checkins", BODY | {"id": str(check_in.id)})

    assert response.status_code == 404


def test_feed_event_follows_an_edit(api):
    client = create_client()
    create_check_in(client.user, date=date(2026, 1, 4), weight_kg=64)
    athlete_api = api.as_user(client.user)
    check_in_id = athlete_api.post("/checkins", BODY).json["id"]

    athlete_api.put(f"/checkins/{check_in_id}", BODY | {"weightKg": 63.4})

    assert list_event_values() == [{"weightKg": 63.4, "weightChangeKg": -0.6}]


def test_deletion_removes_the_feed_event(api):
    athlete_api = api.as_user(create_client().user)
    check_in_id = athlete_api.post("/checkins", BODY).json["id"]

    athlete_api.delete(f"/checkins/{check_in_id}")

    assert list_event_values() == []


@pytest.mark.parametrize(
    ("create", "expected_status"), [(create_managed_client, 201), (create_client, 403)]
)
def test_coach_checks_in_only_for_a_managed_client(api, create, expected_status):
    client = create()

    response = api.as_user(client.coach).post("/checkins", BODY | {"userId": str(client.user_id)})

    assert response.status_code == expected_status


def test_history_is_paged_newest_first(api):
    athlete = create_lifter()
    for day in range(1, 13):
        create_check_in(athlete, date=date(2026, 1, day))

    cursor = list_check_ins(api, athlete, athlete)["nextCursor"]
    last_page = list_check_ins(api, athlete, athlete, cursor=cursor)

    assert [item["date"] for item in last_page["items"]] == ["2026-01-02", "2026-01-01"]
    assert last_page["nextCursor"] is None


def test_coach_sees_measurements_but_no_note_or_photo_from_before_the_link(api):
    athlete = create_lifter()
    photo = create_photo(create_check_in(athlete, note="Private"))
    client = create_client(user=athlete)

    (item,) = list_check_ins(api, client.coach, athlete)["items"]

    assert (item["weightKg"], item["note"], item["photoUrls"]) == (63.2, "", [])
    assert api.as_user(client.coach).get(get_photo_path(photo)).status_code == 404
    assert api.as_user(client.coach).get(f"/users/{athlete.id}/photos").json["items"] == []


def test_coach_sees_note_and_photo_from_after_the_link(api):
    client = create_client()
    create_photo(create_check_in(client.user, note="Slept well"))

    (item,) = list_check_ins(api, client.coach, client.user)["items"]

    assert item["note"] == "Slept well"
    assert api.as_user(client.coach).get(item["photoUrls"][0]).mimetype == "image/jpeg"


def test_former_coach_gets_no_new_check_in_and_no_photo(api):
    client = create_client(linked_at=get_now() - timedelta(days=30))
    photo = create_photo(create_check_in(client.user))
    client.status, client.archived_at = ClientStatus.ARCHIVED, get_now()
    later_check_in = create_check_in(client.user, date=date(2026, 1, 18))

    items = list_check_ins(api, client.coach, client.user)["items"]

    assert [(item["date"], item["photoUrls"]) for item in items] == [("2026-01-11", [])]
    assert api.as_user(client.coach).get(get_photo_path(photo)).status_code == 404
    assert api.as_user(client.coach).get(f"/checkins/{later_check_in.id}").status_code == 404


def test_body_fat_follows_a_later_intake(lifter, lifter_api):
    check_in_id = lifter_api.post("/checkins", BODY | TAPE).json["id"]

    lifter_api.put(f"/users/{lifter.id}/intake", build_intake_body(sex="female", heightCm=165))

    assert lifter_api.get(f"/checkins/{check_in_id}").json["bodyFatPct"] == 29.9
