from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import RowValues, fetch_rows
from sitewarden.sensors.history import load_peak_series
from sitewarden.sensors.metrics import METRICS, get_reading_level
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.schemas import LatestReading, SensorSeries

SELECT_ACTIVE_SENSORS = (
    select(
        Sensor.id,
        Sensor.site_id,
        Sensor.name,
        Sensor.metric,
        Sensor.warning_threshold,
        Sensor.critical_threshold,
        Sensor.latest_value,
        Sensor.latest_at,
    )
    .where(Sensor.active)
    .order_by(Sensor.metric, Sensor.name, Sensor.id)
)
SELECT_SITE_SENSORS = SELECT_ACTIVE_SENSORS.where(Sensor.site_id == bindparam("site_id"))


async def list_sensor_series(
    session: AsyncSession, site_id: UUID, period: timedelta
) -> list[SensorSeries]:
    sensors = await fetch_rows(session, SELECT_SITE_SENSORS, {"site_id": site_id})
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
