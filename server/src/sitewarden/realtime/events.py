"""Publishes live events through PostgreSQL, which delivers them when the transaction commits."""

from collections.abc import Awaitable, Callable, Collection, Sequence
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import fetch_rows
from sitewarden.schemas import RowModel

CHANNEL = "sitewarden_events"
# A notification holds at most 8,000 bytes, and an id takes 39.
MAX_IDS_PER_NOTIFICATION = 200

NOTIFY = func.pg_notify(CHANNEL, bindparam("notification"))
SELECT_NOTIFY = select(NOTIFY)


class EventName(StrEnum):
    ALERT_NEW = "alert:new"
    ALERT_UPDATED = "alert:updated"
    COMMENT_NEW = "comment:new"
    DEVICE_DELETED = "device:deleted"
    DEVICE_UPDATED = "device:updated"
    HANDOVER_UPDATED = "handover:updated"
    READING_NEW = "reading:new"
    SITE_UPDATED = "site:updated"
    UPDATE_NEW = "update:new"
    USER_UPDATED = "user:updated"


class Notification(BaseModel):
    name: EventName
    record_ids: Sequence[UUID]


class Delivery(NamedTuple):
    """One event's payload, and the ids of the users who may read it."""

    payload: RowModel
    user_ids: Collection[UUID]


class EventSource(NamedTuple):
    payload_type: type[RowModel]
    load_deliveries: Callable[[AsyncSession, Sequence[UUID]], Awaitable[list[Delivery]]]


async def publish_events(
    session: AsyncSession, name: EventName, record_ids: Sequence[UUID]
) -> None:
    """Publishes one event per id. Each worker loads the payloads from the name's `EventSource`."""
    for start_index in range(0, len(record_ids), MAX_IDS_PER_NOTIFICATION):
        chunk = record_ids[start_index : start_index + MAX_IDS_PER_NOTIFICATION]
        await fetch_rows(session, SELECT_NOTIFY, build_notify_parameters(name, chunk))


def build_notify_parameters(name: EventName, record_ids: Sequence[UUID]) -> dict[str, str]:
    return {"notification": Notification(name=name, record_ids=record_ids).model_dump_json()}
