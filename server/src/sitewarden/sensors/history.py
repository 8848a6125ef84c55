"""Stores readings with their time buckets, and copies the newest one to its sensor.

Charts and forecasts read only the buckets, so their cost depends neither on the length of the
history nor on how often a sensor reports.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    DateTime,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    column,
    delete,
    func,
    literal,
    select,
    tuple_,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.sensors.metrics import STALE_READING_AGE
from sitewarden.sensors.models import ReadingBucket, Sensor, SensorReading
from sitewarden.sensors.schemas import SeriesPoint


@dataclass(slots=True)
class Reading:
    sensor_id: UUID
    at: datetime
    value: float


@dataclass(slots=True)
class StoredReading(Reading):
    is_latest: bool


MAX_SERIES_LENGTH = 288
FIVE_MINUTES = timedelta(minutes=5)
ONE_HOUR = timedelta(hours=1)
EPOCH = datetime.fromtimestamp(0, UTC)

NOW = bindparam("now", type_=DateTime(timezone=True))
SENSOR_IDS = bindparam("sensor_ids", type_=ARRAY(Uuid))

RETENTION_BY_DURATION = {FIVE_MINUTES: timedelta(days=1), ONE_HOUR: timedelta(days=15)}
# With `values()`, SQLAlchemy would compile the enclosing statement again on every execution.
RESOLUTIONS = union_all(
    *(
        select(literal(duration).label("duration"), literal(retention).label("retention"))
        for duration, retention in RETENTION_BY_DURATION.items()
    )
).subquery()

# One JSON parameter is encoded natively, whereas psycopg encodes arrays element by element.
RECEIVED_READINGS = (
    func.json_to_recordset(cast(bindparam("readings_json", type_=Text), JSON))
    .table_valued(*(column(item.name, item.type) for item in SensorReading.__table__.columns))
    .render_derived(with_types=True)
)
NEW_READINGS = (
    insert(SensorReading)
    .from_select(RECEIVED_READINGS.c.keys(), select(RECEIVED_READINGS))
    .on_conflict_do_nothing()
    .returning(SensorReading.__table__)
    .cte("new_readings")
)
BUCKET_KEY = (
    NEW_READINGS.c.sensor_id,
    RESOLUTIONS.c.duration,
    func.date_bin(RESOLUTIONS.c.duration, NEW_READINGS.c.at, EPOCH).label("start_at"),
)
INSERT_BUCKETS = insert(ReadingBucket).from_select(
    ["sensor_id", "duration", "start_at", "reading_count", "value_sum", "peak_value", "peak_at"],
    select(
        *BUCKET_KEY,
        func.count(),
        func.sum(NEW_READINGS.c.value),
        func.max(NEW_READINGS.c.value),
        func.array_agg(aggregate_order_by(NEW_READINGS.c.at, NEW_READINGS.c.value.desc()))[1],
    )
    .join_from(NEW_READINGS, RESOLUTIONS, NEW_READINGS.c.at > NOW - RESOLUTIONS.c.retention)
    .group_by(*BUCKET_KEY),
)
ADDITION = INSERT_BUCKETS.excluded
UPSERT_BUCKETS = INSERT_BUCKETS.on_conflict_do_update(
    index_elements=["sensor_id", "duration", "start_at"],
    set_={
        "reading_count": ReadingBucket.reading_count + ADDITION.reading_count,
        "value_sum": ReadingBucket.value_sum + ADDITION.value_sum,
        "peak_value": func.greatest(ReadingBucket.peak_value, ADDITION.peak_value),
        "peak_at": case(
            (ADDITION.peak_value > ReadingBucket.peak_value, ADDITION.peak_at),
            else_=ReadingBucket.peak_at,
        ),
    },
)
NEWEST_READINGS = (
    select(NEW_READINGS)
    .ext(distinct_on(NEW_READINGS.c.sensor_id))
    .order_by(NEW_READINGS.c.sensor_id, NEW_READINGS.c.at.desc())
    .subquery()
)
UPDATE_SENSORS = (
    update(Sensor)
    .where(Sensor.id == NEWEST_READINGS.c.sensor_id)
    .where(Sensor.latest_at.is_(None) | (Sensor.latest_at < NEWEST_READINGS.c.at))
    .values(
        latest_at=NEWEST_READINGS.c.at,
        latest_value=NEWEST_READINGS.c.value,
        is_outage_reported=Sensor.is_outage_reported
        & (NEWEST_READINGS.c.at < NOW - STALE_READING_AGE),
    )
    .returning(Sensor.id, Sensor.latest_at)
)
IS_LATEST = tuple_(NEW_READINGS.c.sensor_id, NEW_READINGS.c.at).in_(select(UPDATE_SENSORS.cte()))
STORE_READINGS = (
    select(NEW_READINGS, IS_LATEST).add_cte(UPSERT_BUCKETS.cte()).order_by(NEW_READINGS.c.at)
)

SELECT_PEAKS = (
    select(
        ReadingBucket.sensor_id,
        func.array_agg(ReadingBucket.peak_at),
        func.array_agg(ReadingBucket.peak_value),
    )
    .where(
        ReadingBucket.sensor_id == any_(SENSOR_IDS),
        ReadingBucket.duration == bindparam("duration"),
        ReadingBucket.start_at > bindparam("start_time"),
    )
    .group_by(ReadingBucket.sensor_id)
)


async def store_readings(session: AsyncSession, readings: Sequence[Reading]) -> list[StoredReading]:
    """Returns the `readings` whose sensor and time were not stored before, oldest first."""
    parameters = {"readings_json": to_json(readings).decode(), "now": get_current_time()}
    return [StoredReading(*row) for row in await session.execute(STORE_READINGS, parameters)]


async def load_peak_series(
    session: AsyncSession, sensor_ids: list[UUID], period: timedelta
) -> dict[UUID, list[SeriesPoint]]:
    """Maps each sensor with readings in the last `period` to the highest one of each bucket."""
    parameters = {
        "sensor_ids": sensor_ids,
        "duration": FIVE_MINUTES if period <= FIVE_MINUTES * MAX_SERIES_LENGTH else ONE_HOUR,
        "start_time": get_current_time() - period,
    }
    return {
        sensor_id: [
            SeriesPoint(at=at, value=value)
            # A sensor whose clock runs ahead can fill one bucket more than `period` holds.
            for at, value in sorted(zip(times, peak_values, strict=True))[-MAX_SERIES_LENGTH:]
        ]
        for sensor_id, times, peak_values in await session.execute(SELECT_PEAKS, parameters)
    }


async def delete_expired_buckets(session: AsyncSession) -> None:
    statement = delete(ReadingBucket).where(
        ReadingBucket.duration == RESOLUTIONS.c.duration,
        ReadingBucket.start_at < NOW - RESOLUTIONS.c.retention,
    )
    await session.execute(
        statement, {"now": get_current_time()}, execution_options={"synchronize_session": False}
    )
