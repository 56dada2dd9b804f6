from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from kasrat.clock import get_now, get_today
from kasrat.domain.dates import DEFAULT_TIME_ZONE
from kasrat.domain.enums import ClientStatus, ProgramSource, ProgramStatus, SessionStatus
from kasrat.models.base import db
from kasrat.models.program import PlannedWorkout
from kasrat.models.workout_session import WorkoutSession
from kasrat.services.program_assignment import assign_client_programs
from tests.support.api_client import run_concurrently
from tests.support.coaching_factories import create_invited_client
from tests.support.factories import (
    build_health_answers,
    create_client,
    create_client_with_intake,
    create_intake,
    create_lifter,
    save_row,
)
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    create_tested_max,
    get_client_target,
    get_first_set,
    get_personal_target,
)


def get_date(day_offset):
    return get_today(DEFAULT_TIME_ZONE) + timedelta(days=day_offset)


def list_workouts(athlete):
    statement = select(PlannedWorkout).filter_by(athlete_id=athlete.id)
    return db.session.scalars(statement.order_by(PlannedWorkout.due_date)).all()


def list_workout_loads(athlete):
    return [workout.exercises[0]["sets"][0]["loadKg"] for workout in list_workouts(athlete)]


def start_workout(workout):
    session = WorkoutSession(
        user_id=workout.athlete_id,
        planned_workout_id=workout.id,
        status=SessionStatus.IN_PROGRESS,
        started_at=get_now(),
        local_date=get_date(0),
        planned_day_count=3,
    )
    return save_row(session)


def publish_program(api, user, program_id, **body):
    return api.as_user(user).post(f"/programs/{program_id}/publish", body)


def save_revision(api, coach, program, body):
    coach_api = api.as_user(coach)
    revision_id = coach_api.post(f"/programs/{program.id}/revise").json["id"]
    coach_api.put(f"/programs/{revision_id}", body | {"version": 1})
    return revision_id


def test_publish_gives_each_day_a_due_date(api):
    client = create_client()
    draft = create_draft(get_client_target(client))

    publish_program(api, client.coach, draft.id, startDate="2031-01-06", weekdays=[4, 1])

    workouts = api.as_user(client.user).get(f"/programs/{draft.id}/workouts").json["items"]
    assert [(workout["week"], workout["dayId"], workout["dueDate"]) for workout in workouts] == [
        (1, "day-1", "2031-01-06"),
        (1, "day-2", "2031-01-09"),
        (2, "day-1", "2031-01-13"),
        (2, "day-2", "2031-01-16"),
    ]


def test_publish_needs_no_body(api):
    lifter = create_lifter()
    draft = create_draft(get_personal_target(lifter))

    response = api.as_user(lifter).post(f"/programs/{draft.id}/publish")

    assert (response.json["startDate"], response.json["weekdays"]) == (str(get_date(0)), [1, 4])


def test_loads_are_fixed_at_publish(api):
    client = create_client()
    draft = create_draft(get_client_target(client))
    tested_max = create_tested_max(client.user, 100)
    publish_program(api, client.coach, draft.id)

    tested_max.kg = 140

    assert get_first_set(api.as_user(client.user).get(f"/programs/{draft.id}").json)["loadKg"] == 75
    assert list_workout_loads(client.user) == [75] * 4


