"""Turns the rows of a table into integration items."""

from collections.abc import Hashable, Mapping
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from sitewarden.imports.cells import RowContext, convert_cell, format_cell
from sitewarden.imports.dates import DateOrder
from sitewarden.imports.errors import CellError
from sitewarden.imports.kinds import Importer
from sitewarden.imports.tables import Table, is_blank
from sitewarden.schemas import RequestModel


class ItemParser:
    """Collects the problems of all rows in `errors`, so that one run reports every one."""

    def __init__(
        self,
        table: Table,
        importer: Importer,
        date_order: DateOrder | None,
        site_timezones: Mapping[str, str],
    ) -> None:
        self._table = table
        self._importer = importer
        self._date_order = date_order
        self._site_timezones = site_timezones
        self._row_numbers_by_key: dict[Hashable, int] = {}
        self.errors: list[CellError] = []

    def add_error(self, row_number: int, field_name: str, message: str) -> None:
        self.errors.append(CellError(row_number, self._table.get_header(field_name), message))

    def parse_row(self, row_number: int) -> RequestModel | None:
        """Returns None for a row with errors."""
        row = self._table.rows_by_number[row_number]
        if not all(map(is_blank, row[len(self._table.headers) :])):
            message = "More cells follow this last column; quote values that contain the delimiter"
            self.errors.append(CellError(row_number, self._table.headers[-1], message))
            return None

        cells = {
            name: row[index] if index < len(row) else ""
            for name, index in self._table.column_indexes.items()
        }
        item = self._build_item(row_number, cells)
        if item is None:
            return None
        first_number = self._row_numbers_by_key.setdefault(self._importer.get_key(item), row_number)
        if first_number != row_number:
            self.add_error(row_number, self._importer.key_field, f"Duplicate of row {first_number}")
            return None
        return item

    def _build_item(self, row_number: int, cells: Mapping[str, object]) -> RequestModel | None:
        values, messages = self._convert_cells(cells)
        item = None
        try:
            item = self._importer.item_type.model_validate(values, by_alias=False, by_name=True)
        except ValidationError as error:
            for detail in error.errors():
                name = str(detail["loc"][0])
                problem = f"{detail['msg']}, not '{format_cell(cells[name])[:60]}'"
                messages.setdefault(name, "The cell is empty" if is_blank(cells[name]) else problem)

        for name, message in messages.items():
            self.add_error(row_number, name, message)
        return None if messages else item

    def _convert_cells(
        self, cells: Mapping[str, object]
    ) -> tuple[dict[str, object], dict[str, str]]:
        """Returns the values and the error messages, each by field name."""
        # A row with an unknown site is rejected later, so its time zone does not matter.
        timezone = self._site_timezones.get(format_cell(cells.get("site_external_id", "")), "UTC")
        context = RowContext(self._date_order, ZoneInfo(timezone))
        values: dict[str, object] = {}
        messages: dict[str, str] = {}
        for name, cell in cells.items():
            if is_blank(cell):
                # An optional field is omitted instead, which keeps its stored value.
                if self._importer.item_type.model_fields[name].is_required():
                    values[name] = ""
                continue
            try:
                values[name] = convert_cell(name, cell, context)
            except (ValueError, OverflowError) as error:
                messages[name] = str(error)
        return values, messages
