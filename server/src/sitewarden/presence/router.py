from uuid import UUID

from fastapi import APIRouter

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.presence import queries
from sitewarden.presence.schemas import PresenceResponse

router = APIRouter(tags=["presence"])


@router.get("/sites/{site_id}/presence")
async def get_presence(
    site_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> PresenceResponse:
    return await queries.get_presence(session, caller, site_id)
