from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from sitewarden.batches import MAX_BATCH_SIZE
from sitewarden.schemas import (
    ExternalId,
    RequestModel,
    ResponseModel,
    RowModel,
    ShortText,
    Timestamp,
)
from sitewarden.sensors.metrics import ReadingLevel
from sitewarden.sensors.models import Metric


class SensorItem(RequestModel):
    """A new sensor that omits both thresholds gets its metric's defaults; null means none."""

    external_id: ExternalId
    site_external_id: ExternalId
    name: ShortText
    metric: Metric
    warning_threshold: float | None = None
    critical_threshold: float | None = None
    active: bool = True


class ReadingItem(RequestModel):
    sensor_external_id: ExternalId
    at: Timestamp
    # NaN and infinity pass here, and are rejected with the other impossible values.
    value: Annotated[float, Field(strict=True, allow_inf_nan=True)]


def validate_or_discard(item: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(item)
    except ValidationError:
        return None


class ReadingBatch(RequestModel):
    # A malformed item becomes None, so that it cannot hide the alarms of the other items.
    items: Annotated[
        list[Annotated[ReadingItem | None, WrapValidator(validate_or_discard)]],
        Field(max_length=MAX_BATCH_SIZE),
    ]


class RejectionCode(StrEnum):
    INVALID_ITEM = auto()
    UNKNOWN_SENSOR = auto()
    INACTIVE_SENSOR = auto()
    IMPOSSIBLE_VALUE = auto()
    FUTURE_TIME = auto()


class RejectedReading(ResponseModel):
    index: int
    code: RejectionCode


class IngestionResponse(ResponseModel):
    accepted_count: int
    rejected: list[RejectedReading]


@dataclass
class LatestReading(RowModel):
    sensor_id: UUID
    site_id: UUID
    name: str
    metric: Metric
    unit: str
    value: float
    at: datetime
    level: ReadingLevel


@dataclass
class SeriesPoint(RowModel):
    at: datetime
    value: float


@dataclass
class SensorSeries(RowModel):
    sensor_id: UUID
    name: str
    metric: Metric
    unit: str
    warning_threshold: float | None
    critical_threshold: float | None
    latest: LatestReading | None
    series: list[SeriesPoint]
