"""Reads a CSV or xlsx file and finds its header row."""

import csv
import io
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import chardet
from pydantic.alias_generators import to_camel
from python_calamine import CalamineError, CalamineWorkbook

from sitewarden.imports.errors import UnreadableFileError
from sitewarden.imports.kinds import Importer, normalize_name

MAX_FILE_BYTES = 50 * 1024 * 1024
HEADER_SEARCH_ROW_COUNT = 50
UNICODE_ENCODINGS = ("ascii", "utf-8", "utf-8-sig", "utf-16")
DETECTED_CODE_PAGES = ("cp1250", "cp1251", "cp1252")

CodePage = Literal["cp1250", "cp1251", "cp1252", "cp1253", "cp1254", "cp1255", "cp1256", "cp1257"]
Row = Sequence[object]


@dataclass(frozen=True)
class Table:
    source_description: str
    headers: list[str]
    column_indexes: dict[str, int]
    rows_by_number: dict[int, Row]

    def get_header(self, field_name: str) -> str:
        index = self.column_indexes.get(field_name)
        return to_camel(field_name) if index is None else self.headers[index]

    def list_unknown_headers(self) -> list[str]:
        return [
            header
            for index, header in enumerate(self.headers)
            if header and index not in self.column_indexes.values()
        ]


def is_blank(cell: object) -> bool:
    return isinstance(cell, str) and not cell.strip()


def read_table(path: Path, importer: Importer, code_page: CodePage | None) -> Table:
    """`code_page` applies to a CSV file that is neither UTF-8 nor UTF-16."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise UnreadableFileError(f"{path.name} is over 50 MB; split it.")
    if path.suffix.lower() == ".xlsx":
        source_description, rows = _read_workbook(path, importer)
    else:
        source_description, rows = _read_csv(path, importer, code_page)

    header_index = _find_header_index(rows, importer)
    headers = [str(cell).strip() for cell in rows[header_index]]
    numbered_rows = enumerate(rows[header_index + 1 :], start=header_index + 2)
    return Table(
        source_description=source_description,
        headers=headers,
        column_indexes=_map_columns(headers, importer),
        rows_by_number={
            number: row for number, row in numbered_rows if not all(map(is_blank, row))
        },
    )


def _read_csv(
    path: Path, importer: Importer, code_page: CodePage | None
) -> tuple[str, Sequence[Row]]:
    content = path.read_bytes()
    candidates = [*UNICODE_ENCODINGS, *([code_page] if code_page else DETECTED_CODE_PAGES)]
    encoding = chardet.detect(
        content, max_bytes=MAX_FILE_BYTES, include_encodings=candidates, compat_names=False
    )["encoding"]
    if encoding is None:
        raise UnreadableFileError(f"{path.name} is not text; save it as xlsx or CSV UTF-8.")
    # In a short file one code page is easily mistaken for another, which would corrupt names.
    if encoding not in (*UNICODE_ENCODINGS, code_page or "cp1252"):
        raise UnreadableFileError(
            f"{path.name} appears to use code page {encoding}. Pass --encoding {encoding} to "
            "confirm that, or --encoding cp1252 for Western European text."
        )
    lines = io.StringIO(content.decode(encoding), newline=None).readlines()
    if not lines:
        raise UnreadableFileError(f"{path.name} is empty.")

    # Titles, decimal commas and lists in other lines would mislead the sniffer.
    header_line = max(
        lines[:HEADER_SEARCH_ROW_COUNT],
        key=lambda line: sum(name in normalize_name(line) for name in importer.fields_by_header),
    )
    rows: list[Row] = []
    try:
        delimiter = csv.Sniffer().sniff(header_line, delimiters=",;\t|").delimiter
        rows.extend(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error as error:
        message = f"{path.name} is not valid CSV from row {len(rows) + 1}: {error}."
        raise UnreadableFileError(message) from error
    return f"CSV in {encoding}", rows


def _read_workbook(path: Path, importer: Importer) -> tuple[str, Sequence[Row]]:
    try:
        with CalamineWorkbook.from_path(path) as workbook:
            sheets = {
                name: workbook.get_sheet_by_name(name, load_merged_cells=False).to_python(
                    skip_empty_area=False
                )
                or [[]]
                for name in workbook.sheet_names
            }
    except CalamineError as error:
        raise UnreadableFileError(f"{path.name} is not a readable workbook: {error}") from error

    matching_names = [
        name
        for name, rows in sheets.items()
        if not _list_missing_fields(rows[_find_header_index(rows, importer)], importer)
    ]
    if len(matching_names) > 1:
        message = f"Several sheets have the required columns: {', '.join(matching_names)}."
        raise UnreadableFileError(f"{message} Save each as a file of its own.")
    name = next(iter(matching_names or sheets))
    return f"sheet '{name}'", sheets[name]


def _find_header_index(rows: Sequence[Row], importer: Importer) -> int:
    indexes = range(min(len(rows), HEADER_SEARCH_ROW_COUNT))
    return min(indexes, key=lambda index: len(_list_missing_fields(rows[index], importer)))


def _list_missing_fields(headers: Row, importer: Importer) -> list[str]:
    present_names = {importer.fields_by_header.get(normalize_name(header)) for header in headers}
    fields = importer.item_type.model_fields
    return [name for name in fields if fields[name].is_required() and name not in present_names]


def _map_columns(headers: Sequence[str], importer: Importer) -> dict[str, int]:
    if missing_names := _list_missing_fields(headers, importer):
        raise UnreadableFileError(
            f"Required columns are missing: {', '.join(map(to_camel, missing_names))}. "
            f"The header row has: {', '.join(filter(None, headers))}."
        )

    column_indexes: dict[str, int] = {}
    for index, header in enumerate(headers):
        name = importer.fields_by_header.get(normalize_name(header))
        if name in column_indexes:
            raise UnreadableFileError(
                f"Columns '{headers[column_indexes[name]]}' and '{header}' both mean "
                f"{to_camel(name)}; remove or rename one."
            )
        if name:
            column_indexes[name] = index
    return column_indexes
