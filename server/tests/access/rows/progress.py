from functools import partial

from tests.access.table import AccessRow, Call, address_athlete, address_client, build_trainer_row
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.images import build_image, build_upload

USER = "/users/<uuid:user_id>"
CHECK_IN = "/checkins/<uuid:check_in_id>"
PHOTO = f"{CHECK_IN}/photos/<uuid:photo_id>"
CHECK_IN_BODY = {"date": "2026-01-11", "weightKg": 63.2}


def arrange_check_in(client, json=None, **options):
    return Call({"check_in_id": create_check_in(client.user).id}, json, options)


def arrange_photo(client):
    photo = create_photo(create_check_in(client.user))
    return Call({"check_in_id": photo.check_in_id, "photo_id": photo.id})


def arrange_query(client, **query):
    return Call(address_athlete(client).path, options={"query_string": query})


ROWS = [
    *(
        AccessRow("GET", f"{USER}/{resource}", address_athlete)
        for resource in (
            "progress/strength",
            "progress/records",
            "progress/body",
            "progress/calendar",
            "weekly-summaries",
            "checkins",
            "photos",
        )
    ),
    AccessRow(
        "GET", f"{USER}/progress/strength/series", partial(arrange_query, exerciseId="deadlift")
    ),
    AccessRow("GET", f"{USER}/progress/body/series", partial(arrange_query, metric="weight")),
    AccessRow(
        "POST",
        "/checkins",
        lambda client: Call(json=CHECK_IN_BODY | {"userId": str(client.user_id)}),
        owner_status=201,
    ),
    AccessRow("GET", CHECK_IN, arrange_check_in),
    AccessRow("PUT", CHECK_IN, partial(arrange_check_in, json=CHECK_IN_BODY)),
    AccessRow("DELETE", CHECK_IN, arrange_check_in, owner_status=204),
    AccessRow(
        "POST",
        f"{CHECK_IN}/photos",
        lambda client: arrange_check_in(client, data=build_upload(build_image())),
        owner_status=201,
    ),
    AccessRow("GET", PHOTO, arrange_photo),
    AccessRow("DELETE", PHOTO, arrange_photo, owner_status=204),
    AccessRow("GET", "/reports/<uuid:client_id>.pdf", address_client, owner="coach"),
    AccessRow("GET", "/reports/<uuid:client_id>/comment", address_client, owner="coach"),
    AccessRow(
        "PUT",
        "/reports/<uuid:client_id>/comment",
        lambda client: Call(address_client(client).path, {"text": "Well done"}),
        owner="coach",
    ),
    build_trainer_row("GET", "/me/branding"),
    build_trainer_row(
        "PUT", "/me/branding", lambda _: Call(json={"businessName": "Akhara", "color": "#0F766E"})
    ),
    build_trainer_row(
        "PUT", "/me/branding/logo", lambda _: Call(options={"data": build_upload(build_image())})
    ),
    build_trainer_row("DELETE", "/me/branding/logo"),
]
