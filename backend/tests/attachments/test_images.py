from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from core.errors import ApiError
from plans.attachments.images import normalize_image
from tests.attachments.images import download_image, download_jpeg, encode_image, upload_file


def build_exif(*, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 46.0, 47.0)}
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_gps_metadata_is_removed(client, step, image_format):
    content = encode_image(image_format=image_format, exif=build_exif())
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    image = download_image(client, upload_file(client, step, content))

    assert image.format == "JPEG"
    assert dict(image.getexif()) == {}


def test_text_metadata_is_removed(client, step):
    content = encode_image(comment=b"secret", xmp=b"secret", icc_profile=b"secret")

    assert b"secret" not in download_jpeg(client, upload_file(client, step, content))


def test_orientation_is_applied(client, step):
    source = Image.new("L", (40, 20), "white")
    source.paste("black", (0, 0, 20, 20))
    content = encode_image(source, exif=build_exif(orientation=6))

    image = download_image(client, upload_file(client, step, content))

    assert image.size == (20, 40)
    assert (image.getpixel((10, 5)), image.getpixel((10, 35))) == ((0, 0, 0), (255, 255, 255))


def test_transparency_becomes_white(client, step):
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    image = download_image(client, upload_file(client, step, content))

    assert image.getpixel((4, 4)) == (255, 255, 255)


def test_large_image_is_scaled_down(client, step):
    content = encode_image(Image.new("L", (5120, 1000)))

    assert download_image(client, upload_file(client, step, content)).size == (2560, 500)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"%PDF-1.7",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(image_format="TIFF"),
        encode_image(Image.effect_noise((200, 200), 64))[:2000],
    ],
    ids=["empty", "pdf", "svg", "tiff", "truncated"],
)
def test_file_that_is_not_an_accepted_image_is_refused(client, step, list_files, content):
    response = upload_file(client, step, content)

    assert (response.status_code, response.json()["code"]) == (400, "not_an_image")
    assert list_files() == []


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_more_than_50_megapixels_is_refused(client, step, size):
    response = upload_file(client, step, encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json()["code"]) == (413, "too_many_pixels")


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(deadline=None, derandomize=True)
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    changes=st.dictionaries(st.integers(0, 199), st.integers(0, 255), max_size=4),
)
def test_corrupt_image_yields_a_jpeg_or_a_refusal(image_format, changes):
    content = bytearray(encode_image(image_format=image_format, exif=build_exif(orientation=6)))
    for index, value in changes.items():
        content[index % len(content)] = value

    try:
        outcome = Image.open(BytesIO(normalize_image(upload=BytesIO(content)))).format
    except ApiError as error:
        outcome = error.get_codes()

    assert outcome in ("JPEG", "not_an_image", "too_many_pixels")
