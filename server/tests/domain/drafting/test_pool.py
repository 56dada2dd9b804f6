import pytest

from kasrat.catalog.exercise_catalog import load_exercise_catalog
from kasrat.domain.drafting.pool import filter_pool, find_injury_exclusions
from kasrat.domain.enums import Equipment, InjuryArea, MovementPattern, Muscle

CATALOG = load_exercise_catalog()
MUSCLE_REGIONS = (
    {Muscle.CHEST, Muscle.SHOULDERS},
    {Muscle.BACK},
    {Muscle.QUADS},
    {Muscle.GLUTES},
    {Muscle.HAMSTRINGS},
    {Muscle.ABS, Muscle.OBLIQUES},
)
NON_LIFTING_PATTERNS = (MovementPattern.CONDITIONING, MovementPattern.MOBILITY)


def test_pool_has_the_chosen_equipment_and_bodyweight():
    pool = filter_pool(CATALOG, [Equipment.BAND], injury_areas=[])

    assert {item.equipment for item in pool.values()} == {Equipment.BAND, Equipment.BODYWEIGHT}


def test_injury_area_removes_its_exercises():
    pool = filter_pool(CATALOG, [Equipment.BARBELL], [InjuryArea.KNEE])

    assert "back-squat" not in pool
    assert "bench-press" in pool


def test_injury_exclusions_list_only_available_equipment():
    exclusions = find_injury_exclusions(CATALOG, [Equipment.BARBELL], [InjuryArea.KNEE])

    assert "back-squat" in exclusions[InjuryArea.KNEE]
    assert "leg-press" not in exclusions[InjuryArea.KNEE]


@pytest.mark.parametrize("equipment", Equipment)
@pytest.mark.parametrize("injury_areas", [[], *([area] for area in InjuryArea), list(InjuryArea)])
def test_pool_trains_every_body_region(equipment, injury_areas):
    pool = filter_pool(CATALOG, [equipment], injury_areas)

    muscles = {
        exercise.primary_muscle
        for exercise in pool.values()
        if exercise.movement_pattern not in NON_LIFTING_PATTERNS
    }
    assert [region for region in MUSCLE_REGIONS if region.isdisjoint(muscles)] == []
