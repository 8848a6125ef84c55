from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Record
from sitewarden.devices.models import Device
from sitewarden.users.models import User


class HandoverState(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()


class HandoverRequest(Record):
    __tablename__ = "handover_requests"
    __table_args__ = (
        CheckConstraint("from_user_id <> to_user_id", "users_differ"),
        CheckConstraint("(state = 'pending') = (decided_at IS NULL)", "decision_matches_state"),
        Index(
            "ix_handover_requests_pending",
            "device_id",
            unique=True,
            postgresql_where="decided_at IS NULL",
        ),
        Index(None, "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "from_user_id", "created_at", "id"),
        Index(None, "to_user_id", "created_at", "id"),
        *(
            Index(
                f"ix_handover_requests_pending_{column_name}",
                column_name,
                "created_at",
                "id",
                postgresql_where="decided_at IS NULL",
            )
            for column_name in ("from_user_id", "to_user_id")
        ),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), index=True)
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    reason: Mapped[str]
    state: Mapped[HandoverState] = mapped_column(default=HandoverState.PENDING)
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    decided_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Has no parameter, so that a prepared statement can use the partial indexes.
IS_PENDING = HandoverRequest.decided_at.is_(None)
