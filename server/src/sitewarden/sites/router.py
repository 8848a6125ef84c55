from uuid import UUID

from fastapi import APIRouter

from sitewarden.api_keys.dependencies import REQUIRE_BACK_OFFICE_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.schemas import ItemList
from sitewarden.sites import queries, service
from sitewarden.sites.schemas import SiteItem, SiteResponse

router = APIRouter(tags=["sites"])


@router.get("/sites")
async def list_sites(session: DatabaseSession, caller: CurrentCaller) -> ItemList[SiteResponse]:
    return ItemList(items=await queries.list_sites(session, caller))


@router.get("/sites/{site_id}")
async def get_site(site_id: UUID, session: DatabaseSession, caller: CurrentCaller) -> SiteResponse:
    return await queries.get_site(session, caller, site_id)


@router.put("/integration/sites", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_sites(body: Batch[SiteItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_sites(session, body.items)
    return BatchResponse.from_ids(result.ids)
