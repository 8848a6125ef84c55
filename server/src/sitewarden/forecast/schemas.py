from sitewarden.schemas import ResponseModel
from sitewarden.sensors.models import Metric
from sitewarden.sensors.schemas import SeriesPoint


class MetricForecast(ResponseModel):
    metric: Metric
    unit: str
    series: list[SeriesPoint]


class ForecastResponse(ResponseModel):
    source_site_count: int
    nearest_distance_km: float | None
    items: list[MetricForecast]
