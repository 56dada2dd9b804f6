from datetime import date

import pytest

from kasrat.domain.compliance import (
    AttentionCode,
    AttentionReason,
    Compliance,
    DueWorkout,
    calculate_compliance,
    find_attention_reasons,
    get_urgency_key,
)

TODAY = date(2027, 1, 20)
DECEMBER_FIRST = date(2026, 12, 1)
NOTHING_PRESCRIBED = Compliance(0, 0)


def build_date(january_day):
    return date(2027, 1, january_day)


def build_workout(january_day, prescribed, logged, **flags):
    return DueWorkout(build_date(january_day), prescribed, logged, **flags)


def find_reasons(
    compliance=NOTHING_PRESCRIBED, missed_days=(), linked_date=DECEMBER_FIRST, check_in_day=18
):
    reasons = find_attention_reasons(
        today=TODAY,
        compliance=compliance,
        missed_appointment_dates=[build_date(day) for day in missed_days],
        linked_date=linked_date,
        last_check_in_date=build_date(check_in_day) if check_in_day else None,
    )
    return [(reason.code, reason.value) for reason in reasons]


COMPLIANCE_CASES = {
    "zero prescribed": ([], (0, 0, None), []),
    "published 3 days ago": (
        [build_workout(17, 15, 15), build_workout(19, 15, 15), build_workout(21, 15, 0)],
        (30, 30, 100),
        [],
    ),
    "extra sets do not offset a skipped workout": (
        [build_workout(15, 15, 30), build_workout(18, 15, 0)],
        (15, 30, 50),
        [("low_compliance", 50)],
    ),
    "exactly 60 percent": ([build_workout(18, 15, 9)], (9, 15, 60), []),
    "59.6 percent": (
        [build_workout(15, 26, 26), build_workout(18, 26, 5)],
        (31, 52, 59),
        [("low_compliance", 59)],
    ),
    "today not finished": (
        [build_workout(18, 15, 15), build_workout(20, 15, 2)],
        (15, 15, 100),
        [],
    ),
    "today finished": (
        [build_workout(18, 15, 15), build_workout(20, 15, 12, is_finished=True)],
        (27, 30, 90),
        [],
    ),
    "window boundary": ([build_workout(6, 15, 0), build_workout(7, 15, 15)], (15, 15, 100), []),
    "cancelled excluded": (
        [build_workout(15, 15, 0, is_cancelled=True), build_workout(18, 15, 15)],
        (15, 15, 100),
        [],
    ),
}


@pytest.mark.parametrize(
    ("workouts", "expected_totals", "expected_reasons"),
    COMPLIANCE_CASES.values(),
    ids=COMPLIANCE_CASES,
)
def test_compliance_counts_workouts_due_in_the_window(workouts, expected_totals, expected_reasons):
    result = calculate_compliance(workouts, TODAY)

    assert (result.sets_counted, result.sets_prescribed, result.percent) == expected_totals
    assert find_reasons(result) == expected_reasons


ATTENTION_CASES = {
    "two missed": ({"missed_days": [7, 20]}, [("missed_sessions", 2)]),
    "one missed outside window": ({"missed_days": [6, 18]}, []),
    "check-in 7 days ago": ({"check_in_day": 13}, []),
    "check-in 9 days ago": ({"check_in_day": 11}, []),
    "check-in 10 days ago": ({"check_in_day": 10}, [("check_in_overdue", 10)]),
    "no check-in, linked 3 days ago": ({"check_in_day": None, "linked_date": build_date(17)}, []),
    "no check-in, linked 12 days ago": (
        {"check_in_day": None, "linked_date": build_date(8)},
        [("check_in_overdue", 12)],
    ),
    "check-in before a recent link": ({"check_in_day": 2, "linked_date": build_date(17)}, []),
}


@pytest.mark.parametrize(("inputs", "expected"), ATTENTION_CASES.values(), ids=ATTENTION_CASES)
def test_attention_reason_carries_the_real_count(inputs, expected):
    assert find_reasons(**inputs) == expected


def test_all_reasons_are_in_priority_order():
    compliance = calculate_compliance([build_workout(15, 15, 0)], TODAY)

    reasons = find_reasons(compliance, missed_days=[13, 15], check_in_day=5)

    assert reasons == [("missed_sessions", 2), ("low_compliance", 0), ("check_in_overdue", 15)]


def test_urgency_orders_by_priority_then_severity():
    expected = [
        AttentionReason(AttentionCode.MISSED_SESSIONS, 3),
        AttentionReason(AttentionCode.MISSED_SESSIONS, 2),
        AttentionReason(AttentionCode.LOW_COMPLIANCE, 10),
        AttentionReason(AttentionCode.LOW_COMPLIANCE, 55),
        AttentionReason(AttentionCode.CHECK_IN_OVERDUE, 30),
        AttentionReason(AttentionCode.CHECK_IN_OVERDUE, 11),
    ]
    unsorted = [expected[index] for index in (5, 3, 1, 4, 2, 0)]

    assert sorted(unsorted, key=get_urgency_key) == expected
