from enum import StrEnum, auto


class DietPlanStatus(StrEnum):
    DRAFT = auto()
    SIGNED = auto()


class DietPlanSource(StrEnum):
    MANUAL = auto()
    GENERATED = auto()
