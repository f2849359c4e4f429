"""Converts an upload to an upright JPEG that holds pixels and nothing else."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from core.errors import ApiError
from plans.attachments.limits import MAX_UPLOAD_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# A letter-size page at about 230 dpi.
MAX_STORED_SIZE = (2560, 2560)
JPEG_QUALITY = 85


def _decode_image(upload: IO[bytes]) -> Image.Image:
    image = Image.open(upload, formats=ACCEPTED_FORMATS)
    # `open` reads only the header, so this refusal decodes nothing.
    if image.width * image.height > MAX_UPLOAD_PIXELS:
        raise Image.DecompressionBombError
    image.thumbnail(MAX_STORED_SIZE, reducing_gap=1.0)
    ImageOps.exif_transpose(image, in_place=True)
    return image.convert("RGBA")


def normalize_image(*, upload: IO[bytes]) -> bytes:
    try:
        image = _decode_image(upload)
    except Image.DecompressionBombError:
        raise ApiError(
            status_code=413,
            code="too_many_pixels",
            message=f"file must have at most {MAX_UPLOAD_PIXELS} pixels.",
        ) from None
    # Pillow has no single error type for a corrupt file: damaged EXIF data raises IndexError.
    except Exception:
        raise ApiError(
            status_code=400,
            code="not_an_image",
            message="file must be a complete JPEG, PNG or WebP image.",
        ) from None

    # A new image inherits no metadata, and its white background replaces transparency.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    jpeg = BytesIO()
    flattened.save(jpeg, "JPEG", quality=JPEG_QUALITY)
    return jpeg.getvalue()
