from fastapi import APIRouter

from sitewarden.api_keys.dependencies import REQUIRE_BACK_OFFICE_KEY
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.sensors import service
from sitewarden.sensors.schemas import SensorItem

router = APIRouter(tags=["sensors"])


@router.put("/integration/sensors", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_sensors(body: Batch[SensorItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_sensors(session, body.items)
    return BatchResponse.from_ids(result.ids)
