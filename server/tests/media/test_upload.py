import asyncio
import errno
import os
import threading
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from sitewarden.media import service
from sitewarden.media.conversion import convert_file
from tests.support.media import PDF_CONTENT, encode_image, list_stored_files, post_media
from tests.support.sockets import TIMEOUT_SECONDS, wait_until

TEN_MEGABYTES = 10_485_760
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_START = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
)
MULTIPART_BODY = MULTIPART_START + PDF_CONTENT + b"\r\n--boundary--\r\n"


@pytest.fixture
def round_trip(client, worker_headers):
    """Uploads content and returns the response to its download."""

    async def upload_and_download(content, **parameters):
        path = (await post_media(client, worker_headers, content)).json()["path"]
        return await client.get(f"/media/{path}", params=parameters, headers=worker_headers)

    return upload_and_download


def open_image(response):
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_opaque_image_is_stored_as_jpeg(round_trip, image_format):
    response = await round_trip(encode_image(image_format))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert open_image(response).format == "JPEG"


async def test_transparent_image_is_stored_as_png(round_trip):
    response = await round_trip(encode_image("PNG", mode="RGBA", color=(10, 20, 30, 40)))

    assert response.headers["Content-Type"] == "image/png"
    assert open_image(response).getpixel((0, 0)) == (10, 20, 30, 40)


async def test_16_bit_grayscale_image_keeps_its_brightness(round_trip):
    response = await round_trip(encode_image("PNG", mode="I;16", color=32768))

    assert open_image(response).getpixel((0, 0)) == (128, 128, 128)


async def test_rotated_jpeg_is_stored_upright_within_1600_pixels(round_trip):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await round_trip(encode_image(size=(1800, 1200), exif=exif))

    assert open_image(response).size == (1067, 1600)


async def test_photo_with_malformed_exif_tag_is_stored_upright(round_trip):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Leaves text in a tag that takes a number.
    text_tag, number_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    malformed_exif = exif.tobytes().replace(text_tag, number_tag)

    response = await round_trip(encode_image(size=(300, 200), exif=malformed_exif))

    assert open_image(response).size == (200, 300)


async def test_photo_with_unreadable_orientation_is_rejected(client, worker_headers):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    # Changes the type of tag 0112 from SHORT to RATIONAL.
    malformed_exif = exif.tobytes().replace(bytes.fromhex("0112 0003"), bytes.fromhex("0112 0005"))

    response = await post_media(client, worker_headers, encode_image(exif=malformed_exif))

    assert response.status_code == 415


async def test_small_image_is_not_enlarged(round_trip):
    assert open_image(await round_trip(encode_image(size=(300, 200)))).size == (300, 200)


async def test_image_metadata_is_removed(round_trip):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "confidential"

    response = await round_trip(encode_image(exif=exif, comment="confidential"))

    assert b"confidential" not in response.content


async def test_thumbnail_fits_640_pixels(round_trip):
    response = await round_trip(encode_image(size=(1600, 1200)), size="thumbnail")

    assert open_image(response).size == (640, 480)


async def test_pdf_of_exactly_10_mb_is_stored_unchanged(round_trip):
    content = PDF_CONTENT.ljust(TEN_MEGABYTES)

    response = await round_trip(content)

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.content == content


async def test_pdf_one_byte_over_10_mb_is_rejected(client, worker_headers):
    response = await post_media(client, worker_headers, PDF_CONTENT.ljust(TEN_MEGABYTES + 1))

    assert response.status_code == 413


async def test_oversized_body_is_not_read_to_its_end(client, worker_headers):
    chunks = [MULTIPART_START] + [bytes(1024 * 1024)] * 20

    async def stream_body():
        while chunks:
            yield chunks.pop(0)

    headers = worker_headers | MULTIPART_HEADERS
    response = await client.post("/media", content=stream_body(), headers=headers)

    assert response.status_code == 413
    assert len(chunks) == 9


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", encode_image("GIF"), encode_image(size=(800, 600))[:2000]],
    ids=["empty", "html", "gif", "truncated jpeg"],
)
async def test_unsupported_content_is_rejected_despite_its_name(client, worker_headers, content):
    response = await post_media(client, worker_headers, content)

    assert response.status_code == 415
    assert response.json()["code"] == "unsupported_media_type"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 10_001), (15_000, 15_000)])
async def test_image_over_100_megapixels_is_rejected(client, worker_headers, size):
    content = encode_image("PNG", size=size, mode="1", color=0)

    response = await post_media(client, worker_headers, content)

    assert response.json()["code"] == "image_too_large"


async def test_form_without_file_is_rejected(client, worker_headers):
    response = await client.post("/media", data={"file": "text"}, headers=worker_headers)

    assert response.status_code == 422


async def test_body_is_not_read_without_token(client):
    chunks = [MULTIPART_BODY]

    async def stream_body():
        yield chunks.pop()

    response = await client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert response.status_code == 401
    assert chunks == [MULTIPART_BODY]


async def test_no_database_connection_is_held_while_body_arrives(app, client, worker_headers):
    connection_counts = []

    async def stream_body():
        connection_counts.append(app.state.engine.pool.checkedout())
        yield MULTIPART_BODY

    await client.post("/media", content=stream_body(), headers=worker_headers | MULTIPART_HEADERS)

    assert connection_counts == [0]


async def test_conversion_does_not_block_other_requests(client, worker_headers, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def convert_when_released(source):
        has_started.set()
        may_finish.wait(TIMEOUT_SECONDS)
        return convert_file(source)

    monkeypatch.setattr(service, "convert_file", convert_when_released)
    upload = asyncio.create_task(post_media(client, worker_headers, encode_image()))
    await wait_until(has_started.is_set)

    response = await client.get("/sites", headers=worker_headers)
    was_upload_running = not upload.done()
    may_finish.set()
    await upload

    assert response.status_code == 200
    assert was_upload_running


# An image takes four calls: the file and its directory, for each of two sizes.
@pytest.mark.parametrize("failing_call_index", range(4))
async def test_full_disk_returns_507_and_leaves_no_file(
    client, settings, worker_headers, monkeypatch, failing_call_index
):
    call_indexes = iter(range(4))

    def sync_until_full(_):
        if next(call_indexes) == failing_call_index:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", sync_until_full)
    initial_files = list_stored_files(settings)

    response = await post_media(client, worker_headers, encode_image())

    assert (response.status_code, response.json()["code"]) == (507, "insufficient_storage")
    assert list_stored_files(settings) == initial_files
