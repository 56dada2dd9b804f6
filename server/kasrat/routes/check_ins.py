from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.routes.support.request_body import IMAGE_LIMIT
from kasrat.schemas.check_ins import (
    CheckInCreateRequest,
    CheckInDetailResponse,
    CheckInListQuery,
    CheckInListResponse,
    CheckInPhotoListResponse,
    CheckInPhotoQuery,
    CheckInPhotoResponse,
    CheckInPhotoUploadRequest,
    CheckInUpdateRequest,
)
from kasrat.services import check_in_photos, check_ins

blueprint = Blueprint("check_ins", __name__)


@blueprint.get("/users/<uuid:user_id>/checkins")
@declare_endpoint()
def list_check_ins(user_id: UUID, query: CheckInListQuery) -> CheckInListResponse:
    return check_ins.list_check_ins(get_current_user(), user_id, query.cursor)


@blueprint.post("/checkins")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_check_in(json: CheckInCreateRequest) -> CheckInDetailResponse:
    return check_ins.create_check_in(get_current_user(), json)


@blueprint.get("/checkins/<uuid:check_in_id>")
@declare_endpoint()
def get_check_in(check_in_id: UUID) -> CheckInDetailResponse:
    return check_ins.get_check_in(get_current_user(), check_in_id)


@blueprint.put("/checkins/<uuid:check_in_id>")
@declare_endpoint()
def update_check_in(check_in_id: UUID, json: CheckInUpdateRequest) -> CheckInDetailResponse:
    return check_ins.update_check_in(get_current_user(), check_in_id, json)


@blueprint.delete("/checkins/<uuid:check_in_id>")
@declare_endpoint()
def delete_check_in(check_in_id: UUID) -> None:
    check_ins.delete_check_in(get_current_user(), check_in_id)


@blueprint.get("/users/<uuid:user_id>/photos")
@declare_endpoint()
def list_check_in_photos(user_id: UUID) -> CheckInPhotoListResponse:
    return check_in_photos.list_photos(get_current_user(), user_id)


@blueprint.post("/checkins/<uuid:check_in_id>/photos")
@declare_endpoint(status=HTTPStatus.CREATED, file_limit=IMAGE_LIMIT)
def add_check_in_photo(check_in_id: UUID, form: CheckInPhotoUploadRequest) -> CheckInPhotoResponse:
    return check_in_photos.add_photo(get_current_user(), check_in_id, form)


@blueprint.get("/checkins/<uuid:check_in_id>/photos/<uuid:photo_id>")
@declare_endpoint()
def get_check_in_photo(check_in_id: UUID, photo_id: UUID, query: CheckInPhotoQuery) -> Response:
    jpeg = check_in_photos.get_photo_jpeg(
        get_current_user(), check_in_id, photo_id, is_thumbnail=query.size == "thumbnail"
    )
    return Response(jpeg, mimetype="image/jpeg", headers={"Cache-Control": "no-store"})


@blueprint.delete("/checkins/<uuid:check_in_id>/photos/<uuid:photo_id>")
@declare_endpoint()
def delete_check_in_photo(check_in_id: UUID, photo_id: UUID) -> None:
    check_in_photos.delete_photo(get_current_user(), check_in_id, photo_id)
