"""Factories for devices and handover requests."""

from uuid import uuid4

from sitewarden.clock import get_current_time
from sitewarden.devices.models import Device, DeviceStatus
from sitewarden.handovers.models import HandoverRequest, HandoverState
from tests.support.factories import save_record


def build_device(*, holder=None, last_holder=None, **overrides):
    last_holder = holder or last_holder
    defaults = {
        "asset_tag": str(uuid4().int),
        "type": "Power tool",
        "name": "Hammer drill",
        "status": DeviceStatus.ISSUED if holder else DeviceStatus.AVAILABLE,
        "holder_id": holder and holder.id,
        "last_holder_id": last_holder and last_holder.id,
    }
    return Device(**defaults | overrides)


async def create_device(session, **overrides):
    return await save_record(session, build_device(**overrides))


async def create_handover(session, device, recipient, *, state=HandoverState.PENDING):
    request = HandoverRequest(
        device_id=device.id,
        from_user_id=device.holder_id,
        to_user_id=recipient.id,
        reason="Shift change",
        state=state,
        decided_at=None if state == HandoverState.PENDING else get_current_time(),
    )
    return await save_record(session, request)
