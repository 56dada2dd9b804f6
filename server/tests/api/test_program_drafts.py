from uuid import uuid4

import pytest

from kasrat.domain.enums import ClientStatus, WeightUnit
from kasrat.schemas.programs import ProgramResponse
from tests.support.api_client import run_concurrently
from tests.support.exercise_factories import create_custom_exercise
from tests.support.factories import create_client, create_coach, create_lifter
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_tested_max,
    get_client_target,
    get_first_set,
)
from tests.support.sql import count_sql_statements


def post_program(api, client, **body_options):
    body = build_program_body(**body_options) | {"clientId": client.id}
    return api.as_user(client.coach).post("/programs", body)


def test_percentage_load_rounds_down_to_plates(api):
    client = create_client()
    create_tested_max(client.user, 100)

    response = post_program(api, client, pct1RM=0.77)

    assert get_first_set(response.json)["loadKg"] == 75


def test_load_uses_the_athletes_unit(api):
    client = create_client(user=create_lifter(units=WeightUnit.LB))
    create_tested_max(client.user, "102.058")

    response = post_program(api, client, pct1RM=0.77)

    assert (response.json["unit"], get_first_set(response.json)["loadKg"]) == ("lb", 77.111)


def test_load_sent_with_a_percentage_is_recomputed(api):
    response = post_program(api, create_client(), pct1RM=0.7, loadKg=500)

    assert get_first_set(response.json)["loadKg"] is None


@pytest.mark.parametrize(("fields", "expected_load"), [({}, 85), ({"pctCap": 1}, 95)])
def test_coach_can_raise_the_intensity_cap(api, fields, expected_load):
    client = create_client()
    create_tested_max(client.user, 100)
    body = build_program_body(pct1RM=0.95) | {"clientId": client.id} | fields

    response = api.as_user(client.coach).post("/programs", body)

    assert get_first_set(response.json)["loadKg"] == expected_load


def test_response_matches_its_declared_schema(api):
    response = post_program(api, create_client(), note='Say "हाँ" } at the top')

    assert ProgramResponse.model_validate_json(response.data).model_dump(mode="json") == (
        response.json
    )


def test_concurrent_creates_with_one_id_make_one_program(api):
    lifter_api = api.as_user(create_lifter())
    body = build_program_body() | {"id": uuid4()}

    responses = run_concurrently([lambda: lifter_api.post("/programs", body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert len(lifter_api.get("/programs").json["items"]) == 1


def test_create_with_another_users_program_id_is_not_found(api):
    draft = create_draft(get_client_target(create_client()))

    response = api.as_user(create_coach()).post(
        "/programs", build_program_body() | {"id": draft.id}
    )

    assert response.status_code == 404


def test_another_users_custom_exercise_is_not_found(api):
    exercise = create_custom_exercise(create_lifter())

    response = post_program(api, create_client(), exercise_ids=[exercise.id])

    assert response.status_code == 404


@pytest.mark.parametrize(
    "body",
    [
        build_program_body(weeks=2) | {"weeks": 1},
        build_program_body(weeks=17),
        build_program_body(day_count=8),
        build_program_body(pct1RM=77),
        build_program_body(repRange=[10, 8]),
        build_program_body() | {"days": build_program_body()["days"][:1] * 2},
    ],
    ids=["week", "week count", "day count", "percent", "rep range", "duplicate day id"],
)
def test_invalid_content_is_refused(api, body):
    assert api.as_user(create_lifter()).post("/programs", body).status_code == 422


def test_stale_save_is_refused_and_changes_nothing(api):
    client = create_client()
    coach_api = api.as_user(client.coach)
    path = f"/programs/{create_draft(get_client_target(client)).id}"
    coach_api.put(path, build_program_body() | {"title": "From the phone", "version": 1})

    response = coach_api.put(path, build_program_body() | {"title": "Tablet", "version": 1})

    assert (response.status_code, response.json["code"]) == (409, "program_stale")
    assert coach_api.get(path).json["title"] == "From the phone"


def test_retried_save_succeeds(api):
    client = create_client()
    create_tested_max(client.user, 100)
    coach_api = api.as_user(client.coach)
    path = f"/programs/{create_draft(get_client_target(client)).id}"
    body = build_program_body(weeks=3) | {"version": 1}
    coach_api.put(path, body)

    response = coach_api.put(path, body)

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_client_cannot_see_a_draft(api):
    client = create_client()
    draft = create_draft(get_client_target(client))
    athlete_api = api.as_user(client.user)

    assert athlete_api.get(f"/programs/{draft.id}").status_code == 404
    assert athlete_api.get("/programs").json["items"] == []


def test_draft_of_an_archived_client_is_read_only(api):
    client = create_client(status=ClientStatus.ARCHIVED)
    path = f"/programs/{create_draft(get_client_target(client)).id}"
    coach_api = api.as_user(client.coach)

    response = coach_api.put(path, build_program_body() | {"version": 1})

    assert response.json["code"] == "client_archived"
    assert coach_api.get(path).json["canEdit"] is False


def test_template_drops_computed_loads(client, coach_api):
    create_tested_max(client.user, 100)
    draft = create_draft(get_client_target(client))

    template = coach_api.post(f"/programs/{draft.id}/copy", {"isTemplate": True}).json

    assert get_first_set(template)["loadKg"] is None


def test_template_list_holds_only_templates(client, coach_api):
    draft = create_draft(get_client_target(client))

    template = coach_api.post(f"/programs/{draft.id}/copy", {"isTemplate": True}).json

    items = coach_api.get("/programs?scope=templates").json["items"]
    assert [item["id"] for item in items] == [template["id"]]


def test_copy_recomputes_loads_for_the_other_client(api):
    client = create_client()
    other_client = create_client(client.coach)
    create_tested_max(client.user, 100)
    create_tested_max(other_client.user, 60)
    draft = create_draft(get_client_target(client))

    response = api.as_user(client.coach).post(
        f"/programs/{draft.id}/copy", {"clientId": other_client.id}
    )

    assert (response.json["status"], get_first_set(response.json)["loadKg"]) == ("draft", 45)


def test_load_table_has_each_whole_percent(api):
    client = create_client()
    create_tested_max(client.user, 100)

    response = api.as_user(client.coach).get(f"/users/{client.user_id}/load-tables")

    [table] = response.json["items"]
    assert [table["loadsKg"][percent - 1] for percent in (1, 77, 100)] == [None, 75, 100]


@pytest.mark.parametrize("method", ["GET", "PUT", "POST"])
def test_statement_count_does_not_grow_with_the_program(api, method):
    large_body = build_program_body(16, 6, ["back-squat", "bench-press", "deadlift", "pull-up"])

    def count_statements(body):
        client = create_client()
        create_tested_max(client.user, 100)
        coach_api = api.as_user(client.coach)
        path = f"/programs/{create_draft(get_client_target(client), body).id}"
        arguments = {
            "GET": [path],
            "PUT": [path, body | {"title": "Renamed", "version": 1}],
            "POST": [f"{path}/publish", {}],
        }[method]
        responses = []
        count = count_sql_statements(
            lambda: responses.append(coach_api.request(method, *arguments))
        )
        assert responses[0].status_code == 200
        return count

    assert count_statements(large_body) == count_statements(build_program_body(1, 1))


def test_load_tables_name_the_empty_bar_of_the_athletes_unit(api):
    athlete = create_lifter(units=WeightUnit.LB)

    response = api.as_user(athlete).get(f"/users/{athlete.id}/load-tables")

    assert response.json["emptyBarKg"] == 20.412
