from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from kasrat.clock import get_now
from kasrat.domain.enums import AppointmentOutcome, ClientStatus
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from tests.support.api_client import run_concurrently
from tests.support.factories import create_client, create_lifter
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.program_factories import (
    create_published_program,
    create_tested_max,
    get_client_target,
    get_first_set,
)
from tests.support.schedule_factories import create_appointment
from tests.support.session_factories import (
    build_set,
    log_past_session,
    log_session,
    start_session,
    upload_sets,
)


def test_start_returns_the_suggestion_for_each_prescribed_entry(lifter, lifter_api):
    log_session(lifter_api, *[{"weightKg": 60, "reps": 10, "rpe": 8}] * 3)

    session = start_session(lifter_api, programDayRef=create_planned_workout(lifter).id)

    suggestion = session["lastValues"]["entry-1"]["suggestion"]
    assert (suggestion["weightsKg"], suggestion["targetReps"]) == ([62.5, 62.5, 62.5], 8)


def test_concurrent_starts_open_one_session(lifter_api):
    sessions = run_concurrently([lambda: start_session(lifter_api, id=uuid4())] * 5)

    assert len({session["id"] for session in sessions}) == 1


def test_repeated_replacing_start_returns_the_same_session(lifter_api):
    request = {"id": uuid4(), "replaceOpenSession": True}
    first_session = start_session(lifter_api, **request)

    assert start_session(lifter_api, **request) == first_session


def test_replaced_session_closes_at_its_last_set(lifter_api):
    with time_machine.travel("2027-01-11T01:00:00Z"):
        session_id = start_session(lifter_api)["id"]
    with time_machine.travel("2027-01-12T01:00:00Z"):
        upload_sets(lifter_api, build_set(session_id, loggedAt="2027-01-11T01:20:00Z"))

        start_session(lifter_api, replaceOpenSession=True)

    assert lifter_api.get(f"/sessions/{session_id}").json["finishedAt"] == "2027-01-11T01:20:00Z"


def test_sets_queued_on_another_phone_survive_a_replacing_start(lifter_api):
    session_id = start_session(lifter_api)["id"]
    start_session(lifter_api, replaceOpenSession=True)

    assert upload_sets(lifter_api, build_set(session_id))[0]["status"] == "stored"


def test_start_refuses_another_athletes_workout(lifter_api):
    workout = create_planned_workout(create_lifter())

    assert lifter_api.post("/sessions/start", {"programDayRef": workout.id}).status_code == 404


def test_open_session_keeps_its_prescription_when_the_plan_changes(lifter, lifter_api):
    workout = create_planned_workout(lifter)
    session = start_session(lifter_api, programDayRef=workout.id)

    workout.exercises = []

    assert lifter_api.get(f"/sessions/{session['id']}").json == session


def test_repeated_finish_returns_the_same_summary(lifter_api):
    summary = log_session(lifter_api, {})

    assert lifter_api.post(f"/sessions/{summary['id']}/finish").json == summary


def test_totals_leave_out_warm_ups(lifter_api):
    summary = log_session(lifter_api, {"kind": "warm_up"}, {"weightKg": 62.5, "reps": 8})

    assert (summary["workingSetCount"], summary["volumeKg"]) == (1, 500)


def test_session_across_midnight_belongs_to_its_start_date(lifter_api):
    with time_machine.travel("2027-01-11T23:50:00+05:30", tick=False):
        session_id = start_session(lifter_api)["id"]
    with time_machine.travel("2027-01-12T00:20:00+05:30", tick=False):
        upload_sets(lifter_api, build_set(session_id))
        summary = lifter_api.post(f"/sessions/{session_id}/finish").json

    started_at, finished_at = map(
        datetime.fromisoformat, (summary["startedAt"], summary["finishedAt"])
    )
    assert (summary["localDate"], finished_at - started_at) == ("2027-01-11", timedelta(minutes=30))


def test_history_pages_hold_each_session_once(lifter, lifter_api):
    session_ids = [log_session(lifter_api, {})["id"] for _ in range(3)]
    path = f"/users/{lifter.id}/sessions"

    first_page = lifter_api.get(path, query_string={"limit": 2}).json
    last_page = lifter_api.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == session_ids[::-1]


def test_coach_does_not_see_a_note_from_before_the_link(api, lifter, lifter_api):
    session_id = log_session(lifter_api, {})["id"]
    lifter_api.put(f"/sessions/{session_id}/note", {"text": "Private"})
    client = create_client(user=lifter)

    assert api.as_user(client.coach).get(f"/sessions/{session_id}").json["note"] == ""


def test_former_coach_does_not_see_a_session_backdated_after_archiving(api, lifter, lifter_api):
    client = create_client(user=lifter, status=ClientStatus.ARCHIVED, archived_at=get_now())

    log_past_session(lifter_api, lifter, {})

    assert api.as_user(client.coach).get(f"/users/{lifter.id}/sessions").json["items"] == []


def test_coach_reply_appears_on_today(api, lifter, lifter_api):
    client = create_client(user=lifter)
    session_id = log_session(lifter_api, {})["id"]

    api.as_user(client.coach).put(f"/sessions/{session_id}/reply", {"text": "Go up next week"})

    today = lifter_api.get(f"/users/{lifter.id}/today").json
    assert today["coachReply"]["text"] == "Go up next week"


def test_coach_cannot_comment_on_a_session_from_before_the_link(api, lifter, lifter_api):
    session_id = log_session(lifter_api, {})["id"]
    client = create_client(user=lifter)

    assert api.as_user(client.coach).get(f"/sessions/{session_id}").json["canComment"] is False


@pytest.mark.parametrize(
    ("is_logged_by_coach", "expected_outcome"),
    [(True, AppointmentOutcome.COMPLETED), (False, AppointmentOutcome.SCHEDULED)],
)
@time_machine.travel("2027-01-11T06:00:00Z")
def test_only_an_in_person_session_completes_the_appointment(
    api, lifter, is_logged_by_coach, expected_outcome
):
    client = create_client(user=lifter)
    appointment = create_appointment(client)

    log_session(api.as_user(client.coach if is_logged_by_coach else lifter), {}, userId=lifter.id)

    assert (
        db.session.scalar(select(Appointment.outcome).filter_by(id=appointment.id))
        is expected_outcome
    )


def test_open_session_is_unchanged_by_a_new_1rm_and_a_republish(api, lifter, lifter_api):
    client = create_client(user=lifter)
    create_tested_max(lifter, 100)
    program = create_published_program(get_client_target(client))
    workout = lifter_api.get(f"/users/{lifter.id}/today").json["upcomingWorkouts"][0]
    session = start_session(lifter_api, programDayRef=workout["id"])
    coach_api = api.as_user(client.coach)

    coach_api.put(f"/users/{lifter.id}/one-rep-maxes/back-squat", {"kg": 140})
    revision_id = coach_api.post(f"/programs/{program.id}/revise").json["id"]
    published_program = coach_api.post(f"/programs/{revision_id}/publish").json

    assert get_first_set(published_program)["loadKg"] == 107.5
    assert lifter_api.get(f"/sessions/{session['id']}").json == session


def test_past_session_cannot_end_in_the_future(lifter, lifter_api):
    started_at = (get_now() - timedelta(minutes=5)).isoformat()

    session = log_past_session(lifter_api, lifter, {}, started_at=started_at)

    assert datetime.fromisoformat(session["finishedAt"]) <= get_now()
