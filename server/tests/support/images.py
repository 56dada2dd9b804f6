import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_sideways_camera_jpeg():
    """Return 12 megapixels with GPS data. Shown upright, its red half is on top."""
    image = Image.new("RGB", (4000, 3000), "blue")
    image.paste("red", (0, 0, 2000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "PhoneMaker"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (12.0, 58.0, 17.0)
    output = BytesIO()
    image.save(output, "JPEG", exif=exif, comment="at home", xmp=b"<x:xmpmeta>home</x:xmpmeta>")
    return output.getvalue()


def build_png_header(width, height):
    """Return a PNG that declares width and height but holds the pixels of a small image."""
    png = bytearray(build_image(image_format="PNG"))
    png[16:24] = struct.pack(">II", width, height)
    png[29:33] = struct.pack(">I", zlib.crc32(png[12:29]))
    return bytes(png)


def build_upload(content, **fields):
    return {"file": (BytesIO(content), "photo.jpg"), **fields}
