from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_readings import generate_missing_readings, load_demo_sensors
from dev.seed.organization import SeedContext
from sitewarden.alerts.models import Alert, AlertSource
from sitewarden.sensors.ingestion import ingest_readings
from sitewarden.sensors.service import upsert_sensors

LATEST_READING_AGE = timedelta(minutes=2)


async def seed_sensors(session: AsyncSession, context: SeedContext) -> None:
    """Runs after `seed_alerts`. Linking those alerts first keeps the readings from raising more."""
    sensors = load_demo_sensors()
    result = await upsert_sensors(session, sensors)
    for sensor, sensor_id in zip(sensors, result.ids, strict=True):
        if sensor.alert_value:
            site_id = context.sites[sensor.site_external_id].id
            await session.execute(
                update(Alert)
                .where(Alert.site_id == site_id, Alert.source == AlertSource.SENSOR)
                .values(sensor_id=sensor_id)
            )
    readings = await generate_missing_readings(session, context.now - LATEST_READING_AGE)
    await ingest_readings(session, readings)
