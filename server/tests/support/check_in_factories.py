from datetime import date
from decimal import Decimal

from kasrat.models.check_in import CheckIn, CheckInPhoto
from tests.support.factories import save_row
from tests.support.images import build_image


def create_check_in(user, **columns):
    defaults = {"user_id": user.id, "date": date(2026, 1, 11), "weight_kg": Decimal("63.2")}
    return save_row(CheckIn(**defaults | columns))


def create_photo(check_in, **columns):
    jpeg = build_image()
    return save_row(CheckInPhoto(check_in=check_in, content=jpeg, thumbnail=jpeg, **columns))


def get_photo_path(photo):
    return f"/checkins/{photo.check_in_id}/photos/{photo.id}"
