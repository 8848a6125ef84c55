from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sitewarden.alerts.schemas import AlertSummary
from sitewarden.schemas import (
    ExternalId,
    RequestModel,
    RowModel,
    ShortText,
    flush_to_zero,
)
from sitewarden.sensors.schemas import LatestReading
from sitewarden.sites.models import Feature


@cache
def get_timezone_names() -> set[str]:
    # These two files of the zone database are not zones, and phones cannot resolve them.
    return available_timezones() - {"Factory", "localtime"}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise PydanticCustomError(
            "timezone", "Input should be an IANA time zone name, such as 'Europe/Helsinki'"
        )
    return name


def normalize_features(features: list[Feature]) -> list[Feature]:
    return [feature for feature in Feature if feature in features]


Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(flush_to_zero)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(flush_to_zero)]


class SiteStatus(StrEnum):
    NORMAL = auto()
    WARNING = auto()
    CRITICAL = auto()
    CLOSED = auto()


class SiteItem(RequestModel):
    external_id: ExternalId
    name: ShortText
    lat: Latitude
    lng: Longitude
    timezone: Annotated[ShortText, AfterValidator(validate_timezone)]
    features: Annotated[list[Feature], AfterValidator(normalize_features)] = Field(
        default=list(Feature)
    )
    closed: bool = False


@dataclass
class SiteResponse(RowModel):
    id: UUID
    name: str
    lat: float
    lng: float
    timezone: str
    status: SiteStatus
    features: list[Feature]
    sensor_ids: list[UUID]
    open_alert_count: int
    critical_alert_count: int
    warning_alert_count: int
    most_severe_alert: AlertSummary | None
    latest_readings: list[LatestReading]
