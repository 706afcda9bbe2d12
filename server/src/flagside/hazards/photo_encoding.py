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
    """Return the upright RGB image, at most `MAX_SIDE_PX` on a side."""
    size_error = InvalidFieldError("photo", f"must be at most {MAX_MEGAPIXELS} megapixels")
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height <= MAX_MEGAPIXELS * 1_000_000:
                image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
                return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise size_error from error
    except Exception as error:
        # A corrupt file makes Pillow raise OSError, SyntaxError, ValueError and others.
        raise InvalidFieldError("photo", "must be a complete JPEG, PNG or WebP image") from error
    raise size_error


def encode_photo(upload: BinaryIO) -> bytes:
    """Re-encode `upload` without metadata, which can hold the photographer's position."""
    image = decode_photo(upload)
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
