"""Parses dates and times as spreadsheets spell them. Raises ValueError instead of guessing."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from functools import lru_cache
from zoneinfo import ZoneInfo

from sitewarden.clock import list_utc_times


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()


# Date formats apply after every run of punctuation has become one space.
UNAMBIGUOUS_DATE_FORMATS = ["%Y %m %d"] + [
    f"{weekday}{day_and_month} {year}"
    for weekday in ("", "%a ", "%A ")
    for day_and_month in ("%d %b", "%d %B", "%b %d", "%B %d")
    for year in ("%Y", "%y")
]
NUMERIC_DATE_FORMATS = {
    DateOrder.DMY: ["%d %m %Y", "%d %m %y"],
    DateOrder.MDY: ["%m %d %Y", "%m %d %y"],
    # Any part could be a two-digit year, so those dates always need an order.
    None: ["%d %m %Y", "%m %d %Y"],
}
# Time formats apply after spaces are removed.
TIME_FORMATS = [
    f"{clock}{offset}"
    for clock in ("%H:%M", "%H:%M:%S", "%H:%M:%S.%f", "%H.%M", "%H.%M.%S", "%I:%M%p", "%I:%M:%S%p")
    for offset in ("", "%z")
]
DATE_AND_TIME_PATTERN = re.compile(r"(?P<date>.*\d)[T\s,]+(?P<time>\d{1,2}[:.]\d\d.*)")


@lru_cache(maxsize=10_000)
def parse_date(text: str, date_order: DateOrder | None) -> date:
    with suppress(ValueError):
        return date.fromisoformat(text)

    words = re.sub(r"(?<=\d)(st|nd|rd|th)\W+|\W+", " ", text).strip()
    formats = UNAMBIGUOUS_DATE_FORMATS + NUMERIC_DATE_FORMATS[date_order]
    candidates = {value.date() for value in _parse_with_formats(words, formats)}
    if len(candidates) == 1:
        return candidates.pop()
    if not re.fullmatch(r"\d\d? \d\d? \d+", words):
        raise ValueError(f"'{text}' is not a date such as 2026-04-03")
    if date_order:
        raise ValueError(f"'{text}' is not a date in --date-order {date_order}")
    raise ValueError(f"'{text}' is ambiguous; pass --date-order dmy or --date-order mdy")


def parse_timestamp(cell: object, date_order: DateOrder | None, site_zone: ZoneInfo) -> datetime:
    """Returns the instant in UTC. A time without an offset is in `site_zone`."""
    value = _parse_date_and_time(cell, date_order)
    if value.tzinfo is None:
        value = value.replace(tzinfo=site_zone)
        if len(list_utc_times(value)) != 1:
            raise ValueError(
                f"'{cell}' is skipped or repeated by a clock change in {site_zone}; "
                f"add its offset, as in {value.isoformat(timespec='minutes')}"
            )
    return value.astimezone(UTC)


def _parse_date_and_time(cell: object, date_order: DateOrder | None) -> datetime:
    if isinstance(cell, datetime):
        # A workbook stores fractions of a day, so 17:30 can arrive as 17:29:59.999.
        return (cell + timedelta(milliseconds=500)).replace(microsecond=0)
    if isinstance(cell, date):
        # The workbook reader returns midnight as a date.
        return datetime.combine(cell, time())

    match = DATE_AND_TIME_PATTERN.fullmatch(str(cell).strip())
    if match is None:
        raise ValueError(f"'{cell}' is not a date with a time, such as 2026-04-03 07:00")
    return datetime.combine(parse_date(match["date"], date_order), _parse_time(match["time"]))


@lru_cache(maxsize=100_000)
def _parse_time(text: str) -> time:
    compact_text = "".join(text.split()).replace("UTC", "Z")
    for value in _parse_with_formats(compact_text, TIME_FORMATS):
        return value.timetz()
    raise ValueError(f"'{text}' is not a time such as 07:00")


def _parse_with_formats(text: str, formats: Iterable[str]) -> Iterable[datetime]:
    for candidate_format in formats:
        with suppress(ValueError):
            yield datetime.strptime(text, candidate_format)
