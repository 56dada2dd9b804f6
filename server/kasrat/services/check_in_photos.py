from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kasrat.access.athletes import get_athlete_history_access
from kasrat.access.check_ins import (
    build_check_in_filter,
    get_readable_photo,
    get_writable_check_in,
)
from kasrat.blocking import run_blocking
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn, CheckInPhoto
from kasrat.models.user import User
from kasrat.schemas.check_ins import (
    CheckInPhotoListResponse,
    CheckInPhotoResponse,
    CheckInPhotoUploadRequest,
)
from kasrat.services.check_ins import emit_check_in_change
from kasrat.services.images import process_photo

MAX_PHOTO_COUNT = 6


def list_photos(viewer: User, user_id: UUID) -> CheckInPhotoListResponse:
    """Return the photos that viewer may see, oldest first."""
    access = get_athlete_history_access(viewer, user_id)
    rows = db.session.execute(
        select(
            CheckInPhoto.id,
            CheckInPhoto.check_in_id,
            CheckInPhoto.created_at,
            CheckIn.date,
            CheckIn.weight_kg,
        )
        .join(CheckIn)
        .where(build_check_in_filter(access))
        .order_by(CheckIn.date, CheckInPhoto.created_at)
    )
    return CheckInPhotoListResponse(
        items=[
            CheckInPhotoResponse.model_validate(row)
            for row in rows
            if access.can_see_private_content(row.created_at)
        ]
    )


def add_photo(
    viewer: User, check_in_id: UUID, request: CheckInPhotoUploadRequest
) -> CheckInPhotoResponse:
    """Store the photo. A retry with the same id returns the stored one."""
    check_in, _ = get_writable_check_in(viewer, check_in_id)
    upload = request.file.read()
    processed = run_blocking(lambda: process_photo(upload))

    # The row lock keeps concurrent uploads within MAX_PHOTO_COUNT.
    db.session.refresh(check_in, with_for_update=True)
    photo = db.session.get(CheckInPhoto, request.id) if request.id else None
    if photo is None:
        if len(check_in.photos) >= MAX_PHOTO_COUNT:
            message = f"a check-in holds at most {MAX_PHOTO_COUNT} photos"
            raise ApiError(HTTPStatus.CONFLICT, "photo_limit_reached", message)
        photo = CheckInPhoto(
            id=request.id, content=processed.content, thumbnail=processed.thumbnail
        )
        check_in.photos.append(photo)
    elif photo.check_in_id != check_in.id:
        raise NotFoundError("photo")
    db.session.commit()
    emit_check_in_change(check_in.user_id)
    return CheckInPhotoResponse(
        id=photo.id, check_in_id=check_in.id, date=check_in.date, weight_kg=check_in.weight_kg
    )


def get_photo_jpeg(viewer: User, check_in_id: UUID, photo_id: UUID, *, is_thumbnail: bool) -> bytes:
    photo = get_readable_photo(viewer, check_in_id, photo_id)
    return photo.thumbnail if is_thumbnail else photo.content


def delete_photo(viewer: User, check_in_id: UUID, photo_id: UUID) -> None:
    check_in, _ = get_writable_check_in(viewer, check_in_id)
    db.session.delete(get_readable_photo(viewer, check_in_id, photo_id))
    db.session.commit()
    emit_check_in_change(check_in.user_id)
