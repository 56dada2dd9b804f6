import pytest
from sqlalchemy import select

from kasrat.models.base import Base, db
from kasrat.models.one_rep_max import OneRM
from kasrat.models.user import User
from kasrat.services.history_transfer import MOVED_COLUMNS, UNMOVED_COLUMNS
from tests.support.coaching_factories import (
    ATTESTATION_BODY,
    create_dated_check_in,
    create_invite,
    create_invited_client,
    get_past_instant,
)
from tests.support.factories import (
    build_health_answers,
    build_intake_body,
    create_intake,
    create_managed_client,
)
from tests.support.program_factories import (
    create_published_program,
    create_tested_max,
    get_client_target,
    get_personal_target,
)
from tests.support.session_factories import log_past_session, log_session, start_session


@pytest.fixture
def client(app):
    return create_managed_client(linked_at=get_past_instant(30))


def join_as_client(lifter_api, client):
    response = lifter_api.post("/invites/redeem", {"code": create_invite(client).code})
    assert response.status_code == 200, response.json


def list_sessions(user_api, user):
    return user_api.get(f"/users/{user.id}/sessions").json["items"]


@pytest.mark.parametrize("field", ["adultConfirmed", "consentConfirmed"])
def test_managing_requires_both_attestations(api, field):
    client = create_invited_client()
    body = ATTESTATION_BODY | {field: False}

    response = api.as_user(client.coach).post(f"/clients/{client.id}/manage", body)

    assert (response.status_code, client.status) == (422, "invited")


def test_coach_fills_in_the_intake_of_a_managed_client(api):
    client = create_invited_client()
    coach_api = api.as_user(client.coach)

    managed = coach_api.post(f"/clients/{client.id}/manage", ATTESTATION_BODY).json
    response = coach_api.put(f"/users/{managed['userId']}/intake", build_intake_body())

    assert (managed["status"], managed["isManaged"], response.status_code) == ("active", True, 200)


def test_program_published_to_an_invited_client_replaces_their_own_on_joining(lifter, lifter_api):
    own_program = create_published_program(get_personal_target(lifter))
    client = create_invited_client()
    program = create_published_program(get_client_target(client))

    join_as_client(lifter_api, client)

    assert (own_program.status, program.athlete_id) == ("archived", lifter.id)


def test_history_moves_to_the_account_that_joins(client, coach_api, lifter, lifter_api):
    managed_user_id = client.user_id
    create_intake(client.user, goal="fat_loss")
    create_dated_check_in(client.user, days_ago=2)
    program = create_published_program(get_client_target(client))
    log_session(coach_api, {"weightKg": 40}, userId=str(managed_user_id))

    join_as_client(lifter_api, client)

    assert len(list_sessions(lifter_api, lifter)) == 1
    assert lifter_api.get(f"/users/{lifter.id}/intake").json["goal"] == "fat_loss"
    assert lifter_api.get(f"/programs/{program.id}").json["status"] == "published"


def test_joining_deletes_the_managed_user(client, lifter_api):
    managed_user_id = client.user_id

    join_as_client(lifter_api, client)

    assert db.session.scalar(select(User.id).where(User.id == managed_user_id)) is None


def test_own_intake_wins(client, lifter, lifter_api):
    create_intake(client.user, goal="fat_loss", healthAnswers=build_health_answers(heart=True))
    create_intake(lifter, goal="strength")

    join_as_client(lifter_api, client)

    intake = lifter_api.get(f"/users/{lifter.id}/intake").json
    assert (intake["goal"], intake["healthFlagged"]) == ("strength", False)


def test_own_one_rep_max_wins_and_the_others_move(client, lifter, lifter_api):
    create_tested_max(client.user, 80)
    create_tested_max(client.user, 50, "bench-press")
    create_tested_max(lifter, 100)

    join_as_client(lifter_api, client)

    rows = db.session.execute(select(OneRM.exercise_id, OneRM.kg).filter_by(user_id=lifter.id))
    assert dict(rows.all()) == {"back-squat": 100, "bench-press": 50}


def test_records_span_both_histories(client, coach_api, lifter, lifter_api):
    log_past_session(
        coach_api, client.user, {"weightKg": 80}, started_at=get_past_instant(5).isoformat()
    )
    log_past_session(lifter_api, lifter, {"weightKg": 60})
    join_as_client(lifter_api, client)

    below_best = log_session(lifter_api, {"weightKg": 70})
    above_best = log_session(lifter_api, {"weightKg": 85})

    assert (len(below_best["records"]), len(above_best["records"])) == (0, 1)


def test_own_open_session_stays_open(client, coach_api, lifter_api):
    managed_session = start_session(coach_api, userId=str(client.user_id))
    own_session = start_session(lifter_api)

    join_as_client(lifter_api, client)

    statuses = [
        lifter_api.get(f"/sessions/{session['id']}").json["status"]
        for session in (managed_session, own_session)
    ]
    assert statuses == ["finished", "in_progress"]


@pytest.mark.usefixtures("app")
def test_every_reference_to_a_user_is_moved_or_declared_unmoved():
    columns = {
        f"{table.name}.{foreign_key.parent.name}"
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    }

    assert columns == MOVED_COLUMNS.keys() | UNMOVED_COLUMNS
