from datetime import timedelta

import pytest

from sitewarden.sensors.tasks import report_silent_sensors
from tests.support.factories import create_site
from tests.support.sensors import build_reading, create_sensor, list_alerts, save_readings


@pytest.fixture
def run_task_after(session_factory, settings, advance_time):
    async def run_task(*, minutes):
        advance_time(timedelta(minutes=minutes))
        await report_silent_sensors(session_factory, settings)

    return run_task


async def test_outage_raises_one_system_warning(session, sensor, run_task_after):
    await save_readings(session, [build_reading(sensor, 3)])

    await run_task_after(minutes=31)
    await run_task_after(minutes=60)

    assert [
        (alert.source, alert.severity, alert.message) for alert in await list_alerts(session)
    ] == [("system", "warning", "Wind sensor not reporting (Tower crane)")]


async def test_silence_under_thirty_minutes_raises_nothing(session, sensor, run_task_after):
    await save_readings(session, [build_reading(sensor, 3)])

    await run_task_after(minutes=29)

    assert await list_alerts(session) == []


@pytest.mark.parametrize(("reading_age_minutes", "expected_alert_count"), [(0, 2), (40, 1)])
async def test_only_current_reading_ends_outage(
    session, sensor, run_task_after, reading_age_minutes, expected_alert_count
):
    await save_readings(session, [build_reading(sensor, 3)])
    await run_task_after(minutes=60)
    reading_age = timedelta(minutes=reading_age_minutes)
    await save_readings(session, [build_reading(sensor, 3, age=reading_age)])

    await run_task_after(minutes=31)

    assert len(await list_alerts(session)) == expected_alert_count


async def test_sensor_at_closed_site_raises_nothing(session, run_task_after):
    sensor = await create_sensor(session, await create_site(session, closed=True))
    await save_readings(session, [build_reading(sensor, 3)])

    await run_task_after(minutes=31)

    assert await list_alerts(session) == []


async def test_deactivated_sensor_raises_nothing(session, sensor, run_task_after):
    await save_readings(session, [build_reading(sensor, 3)])
    sensor.active = False
    await session.commit()

    await run_task_after(minutes=31)

    assert await list_alerts(session) == []
