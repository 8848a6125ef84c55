"""Reads and writes entries as tuples, since an import holds too many for ORM instances."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.timesheets.models import TimesheetEntry


class EntryRow(NamedTuple):
    id: UUID
    external_id: str
    user_id: UUID
    site_id: UUID
    date: date
    clock_in: datetime
    clock_out: datetime | None
    break_minutes: int


COLUMNS = [TimesheetEntry.__table__.c[name] for name in EntryRow._fields]


async def load_rows(session: AsyncSession, condition: ColumnElement[bool]) -> list[EntryRow]:
    return [EntryRow(*row) for row in await session.execute(select(*COLUMNS).where(condition))]


async def write_rows(session: AsyncSession, rows: Sequence[EntryRow]) -> None:
    """Inserts or overwrites `rows` in one statement that has one array parameter per column."""
    arrays = [
        literal([getattr(row, column.key) for row in rows], ARRAY(column.type))
        for column in COLUMNS
    ]
    statement = insert(TimesheetEntry).from_select(
        EntryRow._fields, select(*map(func.unnest, arrays))
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[TimesheetEntry.id], set_=dict(statement.excluded)
        )
    )
