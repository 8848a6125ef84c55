from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import RecordId
from sitewarden.database import fetch_rows, match_any
from sitewarden.devices.models import Device
from sitewarden.devices.readers import DEVICE_READERS, load_audiences
from sitewarden.devices.responses import DEVICE_COLUMNS, build_device_payload
from sitewarden.devices.schemas import DevicePayload
from sitewarden.realtime.events import Delivery, EventSource


async def load_device_deliveries(
    session: AsyncSession, device_ids: Sequence[UUID]
) -> list[Delivery]:
    rows = await fetch_rows(
        session, select(*DEVICE_COLUMNS).where(match_any(Device.id, device_ids))
    )
    audiences = await load_audiences(session, DEVICE_READERS, device_ids)
    return [Delivery(build_device_payload(row), audiences[row["id"]]) for row in rows]


async def load_deletion_deliveries(
    session: AsyncSession, device_ids: Sequence[UUID]
) -> list[Delivery]:
    audiences = await load_audiences(session, DEVICE_READERS, device_ids)
    return [Delivery(RecordId(id=device_id), audiences[device_id]) for device_id in device_ids]


DEVICE_EVENT_SOURCE = EventSource(DevicePayload, load_device_deliveries)
DEVICE_DELETION_EVENT_SOURCE = EventSource(RecordId, load_deletion_deliveries)
