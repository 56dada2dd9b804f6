import pytest
from sqlalchemy import select

from kasrat.models.base import db
from kasrat.models.diet_plan import DietPlan
from kasrat.models.food import Food
from kasrat.services.catalogs import store_catalogs
from kasrat.services.diet.plan_reads import list_signed_plan_conflicts
from tests.support.diet_factories import (
    build_draft_body,
    build_food_body,
    create_diet_draft,
    create_food,
    create_signed_diet_plan,
)
from tests.support.factories import (
    build_health_answers,
    create_client,
    create_client_with_intake,
    create_intake,
)

FULL_DAY_ITEMS = [("roti", "roti", 10), ("poha", "katori", 5)]
FLAGGED_ANSWERS = build_health_answers(heart=True)


def sign_plan(api, client, plan_id, version=1):
    return api.as_user(client.coach).post(f"/diet-plans/{plan_id}/sign", {"version": version})


def save_and_sign(api, client, *items, **fields):
    body = build_draft_body(*items, **fields)
    draft = api.as_user(client.coach).put(f"/clients/{client.id}/diet/draft", body).json
    return sign_plan(api, client, draft["id"], draft["version"])


def list_plans(api, athlete):
    return api.as_user(athlete).get(f"/users/{athlete.id}/diet-plans").json["items"]


def test_the_client_sees_no_draft(api):
    client = create_client_with_intake()
    create_diet_draft(client)

    assert list_plans(api, client.user) == []


def test_the_client_sees_a_signed_plan_with_the_coachs_name(api):
    client = create_client_with_intake()

    sign_plan(api, client, create_diet_draft(client).id)

    [plan] = list_plans(api, client.user)
    assert (plan["status"], plan["coachName"]) == ("signed", "Arjun Rao")


