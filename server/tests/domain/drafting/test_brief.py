import pytest

from kasrat.domain.drafting.brief import redact_identity
from kasrat.domain.drafting.volume import get_volume_target
from kasrat.domain.enums import Experience, Goal


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("priya's knee hurts", "[removed]'s knee hurts"),
        ("Call +91 98765-43210 first", "Call [removed] first"),
        ("Ask physio.rao@example.com", "Ask [removed]"),
        ("प्रिया को दर्द है", "[removed] को दर्द है"),
        ("3 x 8-10, tempo 3-1-1-0, millionaire", "3 x 8-10, tempo 3-1-1-0, millionaire"),
    ],
)
def test_redaction_removes_names_and_contacts_only(text, expected):
    assert redact_identity(text, ["Priya Nair", "प्रिया"]) == expected


@pytest.mark.parametrize(
    ("goal", "expected"),
    [
        (Goal.GAIN, [(6, 10), (10, 16), (12, 20)]),
        (Goal.STRENGTH, [(4, 8), (6, 12), (8, 15)]),
        (Goal.FAT_LOSS, [(4, 8), (8, 12), (10, 14)]),
        (Goal.MAINTAIN, [(4, 8), (8, 12), (10, 14)]),
    ],
)
def test_volume_target_depends_on_goal_and_experience(goal, expected):
    assert [get_volume_target(goal, experience) for experience in Experience] == expected
