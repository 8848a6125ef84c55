from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sitewarden.alerts.models import AlertSource, AlertState, Severity
from sitewarden.pagination import PageQuery
from sitewarden.schemas import ExternalId, RequestModel, ResponseModel, RowModel, Text


class AlertAction(StrEnum):
    ACKNOWLEDGE = auto()
    RESOLVE = auto()


class AlertItem(RequestModel):
    external_id: ExternalId
    site_external_id: ExternalId
    source: AlertSource
    severity: Severity
    message: Annotated[Text, Field(min_length=1, max_length=2000)]


class AlertListQuery(PageQuery):
    site_id: UUID | None = None
    severity: Severity | None = None
    state: AlertState | None = None
    unresolved: bool = False


class ResolveAlertRequest(RequestModel):
    note: Annotated[Text, Field(min_length=5, max_length=2000)]


@dataclass
class AlertSummary(RowModel):
    id: UUID
    source: AlertSource
    severity: Severity
    message: str
    created_at: datetime


@dataclass
class AlertPayload(AlertSummary):
    """The fields of an alert that are the same for every caller."""

    site_id: UUID
    site_name: str
    site_timezone: str
    sensor_id: UUID | None
    state: AlertState
    ack_by: UUID | None
    ack_by_name: str | None
    ack_at: datetime | None
    resolved_by: UUID | None
    resolved_by_name: str | None
    resolved_at: datetime | None
    resolution_note: str | None


@dataclass
class AlertResponse(AlertPayload):
    read_by: dict[UUID, bool]
    allowed_actions: list[AlertAction]


class UnreadCount(ResponseModel):
    count: int
