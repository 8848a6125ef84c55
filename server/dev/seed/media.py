from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings
from sitewarden.media.models import MediaFile
from sitewarden.media.service import prepare_upload
from sitewarden.media.storage import write_files


async def store_media(
    session: AsyncSession, settings: Settings, uploader_id: UUID, source: BinaryIO
) -> MediaFile:
    """Stores `source` as an upload, within the transaction of `session`."""
    media_file, contents = await prepare_upload(uploader_id, source)
    session.add(media_file)
    await session.flush()
    write_files(settings.media_directory, media_file.path, contents)
    return media_file
