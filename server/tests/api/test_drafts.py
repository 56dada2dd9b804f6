from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from kasrat.clock import get_now
from kasrat.domain.drafting.requests import DraftRequestStatus
from kasrat.domain.enums import Tier
from kasrat.models.base import db
from kasrat.models.draft import DraftRequest
from kasrat.models.program import Program
from tests.support.api_client import run_concurrently
from tests.support.draft_factories import (
    ScriptedDraftModel,
    build_reply,
    build_row,
    post_draft,
)
from tests.support.factories import (
    build_health_answers,
    build_intake_body,
    create_client,
    create_client_with_intake,
    create_coach,
    create_intake,
    save_row,
)

FLAGGED_ANSWERS = build_health_answers(chest_pain=True)


@pytest.fixture
def model(gateways):
    gateways.draft_model = ScriptedDraftModel()
    return gateways.draft_model


@pytest.fixture
def client(model):
    return create_client_with_intake()


def count_programs():
    return db.session.scalar(select(func.count()).select_from(Program))


def get_status(coach_api, client):
    return coach_api.get(f"/clients/{client.id}/draft-status").json


def get_refusal(response):
    return response.status_code, response.json["code"]


def create_request(client, status=DraftRequestStatus.PENDING):
    return save_row(
        DraftRequest(
            coach_id=client.coach_id, client_id=client.id, program_id=uuid4(), stored_status=status
        )
    )


def change_intake_during_call(api, model, client, **fields):
    client_api, path = api.as_user(client.user), f"/users/{client.user_id}/intake"
    model.on_request = lambda: Context().run(client_api.put, path, build_intake_body(**fields))


def test_client_sees_the_draft_only_after_publish(api, coach_api, client):
    path = f"/programs/{post_draft(coach_api, client).json['id']}"
    client_api = api.as_user(client.user)

    status_before = client_api.get(path).status_code
    coach_api.post(f"{path}/publish", {})

    assert (status_before, client_api.get(path).json["rationale"]) == (404, None)


@pytest.mark.parametrize(
    ("intake_fields", "code"),
    [
        ({"healthAnswers": FLAGGED_ANSWERS}, "health_flagged"),
        ({"healthAnswers": FLAGGED_ANSWERS, "aiConsent": False}, "health_flagged"),
        ({"aiConsent": False}, "ai_consent_missing"),
    ],
)
def test_refused_intake_causes_no_model_call(coach_api, client, model, intake_fields, code):
    create_intake(client.user, **intake_fields)

    assert get_refusal(post_draft(coach_api, client)) == (409, code)
    assert (model.briefs, count_programs()) == ([], 0)
    assert get_status(coach_api, client)["refusal"] == code


def test_missing_intake_has_its_own_code(coach_api, client):
    assert get_refusal(post_draft(coach_api, create_client(client.coach))) == (
        409,
        "intake_missing",
    )


def test_unconfigured_model_has_its_own_code(coach_api, client, gateways):
    gateways.draft_model = None

    assert get_refusal(post_draft(coach_api, client)) == (503, "draft_model_unconfigured")


def test_read_only_client_is_refused(coach_api, client):
    *_, fourth_client = (create_client_with_intake(client.coach) for _ in range(3))

    assert get_refusal(post_draft(coach_api, fourth_client)) == (403, "client_read_only")


def test_flag_raised_during_the_call_discards_the_reply(api, coach_api, client, model):
    change_intake_during_call(api, model, client, healthAnswers=FLAGGED_ANSWERS)

    assert get_refusal(post_draft(coach_api, client)) == (409, "health_flagged")
    assert count_programs() == 0


def test_injury_reported_during_the_call_is_applied(api, coach_api, client, model):
    model.reply = build_reply([build_row("back-squat"), build_row("bench-press")])
    change_intake_during_call(api, model, client, injuryAreas=["knee"])

    exercises = post_draft(coach_api, client).json["days"][0]["exercises"]

    assert [exercise["exerciseId"] for exercise in exercises] == ["bench-press"]


