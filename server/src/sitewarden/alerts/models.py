from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.clock import get_current_time
from sitewarden.database import Base, Record
from sitewarden.sensors.models import Sensor
from sitewarden.sites.models import Site
from sitewarden.users.models import User


class AlertSource(StrEnum):
    SENSOR = auto()
    EQUIPMENT = auto()
    SYSTEM = auto()


class Severity(StrEnum):
    # PostgreSQL sorts an enum in declaration order.
    INFO = auto()
    WARNING = auto()
    CRITICAL = auto()


class AlertState(StrEnum):
    OPEN = auto()
    ACKNOWLEDGED = auto()
    RESOLVED = auto()


class Alert(Record):
    __tablename__ = "alerts"
    __table_args__ = (
        CheckConstraint("(state = 'open') = (ack_at IS NULL)", "ack_matches_state"),
        CheckConstraint(
            "(state = 'resolved') = (resolved_at IS NOT NULL)", "resolution_matches_state"
        ),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "state", "created_at", "id"),
        Index(None, "site_id", "severity", "created_at", "id"),
        Index(None, "sensor_id", "resolved_at"),
        Index(
            "ix_alerts_unresolved",
            "site_id",
            "severity",
            "created_at",
            postgresql_where="resolved_at IS NULL",
        ),
    )

    external_id: Mapped[str | None] = mapped_column(unique=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey(Site.id))
    sensor_id: Mapped[UUID | None] = mapped_column(ForeignKey(Sensor.id))
    source: Mapped[AlertSource]
    severity: Mapped[Severity]
    message: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    state: Mapped[AlertState] = mapped_column(default=AlertState.OPEN)
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    ack_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]

    site: Mapped[Site] = relationship(lazy="raise")


class AlertReadReceipt(Base):
    """Marks one alert as read. `SiteAssignment.alerts_read_until` marks all earlier ones."""

    __tablename__ = "alert_read_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    alert_id: Mapped[UUID] = mapped_column(ForeignKey(Alert.id), primary_key=True)
