from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.devices.readers import load_audiences
from sitewarden.handovers.queries import HANDOVER_READERS, load_handover_payloads
from sitewarden.handovers.schemas import HandoverPayload
from sitewarden.realtime.events import Delivery, EventSource


async def load_handover_deliveries(
    session: AsyncSession, handover_ids: Sequence[UUID]
) -> list[Delivery]:
    handovers = await load_handover_payloads(session, handover_ids)
    audiences = await load_audiences(session, HANDOVER_READERS, handover_ids)
    return [Delivery(handover, audiences[handover.id]) for handover in handovers]


HANDOVER_EVENT_SOURCE = EventSource(HandoverPayload, load_handover_deliveries)
