"""Stores uploads, checks them before they are attached, and deletes unreferenced ones."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, event, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings
from sitewarden.database import SessionFactory, match_any
from sitewarden.errors import InvalidInputError
from sitewarden.media.conversion import convert_file
from sitewarden.media.models import MediaFile
from sitewarden.media.references import IS_UNREFERENCED
from sitewarden.media.schemas import MediaSize
from sitewarden.media.storage import remove_files, write_files

# A decoded image takes up to 400 MB, so further conversions wait for a free thread.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-conversion")


class MediaNotFoundError(InvalidInputError):
    code = "media_not_found"


class MediaNotImageError(InvalidInputError):
    code = "media_not_image"


async def store_upload(
    session_factory: SessionFactory, settings: Settings, uploader_id: UUID, source: BinaryIO
) -> MediaFile:
    """Commits the row first, so that its expiry removes whatever an interrupted write left."""
    media_file, contents = await prepare_upload(uploader_id, source)
    async with session_factory.begin() as session:
        session.add(media_file)
    await asyncio.to_thread(write_files, settings.media_directory, media_file.path, contents)
    return media_file


async def prepare_upload(
    uploader_id: UUID, source: BinaryIO
) -> tuple[MediaFile, dict[MediaSize, bytes]]:
    """Converts `source`, and returns its unsaved row and its content in each size."""
    converted_file = await asyncio.wrap_future(conversion_executor.submit(convert_file, source))
    media_file = MediaFile(
        path=f"{uuid4().hex}.{converted_file.extension}",
        uploader_id=uploader_id,
        content_type=converted_file.content_type,
        size_bytes=len(converted_file.contents[MediaSize.FULL]),
    )
    return media_file, converted_file.contents


async def lock_own_uploads(
    session: AsyncSession, uploader_id: UUID, paths: Sequence[str], *, images_only: bool = False
) -> list[MediaFile]:
    """Returns the files in the order of `paths`, locked against deletion until the commit."""
    statement = (
        select(MediaFile)
        .where(match_any(MediaFile.path, paths), MediaFile.uploader_id == uploader_id)
        .with_for_update(read=True, key_share=True)
    )
    files_by_path = {file.path: file for file in await session.scalars(statement)}
    for path in paths:
        if path not in files_by_path:
            raise MediaNotFoundError(f"Path {path!r} is not an upload of the caller.")
        if images_only and not files_by_path[path].is_image:
            raise MediaNotImageError(f"Path {path!r} is not an image.")
    return [files_by_path[path] for path in paths]


async def delete_unreferenced_media(
    session: AsyncSession, settings: Settings, paths: Sequence[str]
) -> None:
    """Deletes those of `paths` that nothing references. Their files go after the commit."""
    # A locked row is being attached. The references are read by a second statement, whose
    # snapshot includes every attachment that was committed before the locks were taken.
    locked_paths = await session.scalars(
        select(MediaFile.path)
        .where(match_any(MediaFile.path, paths))
        .with_for_update(skip_locked=True)
    )
    statement = (
        delete(MediaFile)
        .where(match_any(MediaFile.path, locked_paths), IS_UNREFERENCED)
        .returning(MediaFile.path)
    )
    deleted_paths = list(await session.scalars(statement))
    event.listen(
        session.sync_session,
        "after_commit",
        lambda _: remove_files(settings.media_directory, deleted_paths),
        once=True,
    )
    event.listen(session.sync_session, "after_rollback", lambda _: deleted_paths.clear(), once=True)
