from functools import partial

from kasrat.models.client_note import ClientNote
from tests.access.table import (
    Call,
    address_client,
    build_coach_row,
    build_shared_row,
    build_trainer_row,
)
from tests.support.coaching_factories import (
    ATTESTATION_BODY,
    NEW_CLIENT_BODY,
    create_invite,
    create_invited_client,
)
from tests.support.factories import create_managed_client, save_row

CLIENT = "/clients/<uuid:client_id>"
NOTE = f"{CLIENT}/notes/<uuid:note_id>"
NOTE_BODY = {"text": "Prefers mornings"}


def send_to_client(body):
    return lambda client: Call({"client_id": client.id}, body)


def arrange_invited_client(client, body=None):
    return Call({"client_id": create_invited_client(client.coach).id}, body)


def arrange_demo_client(client):
    return address_client(create_managed_client(client.coach, is_demo=True))


def arrange_note(client, body=None):
    note = save_row(ClientNote(client_id=client.id, text="Knee is sore"))
    return Call({"client_id": client.id, "note_id": note.id}, body)


def arrange_code(_client):
    return Call(json={"code": create_invite().code})


ROWS = [
    build_trainer_row("GET", "/clients"),
    build_trainer_row(
        "POST",
        "/clients",
        lambda _: Call(json=NEW_CLIENT_BODY),
        owner_status=201,
        other_coach_status=201,
    ),
    build_trainer_row("GET", "/activity"),
    build_trainer_row("GET", "/getting-started"),
    build_trainer_row("GET", "/unanswered-notes"),
    build_coach_row("GET", CLIENT, address_client),
    build_coach_row("PUT", CLIENT, send_to_client(NEW_CLIENT_BODY)),
    build_coach_row("DELETE", CLIENT, arrange_demo_client, owner_status=204),
    build_coach_row("PUT", f"{CLIENT}/renewal", send_to_client({"renewalDate": "2027-03-01"})),
    build_coach_row("POST", f"{CLIENT}/archive", address_client),
    build_coach_row("POST", f"{CLIENT}/unarchive", address_client),
    build_coach_row(
        "POST", f"{CLIENT}/manage", partial(arrange_invited_client, body=ATTESTATION_BODY)
    ),
    build_coach_row("POST", f"{CLIENT}/invite", arrange_invited_client),
    build_coach_row("POST", f"{CLIENT}/invite/resend", arrange_invited_client),
    build_coach_row("DELETE", f"{CLIENT}/invite", arrange_invited_client),
    build_coach_row("GET", f"{CLIENT}/notes", address_client),
    build_coach_row("POST", f"{CLIENT}/notes", send_to_client(NOTE_BODY), owner_status=201),
    build_coach_row("PUT", NOTE, partial(arrange_note, body=NOTE_BODY)),
    build_coach_row("DELETE", NOTE, arrange_note, owner_status=204),
    build_shared_row("POST", "/invites/preview", arrange_code),
    build_shared_row("POST", "/invites/redeem", arrange_code),
    build_shared_row("GET", "/me/coach"),
    build_shared_row("DELETE", "/me/coach"),
    build_shared_row("GET", "/invite/<code>", lambda _: Call({"code": "K7QM3X"}), is_public=True),
    build_shared_row("GET", "/.well-known/assetlinks.json", status=404, is_public=True),
    build_shared_row("GET", "/.well-known/apple-app-site-association", status=404, is_public=True),
]
