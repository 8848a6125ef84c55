from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from sitewarden.schemas import (
    CalendarDate,
    ExternalId,
    QueryModel,
    RequestModel,
    ResponseModel,
    RowModel,
    Timestamp,
)
from sitewarden.users.schemas import UserSummary

MAX_RANGE_DAYS = 93
MAX_BREAK_MINUTES = 24 * 60


class TimesheetItem(RequestModel):
    external_id: ExternalId
    user_external_id: ExternalId
    site_external_id: ExternalId
    clock_in: Timestamp
    clock_out: Timestamp | None = None
    break_minutes: Annotated[int, Field(ge=0, le=MAX_BREAK_MINUTES)]


class TimesheetQuery(QueryModel):
    user_id: UUID | None = None
    site_id: UUID | None = None
    first_date: Annotated[CalendarDate, Field(alias="from")]
    last_date: Annotated[CalendarDate, Field(alias="to")]

    @field_validator("last_date")
    @classmethod
    def validate_range(cls, last_date: date, info: ValidationInfo) -> date:
        first_date = info.data.get("first_date")
        if first_date and not 0 <= (last_date - first_date).days < MAX_RANGE_DAYS:
            raise PydanticCustomError(
                "date_range",
                "'from' and 'to' should span 1 to {max_days} days",
                {"max_days": MAX_RANGE_DAYS},
            )
        return last_date


@dataclass
class TimesheetEntryResponse(RowModel):
    id: UUID
    user_id: UUID
    user_display_name: str
    site_id: UUID
    site_name: str
    site_timezone: str
    date: date
    clock_in: datetime
    clock_out: datetime | None
    break_minutes: int
    hours: float | None
    overtime_hours: float | None


class HourTotals(ResponseModel):
    """Sums over completed entries. `totalHours` includes `overtimeHours`."""

    total_hours: float
    overtime_hours: float


class UserTotals(HourTotals):
    user: UserSummary


class DateTotals(HourTotals):
    date: date


class TimesheetResponse(HourTotals):
    items: list[TimesheetEntryResponse]
    totals_by_user: list[UserTotals]
    totals_by_date: list[DateTotals]
