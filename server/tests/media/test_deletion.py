import os
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from sitewarden.media.models import MediaFile
from sitewarden.media.service import delete_unreferenced_media, lock_own_uploads
from sitewarden.media.tasks import delete_expired_uploads
from tests.support.media import create_media_file, encode_image, list_stored_files, post_media
from tests.support.updates import create_update


@pytest.fixture
async def photo(session, settings, worker):
    return await create_media_file(session, settings, worker)


def is_on_disk(settings, media_file):
    return media_file.path in {location.name for location in list_stored_files(settings)}


async def test_task_deletes_upload_unreferenced_for_7_days(
    session, session_factory, settings, photo, advance_time
):
    advance_time(timedelta(days=7, minutes=1))

    await delete_expired_uploads(session_factory, settings)

    assert not is_on_disk(settings, photo)
    assert await session.scalar(select(MediaFile)) is None


async def test_task_deletes_files_of_interrupted_upload(
    client, session_factory, settings, worker_headers, advance_time, monkeypatch
):
    initial_files = list_stored_files(settings)
    # The third call follows the complete image and precedes the rename of its thumbnail.
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, None, MemoryError]))
    with pytest.raises(MemoryError):
        await post_media(client, worker_headers, encode_image())
    advance_time(timedelta(days=8))

    await delete_expired_uploads(session_factory, settings)

    assert list_stored_files(settings) == initial_files


async def test_task_keeps_newer_upload(session_factory, settings, photo, advance_time):
    advance_time(timedelta(days=6, hours=23))

    await delete_expired_uploads(session_factory, settings)

    assert is_on_disk(settings, photo)


async def test_task_keeps_post_photo(
    session, session_factory, settings, site, worker, photo, advance_time
):
    await create_update(session, site, worker, photos=[photo])
    advance_time(timedelta(days=8))

    await delete_expired_uploads(session_factory, settings)

    assert is_on_disk(settings, photo)


async def test_deletion_keeps_avatar(session, settings, worker, photo):
    worker.photo_path = photo.path

    await delete_unreferenced_media(session, settings, [photo.path])
    await session.commit()

    assert is_on_disk(settings, photo)


async def test_rolled_back_deletion_keeps_file(session_factory, settings, photo):
    async with session_factory() as session:
        await delete_unreferenced_media(session, settings, [photo.path])
        await session.rollback()
        await session.commit()

    assert is_on_disk(settings, photo)


async def test_deletion_skips_file_that_is_being_attached(
    session, session_factory, settings, worker, photo
):
    await lock_own_uploads(session, worker.id, [photo.path])

    async with session_factory.begin() as deleting_session:
        await delete_unreferenced_media(deleting_session, settings, [photo.path])

    assert is_on_disk(settings, photo)
