"""Validates and stores batches of readings, and raises their alerts and live events."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.database import RowValues, fetch_rows
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.schemas import flush_to_zero
from sitewarden.sensors.alarms import raise_threshold_alerts
from sitewarden.sensors.history import Reading, store_readings
from sitewarden.sensors.metrics import METRICS
from sitewarden.sensors.schemas import (
    IngestionResponse,
    ReadingItem,
    RejectedReading,
    RejectionCode,
)
from sitewarden.sensors.service import LOCK_SENSORS

MAX_CLOCK_SKEW = timedelta(minutes=5)


async def ingest_readings(
    session: AsyncSession, items: Sequence[ReadingItem | None]
) -> IngestionResponse:
    """None stands for a malformed item. A repeated reading is accepted and changes nothing."""
    now = get_current_time()
    external_ids = list({item.sensor_external_id for item in items if item})
    sensors = await fetch_rows(session, LOCK_SENSORS, {"external_ids": external_ids})
    sensors_by_external_id = {sensor["external_id"]: sensor for sensor in sensors}

    readings: list[Reading] = []
    rejected: list[RejectedReading] = []
    for index, item in enumerate(items):
        result = _validate_item(item, sensors_by_external_id, now)
        if isinstance(result, Reading):
            readings.append(result)
        else:
            rejected.append(RejectedReading(index=index, code=result))

    new_readings = await store_readings(session, readings)
    sensors_by_id = {sensor["id"]: sensor for sensor in sensors}
    await raise_threshold_alerts(session, sensors_by_id, new_readings)
    updated_sensor_ids = [reading.sensor_id for reading in new_readings if reading.is_latest]
    await publish_events(session, EventName.READING_NEW, updated_sensor_ids)
    return IngestionResponse(accepted_count=len(readings), rejected=rejected)


def _validate_item(
    item: ReadingItem | None, sensors: Mapping[str, RowValues], now: datetime
) -> Reading | RejectionCode:
    if item is None:
        return RejectionCode.INVALID_ITEM
    sensor = sensors.get(item.sensor_external_id)
    if sensor is None:
        return RejectionCode.UNKNOWN_SENSOR
    if not sensor["active"]:
        return RejectionCode.INACTIVE_SENSOR
    if not METRICS[sensor["metric"]].is_possible_value(item.value):
        return RejectionCode.IMPOSSIBLE_VALUE
    if item.at > now + MAX_CLOCK_SKEW:
        return RejectionCode.FUTURE_TIME
    # PostgreSQL rejects an offset of 16 hours or more.
    return Reading(sensor["id"], item.at.astimezone(UTC), flush_to_zero(item.value))
