from datetime import timedelta

import pytest
import time_machine

from dev.jobs import run_worker
from kasrat.clock import get_now
from kasrat.tasks.health_reviews import recheck_health
from tests.support.diet_factories import create_signed_diet_plan
from tests.support.draft_factories import post_draft
from tests.support.factories import (
    build_health_answers,
    build_intake_body,
    create_client_with_intake,
)
from tests.support.polling import wait_until
from tests.support.program_factories import create_published_program, get_client_target

FLAGGED_ANSWERS = build_health_answers(chest_pain=True)


@pytest.fixture
def client(app):
    return create_client_with_intake()


@pytest.fixture
def save_intake(api, client):
    """Saves the intake as the client, then runs the job that the save enqueues."""

    def save(**fields):
        api.as_user(client.user).put(f"/users/{client.user_id}/intake", build_intake_body(**fields))
        recheck_health.run(str(client.user_id))

    return save


@pytest.fixture
def get_review(coach_api, client):
    return lambda: coach_api.get(f"/clients/{client.id}/health-review").json


@pytest.fixture
def acknowledge_review(coach_api, client):
    path = f"/clients/{client.id}/health-review/acknowledge"
    return lambda review: coach_api.post(path, {"intakeUpdatedAt": review["intakeUpdatedAt"]})


@pytest.fixture
def squat_program(client):
    return create_published_program(get_client_target(client))


def test_withdrawn_yes_blocks_drafts_until_acknowledged(
    coach_api, client, save_intake, get_review, acknowledge_review
):
    save_intake(healthAnswers=FLAGGED_ANSWERS)
    save_intake()

    status_before = post_draft(coach_api, client).status_code
    acknowledge_review(get_review())

    assert (status_before, post_draft(coach_api, client).status_code) == (409, 201)


def test_review_lists_a_withdrawn_yes(save_intake, get_review):
    save_intake(healthAnswers=FLAGGED_ANSWERS)
    save_intake()

    (risk,) = get_review()["changes"]["withdrawnRisks"]
    assert risk["questionId"] == "chest_pain"


def test_acknowledgement_keeps_a_current_yes(
    coach_api, client, save_intake, get_review, acknowledge_review
):
    save_intake(healthAnswers=build_health_answers(chest_pain=True, heart=True))
    save_intake(healthAnswers=FLAGGED_ANSWERS)

    review = acknowledge_review(get_review()).json

    assert [risk["questionId"] for risk in review["risks"]] == ["chest_pain"]
    assert post_draft(coach_api, client).json["code"] == "health_flagged"


def test_acknowledgement_of_an_older_intake_is_refused(save_intake, get_review, acknowledge_review):
    save_intake(healthAnswers=FLAGGED_ANSWERS)
    review = get_review()
    save_intake()

    assert acknowledge_review(review).json["code"] == "intake_changed"


@pytest.mark.usefixtures("squat_program")
def test_new_yes_during_a_live_program_alerts_the_coach(coach_api, client, save_intake, gateways):
    save_intake(healthAnswers=FLAGGED_ANSWERS)

    assert [push.user_id for push in gateways.push.sent_pushes] == [client.coach_id]
    assert [event["type"] for event in coach_api.get("/activity").json["items"]] == [
        "health_change"
    ]


@pytest.mark.usefixtures("squat_program")
def test_new_injury_lists_the_conflicting_exercises(save_intake, get_review):
    save_intake(injuryAreas=["knee", "elbow"])

    expected = {"exerciseId": "back-squat", "exerciseName": "Back squat", "injuryAreas": ["knee"]}
    assert get_review()["changes"]["exerciseConflicts"] == [expected]


def test_new_allergy_lists_the_conflicting_foods(client, save_intake, get_review):
    create_signed_diet_plan(client)

    save_intake(allergens=["milk", "gluten"])

    assert get_review()["changes"]["conflictingFoodNames"] != []


@pytest.mark.usefixtures("squat_program")
def test_same_conflict_alerts_once(save_intake, gateways):
    save_intake(injuryAreas=["knee"])
    save_intake(injuryAreas=["knee"], weightKg=71)

    assert len(gateways.push.sent_pushes) == 1


@pytest.mark.usefixtures("squat_program")
def test_change_without_a_conflict_alerts_no_one(save_intake, get_review, gateways):
    save_intake(injuryAreas=["elbow"])

    assert (get_review()["changes"], gateways.push.sent_pushes) == (None, [])


@pytest.mark.usefixtures("squat_program")
def test_acknowledgement_ends_a_conflict(save_intake, get_review, acknowledge_review):
    save_intake(injuryAreas=["knee"], healthAnswers=FLAGGED_ANSWERS)

    assert acknowledge_review(get_review()).json["changes"] is None


def test_injury_known_at_publication_is_no_change(client, save_intake, get_review):
    save_intake(injuryAreas=["knee"])
    create_published_program(get_client_target(client))

    assert get_review()["changes"] is None


@pytest.mark.usefixtures("squat_program")
def test_finished_program_has_no_conflict(save_intake, get_review):
    with time_machine.travel(get_now() + timedelta(days=20)):
        save_intake(injuryAreas=["knee"])

        assert get_review()["changes"] is None


def test_former_coach_sees_no_answers(coach_api, client, save_intake, get_review):
    coach_api.post(f"/clients/{client.id}/archive")
    save_intake(healthAnswers=FLAGGED_ANSWERS)

    assert get_review()["risks"] == []


@pytest.mark.usefixtures("squat_program")
def test_saving_an_intake_makes_a_real_worker_alert_the_coach(api, client, coach_api, database_url):
    body = build_intake_body(healthAnswers=FLAGGED_ANSWERS)

    api.as_user(client.user).put(f"/users/{client.user_id}/intake", body)

    with run_worker(database_url):
        wait_until(lambda: coach_api.get("/activity").json["items"])
    assert coach_api.get("/activity").json["items"][0]["type"] == "health_change"