def test_signing_twice_sends_one_push(api, gateways):
    client = create_client_with_intake()
    draft = create_diet_draft(client)

    statuses = [sign_plan(api, client, draft.id).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert [push.user_id for push in gateways.push.sent_pushes] == [client.user_id]


def test_signing_refuses_a_draft_that_changed_after_review(api):
    client = create_client_with_intake()
    reviewed_draft = create_diet_draft(client)
    create_diet_draft(client)

    assert sign_plan(api, client, reviewed_draft.id).json["code"] == "stale_diet_plan"


def test_signing_rechecks_the_filters(api):
    client = create_client_with_intake()
    draft = create_diet_draft(client)
    create_intake(client.user, allergens=["gluten"])

    assert sign_plan(api, client, draft.id).json["code"] == "food_conflict"


def test_signing_rechecks_the_floor(api):
    response = save_and_sign(api, create_client_with_intake(), ("roti", "roti", 2))

    assert response.json["code"] == "total_below_floor"


def test_signing_needs_an_intake(api):
    assert save_and_sign(api, create_client(), *FULL_DAY_ITEMS).json["code"] == "intake_missing"


def test_signing_a_generated_plan_rechecks_the_health_flag(api):
    client = create_client_with_intake()
    draft = create_diet_draft(client)
    create_intake(client.user, healthAnswers=FLAGGED_ANSWERS)

    assert sign_plan(api, client, draft.id).json["code"] == "health_flagged"


def test_a_revision_of_a_generated_plan_also_rechecks_the_health_flag(api):
    client = create_client_with_intake()
    create_signed_diet_plan(client)
    create_intake(client.user, healthAnswers=FLAGGED_ANSWERS)

    response = save_and_sign(api, client, *FULL_DAY_ITEMS)

    assert response.json["code"] == "health_flagged"


def test_a_plan_from_scratch_can_replace_a_generated_one_for_a_flagged_client(api):
    client = create_client_with_intake()
    create_signed_diet_plan(client)
    create_intake(client.user, healthAnswers=FLAGGED_ANSWERS)

    response = save_and_sign(api, client, *FULL_DAY_ITEMS, isFromScratch=True)

    assert (response.json["status"], response.json["source"]) == ("signed", "manual")


def test_a_manual_plan_can_be_signed_for_a_flagged_client(api):
    client = create_client_with_intake(healthAnswers=FLAGGED_ANSWERS)

    assert save_and_sign(api, client, *FULL_DAY_ITEMS).status_code == 200


def test_the_client_keeps_the_signed_plan_while_the_coach_revises_it(api):
    client = create_client_with_intake()
    signed_plan = create_signed_diet_plan(client)

    create_diet_draft(client)

    assert [plan["id"] for plan in list_plans(api, client.user)] == [str(signed_plan.id)]


def test_signing_a_revision_replaces_the_signed_plan(api):
    client = create_client_with_intake()
    create_signed_diet_plan(client)

    revision = save_and_sign(api, client, *FULL_DAY_ITEMS).json

    assert [plan["id"] for plan in list_plans(api, client.user)] == [revision["id"]]


def test_editing_a_custom_foods_nutrients_leaves_a_signed_plan_unchanged(api):
    client = create_client_with_intake()
    food = create_food(client.coach)
    save_and_sign(api, client, (food.id, "roti", 15))

    api.as_user(client.coach).put(f"/foods/{food.id}", build_food_body(kcal100=280))

    assert list_plans(api, client.user)[0]["totals"]["kcal"] == 1800


def test_a_new_allergy_marks_the_food_in_the_signed_plan(api):
    client = create_client_with_intake()
    save_and_sign(api, client, *FULL_DAY_ITEMS)

    intake = create_intake(client.user, allergens=["peanut"])

    assert [item.food_id for item in list_signed_plan_conflicts(intake, client.id)] == ["poha"]
    assert list_plans(api, client.user)[0]["conflicts"] == [
        {"foodId": "poha", "foodName": "Poha", "reason": "allergen", "allergens": ["peanut"]}
    ]


def test_deleting_the_coach_keeps_the_signed_plans_custom_foods(api):
    client = create_client_with_intake()
    athlete = client.user
    save_and_sign(api, client, (create_food(client.coach).id, "roti", 15))

    api.as_user(client.coach).delete("/me")

    [plan] = list_plans(api, athlete)
    assert (plan["coachName"], plan["foods"][0]["name"]) == (None, "Nani's roti")


def test_deleting_the_coach_removes_the_draft(api):
    client = create_client_with_intake()
    create_diet_draft(client)

    api.as_user(client.coach).delete("/me")

    assert db.session.scalars(select(DietPlan.id)).all() == []


@pytest.mark.parametrize(
    ("corrected_fields", "expected_reason"),
    [({"allergens": ["gluten", "peanut"]}, "allergen"), ({"dietTags": ["egg"]}, "diet_type")],
)
def test_a_corrected_custom_food_is_marked_in_the_signed_plan(
    api, corrected_fields, expected_reason
):
    client = create_client_with_intake(allergens=["peanut"])
    food = create_food(client.coach)
    save_and_sign(api, client, (food.id, "roti", 15))

    api.as_user(client.coach).put(f"/foods/{food.id}", build_food_body(**corrected_fields))

    [conflict] = list_plans(api, client.user)[0]["conflicts"]
    assert (conflict["foodId"], conflict["reason"]) == (food.id, expected_reason)


def test_a_correction_outlives_the_coachs_account(api):
    client = create_client_with_intake(allergens=["peanut"])
    athlete, coach_api, food = client.user, api.as_user(client.coach), create_food(client.coach)
    save_and_sign(api, client, (food.id, "roti", 15))
    coach_api.put(f"/foods/{food.id}", build_food_body(allergens=["peanut"]))

    coach_api.delete("/me")

    assert list_plans(api, athlete)[0]["conflicts"][0]["allergens"] == ["peanut"]


def test_a_corrected_catalog_food_is_marked_in_the_signed_plan(api):
    client = create_client_with_intake(allergens=["peanut"])
    db.session.get(Food, "poha").allergens = []
    save_and_sign(api, client, *FULL_DAY_ITEMS)

    store_catalogs()

    assert [item["foodId"] for item in list_plans(api, client.user)[0]["conflicts"]] == ["poha"]
