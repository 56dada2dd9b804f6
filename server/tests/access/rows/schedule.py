from functools import partial

from kasrat.clock import get_now
from tests.access.table import AccessRow, Call, address_client, build_shared_row
from tests.support.schedule_factories import build_rule_body, create_occurrences

APPOINTMENT_RULE = "/appointments/<uuid:appointment_id>"
RANGE = {"start": "2027-01-11T00:00:00Z", "end": "2027-01-18T00:00:00Z"}

CoachRow = partial(AccessRow, owner="coach")
TrainerOnlyRow = partial(CoachRow, other_coach_status=200, other_athlete_status=403)


def arrange_occurrence(json=None):
    def arrange(client):
        return Call({"appointment_id": create_occurrences(client, weekdays=[1])[0].id}, json)

    return arrange


ROWS = [
    TrainerOnlyRow("GET", "/appointments", lambda _: Call(options={"query_string": RANGE})),
    TrainerOnlyRow("GET", "/appointments/next"),
    build_shared_row("GET", "/me/next-appointment"),
    CoachRow("GET", "/clients/<uuid:client_id>/schedule", address_client),
    CoachRow(
        "POST",
        "/appointments",
        lambda client: Call(json={"clientId": str(client.id), "at": get_now().isoformat()}),
        owner_status=201,
    ),
    CoachRow(
        "POST",
        "/schedule-rules",
        lambda client: Call(json=build_rule_body(client, weekdays=[1])),
        owner_status=201,
    ),
    CoachRow("GET", APPOINTMENT_RULE, arrange_occurrence()),
    CoachRow("DELETE", APPOINTMENT_RULE, arrange_occurrence(), owner_status=204),
    CoachRow("PUT", f"{APPOINTMENT_RULE}/outcome", arrange_occurrence({"outcome": "cancelled"})),
    CoachRow(
        "POST", f"{APPOINTMENT_RULE}/reschedule", arrange_occurrence({"at": get_now().isoformat()})
    ),
    CoachRow(
        "PUT", f"{APPOINTMENT_RULE}/future", arrange_occurrence({"weekdays": [2], "time": "08:00"})
    ),
    CoachRow("DELETE", f"{APPOINTMENT_RULE}/future", arrange_occurrence(), owner_status=204),
]
