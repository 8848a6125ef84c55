"""The figures on the home page."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.admin.formatting import Badge
from sitewarden.alerts.models import Alert, Severity
from sitewarden.clock import get_current_time
from sitewarden.devices.models import Device, DeviceStatus
from sitewarden.sensors.metrics import STALE_READING_AGE
from sitewarden.sensors.models import Sensor
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.users.models import Role, User

SUPERVISED_SITE_IDS = (
    select(SiteAssignment.site_id).join(User).where(User.active, User.role == Role.SUPERVISOR)
)


class Tile(NamedTuple):
    """`identity` names the view that the tile opens."""

    identity: str
    title: str
    record_count: int
    warning: Badge | None


async def list_tiles(session: AsyncSession) -> list[Tile]:
    async def load_tile(
        identity: str,
        title: str,
        condition: ColumnElement[bool],
        warning_label: str,
        warning_condition: ColumnElement[bool],
    ) -> Tile:
        statement = select(func.count(), func.count().filter(warning_condition)).where(condition)
        record_count, warning_count = (await session.execute(statement)).one()
        warning = Badge(f"{warning_count:,} {warning_label}", "warning", "alert-triangle")
        return Tile(identity, title, record_count, warning if warning_count else None)

    is_unsupervised = Site.id.not_in(SUPERVISED_SITE_IDS)
    is_unassigned = User.id.not_in(select(SiteAssignment.user_id))
    is_silent = or_(
        Sensor.latest_at.is_(None), Sensor.latest_at < get_current_time() - STALE_READING_AGE
    )
    is_in_service = Device.status != DeviceStatus.RETIRED
    is_in_repair = Device.status == DeviceStatus.REPAIR
    is_unresolved = Alert.resolved_at.is_(None)
    is_critical = Alert.severity == Severity.CRITICAL
    definitions = [
        ("site", "Open sites", ~Site.closed, "without a supervisor", is_unsupervised),
        ("user", "Active users", User.active.is_(True), "without a site", is_unassigned),
        ("sensor", "Active sensors", Sensor.active.is_(True), "not reporting", is_silent),
        ("device", "Devices in service", is_in_service, "in repair", is_in_repair),
        ("alert", "Unresolved alerts", is_unresolved, "critical", is_critical),
    ]
    return [await load_tile(*definition) for definition in definitions]
