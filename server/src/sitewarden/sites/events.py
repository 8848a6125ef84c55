from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import load_site_audiences
from sitewarden.access.table import Permission
from sitewarden.batches import RecordId
from sitewarden.realtime.events import Delivery, EventSource


async def load_site_deliveries(session: AsyncSession, site_ids: Sequence[UUID]) -> list[Delivery]:
    audiences = await load_site_audiences(session, site_ids, Permission.READ_SITE)
    return [Delivery(RecordId(id=site_id), audiences[site_id]) for site_id in site_ids]


SITE_EVENT_SOURCE = EventSource(RecordId, load_site_deliveries)
