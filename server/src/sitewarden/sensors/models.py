from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.database import Record
from sitewarden.sites.models import Site


class Metric(StrEnum):
    NOISE = auto()
    PM25 = auto()
    TEMP = auto()
    HUMIDITY = auto()
    WIND = auto()


class Sensor(Record):
    __tablename__ = "sensors"

    external_id: Mapped[str] = mapped_column(unique=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    metric: Mapped[Metric]
    warning_threshold: Mapped[float | None]
    critical_threshold: Mapped[float | None]
    active: Mapped[bool] = mapped_column(default=True)
    # A copy of the reading with the newest time, so that site lists never scan the history.
    latest_value: Mapped[float | None]
    latest_at: Mapped[datetime | None]

    site: Mapped[Site] = relationship(lazy="raise")
