from fastapi import APIRouter

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.profile import queries
from sitewarden.profile.schemas import Profile

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(session: DatabaseSession, caller: CurrentCaller) -> Profile:
    return await queries.get_profile(session, caller.id)