def test_retry_returns_the_first_draft(coach_api, client, model):
    program_id = str(uuid4())

    responses = [post_draft(coach_api, client, id=program_id) for _ in range(2)]

    assert [response.json["id"] for response in responses] == [program_id, program_id]
    assert (len(model.briefs), count_programs()) == (1, 1)


def test_concurrent_retries_make_one_draft(coach_api, client, model):
    body = {"clientId": str(client.id), "id": str(uuid4())}

    run_concurrently([lambda: coach_api.post("/programs/draft", body)] * 4)

    assert (len(model.briefs), count_programs()) == (1, 1)


def test_retry_after_a_failure_succeeds(coach_api, client, model):
    program_id, good_reply = str(uuid4()), model.reply
    model.reply = "{"
    post_draft(coach_api, client, id=program_id)
    model.reply = good_reply

    assert post_draft(coach_api, client, id=program_id).status_code == 201


def test_id_of_another_clients_draft_is_not_found(api, coach_api, client):
    other_client = create_client_with_intake()
    program_id = post_draft(api.as_user(other_client.coach), other_client).json["id"]

    assert post_draft(coach_api, client, id=program_id).status_code == 404


def test_second_request_waits_for_the_pending_one(coach_api, client):
    create_request(client)

    assert get_refusal(post_draft(coach_api, client)) == (409, "draft_in_progress")


def test_request_that_lost_its_worker_counts_as_failed(coach_api, client):
    create_request(client)

    with time_machine.travel(get_now() + timedelta(seconds=51)):
        assert get_status(coach_api, client)["notice"]["status"] == "failed"


def test_request_that_lost_its_worker_blocks_no_other(coach_api, client):
    create_request(client)

    with time_machine.travel(get_now() + timedelta(seconds=51)):
        assert post_draft(coach_api, client).status_code == 201


@pytest.mark.parametrize(
    ("request_count", "elapsed_hours", "expected_code"),
    [(29, 0, None), (30, 0, "draft_quota_reached"), (30, 24, None)],
)
def test_quota_is_30_requests_in_24_hours(
    coach_api, client, request_count, elapsed_hours, expected_code
):
    for _ in range(request_count):
        create_request(client, DraftRequestStatus.FAILED)

    with time_machine.travel(get_now() + timedelta(hours=elapsed_hours)):
        assert post_draft(coach_api, client).json.get("code") == expected_code


def test_notice_names_the_draft_until_it_is_dismissed(coach_api, client):
    program_id = post_draft(coach_api, client).json["id"]

    notice = get_status(coach_api, client)["notice"]
    coach_api.delete(f"/clients/{client.id}/draft-notice")

    assert (notice["status"], notice["programId"]) == ("completed", program_id)
    assert get_status(coach_api, client)["notice"] is None


def test_notice_ends_when_the_draft_is_published(coach_api, client):
    coach_api.post(f"/programs/{post_draft(coach_api, client).json['id']}/publish", {})

    assert get_status(coach_api, client)["notice"] is None


def test_twenty_waiting_drafts_hold_no_database_connection(api, model):
    coach = create_coach(tier=Tier.PAID)
    coach_api = api.as_user(coach)
    bodies = [{"clientId": str(create_client_with_intake(coach).id)} for _ in range(20)]
    all_waiting, released = Barrier(21, timeout=60), Barrier(21, timeout=60)
    model.on_request = lambda: (all_waiting.wait(), released.wait())

    with ThreadPoolExecutor(20) as executor:
        drafts = [executor.submit(coach_api.post, "/programs/draft", body) for body in bodies]
        all_waiting.wait()
        connection_count = db.engine.pool.checkedout()
        roster = coach_api.get("/clients")
        released.wait()

    assert (connection_count, len(roster.json["items"])) == (0, 20)
    assert {draft.result().status_code for draft in drafts} == {201}


def test_account_deletion_during_the_model_call_is_a_refusal(api, coach_api, client, model):
    client_api = api.as_user(client.user)
    model.on_request = lambda: Context().run(client_api.delete, "/me")

    response = post_draft(coach_api, client)

    assert (response.status_code, response.json["code"]) == (409, "client_archived")
