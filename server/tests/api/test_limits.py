"""Each input limit is accepted at its bound, and refused past it with a message that names it."""

import json
from dataclasses import dataclass

import pytest

from kasrat.domain.limits import MEGABYTE
from tests.imports import samples
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.coaching_factories import NEW_CLIENT_BODY
from tests.support.diet_factories import build_draft_body, build_food_body
from tests.support.exercise_factories import build_exercise_body
from tests.support.factories import build_intake_body, create_client_with_intake
from tests.support.images import build_image, build_upload
from tests.support.program_factories import build_program_body
from tests.support.session_factories import build_set, log_session, start_session, upload_sets

CHECK_IN_BODY = {"date": "2026-01-11", "weightKg": 70}
BRANDING_BODY = {"color": "#0F766E"}


@dataclass(frozen=True)
class TextField:
    sender: str
    method: str
    path: str
    name: str
    body: dict
    max_length: int


TEXT_FIELDS = [
    TextField("user", "PATCH", "/me", "displayName", {}, 100),
    TextField("coach", "POST", "/clients", "name", NEW_CLIENT_BODY, 100),
    TextField("coach", "POST", "/exercises", "name", build_exercise_body(), 100),
    TextField("coach", "POST", "/foods", "name", build_food_body(), 100),
    TextField("coach", "POST", "/programs", "title", build_program_body(), 100),
    TextField("coach", "PUT", "/me/branding", "businessName", BRANDING_BODY, 100),
    TextField("user", "POST", "/checkins", "note", CHECK_IN_BODY, 5000),
    TextField("user", "PUT", "/users/{user}/intake", "injuries", build_intake_body(), 5000),
    TextField("user", "PUT", "/sessions/{session}/note", "text", {}, 5000),
    TextField("coach", "PUT", "/sessions/{session}/reply", "text", {}, 5000),
    TextField("coach", "POST", "/clients/{client}/notes", "text", {}, 5000),
    TextField("coach", "PUT", "/clients/{client}/diet/draft", "note", build_draft_body(), 5000),
    TextField("coach", "PUT", "/reports/{client}/comment", "text", {}, 5000),
]
for_each_text_field = pytest.mark.parametrize("field", TEXT_FIELDS, ids=lambda field: field.path)


@pytest.fixture
def send_text(api):
    client = create_client_with_intake()
    session_id = log_session(api.as_user(client.user))["id"]

    def send(field, length):
        path = field.path.format(user=client.user_id, client=client.id, session=session_id)
        sender_api = api.as_user(getattr(client, field.sender))
        return sender_api.request(field.method, path, field.body | {field.name: "क" * length})

    return send


@pytest.fixture
def upload_photo(lifter, lifter_api):
    path = f"/checkins/{create_check_in(lifter).id}/photos"
    return lambda content: lifter_api.post(path, data=build_upload(content))


def patch_with_padding(user_api, byte_count):
    body = json.dumps({"units": "lb"}).ljust(byte_count)
    return user_api.patch("/me", data=body, content_type="application/json")


def get_refusal(response):
    return response.status_code, response.json["code"], response.json["message"]


@for_each_text_field
def test_text_of_the_maximum_length_is_accepted(send_text, field):
    assert send_text(field, field.max_length).status_code in (200, 201)


@for_each_text_field
def test_longer_text_is_refused(send_text, field):
    response = send_text(field, field.max_length + 1)

    assert f"at most {field.max_length} characters" in response.json["fields"][field.name]


def test_json_body_of_2_megabytes_is_accepted(lifter_api):
    assert patch_with_padding(lifter_api, 2 * MEGABYTE).status_code == 200


def test_larger_json_body_is_refused(lifter_api):
    response = patch_with_padding(lifter_api, 2 * MEGABYTE + 1)

    assert get_refusal(response) == (413, "too_large", "request body must be at most 2097152 bytes")


def test_larger_chunked_json_body_is_refused(lifter_api):
    response = lifter_api.patch(
        "/me",
        data="{}".ljust(3 * MEGABYTE),
        content_type="application/json",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413


def test_batch_of_500_sets_is_stored(lifter_api):
    session_id = start_session(lifter_api)["id"]

    results = upload_sets(lifter_api, *(build_set(session_id) for _ in range(500)))

    assert [result["status"] for result in results] == ["stored"] * 500


def test_larger_batch_is_refused(lifter_api):
    sets = [build_set(start_session(lifter_api)["id"])] * 501

    response = lifter_api.post("/sets/batch", {"sets": sets})

    assert "at most 500" in response.json["fields"]["sets"]


@pytest.mark.parametrize(
    ("field_name", "values"),
    [
        ("weightKg", [-0.001, 0, 1000, 1000.001]),
        ("reps", [-1, 0, 200, 201]),
        ("rpe", [5.9, 6, 10, 10.1]),
    ],
)
def test_set_is_stored_only_within_its_bounds(lifter_api, field_name, values):
    session_id = start_session(lifter_api)["id"]

    results = upload_sets(
        lifter_api, *(build_set(session_id, **{field_name: value}) for value in values)
    )

    assert [(result["status"], result["field"]) for result in results] == [
        ("rejected", field_name),
        ("stored", None),
        ("stored", None),
        ("rejected", field_name),
    ]


def test_photo_of_15_megabytes_is_stored(upload_photo):
    assert upload_photo(build_image().ljust(15 * MEGABYTE, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [15 * MEGABYTE + 1, 17 * MEGABYTE])
def test_larger_photo_is_refused(upload_photo, byte_count):
    response = upload_photo(bytes(byte_count))

    assert get_refusal(response) == (413, "image_too_large", "file must be at most 15728640 bytes")


def test_photo_of_50_megapixels_is_stored(upload_photo):
    assert upload_photo(build_image((10000, 5000), mode="L")).status_code == 201


def test_photo_with_more_pixels_is_refused(upload_photo):
    response = upload_photo(build_image((10000, 5001), mode="L"))

    assert response.json["message"] == "image must have at most 50000000 pixels"


def test_seventh_photo_is_refused(lifter, lifter_api):
    check_in = create_check_in(lifter)
    for _ in range(6):
        create_photo(check_in)

    response = lifter_api.post(f"/checkins/{check_in.id}/photos", data=build_upload(build_image()))

    assert response.json["message"] == "a check-in holds at most 6 photos"


def test_import_of_25_megabytes_is_read(lifter_api):
    blank_lines = (" " * 1023 + "\n") * 25 * 1024
    content = (samples.FITNOTES + blank_lines)[: 25 * MEGABYTE]

    assert samples.preview_file(lifter_api, content).json["setCount"] == 3


@pytest.mark.parametrize("byte_count", [25 * MEGABYTE + 1, 27 * MEGABYTE])
def test_larger_import_is_refused(lifter_api, byte_count):
    response = samples.import_file(lifter_api, bytes(byte_count))

    assert get_refusal(response) == (413, "too_large", "file must be at most 26214400 bytes")
