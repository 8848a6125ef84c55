from typing import Annotated

from fastapi import APIRouter, Query

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.statistics import queries
from sitewarden.statistics.schemas import StatisticsQuery, StatisticsResponse

router = APIRouter(tags=["statistics"])


@router.get("/stats")
async def get_statistics(
    query: Annotated[StatisticsQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> StatisticsResponse:
    return await queries.get_statistics(session, caller, query)
