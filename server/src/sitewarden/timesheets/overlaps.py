"""Finds completed entries of one user that overlap in time."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sitewarden.database import match_any
from sitewarden.timesheets.models import TimesheetEntry


def _select_overlapping_neighbor(*, is_successor: bool) -> ScalarSelect[str]:
    """Selects the external id of the user's next or previous entry, if that entry overlaps."""
    other = aliased(TimesheetEntry)
    other_key = (other.clock_out, other.clock_in, other.id)
    own_key = tuple_(TimesheetEntry.clock_out, TimesheetEntry.clock_in, TimesheetEntry.id)
    neighbor = (
        select(other.external_id, other.clock_in, other.clock_out)
        .where(other.user_id == TimesheetEntry.user_id, other.clock_out.is_not(None))
        .where(tuple_(*other_key) > own_key if is_successor else tuple_(*other_key) < own_key)
        .order_by(*(column.asc() if is_successor else column.desc() for column in other_key))
        .limit(1)
        .correlate(TimesheetEntry)
        .subquery()
    )
    return (
        select(neighbor.c.external_id)
        .where(
            neighbor.c.clock_in < TimesheetEntry.clock_out,
            neighbor.c.clock_out > TimesheetEntry.clock_in,
        )
        .scalar_subquery()
    )


# If any two sorted intervals overlap, then so do two adjacent ones. The check therefore costs two
# index lookups per entry, however long the user's history is.
SELECT_OVERLAPS = select(
    TimesheetEntry.external_id,
    func.coalesce(
        _select_overlapping_neighbor(is_successor=True),
        _select_overlapping_neighbor(is_successor=False),
    ),
).where(TimesheetEntry.clock_out.is_not(None))


async def find_overlaps(session: AsyncSession, entry_ids: Iterable[UUID]) -> dict[str, str]:
    """Maps the external id of each overlapping entry of `entry_ids` to that of the other entry."""
    rows = await session.execute(SELECT_OVERLAPS.where(match_any(TimesheetEntry.id, entry_ids)))
    return {external_id: other_id for external_id, other_id in rows if other_id}
