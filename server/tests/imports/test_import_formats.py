import pytest

from tests.imports import samples
from tests.imports.samples import import_file, list_sessions, preview_file


@pytest.mark.parametrize(
    ("content", "workout_count", "set_count", "skipped_rows"),
    [
        (samples.STRONG_WITHOUT_UNIT, 2, 6, [(9, "empty_set")]),
        (samples.STRONG_SEMICOLON_KG, 1, 2, []),
        (samples.STRONG_UNIT_COLUMN, 1, 2, [(3, "out_of_range")]),
        (samples.STRONG_OLD_KG, 1, 2, []),
        (samples.HEVY_KG, 2, 4, []),
        (samples.HEVY_LB, 1, 2, []),
        (samples.FITNOTES, 2, 3, []),
    ],
    ids=["no unit", "semicolon", "unit column", "old", "Hevy kg", "Hevy lb", "FitNotes"],
)
def test_export_gives_its_counts(lifter_api, content, workout_count, set_count, skipped_rows):
    result = import_file(lifter_api, content, unit="lb").json

    assert (result["workoutCount"], result["setCount"]) == (workout_count, set_count)
    assert [(row["lineNumber"], row["reason"]) for row in result["skippedRows"]] == skipped_rows


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (samples.STRONG_SEMICOLON_KG, [("back-squat", 61.235), ("back-squat", 40)]),
        (samples.STRONG_UNIT_COLUMN, [("deadlift", 102.058), ("chin-up", 0)]),
        (samples.STRONG_OLD_KG, [("back-squat", 60), ("back-squat", 60)]),
        (samples.HEVY_LB, [("bench-press", 61.235), ("treadmill", 0)]),
        (samples.FITNOTES, [("bench-press", 50), ("bench-press", 50), ("back-squat", 61.235)]),
    ],
    ids=["semicolon", "unit column", "old", "Hevy lb", "FitNotes"],
)
def test_sets_get_their_exercise_and_the_files_unit(lifter, lifter_api, content, expected):
    import_file(lifter_api, content, unit="lb")

    sets = [item for session in list_sessions(lifter_api, lifter) for item in session["sets"]]
    assert [(item["exerciseId"], item["weightKg"]) for item in sets] == expected


def test_preview_asks_for_a_missing_unit(lifter_api):
    assert preview_file(lifter_api, samples.STRONG_WITHOUT_UNIT).json["isUnitRequired"] is True


def test_import_without_a_missing_unit_is_refused(lifter_api):
    assert (
        import_file(lifter_api, samples.STRONG_WITHOUT_UNIT).json["code"] == "import_unit_required"
    )


def test_times_are_local_to_the_user(lifter, lifter_api):
    import_file(lifter_api, samples.STRONG_WITHOUT_UNIT, unit="lb")

    session = list_sessions(lifter_api, lifter)[0]

    assert (session["startedAt"], session["localDate"]) == ("2026-03-01T23:45:00Z", "2026-03-02")


def test_set_kinds_are_kept(lifter, lifter_api):
    import_file(lifter_api, samples.STRONG_WITHOUT_UNIT, unit="lb")

    kinds = [item["kind"] for item in list_sessions(lifter_api, lifter)[0]["sets"]]

    assert kinds == ["warm_up", "warm_up", "working", "failure", "working"]


def test_twelve_hour_times_give_the_workout_length(lifter, lifter_api):
    import_file(lifter_api, samples.HEVY_LB)

    [session] = list_sessions(lifter_api, lifter)

    assert (session["startedAt"], session["finishedAt"]) == (
        "2026-03-02T06:35:00Z",
        "2026-03-02T07:40:00Z",
    )


def test_treadmill_row_is_a_timed_set(lifter, lifter_api):
    import_file(lifter_api, samples.HEVY_LB)

    assert list_sessions(lifter_api, lifter)[0]["sets"][1]["seconds"] == 900


def test_superset_id_zero_is_a_superset(lifter, lifter_api):
    import_file(lifter_api, samples.HEVY_KG)

    prescription = list_sessions(lifter_api, lifter)[1]["prescription"]

    assert [entry["isSupersetWithNext"] for entry in prescription] == [True, False]


def test_row_with_an_unquoted_comma_is_reported_alone(lifter_api):
    content = samples.FITNOTES + "2026-03-03,Row, wide,Back,40.0,kgs,10,,,\n"

    result = import_file(lifter_api, content).json

    assert result["setCount"] == 3
    assert result["skippedRows"] == [
        {"lineNumber": 5, "reason": "column_count", "columnName": None}
    ]
