from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from sitewarden.alerts.models import Alert
from sitewarden.clock import get_current_time
from sitewarden.sensors.ingestion import ingest_readings
from sitewarden.sensors.models import Metric, Sensor
from sitewarden.sensors.schemas import ReadingItem
from tests.support.factories import save_record


async def create_sensor(session, site, **overrides):
    defaults = {
        "external_id": uuid4().hex,
        "name": "Tower crane",
        "metric": Metric.WIND,
        "warning_threshold": 9,
        "critical_threshold": 12.5,
    }
    return await save_record(session, Sensor(site_id=site.id, **defaults | overrides))


def build_reading(sensor, value, *, age=timedelta()):
    at = get_current_time() - age
    return {"sensorExternalId": sensor.external_id, "at": at.isoformat(), "value": value}


def build_readings(sensor, values, *, interval=timedelta(seconds=1)):
    """Spaces `values` by `interval`, with the last one at the current time."""
    return [
        build_reading(sensor, value, age=interval * (len(values) - position))
        for position, value in enumerate(values, start=1)
    ]


async def save_readings(session, items):
    await ingest_readings(session, [ReadingItem.model_validate(item) for item in items])
    await session.commit()


async def list_alerts(session):
    return (await session.scalars(select(Alert).order_by(Alert.created_at))).all()
