from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from dev.seed.organization import SeedContext
from sitewarden.admin.schemas import NewCredentials
from sitewarden.admin.service import create_administrator

[DEMO_ADMINISTRATOR] = load_demo_items("administrators", NewCredentials)


async def seed_administrator(session: AsyncSession, context: SeedContext) -> None:
    await create_administrator(session, DEMO_ADMINISTRATOR)
