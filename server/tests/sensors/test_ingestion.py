import asyncio
import json
import math
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.sensors.history import ONE_HOUR
from sitewarden.sensors.models import ReadingBucket, SensorReading
from sitewarden.sites.models import Feature
from tests.support.factories import create_api_key_headers, create_site, create_user
from tests.support.sensors import build_reading, build_readings, create_sensor, list_alerts


@pytest.fixture
async def post_readings(client, session):
    headers = await create_api_key_headers(session, ApiKeyScope.TELEMETRY)

    async def post_items(items):
        # The `json` parameter of httpx refuses NaN and infinity.
        response = await client.post(
            "/integration/readings",
            content=json.dumps({"items": items}),
            headers=headers | {"Content-Type": "application/json"},
        )
        return response.raise_for_status().json()

    return post_items


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"value": math.nan}, "impossible_value"),
        ({"value": math.inf}, "impossible_value"),
        ({"value": -0.1}, "impossible_value"),
        ({"value": 999}, "impossible_value"),
        ({"value": 10**400}, "invalid_item"),
        ({"value": None}, "invalid_item"),
        ({"value": True}, "invalid_item"),
        ({"at": "2026-01-01T10:00:00"}, "invalid_item"),
        ({"sensorExternalId": "\x00"}, "invalid_item"),
        ({"sensorExternalId": "unknown"}, "unknown_sensor"),
    ],
)
async def test_faulty_item_hides_no_alarm(session, sensor, post_readings, overrides, expected_code):
    faulty_item, valid_item = build_readings(sensor, [3, 13])

    result = await post_readings([faulty_item | overrides, valid_item])

    assert result == {"acceptedCount": 1, "rejected": [{"index": 0, "code": expected_code}]}
    assert len(await list_alerts(session)) == 1


async def test_time_over_five_minutes_ahead_is_rejected(sensor, post_readings):
    items = [build_reading(sensor, 3, age=timedelta(minutes=minutes)) for minutes in (-4, -6)]

    result = await post_readings(items)

    assert result["rejected"] == [{"index": 1, "code": "future_time"}]


async def test_time_with_large_offset_is_accepted(sensor, post_readings):
    result = await post_readings([build_reading(sensor, 3) | {"at": "2025-05-01T12:00:00+23:00"}])

    assert result == {"acceptedCount": 1, "rejected": []}


async def test_reading_of_inactive_sensor_is_rejected(session, site, post_readings):
    sensor = await create_sensor(session, site, active=False)

    result = await post_readings([build_reading(sensor, 13)])

    assert result == {"acceptedCount": 0, "rejected": [{"index": 0, "code": "inactive_sensor"}]}


async def test_repeated_batch_adds_no_reading_or_alert(session, sensor, post_readings):
    items = build_readings(sensor, [3, 13])
    await post_readings(items)

    result = await post_readings(items)

    bucketed_count = select(func.sum(ReadingBucket.reading_count)).filter_by(duration=ONE_HOUR)
    assert result == {"acceptedCount": 2, "rejected": []}
    assert await session.scalar(select(func.count(SensorReading.at))) == 2
    assert await session.scalar(bucketed_count) == 2
    assert len(await list_alerts(session)) == 1


async def test_concurrent_batches_raise_one_alert_per_sensor(session, site, post_readings):
    sensors = [await create_sensor(session, site) for _ in range(3)]
    batches = [[build_reading(sensor, 13) for sensor in sensors[::step]] for step in (1, -1) * 3]

    await asyncio.gather(*map(post_readings, batches))

    assert len(await list_alerts(session)) == 3


async def test_latest_reading_is_newest_not_last_received(
    client, site, sensor, post_readings, worker_headers
):
    await post_readings(
        [build_reading(sensor, 5), build_reading(sensor, 4, age=timedelta(minutes=1))]
    )
    await post_readings([build_reading(sensor, 3, age=timedelta(minutes=2))])

    response = await client.get(f"/sites/{site.id}", headers=worker_headers)

    assert [reading["value"] for reading in response.json()["latestReadings"]] == [5]


async def test_batch_emits_one_event_per_sensor(sensor, worker, post_readings, connect_socket):
    socket = await connect_socket(worker)

    await post_readings(build_readings(sensor, [3, 4, 10]))

    payloads = await socket.collect_payloads("reading:new")
    assert [(payload["value"], payload["level"]) for payload in payloads] == [(10, "warning")]


async def test_site_without_environment_feature_emits_no_event(
    session, post_readings, connect_socket
):
    site = await create_site(session, features=[Feature.UPDATES])
    sensor = await create_sensor(session, site)
    socket = await connect_socket(await create_user(session, sites=[site]))

    await post_readings([build_reading(sensor, 3)])

    assert await socket.collect_payloads("reading:new") == []
