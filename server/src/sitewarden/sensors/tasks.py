from sitewarden.config import Settings
from sitewarden.database import SessionFactory
from sitewarden.sensors.alarms import raise_outage_alerts
from sitewarden.sensors.history import delete_expired_buckets


async def report_silent_sensors(session_factory: SessionFactory, _: Settings) -> None:
    async with session_factory.begin() as session:
        await raise_outage_alerts(session)


async def delete_expired_reading_buckets(session_factory: SessionFactory, _: Settings) -> None:
    async with session_factory.begin() as session:
        await delete_expired_buckets(session)
