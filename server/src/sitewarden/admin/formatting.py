"""Values for list cells. None of them is markup, so the templates escape them all."""

from datetime import date, datetime
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo


class Badge(NamedTuple):
    """A status. `icon` names a Tabler icon."""

    label: str
    tone: Literal["success", "info", "warning", "critical", "neutral"]
    icon: str


class CaptionedText(NamedTuple):
    text: str
    caption: str


def build_activity_badge(is_active: bool, inactive_label: str = "Inactive") -> Badge:
    if is_active:
        return Badge("Active", "success", "circle-check")
    return Badge(inactive_label, "neutral", "circle-minus")


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_local_time(time: datetime, timezone: str) -> CaptionedText:
    local_time = time.astimezone(ZoneInfo(timezone))
    return CaptionedText(format_date(local_time), f"{local_time:%H:%M %Z}")
