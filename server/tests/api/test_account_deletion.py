import pytest
from sqlalchemy import Text, cast, func, select

from kasrat.access.programs import ProgramTarget
from kasrat.clock import get_now
from kasrat.models.base import Base, db
from kasrat.models.user import User
from kasrat.services.weekly_summary_job import write_client_summaries
from tests.imports.samples import HEVY_KG, import_file
from tests.support.api_client import ApiClient
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.coaching_factories import create_established_client
from tests.support.diet_factories import create_signed_diet_plan
from tests.support.exercise_factories import create_custom_exercise
from tests.support.factories import (
    create_client,
    create_intake,
    create_lifter,
    create_managed_client,
)
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    get_client_target,
)
from tests.support.schedule_factories import create_appointment
from tests.support.session_factories import log_session

NAME = "Zubeida Qureshi"
PRIVATE_TEXT = "Zubeida slept badly"


@pytest.fixture
def client(api):
    """A client whose name and private text are in every place that can hold them."""
    athlete = create_lifter(display_name=NAME, email="zubeida@example.com", phone="+919812345678")
    client = create_established_client(user=athlete, name=NAME, goal=PRIVATE_TEXT)
    athlete_api, coach_api = api.as_user(athlete), api.as_user(client.coach)
    program_body = build_program_body(note=PRIVATE_TEXT) | {"title": "Zubeida's block"}
    create_intake(athlete, injuries=PRIVATE_TEXT)
    create_published_program(get_client_target(client), program_body)
    create_draft(get_client_target(client), program_body)
    create_draft(ProgramTarget(client.coach, None, None), program_body)
    create_signed_diet_plan(client).note = PRIVATE_TEXT
    create_photo(create_check_in(athlete, note=PRIVATE_TEXT))
    create_appointment(client)
    exercise = create_custom_exercise(athlete, name="Zubeida squat")
    session_path = f"/sessions/{log_session(athlete_api, {'exerciseId': exercise.id})['id']}"
    responses = [
        athlete_api.put(f"{session_path}/note", {"text": PRIVATE_TEXT}),
        coach_api.put(f"{session_path}/reply", {"text": PRIVATE_TEXT}),
        coach_api.post(f"/clients/{client.id}/notes", {"text": PRIVATE_TEXT}),
        coach_api.put(f"/reports/{client.id}/comment", {"text": PRIVATE_TEXT}),
        import_file(athlete_api, HEVY_KG.replace("Arms", NAME)),
    ]
    assert all(response.status_code < 300 for response in responses)
    write_client_summaries(client.id, None, get_now())
    return client


def find_tables_containing(pattern):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).regexp_match(pattern, "i"))
        )
    ]


def test_no_table_keeps_a_trace_of_a_deleted_client(api, client):
    pattern = f"zubeida|qureshi|9812345678|{client.user_id}|\\\\xffd8"
    assert {"users", "check_in_photos", "client_notes"} <= set(find_tables_containing(pattern))

    api.as_user(client.user).delete("/me")

    assert find_tables_containing(pattern) == []


def test_coach_keeps_an_archived_deleted_client(api, client):
    coach_api = api.as_user(client.coach)

    api.as_user(client.user).delete("/me")

    [item] = coach_api.get("/clients").json["items"]
    assert (item["name"], item["status"]) == ("Deleted client", "archived")


def test_token_of_a_deleted_account_is_refused(lifter_api):
    lifter_api.delete("/me")

    assert lifter_api.get("/me").status_code == 401


def test_client_keeps_their_log_and_plans_when_the_coach_deletes(api, client):
    athlete_api, user_path = api.as_user(client.user), f"/users/{client.user_id}"

    api.as_user(client.coach).delete("/me")

    assert len(athlete_api.get(f"{user_path}/sessions").json["items"]) == 3
    assert athlete_api.get(f"{user_path}/today").json["program"]["title"] == "Zubeida's block"
    assert len(athlete_api.get(f"{user_path}/diet-plans").json["items"]) == 1


def test_client_becomes_a_lifter_when_the_coach_deletes(api):
    client = create_client()
    athlete_api = api.as_user(client.user)

    api.as_user(client.coach).delete("/me")

    assert athlete_api.get("/me").json["role"] == "lifter"


def test_prescribed_custom_exercise_outlives_its_coach(api):
    client = create_client()
    exercise_id = create_custom_exercise(client.coach).id
    create_published_program(
        get_client_target(client), build_program_body(exercise_ids=[exercise_id])
    )
    athlete_api, user_path = api.as_user(client.user), f"/users/{client.user_id}"

    api.as_user(client.coach).delete("/me")

    assert athlete_api.get(f"{user_path}/today").json["exercises"][0]["id"] == exercise_id


