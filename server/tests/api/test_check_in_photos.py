from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.api_client import run_concurrently
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.factories import create_lifter
from tests.support.images import (
    build_image,
    build_png_header,
    build_sideways_camera_jpeg,
    build_upload,
)


@pytest.fixture
def athlete(app):
    return create_lifter()


@pytest.fixture
def check_in(athlete):
    return create_check_in(athlete)


@pytest.fixture
def upload_photo(api, athlete, check_in):
    athlete_api, path = api.as_user(athlete), f"/checkins/{check_in.id}/photos"
    return lambda content, **fields: athlete_api.post(path, data=build_upload(content, **fields))


@pytest.fixture
def round_trip_photo(api, athlete, check_in, upload_photo):
    def upload_and_download(content, size="full"):
        photo_id = upload_photo(content).json["id"]
        path = f"/checkins/{check_in.id}/photos/{photo_id}?size={size}"
        return api.as_user(athlete).get(path).data

    return upload_and_download


def test_sideways_photo_comes_back_upright_and_small(round_trip_photo):
    photo = Image.open(BytesIO(round_trip_photo(build_sideways_camera_jpeg())))

    assert photo.size == (1200, 1600)
    assert photo.getpixel((600, 100)) == pytest.approx((255, 0, 0), abs=3)
    assert photo.getpixel((600, 1500)) == pytest.approx((0, 0, 255), abs=3)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_photo_loses_its_metadata(round_trip_photo, size):
    photo = Image.open(BytesIO(round_trip_photo(build_sideways_camera_jpeg(), size)))

    assert [marker for marker, _ in photo.applist] == ["APP0"]


def test_transparent_pixels_become_white(round_trip_photo):
    png = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert Image.open(BytesIO(round_trip_photo(png))).getpixel((5, 5)) == (255, 255, 255)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        pytest.param(lambda: b"not a picture", "image_unreadable", id="text"),
        pytest.param(lambda: b"", "image_unreadable", id="empty"),
        pytest.param(lambda: build_image((800, 800))[:2000], "image_unreadable", id="truncated"),
        pytest.param(lambda: build_image(image_format="GIF"), "image_unreadable", id="gif"),
        # These hold too few pixels to decode, so this code proves that no decoding was tried.
        pytest.param(partial(build_png_header, 10000, 10000), "image_too_many_pixels", id="100 MP"),
        pytest.param(partial(build_png_header, 30000, 30000), "image_too_many_pixels", id="900 MP"),
    ],
)
def test_unusable_file_is_refused_with_its_reason(upload_photo, build_content, expected_code):
    assert upload_photo(build_content()).json["code"] == expected_code


def test_retry_with_the_same_id_stores_one_photo(upload_photo, check_in):
    photo_id = str(uuid4())

    statuses = [upload_photo(build_image(), id=photo_id).status_code for _ in range(2)]

    assert (statuses, len(check_in.photos)) == ([201, 201], 1)


def test_concurrent_uploads_stop_at_six_photos(upload_photo, check_in):
    for _ in range(5):
        create_photo(check_in)

    responses = run_concurrently([partial(upload_photo, build_image())] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_photo_is_not_found_under_another_users_check_in(api, check_in):
    photo = create_photo(check_in)
    other_user = create_lifter()
    own_check_in = create_check_in(other_user)

    response = api.as_user(other_user).get(f"/checkins/{own_check_in.id}/photos/{photo.id}")

    assert response.status_code == 404
