from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import list_role_permissions
from sitewarden.database import fetch_rows
from sitewarden.profile.schemas import Profile
from sitewarden.sites.models import SiteAssignment
from sitewarden.users.models import User
from sitewarden.users.queries import build_photo_url

SELECT_SITE_IDS = select(SiteAssignment.site_id).where(SiteAssignment.user_id == User.id)
SELECT_PROFILE = select(
    User.__table__,
    func.array(SELECT_SITE_IDS.scalar_subquery(), type_=ARRAY(Uuid)).label("site_ids"),
).where(User.id == bindparam("user_id"))


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    [row] = await fetch_rows(session, SELECT_PROFILE, {"user_id": user_id})
    return Profile.from_row(
        row,
        photo_url=build_photo_url(row["photo_path"]),
        permissions=list_role_permissions(row["role"]),
    )
