from sqlalchemy import exists, select

from dev.seed.administrator import seed_administrator
from dev.seed.alerts import seed_alerts
from dev.seed.devices import seed_devices
from dev.seed.diary import seed_diary
from dev.seed.documents import seed_documents
from dev.seed.organization import seed_organization
from dev.seed.sensors import seed_sensors
from dev.seed.timesheets import seed_timesheets
from dev.seed.updates import seed_updates
from sitewarden.config import Settings
from sitewarden.database import open_database
from sitewarden.users.models import User

SEEDERS = [
    seed_administrator,
    seed_alerts,
    seed_sensors,
    seed_devices,
    seed_diary,
    seed_documents,
    seed_timesheets,
    seed_updates,
]


async def seed_empty_database(settings: Settings) -> None:
    """Adds the demo data in one transaction, unless the database has users."""
    async with open_database(settings.database_url) as factory, factory.begin() as session:
        if await session.scalar(select(exists(User))):
            return
        context = await seed_organization(session, settings)
        for seed_feature in SEEDERS:
            await seed_feature(session, context)
