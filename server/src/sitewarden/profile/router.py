from fastapi import APIRouter

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import AppSettings, DatabaseSession
from sitewarden.profile import queries, service
from sitewarden.profile.schemas import Profile, UpdateProfileRequest

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(session: DatabaseSession, caller: CurrentCaller) -> Profile:
    return await queries.get_profile(session, caller.id)


@router.patch("/me")
async def update_profile(
    body: UpdateProfileRequest,
    session: DatabaseSession,
    settings: AppSettings,
    caller: CurrentCaller,
) -> Profile:
    await service.update_profile(session, settings, caller, body)
    return await queries.get_profile(session, caller.id)
