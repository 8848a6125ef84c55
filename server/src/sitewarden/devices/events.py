from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import match_any
from sitewarden.devices.models import Device
from sitewarden.devices.readers import DEVICE_READERS, load_audiences
from sitewarden.devices.schemas import DevicePayload
from sitewarden.realtime.events import Delivery, EventSource


async def load_device_deliveries(
    session: AsyncSession, device_ids: Sequence[UUID]
) -> list[Delivery]:
    payloads = {
        device_id: DevicePayload(id=device_id, status=None, holder_id=None)
        for device_id in device_ids
    }
    statement = select(Device.id, Device.status, Device.holder_id)
    for row in await session.execute(statement.where(match_any(Device.id, device_ids))):
        payloads[row.id] = DevicePayload.model_validate(row, from_attributes=True)
    audiences = await load_audiences(session, DEVICE_READERS, device_ids)
    return [Delivery(payload, audiences[payload.id]) for payload in payloads.values()]


DEVICE_EVENT_SOURCE = EventSource(DevicePayload, load_device_deliveries)
