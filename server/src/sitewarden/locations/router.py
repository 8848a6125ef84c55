from http import HTTPStatus

from fastapi import APIRouter

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.geography import Coordinates
from sitewarden.locations import service
from sitewarden.locations.schemas import LocationRequest

router = APIRouter(tags=["profile"])


@router.put("/me/location", status_code=HTTPStatus.NO_CONTENT)
async def record_location(
    body: LocationRequest, session: DatabaseSession, caller: CurrentCaller
) -> None:
    await service.record_location(session, caller.id, Coordinates(body.lat, body.lng))
