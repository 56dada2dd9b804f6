"""Validates uploaded images and re-encodes them upright, small and without metadata."""

from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO

from PIL import Image, ImageOps

from kasrat.errors import ApiError

MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 360
LOGO_EDGE_PX = 256
JPEG_QUALITY = 82


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    thumbnail: bytes


def process_photo(upload: bytes) -> ProcessedPhoto:
    image = decode_image(upload, PHOTO_EDGE_PX)
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image)
    content = encode_image(photo, "JPEG")
    photo.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    return ProcessedPhoto(content, thumbnail=encode_image(photo, "JPEG"))


def process_logo(upload: bytes) -> bytes:
    """Return a PNG, which keeps the logo's transparency."""
    return encode_image(decode_image(upload, LOGO_EDGE_PX), "PNG")


def decode_image(upload: bytes, max_edge_px: int) -> Image.Image:
    """Return upright RGBA pixels that fit in max_edge_px. The size is checked before decoding."""
    try:
        image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise build_pixel_count_error()
        if image.mode not in ("RGB", "RGBA", "L"):
            # Pillow resizes palette and 1-bit images without interpolation.
            image = image.convert("RGBA")
        image.thumbnail((max_edge_px, max_edge_px), reducing_gap=1)
        image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise build_pixel_count_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file must be a complete image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "image_unreadable", message) from error
    image.info.clear()
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def build_pixel_count_error() -> ApiError:
    message = f"image must have at most {MAX_PIXEL_COUNT} pixels"
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "image_too_many_pixels", message)
