from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Record


class ApiKeyScope(StrEnum):
    BACK_OFFICE = "back-office"
    TELEMETRY = "telemetry"


class ApiKey(Record):
    __tablename__ = "api_keys"

    name: Mapped[str]
    scope: Mapped[ApiKeyScope]
    key_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
