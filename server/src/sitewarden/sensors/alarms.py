"""Raises the alerts for readings at a threshold and for silent sensors."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.alerts.models import Alert, AlertSource, Severity
from sitewarden.alerts.service import NewAlert, create_alerts
from sitewarden.clock import get_current_time
from sitewarden.database import RowValues, match_any
from sitewarden.sensors.history import Reading
from sitewarden.sensors.metrics import METRICS, STALE_READING_AGE, ReadingLevel, get_reading_level
from sitewarden.sensors.models import Sensor
from sitewarden.sites.models import Site

SUPPRESSION_AFTER_RESOLUTION = timedelta(minutes=10)


async def raise_threshold_alerts(
    session: AsyncSession, sensors: Mapping[UUID, RowValues], readings: Sequence[Reading]
) -> None:
    """The caller holds the row locks of `sensors`. `readings` is sorted oldest first."""
    breaches = _find_breaches(sensors, readings)
    if not breaches:
        return
    severities = await _load_alerted_severities(session, [item.sensor_id for item, _ in breaches])

    alerts = []
    for reading, severity in breaches:
        if severities.get(reading.sensor_id) not in (severity, Severity.CRITICAL):
            severities[reading.sensor_id] = severity
            alerts.append(_build_alert(sensors[reading.sensor_id], reading.value, severity))
    await create_alerts(session, alerts)


async def raise_outage_alerts(session: AsyncSession) -> None:
    statement = (
        select(Sensor)
        .join(Site)
        .where(Sensor.latest_at < get_current_time() - STALE_READING_AGE)
        .where(Sensor.active, ~Sensor.is_outage_reported, ~Site.closed)
        .with_for_update(of=Sensor, key_share=True, skip_locked=True)
    )
    alerts = []
    for sensor in await session.scalars(statement):
        sensor.is_outage_reported = True
        alerts.append(
            NewAlert(
                site_id=sensor.site_id,
                sensor_id=sensor.id,
                source=AlertSource.SYSTEM,
                severity=Severity.WARNING,
                message=f"{METRICS[sensor.metric].label} sensor not reporting ({sensor.name})",
            )
        )
    await create_alerts(session, alerts)


def _find_breaches(
    sensors: Mapping[UUID, RowValues], readings: Sequence[Reading]
) -> list[tuple[Reading, Severity]]:
    stale_before = get_current_time() - STALE_READING_AGE
    breaches = []
    for reading in readings:
        sensor = sensors[reading.sensor_id]
        thresholds = sensor["warning_threshold"], sensor["critical_threshold"]
        level = get_reading_level(reading.value, *thresholds)
        if level != ReadingLevel.NORMAL and reading.at >= stale_before:
            breaches.append((reading, Severity(level)))
    return breaches


async def _load_alerted_severities(
    session: AsyncSession, sensor_ids: Iterable[UUID]
) -> dict[UUID | None, Severity]:
    """Maps sensor ids to the highest severity of their unresolved or recently resolved alerts."""
    resolved_after = get_current_time() - SUPPRESSION_AFTER_RESOLUTION
    statement = (
        select(Alert.sensor_id, func.max(Alert.severity))
        .where(match_any(Alert.sensor_id, sensor_ids), Alert.source == AlertSource.SENSOR)
        .where(Alert.resolved_at.is_(None) | (Alert.resolved_at > resolved_after))
        .group_by(Alert.sensor_id)
    )
    return dict((await session.execute(statement)).all())


def _build_alert(sensor: RowValues, value: float, severity: Severity) -> NewAlert:
    metric = METRICS[sensor["metric"]]
    if severity == Severity.CRITICAL:
        threshold = f"limit {sensor['critical_threshold']:g}"
    else:
        threshold = f"warning level {sensor['warning_threshold']:g}"
    return NewAlert(
        site_id=sensor["site_id"],
        sensor_id=sensor["id"],
        source=AlertSource.SENSOR,
        severity=severity,
        message=f"{metric.label} at {value:g} {metric.unit}, {threshold} ({sensor['name']})",
    )
