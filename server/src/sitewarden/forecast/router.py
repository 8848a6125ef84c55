from uuid import UUID

from fastapi import APIRouter

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Permission
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.forecast import service
from sitewarden.forecast.schemas import ForecastResponse

router = APIRouter(tags=["forecast"])


@router.get("/sites/{site_id}/forecast")
async def get_forecast(
    site_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> ForecastResponse:
    site = await authorize_site(session, caller, site_id, Permission.READ_ENVIRONMENT)
    return await service.compute_forecast(session, site)
