from datetime import timedelta

from sqlalchemy import select

from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import SessionFactory
from sitewarden.media.models import MediaFile
from sitewarden.media.references import IS_UNREFERENCED
from sitewarden.media.service import delete_unreferenced_media

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=7)


async def delete_expired_uploads(session_factory: SessionFactory, settings: Settings) -> None:
    is_expired = MediaFile.created_at < get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    async with session_factory.begin() as session:
        paths = await session.scalars(select(MediaFile.path).where(is_expired, IS_UNREFERENCED))
        await delete_unreferenced_media(session, settings, paths.all())
