from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
)
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Base, Record
from sitewarden.search import build_search_index
from sitewarden.users.models import User


class DeviceStatus(StrEnum):
    AVAILABLE = auto()
    ISSUED = auto()
    REPAIR = auto()
    RETIRED = auto()


class DeviceEventKind(StrEnum):
    ISSUE = auto()
    RETURN = auto()
    HANDOVER = auto()
    REPAIR = auto()
    RETIRE = auto()


class DeviceCondition(StrEnum):
    GOOD = auto()
    DAMAGED = auto()


class Device(Record):
    __tablename__ = "devices"
    __table_args__ = (
        CheckConstraint("(status = 'issued') = (holder_id IS NOT NULL)", "holder_matches_status"),
        Index(None, "asset_tag"),
        Index(None, "asset_tag_key", unique=True, postgresql_include=["search_text"]),
        Index(None, "status", "asset_tag_key", postgresql_include=["search_text"]),
        Index(None, "holder_id", "asset_tag_key"),
        Index(None, "last_holder_id", postgresql_include=["status", "asset_tag_key"]),
        build_search_index("ix_devices_search_ngrams"),
    )

    asset_tag: Mapped[str]
    asset_tag_key: Mapped[str] = mapped_column(Computed("lower(asset_tag)", persisted=True))
    type: Mapped[str]
    name: Mapped[str]
    serial: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(
        Computed("lower(name || ' ' || asset_tag || ' ' || serial)", persisted=True)
    )
    status: Mapped[DeviceStatus] = mapped_column(default=DeviceStatus.AVAILABLE)
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    # The current holder or, without one, the most recent holder.
    last_holder_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    ever_issued: Mapped[bool] = mapped_column(
        Computed("last_holder_id IS NOT NULL", persisted=True)
    )
    # The storekeeper who issued the device, or the holder who handed it over.
    received_from_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    held_since: Mapped[datetime | None]
    receipt_confirmed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class DeviceEvent(Record):
    __tablename__ = "device_events"
    __table_args__ = (Index(None, "device_id", "sequence_number"),)

    # Orders a device's events. `at` cannot, because the workers' clocks may differ.
    sequence_number: Mapped[int] = mapped_column(Identity())
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id))
    kind: Mapped[DeviceEventKind]
    from_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    to_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    condition: Mapped[DeviceCondition | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))


class DeviceCounter(Base):
    """One shard of a status's device count, maintained by triggers on `devices`.

    A transaction adds a shard when the existing ones are locked, so writers never wait here.
    """

    __tablename__ = "device_counters"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    status: Mapped[DeviceStatus]
    device_count: Mapped[int]
