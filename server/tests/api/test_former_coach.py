"""A former coach keeps the history up to the end of the link, and gets nothing new."""

from datetime import UTC, date, datetime, timedelta
from io import BytesIO

import pytest
import time_machine
from pypdf import PdfReader

from tests.support.check_in_factories import create_check_in
from tests.support.factories import create_client
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.program_factories import create_published_program, get_client_target
from tests.support.session_factories import build_set, log_past_session, upload_sets

# A Sunday.
ARCHIVED_AT = datetime(2027, 1, 10, 6, tzinfo=UTC)
EXERCISE_PATHS = [
    "progress/strength",
    "progress/strength/series?exerciseId=bench-press",
    "progress/records",
    "exercises/bench-press/log",
]


@pytest.fixture
def clock():
    with time_machine.travel(ARCHIVED_AT) as traveller:
        yield traveller


@pytest.fixture
def client(clock, lifter, lifter_api):
    log_past_session(lifter_api, lifter, {"weightKg": 60}, started_at="2027-01-04T01:00:00Z")
    return create_client(user=lifter)


@pytest.fixture
def archive_client(api, clock, client):
    """Archive the client, let 10 days pass, and return the former coach's API client."""

    def archive_and_wait():
        coach_api = api.as_user(client.coach)
        coach_api.post(f"/clients/{client.id}/archive")
        clock.shift(timedelta(days=10))
        return coach_api

    return archive_and_wait


@pytest.mark.parametrize("path", [*EXERCISE_PATHS, "progress/body", "progress/calendar"])
def test_later_workout_and_check_in_change_nothing(archive_client, lifter, lifter_api, path):
    coach_api = archive_client()
    response_before = coach_api.get(f"/users/{lifter.id}/{path}")

    log_past_session(lifter_api, lifter, {"weightKg": 100})
    create_check_in(lifter)

    assert response_before.status_code == 200
    assert coach_api.get(f"/users/{lifter.id}/{path}").json == response_before.json


@pytest.mark.parametrize("path", EXERCISE_PATHS)
def test_backdated_workout_changes_nothing(archive_client, lifter, lifter_api, path):
    coach_api = archive_client()
    response_before = coach_api.get(f"/users/{lifter.id}/{path}")

    log_past_session(lifter_api, lifter, {"weightKg": 100}, started_at="2027-01-02T01:00:00Z")

    assert "2027-01-04" in response_before.text
    assert coach_api.get(f"/users/{lifter.id}/{path}").json == response_before.json


def test_record_is_the_best_set_before_the_link_ended(archive_client, lifter, lifter_api):
    log_past_session(lifter_api, lifter, {"weightKg": 50}, started_at="2027-01-06T01:00:00Z")

    [record] = archive_client().get(f"/users/{lifter.id}/progress/records").json["items"]

    assert (record["weightKg"], record["oneRepMaxKg"], record["date"]) == (60, 80, "2027-01-04")


def test_backdated_workout_does_not_finish_a_planned_one(
    archive_client, client, lifter, lifter_api
):
    path = f"/programs/{create_published_program(get_client_target(client)).id}/workouts"
    coach_api = archive_client()
    workout_id = lifter_api.get(path).json["items"][0]["id"]

    body = {"programDayRef": workout_id, "startedAt": "2027-01-10T01:00:00Z", "durationMinutes": 60}
    session_id = lifter_api.post(f"/users/{lifter.id}/sessions", body).json["id"]

    assert lifter_api.get(path).json["items"][0]["finishedSessionId"] == session_id
    assert coach_api.get(path).json["items"][0]["finishedSessionId"] is None


def test_backdated_workout_stays_out_of_the_calendar(archive_client, lifter, lifter_api):
    coach_api = archive_client()

    log_past_session(lifter_api, lifter, {}, started_at="2027-01-02T01:00:00Z")

    days = coach_api.get(f"/users/{lifter.id}/progress/calendar").json["days"]
    assert [day["date"] for day in days] == ["2027-01-04"]


def test_backdated_workouts_do_not_lengthen_the_streak(archive_client, lifter, lifter_api):
    coach_api = archive_client()

    for day in ("2026-12-28", "2026-12-30", "2027-01-01"):
        log_past_session(lifter_api, lifter, {}, started_at=f"{day}T01:00:00Z")

    calendar = coach_api.get(f"/users/{lifter.id}/progress/calendar").json
    assert (calendar["streakWeeks"], calendar["weeks"][0]["isMet"]) == (0, False)


def test_week_that_was_met_before_the_link_ended_counts(archive_client, lifter, lifter_api):
    for day in ("2027-01-06", "2027-01-08"):
        log_past_session(lifter_api, lifter, {}, started_at=f"{day}T01:00:00Z")

    assert archive_client().get(f"/users/{lifter.id}/progress/calendar").json["streakWeeks"] == 1


@pytest.mark.parametrize("backdated_weight_kg", [50, 63, 100])
@pytest.mark.parametrize(
    "path",
    ["/sessions/{session}", "/users/{user}/sessions", "/users/{user}/exercises/bench-press/log"],
)
def test_backdated_workout_changes_no_record(
    archive_client, lifter, lifter_api, path, backdated_weight_kg
):
    session = log_past_session(lifter_api, lifter, {"weightKg": 65})
    path = path.format(session=session["id"], user=lifter.id)
    coach_api = archive_client()
    response_before = coach_api.get(path)

    log_past_session(
        lifter_api, lifter, {"weightKg": backdated_weight_kg}, started_at="2027-01-02T01:00:00Z"
    )

    assert coach_api.get(path).json == response_before.json


def test_record_from_before_the_link_ended_stays(archive_client, lifter, lifter_api):
    session = log_past_session(lifter_api, lifter, {"weightKg": 65})

    records = archive_client().get(f"/sessions/{session['id']}").json["records"]

    assert [(record["type"], record["gain"]) for record in records] == [("weight", 5)]


def test_set_added_to_an_earlier_session_hides_that_session(archive_client, lifter, lifter_api):
    session_id = log_past_session(lifter_api, lifter, {})["id"]
    coach_api = archive_client()

    upload_sets(lifter_api, build_set(session_id, weightKg=100))

    assert coach_api.get(f"/sessions/{session_id}").status_code == 404


def test_note_added_to_an_earlier_session_leaves_it_visible(archive_client, lifter, lifter_api):
    session_id = log_past_session(lifter_api, lifter, {})["id"]
    coach_api = archive_client()
    response_before = coach_api.get(f"/sessions/{session_id}")

    lifter_api.put(f"/sessions/{session_id}/note", {"text": "Felt heavy"})

    assert coach_api.get(f"/sessions/{session_id}").json == response_before.json


def test_backdated_workout_changes_nothing_in_the_report(
    archive_client, client, lifter, lifter_api
):
    client.linked_at = ARCHIVED_AT - timedelta(days=30)
    workout = create_planned_workout(lifter, client, due_date=date(2027, 1, 2))
    body = {"programDayRef": workout.id, "startedAt": "2027-01-02T01:00:00Z", "durationMinutes": 60}
    coach_api = archive_client()
    text_before = read_report_text(coach_api, client)

    session_id = lifter_api.post(f"/users/{lifter.id}/sessions", body).json["id"]
    upload_sets(lifter_api, build_set(session_id, weightKg=50))

    assert read_report_text(coach_api, client) == text_before


def read_report_text(coach_api, client):
    pdf = coach_api.get(f"/reports/{client.id}.pdf").data
    return [page.extract_text() for page in PdfReader(BytesIO(pdf)).pages]
