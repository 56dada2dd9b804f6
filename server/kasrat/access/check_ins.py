"""Authorized access to check-ins and their photos."""

from uuid import UUID

from sqlalchemy import ColumnElement

from kasrat.access.athletes import (
    AthleteAccess,
    get_athlete_history_access,
    get_personal_data_write_access,
)
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn, CheckInPhoto
from kasrat.models.user import User


def build_check_in_filter(access: AthleteAccess) -> ColumnElement[bool]:
    """Return the condition that selects the check-ins which the viewer may read."""
    condition = CheckIn.user_id == access.athlete.id
    if access.visible_until is None:
        return condition
    return condition & (CheckIn.updated_at <= access.visible_until)


def get_readable_check_in(viewer: User, check_in_id: UUID) -> tuple[CheckIn, AthleteAccess]:
    check_in = db.session.get(CheckIn, check_in_id)
    if check_in is None:
        raise NotFoundError("check-in")
    try:
        access = get_athlete_history_access(viewer, check_in.user_id)
    except NotFoundError:
        # The message must not differ from that of an unknown id.
        raise NotFoundError("check-in") from None
    if access.visible_until and check_in.updated_at > access.visible_until:
        raise NotFoundError("check-in")
    return check_in, access


def get_writable_check_in(viewer: User, check_in_id: UUID) -> tuple[CheckIn, AthleteAccess]:
    check_in, _ = get_readable_check_in(viewer, check_in_id)
    return check_in, get_personal_data_write_access(viewer, check_in.user_id)


def get_readable_photo(viewer: User, check_in_id: UUID, photo_id: UUID) -> CheckInPhoto:
    check_in, access = get_readable_check_in(viewer, check_in_id)
    photo = db.session.get(CheckInPhoto, photo_id)
    if (
        photo is None
        or photo.check_in_id != check_in.id
        or not access.can_see_private_content(photo.created_at)
    ):
        raise NotFoundError("photo")
    return photo
