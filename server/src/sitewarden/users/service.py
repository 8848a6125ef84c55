from collections.abc import Container, Mapping, Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from sitewarden.batches import BatchValidator, UpsertResult, lock_batch_writes, upsert_records
from sitewarden.database import match_any
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.sites.models import Site
from sitewarden.users.models import User
from sitewarden.users.schemas import UserItem


async def upsert_users(session: AsyncSession, items: Sequence[UserItem]) -> UpsertResult:
    await lock_batch_writes(session, User)
    site_external_ids = [external_id for item in items for external_id in item.site_external_ids]
    statement = select(Site).where(match_any(Site.external_id, site_external_ids))
    sites = {site.external_id: site for site in await session.scalars(statement)}
    await _validate_items(session, items, sites)

    rows = [_build_row(item, sites) for item in items]
    result = await upsert_records(session, User, rows, load_options=[selectinload(User.sites)])
    await publish_events(session, EventName.USER_UPDATED, result.updated_ids)
    return result


async def _validate_items(
    session: AsyncSession, items: Sequence[UserItem], site_external_ids: Container[str]
) -> None:
    statement = select(User.email).where(
        match_any(User.email, [item.email for item in items]),
        ~match_any(User.external_id, [item.external_id for item in items]),
    )
    emails_in_use = set(await session.scalars(statement))

    validator = BatchValidator()
    validator.check_unique("externalId", [item.external_id for item in items])
    validator.check_unique("email", [item.email for item in items])
    for index, item in enumerate(items):
        if item.email in emails_in_use:
            validator.add_error(index, "email", f"'{item.email}' belongs to another user")
        for external_id in item.site_external_ids:
            validator.check_reference(index, "siteExternalIds", external_id, site_external_ids)
    validator.raise_errors()


def _build_row(item: UserItem, sites: Mapping[str, Site]) -> dict[str, Any]:
    row = item.model_dump(exclude_unset=True)
    if "site_external_ids" in row:
        row["sites"] = [sites[external_id] for external_id in set(row.pop("site_external_ids"))]
    return row
