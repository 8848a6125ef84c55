from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sitewarden.api_keys.dependencies import REQUIRE_BACK_OFFICE_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.schemas import ExternalId
from sitewarden.timesheets import queries, service
from sitewarden.timesheets.schemas import TimesheetItem, TimesheetQuery, TimesheetResponse

router = APIRouter(tags=["timesheets"])


@router.get("/timesheets")
async def get_timesheet(
    query: Annotated[TimesheetQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> TimesheetResponse:
    """`userId` defaults to the caller, or to the whole crew if a supervisor passes `siteId`."""
    return await queries.get_timesheet(session, caller, query)


@router.put("/integration/timesheets", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_timesheets(body: Batch[TimesheetItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_timesheets(session, body.items)
    return BatchResponse.from_ids(result.ids)


# The path converter accepts external ids that contain a slash.
@router.delete(
    "/integration/timesheets/{external_id:path}",
    dependencies=[REQUIRE_BACK_OFFICE_KEY],
    status_code=HTTPStatus.NO_CONTENT,
)
async def delete_timesheet_entry(external_id: ExternalId, session: DatabaseSession) -> None:
    await service.delete_timesheet_entry(session, external_id)
