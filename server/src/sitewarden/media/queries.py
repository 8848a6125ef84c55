import re

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller
from sitewarden.errors import NotFoundError
from sitewarden.media.models import MediaFile
from sitewarden.media.references import IS_READABLE

PATH_PATTERN = re.compile(r"[0-9a-f]{32}\.[a-z]+")

SELECT_READABLE_FILE = select(MediaFile).where(MediaFile.path == bindparam("path"), IS_READABLE)


class MediaFileNotFoundError(NotFoundError):
    def __init__(self, path: str) -> None:
        super().__init__(f"File {path!r} does not exist or is not visible to the caller.")


async def get_readable_file(session: AsyncSession, caller: Caller, path: str) -> MediaFile:
    if not PATH_PATTERN.fullmatch(path):
        raise MediaFileNotFoundError(path)
    parameters = {"path": path, "user_id": caller.id, "role": caller.role}
    media_file = await session.scalar(SELECT_READABLE_FILE, parameters)
    if media_file is None:
        raise MediaFileNotFoundError(path)
    return media_file
