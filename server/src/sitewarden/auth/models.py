from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Base, Record


class AuthSession(Record):
    """One sign-in on one phone. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)


class SignInChallenge(Base):
    """The current code and rate limit state of an address, whether or not it has an account."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    code_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)), default=list)
    failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
