from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import load_site_audiences
from sitewarden.access.table import Permission
from sitewarden.alerts.queries import load_alert_payloads
from sitewarden.alerts.schemas import AlertPayload
from sitewarden.realtime.events import Delivery, EventSource


async def load_alert_deliveries(session: AsyncSession, alert_ids: Sequence[UUID]) -> list[Delivery]:
    alerts = await load_alert_payloads(session, alert_ids)
    site_ids = [alert.site_id for alert in alerts]
    audiences = await load_site_audiences(session, site_ids, Permission.READ_SITE)
    return [Delivery(alert, audiences[alert.site_id]) for alert in alerts]


ALERT_EVENT_SOURCE = EventSource(AlertPayload, load_alert_deliveries)
