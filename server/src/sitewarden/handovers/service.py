"""Creates and decides handover requests, always under the device's row lock."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller, Permission, assert_permission
from sitewarden.devices import custody
from sitewarden.devices.errors import InvalidRecipientError
from sitewarden.devices.models import Device, DeviceEventKind
from sitewarden.errors import ConflictError, ForbiddenError
from sitewarden.handovers.models import IS_PENDING, HandoverRequest, HandoverState
from sitewarden.handovers.queries import get_handover
from sitewarden.handovers.schemas import CreateHandoverRequest, HandoverAction
from sitewarden.realtime.events import EventName, publish_events

STATE_AFTER_ACTION = {
    HandoverAction.APPROVE: HandoverState.APPROVED,
    HandoverAction.REJECT: HandoverState.REJECTED,
    HandoverAction.CANCEL: HandoverState.CANCELLED,
}


class HandoverPendingError(ConflictError):
    code = "handover_pending"


class HandoverNotPendingError(ConflictError):
    code = "handover_not_pending"


class RecipientInactiveError(ConflictError):
    code = "recipient_inactive"


async def create_handover(
    session: AsyncSession, caller: Caller, request: CreateHandoverRequest
) -> UUID:
    device = await custody.lock_held_device(session, caller, request.device_id)
    recipient_id = request.to_user_id
    if recipient_id == caller.id or not await custody.is_active_user(session, recipient_id):
        raise InvalidRecipientError(f"toUserId {recipient_id} is not another active user.")

    handover_id = await session.scalar(
        insert(HandoverRequest)
        .values(from_user_id=caller.id, **request.model_dump())
        .on_conflict_do_nothing(index_elements=["device_id"], index_where=IS_PENDING)
        .returning(HandoverRequest.id)
    )
    if handover_id is None:
        raise HandoverPendingError(f"Device {device.id} already has a pending request.")
    await publish_events(session, EventName.HANDOVER_UPDATED, [handover_id])
    await custody.publish_device_update(session, device.id)
    return handover_id


async def decide_handover(
    session: AsyncSession, caller: Caller, handover_id: UUID, action: HandoverAction
) -> None:
    if action != HandoverAction.CANCEL:
        assert_permission(caller.role, Permission.DECIDE_HANDOVERS)
    device_id = (await get_handover(session, caller, handover_id)).device_id
    device = await custody.lock_device(session, device_id)
    # Another transaction may have decided the request while this one waited for the lock.
    handover = await get_handover(session, caller, handover_id)
    if handover.state != HandoverState.PENDING:
        message = f"Request {handover_id} has state '{handover.state}'; expected 'pending'."
        raise HandoverNotPendingError(message)
    if action not in handover.allowed_actions:
        raise ForbiddenError(f"The caller may not {action} request {handover_id}.")

    await custody.close_pending_request(session, caller, device, STATE_AFTER_ACTION[action])
    if action == HandoverAction.APPROVE:
        await _transfer_device(session, caller, device, handover.to_user_id)
    else:
        await custody.publish_device_update(session, device_id)


async def _transfer_device(
    session: AsyncSession, caller: Caller, device: Device, recipient_id: UUID
) -> None:
    if not await custody.is_active_user(session, recipient_id):
        raise RecipientInactiveError(f"Recipient {recipient_id} is no longer active.")
    await custody.record_event(
        session, caller, device, DeviceEventKind.HANDOVER, to_user_id=recipient_id
    )
