"""The exercises that a draft may use."""

from collections.abc import Collection, Iterable, Sequence
from typing import Protocol

from kasrat.domain.enums import Equipment, InjuryArea, LoadType, MovementPattern, Muscle


class PoolExercise(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def primary_muscle(self) -> Muscle: ...
    @property
    def secondary_muscles(self) -> Sequence[Muscle]: ...
    @property
    def equipment(self) -> Equipment: ...
    @property
    def movement_pattern(self) -> MovementPattern: ...
    @property
    def load_type(self) -> LoadType: ...
    @property
    def injury_areas(self) -> Sequence[InjuryArea]: ...


def filter_pool(
    catalog: Iterable[PoolExercise],
    equipment: Collection[Equipment],
    injury_areas: Collection[InjuryArea],
) -> dict[str, PoolExercise]:
    """Return, by id and in catalog order, what equipment allows and no injury area excludes."""
    available_equipment = {*equipment, Equipment.BODYWEIGHT}
    return {
        exercise.id: exercise
        for exercise in catalog
        if exercise.equipment in available_equipment
        and set(exercise.injury_areas).isdisjoint(injury_areas)
    }


def find_injury_exclusions(
    catalog: Iterable[PoolExercise],
    equipment: Collection[Equipment],
    injury_areas: Collection[InjuryArea],
) -> dict[InjuryArea, list[str]]:
    """Return the ids that each injury area removes from the exercises that equipment allows."""
    exercises = filter_pool(catalog, equipment, injury_areas=()).values()
    return {
        area: [exercise.id for exercise in exercises if area in exercise.injury_areas]
        for area in injury_areas
    }
