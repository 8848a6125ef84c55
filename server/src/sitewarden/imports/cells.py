"""Converts a cell to the value that an integration field takes. Raises ValueError if it cannot."""

import re
from collections.abc import Callable
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sitewarden.imports.dates import DateOrder, parse_date, parse_timestamp
from sitewarden.imports.kinds import normalize_name

CHOICE_SYNONYMS = {"temperature": "temp", "statistics": "stats"}
DAMAGED_VALUE_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+|#(N/A|REF!|VALUE!|NAME\?|DIV/0!)")
POSSIBLE_THOUSANDS_PATTERN = re.compile(r"-?[1-9]\d{0,2}[.,]\d{3}")


class RowContext(NamedTuple):
    date_order: DateOrder | None
    site_zone: ZoneInfo


def convert_cell(field_name: str, cell: object, context: RowContext) -> object:
    match field_name:
        case "lat" | "lng":
            return _convert_decimal(cell)
        case "break_minutes" | "headcount" | "warning_threshold" | "critical_threshold":
            return _convert_quantity(cell)
        case "role" | "metric":
            return _convert_choice(cell)
        case "features":
            return _convert_list(cell, _convert_choice)
        case "site_external_ids":
            return _convert_list(cell, str.strip)
        case "date":
            return _convert_date(cell, context.date_order)
        case "clock_in" | "clock_out":
            return parse_timestamp(cell, context.date_order, context.site_zone)
        case _:
            return _convert_text(cell)


def format_cell(cell: object) -> str:
    """A workbook stores every number as a float; whole ones lose the fraction here."""
    return str(int(cell) if isinstance(cell, float) and cell.is_integer() else cell).strip()


def _convert_text(cell: object) -> str:
    text = format_cell(cell)
    if isinstance(cell, date) or DAMAGED_VALUE_PATTERN.fullmatch(text):
        raise ValueError(
            f"The spreadsheet turned this value into '{text}'; retype it in a text column"
        )
    return text


def _convert_decimal(cell: object) -> str:
    return format_cell(cell).replace(",", ".").replace("−", "-")


def _convert_quantity(cell: object) -> str:
    if isinstance(cell, str) and POSSIBLE_THOUSANDS_PATTERN.fullmatch(cell.strip()):
        raise ValueError(
            f"'{cell}' is ambiguous; write it without a thousands separator or with two decimals"
        )
    return _convert_decimal(cell)


def _convert_choice(cell: object) -> str:
    name = normalize_name(cell)
    return CHOICE_SYNONYMS.get(name, name)


def _convert_list(cell: object, convert_part: Callable[[str], str]) -> list[str]:
    return [convert_part(part) for part in re.split(r"[,;|\n]", format_cell(cell)) if part.strip()]


def _convert_date(cell: object, date_order: DateOrder | None) -> date:
    if isinstance(cell, datetime):
        return cell.date()
    # Database exports append midnight to a date.
    return parse_date(re.sub(r"[T ]0?0:00(:00)?$", "", format_cell(cell)), date_order)
