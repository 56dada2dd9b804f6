from kasrat.clock import get_now
from tests.access.table import (
    Call,
    address_client,
    build_coach_row,
    build_shared_row,
    build_trainer_row,
)
from tests.support.schedule_factories import build_rule_body, create_occurrences

APPOINTMENT_RULE = "/appointments/<uuid:appointment_id>"
RANGE = {"start": "2027-01-11T00:00:00Z", "end": "2027-01-18T00:00:00Z"}


def arrange_occurrence(json=None):
    def arrange(client):
        return Call({"appointment_id": create_occurrences(client, weekdays=[1])[0].id}, json)

    return arrange


ROWS = [
    build_trainer_row("GET", "/appointments", lambda _: Call(options={"query_string": RANGE})),
    build_trainer_row("GET", "/appointments/next"),
    build_shared_row("GET", "/me/next-appointment"),
    build_coach_row("GET", "/clients/<uuid:client_id>/schedule", address_client),
    build_coach_row(
        "POST",
        "/appointments",
        lambda client: Call(json={"clientId": str(client.id), "at": get_now().isoformat()}),
        owner_status=201,
    ),
    build_coach_row(
        "POST",
        "/schedule-rules",
        lambda client: Call(json=build_rule_body(client, weekdays=[1])),
        owner_status=201,
    ),
    build_coach_row("GET", APPOINTMENT_RULE, arrange_occurrence()),
    build_coach_row("DELETE", APPOINTMENT_RULE, arrange_occurrence(), owner_status=204),
    build_coach_row(
        "PUT", f"{APPOINTMENT_RULE}/outcome", arrange_occurrence({"outcome": "cancelled"})
    ),
    build_coach_row(
        "POST", f"{APPOINTMENT_RULE}/reschedule", arrange_occurrence({"at": get_now().isoformat()})
    ),
    build_coach_row(
        "PUT", f"{APPOINTMENT_RULE}/future", arrange_occurrence({"weekdays": [2], "time": "08:00"})
    ),
    build_coach_row("DELETE", f"{APPOINTMENT_RULE}/future", arrange_occurrence(), owner_status=204),
]
