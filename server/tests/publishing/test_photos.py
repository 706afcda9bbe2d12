from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from tests.publishing.publisher import PUBLISHER_KEY

ROTATE_CLOCKWISE = 6


def encode_image(size=(40, 20), image_format="JPEG", colour="teal", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
async def publisher(publisher):
    await publisher.publish_report()
    return publisher


async def download_photo(client, report_response):
    return await client.get(report_response.json()["photoUrl"])


def list_file_names(settings):
    return [path.name for path in settings.photo_directory.glob("*")]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_served_as_a_jpeg_without_metadata(publisher, client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private-position"}
    metadata = {"exif": exif, "xmp": b"private-position", "comment": b"private-position"}
    upload = encode_image(image_format=image_format, **metadata)
    assert b"private-position" in upload

    response = await download_photo(client, await publisher.attach_photo(upload))

    image = Image.open(BytesIO(response.content))
    assert (response.headers["Content-Type"], image.format) == ("image/jpeg", "JPEG")
    assert not image.getexif()
    assert b"private-position" not in response.content


async def test_photo_is_rotated_upright_and_reduced(publisher, client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE

    response = await publisher.attach_photo(encode_image((3200, 1600), exif=exif))

    assert Image.open(BytesIO((await download_photo(client, response)).content)).size == (800, 1600)


@pytest.mark.parametrize(
    ("mode", "colour", "expected_level"),
    [("RGBA", (0, 0, 0, 0), 255), ("I;16", 128 * 256, 128)],
    ids=["transparent", "16-bit"],
)
async def test_png_keeps_its_visible_colour(publisher, client, mode, colour, expected_level):
    response = await publisher.attach_photo(encode_image((2000, 8), "PNG", colour, mode))

    image = Image.open(BytesIO((await download_photo(client, response)).content))
    assert image.getpixel((0, 0)) == (expected_level,) * 3


async def test_photo_of_a_lifted_report_is_not_served(publisher, client):
    attached = await publisher.attach_photo(encode_image())

    await publisher.lift_report()

    assert (await download_photo(client, attached)).status_code == 404


async def test_file_that_no_report_names_is_not_served(publisher, client, settings):
    await publisher.attach_photo(encode_image())
    file_name = f"{'0' * 64}.jpg"
    (settings.photo_directory / file_name).write_bytes(encode_image())

    assert (await client.get(f"/hazard-photos/{file_name}")).status_code == 404


async def test_beach_lists_the_photo_after_a_report_update(publisher, client):
    photo_url = (await publisher.attach_photo(encode_image())).json()["photoUrl"]

    await publisher.publish_report(revision=2)

    beach = (await client.get("/beaches/bondi-beach")).json()["beach"]
    assert beach["activeReports"][0]["photoUrl"] == photo_url


async def test_repeated_upload_changes_nothing(publisher, client):
    first = await publisher.attach_photo(encode_image())

    second = await publisher.attach_photo(encode_image())

    assert second.json() == first.json()
    assert (await download_photo(client, second)).status_code == 200


async def test_replaced_photo_is_deleted(publisher, settings):
    await publisher.attach_photo(encode_image())

    response = await publisher.attach_photo(encode_image(colour="red"))

    assert [f"/hazard-photos/{name}" for name in list_file_names(settings)] == [
        response.json()["photoUrl"]
    ]


async def test_removed_photo_is_no_longer_served(publisher, client):
    attached = await publisher.attach_photo(encode_image())

    response = await publisher.send_request("DELETE", "/reports/r1/photo")

    assert response.json()["photoUrl"] is None
    assert (await download_photo(client, attached)).status_code == 404


async def test_removal_keeps_the_same_photo_on_another_report(publisher, client):
    await publisher.publish_report("r2")
    await publisher.attach_photo(encode_image())
    other = await publisher.attach_photo(encode_image(), "r2")

    await publisher.send_request("DELETE", "/reports/r1/photo")

    assert (await download_photo(client, other)).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image((400, 400))[:-600],
        encode_image((400, 400), "PNG")[:-600],
        encode_image((400, 400), "WEBP")[:-100],
        encode_image(image_format="GIF"),
        encode_image((10_000, 1), "PNG"),
    ],
    ids=["empty", "svg", "truncated-jpeg", "truncated-png", "truncated-webp", "gif", "one-row"],
)
async def test_invalid_image_is_refused_and_keeps_the_stored_photo(publisher, client, content):
    attached = await publisher.attach_photo(encode_image())

    response = await publisher.attach_photo(content)

    assert (response.status_code, response.json()["error"]["fields"][0]["name"]) == (422, "photo")
    assert (await download_photo(client, attached)).status_code == 200


async def test_image_over_the_pixel_limit_is_refused(publisher):
    response = await publisher.attach_photo(encode_image((8001, 8000), "PNG", 0, mode="1"))

    assert response.json()["error"]["message"] == "photo: must be at most 64 megapixels"


async def test_upload_over_the_default_body_limit_is_accepted(publisher):
    output = BytesIO()
    Image.frombytes("RGB", (800, 800), Random(0).randbytes(800 * 800 * 3)).save(output, "PNG")
    assert output.tell() > 1024 * 1024

    assert (await publisher.attach_photo(output.getvalue())).status_code == 200


async def test_upload_over_ten_megabytes_is_refused(publisher):
    assert (await publisher.attach_photo(bytes(10 * 1024 * 1024))).status_code == 413


async def test_photo_for_an_unknown_report_is_not_stored(publisher, settings):
    response = await publisher.attach_photo(encode_image(), "none")

    assert (response.status_code, list_file_names(settings)) == (404, [])


@pytest.mark.parametrize("settings_overrides", [{"publisher_api_key": PUBLISHER_KEY}])
async def test_upload_without_a_photo_directory_names_the_setting(publisher):
    response = await publisher.attach_photo(encode_image())

    assert response.status_code == 409
    assert "PHOTO_DIRECTORY" in response.json()["error"]["message"]


async def test_photo_route_serves_only_generated_names(publisher, client, settings):
    await publisher.attach_photo(encode_image())
    (settings.photo_directory / "notes.txt").write_text("private")

    assert (await client.get("/hazard-photos/notes.txt")).status_code == 422
