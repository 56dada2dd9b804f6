from uuid import uuid4

from tests.access.table import Call, build_shared_row, build_trainer_row

ROWS = [
    build_trainer_row("GET", "/me/tier"),
    build_trainer_row(
        "POST",
        "/me/tier/receipts",
        lambda _: Call(json={"receipt": f"stand-in:monthly:{uuid4()}"}),
    ),
    build_shared_row(
        "POST",
        "/me/push-tokens",
        lambda _: Call(json={"platform": "android", "value": "device-token"}),
        status=204,
    ),
]
