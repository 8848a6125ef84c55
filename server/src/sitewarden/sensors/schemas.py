from datetime import datetime
from uuid import UUID

from sitewarden.schemas import ExternalId, RequestModel, ResponseModel, ShortText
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


class LatestReading(ResponseModel):
    sensor_id: UUID
    site_id: UUID
    name: str
    metric: Metric
    unit: str
    value: float
    at: datetime
    level: ReadingLevel
