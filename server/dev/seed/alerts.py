from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from dev.seed.organization import SeedContext
from sitewarden.alerts.models import Alert, AlertSource, AlertState, Severity
from sitewarden.schemas import RequestModel
from sitewarden.sites.models import SiteAssignment


class DemoAlert(RequestModel):
    site_external_id: str
    age_minutes: int
    source: AlertSource
    severity: Severity
    state: AlertState
    message: str
    resolution_note: str | None = None


async def seed_alerts(session: AsyncSession, context: SeedContext) -> None:
    session.add_all(_build_alert(item, context) for item in load_demo_items("alerts", DemoAlert))
    read_until = context.now - timedelta(hours=12)
    await session.execute(update(SiteAssignment).values(alerts_read_until=read_until))


def _build_alert(item: DemoAlert, context: SeedContext) -> Alert:
    supervisor = context.users["dana.datum"]
    alert = Alert(
        site_id=context.sites[item.site_external_id].id,
        created_at=context.now - timedelta(minutes=item.age_minutes),
        **item.model_dump(exclude={"site_external_id", "age_minutes"}),
    )
    if item.state != AlertState.OPEN:
        alert.ack_by = supervisor.id
        alert.ack_at = alert.created_at + timedelta(minutes=4)
    if item.state == AlertState.RESOLVED:
        alert.resolved_by = supervisor.id
        alert.resolved_at = alert.created_at + timedelta(minutes=50)
    return alert
