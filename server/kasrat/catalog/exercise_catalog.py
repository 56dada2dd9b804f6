"""The vetted exercises: one CSV file for each primary muscle, most common exercise first."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from kasrat.domain.enums import Equipment, InjuryArea, LoadType, MovementPattern, Muscle

DATA_DIRECTORY = Path(__file__).parent / "exercises"
LIST_SEPARATOR = ";"


@dataclass(frozen=True)
class CatalogExercise:
    id: str
    name: str
    primary_muscle: Muscle
    secondary_muscles: tuple[Muscle, ...]
    equipment: Equipment
    movement_pattern: MovementPattern
    is_isolation: bool
    load_type: LoadType
    injury_areas: tuple[InjuryArea, ...]
    aliases: tuple[str, ...]
    cues: tuple[str, ...]
    video_url: str | None


@cache
def load_exercise_catalog() -> tuple[CatalogExercise, ...]:
    """Return every catalog exercise. An unknown enumeration value raises ValueError."""
    return tuple(exercise for muscle in Muscle for exercise in _read_muscle_file(muscle))


def _read_muscle_file(muscle: Muscle) -> list[CatalogExercise]:
    with (DATA_DIRECTORY / f"{muscle}.csv").open(encoding="utf-8", newline="") as file:
        return [_parse_row(row, muscle) for row in csv.DictReader(file)]


def _parse_row(row: dict[str, str], primary_muscle: Muscle) -> CatalogExercise:
    movement_pattern = MovementPattern(row["movement_pattern"])
    return CatalogExercise(
        id=row["id"],
        name=row["name"],
        primary_muscle=primary_muscle,
        secondary_muscles=tuple(map(Muscle, _split_list(row["secondary_muscles"]))),
        equipment=Equipment(row["equipment"]),
        movement_pattern=movement_pattern,
        is_isolation=movement_pattern is MovementPattern.ISOLATION,
        load_type=LoadType(row["load_type"]),
        injury_areas=tuple(map(InjuryArea, _split_list(row["injury_areas"]))),
        aliases=_split_list(row["aliases"]),
        cues=_split_list(row["cues"]),
        video_url=row["video_url"] or None,
    )


def _split_list(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(LIST_SEPARATOR)) if cell else ()
