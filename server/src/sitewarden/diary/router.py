from uuid import UUID

from fastapi import APIRouter

from sitewarden.api_keys.dependencies import REQUIRE_BACK_OFFICE_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.diary import queries, service
from sitewarden.diary.schemas import DiaryDay, DiaryEntryResponse, DiaryItem
from sitewarden.schemas import CalendarDate, ItemList

router = APIRouter(tags=["diary"])


@router.get("/sites/{site_id}/diary")
async def get_diary_entry(
    site_id: UUID, date: CalendarDate, session: DatabaseSession, caller: CurrentCaller
) -> DiaryEntryResponse:
    return await queries.get_diary_entry(session, caller, site_id, date)


@router.get("/diary/recent")
async def list_recent_diary_days(
    session: DatabaseSession, caller: CurrentCaller
) -> ItemList[DiaryDay]:
    """The last 7 days of up to 20 of the caller's diaries, for offline reading."""
    return ItemList(items=await queries.list_recent_days(session, caller))


@router.put("/integration/diary", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_diary_entries(body: Batch[DiaryItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_diary_entries(session, body.items)
    return BatchResponse.from_ids(result.ids)
