from datetime import timedelta

import pytest

from sitewarden.alerts.models import AlertSource, AlertState, Severity
from tests.support.factories import create_alert
from tests.support.sensors import (
    build_reading,
    build_readings,
    create_sensor,
    list_alerts,
    save_readings,
)


async def test_values_around_threshold_raise_one_alert_per_severity(session, sensor):
    await save_readings(session, build_readings(sensor, [9.1, 8.9, 9.1, 8.9, 9.1, 13.0]))

    assert [(alert.severity, alert.message) for alert in await list_alerts(session)] == [
        (Severity.WARNING, "Wind at 9.1 m/s, warning level 9 (Tower crane)"),
        (Severity.CRITICAL, "Wind at 13 m/s, limit 12.5 (Tower crane)"),
    ]


async def test_separate_batches_raise_one_alert_per_severity(session, sensor):
    for item in build_readings(sensor, [9.1, 8.9, 9.1, 8.9, 9.1, 13.0]):
        await save_readings(session, [item])

    assert [alert.severity for alert in await list_alerts(session)] == ["warning", "critical"]


async def test_value_at_threshold_raises_alert_linked_to_sensor(session, sensor):
    await save_readings(session, [build_reading(sensor, 9)])

    (alert,) = await list_alerts(session)
    assert (alert.source, alert.sensor_id) == (AlertSource.SENSOR, sensor.id)


async def test_critical_alert_suppresses_later_warning(session, sensor):
    await save_readings(session, build_readings(sensor, [13, 10]))

    assert [alert.severity for alert in await list_alerts(session)] == ["critical"]


@pytest.mark.parametrize(
    ("state", "elapsed_minutes", "expected_alert_count"),
    [(AlertState.ACKNOWLEDGED, 60, 1), (AlertState.RESOLVED, 9, 1), (AlertState.RESOLVED, 11, 2)],
)
async def test_suppression_ends_ten_minutes_after_resolution(
    session, site, sensor, advance_time, state, elapsed_minutes, expected_alert_count
):
    await create_alert(session, site, state=state, source=AlertSource.SENSOR, sensor_id=sensor.id)
    advance_time(timedelta(minutes=elapsed_minutes))

    await save_readings(session, [build_reading(sensor, 10)])

    assert len(await list_alerts(session)) == expected_alert_count


async def test_outage_warning_does_not_suppress_threshold_warning(session, site, sensor):
    await create_alert(session, site, source=AlertSource.SYSTEM, sensor_id=sensor.id)

    await save_readings(session, [build_reading(sensor, 10)])

    assert [alert.source for alert in await list_alerts(session)] == ["system", "sensor"]


async def test_reading_older_than_thirty_minutes_raises_no_alert(session, sensor):
    await save_readings(session, [build_reading(sensor, 13, age=timedelta(minutes=31))])

    assert await list_alerts(session) == []


async def test_sensor_without_thresholds_raises_no_alert(session, site):
    sensor = await create_sensor(session, site, warning_threshold=None, critical_threshold=None)

    await save_readings(session, [build_reading(sensor, 50)])

    assert await list_alerts(session) == []