def test_managed_users_are_deleted_with_their_coach(api):
    api.as_user(create_managed_client().coach).delete("/me")

    assert db.session.scalars(select(User.id)).all() == []


@pytest.mark.parametrize(("title", "expected_version"), [("Priya's block", 2), ("Base block", 1)])
def test_only_a_template_that_names_the_client_gets_a_new_version(api, title, expected_version):
    client = create_client()
    body = build_program_body() | {"title": title}
    template = create_draft(ProgramTarget(client.coach, None, None), body)

    api.as_user(client.user).delete("/me")

    assert template.version == expected_version


def test_no_table_keeps_the_name_in_a_program_that_another_client_follows(api):
    client = create_client(user=create_lifter(display_name=NAME), name="Zubeida")
    other_client = create_client(client.coach)
    body = build_program_body(note="As for Mrs QURESHI") | {"title": "Zubeida's block"}
    body["days"][0]["title"] = "zubeida qureshi legs"
    program = create_published_program(get_client_target(other_client), body)
    other_api = api.as_user(other_client.user)
    workout_id = other_api.get(f"/programs/{program.id}/workouts").json["items"][0]["id"]
    log_session(other_api, {}, programDayRef=workout_id)
    expected_tables = {"programs", "planned_workouts", "workout_sessions", "activity_events"}
    assert expected_tables <= set(find_tables_containing("zubeida"))

    api.as_user(client.user).delete("/me")

    assert find_tables_containing("zubeida|qureshi") == []


@pytest.mark.parametrize(
    ("other_name", "title", "expected_title"),
    [
        ("Kabir Singh", "Max's block", "client's block"),
        ("Kabir Singh", "Maximum strength, max reps", "Maximum strength, max reps"),
        ("Max Pinto", "Max's block", "Max's block"),
        ("Max Pinto", "From Max Dias", "From client"),
    ],
)
def test_only_the_deleted_clients_name_is_replaced(api, other_name, title, expected_title):
    client = create_client(user=create_lifter(display_name="Max Dias"), name="Max Dias")
    other_target = get_client_target(create_client(client.coach, name=other_name))
    draft = create_draft(other_target, build_program_body() | {"title": title})

    api.as_user(client.user).delete("/me")

    assert draft.title == expected_title


@pytest.mark.parametrize(
    ("name", "note", "expected_note"),
    [
        ("Asha Patil", "Ashadh block, as for Asha", "Ashadh block, as for client"),
        ("राम", "राम: विश्राम, रामायण", "client: विश्राम, रामायण"),
        ("Surya Iyer", "Surya namaskar, as for Surya", "Surya namaskar, as for client"),
        ("Max Dias", "Max effort, as for Max", "Max effort, as for client"),
        ("max", "max reps at 1 rep max", "max reps at 1 rep max"),
        ("Arjun Mehta", "Ask Arjun Rao", "Ask Arjun Rao"),
        ("Rahul Nair", "Train with Priya Nair", "Train with Priya Nair"),
        ("Priya Nair", "From Priya Nair", "From client"),
    ],
    ids=[
        "longer word",
        "longer word with vowel signs",
        "exercise name",
        "training term",
        "training term in lower case",
        "coach's name",
        "other client's name",
        "exact namesake",
    ],
)
def test_name_is_kept_inside_another_word_or_name(api, name, note, expected_note):
    other_client = create_client()
    client = create_client(other_client.coach, user=create_lifter(display_name=name), name=name)
    template = create_draft(ProgramTarget(client.coach, None, None), build_program_body(note=note))

    api.as_user(client.user).delete("/me")

    assert template.days[0]["exercises"][0]["sets"][0]["note"] == expected_note


def test_sign_in_after_deletion_starts_an_empty_account(app, api, gateways, lifter, lifter_api):
    identifier = {"identifier": lifter.email}
    profile = {"role": "lifter", "adultConfirmed": True, "displayName": "Meera"}
    log_session(lifter_api, {})
    lifter_api.delete("/me")
    api.post("/auth/request-code", identifier)
    code = gateways.email.code_by_recipient[identifier["identifier"]]

    token = api.post("/auth/verify", identifier | profile | {"code": code}).json["token"]

    assert ApiClient(app, token).get("/me/export.json").json["workoutSessions"] == []


def test_deleted_client_keeps_a_workout_count(api):
    client = create_client()
    athlete_api = api.as_user(client.user)
    log_session(athlete_api, {})

    athlete_api.delete("/me")

    item = api.as_user(client.coach).get(f"/clients/{client.id}").json
    assert item["anonymizedSessionCount"] == 1
