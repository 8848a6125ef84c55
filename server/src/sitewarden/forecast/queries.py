from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import REAL, Double, Integer, any_, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.forecast.prediction import FORECAST_METRICS, HISTORY_HOUR_COUNT, SECONDS_PER_HOUR
from sitewarden.geography import Coordinates, compute_distance_meters
from sitewarden.sensors.history import ONE_HOUR, SENSOR_IDS
from sitewarden.sensors.models import Metric, ReadingBucket, Sensor
from sitewarden.sites.models import Site

MAX_SOURCE_DISTANCE_KM = 250
# Long enough for sensors that have no power over a weekend.
MAX_SOURCE_SILENCE = timedelta(days=3)
# Bounds the cost of a forecast, however many sites are in range.
MAX_SOURCES_PER_METRIC = 4

LATITUDE = func.radians(Site.lat)
ORIGIN_LATITUDE = func.radians(bindparam("lat", type_=Double))
LONGITUDE_DIFFERENCE = func.radians(Site.lng - bindparam("lng", type_=Double))
# The cosine of the central angle, which falls as the distance grows.
PROXIMITY = func.sin(LATITUDE) * func.sin(ORIGIN_LATITUDE) + (
    func.cos(LATITUDE) * func.cos(ORIGIN_LATITUDE) * func.cos(LONGITUDE_DIFFERENCE)
)
DISTANCE_RANK = func.row_number().over(
    partition_by=Sensor.metric, order_by=(PROXIMITY.desc(), Sensor.id)
)
RANKED_SENSORS = (
    select(
        Sensor.id, Sensor.site_id, Sensor.metric, Site.lat, Site.lng, DISTANCE_RANK.label("rank")
    )
    .join_from(Sensor, Site)
    .where(Sensor.active, Sensor.metric.in_(FORECAST_METRICS))
    .where(Sensor.site_id != bindparam("site_id"), Sensor.latest_at > bindparam("reported_after"))
    .subquery()
)
SELECT_NEAREST_SENSORS = select(RANKED_SENSORS).where(
    RANKED_SENSORS.c.rank <= MAX_SOURCES_PER_METRIC
)

HOUR_INDEX = cast(
    func.date_part("epoch", ReadingBucket.start_at, type_=Double) / float(SECONDS_PER_HOUR), Integer
)
HOURLY_MEAN = cast(ReadingBucket.value_sum / cast(ReadingBucket.reading_count, Double), REAL)
SELECT_HOURLY_MEANS = (
    select(
        ReadingBucket.sensor_id,
        func.array_agg(HOUR_INDEX),
        func.array_agg(HOURLY_MEAN),
    )
    .where(
        ReadingBucket.sensor_id == any_(SENSOR_IDS),
        ReadingBucket.duration == ONE_HOUR,
        ReadingBucket.start_at > bindparam("start_time"),
    )
    .group_by(ReadingBucket.sensor_id)
)


class SourceSensor(NamedTuple):
    id: UUID
    site_id: UUID
    metric: Metric
    distance_km: float


async def find_source_sensors(session: AsyncSession, site: Site) -> list[SourceSensor]:
    """Returns the nearest reporting sensors of each forecast metric at other sites in range."""
    parameters = {
        "site_id": site.id,
        "lat": site.lat,
        "lng": site.lng,
        "reported_after": get_current_time() - MAX_SOURCE_SILENCE,
    }
    origin = Coordinates(site.lat, site.lng)
    sensors = []
    for row in await session.execute(SELECT_NEAREST_SENSORS, parameters):
        distance_km = compute_distance_meters(origin, Coordinates(row.lat, row.lng)) / 1000
        if distance_km <= MAX_SOURCE_DISTANCE_KM:
            sensors.append(SourceSensor(row.id, row.site_id, row.metric, distance_km))
    return sensors


async def load_hourly_means(
    session: AsyncSession, sensor_ids: list[UUID]
) -> dict[UUID, dict[int, float]]:
    """Maps each sensor that has recent readings to its mean value by hour index."""
    start_time = get_current_time() - HISTORY_HOUR_COUNT * ONE_HOUR
    parameters = {"sensor_ids": sensor_ids, "start_time": start_time}
    return {
        sensor_id: dict(zip(hours, means, strict=True))
        for sensor_id, hours, means in await session.execute(SELECT_HOURLY_MEANS, parameters)
    }
