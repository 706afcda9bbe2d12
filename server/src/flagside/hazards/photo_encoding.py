"""Turns an upload into a JPEG that holds only pixels."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from flagside.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 64
MAX_SIDE_PX = 1600
JPEG_QUALITY = 82


def decode_photo(upload: BinaryIO) -> Image.Image:
    """Return the upright RGBA image, at most `MAX_SIDE_PX` on a side."""
    size_error = InvalidFieldError("photo", f"must be at most {MAX_MEGAPIXELS} megapixels")
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height <= MAX_MEGAPIXELS * 1_000_000:
                image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
                return convert_to_rgba(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise size_error from error
    except Exception as error:
        # A corrupt file makes Pillow raise OSError, SyntaxError, ValueError and others.
        raise InvalidFieldError("photo", "must be a complete JPEG, PNG or WebP image") from error
    raise size_error


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey to white.
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA")


def encode_photo(upload: BinaryIO) -> bytes:
    """Copy the visible pixels of `upload`, and no metadata, which can hold a position."""
    image = decode_photo(upload)
    if 0 in image.size:
        raise InvalidFieldError("photo", f"must have an aspect ratio of at most {MAX_SIDE_PX}:1")
    # Dropping the alpha channel would reveal what was erased from the photo.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
