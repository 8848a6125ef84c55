"""Seeds the demo sites and people, which every other seeder refers to."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from dev.seed.demo_files import load_demo_items
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.sites.models import Site
from sitewarden.sites.schemas import SiteItem
from sitewarden.sites.service import upsert_sites
from sitewarden.users.models import User
from sitewarden.users.schemas import UserItem
from sitewarden.users.service import upsert_users

TEST_LOGINS = {
    "dana.datum@example.com": "supervisor of all 7 sites",
    "wanda.rebar@example.com": "worker at 2 sites",
    "otto.stock@example.com": "storekeeper",
    "nora.newhire@example.com": "worker with no sites",
    "ivan.inactive@example.com": "inactive account",
}


@dataclass(frozen=True)
class SeedContext:
    """`sites` and `users` are keyed by external id."""

    settings: Settings
    now: datetime
    sites: dict[str, Site]
    users: dict[str, User]


async def seed_organization(session: AsyncSession, settings: Settings) -> SeedContext:
    await upsert_sites(session, load_demo_items("sites", SiteItem))
    await upsert_users(session, load_demo_items("users", UserItem))

    sites = await session.scalars(select(Site).order_by(Site.external_id))
    users = await session.scalars(
        select(User).options(selectinload(User.sites)).order_by(User.external_id)
    )
    return SeedContext(
        settings=settings,
        now=get_current_time(),
        sites={site.external_id: site for site in sites},
        users={user.external_id: user for user in users},
    )
