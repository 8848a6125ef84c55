from datetime import UTC, datetime, timedelta

import pytest

from sitewarden.forecast.queries import MAX_SOURCES_PER_METRIC
from sitewarden.sensors.models import Metric
from tests.support.factories import create_site
from tests.support.sensors import build_reading, build_readings, create_sensor, save_readings

KM_PER_LATITUDE_DEGREE = 111.195
EMPTY_FORECAST = {"sourceSiteCount": 0, "nearestDistanceKm": None, "items": []}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2026, 5, 1, 12, 30, tzinfo=UTC))


@pytest.fixture
def create_source(session, site):
    async def create_source_sensor(values, *, distance_km=10, metric=Metric.WIND):
        source_site = await create_site(
            session, lat=site.lat + distance_km / KM_PER_LATITUDE_DEGREE
        )
        sensor = await create_sensor(session, source_site, metric=metric)
        await save_readings(session, build_readings(sensor, values))

    return create_source_sensor


@pytest.fixture
def fetch_forecast(client, site, supervisor, create_headers):
    async def fetch_site_forecast():
        headers = await create_headers(supervisor)
        return (await client.get(f"/sites/{site.id}/forecast", headers=headers)).json()

    return fetch_site_forecast


async def test_forecast_follows_ingested_readings_at_once(create_source, fetch_forecast):
    await create_source([2, 6])

    (item,) = (await fetch_forecast())["items"]

    assert (item["metric"], item["unit"], len(item["series"])) == ("wind", "m/s", 24)
    assert item["series"][0] == {"at": "2026-05-01T12:00:00Z", "value": 4}
    assert item["series"][-1] == {"at": "2026-05-02T11:00:00Z", "value": 4}


async def test_basis_counts_only_sites_within_250_km(create_source, fetch_forecast):
    await create_source([3], distance_km=12)
    await create_source([3], distance_km=249, metric=Metric.TEMP)
    await create_source([3], distance_km=251, metric=Metric.PM25)

    forecast = await fetch_forecast()

    assert (forecast["sourceSiteCount"], forecast["nearestDistanceKm"]) == (2, 12)
    assert [item["metric"] for item in forecast["items"]] == ["temp", "wind"]


async def test_only_nearest_sensors_are_used(create_source, fetch_forecast):
    await create_source([80], distance_km=11)
    for _ in range(MAX_SOURCES_PER_METRIC):
        await create_source([3], distance_km=10)

    (item,) = (await fetch_forecast())["items"]

    assert item["series"][0]["value"] == 3


async def test_noise_is_not_forecast(create_source, fetch_forecast):
    await create_source([70], metric=Metric.NOISE)

    assert await fetch_forecast() == EMPTY_FORECAST


async def test_own_sensors_are_not_sources(session, site, fetch_forecast):
    await save_readings(session, [build_reading(await create_sensor(session, site), 3)])

    assert await fetch_forecast() == EMPTY_FORECAST


async def test_sensor_silent_for_days_is_not_source(create_source, fetch_forecast, advance_time):
    await create_source([3])
    advance_time(timedelta(days=4))

    assert await fetch_forecast() == EMPTY_FORECAST


@pytest.mark.parametrize(("lat", "value"), [(0.1, 1e-60), (5e-324, 0)])
async def test_numbers_next_to_zero_do_not_underflow(
    client, session, site, supervisor_headers, back_office_headers, lat, value
):
    site.lat = 0.2
    source_site = await create_site(session)
    item = {"externalId": source_site.external_id, "name": "Equator", "timezone": "UTC"}
    body = {"items": [item | {"lat": lat, "lng": site.lng}]}
    await client.put("/integration/sites", json=body, headers=back_office_headers)
    await save_readings(session, [build_reading(await create_sensor(session, source_site), value)])

    response = await client.get(f"/sites/{site.id}/forecast", headers=supervisor_headers)

    assert {point["value"] for point in response.json()["items"][0]["series"]} == {0}
