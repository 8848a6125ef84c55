from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Base, Record


class Administrator(Record):
    """An account of the back office. It gives no access to the app."""

    __tablename__ = "administrators"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class AdminSession(Record):
    """One sign-in in one browser. Deleting the row invalidates its cookie."""

    __tablename__ = "admin_sessions"

    administrator_id: Mapped[UUID] = mapped_column(
        ForeignKey(Administrator.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class PasswordAttempts(Base):
    """The rate limit state of an address, whether or not it has an account."""

    __tablename__ = "admin_password_attempts"

    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
