from uuid import uuid4

import pytest

from tests.support.diet_factories import build_food_body, create_food
from tests.support.factories import create_client_with_intake, create_coach


def search_names(api, user=None, **query):
    response = api.as_user(user or create_coach()).get("/foods", query_string=query)
    return [food["name"] for food in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("dahi", "Curd"),
        ("curd", "Curd"),
        ("दही", "Curd"),
        ("chapati", "Roti"),
        ("PHULKA", "Roti"),
        ("rot", "Roti"),
        ("daal", "Toor dal"),
        ("dal", "Toor dal"),
        ("arhar", "Toor dal"),
        ("पालक पनीर", "Palak paneer"),
        ("sauteed", "Sautéed vegetables"),
        ("rajma jain", "Rajma (Jain)"),
    ],
)
def test_search_ranks_the_food_of_an_alias_first(api, query, expected_name):
    assert search_names(api, query=query)[0] == expected_name


@pytest.mark.parametrize("query", ["%", "_", "zzz"])
def test_search_finds_nothing_for_wildcards_or_unknown_words(api, query):
    assert search_names(api, query=query) == []


def test_the_cursor_continues_the_list(api):
    coach_api = api.as_user(create_coach())
    first_page = coach_api.get("/foods").json

    second_page = coach_api.get("/foods", query_string={"cursor": first_page["nextCursor"]}).json

    assert len({food["id"] for food in first_page["items"] + second_page["items"]}) == 160


def test_search_applies_a_diet_type_and_allergens(api):
    names = search_names(api, query="poha", dietType="jain", allergens="peanut,milk")

    assert names == ["Peanut-free poha"]


def test_search_applies_a_clients_exclusions(api):
    client = create_client_with_intake(dietType="jain", excludedFoodIds=["rajma"])

    assert search_names(api, client.coach, query="rajma", clientId=client.id) == []


def test_search_refuses_another_coachs_client(api):
    query = {"clientId": create_client_with_intake().id}

    assert api.as_user(create_coach()).get("/foods", query_string=query).status_code == 404


def test_a_custom_food_is_private_to_its_owner(api):
    owner = create_coach()
    create_food(owner)

    assert search_names(api, owner, query="nani chapati") == ["Nani's roti"]
    assert search_names(api, query="nani chapati") == []


def test_a_retried_creation_stores_one_food(api):
    owner = create_coach()
    body = build_food_body(id=str(uuid4()))

    for _ in range(2):
        api.as_user(owner).post("/foods", body)

    assert search_names(api, owner, origin="custom") == ["Nani's roti"]


def test_a_vegan_food_also_suits_the_wider_diets(api):
    response = api.as_user(create_coach()).post("/foods", build_food_body(dietTags=["vegan"]))

    assert response.json["dietTags"] == ["veg", "egg", "nonveg", "vegan"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"protein100": 60, "carb100": 60}, "macros_exceed_weight"),
        ({"kcal100": 90}, "energy_mismatch"),
        ({"allergens": ["milk"]}, "tags_contradict_allergens"),
        ({"dietTags": ["egg"], "allergens": ["fish"]}, "tags_contradict_allergens"),
        ({"kcal100": 1200}, "validation_failed"),
        ({"fat100": -1}, "validation_failed"),
        ({"dietTags": []}, "validation_failed"),
        ({"portions": [{"unit": "roti", "grams": 0}]}, "validation_failed"),
        ({"portions": [{"unit": "roti", "grams": 40}] * 2}, "validation_failed"),
    ],
)
def test_an_impossible_custom_food_is_refused(api, fields, expected_code):
    response = api.as_user(create_coach()).post("/foods", build_food_body(**fields))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_a_renamed_food_is_found_by_its_new_name(api):
    owner = create_coach()

    api.as_user(owner).put(f"/foods/{create_food(owner).id}", build_food_body(name="Khoba roti"))

    assert search_names(api, owner, query="khoba") == ["Khoba roti"]


def test_a_deleted_food_leaves_the_library(api):
    owner = create_coach()

    api.as_user(owner).delete(f"/foods/{create_food(owner).id}")

    assert search_names(api, owner, origin="custom") == []
