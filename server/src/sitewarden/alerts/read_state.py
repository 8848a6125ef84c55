"""Records which alerts a user has read."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller
from sitewarden.alerts.models import Alert, AlertReadReceipt
from sitewarden.alerts.queries import get_alert
from sitewarden.sites.models import SiteAssignment


async def mark_alert_read(session: AsyncSession, caller: Caller, alert_id: UUID) -> None:
    alert = await get_alert(session, caller, alert_id)
    statement = insert(AlertReadReceipt).values(user_id=caller.id, alert_id=alert.id)
    await session.execute(statement.on_conflict_do_nothing())


async def mark_all_alerts_read(session: AsyncSession, caller: Caller) -> None:
    newest_alert_time = (
        select(func.max(Alert.created_at))
        .where(Alert.site_id == SiteAssignment.site_id)
        .scalar_subquery()
    )
    read_until = func.greatest(SiteAssignment.alerts_read_until, newest_alert_time)
    await session.execute(
        update(SiteAssignment)
        .where(SiteAssignment.user_id == caller.id)
        .values(alerts_read_until=read_until)
    )
    await session.execute(delete(AlertReadReceipt).where(AlertReadReceipt.user_id == caller.id))
