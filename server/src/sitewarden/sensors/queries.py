from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import RowValues, fetch_rows
from sitewarden.sensors.history import load_peak_series
from sitewarden.sensors.metrics import METRICS, get_reading_level
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.schemas import LatestReading, SensorSeries

SELECT_ACTIVE_SENSORS = (
    select(Sensor.__table__)
    .where(Sensor.site_id == any_(bindparam("site_ids", type_=ARRAY(Uuid))), Sensor.active)
    .order_by(Sensor.metric, Sensor.name, Sensor.id)
)


async def load_active_sensors(
    session: AsyncSession, site_ids: list[UUID]
) -> defaultdict[UUID, list[RowValues]]:
    """Maps each site id to the rows of its active sensors."""
    rows = await fetch_rows(session, SELECT_ACTIVE_SENSORS, {"site_ids": site_ids})
    sensors_by_site_id: defaultdict[UUID, list[RowValues]] = defaultdict(list)
    for sensor in rows:
        sensors_by_site_id[sensor["site_id"]].append(sensor)
    return sensors_by_site_id


async def list_sensor_series(
    session: AsyncSession, site_id: UUID, period: timedelta
) -> list[SensorSeries]:
    sensors = (await load_active_sensors(session, [site_id]))[site_id]
    series = await load_peak_series(session, [sensor["id"] for sensor in sensors], period)
    return [
        SensorSeries.from_row(
            sensor,
            sensor_id=sensor["id"],
            unit=METRICS[sensor["metric"]].unit,
            latest=build_latest_reading(sensor) if sensor["latest_at"] else None,
            series=series.get(sensor["id"], []),
        )
        for sensor in sensors
    ]


def build_latest_reading(sensor: RowValues) -> LatestReading:
    """`sensor` is the row of a sensor that has at least one reading."""
    value = sensor["latest_value"]
    return LatestReading(
        sensor_id=sensor["id"],
        site_id=sensor["site_id"],
        name=sensor["name"],
        metric=sensor["metric"],
        unit=METRICS[sensor["metric"]].unit,
        value=value,
        at=sensor["latest_at"],
        level=get_reading_level(value, sensor["warning_threshold"], sensor["critical_threshold"]),
    )
