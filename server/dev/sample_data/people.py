"""The sample coach, their roster, and a solo lifter."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from kasrat.clock import get_now
from kasrat.domain.enums import (
    Allergen,
    ClientStatus,
    DietType,
    Equipment,
    Experience,
    Goal,
    InjuryArea,
    Role,
    Sex,
    Tier,
)
from kasrat.domain.health_screen import HealthQuestion
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.intake import IntakeRequest
from kasrat.services.intake import store_intake

TEST_LOGIN_EMAILS = {
    "coach": "arjun@example.com",
    "client": "kabir@example.com",
    "lifter": "meera@example.com",
}
HISTORY_WEEK_COUNT = 18
GOAL_TEXTS = {
    Goal.FAT_LOSS: "Fat loss",
    Goal.GAIN: "Build muscle",
    Goal.STRENGTH: "Get stronger",
    Goal.MAINTAIN: "Stay fit",
}


@dataclass(frozen=True)
class SampleProfile:
    name: str
    sex: Sex
    goal: Goal
    height_cm: int
    weight_kg: int
    diet_type: DietType
    allergens: tuple[Allergen, ...] = ()
    injury_areas: tuple[InjuryArea, ...] = ()
    health_risks: tuple[HealthQuestion, ...] = ()

    @property
    def key(self) -> str:
        return self.name.split()[0].lower()


CLIENT_PROFILES = [
    SampleProfile("Kabir Singh", Sex.MALE, Goal.GAIN, 178, 76, DietType.NONVEG),
    SampleProfile(
        "Priya Nair",
        Sex.FEMALE,
        Goal.FAT_LOSS,
        162,
        63,
        DietType.VEG,
        allergens=(Allergen.PEANUT,),
        injury_areas=(InjuryArea.KNEE,),
    ),
    SampleProfile("Sana Sheikh", Sex.FEMALE, Goal.STRENGTH, 166, 60, DietType.EGG),
    SampleProfile("Rohan Mehta", Sex.MALE, Goal.FAT_LOSS, 174, 91, DietType.JAIN),
    SampleProfile("Divya Iyer", Sex.FEMALE, Goal.MAINTAIN, 158, 55, DietType.VEGAN),
    SampleProfile(
        "Vikram Joshi",
        Sex.MALE,
        Goal.MAINTAIN,
        171,
        84,
        DietType.VEG,
        health_risks=(HealthQuestion.CHEST_PAIN,),
    ),
]
LIFTER_PROFILE = SampleProfile("Meera Das", Sex.FEMALE, Goal.STRENGTH, 165, 62, DietType.NONVEG)


@dataclass(frozen=True)
class SamplePeople:
    coach: User
    lifter: User
    # Both are keyed by lower-case first name.
    clients: dict[str, Client]
    athletes: dict[str, User]


def create_sample_people() -> SamplePeople:
    coach = create_user("Arjun Rao", TEST_LOGIN_EMAILS["coach"], Role.TRAINER)
    coach.tier = Tier.PAID
    athletes = {profile.key: create_athlete(profile, Role.CLIENT) for profile in CLIENT_PROFILES}
    clients = {
        profile.key: link_client(coach, athletes[profile.key], profile.goal)
        for profile in CLIENT_PROFILES
    }
    lifter = create_athlete(LIFTER_PROFILE, Role.LIFTER)
    db.session.commit()
    return SamplePeople(coach, lifter, clients, athletes)


def create_user(name: str, email: str, role: Role) -> User:
    created_at = get_now() - timedelta(weeks=HISTORY_WEEK_COUNT + 1)
    user = User(
        role=role,
        display_name=name,
        email=email,
        adult_confirmed=True,
        created_at=created_at,
        disclaimer_accepted_at=created_at,
    )
    db.session.add(user)
    db.session.flush()
    return user


def create_athlete(profile: SampleProfile, role: Role) -> User:
    athlete = create_user(profile.name, f"{profile.key}@example.com", role)
    intake = IntakeRequest(
        birth_date=date(1994, 6, 15),
        goal=profile.goal,
        experience=Experience.INTERMEDIATE,
        days_per_week=4,
        session_minutes=60,
        equipment=[Equipment.BARBELL, Equipment.DUMBBELL, Equipment.MACHINE, Equipment.CABLE],
        injury_areas=list(profile.injury_areas),
        height_cm=Decimal(profile.height_cm),
        weight_kg=Decimal(profile.weight_kg),
        sex=profile.sex,
        diet_type=profile.diet_type,
        allergens=list(profile.allergens),
        health_answers={question: question in profile.health_risks for question in HealthQuestion},
        ai_consent=True,
    )
    store_intake(athlete, intake, is_coach_review_required=False)
    return athlete


def link_client(coach: User, athlete: User, goal: Goal) -> Client:
    client = Client(
        coach=coach,
        user=athlete,
        name=athlete.display_name,
        goal=GOAL_TEXTS[goal],
        status=ClientStatus.ACTIVE,
        linked_at=athlete.created_at,
        created_at=athlete.created_at,
    )
    db.session.add(client)
    return client
