from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time: datetime, timezone: str) -> date:
    """Returns the calendar date of `time` in `timezone`, an IANA time zone name."""
    return time.astimezone(ZoneInfo(timezone)).date()
