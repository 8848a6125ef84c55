"""The hours rule, as SQL expressions over `TimesheetEntry`. Both are NULL while in progress."""

from sqlalchemy import ColumnElement, Float, func, select
from sqlalchemy.orm import aliased

from sitewarden.timesheets.models import TimesheetEntry

REGULAR_HOURS_PER_DAY = 8
# SQLAlchemy casts an integer divisor to NUMERIC, which PostgreSQL converts back for every row.
ROUNDING_MINUTES = 15.0
SECONDS_PER_MINUTE = 60.0


def _build_hours(entry: type[TimesheetEntry]) -> ColumnElement[float]:
    elapsed_seconds = func.date_part("epoch", entry.clock_out - entry.clock_in, type_=Float)
    worked_minutes = (
        func.floor(elapsed_seconds / SECONDS_PER_MINUTE, type_=Float) - entry.break_minutes
    )
    # A whole number of minutes is never halfway between two multiples of 15, so no tie occurs.
    step_count = func.round(worked_minutes / ROUNDING_MINUTES, type_=Float)
    return step_count * (ROUNDING_MINUTES / 60)


def _build_overtime_hours(hours: ColumnElement[float]) -> ColumnElement[float]:
    # The subquery reads the user's whole date, whichever sites the enclosing statement selects.
    earlier_entry = aliased(TimesheetEntry)
    earlier_hours = (
        select(func.coalesce(func.sum(_build_hours(earlier_entry)), 0))
        .where(
            earlier_entry.user_id == TimesheetEntry.user_id,
            earlier_entry.date == TimesheetEntry.date,
            earlier_entry.clock_in < TimesheetEntry.clock_in,
        )
        .scalar_subquery()
    )
    remaining_regular_hours = func.greatest(REGULAR_HOURS_PER_DAY - earlier_hours, 0)
    return hours - func.least(hours, remaining_regular_hours, type_=Float)


HOURS = _build_hours(TimesheetEntry)
OVERTIME_HOURS = _build_overtime_hours(HOURS)
