from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.seed.alerts import seed_alerts
from dev.seed.organization import seed_organization
from dev.seed.sensors import seed_sensors
from dev.simulator import send_missing_readings
from sitewarden.alerts.models import Alert, AlertSource, AlertState
from sitewarden.clock import get_current_time
from sitewarden.sensors.metrics import STALE_READING_AGE
from sitewarden.sensors.models import Sensor, SensorReading


@pytest.fixture(autouse=True)
async def seed_demo_sensors(session, settings, client, back_office_headers):
    context = await seed_organization(session, settings)
    await seed_alerts(session, context)
    await seed_sensors(session, context)
    await session.commit()
    client.headers.update(back_office_headers)


async def test_demo_alerts_state_values_of_their_readings(session):
    is_cause = (SensorReading.sensor_id == Alert.sensor_id) & (SensorReading.at == Alert.created_at)
    statement = select(Alert.message, SensorReading.value).outerjoin(SensorReading, is_cause)

    rows = (await session.execute(statement.where(Alert.source == AlertSource.SENSOR))).all()

    assert [f" at {value:g} " in message for message, value in rows] == [True, True]


async def test_backfill_leaves_only_silent_sensor_stale(
    session, session_factory, client, advance_time
):
    advance_time(timedelta(days=20))

    await send_missing_readings(session_factory, client)

    is_stale = Sensor.latest_at < get_current_time() - STALE_READING_AGE
    stale_ids = await session.scalars(select(Sensor.external_id).where(is_stale))
    assert stale_ids.all() == ["millbrook-noise"]


async def test_resolved_demo_alert_is_not_raised_again(
    session, session_factory, client, advance_time
):
    now = get_current_time()
    await session.execute(
        update(Alert).values(state=AlertState.RESOLVED, ack_at=now, resolved_at=now)
    )
    await session.commit()
    advance_time(timedelta(minutes=15))

    await send_missing_readings(session_factory, client)

    assert (await session.scalars(select(Alert).filter_by(state=AlertState.OPEN))).all() == []