def test_repeated_publish_notifies_the_client_once(api, gateways):
    client = create_client()
    draft = create_draft(get_client_target(client))

    statuses = [publish_program(api, client.coach, draft.id).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert [(push.user_id, push.title) for push in gateways.push.sent_pushes] == [
        (client.user_id, "Your new plan is ready")
    ]


def test_client_never_sees_the_rationale(api):
    client = create_client()
    create_intake(client.user)
    draft = create_draft(get_client_target(client), source=ProgramSource.AI, rationale="Weak knee")
    publish_program(api, client.coach, draft.id)

    response = api.as_user(client.user).get(f"/programs/{draft.id}")

    assert response.json["rationale"] is None


def test_client_cannot_edit_the_coachs_program(api, client):
    program = create_published_program(get_client_target(client))

    assert api.as_user(client.user).get(f"/programs/{program.id}").json["canEdit"] is False


@pytest.mark.parametrize(
    ("source", "expected_status"), [(ProgramSource.AI, 409), (ProgramSource.MANUAL, 200)]
)
def test_health_flag_blocks_only_generated_programs(api, source, expected_status):
    client = create_client()
    draft = create_draft(get_client_target(client), source=source)
    create_intake(client.user, healthAnswers=build_health_answers(chest_pain=True))

    assert publish_program(api, client.coach, draft.id).status_code == expected_status


@pytest.mark.parametrize(
    ("program_body", "publish_body", "expected_code"),
    [
        (build_program_body(exercise_ids=[]), {}, "program_empty"),
        (build_program_body(day_count=3), {"weekdays": [1, 2, 2]}, "too_few_weekdays"),
        (build_program_body(), {"version": 7}, "program_stale"),
    ],
)
def test_publish_refusals(api, program_body, publish_body, expected_code):
    lifter = create_lifter()
    draft = create_draft(get_personal_target(lifter), program_body)

    assert publish_program(api, lifter, draft.id, **publish_body).json["code"] == expected_code


def test_concurrent_publishes_leave_one_active_program(api):
    client = create_client()
    coach_api = api.as_user(client.coach)
    drafts = [create_draft(get_client_target(client)) for _ in range(3)]

    responses = run_concurrently(
        [partial(coach_api.post, f"/programs/{draft.id}/publish", {}) for draft in drafts]
    )

    assert [response.status_code for response in responses] == [200] * 3
    assert sorted(draft.status for draft in drafts) == ["archived", "archived", "published"]
    assert len(list_workouts(client.user)) == 4


def test_client_sees_the_published_content_until_the_revision_is_published(api):
    client = create_client()
    program = create_published_program(get_client_target(client))
    get_program = partial(api.as_user(client.user).get, f"/programs/{program.id}")
    revision_id = save_revision(api, client.coach, program, build_program_body() | {"title": "New"})
    title_before_publish = get_program().json["title"]

    publish_program(api, client.coach, revision_id)

    assert (title_before_publish, get_program().json["title"]) == ("Strength base", "New")


def test_revision_replaces_only_workouts_that_are_neither_past_nor_started(api):
    client = create_client()
    build_body = partial(build_program_body, 1, 4, pct1RM=None)
    program = create_published_program(
        get_client_target(client), build_body(loadKg=50), start_date=get_date(-1)
    )
    start_workout(list_workouts(client.user)[2])
    revision_id = save_revision(api, client.coach, program, build_body(loadKg=60))

    publish_program(api, client.coach, revision_id)

    assert list_workout_loads(client.user) == [50, 60, 50, 60]


def test_revision_with_a_later_start_date_runs_the_program_again(api):
    client = create_client()
    body = build_program_body(1, 2)
    program = create_published_program(get_client_target(client), body, start_date=get_date(-9))
    revision_id = save_revision(api, client.coach, program, body)

    publish_program(api, client.coach, revision_id, startDate=str(get_date(0)))

    due_dates = [workout.due_date for workout in list_workouts(client.user)]
    assert due_dates == [get_date(-9), get_date(-8), get_date(0), get_date(1)]


def test_unsaved_revision_is_not_listed(api):
    client = create_client()
    program = create_published_program(get_client_target(client))
    coach_api = api.as_user(client.coach)

    coach_api.post(f"/programs/{program.id}/revise")

    items = coach_api.get(f"/programs?clientId={client.id}").json["items"]
    assert [item["status"] for item in items] == ["published"]


def test_published_program_cannot_be_saved_or_deleted(api):
    lifter = create_lifter()
    path = f"/programs/{create_published_program(get_personal_target(lifter)).id}"
    lifter_api = api.as_user(lifter)

    responses = [
        lifter_api.put(path, build_program_body() | {"version": 2}),
        lifter_api.delete(path),
    ]

    assert [response.json["code"] for response in responses] == ["program_not_draft"] * 2


def test_archive_keeps_past_workouts(api):
    client = create_client()
    program = create_published_program(get_client_target(client), start_date=get_date(-1))

    response = api.as_user(client.coach).post(f"/programs/{program.id}/archive")

    assert response.json["status"] == "archived"
    assert [workout.due_date for workout in list_workouts(client.user)] == [get_date(-1)]


def test_client_cannot_replace_the_current_coachs_program(api):
    client = create_client()
    create_published_program(get_client_target(client))
    own_draft = create_draft(get_personal_target(client.user))

    assert publish_program(api, client.user, own_draft.id).json["code"] == "coach_program_active"


@pytest.mark.parametrize(
    ("status", "expected_status"), [(ClientStatus.ACTIVE, 409), (ClientStatus.ARCHIVED, 200)]
)
def test_athlete_can_archive_only_a_former_coachs_program(api, status, expected_status):
    client = create_client(status=status)
    program = create_published_program(get_client_target(client))

    response = api.as_user(client.user).post(f"/programs/{program.id}/archive")

    assert response.status_code == expected_status


def test_athlete_keeps_the_program_after_the_coach_is_deleted(api):
    client = create_client()
    athlete = client.user
    program = create_published_program(get_client_target(client))

    db.session.delete(client.coach)

    assert api.as_user(athlete).get(f"/programs/{program.id}").json["status"] == "published"
    assert len(list_workouts(athlete)) == 4


def test_program_of_an_invited_client_replaces_their_own_on_assignment(api):
    client = create_client(user=None, status=ClientStatus.INVITED)
    draft = create_draft(get_client_target(client))
    publish_program(api, client.coach, draft.id)
    lifter = create_lifter()
    own_program = create_published_program(get_personal_target(lifter))

    assign_client_programs(client, lifter)

    assert own_program.status is ProgramStatus.ARCHIVED
    assert [workout.program_id for workout in list_workouts(lifter)] == [draft.id] * 4


@pytest.mark.parametrize("is_via_template", [False, True])
def test_copy_of_a_generated_program_is_blocked_by_the_health_flag(api, is_via_template):
    client = create_client_with_intake(healthAnswers=build_health_answers(chest_pain=True))
    coach_api = api.as_user(client.coach)
    other_target = get_client_target(create_client(client.coach))
    program_id = create_draft(other_target, source=ProgramSource.AI).id
    if is_via_template:
        program_id = coach_api.post(f"/programs/{program_id}/copy", {"isTemplate": True}).json["id"]

    copy = coach_api.post(f"/programs/{program_id}/copy", {"clientId": client.id}).json

    assert publish_program(api, client.coach, copy["id"]).json["code"] == "health_flagged"


def test_generated_program_needs_the_intake_of_an_invited_client(api):
    client = create_invited_client()
    draft = create_draft(get_client_target(client), source=ProgramSource.AI)

    assert publish_program(api, client.coach, draft.id).json["code"] == "intake_missing"


def test_copy_for_another_client_has_no_rationale(api):
    client = create_client()
    draft = create_draft(get_client_target(client), source=ProgramSource.AI, rationale="Weak knee")
    body = {"clientId": create_client(client.coach).id}

    copy = api.as_user(client.coach).post(f"/programs/{draft.id}/copy", body).json

    assert copy["rationale"] is None
