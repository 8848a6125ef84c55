from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission, has_permission
from sitewarden.clock import get_current_time, get_local_date
from sitewarden.database import fetch_row, fetch_rows, match_any
from sitewarden.diary.models import DiaryEntry
from sitewarden.diary.schemas import DiaryDay, DiaryEntryResponse
from sitewarden.errors import NotFoundError
from sitewarden.sites.models import Site, SiteAssignment

# These limits bound the one request with which a phone prefetches diaries.
RECENT_DAY_COUNT = 7
MAX_RECENT_SITE_COUNT = 20
MAX_RECENT_BYTES = 500_000

SELECT_ENTRY = select(DiaryEntry.__table__).where(
    DiaryEntry.site_id == bindparam("site_id"), DiaryEntry.date == bindparam("date")
)
SELECT_ASSIGNED_SITES = (
    select(Site.id, Site.timezone, Site.features)
    .join(SiteAssignment)
    .where(SiteAssignment.user_id == bindparam("user_id"))
    .order_by(Site.closed, Site.name)
)


class DiaryEntryNotFoundError(NotFoundError):
    code = "diary_entry_not_found"


async def get_diary_entry(
    session: AsyncSession, caller: Caller, site_id: UUID, entry_date: date
) -> DiaryEntryResponse:
    await authorize_site(session, caller, site_id, Permission.READ_DIARY)
    row = await fetch_row(session, SELECT_ENTRY, {"site_id": site_id, "date": entry_date})
    if row is None:
        raise DiaryEntryNotFoundError(f"Site {site_id} has no diary entry for {entry_date}.")
    return DiaryEntryResponse.from_row(row)


async def list_recent_days(session: AsyncSession, caller: Caller) -> list[DiaryDay]:
    """Returns the recent days of the caller's diaries, newest first, up to the size limit."""
    day_keys = await _list_recent_day_keys(session, caller)
    statement = select(DiaryEntry.__table__).where(
        match_any(DiaryEntry.site_id, [site_id for site_id, _ in day_keys]),
        match_any(DiaryEntry.date, [entry_date for _, entry_date in day_keys]),
    )
    entries = {
        (row["site_id"], row["date"]): DiaryEntryResponse.from_row(row)
        for row in await fetch_rows(session, statement)
    }

    days: list[DiaryDay] = []
    byte_count = 0
    for site_id, entry_date in day_keys:
        day = DiaryDay(site_id=site_id, date=entry_date, entry=entries.get((site_id, entry_date)))
        byte_count += len(day.model_dump_json().encode())
        if byte_count > MAX_RECENT_BYTES:
            break
        days.append(day)
    return days


async def _list_recent_day_keys(session: AsyncSession, caller: Caller) -> list[tuple[UUID, date]]:
    current_dates = [
        (site.id, get_local_date(get_current_time(), site.timezone))
        for site in await session.execute(SELECT_ASSIGNED_SITES, {"user_id": caller.id})
        if has_permission(caller.role, Permission.READ_DIARY, site.features)
    ]
    return [
        (site_id, current_date - timedelta(days=age_days))
        for age_days in range(RECENT_DAY_COUNT)
        for site_id, current_date in current_dates[:MAX_RECENT_SITE_COUNT]
    ]
