from collections.abc import Callable
from typing import NamedTuple

from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import MAX_BATCH_SIZE
from sitewarden.errors import InvalidFieldsError
from sitewarden.imports.dates import DateOrder
from sitewarden.imports.errors import InvalidRowsError
from sitewarden.imports.items import ItemParser
from sitewarden.imports.kinds import Importer
from sitewarden.imports.tables import Table
from sitewarden.sites.models import Site


class ImportCounts(NamedTuple):
    created: int
    updated: int
    unchanged: int


async def import_table(
    session: AsyncSession,
    table: Table,
    importer: Importer,
    *,
    date_order: DateOrder | None,
    report_progress: Callable[[int], None],
) -> ImportCounts:
    """Applies the rows in batches. If any is invalid it raises, and the caller must roll back."""
    site_timezones = dict((await session.execute(select(Site.external_id, Site.timezone))).all())
    parser = ItemParser(table, importer, date_order, site_timezones)
    row_numbers = list(table.rows_by_number)
    created_count = updated_count = 0

    for start_index in range(0, len(row_numbers), MAX_BATCH_SIZE):
        batch_numbers = row_numbers[start_index : start_index + MAX_BATCH_SIZE]
        items = {number: item for number in batch_numbers if (item := parser.parse_row(number))}
        try:
            result = await importer.upsert_items(session, list(items.values()))
            created_count += len(result.created_ids)
            updated_count += len(result.updated_ids)
        except InvalidFieldsError as batch_error:
            item_numbers = list(items)
            for error in batch_error.errors:
                row_number = item_numbers[error.index or 0]
                parser.add_error(row_number, to_snake(error.field), error.message)
        report_progress(start_index + len(batch_numbers))

    if parser.errors:
        raise InvalidRowsError(parser.errors)
    unchanged_count = len(row_numbers) - created_count - updated_count
    return ImportCounts(created_count, updated_count, unchanged_count)
