"""Check-ins: body weight, tape measurements and a note on one date."""

from datetime import timedelta
from decimal import Decimal
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from kasrat.access.athletes import (
    AthleteAccess,
    get_athlete_history_access,
    get_personal_data_write_access,
)
from kasrat.access.check_ins import (
    build_check_in_filter,
    get_readable_check_in,
    get_writable_check_in,
)
from kasrat.access.clients import find_active_client, is_client_read_only
from kasrat.clock import get_now, get_today
from kasrat.domain.activity import ActivityType
from kasrat.domain.body_fat import calculate_body_fat_pct
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.intake import Intake
from kasrat.models.user import User
from kasrat.schemas.check_ins import (
    CheckInCreateRequest,
    CheckInDetailResponse,
    CheckInListResponse,
    CheckInResponse,
    CheckInUpdateRequest,
)
from kasrat.services.activity import delete_subject_activity, record_activity
from kasrat.services.live_updates import emit_athlete_change

PAGE_SIZE = 10
# A phone that has crossed time zones can be one date ahead of the profile's time zone.
FUTURE_DATE_TOLERANCE = timedelta(days=1)


def list_check_ins(viewer: User, user_id: UUID, offset: int) -> CheckInListResponse:
    access = get_athlete_history_access(viewer, user_id)
    check_ins = db.session.scalars(
        select(CheckIn)
        .options(selectinload(CheckIn.photos))
        .where(build_check_in_filter(access))
        .order_by(CheckIn.date.desc(), CheckIn.created_at.desc())
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return CheckInListResponse(
        items=[build_response(check_in, access) for check_in in check_ins[:PAGE_SIZE]],
        next_cursor=offset + PAGE_SIZE if len(check_ins) > PAGE_SIZE else None,
    )


def get_check_in(viewer: User, check_in_id: UUID) -> CheckInDetailResponse:
    check_in, access = get_readable_check_in(viewer, check_in_id)
    return CheckInDetailResponse(
        **dict(build_response(check_in, access)),
        weight_change_kg=find_weight_change(check_in, access),
        can_edit=access.client is None
        or (access.athlete.is_managed and not is_client_read_only(viewer, access.client)),
    )


def create_check_in(viewer: User, request: CheckInCreateRequest) -> CheckInDetailResponse:
    """Create the check-in. A retry with the same id updates it instead."""
    access = get_personal_data_write_access(viewer, request.user_id or viewer.id)
    check_in_id = request.id or uuid4()
    db.session.execute(
        insert(CheckIn)
        .values(
            id=check_in_id,
            user_id=access.athlete.id,
            date=request.date,
            weight_kg=request.weight_kg,
        )
        .on_conflict_do_nothing()
    )
    check_in = db.session.get_one(CheckIn, check_in_id)
    if check_in.user_id != access.athlete.id:
        raise NotFoundError("check-in")
    store_check_in(check_in, access, request)
    return get_check_in(viewer, check_in.id)


def update_check_in(
    viewer: User, check_in_id: UUID, request: CheckInUpdateRequest
) -> CheckInDetailResponse:
    store_check_in(*get_writable_check_in(viewer, check_in_id), request)
    return get_check_in(viewer, check_in_id)


def delete_check_in(viewer: User, check_in_id: UUID) -> None:
    check_in, _ = get_writable_check_in(viewer, check_in_id)
    delete_subject_activity(check_in.id)
    db.session.delete(check_in)
    db.session.commit()
    emit_check_in_change(check_in.user_id)


def store_check_in(check_in: CheckIn, access: AthleteAccess, request: CheckInUpdateRequest) -> None:
    if request.date > get_today(access.athlete.time_zone) + FUTURE_DATE_TOLERANCE:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "check_in_in_future", "date must not be after today"
        )
    for field_name in CheckInUpdateRequest.model_fields:
        setattr(check_in, field_name, getattr(request, field_name))
    check_in.updated_at = get_now()
    set_body_fat(check_in, db.session.get(Intake, check_in.user_id))
    record_check_in_activity(check_in, access)
    db.session.commit()
    emit_check_in_change(check_in.user_id)


def set_body_fat(check_in: CheckIn, intake: Intake | None) -> None:
    sex, height_cm = (intake.sex, intake.height_cm) if intake else (None, None)
    check_in.body_fat_pct = calculate_body_fat_pct(
        sex, height_cm, check_in.neck_cm, check_in.waist_cm, check_in.hip_cm
    )


def recalculate_body_fat(intake: Intake) -> None:
    """Apply a corrected height or sex to the athlete's check-ins. The caller commits."""
    for check_in in db.session.scalars(select(CheckIn).where(CheckIn.user_id == intake.user_id)):
        set_body_fat(check_in, intake)


def record_check_in_activity(check_in: CheckIn, access: AthleteAccess) -> None:
    """Write the coach's feed event, replacing that of an earlier version of check_in."""
    client = find_active_client(check_in.user_id)
    if client is None or (client.linked_at and check_in.created_at < client.linked_at):
        return
    weight_change_kg = find_weight_change(check_in, access)
    delete_subject_activity(check_in.id)
    record_activity(
        client,
        ActivityType.CHECK_IN,
        {
            "weightKg": float(check_in.weight_kg),
            "weightChangeKg": None if weight_change_kg is None else float(weight_change_kg),
        },
        subject_id=check_in.id,
        at=check_in.created_at,
        deduplication_key=f"check_in:{check_in.id}",
    )


def emit_check_in_change(user_id: UUID) -> None:
    emit_athlete_change(user_id, ["checkIns", "progress"], coach_topics=["clients", "activity"])


def find_weight_change(check_in: CheckIn, access: AthleteAccess) -> Decimal | None:
    previous_weight_kg = db.session.scalar(
        select(CheckIn.weight_kg)
        .where(
            build_check_in_filter(access),
            tuple_(CheckIn.date, CheckIn.created_at) < (check_in.date, check_in.created_at),
        )
        .order_by(CheckIn.date.desc(), CheckIn.created_at.desc())
        .limit(1)
    )
    return None if previous_weight_kg is None else check_in.weight_kg - previous_weight_kg


def build_response(check_in: CheckIn, access: AthleteAccess) -> CheckInResponse:
    photo_ids = [
        photo.id for photo in check_in.photos if access.can_see_private_content(photo.created_at)
    ]
    return CheckInResponse(
        id=check_in.id,
        user_id=check_in.user_id,
        date=check_in.date,
        weight_kg=check_in.weight_kg,
        waist_cm=check_in.waist_cm,
        neck_cm=check_in.neck_cm,
        hip_cm=check_in.hip_cm,
        body_fat_pct=check_in.body_fat_pct,
        note=check_in.note if access.can_see_private_content(check_in.created_at) else "",
        photo_ids=photo_ids,
        photo_urls=[f"/checkins/{check_in.id}/photos/{photo_id}" for photo_id in photo_ids],
    )
