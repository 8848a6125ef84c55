from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import BatchValidator, UpsertResult, resolve_external_ids, upsert_records
from sitewarden.diary.models import DiaryEntry
from sitewarden.diary.schemas import DiaryItem
from sitewarden.sites.models import Site


async def upsert_diary_entries(session: AsyncSession, items: Sequence[DiaryItem]) -> UpsertResult:
    site_external_ids = [item.site_external_id for item in items]
    site_ids = await resolve_external_ids(session, Site.external_id, site_external_ids)
    validator = BatchValidator()
    validator.check_unique("date", [f"{item.date} at {item.site_external_id}" for item in items])
    for index, site_external_id in enumerate(site_external_ids):
        validator.check_reference(index, "siteExternalId", site_external_id, site_ids)
    validator.raise_errors()

    rows = [
        item.model_dump(exclude={"site_external_id"}) | {"site_id": site_ids[item.site_external_id]}
        for item in items
    ]
    return await upsert_records(session, DiaryEntry, rows, key_names=("site_id", "date"))
