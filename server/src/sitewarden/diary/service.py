from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import BatchValidator, UpsertResult, upsert_records
from sitewarden.diary.models import DiaryEntry
from sitewarden.diary.schemas import DiaryItem
from sitewarden.sites.models import Site


async def upsert_diary_entries(session: AsyncSession, items: Sequence[DiaryItem]) -> UpsertResult:
    validator = BatchValidator()
    validator.check_unique("date", [f"{item.date} at {item.site_external_id}" for item in items])
    site_ids = await validator.resolve_references(
        session, "siteExternalId", Site.external_id, [item.site_external_id for item in items]
    )
    validator.raise_errors()

    rows = [
        item.model_dump(exclude={"site_external_id"}) | {"site_id": site_ids[item.site_external_id]}
        for item in items
    ]
    return await upsert_records(session, DiaryEntry, rows, key_names=("site_id", "date"))
