"""Weekly check-ins, two drawn progress photos, report branding and weekly summaries."""

import math
from datetime import timedelta
from decimal import Decimal
from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy import select

from dev.sample_data.people import HISTORY_WEEK_COUNT, SamplePeople
from kasrat.access.athletes import AthleteAccess
from kasrat.clock import get_now
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import Goal, Sex
from kasrat.domain.units import round_half_up
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn, CheckInPhoto
from kasrat.models.intake import Intake
from kasrat.models.report import ReportBranding
from kasrat.models.user import User
from kasrat.services.check_ins import record_check_in_activity, set_body_fat
from kasrat.services.images import process_photo
from kasrat.services.weekly_summary_job import write_all_summaries

WEEKLY_CHANGE_KG = {Goal.FAT_LOSS: -0.3, Goal.GAIN: 0.2, Goal.STRENGTH: 0.05, Goal.MAINTAIN: 0}
# Divya's check-in is overdue, which puts her under "Needs attention".
DAYS_SINCE_CHECK_IN = {"priya": 1, "kabir": 7, "divya": 12}
DEFAULT_DAYS_SINCE_CHECK_IN = 3


def add_sample_data(people: SamplePeople) -> None:
    for key, athlete in {**people.athletes, "meera": people.lifter}.items():
        add_check_ins(athlete, DAYS_SINCE_CHECK_IN.get(key, DEFAULT_DAYS_SINCE_CHECK_IN))
    db.session.add(ReportBranding(coach_id=people.coach.id, business_name="Rao Strength Studio"))
    db.session.commit()
    write_all_summaries(revised_week_count=None)


def add_check_ins(athlete: User, days_since_latest: int) -> None:
    intake = db.session.scalars(select(Intake).filter_by(user_id=athlete.id)).one()
    is_female = intake.sex is Sex.FEMALE
    check_ins = []
    for weeks_ago in reversed(range(HISTORY_WEEK_COUNT - 1)):
        created_at = get_now() - timedelta(weeks=weeks_ago, days=days_since_latest)
        change_kg = 0.3 * math.sin(weeks_ago * 2) - weeks_ago * WEEKLY_CHANGE_KG[intake.goal]
        weight_kg = float(intake.weight_kg) + change_kg
        waist_cm = (36 if is_female else 30) + 0.68 * weight_kg
        check_in = CheckIn(
            user_id=athlete.id,
            date=get_local_date(created_at, athlete.time_zone),
            weight_kg=round_half_up(Decimal(weight_kg), 1),
            waist_cm=round_half_up(Decimal(waist_cm), 1),
            neck_cm=Decimal(33 if is_female else 38),
            hip_cm=round_half_up(Decimal(waist_cm * 1.24), 1) if is_female else None,
            note="Sleeping better, and energy is good." if weeks_ago == 0 else "",
            created_at=created_at,
            updated_at=created_at,
        )
        set_body_fat(check_in, intake)
        check_ins.append(check_in)
    db.session.add_all(check_ins)
    for check_in in (check_ins[0], check_ins[-1]):
        check_in.photos.append(draw_photo(float(check_in.weight_kg - intake.weight_kg)))
    db.session.flush()
    record_check_in_activity(check_ins[-1], AthleteAccess(athlete, client=None))


def draw_photo(extra_weight_kg: float) -> CheckInPhoto:
    """Return a silhouette whose torso widens with extra_weight_kg."""
    image = Image.new("RGB", (600, 800), "#CDBFB2")
    draw = ImageDraw.Draw(image)
    half_width = 95 + 4 * extra_weight_kg
    draw.rectangle((0, 690, 600, 800), fill="#A8978A")
    draw.ellipse((250, 70, 350, 190), fill="#4A3B34")
    draw.rounded_rectangle((300 - half_width, 200, 300 + half_width, 470), 55, fill="#4A3B34")
    for side in (-1, 1):
        arm_x, leg_x = 300 + side * (half_width + 28), 300 + side * 45
        draw.rounded_rectangle((arm_x - 22, 220, arm_x + 22, 480), 22, fill="#4A3B34")
        draw.rounded_rectangle((leg_x - 36, 420, leg_x + 36, 740), 32, fill="#4A3B34")
    output = BytesIO()
    image.save(output, "JPEG")
    photo = process_photo(output.getvalue())
    return CheckInPhoto(content=photo.content, thumbnail=photo.thumbnail)
