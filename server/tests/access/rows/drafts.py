from kasrat.schemas.drafts import ProgramDraftRequest
from kasrat.services.draft_generation import draft_program
from tests.access.table import AccessRow, Call, address_client
from tests.support.factories import create_intake


def arrange_draft_request(client):
    create_intake(client.user)
    return Call(json={"clientId": str(client.id), "weeks": 1})


def arrange_draft(client):
    request = ProgramDraftRequest.model_validate(arrange_draft_request(client).json)
    return Call({"program_id": draft_program(client.coach, request)})


def arrange_acknowledgement(client):
    intake = create_intake(client.user)
    return Call({"client_id": client.id}, {"intakeUpdatedAt": intake.updated_at.isoformat()})


ROWS = [
    AccessRow(
        "POST",
        "/programs/draft",
        arrange_draft_request,
        owner="coach",
        owner_status=201,
        other_athlete_status=403,
    ),
    AccessRow("GET", "/programs/<uuid:program_id>/rationale", arrange_draft, owner="coach"),
    AccessRow("GET", "/clients/<uuid:client_id>/draft-status", address_client, owner="coach"),
    AccessRow(
        "DELETE",
        "/clients/<uuid:client_id>/draft-notice",
        address_client,
        owner="coach",
        owner_status=204,
    ),
    AccessRow("GET", "/clients/<uuid:client_id>/health-review", address_client, owner="coach"),
    AccessRow(
        "POST",
        "/clients/<uuid:client_id>/health-review/acknowledge",
        arrange_acknowledgement,
        owner="coach",
    ),
]
