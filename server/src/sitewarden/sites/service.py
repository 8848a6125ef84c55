from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import BatchValidator, UpsertResult, upsert_records
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.sites.models import Site
from sitewarden.sites.schemas import SiteItem


async def upsert_sites(session: AsyncSession, items: Sequence[SiteItem]) -> UpsertResult:
    validator = BatchValidator()
    validator.check_unique("externalId", [item.external_id for item in items])
    validator.raise_errors()

    rows = [item.model_dump(exclude_unset=True) for item in items]
    result = await upsert_records(session, Site, rows)
    await publish_events(session, EventName.SITE_UPDATED, result.updated_ids)
    return result
