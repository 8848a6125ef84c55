from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from sitewarden.sensors.history import FIVE_MINUTES, ONE_HOUR
from sitewarden.sensors.models import ReadingBucket, SensorReading
from sitewarden.sensors.tasks import delete_expired_reading_buckets
from tests.support.sensors import build_reading, build_readings, save_readings


@pytest.fixture
def fetch_sensor(client, site, supervisor, create_headers):
    async def fetch_only_sensor(**params):
        headers = await create_headers(supervisor)
        response = await client.get(f"/sites/{site.id}/readings", params=params, headers=headers)
        (item,) = response.json()["items"]
        return item

    return fetch_only_sensor


def list_values(item):
    return [point["value"] for point in item["series"]]


async def test_sensor_without_readings_is_listed_with_thresholds(sensor, fetch_sensor):
    assert await fetch_sensor() == {
        "sensorId": str(sensor.id),
        "name": "Tower crane",
        "metric": "wind",
        "unit": "m/s",
        "warningThreshold": 9,
        "criticalThreshold": 12.5,
        "latest": None,
        "series": [],
    }


@pytest.mark.parametrize("hours", [24, 288])
async def test_series_has_at_most_288_points_and_keeps_peak(session, sensor, fetch_sensor, hours):
    values = [3] * 1000 + [8.5] + [3] * 700
    interval = timedelta(hours=hours) / 1440
    await save_readings(session, build_readings(sensor, values, interval=interval))
    await save_readings(session, [build_reading(sensor, 3, age=-FIVE_MINUTES)])

    series_values = list_values(await fetch_sensor(hours=hours))

    assert len(series_values) == 288
    assert max(series_values) == 8.5


async def test_series_holds_only_measured_values_of_period_in_order(session, sensor, fetch_sensor):
    items = build_readings(sensor, [1, 2, 3, 4], interval=timedelta(hours=10))
    await save_readings(session, items[::-1])

    assert list_values(await fetch_sensor()) == [2, 3, 4]


async def test_peak_keeps_its_time_across_batches(session, sensor, fetch_sensor, time_machine):
    time_machine.move_to(datetime(2026, 5, 1, 12, 4, tzinfo=UTC), tick=False)
    for item in build_readings(sensor, [3, 7, 5], interval=timedelta(minutes=1)):
        await save_readings(session, [item])

    assert (await fetch_sensor())["series"] == [{"at": "2026-05-01T12:03:00Z", "value": 7}]


@pytest.mark.parametrize("resource", ["readings", "forecast"])
async def test_worker_cannot_read_environment(client, site, worker_headers, resource):
    response = await client.get(f"/sites/{site.id}/{resource}", headers=worker_headers)

    assert response.status_code == 403


async def test_cleanup_deletes_only_expired_buckets(
    session, session_factory, settings, sensor, advance_time
):
    await save_readings(session, [build_reading(sensor, 3)])
    advance_time(timedelta(days=2))

    await delete_expired_reading_buckets(session_factory, settings)

    assert (await session.scalars(select(ReadingBucket.duration))).all() == [ONE_HOUR]
    assert (await session.scalars(select(SensorReading.value))).all() == [3]
