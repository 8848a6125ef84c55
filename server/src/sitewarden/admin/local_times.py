"""Converts between instants and the text of a `datetime-local` input."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sitewarden.clock import list_utc_times


def format_input_time(time: datetime | None, timezone: str) -> str | None:
    return f"{time.astimezone(ZoneInfo(timezone)):%Y-%m-%dT%H:%M}" if time else None


def parse_input_time(text: str, timezone: str) -> datetime:
    """Returns the first occurrence of a repeated time. A ValueError holds text for the user."""
    try:
        times = list_utc_times(
            datetime.strptime(text, "%Y-%m-%dT%H:%M").replace(tzinfo=ZoneInfo(timezone))
        )
    except (ValueError, OverflowError) as error:
        raise ValueError("Must be a date and a time.") from error
    if not times:
        raise ValueError(f"The clocks in {timezone} skip this time.")
    return times[0]
