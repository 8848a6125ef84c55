from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.commands import run_transaction
from sitewarden.imports.dates import DateOrder
from sitewarden.imports.kinds import IMPORTERS, ImportKind
from sitewarden.imports.service import ImportCounts, import_table
from sitewarden.imports.tables import CodePage, read_table


def import_file(
    kind: ImportKind,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Check and count only.")] = False,
    date_order: Annotated[
        DateOrder | None, typer.Option(help="How to read dates such as 03/04/26.")
    ] = None,
    encoding: Annotated[
        CodePage | None,
        typer.Option(help="The code page of a CSV file that is not UTF-8 or UTF-16."),
    ] = None,
) -> None:
    """Create or update records from a CSV or xlsx file: all rows or none."""

    async def run_import(session: AsyncSession) -> ImportCounts:
        table = read_table(file, IMPORTERS[kind], encoding)
        row_count = len(table.rows_by_number)
        typer.echo(f"Reading {table.source_description}", err=True)
        if unknown_headers := table.list_unknown_headers():
            typer.echo(f"Ignored columns: {', '.join(unknown_headers)}")

        def print_progress(processed_count: int) -> None:
            typer.echo(f"{processed_count:,} of {row_count:,} rows", err=True)

        counts = await import_table(
            session, table, IMPORTERS[kind], date_order=date_order, report_progress=print_progress
        )
        if dry_run:
            await session.rollback()
        return counts

    counts = run_transaction(run_import)
    summary = f"{counts.created} created, {counts.updated} updated, {counts.unchanged} unchanged"
    typer.echo(f"Dry run, nothing stored: {summary}" if dry_run else summary)
