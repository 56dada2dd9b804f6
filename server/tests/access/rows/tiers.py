from uuid import uuid4

from tests.access.table import AccessRow, Call, build_shared_row

TRAINER_ONLY = {"owner": "coach", "other_coach_status": 200, "other_athlete_status": 403}

ROWS = [
    AccessRow("GET", "/me/tier", **TRAINER_ONLY),
    AccessRow(
        "POST",
        "/me/tier/receipts",
        lambda _: Call(json={"receipt": f"stand-in:monthly:{uuid4()}"}),
        **TRAINER_ONLY,
    ),
    build_shared_row(
        "POST",
        "/me/push-tokens",
        lambda _: Call(json={"platform": "android", "value": "device-token"}),
        status=204,
    ),
]
