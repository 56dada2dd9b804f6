import pytest

from kasrat.domain.enums import ClientStatus
from tests.support.api_client import run_concurrently
from tests.support.diet_factories import (
    build_draft_body,
    create_diet_draft,
    create_food,
)
from tests.support.factories import (
    build_health_answers,
    create_client,
    create_client_with_intake,
    create_coach,
    create_intake,
)


def generate_draft(api, client, **fields):
    return api.as_user(client.coach).post("/diet/generate", {"clientId": str(client.id)} | fields)


def save_draft(api, client, *items, **fields):
    body = build_draft_body(*items, **fields)
    return api.as_user(client.coach).put(f"/clients/{client.id}/diet/draft", body)


def get_diet(api, client):
    return api.as_user(client.coach).get(f"/clients/{client.id}/diet").json


def test_generating_twice_gives_identical_meals(api):
    client = create_client_with_intake(allergens=["peanut"])

    first, second = generate_draft(api, client), generate_draft(api, client)

    assert (first.status_code, first.json["status"]) == (201, "draft")
    assert first.json["meals"] == second.json["meals"]


def test_a_draft_follows_the_coachs_targets(api):
    plan = generate_draft(
        api, create_client_with_intake(), targets={"kcal": 1700, "proteinG": 80}
    ).json

    assert 1615 <= plan["totals"]["kcal"] <= 1785


@pytest.mark.parametrize(
    ("intake_fields", "expected_code"),
    [
        ({"healthAnswers": build_health_answers(heart=True)}, "health_flagged"),
        ({"goal": "fat_loss", "weightKg": 45}, "underweight_fat_loss"),
    ],
)
def test_a_client_at_risk_gets_409_with_a_referral_and_no_draft(api, intake_fields, expected_code):
    client = create_client_with_intake(**intake_fields)

    response = generate_draft(api, client)

    assert (response.status_code, response.json["code"]) == (409, expected_code)
    assert "refer the client" in response.json["message"]
    assert get_diet(api, client)["draft"] is None


def test_generation_needs_an_intake(api):
    assert generate_draft(api, create_client()).json["code"] == "intake_missing"


@pytest.mark.parametrize("write", [generate_draft, save_draft])
def test_a_target_below_the_floor_is_refused(api, write):
    response = write(api, create_client_with_intake(), targets={"kcal": 1300, "proteinG": 80})

    assert response.json["code"] == "target_below_floor"


def test_two_roti_of_40_g_at_300_kcal_are_240_kcal_after_saving(api):
    client = create_client_with_intake()

    save_draft(api, client, (create_food(client.coach).id, "roti", 2))

    assert get_diet(api, client)["draft"]["totals"] == {"kcal": 240, "proteinG": 8}


@pytest.mark.parametrize("food_id", ["chicken-curry", "poha", "rajma"])
def test_a_manual_row_must_pass_the_filters(api, food_id):
    client = create_client_with_intake(allergens=["peanut"], excludedFoodIds=["rajma"])

    assert save_draft(api, client, (food_id, "katori", 1)).json["code"] == "food_conflict"


def test_a_swap_must_pass_the_filters(api):
    swap = {"foodId": "chicken-curry", "unit": "katori", "qty": 1}
    meal = {"name": "Lunch", "items": [swap | {"foodId": "chole", "swaps": [swap]}]}

    assert (
        save_draft(api, create_client_with_intake(), meals=[meal]).json["code"] == "food_conflict"
    )


def test_a_row_cannot_use_another_coachs_food(api):
    food = create_food(create_coach())

    assert save_draft(api, create_client_with_intake(), (food.id, "roti", 2)).status_code == 404


def test_a_row_needs_one_of_its_foods_units(api):
    response = save_draft(api, create_client_with_intake(), ("roti", "glass", 1))

    assert response.json["code"] == "unknown_portion"


def test_a_stale_save_is_refused(api):
    client = create_client_with_intake()
    version = create_diet_draft(client).version
    save_draft(api, client, ("roti", "roti", 2), baseVersion=version)

    response = save_draft(api, client, ("rice", "katori", 1), baseVersion=version)

    assert (response.status_code, response.json["code"]) == (409, "stale_diet_plan")


def test_concurrent_first_saves_create_one_draft(api):
    client = create_client_with_intake()
    coach_api, path = api.as_user(client.coach), f"/clients/{client.id}/diet/draft"

    responses = run_concurrently([lambda: coach_api.put(path, build_draft_body())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def list_roti_swap_ids(api, client):
    query = {"foodId": "roti", "unit": "roti", "qty": 2}
    response = api.as_user(client.coach).get(f"/clients/{client.id}/diet/swaps", query_string=query)
    return {swap["food"]["id"] for swap in response.json["items"]}


@pytest.mark.parametrize(("excluded_ids", "is_offered"), [([], True), (["jowar-roti"], False)])
def test_the_swap_list_applies_the_filters(api, excluded_ids, is_offered):
    client = create_client_with_intake(
        confirmedFoodIds=["jowar-roti"], excludedFoodIds=excluded_ids
    )

    assert ("jowar-roti" in list_roti_swap_ids(api, client)) is is_offered


def test_the_swap_list_includes_custom_foods(api):
    client = create_client_with_intake()

    assert create_food(client.coach).id in list_roti_swap_ids(api, client)


def test_a_former_coach_sees_no_current_intake(api):
    client = create_client(status=ClientStatus.ARCHIVED)
    create_intake(client.user)

    diet = get_diet(api, client)

    assert (diet["profile"], diet["isReadOnly"]) == (None, True)
