"""Runs each write of the access table as the coach of a read-only client."""

from datetime import timedelta

import pytest

from kasrat.domain.enums import Tier, TierStatus
from tests.access.test_route_access import ROWS
from tests.support.factories import create_client, create_managed_client
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.program_factories import create_draft, get_personal_target
from tests.support.session_factories import (
    build_set,
    log_session,
    start_session,
    upload_sets,
)

UNRESTRICTED_WRITES = {
    # A coach can always free a slot.
    "POST /clients/<uuid:client_id>/archive",
    # Only the demo client can be deleted, and it is outside the limit.
    "DELETE /clients/<uuid:client_id>",
    # The client limit refuses this one.
    "POST /clients/<uuid:client_id>/unarchive",
    # These change the coach's own data.
    "PUT /foods/<uuid:food_id>",
    "DELETE /foods/<uuid:food_id>",
    "DELETE /clients/<uuid:client_id>/draft-notice",
    "POST /programs/<uuid:program_id>/copy",
}
CLIENT_WRITE_ROWS = [
    row
    for row in ROWS
    if row.method != "GET"
    and row.other_coach_status == 404
    and f"{row.method} {row.rule}" not in UNRESTRICTED_WRITES
]


def make_read_only(client):
    for _ in range(3):
        create_client(client.coach, created_at=client.created_at - timedelta(days=1))
    client.coach.tier, client.coach.tier_status = Tier.PAID, TierStatus.LAPSED


@pytest.mark.parametrize("row", CLIENT_WRITE_ROWS, ids=lambda row: f"{row.method} {row.rule}")
def test_coach_write_is_refused(api, row):
    client = create_client()
    call = row.arrange(client)
    # A coach may write the most for a managed client.
    if client.user:
        client.user.email = None
    make_read_only(client)

    response = row.send_call(api.as_user(client.coach), call)

    # A resource of the athlete alone is hidden from every coach.
    expected_codes = {"client_read_only"} | ({"not_found"} if row.owner == "user" else set())
    assert (response.json or {}).get("code") in expected_codes, response.status_code


def test_coach_cannot_log_sets(api):
    client = create_managed_client()
    coach_api = api.as_user(client.coach)
    session = start_session(coach_api, userId=str(client.user_id))
    make_read_only(client)

    results = upload_sets(coach_api, build_set(session["id"]))

    assert [result["status"] for result in results] == ["rejected"]


def test_coach_cannot_copy_a_program_to_the_client(api):
    client = create_client()
    program = create_draft(get_personal_target(client.coach))
    make_read_only(client)

    response = api.as_user(client.coach).post(
        f"/programs/{program.id}/copy", {"clientId": str(client.id)}
    )

    assert response.json["code"] == "client_read_only"


def test_coach_can_archive(api):
    client = create_client()
    make_read_only(client)

    assert api.as_user(client.coach).post(f"/clients/{client.id}/archive").status_code == 200


def test_client_keeps_their_plan_and_logging(api):
    client = create_client()
    workout = create_planned_workout(client.user)
    make_read_only(client)

    summary = log_session(api.as_user(client.user), {}, programDayRef=str(workout.id))

    assert summary["workingSetCount"] == 1
