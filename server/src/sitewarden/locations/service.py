from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.errors import ConflictError
from sitewarden.geography import Coordinates, compute_distance_meters
from sitewarden.locations.models import LocationPing
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.users.models import User

SITE_RADIUS_METERS = 300

# The share lock delays turning sharing off until the ping is committed, so that it is deleted too.
SELECT_SHARE_LOCATION = (
    select(User.share_location).where(User.id == bindparam("user_id")).with_for_update(read=True)
)
SELECT_ASSIGNED_SITES = (
    select(Site.id, Site.lat, Site.lng)
    .join(SiteAssignment)
    .where(SiteAssignment.user_id == bindparam("user_id"))
)


class LocationSharingOffError(ConflictError):
    code = "location_sharing_off"


async def record_location(session: AsyncSession, user_id: UUID, position: Coordinates) -> None:
    if not await session.scalar(SELECT_SHARE_LOCATION, {"user_id": user_id}):
        raise LocationSharingOffError("shareLocation is false; expected true.")
    site_id = await _find_nearest_site_id(session, user_id, position)
    session.add(LocationPing(user_id=user_id, site_id=site_id, lat=position.lat, lng=position.lng))


async def delete_user_locations(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(LocationPing).where(LocationPing.user_id == user_id))


async def _find_nearest_site_id(
    session: AsyncSession, user_id: UUID, position: Coordinates
) -> UUID | None:
    sites = await session.execute(SELECT_ASSIGNED_SITES, {"user_id": user_id})
    distances = {
        site_id: compute_distance_meters(position, Coordinates(lat, lng))
        for site_id, lat, lng in sites
    }
    ids_in_range = [site_id for site_id in distances if distances[site_id] <= SITE_RADIUS_METERS]
    return min(ids_in_range, key=lambda site_id: distances[site_id], default=None)
