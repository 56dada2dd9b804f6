"""Enumerations that more than one feature uses. Values are stored and sent as written."""

from enum import StrEnum, auto


class Role(StrEnum):
    TRAINER = auto()
    CLIENT = auto()
    LIFTER = auto()


class WeightUnit(StrEnum):
    KG = auto()
    LB = auto()


class Tier(StrEnum):
    FREE = auto()
    PAID = auto()


class TierStatus(StrEnum):
    ACTIVE = auto()
    LAPSED = auto()


class ClientStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    ARCHIVED = auto()


class Goal(StrEnum):
    FAT_LOSS = auto()
    GAIN = auto()
    STRENGTH = auto()
    MAINTAIN = auto()


class Experience(StrEnum):
    NOVICE = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()


class Sex(StrEnum):
    MALE = auto()
    FEMALE = auto()
    OTHER = auto()


class DietType(StrEnum):
    VEG = auto()
    EGG = auto()
    NONVEG = auto()
    VEGAN = auto()
    JAIN = auto()


class Allergen(StrEnum):
    GLUTEN = auto()
    MILK = auto()
    EGG = auto()
    FISH = auto()
    SHELLFISH = auto()
    PEANUT = auto()
    TREE_NUT = auto()
    SOY = auto()
    SESAME = auto()
    MUSTARD = auto()
    SULPHITE = auto()


class Equipment(StrEnum):
    BARBELL = auto()
    DUMBBELL = auto()
    KETTLEBELL = auto()
    MACHINE = auto()
    CABLE = auto()
    BAND = auto()
    PULL_UP_BAR = auto()
    OTHER = auto()
    BODYWEIGHT = auto()


class InjuryArea(StrEnum):
    NECK = auto()
    SHOULDER = auto()
    ELBOW = auto()
    WRIST = auto()
    LOWER_BACK = auto()
    HIP = auto()
    KNEE = auto()
    ANKLE = auto()


class Muscle(StrEnum):
    CHEST = auto()
    BACK = auto()
    TRAPS = auto()
    LOWER_BACK = auto()
    SHOULDERS = auto()
    BICEPS = auto()
    TRICEPS = auto()
    FOREARMS = auto()
    ABS = auto()
    OBLIQUES = auto()
    GLUTES = auto()
    QUADS = auto()
    HAMSTRINGS = auto()
    ADDUCTORS = auto()
    CALVES = auto()


class MovementPattern(StrEnum):
    SQUAT = auto()
    HINGE = auto()
    LUNGE = auto()
    HORIZONTAL_PUSH = auto()
    VERTICAL_PUSH = auto()
    HORIZONTAL_PULL = auto()
    VERTICAL_PULL = auto()
    CARRY = auto()
    CORE = auto()
    ISOLATION = auto()
    POWER = auto()
    CONDITIONING = auto()
    MOBILITY = auto()


class LoadType(StrEnum):
    WEIGHT = auto()
    BODYWEIGHT = auto()
    ASSISTED = auto()
    TIMED = auto()


class SetType(StrEnum):
    REPS = auto()
    TIMED = auto()


class SetKind(StrEnum):
    WORKING = auto()
    WARM_UP = auto()
    DROP = auto()
    FAILURE = auto()


class ProgramStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    ARCHIVED = auto()


class ProgramSource(StrEnum):
    MANUAL = auto()
    AI = auto()


class SessionStatus(StrEnum):
    IN_PROGRESS = auto()
    FINISHED = auto()


class AppointmentOutcome(StrEnum):
    SCHEDULED = auto()
    COMPLETED = auto()
    MISSED = auto()
    CANCELLED = auto()
    RESCHEDULED = auto()
