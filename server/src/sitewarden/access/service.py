"""Applies the access table to a site's requests and live events."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import ACCESS_TABLE, Caller, Permission, assert_permission
from sitewarden.database import match_any
from sitewarden.errors import NotFoundError
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.users.models import User

SELECT_ASSIGNED_SITE = (
    select(Site)
    .join(SiteAssignment)
    .where(Site.id == bindparam("site_id"), SiteAssignment.user_id == bindparam("user_id"))
)


class SiteNotFoundError(NotFoundError):
    def __init__(self, site_id: UUID) -> None:
        super().__init__(f"Site {site_id} does not exist or is not assigned to the caller.")


async def authorize_site(
    session: AsyncSession, caller: Caller, site_id: UUID, permission: Permission
) -> Site:
    """Returns the site. Raises 404 if it is not assigned, and 403 if `permission` is denied."""
    site = await session.scalar(SELECT_ASSIGNED_SITE, {"site_id": site_id, "user_id": caller.id})
    if site is None:
        raise SiteNotFoundError(site_id)
    assert_permission(caller.role, permission, site.features)
    return site


@cache
def select_grants(permission: Permission) -> Select[UUID, UUID]:
    """Selects `(site_id, user_id)` for each site at which an active user holds `permission`."""
    rule = ACCESS_TABLE[permission]
    statement = (
        select(SiteAssignment.site_id, SiteAssignment.user_id)
        .join(User)
        .where(User.active, User.role.in_(rule.roles))
    )
    if rule.feature:
        statement = statement.join(Site).where(Site.features.contains([rule.feature]))
    return statement


async def load_site_audiences(
    session: AsyncSession, site_ids: Iterable[UUID], permission: Permission
) -> defaultdict[UUID, set[UUID]]:
    """Maps each site id to the ids of the users who hold `permission` there."""
    statement = select_grants(permission).where(match_any(SiteAssignment.site_id, site_ids))
    audiences: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for site_id, user_id in await session.execute(statement):
        audiences[site_id].add(user_id)
    return audiences
