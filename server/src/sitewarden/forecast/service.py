from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.forecast.prediction import FORECAST_METRICS, Source, get_hour_index, predict_values
from sitewarden.forecast.queries import find_source_sensors, load_hourly_means
from sitewarden.forecast.schemas import ForecastResponse, MetricForecast
from sitewarden.sensors.history import EPOCH, ONE_HOUR
from sitewarden.sensors.metrics import METRICS
from sitewarden.sensors.models import Metric
from sitewarden.sensors.schemas import SeriesPoint
from sitewarden.sites.models import Site


async def compute_forecast(session: AsyncSession, site: Site) -> ForecastResponse:
    candidates = await find_source_sensors(session, site)
    hourly_means = await load_hourly_means(session, [sensor.id for sensor in candidates])
    sensors = [sensor for sensor in candidates if sensor.id in hourly_means]

    sources: defaultdict[Metric, list[Source]] = defaultdict(list)
    for sensor in sensors:
        sources[sensor.metric].append(Source(sensor.distance_km, hourly_means[sensor.id]))

    start_hour = get_hour_index(get_current_time())
    return ForecastResponse(
        source_site_count=len({sensor.site_id for sensor in sensors}),
        nearest_distance_km=min((round(sensor.distance_km, 1) for sensor in sensors), default=None),
        items=[
            _build_metric_forecast(metric, sources[metric], start_hour)
            for metric in FORECAST_METRICS
            if metric in sources
        ],
    )


def _build_metric_forecast(
    metric: Metric, sources: Sequence[Source], start_hour: int
) -> MetricForecast:
    series = [
        SeriesPoint(at=EPOCH + hour * ONE_HOUR, value=round(value, 1))
        for hour, value in predict_values(metric, sources, start_hour).items()
    ]
    return MetricForecast(metric=metric, unit=METRICS[metric].unit, series=series)
