from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import BatchValidator, UpsertResult, lock_batch_writes, upsert_records
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.sites.models import Site
from sitewarden.sites.schemas import SiteItem
from sitewarden.timesheets.service import update_entry_dates


async def upsert_sites(session: AsyncSession, items: Sequence[SiteItem]) -> UpsertResult:
    validator = BatchValidator()
    validator.check_unique("externalId", [item.external_id for item in items])
    validator.raise_errors()

    await lock_batch_writes(session, Site)
    stored_timezones = dict((await session.execute(select(Site.id, Site.timezone))).all())
    rows = [item.model_dump(exclude_unset=True) for item in items]
    result = await upsert_records(session, Site, rows)
    for site_id, item in zip(result.ids, items, strict=True):
        if site_id in stored_timezones and item.timezone != stored_timezones[site_id]:
            await update_entry_dates(session, site_id, item.timezone)
    await publish_events(session, EventName.SITE_UPDATED, result.updated_ids)
    return result
