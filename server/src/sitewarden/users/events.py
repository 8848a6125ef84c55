from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import RecordId
from sitewarden.realtime.events import Delivery, EventSource


async def load_user_deliveries(_: AsyncSession, user_ids: Sequence[UUID]) -> list[Delivery]:
    return [Delivery(RecordId(id=user_id), [user_id]) for user_id in user_ids]


USER_EVENT_SOURCE = EventSource(RecordId, load_user_deliveries)
