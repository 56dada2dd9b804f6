import csv
import io
import json

from sqlalchemy import func, select

from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from tests.imports import samples
from tests.imports.samples import import_file, list_sessions, preview_file
from tests.support.api_client import run_concurrently
from tests.support.factories import create_client, create_lifter
from tests.support.session_factories import log_session

UNKNOWN_EXERCISE = samples.STRONG_OLD_KG.replace("Squat", "Grandpa's squat machine")


def test_preview_stores_nothing(lifter, lifter_api):
    preview_file(lifter_api, samples.HEVY_KG)

    assert list_sessions(lifter_api, lifter) == []


def test_percent_encoded_file_name_is_listed_as_the_user_named_it(lifter_api):
    import_file(lifter_api, samples.HEVY_KG, file_name="Hevy%20export.csv")

    assert lifter_api.get("/imports").json["items"][0]["fileName"] == "Hevy export.csv"


def test_importing_twice_at_once_adds_each_workout_once(lifter_api):
    responses = run_concurrently([lambda: import_file(lifter_api, samples.HEVY_KG)] * 2)

    assert sorted(response.json["workoutCount"] for response in responses) == [0, 2]


def test_unknown_name_becomes_a_custom_exercise(lifter, lifter_api):
    import_file(lifter_api, UNKNOWN_EXERCISE)

    [exercise] = list_sessions(lifter_api, lifter)[0]["exercises"]

    assert (exercise["name"], exercise["primaryMuscle"], exercise["equipment"]) == (
        "Grandpa's squat machine",
        "quads",
        "machine",
    )


def test_corrected_match_is_used(lifter, lifter_api):
    matches = json.dumps({"Grandpa's squat machine": "leg-press"})

    import_file(lifter_api, UNKNOWN_EXERCISE, exerciseMatches=matches)

    assert list_sessions(lifter_api, lifter)[0]["exercises"][0]["id"] == "leg-press"


def test_imported_sets_count_as_earlier_history_for_records(lifter_api):
    import_file(lifter_api, samples.FITNOTES)

    [record] = log_session(lifter_api, {"weightKg": 55})["records"]

    assert record["gain"] == 5


def test_import_adds_nothing_to_the_coachs_feed(lifter, lifter_api):
    create_client(user=lifter, linked_at="2026-01-01T00:00:00Z")

    import_file(lifter_api, samples.HEVY_KG)

    assert db.session.scalar(select(func.count()).select_from(ActivityEvent)) == 0


def test_undo_leaves_only_the_users_own_sessions(lifter, lifter_api):
    own_session_id = log_session(lifter_api, {})["id"]
    import_id = import_file(lifter_api, samples.FITNOTES).json["id"]

    lifter_api.delete(f"/imports/{import_id}")

    assert [session["id"] for session in list_sessions(lifter_api, lifter)] == [own_session_id]


def test_export_imports_back_unchanged(api, lifter_api):
    import_file(lifter_api, samples.HEVY_KG)
    import_file(lifter_api, UNKNOWN_EXERCISE.replace("Grandpa", "@Grandpa"))
    exported_log = lifter_api.get("/me/export.csv").data
    other_api = api.as_user(create_lifter(time_zone="Asia/Kolkata"))

    import_file(other_api, exported_log)

    assert other_api.get("/me/export.csv").data == exported_log


def test_own_export_adds_nothing(lifter_api):
    log_session(lifter_api, {})

    result = import_file(lifter_api, lifter_api.get("/me/export.csv").data).json

    assert (result["workoutCount"], result["duplicateWorkoutCount"]) == (0, 1)


def test_exported_title_cannot_run_as_a_formula(lifter_api):
    import_file(lifter_api, samples.HEVY_KG)

    rows = list(csv.DictReader(io.StringIO(lifter_api.get("/me/export.csv").text)))

    assert rows[0]["Workout name"] == "'=1+1"


def test_coach_does_not_see_an_imported_note_from_before_the_link(api, lifter, lifter_api):
    client = create_client(user=lifter)

    import_file(lifter_api, samples.HEVY_KG)

    assert [item["note"] for item in list_sessions(api.as_user(client.coach), lifter)] == ["", ""]
