from datetime import date

import pytest

from kasrat.domain.chart_layout import (
    DatedValue,
    calculate_chart_layout,
    calculate_round_ticks,
)


@pytest.mark.parametrize(
    ("low", "high", "expected_ticks"),
    [
        (98, 117, [90, 100, 110, 120]),
        (63.2, 63.2, [62, 63, 64, 65]),
        (20, 260, [0, 100, 200, 300]),
        (0.5, 0.5, [0, 0.5, 1, 1.5]),
    ],
)
def test_ticks_are_round_and_enclose_the_values(low, high, expected_ticks):
    assert calculate_round_ticks(low, high) == expected_ticks


def test_points_are_spaced_by_date():
    series = [DatedValue(date(2027, 1, day), 100) for day in (1, 2, 11)]

    layout = calculate_chart_layout(series)

    assert [x for x, _ in layout.points] == [0, 10, 100]


def test_single_point_is_centered():
    layout = calculate_chart_layout([DatedValue(date(2027, 1, 11), 100)])

    assert layout.points == [(50, 50)]
