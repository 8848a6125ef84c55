from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from dev.seed.organization import SeedContext
from sitewarden.devices.custody import apply_event
from sitewarden.devices.models import Device, DeviceCondition, DeviceEvent, DeviceEventKind
from sitewarden.devices.schemas import DeviceItem
from sitewarden.handovers.models import HandoverRequest, HandoverState
from sitewarden.schemas import RequestModel

# The time from a request to its decision, and from receiving a device to confirming it.
RESPONSE_DELAY = timedelta(minutes=20)


class DemoEvent(RequestModel):
    age_hours: float
    kind: DeviceEventKind
    to_user: str | None = None
    condition: DeviceCondition | None = None


class DemoRequest(RequestModel):
    age_hours: float
    from_user: str
    to_user: str
    state: HandoverState
    reason: str


class DemoDevice(DeviceItem):
    is_unconfirmed: bool = False
    events: list[DemoEvent] = Field(default_factory=list)
    requests: list[DemoRequest] = Field(default_factory=list)


async def seed_devices(session: AsyncSession, context: SeedContext) -> None:
    history: list[DeviceEvent | HandoverRequest] = []
    for item in load_demo_items("devices", DemoDevice):
        device = Device(id=uuid4(), **item.model_dump(include=set(DeviceItem.model_fields)))
        session.add(device)
        for demo_event in item.events:
            event = _build_event(demo_event, device, context)
            apply_event(device, event)
            history.append(event)
        if device.held_since and not item.is_unconfirmed:
            device.receipt_confirmed_at = device.held_since + RESPONSE_DELAY
        history += [_build_request(request, device.id, context) for request in item.requests]
    await session.flush()
    session.add_all(history)


def _build_event(item: DemoEvent, device: Device, context: SeedContext) -> DeviceEvent:
    actor = "dana.datum" if item.kind == DeviceEventKind.HANDOVER else "otto.stock"
    return DeviceEvent(
        device_id=device.id,
        kind=item.kind,
        from_user_id=device.holder_id,
        to_user_id=context.users[item.to_user].id if item.to_user else None,
        condition=item.condition,
        at=context.now - timedelta(hours=item.age_hours),
        by_user_id=context.users[actor].id,
    )


def _build_request(item: DemoRequest, device_id: UUID, context: SeedContext) -> HandoverRequest:
    request = HandoverRequest(
        device_id=device_id,
        from_user_id=context.users[item.from_user].id,
        to_user_id=context.users[item.to_user].id,
        reason=item.reason,
        state=item.state,
        created_at=context.now - timedelta(hours=item.age_hours),
    )
    if item.state != HandoverState.PENDING:
        decider = item.from_user if item.state == HandoverState.CANCELLED else "dana.datum"
        request.decided_by = context.users[decider].id
        request.decided_at = request.created_at + RESPONSE_DELAY
    return request
