"""A seeded sequence of every kind of write to one athlete's log, made through the API."""

from datetime import UTC, datetime, timedelta
from random import Random

import time_machine

from kasrat.clock import get_now, get_today
from tests.imports.samples import HEVY_HEADER, import_file
from tests.support.coaching_factories import create_invite
from tests.support.factories import create_intake, create_lifter, create_managed_client
from tests.support.program_factories import build_program_body, create_draft, get_personal_target
from tests.support.session_factories import build_set, start_session, upload_sets

START_TIME = datetime(2027, 1, 17, 12, tzinfo=UTC)
TIME_ZONES = ["Asia/Kolkata", "Pacific/Kiritimati", "Pacific/Pago_Pago"]
EXERCISE_IDS = ["bench-press", "back-squat"]
# 100 kg x 1 and 75 kg x 10 have the same load basis.
WEIGHTS_AND_REPS = [(100, 1), (75, 10), (60, 10), (60, 15), (80, 5), (82.5, 5)]


def simulate_writes(api, seed, write_count):
    """Yield the simulation after each write, with the clock stopped."""
    with time_machine.travel(START_TIME, tick=False) as clock:
        simulation = LogSimulation(api, clock, Random(seed))
        for _ in range(write_count):
            clock.shift(timedelta(minutes=1))
            simulation.make_random_write()
            yield simulation


class LogSimulation:
    def __init__(self, api, clock, random):
        self.api, self.clock, self.random = api, clock, random
        self.athlete = create_lifter()
        self.athlete_api = api.as_user(self.athlete)
        self.session_ids = []
        self.import_ids = []
        # The first upload of each set's highest revision, which the server must keep.
        self.latest_set_by_id = {}
        create_intake(self.athlete, daysPerWeek=2)

    def make_random_write(self):
        weight_by_write = {
            self.add_past_session: 8,
            self.start_session: 4,
            self.finish_session: 3,
            self.add_late_sets: 2,
            self.revise_sets: 3,
            self.empty_session: 1,
            self.delete_session: 1,
            self.import_sessions: 2,
            self.undo_import: 1,
            self.receive_managed_history: 1,
            self.change_time_zone: 1,
            self.publish_program: 1,
            self.advance_clock: 4,
        }
        [write] = self.random.choices(list(weight_by_write), list(weight_by_write.values()))
        write()

    def choose_past_time(self):
        return get_now() - timedelta(minutes=self.random.randrange(24 * 60, 24 * 24 * 60))

    def choose_session_ids(self):
        """Return one session id, or none when the log is empty."""
        return self.random.sample(self.session_ids, min(1, len(self.session_ids)))

    def choose_set_fields(self):
        weight_kg, reps = self.random.choice(WEIGHTS_AND_REPS)
        return {
            "exerciseId": self.random.choice(EXERCISE_IDS),
            "weightKg": weight_kg,
            "reps": reps,
            "kind": self.random.choice(["working"] * 4 + ["warm_up"]),
            "setPosition": self.random.randrange(100),
            "isDeleted": False,
        }

    def upload(self, user_api, sets):
        if not sets:
            return
        assert all(result["status"] != "rejected" for result in upload_sets(user_api, *sets))
        for item in sets:
            if (
                item["revision"]
                > self.latest_set_by_id.get(item["id"], {"revision": 0})["revision"]
            ):
                self.latest_set_by_id[item["id"]] = item

    def add_sets(self, user_api, session_id):
        set_count = self.random.randrange(5)
        sets = [
            build_set(session_id, revision=1, **self.choose_set_fields()) for _ in range(set_count)
        ]
        self.upload(user_api, sets)

    def add_past_session(self, user_api=None, user=None):
        user_api, user = user_api or self.athlete_api, user or self.athlete
        body = {"startedAt": self.choose_past_time().isoformat(), "durationMinutes": 60}
        self.session_ids.append(user_api.post(f"/users/{user.id}/sessions", body).json["id"])
        self.add_sets(user_api, self.session_ids[-1])

    def start_session(self):
        self.session_ids.append(start_session(self.athlete_api, replaceOpenSession=True)["id"])
        self.add_sets(self.athlete_api, self.session_ids[-1])

    def finish_session(self):
        self.athlete_api.post(f"/sessions/{start_session(self.athlete_api)['id']}/finish")

    def add_late_sets(self):
        for session_id in self.choose_session_ids():
            self.add_sets(self.athlete_api, session_id)

    def revise_sets(self):
        """Upload edits, deletions, duplicates and delayed older revisions in one batch."""
        stored_sets = list(self.latest_set_by_id.values())
        sets = [
            item
            | self.choose_set_fields()
            | {"revision": self.random.randint(1, 4), "isDeleted": self.random.random() < 0.3}
            for item in self.random.choices(stored_sets, k=min(3, len(stored_sets)))
            for _ in range(self.random.randint(1, 2))
        ]
        self.upload(self.athlete_api, sets)

    def empty_session(self):
        session_ids = self.choose_session_ids()
        tombstones = [
            item | {"revision": item["revision"] + 1, "isDeleted": True}
            for item in self.latest_set_by_id.values()
            if item["sessionId"] in session_ids
        ]
        self.upload(self.athlete_api, tombstones)

    def delete_session(self):
        for session_id in self.choose_session_ids():
            assert self.athlete_api.delete(f"/sessions/{session_id}").status_code == 204
            self.session_ids.remove(session_id)
            self.latest_set_by_id = {
                set_id: item
                for set_id, item in self.latest_set_by_id.items()
                if item["sessionId"] != session_id
            }

    def import_sessions(self):
        times = [f"{self.choose_past_time():%Y-%m-%d %H:%M}" for _ in range(3)]
        rows = [f"Push,{at},{at},Bench Press (Barbell),normal,77.5,8\n" for at in times]
        response = import_file(self.athlete_api, HEVY_HEADER + "".join(rows))
        self.import_ids.append(response.json["id"])

    def undo_import(self):
        if self.import_ids:
            assert self.athlete_api.delete(f"/imports/{self.import_ids.pop(0)}").status_code == 204

    def receive_managed_history(self):
        client = create_managed_client()
        coach_api = self.api.as_user(client.coach)
        for _ in range(self.random.randrange(4)):
            self.add_past_session(coach_api, client.user)
        self.add_sets(coach_api, start_session(coach_api, userId=str(client.user_id))["id"])
        response = self.athlete_api.post("/invites/redeem", {"code": create_invite(client).code})
        assert response.status_code == 200

    def change_time_zone(self):
        response = self.athlete_api.patch("/me", {"timeZone": self.random.choice(TIME_ZONES)})
        assert response.status_code == 200

    def publish_program(self):
        body = build_program_body(day_count=self.random.randint(1, 3))
        draft = create_draft(get_personal_target(self.athlete), body)
        start_date = get_today(self.athlete.time_zone) + timedelta(days=self.random.randrange(5))
        path = f"/programs/{draft.id}/publish"
        assert self.athlete_api.post(path, {"startDate": str(start_date)}).status_code == 200

    def advance_clock(self):
        self.clock.shift(timedelta(hours=self.random.randrange(72)))
