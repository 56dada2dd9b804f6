"""Invited and archived clients, notes and renewal dates for the sample coach."""

from datetime import timedelta

from sqlalchemy import update

from dev.sample_data.people import SamplePeople, create_user, link_client
from kasrat.clock import get_now, get_today
from kasrat.domain.enums import ClientStatus, Goal, Role
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.client_note import ClientNote
from kasrat.models.invite import Invite
from kasrat.services.client_links import end_link
from kasrat.services.invite_codes import issue_invite

RENEWAL_OFFSET_DAYS = {"sana": 4, "priya": 48, "kabir": 75, "rohan": 21}
NOTE_TEXTS_BY_AGE_DAYS = {
    3: "Left knee was fine on box squats. Keep lunges out for two more weeks.",
    24: "Sister's wedding is in March, and that is the goal date. Prefers mornings.",
}


def add_sample_data(people: SamplePeople) -> None:
    now = get_now()
    for key, offset_days in RENEWAL_OFFSET_DAYS.items():
        people.clients[key].renewal_date = get_today(people.coach.time_zone) + timedelta(
            offset_days
        )
    db.session.add_all(
        ClientNote(
            client_id=people.clients["priya"].id, text=text, created_at=now - timedelta(age_days)
        )
        for age_days, text in NOTE_TEXTS_BY_AGE_DAYS.items()
    )

    invited = Client(
        coach=people.coach, name="Neha Kulkarni", goal="Fat loss", status=ClientStatus.INVITED
    )
    db.session.add(invited)
    db.session.flush()
    issue_invite(invited)
    db.session.execute(
        update(Invite).where(Invite.client_id == invited.id).values(sent_at=now - timedelta(days=1))
    )

    former_athlete = create_user("Farhan Ali", "farhan@example.com", Role.CLIENT)
    archived = link_client(people.coach, former_athlete, Goal.STRENGTH)
    db.session.flush()
    end_link(archived, now - timedelta(days=40))
