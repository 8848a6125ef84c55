from collections.abc import Sequence
from typing import Any

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import (
    BatchValidator,
    UpsertResult,
    lock_batch_writes,
    upsert_records,
)
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.sensors.metrics import METRICS
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.schemas import SensorItem
from sitewarden.sites.models import Site

THRESHOLD_FIELDS = {"warning_threshold", "critical_threshold"}

# With `= ANY`, PostgreSQL would search the whole array again for each row that it waited for.
EXTERNAL_ID = func.unnest(bindparam("external_ids", type_=ARRAY(Text))).column_valued()
# Batches that share a sensor run one after the other; the fixed order prevents deadlocks.
LOCK_SENSORS = (
    select(Sensor)
    .where(Sensor.external_id == EXTERNAL_ID)
    .order_by(Sensor.id)
    .with_for_update(of=Sensor, key_share=True)
)


async def upsert_sensors(session: AsyncSession, items: Sequence[SensorItem]) -> UpsertResult:
    stored_sensors = await _lock_sensors(session, [item.external_id for item in items])
    previous_site_ids = {sensor.id: sensor.site_id for sensor in stored_sensors.values()}
    items = [_fill_thresholds(item, stored_sensors.get(item.external_id)) for item in items]

    validator = BatchValidator()
    validator.check_unique("externalId", [item.external_id for item in items])
    site_ids = await validator.resolve_references(
        session, "siteExternalId", Site.external_id, [item.site_external_id for item in items]
    )
    for index, item in enumerate(items):
        for field_name, message in _find_errors(item, stored_sensors.get(item.external_id)).items():
            validator.add_error(index, field_name, message)
    validator.raise_errors()

    rows = [
        item.model_dump(exclude_unset=True, exclude={"site_external_id"})
        | {"site_id": site_ids[item.site_external_id]}
        for item in items
    ]
    result = await upsert_records(session, Sensor, rows)

    current_site_ids = dict(zip(result.ids, (row["site_id"] for row in rows), strict=True))
    changed_site_ids = {current_site_ids[key] for key in result.created_ids + result.updated_ids}
    changed_site_ids |= {previous_site_ids[key] for key in result.updated_ids}
    await publish_events(session, EventName.SITE_UPDATED, list(changed_site_ids))
    return result


async def _lock_sensors(session: AsyncSession, external_ids: Sequence[str]) -> dict[str, Sensor]:
    await lock_batch_writes(session, Sensor)
    sensors = await session.scalars(LOCK_SENSORS, {"external_ids": external_ids})
    return {sensor.external_id: sensor for sensor in sensors}


def _fill_thresholds(item: SensorItem, stored_sensor: Sensor | None) -> SensorItem:
    omitted_fields = THRESHOLD_FIELDS - item.model_fields_set
    thresholds: dict[str, Any] = {}
    if stored_sensor:
        thresholds = {name: getattr(stored_sensor, name) for name in omitted_fields}
    elif omitted_fields == THRESHOLD_FIELDS:
        thresholds = {
            "warning_threshold": METRICS[item.metric].default_warning_threshold,
            "critical_threshold": METRICS[item.metric].default_critical_threshold,
        }
    return item.model_copy(update=thresholds)


def _find_errors(item: SensorItem, stored_sensor: Sensor | None) -> dict[str, str]:
    """Maps the name of each invalid field to its error message."""
    errors = {}
    if stored_sensor and stored_sensor.latest_at and stored_sensor.metric != item.metric:
        errors["metric"] = f"must stay '{stored_sensor.metric}', because the sensor has readings"

    warning, critical = item.warning_threshold, item.critical_threshold
    if warning is not None and critical is not None and warning > critical:
        errors["warningThreshold"] = f"{warning:g} is above the critical threshold, {critical:g}"

    metric = METRICS[item.metric]
    for field_name, value in {"warningThreshold": warning, "criticalThreshold": critical}.items():
        if value is not None and not metric.is_possible_value(value):
            errors[field_name] = f"must be {metric.minimum:g} to {metric.maximum:g} {metric.unit}"
    return errors
