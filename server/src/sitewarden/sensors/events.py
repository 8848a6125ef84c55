from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import load_site_audiences
from sitewarden.access.table import Permission
from sitewarden.database import fetch_rows, match_any
from sitewarden.realtime.events import Delivery, EventSource
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.queries import build_latest_reading
from sitewarden.sensors.schemas import LatestReading


async def load_reading_deliveries(
    session: AsyncSession, sensor_ids: Sequence[UUID]
) -> list[Delivery]:
    rows = await fetch_rows(
        session, select(Sensor.__table__).where(match_any(Sensor.id, sensor_ids))
    )
    readings = [build_latest_reading(sensor) for sensor in rows]
    site_ids = [reading.site_id for reading in readings]
    audiences = await load_site_audiences(session, site_ids, Permission.READ_LATEST_READINGS)
    return [Delivery(reading, audiences[reading.site_id]) for reading in readings]


READING_EVENT_SOURCE = EventSource(LatestReading, load_reading_deliveries)
