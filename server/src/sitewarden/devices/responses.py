"""The columns of a device response, and the actions that a caller may take on the device."""

from sqlalchemy import select

from sitewarden.access.table import Caller
from sitewarden.database import RowValues
from sitewarden.devices.models import Device, DeviceStatus
from sitewarden.devices.readers import is_storekeeper
from sitewarden.devices.schemas import DeviceAction, DevicePayload, DeviceResponse
from sitewarden.devices.subqueries import select_user_field
from sitewarden.handovers.models import IS_PENDING, HandoverRequest
from sitewarden.users.models import User
from sitewarden.users.queries import build_photo_url

INVENTORY_ACTIONS = {
    DeviceStatus.AVAILABLE: [DeviceAction.ISSUE, DeviceAction.EDIT, DeviceAction.RETIRE],
    DeviceStatus.ISSUED: [DeviceAction.RETURN, DeviceAction.EDIT],
    DeviceStatus.REPAIR: [DeviceAction.COMPLETE_REPAIR, DeviceAction.EDIT, DeviceAction.RETIRE],
    DeviceStatus.RETIRED: [DeviceAction.EDIT],
}
DELETABLE_DEVICE_ACTIONS = [DeviceAction.ISSUE, DeviceAction.EDIT, DeviceAction.DELETE]

PENDING_RECIPIENT_NAME = (
    select(select_user_field(HandoverRequest.to_user_id))
    .where(HandoverRequest.device_id == Device.id, IS_PENDING)
    .correlate(Device)
    .scalar_subquery()
)
DEVICE_COLUMNS = (
    Device.id,
    Device.asset_tag,
    Device.asset_tag_key,
    Device.type,
    Device.name,
    Device.serial,
    Device.status,
    Device.holder_id,
    Device.held_since,
    Device.receipt_confirmed_at,
    Device.ever_issued,
    Device.updated_at,
    select_user_field(Device.holder_id).label("holder_name"),
    select_user_field(Device.holder_id, User.photo_path).label("holder_photo_path"),
    select_user_field(Device.received_from_id).label("received_from_name"),
    PENDING_RECIPIENT_NAME.label("pending_recipient_name"),
)


def is_deletable(status: DeviceStatus, *, ever_issued: bool) -> bool:
    return status == DeviceStatus.AVAILABLE and not ever_issued


def build_device_payload(row: RowValues) -> DevicePayload:
    return DevicePayload.from_row(row, holder_photo_url=build_photo_url(row["holder_photo_path"]))


def build_device(row: RowValues, caller: Caller) -> DeviceResponse:
    return DeviceResponse.from_row(
        row,
        holder_photo_url=build_photo_url(row["holder_photo_path"]),
        allowed_actions=_list_holder_actions(row, caller) + _list_inventory_actions(row, caller),
    )


def _list_holder_actions(row: RowValues, caller: Caller) -> list[DeviceAction]:
    if row["holder_id"] != caller.id:
        return []
    if row["receipt_confirmed_at"] is None:
        return [DeviceAction.CONFIRM_RECEIPT, DeviceAction.REQUEST_HANDOVER]
    return [DeviceAction.REQUEST_HANDOVER]


def _list_inventory_actions(row: RowValues, caller: Caller) -> list[DeviceAction]:
    if not is_storekeeper(caller):
        return []
    if is_deletable(row["status"], ever_issued=row["ever_issued"]):
        return DELETABLE_DEVICE_ACTIONS
    return INVENTORY_ACTIONS[row["status"]]
