from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import BatchValidator, UpsertResult, lock_batch_writes, resolve_external_ids
from sitewarden.clock import get_local_date
from sitewarden.database import match_any
from sitewarden.errors import NotFoundError
from sitewarden.sites.models import Site
from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.timesheets.overlaps import find_overlaps
from sitewarden.timesheets.rows import EntryRow, load_rows, write_rows
from sitewarden.timesheets.schemas import TimesheetItem
from sitewarden.users.models import User


async def upsert_timesheets(session: AsyncSession, items: Sequence[TimesheetItem]) -> UpsertResult:
    # The lock also keeps two concurrent batches from each passing the overlap check.
    await lock_batch_writes(session, TimesheetEntry)
    external_ids = [item.external_id for item in items]
    is_in_batch = match_any(TimesheetEntry.external_id, external_ids)
    stored_rows = {row.external_id: row for row in await load_rows(session, is_in_batch)}

    validator = BatchValidator()
    validator.check_unique("externalId", external_ids)
    rows = await _build_valid_rows(session, items, stored_rows, validator)
    changed_rows = [row for row in rows if row != stored_rows.get(row.external_id)]

    # Overlaps are checked on the written state; an error rolls the savepoint back.
    async with session.begin_nested():
        await write_rows(session, changed_rows)
        overlaps = await find_overlaps(session, [row.id for row in changed_rows])
        for index, external_id in enumerate(external_ids):
            if external_id in overlaps:
                message = f"The entry overlaps entry '{overlaps[external_id]}' of the same user"
                validator.add_error(index, "clockIn", message)
        validator.raise_errors()

    return UpsertResult(
        ids=[row.id for row in rows],
        created_ids=[row.id for row in changed_rows if row.external_id not in stored_rows],
        updated_ids=[row.id for row in changed_rows if row.external_id in stored_rows],
    )


async def delete_timesheet_entry(session: AsyncSession, external_id: str) -> None:
    await lock_batch_writes(session, TimesheetEntry)
    statement = delete(TimesheetEntry).where(TimesheetEntry.external_id == external_id)
    if await session.scalar(statement.returning(TimesheetEntry.id)) is None:
        raise NotFoundError(f"Timesheet entry '{external_id}' does not exist.")


async def update_entry_dates(session: AsyncSession, site_id: UUID, timezone: str) -> None:
    """Recomputes the date of the site's entries after its time zone changed to `timezone`."""
    await lock_batch_writes(session, TimesheetEntry)
    rows = await load_rows(session, TimesheetEntry.site_id == site_id)
    await write_rows(
        session, [row._replace(date=get_local_date(row.clock_in, timezone)) for row in rows]
    )


async def _build_valid_rows(
    session: AsyncSession,
    items: Sequence[TimesheetItem],
    stored_rows: Mapping[str, EntryRow],
    validator: BatchValidator,
) -> list[EntryRow]:
    """Returns one row per external id, in order. Invalid items go to `validator` instead."""
    user_ids = await resolve_external_ids(
        session, User.external_id, [item.user_external_id for item in items]
    )
    is_referenced = match_any(Site.external_id, [item.site_external_id for item in items])
    sites = {
        site.external_id: site for site in await session.scalars(select(Site).where(is_referenced))
    }

    rows: dict[str, EntryRow] = {}
    for index, item in enumerate(items):
        stored_row = stored_rows.get(item.external_id)
        clock_in, clock_out = _get_clock_times(item, stored_row)
        validator.check_reference(index, "userExternalId", item.user_external_id, user_ids)
        validator.check_reference(index, "siteExternalId", item.site_external_id, sites)
        if clock_out and clock_out < clock_in:
            validator.add_error(index, "clockOut", "The clock-out is before the clock-in")
        elif clock_out and clock_out - clock_in < timedelta(minutes=item.break_minutes):
            validator.add_error(index, "breakMinutes", "The break is longer than the shift")
        elif item.user_external_id in user_ids and item.site_external_id in sites:
            site = sites[item.site_external_id]
            rows[item.external_id] = EntryRow(
                id=stored_row.id if stored_row else uuid4(),
                external_id=item.external_id,
                user_id=user_ids[item.user_external_id],
                site_id=site.id,
                date=get_local_date(clock_in, site.timezone),
                clock_in=clock_in,
                clock_out=clock_out,
                break_minutes=item.break_minutes,
            )
    return list(rows.values())


def _get_clock_times(
    item: TimesheetItem, stored_row: EntryRow | None
) -> tuple[datetime, datetime | None]:
    """Returns clock-in and clock-out in UTC, where subtraction is correct across DST changes."""
    clock_out = item.clock_out
    if stored_row and "clock_out" not in item.model_fields_set:
        clock_out = stored_row.clock_out
    return item.clock_in.astimezone(UTC), clock_out.astimezone(UTC) if clock_out else None
