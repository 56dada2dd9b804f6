import re
from collections import defaultdict

from kasrat.catalog.exercise_catalog import DATA_DIRECTORY, load_exercise_catalog
from kasrat.domain.enums import Equipment, Muscle

CATALOG = load_exercise_catalog()


def test_catalog_has_at_least_400_exercises():
    assert len(CATALOG) >= 400


def test_ids_are_unique():
    assert len({exercise.id for exercise in CATALOG}) == len(CATALOG)


def test_ids_are_slugs():
    slug_pattern = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")

    assert [exercise.id for exercise in CATALOG if not slug_pattern.fullmatch(exercise.id)] == []


def test_no_two_exercises_share_the_words_of_a_name_or_alias():
    ids_by_word_set = defaultdict(set)
    for exercise in CATALOG:
        for name in (exercise.name, *exercise.aliases):
            ids_by_word_set[frozenset(re.findall(r"\w+", name.lower()))].add(exercise.id)

    assert [ids for ids in ids_by_word_set.values() if len(ids) > 1] == []


def test_each_data_file_is_named_for_a_muscle():
    assert {path.stem for path in DATA_DIRECTORY.iterdir()} == set(Muscle)


def test_each_equipment_type_has_at_least_10_exercises():
    equipment_values = [exercise.equipment for exercise in CATALOG]

    assert [item for item in Equipment if equipment_values.count(item) < 10] == []


def test_primary_muscle_is_not_also_secondary():
    assert [item.id for item in CATALOG if item.primary_muscle in item.secondary_muscles] == []


def test_each_exercise_has_two_or_three_short_cues():
    invalid_ids = [
        exercise.id
        for exercise in CATALOG
        if len(exercise.cues) not in (2, 3) or any(not 0 < len(cue) <= 60 for cue in exercise.cues)
    ]

    assert invalid_ids == []


def test_catalog_has_indian_exercises():
    ids = {exercise.id for exercise in CATALOG}

    assert {"dand", "baithak", "surya-namaskar", "gada-swing"} <= ids
