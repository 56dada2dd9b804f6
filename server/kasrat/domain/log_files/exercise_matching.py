"""Matches a file's exercise names to the library, and describes those that have no match."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol, TypeVar

from kasrat.domain.enums import Equipment, LoadType, Muscle
from kasrat.domain.exercise_search import split_words
from kasrat.domain.log_files.parsed_log import ParsedExercise, ParsedSet

# Exercises that resemble nothing in the library are mostly whole-body or conditioning work.
DEFAULT_MUSCLE = Muscle.ABS

Member = TypeVar("Member", bound=StrEnum)


class LibraryExercise(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def name(self) -> str: ...
    @property
    def aliases(self) -> Sequence[str]: ...
    @property
    def equipment(self) -> Equipment: ...
    @property
    def primary_muscle(self) -> Muscle: ...
    @property
    def vetted(self) -> bool: ...


@dataclass(frozen=True)
class NewExercise:
    name: str
    primary_muscle: Muscle
    equipment: Equipment
    load_type: LoadType


def get_word_set(name: str) -> frozenset[str]:
    """Ignore case, punctuation, word order and plurals."""
    return frozenset(word.removesuffix("s") for word in split_words(name))


class ExerciseMatcher:
    def __init__(self, exercises: Sequence[LibraryExercise]) -> None:
        self.custom_by_name = {item.name.casefold(): item for item in exercises if not item.vetted}
        catalog = [item for item in exercises if item.vetted]
        names = [(item.name, item) for item in catalog]
        aliases = [(alias, item) for item in catalog for alias in item.aliases]
        with_equipment = [(f"{name} {item.equipment}", item) for name, item in names + aliases]
        self.catalog_by_words: dict[frozenset[str], LibraryExercise] = {}
        for name, exercise in names + aliases + with_equipment:
            self.catalog_by_words.setdefault(get_word_set(name), exercise)
        self.catalog_words = [(get_word_set(name), item) for name, item in names]

    def find_custom_match(self, exercise: ParsedExercise) -> LibraryExercise | None:
        return self.custom_by_name.get(exercise.name.casefold())

    def find_match(self, exercise: ParsedExercise) -> LibraryExercise | None:
        custom_exercise = self.find_custom_match(exercise)
        # Only Kasrat's export has a load type, and only for an exercise that was custom.
        if custom_exercise or exercise.load_type:
            return custom_exercise
        return self.catalog_by_words.get(get_word_set(exercise.name))

    def describe_new_exercise(
        self, exercise: ParsedExercise, sets: Sequence[ParsedSet]
    ) -> NewExercise:
        words = split_words(exercise.name)
        load_type = find_member(LoadType, [exercise.load_type]) or infer_load_type(words, sets)
        default_equipment = (
            Equipment.BODYWEIGHT if load_type is LoadType.BODYWEIGHT else Equipment.OTHER
        )
        return NewExercise(
            name=exercise.name,
            primary_muscle=find_member(Muscle, [exercise.muscle])
            or self.infer_muscle(exercise.name),
            equipment=find_member(Equipment, [exercise.equipment, *words]) or default_equipment,
            load_type=load_type,
        )

    def infer_muscle(self, name: str) -> Muscle:
        """Return the muscle of the catalog exercise whose name shares the most words with name."""
        words = get_word_set(name) - set(Equipment)
        nearest_words, nearest = max(
            self.catalog_words, key=lambda item: (len(item[0] & words), -len(item[0]))
        )
        return nearest.primary_muscle if nearest_words & words else DEFAULT_MUSCLE


def find_member(enum_class: type[Member], texts: Sequence[str]) -> Member | None:
    return next((member for text in texts for member in enum_class if member.value == text), None)


def infer_load_type(words: Sequence[str], sets: Sequence[ParsedSet]) -> LoadType:
    if "assisted" in words:
        return LoadType.ASSISTED
    if any(item.seconds for item in sets) and not any(item.reps for item in sets):
        return LoadType.TIMED
    return LoadType.WEIGHT if any(item.weight_kg for item in sets) else LoadType.BODYWEIGHT
