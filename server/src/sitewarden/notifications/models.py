from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.alerts.models import Alert
from sitewarden.database import Base
from sitewarden.users.models import User


class Channel(StrEnum):
    PUSH = auto()
    MAIL = auto()


class AlertNotification(Base):
    """One alert for one user on one channel. The row stays, so that it is queued only once."""

    __tablename__ = "alert_notifications"
    __table_args__ = (Index(None, "channel", "due_at", postgresql_where="due_at IS NOT NULL"),)

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey(Alert.id, ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[Channel] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # The time of the next attempt; None once the notification is sent or no longer needed.
    due_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)

    alert: Mapped[Alert] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")
