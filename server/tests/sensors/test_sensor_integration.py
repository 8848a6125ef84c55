import pytest
from sqlalchemy import select

from sitewarden.sensors.models import Sensor
from tests.support.factories import create_site
from tests.support.sensors import build_reading, create_sensor, save_readings


@pytest.fixture
def put_sensor(client, back_office_headers, site):
    async def put_sensor_item(**overrides):
        item = {
            "externalId": "S1",
            "siteExternalId": site.external_id,
            "name": "Crane",
            "metric": "wind",
        }
        body = {"items": [item | overrides]}
        return await client.put("/integration/sensors", json=body, headers=back_office_headers)

    return put_sensor_item


async def load_thresholds(session):
    return (
        await session.execute(select(Sensor.warning_threshold, Sensor.critical_threshold))
    ).one()


async def test_new_sensor_gets_default_thresholds(session, put_sensor):
    await put_sensor()

    assert await load_thresholds(session) == (9, 12.5)


async def test_new_sensor_with_one_threshold_gets_no_default(session, put_sensor):
    await put_sensor(warningThreshold=20)

    assert await load_thresholds(session) == (20, None)


async def test_omitted_threshold_keeps_stored_value_and_null_removes_it(session, put_sensor):
    await put_sensor(warningThreshold=5, criticalThreshold=7)

    await put_sensor(warningThreshold=None)

    assert await load_thresholds(session) == (None, 7)


@pytest.mark.parametrize(
    ("field", "value"),
    [("warningThreshold", 13), ("criticalThreshold", 500), ("siteExternalId", "unknown")],
)
async def test_invalid_field_is_named(put_sensor, field, value):
    await put_sensor()

    response = await put_sensor(**{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["errors"]] == [field]


async def test_metric_of_sensor_with_readings_cannot_change(session, site, put_sensor):
    sensor = await create_sensor(session, site, external_id="S1")
    await save_readings(session, [build_reading(sensor, 3)])

    response = await put_sensor(metric="noise")

    assert [error["field"] for error in response.json()["errors"]] == ["metric"]


async def test_moving_sensor_notifies_previous_site(
    session, site, worker, put_sensor, connect_socket
):
    await create_sensor(session, site, external_id="S1")
    other_site = await create_site(session)
    socket = await connect_socket(worker)

    await put_sensor(siteExternalId=other_site.external_id)

    assert await socket.collect_payloads("site:updated") == [{"id": str(site.id)}]
