from datetime import timedelta

import pytest

from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.domain.enums import AppointmentOutcome, ClientStatus, Role, Tier, TierStatus
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.services.activity import record_activity
from tests.support.coaching_factories import (
    create_established_client,
    create_marked_appointment,
    create_session_row,
    get_past_date,
    get_past_instant,
)
from tests.support.factories import (
    create_client,
    create_coach,
    create_intake,
    create_managed_client,
)
from tests.support.planned_workout_factories import create_due_workouts, create_planned_workout
from tests.support.session_factories import log_session
from tests.support.sql import count_sql_statements


def get_client_json(api, client):
    return api.as_user(client.coach).get(f"/clients/{client.id}").json


def log_sets(client, workout, set_count):
    create_session_row(client.user, planned_workout_id=workout.id, working_set_count=set_count)


def test_ring_counts_capped_sets_of_the_last_fourteen_dates(api):
    client = create_established_client()
    _outside, oldest, recent, _today = create_due_workouts(client, [14, 13, 2, 0])
    log_sets(client, oldest, 25)
    log_sets(client, recent, 5)

    [item] = api.as_user(client.coach).get("/clients").json["items"]

    assert (item["compliancePercent"], item["complianceRate"]) == (75, 0.75)


def test_two_sessions_of_one_workout_add_up(api):
    client = create_established_client()
    [workout] = create_due_workouts(client, [0])
    log_sets(client, workout, 4)
    log_sets(client, workout, 3)

    assert get_client_json(api, client)["compliancePercent"] == 70


@pytest.mark.parametrize("hour", [0, 23])
def test_workout_of_a_cancelled_appointment_is_left_out(api, hour):
    client = create_established_client()
    create_due_workouts(client, [4, 3, 2])
    create_marked_appointment(client, 3, AppointmentOutcome.CANCELLED, hour)

    assert get_client_json(api, client)["setsPrescribed"] == 20


def test_workouts_due_before_the_client_joined_are_left_out(api):
    client = create_client()
    create_due_workouts(client, [4, 2])

    assert get_client_json(api, client)["compliancePercent"] is None


def test_unmarked_appointments_are_not_missed(api):
    client = create_established_client()
    create_marked_appointment(client, 5, AppointmentOutcome.MISSED)
    create_marked_appointment(client, 3, AppointmentOutcome.SCHEDULED)

    assert get_client_json(api, client)["attentionReasons"] == []


def test_roster_lists_the_most_urgent_client_first(api):
    coach = create_coach(tier=Tier.PAID)
    create_established_client(coach, name="Asha")
    create_client(coach, name="Divya", linked_at=get_past_instant(12))
    create_due_workouts(create_established_client(coach, name="Kabir"), [2])
    rohan = create_established_client(coach, name="Rohan")
    for days_ago in (2, 13):
        create_marked_appointment(rohan, days_ago, AppointmentOutcome.MISSED)

    items = api.as_user(coach).get("/clients").json["items"]

    assert [(item["name"], item["attentionReason"]) for item in items] == [
        ("Rohan", {"code": "missed_sessions", "value": 2}),
        ("Kabir", {"code": "low_compliance", "value": 0}),
        ("Divya", {"code": "check_in_overdue", "value": 12}),
        ("Asha", None),
    ]


def test_demo_client_never_needs_attention(api):
    client = create_managed_client(is_demo=True, linked_at=get_past_instant(40))

    assert get_client_json(api, client)["attentionReason"] is None


def test_client_shows_the_program_week_and_last_workout(api):
    client = create_established_client()
    create_due_workouts(client, [15])
    create_session_row(client.user, days_ago=1)

    item = get_client_json(api, client)

    assert item["program"] == {"week": 3, "weekCount": 8}
    assert item["lastWorkoutDate"] == get_past_date(1).isoformat()


def test_archived_client_shows_no_current_data(api):
    client = create_client(status=ClientStatus.ARCHIVED, archived_at=get_now() - timedelta(days=3))
    create_intake(client.user)
    create_session_row(client.user)

    item = get_client_json(api, client)

    assert (item["lastWorkoutDate"], item["intake"], item["isReadOnly"]) == (None, None, True)


def test_lapsed_tier_marks_the_newest_clients_read_only(api):
    coach = create_coach(tier=Tier.PAID, tier_status=TierStatus.LAPSED)
    for name in "ABCDE":
        create_client(coach, name=name)

    items = api.as_user(coach).get("/clients").json["items"]

    assert [item["isReadOnly"] for item in items] == [False, False, False, True, True]


def add_clients_with_activity(coach, client_count):
    clients = [
        Client(
            coach=coach,
            user=User(role=Role.CLIENT, display_name="Asha", adult_confirmed=True),
            name="Asha",
            goal="Strength",
            status=ClientStatus.ACTIVE,
            linked_at=get_past_instant(30),
        )
        for _ in range(client_count)
    ]
    db.session.add_all(clients)
    db.session.flush()
    for client in clients:
        record_activity(client, ActivityType.JOINED, {})
    for client in clients[::10]:
        log_sets(client, create_due_workouts(client, [2])[0], 8)


def test_roster_and_home_take_the_same_statement_count_for_3_and_200_clients(api):
    coach = create_coach(tier=Tier.PAID)
    coach_api = api.as_user(coach)

    def count_statements():
        paths = ["/clients", "/activity", "/getting-started"]
        return [count_sql_statements(lambda path=path: coach_api.get(path)) for path in paths]

    add_clients_with_activity(coach, 3)
    counts_for_3 = count_statements()
    add_clients_with_activity(coach, 197)

    assert count_statements() == counts_for_3 == [3, 2, 2]
    assert len(coach_api.get("/clients").json["items"]) == 200


def test_sets_of_a_substituted_exercise_count(api):
    client = create_established_client()
    workout = create_planned_workout(client.user, client)

    substitution = {"exerciseId": "push-up", "weightKg": 0}
    log_session(api.as_user(client.user), substitution, substitution, programDayRef=workout.id)

    assert get_client_json(api, client)["compliancePercent"] == 66
