from datetime import datetime
from uuid import UUID

from sitewarden.schemas import ResponseModel
from sitewarden.sensors.metrics import ReadingLevel
from sitewarden.sensors.models import Metric


class LatestReading(ResponseModel):
    sensor_id: UUID
    site_id: UUID
    name: str
    metric: Metric
    unit: str
    value: float
    at: datetime
    level: ReadingLevel
