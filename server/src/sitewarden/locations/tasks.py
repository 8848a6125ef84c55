from datetime import timedelta

from sqlalchemy import delete

from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import SessionFactory
from sitewarden.locations.models import LocationPing

RETENTION_PERIOD = timedelta(hours=24)


async def delete_expired_locations(session_factory: SessionFactory, _: Settings) -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    async with session_factory.begin() as session:
        await session.execute(delete(LocationPing).where(LocationPing.at < cutoff_time))
