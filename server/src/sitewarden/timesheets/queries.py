from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import cache
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import authorize_site
from sitewarden.access.table import (
    Caller,
    Permission,
    assert_permission,
    has_permission,
    list_role_permissions,
)
from sitewarden.database import RowValues, fetch_rows
from sitewarden.sites.models import Feature, Site, SiteAssignment
from sitewarden.timesheets.hours import HOURS, OVERTIME_HOURS
from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.timesheets.schemas import (
    DateTotals,
    TimesheetEntryResponse,
    TimesheetQuery,
    TimesheetResponse,
    UserTotals,
)
from sitewarden.users.models import User
from sitewarden.users.queries import build_user_summary, list_summary_columns
from sitewarden.users.schemas import UserSummary

IS_IN_DATE_RANGE = TimesheetEntry.date.between(bindparam("first_date"), bindparam("last_date"))

SELECT_ENTRIES = (
    select(
        TimesheetEntry.id,
        TimesheetEntry.user_id,
        TimesheetEntry.site_id,
        TimesheetEntry.date,
        TimesheetEntry.clock_in,
        TimesheetEntry.clock_out,
        TimesheetEntry.break_minutes,
        HOURS.label("hours"),
        OVERTIME_HOURS.label("overtime_hours"),
    )
    .where(IS_IN_DATE_RANGE)
    .order_by(TimesheetEntry.date.desc(), TimesheetEntry.clock_in.desc(), TimesheetEntry.id)
)
SELECT_ASSIGNED_SITE_IDS = select(SiteAssignment.site_id).where(
    SiteAssignment.user_id == bindparam("caller_id")
)
# Joined to SELECT_ENTRIES, these would make PostgreSQL scan every site or user.
SELECT_SITES = select(Site.id, Site.name, Site.timezone, Site.features).where(
    Site.id == any_(bindparam("site_ids", type_=ARRAY(Uuid)))
)
SELECT_USERS = (
    select(*list_summary_columns(User))
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .order_by(User.display_name, User.id)
)


class HourSums(TypedDict):
    total_hours: float
    overtime_hours: float


async def get_timesheet(
    session: AsyncSession, caller: Caller, query: TimesheetQuery
) -> TimesheetResponse:
    may_read_crew = Permission.READ_CREW_TIMESHEETS in list_role_permissions(caller.role)
    default_user_id = None if query.site_id and may_read_crew else caller.id
    user_id = query.user_id or default_user_id
    permission = (
        Permission.READ_OWN_TIMESHEET if user_id == caller.id else Permission.READ_CREW_TIMESHEETS
    )
    if query.site_id:
        await authorize_site(session, caller, query.site_id, permission)
    else:
        # This checks the role; entries of sites that lack the feature are omitted below.
        assert_permission(caller.role, permission, list(Feature))

    statement = _build_statement(permission, has_user=bool(user_id), has_site=bool(query.site_id))
    parameters = query.model_dump() | {"user_id": user_id, "caller_id": caller.id}
    rows = await fetch_rows(session, statement, parameters)
    site_ids = list({row["site_id"] for row in rows})
    sites = {
        site["id"]: site
        for site in await fetch_rows(session, SELECT_SITES, {"site_ids": site_ids})
        if has_permission(caller.role, permission, site["features"])
    }
    rows = [row for row in rows if row["site_id"] in sites]
    user_ids = list({row["user_id"] for row in rows})
    user_rows = await fetch_rows(session, SELECT_USERS, {"user_ids": user_ids})
    return _build_timesheet(rows, sites, {row["id"]: build_user_summary(row) for row in user_rows})


def sum_hours(rows: Sequence[RowValues]) -> HourSums:
    """Sums the `hours` and `overtime_hours` columns, which are NULL while in progress."""
    return {
        "total_hours": sum(row["hours"] or 0 for row in rows),
        "overtime_hours": sum(row["overtime_hours"] or 0 for row in rows),
    }


@cache
def _build_statement(permission: Permission, *, has_user: bool, has_site: bool) -> Executable:
    statement = SELECT_ENTRIES
    # A user's own hours stay readable after they leave a site; other people's do not.
    if permission == Permission.READ_CREW_TIMESHEETS:
        statement = statement.where(TimesheetEntry.site_id.in_(SELECT_ASSIGNED_SITE_IDS))
    if has_user:
        statement = statement.where(TimesheetEntry.user_id == bindparam("user_id"))
    if has_site:
        statement = statement.where(TimesheetEntry.site_id == bindparam("site_id"))
    return statement


def _build_timesheet(
    rows: Sequence[RowValues], sites: Mapping[UUID, RowValues], users: Mapping[UUID, UserSummary]
) -> TimesheetResponse:
    rows_by_user_id = defaultdict(list)
    rows_by_date = defaultdict(list)
    for row in rows:
        rows_by_user_id[row["user_id"]].append(row)
        rows_by_date[row["date"]].append(row)

    return TimesheetResponse(
        items=[
            TimesheetEntryResponse.from_row(
                row,
                user_display_name=users[row["user_id"]].display_name,
                site_name=sites[row["site_id"]]["name"],
                site_timezone=sites[row["site_id"]]["timezone"],
            )
            for row in rows
        ],
        totals_by_user=[
            UserTotals(user=user, **sum_hours(rows_by_user_id[user.id])) for user in users.values()
        ],
        totals_by_date=[
            DateTotals(date=date, **sum_hours(date_rows))
            for date, date_rows in rows_by_date.items()
        ],
        **sum_hours(rows),
    )
