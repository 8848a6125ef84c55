from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import load_site_audiences
from sitewarden.access.table import Permission
from sitewarden.realtime.events import Delivery, EventSource
from sitewarden.updates.queries import load_comment_payloads, load_updates
from sitewarden.updates.schemas import CommentPayload, UpdateResponse


async def load_update_deliveries(
    session: AsyncSession, update_ids: Sequence[UUID]
) -> list[Delivery]:
    return await _build_deliveries(session, await load_updates(session, update_ids))


async def load_comment_deliveries(
    session: AsyncSession, comment_ids: Sequence[UUID]
) -> list[Delivery]:
    return await _build_deliveries(session, await load_comment_payloads(session, comment_ids))


async def _build_deliveries(
    session: AsyncSession, payloads: Sequence[UpdateResponse | CommentPayload]
) -> list[Delivery]:
    site_ids = [payload.site_id for payload in payloads]
    audiences = await load_site_audiences(session, site_ids, Permission.USE_UPDATES)
    return [Delivery(payload, audiences[payload.site_id]) for payload in payloads]


UPDATE_EVENT_SOURCE = EventSource(UpdateResponse, load_update_deliveries)
COMMENT_EVENT_SOURCE = EventSource(CommentPayload, load_comment_deliveries)
