from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.clients import (
    ClientCreateRequest,
    ClientDetailResponse,
    ClientListResponse,
    ClientUpdateRequest,
    ManagedClientRequest,
    RenewalRequest,
)
from kasrat.services import clients, managed_clients, roster

blueprint = Blueprint("clients", __name__)


@blueprint.get("/clients")
@declare_endpoint()
def list_clients() -> ClientListResponse:
    return roster.list_clients(get_current_user())


@blueprint.post("/clients")
@declare_endpoint(status=HTTPStatus.CREATED)
def add_client(json: ClientCreateRequest) -> ClientDetailResponse:
    return clients.add_client(get_current_user(), json)


@blueprint.get("/clients/<uuid:client_id>")
@declare_endpoint()
def get_client(client_id: UUID) -> ClientDetailResponse:
    return roster.get_client(get_current_user(), client_id)


@blueprint.put("/clients/<uuid:client_id>")
@declare_endpoint()
def update_client(client_id: UUID, json: ClientUpdateRequest) -> ClientDetailResponse:
    return clients.update_client(get_current_user(), client_id, json)


@blueprint.delete("/clients/<uuid:client_id>")
@declare_endpoint()
def delete_demo_client(client_id: UUID) -> None:
    clients.delete_demo_client(get_current_user(), client_id)


@blueprint.put("/clients/<uuid:client_id>/renewal")
@declare_endpoint()
def set_renewal_date(client_id: UUID, json: RenewalRequest) -> ClientDetailResponse:
    return clients.set_renewal_date(get_current_user(), client_id, json.renewal_date)


@blueprint.post("/clients/<uuid:client_id>/archive")
@declare_endpoint()
def archive_client(client_id: UUID) -> ClientDetailResponse:
    return clients.archive_client(get_current_user(), client_id)


@blueprint.post("/clients/<uuid:client_id>/unarchive")
@declare_endpoint()
def unarchive_client(client_id: UUID) -> ClientDetailResponse:
    return clients.unarchive_client(get_current_user(), client_id)


@blueprint.post("/clients/<uuid:client_id>/manage")
@declare_endpoint()
def manage_client(client_id: UUID, json: ManagedClientRequest) -> ClientDetailResponse:
    """Coach the client without the app. The body passes validation only with both attestations."""
    return managed_clients.manage_client(get_current_user(), client_id)
