import subprocess
import sys
from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.jobs import SERVER_DIRECTORY
from kasrat.domain.enums import ClientStatus, WeightUnit
from kasrat.services.weekly_summary_job import write_all_summaries
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.factories import create_client, create_coach, create_intake
from tests.support.images import build_image, build_upload
from tests.support.planned_workout_factories import create_planned_workout
from tests.support.session_factories import log_past_session

JANUARY = {"from": "2026-01-01", "to": "2026-01-31"}
GEVENT_REQUEST_SCRIPT = """
from gevent import monkey
monkey.patch_all()
import sys
from dev.app import create_dev_app
database_url, path, token = sys.argv[1:]
client = create_dev_app(database_url).test_client()
print(client.get(path, headers={"Authorization": f"Bearer {token}"}).status_code)
"""


@pytest.fixture
def client(lifter):
    return create_client(user=lifter, linked_at=datetime(2026, 1, 1, tzinfo=UTC))


def read_pages(api, client):
    response = api.as_user(client.coach).get(f"/reports/{client.id}.pdf", query_string=JANUARY)
    return PdfReader(BytesIO(response.data)).pages


def read_text(api, client):
    return " ".join(" ".join(page.extract_text() for page in read_pages(api, client)).split())


def test_report_shows_the_periods_progress(api, client, lifter, lifter_api):
    create_planned_workout(lifter, client, due_date=date(2026, 1, 6))
    for day, weight_kg in [("2026-01-06", 60), ("2026-01-13", 66), ("2026-02-03", 99)]:
        log_past_session(lifter_api, lifter, {"weightKg": weight_kg}, started_at=f"{day}T01:00:00Z")
    create_check_in(lifter, waist_cm=76)
    write_all_summaries(None, datetime(2026, 1, 12, tzinfo=UTC))
    api.as_user(client.coach).put(f"/reports/{client.id}/comment", {"text": "Strong month"})

    text = read_text(api, client)

    for expected_text in [
        "1 January 2026 to 31 January 2026",
        "of planned sets done",
        "Strong month",
        "+8 kg",
        "66 kg × 10",
        "Waist 76 cm",
        "Logged 1 of 3 planned sets in 1 workout.",
        "not medical advice",
    ]:
        assert expected_text in text
    assert "99 kg" not in text


def test_report_uses_the_clients_units(api, client, lifter):
    lifter.units = WeightUnit.LB
    create_check_in(lifter, waist_cm=76.2)

    assert "Waist 30 in" in read_text(api, client)


def test_report_holds_no_health_answer_photo_or_note(api, client, lifter):
    create_intake(lifter, injuries="Torn meniscus")
    create_photo(create_check_in(lifter, note="Felt bloated"))
    api.as_user(client.coach).post(f"/clients/{client.id}/notes", {"text": "Pays late"})

    pages = read_pages(api, client)

    text = " ".join(page.extract_text() for page in pages)
    assert [word for word in ("meniscus", "bloated", "Pays") if word in text] == []
    assert [image for page in pages for image in page.images] == []


def test_markup_in_names_stays_text(api, client):
    client.name = 'Ravi <b>&" Kumar'
    branding = {"businessName": "</style><h1>Gym", "color": "#0F766E"}
    api.as_user(client.coach).put("/me/branding", branding)

    text = read_text(api, client)

    assert 'Ravi <b>&" Kumar' in text
    assert "</style><h1>Gym" in text


def test_emoji_are_left_out(api, client):
    api.as_user(client.coach).put(f"/reports/{client.id}/comment", {"text": "Strong 💪🏽 month ❤️!"})

    assert "Strong month!" in read_text(api, client)


def test_logo_is_printed_at_a_small_size(api, client):
    logo = build_image((1024, 512), "PNG")
    api.as_user(client.coach).put("/me/branding/logo", data=build_upload(logo))

    (image,) = read_pages(api, client)[0].images

    assert image.image.size == (256, 128)


def test_deleting_the_logo_keeps_the_other_branding(api):
    coach_api = api.as_user(create_coach())
    coach_api.put("/me/branding", {"businessName": "Akhara", "color": "#0f766e"})
    coach_api.put("/me/branding/logo", data=build_upload(build_image()))

    response = coach_api.delete("/me/branding/logo")

    assert response.json == {"businessName": "Akhara", "color": "#0F766E", "logoDataUrl": None}


def test_color_must_be_hexadecimal(api):
    body = {"businessName": "", "color": "red; content: 'x'"}

    assert api.as_user(create_coach()).put("/me/branding", body).status_code == 422


def test_period_that_ends_before_it_starts_is_refused(api, client):
    path = f"/reports/{client.id}.pdf?from=2026-02-01&to=2026-01-01"

    assert api.as_user(client.coach).get(path).json["code"] == "report_period_invalid"


def test_invited_client_has_no_report(api):
    client = create_client(user=None, status=ClientStatus.INVITED, linked_at=None)

    response = api.as_user(client.coach).get(f"/reports/{client.id}.pdf")

    assert response.json["code"] == "report_unavailable"


def test_first_report_of_a_gevent_worker_renders(api, client, database_url):
    arguments = [database_url, f"/reports/{client.id}.pdf", api.as_user(client.coach).token]

    output = subprocess.check_output(
        [sys.executable, "-c", GEVENT_REQUEST_SCRIPT, *arguments], cwd=SERVER_DIRECTORY, text=True
    )

    assert output.strip() == "200"
