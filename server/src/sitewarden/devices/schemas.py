from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sitewarden.devices.models import DeviceCondition, DeviceEventKind, DeviceStatus
from sitewarden.pagination import Page, PageQuery
from sitewarden.schemas import RequestModel, ResponseModel, RowModel, SearchText, ShortText, Text

# With `name`, these limits keep an index row below PostgreSQL's 2,704 bytes.
AssetTag = Annotated[Text, Field(min_length=1, max_length=100)]
SerialNumber = Annotated[Text, Field(max_length=100)]


class DeviceAction(StrEnum):
    ISSUE = auto()
    RETURN = auto()
    COMPLETE_REPAIR = auto()
    EDIT = auto()
    DELETE = auto()
    RETIRE = auto()
    CONFIRM_RECEIPT = auto()
    REQUEST_HANDOVER = auto()


class DeviceItem(RequestModel):
    asset_tag: AssetTag
    type: ShortText
    name: ShortText
    serial: SerialNumber = ""


class UpdateDeviceRequest(RequestModel):
    """An omitted field keeps its stored value."""

    asset_tag: AssetTag = Field(default_factory=str)
    type: ShortText = Field(default_factory=str)
    name: ShortText = Field(default_factory=str)
    serial: SerialNumber = Field(default_factory=str)


class IssueDeviceRequest(RequestModel):
    user_id: UUID


class ReturnDeviceRequest(RequestModel):
    condition: DeviceCondition
    expected_holder_id: UUID | None = None


class EquipmentQuery(PageQuery):
    status: DeviceStatus | None = None


class DeviceListQuery(EquipmentQuery):
    search: SearchText = ""
    holder_id: UUID | None = None
    asset_tag: Text | None = None


@dataclass
class DevicePayload(RowModel):
    """The fields of a device that are the same for every caller."""

    id: UUID
    asset_tag: str
    type: str
    name: str
    serial: str
    status: DeviceStatus
    holder_id: UUID | None
    holder_name: str | None
    holder_photo_url: str | None
    held_since: datetime | None
    received_from_name: str | None
    receipt_confirmed_at: datetime | None
    pending_recipient_name: str | None
    ever_issued: bool
    updated_at: datetime


@dataclass
class DeviceResponse(DevicePayload):
    allowed_actions: list[DeviceAction]


class DeviceCounts(ResponseModel):
    available: int
    issued: int
    repair: int
    retired: int


class EquipmentPage(Page[DeviceResponse]):
    counts: DeviceCounts


@dataclass
class DeviceEventResponse(RowModel):
    id: UUID
    device_id: UUID
    kind: DeviceEventKind
    from_user_id: UUID | None
    from_user_name: str | None
    to_user_id: UUID | None
    to_user_name: str | None
    condition: DeviceCondition | None
    at: datetime
    by_user_id: UUID
    by_user_name: str
