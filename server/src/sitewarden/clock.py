from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time: datetime, timezone: str) -> date:
    """Returns the calendar date of `time` in `timezone`, an IANA time zone name."""
    return time.astimezone(ZoneInfo(timezone)).date()


def list_utc_times(local_time: datetime) -> list[datetime]:
    """Returns when clocks in its zone show `local_time`: never, once or twice, in order."""
    first, second = (local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
    # For a skipped time, zoneinfo returns the two folds in reverse order.
    return sorted({first, second}) if first <= second else []
