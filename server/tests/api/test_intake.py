import pytest
import time_machine

from kasrat.domain.health_screen import HealthQuestion
from tests.support.factories import (
    build_health_answers,
    build_intake_body,
    create_client,
    create_intake,
    create_lifter,
    create_managed_client,
)


def save_intake(api, user, viewer=None, **fields):
    return api.as_user(viewer or user).put(f"/users/{user.id}/intake", build_intake_body(**fields))


def test_intake_keeps_decimal_measurements(api):
    response = save_intake(api, create_lifter(), weightKg=62.5)

    assert response.json["weightKg"] == 62.5


def test_intake_without_a_yes_is_not_flagged(api):
    assert save_intake(api, create_lifter()).json["healthFlagged"] is False


def test_caller_cannot_set_the_flag(api):
    assert save_intake(api, create_lifter(), healthFlagged=False).status_code == 422


def test_every_health_question_needs_an_answer(api):
    response = save_intake(api, create_lifter(), healthAnswers={"heart": False})

    assert list(response.json["fields"]) == ["healthAnswers"]


@pytest.mark.parametrize(("birth_date", "status"), [("2009-03-01", 200), ("2009-03-02", 422)])
def test_athlete_must_be_eighteen(api, birth_date, status):
    with time_machine.travel("2027-03-01T06:00:00Z"):
        assert save_intake(api, create_lifter(), birthDate=birth_date).status_code == status


def test_changed_answer_keeps_a_coached_client_flagged(api):
    athlete = create_client().user
    create_intake(athlete, healthAnswers=build_health_answers(chest_pain=True))

    intake = save_intake(api, athlete).json

    assert intake["healthFlagged"] is True
    assert [risk["questionId"] for risk in intake["healthRisks"]] == ["chest_pain"]


def test_changed_answer_clears_a_solo_lifter(api):
    lifter = create_lifter()
    create_intake(lifter, healthAnswers=build_health_answers(chest_pain=True))

    assert save_intake(api, lifter).json["healthFlagged"] is False


def test_coach_fills_in_a_managed_client(api):
    client = create_managed_client()

    assert save_intake(api, client.user, viewer=client.coach).status_code == 200


def test_coach_cannot_answer_for_a_client_with_an_account(api):
    client = create_client()

    assert save_intake(api, client.user, viewer=client.coach).json["code"] == "athlete_only"


def test_changed_answer_stays_on_record(api):
    lifter = create_lifter()
    create_intake(lifter, healthAnswers=build_health_answers(chest_pain=True))

    save_intake(api, lifter)

    risks = api.as_user(lifter).get("/me/export.json").json["healthRisks"]
    assert [risk["questionId"] for risk in risks] == ["chest_pain"]


@pytest.mark.parametrize("question", HealthQuestion)
def test_any_yes_sets_the_flag(api, question):
    answers = build_health_answers(**{question: True})

    assert save_intake(api, create_lifter(), healthAnswers=answers).json["healthFlagged"] is True


@pytest.mark.parametrize(("day_count", "expected_status"), [(1, 422), (2, 200), (6, 200), (7, 422)])
def test_intake_has_two_to_six_training_days(api, day_count, expected_status):
    assert save_intake(api, create_lifter(), daysPerWeek=day_count).status_code == expected_status
