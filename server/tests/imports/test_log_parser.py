from datetime import UTC, datetime
from decimal import Decimal

import pytest

from kasrat.domain.enums import WeightUnit
from kasrat.domain.log_files.errors import LogFileError
from kasrat.domain.log_files.parser import parse_log
from kasrat.domain.log_files.timestamps import DateOrder
from tests.imports import samples

HEADER = "Date;Workout Name;Exercise Name;Weight (kg);Reps\n"
CLEAN_FILE = HEADER + "2026-03-14 18:30:00;Legs;Squat;62.5;5\n"


def parse_content(content, **options):
    encoded_content = content if isinstance(content, bytes) else content.encode()
    now = datetime(2027, 1, 1, tzinfo=UTC)
    return parse_log(encoded_content, time_zone="Asia/Kolkata", now=now, **options)


@pytest.mark.parametrize(
    "content",
    [
        "\ufeff" + CLEAN_FILE,
        CLEAN_FILE.replace("\n", "\r\n"),
        CLEAN_FILE.replace(";", ","),
        CLEAN_FILE.replace(";", "\t"),
        CLEAN_FILE.replace("62.5", "62,5"),
        CLEAN_FILE.replace("62.5", "62.5 kg"),
        CLEAN_FILE.replace("62.5", "62,5KGS."),
        CLEAN_FILE.replace("62.5", "６２．５"),
        CLEAN_FILE.replace(";5\n", ";5 reps\n"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "46095,7708333"),
        CLEAN_FILE.replace("62.5", "6.25E+01"),
        CLEAN_FILE.replace("62.5", "६२.५"),
        CLEAN_FILE.replace("\n", "\n;;;;\n\n"),
        CLEAN_FILE.replace("\n", ";;\n"),
        "My workouts;;;;\n\n" + CLEAN_FILE,
        "sep=;\n" + CLEAN_FILE,
        CLEAN_FILE.replace(HEADER, HEADER.upper()),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "14/03/2026 18:30"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "3/14/26 6:30 PM"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "14 März 2026, 18:30"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "14 मार्च 2026, 18:30"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "14 de mar. de 2026, 18:30"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "2026年3月14日 18:30"),
        CLEAN_FILE.replace("2026-03-14 18:30:00", "2026-03-14T13:00:00Z"),
    ],
    ids=ascii,
)
def test_resaved_file_gives_the_same_log(content):
    assert parse_content(content) == parse_content(CLEAN_FILE)


def test_translated_strong_header_gives_the_same_workouts():
    header = (
        "Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,"
        "Entfernung,Sekunden,Notizen,Workout-Notizen,RPE\n"
    )
    translated_content = header + samples.STRONG_WITHOUT_UNIT.split("\n", 1)[1]

    assert parse_content(translated_content, unit=WeightUnit.KG) == parse_content(
        samples.STRONG_WITHOUT_UNIT, unit=WeightUnit.KG
    )


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (CLEAN_FILE.encode("utf-16"), "import_not_utf8"),
        (b"PK\x03\x04\xff\xfe", "import_not_utf8"),
        ("", "import_missing_columns"),
        (CLEAN_FILE.replace("Reps", "Count"), "import_missing_columns"),
        (CLEAN_FILE.replace("Legs", '"Legs'), "import_broken_quotes"),
        (CLEAN_FILE.replace("2026-03-14", "02/03/2026"), "import_ambiguous_dates"),
    ],
)
def test_unreadable_file_names_the_cause(content, code):
    with pytest.raises(LogFileError) as error_info:
        parse_content(content)

    assert error_info.value.code == code


@pytest.mark.parametrize(("order", "month"), [(DateOrder.DAY_FIRST, 3), (DateOrder.MONTH_FIRST, 2)])
def test_chosen_date_order_settles_ambiguous_dates(order, month):
    log = parse_content(CLEAN_FILE.replace("2026-03-14", "02/03/2026"), date_order=order)

    assert log.workouts[0].started_at.month == month


@pytest.mark.parametrize(
    ("row", "reason", "column_name"),
    [
        ("yesterday;Legs;Squat;60;5", "invalid_date", "Date"),
        ("12345;Legs;Squat;60;5", "invalid_date", "Date"),
        ("14 Mar, 18:30;Legs;Squat;60;5", "invalid_date", "Date"),
        ("2026-02-30;Legs;Squat;60;5", "invalid_date", "Date"),
        ("2030-01-01;Legs;Squat;60;5", "future_date", "Date"),
        ("2026-03-14;Legs;;60;5", "missing_value", "Exercise Name"),
        ("2026-03-14;Legs;Squat;heavy;5", "invalid_value", "Weight (kg)"),
        ("2026-03-14;Legs;Squat;60 stone;5", "invalid_value", "Weight (kg)"),
        ("2026-03-14;Legs;Squat;1,000 lb;5", "invalid_value", "Weight (kg)"),
        ("2026-03-14;Legs;Squat;1001;5", "out_of_range", "Weight (kg)"),
        ("2026-03-14;Legs;Squat;60;5.5", "invalid_value", "Reps"),
    ],
)
def test_unusable_row_is_skipped_with_its_cause(row, reason, column_name):
    [skipped_row] = parse_content(CLEAN_FILE + row).skipped_rows

    assert (skipped_row.line_number, skipped_row.reason, skipped_row.column_name) == (
        3,
        reason,
        column_name,
    )


def test_exercise_in_two_blocks_stays_two_entries():
    rows = [f"2026-03-14;Legs;{name};60;5\n" for name in ("Squat", "Squat", "Lunge", "Squat")]

    [workout] = parse_content(HEADER + "".join(rows)).workouts

    assert [len(entry.sets) for entry in workout.entries] == [2, 1, 1]


@pytest.mark.parametrize("heading", ["Weight", "Weight (kg)"])
def test_unit_in_a_weight_cell_applies_to_that_cell(heading):
    log = parse_content(CLEAN_FILE.replace("Weight (kg)", heading).replace("62.5", "135lb"))

    weight_kg = log.workouts[0].entries[0].sets[0].weight_kg
    assert (weight_kg, log.is_unit_missing) == (Decimal("61.235"), False)


def test_weight_cell_that_contradicts_the_unit_column_is_skipped():
    [skipped_row] = parse_content(samples.FITNOTES.replace("135.0", "135 kg")).skipped_rows

    assert (skipped_row.line_number, skipped_row.column_name) == (4, "Weight Unit")


@pytest.mark.parametrize(("line", "line_count"), [("x\n", 100_000), ("\n", 1_200_000)])
def test_file_with_too_many_rows_is_refused(line, line_count):
    with pytest.raises(LogFileError, match="at most 100000 rows"):
        parse_content(CLEAN_FILE + line * line_count)
