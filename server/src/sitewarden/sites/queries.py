from uuid import UUID

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import SiteNotFoundError
from sitewarden.access.table import Caller, Permission, has_permission, list_usable_features
from sitewarden.alerts.models import Alert, Severity
from sitewarden.alerts.schemas import AlertSummary
from sitewarden.database import RowValues, fetch_row, fetch_rows
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.queries import SELECT_ACTIVE_SENSORS, build_latest_reading
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.sites.schemas import SiteResponse, SiteStatus

# Acknowledged alerts count as open: the hazard lasts until the alert is resolved.
IS_OPEN_SITE_ALERT = (Alert.site_id == Site.id) & Alert.resolved_at.is_(None)

ALERT_COUNTS = (
    select(
        func.count().label("open_alert_count"),
        func.count().filter(Alert.severity == Severity.CRITICAL).label("critical_alert_count"),
        func.count().filter(Alert.severity == Severity.WARNING).label("warning_alert_count"),
    )
    .where(IS_OPEN_SITE_ALERT)
    .lateral()
)
MOST_SEVERE_ALERT = (
    select(
        Alert.id.label("alert_id"), Alert.source, Alert.severity, Alert.message, Alert.created_at
    )
    .where(IS_OPEN_SITE_ALERT)
    .order_by(Alert.severity.desc(), Alert.created_at.desc())
    .limit(1)
    .lateral()
)
SENSORS = SELECT_ACTIVE_SENSORS.where(Sensor.site_id == Site.id).correlate(Site).subquery()
# One array per sensor column saves a second statement. A join here would lose the sensors' order.
SENSOR_ARRAYS = select(
    *(func.array_agg(column).label(f"sensor_{column.name}") for column in SENSORS.c)
).lateral()
SENSOR_COLUMN_NAMES = SENSORS.c.keys()
SENSOR_ARRAY_NAMES = SENSOR_ARRAYS.c.keys()
SELECT_SITES = (
    select(Site.__table__, ALERT_COUNTS, MOST_SEVERE_ALERT, SENSOR_ARRAYS)
    .select_from(Site)
    .join(SiteAssignment)
    .join(ALERT_COUNTS, true())
    .join(SENSOR_ARRAYS, true())
    .outerjoin(MOST_SEVERE_ALERT, true())
    .where(SiteAssignment.user_id == bindparam("user_id"))
    .order_by(Site.name, Site.id)
)
SELECT_SITE = SELECT_SITES.where(Site.id == bindparam("site_id"))


async def list_sites(session: AsyncSession, caller: Caller) -> list[SiteResponse]:
    rows = await fetch_rows(session, SELECT_SITES, {"user_id": caller.id})
    return [_build_site(row, caller) for row in rows]


async def get_site(session: AsyncSession, caller: Caller, site_id: UUID) -> SiteResponse:
    row = await fetch_row(session, SELECT_SITE, {"user_id": caller.id, "site_id": site_id})
    if row is None:
        raise SiteNotFoundError(site_id)
    return _build_site(row, caller)


def _build_site(row: RowValues, caller: Caller) -> SiteResponse:
    can_read_sensors = has_permission(caller.role, Permission.READ_LATEST_READINGS, row["features"])
    sensors = _list_sensors(row) if can_read_sensors else []
    return SiteResponse(
        id=row["id"],
        name=row["name"],
        lat=row["lat"],
        lng=row["lng"],
        timezone=row["timezone"],
        status=_get_status(row),
        features=list_usable_features(caller.role, row["features"]),
        sensor_ids=[sensor["id"] for sensor in sensors],
        open_alert_count=row["open_alert_count"],
        critical_alert_count=row["critical_alert_count"],
        warning_alert_count=row["warning_alert_count"],
        most_severe_alert=_build_alert_summary(row) if row["alert_id"] else None,
        latest_readings=[build_latest_reading(sensor) for sensor in sensors if sensor["latest_at"]],
    )


def _list_sensors(row: RowValues) -> list[RowValues]:
    arrays = [row[name] or [] for name in SENSOR_ARRAY_NAMES]
    return [
        dict(zip(SENSOR_COLUMN_NAMES, values, strict=True)) for values in zip(*arrays, strict=True)
    ]


def _get_status(row: RowValues) -> SiteStatus:
    if row["closed"]:
        return SiteStatus.CLOSED
    if row["critical_alert_count"]:
        return SiteStatus.CRITICAL
    if row["warning_alert_count"]:
        return SiteStatus.WARNING
    return SiteStatus.NORMAL


def _build_alert_summary(row: RowValues) -> AlertSummary:
    return AlertSummary(
        id=row["alert_id"],
        source=row["source"],
        severity=row["severity"],
        message=row["message"],
        created_at=row["created_at"],
    )
