from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Permission
from sitewarden.api_keys.dependencies import REQUIRE_API_KEY, REQUIRE_BACK_OFFICE_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.schemas import ItemList
from sitewarden.sensors import ingestion, queries, service
from sitewarden.sensors.history import MAX_SERIES_LENGTH
from sitewarden.sensors.schemas import IngestionResponse, ReadingBatch, SensorItem, SensorSeries

router = APIRouter(tags=["sensors"])


@router.get("/sites/{site_id}/readings")
async def list_readings(
    site_id: UUID,
    session: DatabaseSession,
    caller: CurrentCaller,
    hours: Annotated[int, Query(ge=1, le=MAX_SERIES_LENGTH)] = 24,
) -> ItemList[SensorSeries]:
    await authorize_site(session, caller, site_id, Permission.READ_ENVIRONMENT)
    items = await queries.list_sensor_series(session, site_id, timedelta(hours=hours))
    return ItemList(items=items)


@router.put("/integration/sensors", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_sensors(body: Batch[SensorItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_sensors(session, body.items)
    return BatchResponse.from_ids(result.ids)


@router.post("/integration/readings", dependencies=[REQUIRE_API_KEY])
async def ingest_readings(body: ReadingBatch, session: DatabaseSession) -> IngestionResponse:
    return await ingestion.ingest_readings(session, body.items)
