from typing import Annotated

from fastapi import APIRouter, Query

from sitewarden.api_keys.dependencies import REQUIRE_BACK_OFFICE_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.pagination import Page
from sitewarden.users import queries, service
from sitewarden.users.schemas import UserItem, UserListQuery, UserSummary

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(
    query: Annotated[UserListQuery, Query()], session: DatabaseSession, _: CurrentCaller
) -> Page[UserSummary]:
    return await queries.list_active_users(session, query)


@router.put("/integration/users", dependencies=[REQUIRE_BACK_OFFICE_KEY])
async def upsert_users(body: Batch[UserItem], session: DatabaseSession) -> BatchResponse:
    result = await service.upsert_users(session, body.items)
    return BatchResponse.from_ids(result.ids)
