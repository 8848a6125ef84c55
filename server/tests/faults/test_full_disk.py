"""MEDIA_DIRECTORY is a small file system that exists only in the API's mount namespace."""

import shutil
from pathlib import Path

import pytest

from tests.support.media import PDF_CONTENT, encode_image, post_media
from tests.support.responses import get_error
from tests.support.updates import post_update

REMAINING_BYTES = 100_000
LARGE_PDF_CONTENT = PDF_CONTENT + bytes(2 * REMAINING_BYTES)


@pytest.fixture
def api_command_prefix():
    script = 'mount -t tmpfs -o size=1m tmpfs "$MEDIA_DIRECTORY" && exec "$@"'
    return ["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh"]


@pytest.fixture
def media_disk(api, settings):
    return Path(f"/proc/{api.pid}/root{settings.media_directory}")


def fill_disk(media_disk, *, remaining_bytes=0):
    padding_file = media_disk / "padding"
    padding_file.write_bytes(bytes(shutil.disk_usage(media_disk).free - remaining_bytes))
    return padding_file


async def test_upload_that_does_not_fit_gets_507_and_leaves_no_data(
    client, worker_headers, media_disk
):
    fill_disk(media_disk, remaining_bytes=REMAINING_BYTES)
    initial_usage = shutil.disk_usage(media_disk)

    response = await post_media(client, worker_headers, LARGE_PDF_CONTENT)

    assert get_error(response) == (507, "insufficient_storage")
    assert "No space left on device" in response.json()["detail"]
    assert shutil.disk_usage(media_disk) == initial_usage


async def test_stored_photo_can_be_posted_and_read_on_full_disk(
    client, site, worker_headers, supervisor_headers, media_disk
):
    path = (await post_media(client, worker_headers, encode_image())).json()["path"]
    fill_disk(media_disk)

    await post_update(client, worker_headers, site, photoPaths=[path])

    assert (await client.get(f"/media/{path}", headers=supervisor_headers)).status_code == 200


async def test_upload_succeeds_once_space_is_free(client, worker_headers, media_disk):
    padding_file = fill_disk(media_disk)
    await post_media(client, worker_headers, LARGE_PDF_CONTENT)
    padding_file.unlink()

    path = (await post_media(client, worker_headers, LARGE_PDF_CONTENT)).json()["path"]

    assert (await client.get(f"/media/{path}", headers=worker_headers)).content == LARGE_PDF_CONTENT
