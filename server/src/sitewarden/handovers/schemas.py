from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sitewarden.handovers.models import HandoverState
from sitewarden.pagination import PageQuery
from sitewarden.schemas import RequestModel, ResponseModel, RowModel, Text
from sitewarden.users.schemas import UserSummary


class HandoverAction(StrEnum):
    APPROVE = auto()
    REJECT = auto()
    CANCEL = auto()


class HandoverDirection(StrEnum):
    INCOMING = auto()
    OUTGOING = auto()


class CreateHandoverRequest(RequestModel):
    device_id: UUID
    to_user_id: UUID
    reason: Annotated[Text, Field(min_length=1, max_length=500)]


class HandoverListQuery(PageQuery):
    direction: HandoverDirection | None = None
    state: HandoverState | None = None
    decided: bool = False


@dataclass
class HandoverPayload(RowModel):
    """The fields of a handover request that are the same for every caller."""

    id: UUID
    device_id: UUID
    device_name: str
    device_type: str
    asset_tag: str
    from_user_id: UUID
    from_user: UserSummary
    to_user_id: UUID
    to_user: UserSummary
    reason: str
    state: HandoverState
    decided_by: UUID | None
    decided_by_name: str | None
    decided_at: datetime | None
    created_at: datetime


@dataclass
class HandoverResponse(HandoverPayload):
    allowed_actions: list[HandoverAction]


class PendingCount(ResponseModel):
    count: int
