"""Generates the readings of the demo sensors. A value depends only on its sensor and time."""

import math
from datetime import datetime, timedelta
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from sitewarden.alerts.models import Alert, AlertSource
from sitewarden.sensors.history import EPOCH, FIVE_MINUTES, ONE_HOUR
from sitewarden.sensors.models import Metric, Sensor
from sitewarden.sensors.schemas import ReadingItem, SensorItem


class DemoSensor(SensorItem):
    # The reading that raised the sensor's demo alert.
    alert_value: float | None = Field(default=None, exclude=True)
    # The sensor stopped reporting this long before the database was seeded.
    silent_minutes: int = Field(default=0, exclude=True)


class DailyCycle(NamedTuple):
    night_value: float
    afternoon_value: float
    variation: float


# Every value stays below the metric's default warning threshold.
DAILY_CYCLES = {
    Metric.NOISE: DailyCycle(46, 73, 5),
    Metric.PM25: DailyCycle(13, 27, 7),
    Metric.TEMP: DailyCycle(12, 21, 0.8),
    Metric.HUMIDITY: DailyCycle(78, 47, 4),
    Metric.WIND: DailyCycle(3.2, 6.6, 1.8),
}
DEMO_TIMEZONE = ZoneInfo("Europe/Helsinki")
AFTERNOON_HOUR = 14
HISTORY_DURATION = timedelta(days=4)
ALERT_VALUE_VARIATION = 0.03
# Before its alert, a sensor rises to this share of its alert value over this duration.
RISE_PEAK_SHARE = 0.85
RISE_DURATION = timedelta(hours=4)


def load_demo_sensors() -> list[DemoSensor]:
    return load_demo_items("sensors", DemoSensor)


async def generate_missing_readings(session: AsyncSession, now: datetime) -> list[ReadingItem]:
    """Returns each demo sensor's readings from its latest stored one up to `now`."""
    result = await session.execute(
        select(Sensor.external_id, Sensor.latest_at).where(Sensor.active)
    )
    latest_times = dict(result.all())
    alert_times = await _load_unresolved_alert_times(session)
    return [
        ReadingItem(
            sensor_external_id=sensor.external_id,
            at=time,
            value=_compute_value(sensor, time, alert_times.get(sensor.external_id)),
        )
        for sensor in load_demo_sensors()
        if sensor.external_id in latest_times
        for time in _list_missing_times(sensor, latest_times[sensor.external_id], now)
    ]


async def _load_unresolved_alert_times(session: AsyncSession) -> dict[str, datetime]:
    statement = (
        select(Sensor.external_id, Alert.created_at)
        .join_from(Alert, Sensor)
        .where(Alert.source == AlertSource.SENSOR, Alert.resolved_at.is_(None))
    )
    return dict((await session.execute(statement)).all())


def _list_missing_times(
    sensor: DemoSensor, latest_time: datetime | None, now: datetime
) -> list[datetime]:
    if sensor.silent_minutes and latest_time:
        return []
    start_time = max(latest_time or EPOCH, now - HISTORY_DURATION)
    time = now - timedelta(minutes=sensor.silent_minutes)
    times = []
    while time > start_time:
        times.append(time)
        time -= FIVE_MINUTES if now - time < timedelta(days=1) else ONE_HOUR
    return times


def _compute_value(sensor: DemoSensor, time: datetime, alert_time: datetime | None) -> float:
    """A sensor stays near its alert value only while that alert is unresolved."""
    if sensor.alert_value and alert_time and time >= alert_time:
        wave = math.sin((time - alert_time) / FIVE_MINUTES)
        return round(sensor.alert_value * (1 + ALERT_VALUE_VARIATION * wave), 1)

    cycle = DAILY_CYCLES[sensor.metric]
    local_time = time.astimezone(DEMO_TIMEZONE)
    hours_after_peak = local_time.hour + local_time.minute / 60 - AFTERNOON_HOUR
    afternoon_share = (1 + math.cos(math.tau * hours_after_peak / 24)) / 2
    base_value = cycle.night_value + (cycle.afternoon_value - cycle.night_value) * afternoon_share
    if sensor.alert_value and alert_time:
        rise_progress = max(1 - (alert_time - time) / RISE_DURATION, 0)
        base_value += (sensor.alert_value * RISE_PEAK_SHARE - base_value) * rise_progress**2
    noise = 0.8 * _compute_noise(sensor, time, 2 * ONE_HOUR)
    noise += 0.2 * _compute_noise(sensor, time, 4 * FIVE_MINUTES)
    return round(base_value + cycle.variation * noise, 1)


def _compute_noise(sensor: DemoSensor, time: datetime, period: timedelta) -> float:
    """Interpolates between seeded random values from -1 to 1, one per `period`."""
    index, fraction = divmod((time - EPOCH) / period, 1)
    start, end = (
        Random(f"{sensor.external_id} {key}").uniform(-1, 1) for key in (index, index + 1)
    )
    return start + (end - start) * fraction
