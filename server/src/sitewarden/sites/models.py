from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Enum, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.database import Base, Record, get_enum_values


class Feature(StrEnum):
    UPDATES = auto()
    DIARY = auto()
    ENVIRONMENT = auto()
    EQUIPMENT = auto()
    TIMESHEETS = auto()
    STATS = auto()


class Site(Record):
    __tablename__ = "sites"

    external_id: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    features: Mapped[list[Feature]] = mapped_column(
        ARRAY(Enum(Feature, native_enum=False, length=40, values_callable=get_enum_values)),
        default=lambda: list(Feature),
    )
    closed: Mapped[bool] = mapped_column(default=False)


class SiteAssignment(Base):
    __tablename__ = "site_assignments"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    site_id: Mapped[UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The user has read every alert of the site that was created up to this time.
    alerts_read_until: Mapped[datetime] = mapped_column(server_default="epoch")
