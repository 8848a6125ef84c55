from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.database import Base, Record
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
    # Set with the warning about a silent sensor, and cleared by the next current reading.
    is_outage_reported: Mapped[bool] = mapped_column(server_default="false")

    site: Mapped[Site] = relationship(lazy="raise")


class SensorReading(Base):
    __tablename__ = "sensor_readings"

    sensor_id: Mapped[UUID] = mapped_column(ForeignKey(Sensor.id), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    value: Mapped[float]


class ReadingBucket(Base):
    """Aggregates a sensor's readings from `start_at` for `duration`."""

    __tablename__ = "reading_buckets"
    # A sensor's buckets are adjacent in the index, and spread over one page each in the table.
    __table_args__ = (
        PrimaryKeyConstraint(
            postgresql_include=["reading_count", "value_sum", "peak_value", "peak_at"]
        ),
    )

    sensor_id: Mapped[UUID] = mapped_column(ForeignKey(Sensor.id), primary_key=True)
    duration: Mapped[timedelta] = mapped_column(primary_key=True)
    start_at: Mapped[datetime] = mapped_column(primary_key=True)
    reading_count: Mapped[int]
    value_sum: Mapped[float]
    peak_value: Mapped[float]
    peak_at: Mapped[datetime]
