from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission
from sitewarden.clock import get_current_time
from sitewarden.database import RowValues, fetch_rows, match_selected
from sitewarden.locations.models import LocationPing
from sitewarden.presence.schemas import PersonOnSite, PresenceResponse
from sitewarden.sites.models import SiteAssignment
from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.users.models import User
from sitewarden.users.queries import build_user_summary, list_summary_columns

MAX_CLOCK_IN_AGE = timedelta(hours=16)
MAX_POSITION_AGE = timedelta(minutes=30)

PRESENCE_TIMES = union_all(
    select(
        TimesheetEntry.user_id,
        TimesheetEntry.clock_in.label("clocked_in_at"),
        null().label("located_at"),
    ).where(
        TimesheetEntry.site_id == bindparam("site_id"),
        TimesheetEntry.clock_out.is_(None),
        TimesheetEntry.clock_in.between(bindparam("min_clock_in"), bindparam("now")),
    ),
    select(LocationPing.user_id, null(), LocationPing.at).where(
        LocationPing.site_id == bindparam("site_id"),
        LocationPing.at >= bindparam("min_position_time"),
    ),
).cte()
SELECT_PEOPLE = (
    select(
        *list_summary_columns(User),
        User.phone,
        func.max(PRESENCE_TIMES.c.clocked_in_at).label("clocked_in_at"),
        func.max(PRESENCE_TIMES.c.located_at).label("located_at"),
    )
    .join_from(User, PRESENCE_TIMES, PRESENCE_TIMES.c.user_id == User.id)
    # With the join alone, PostgreSQL would scan every user.
    .where(match_selected(User.id, select(PRESENCE_TIMES.c.user_id).correlate(None)))
    .group_by(User.id)
    .order_by(User.display_name, User.id)
)
SELECT_ASSIGNED_USER_IDS = select(User.id).where(
    User.active,
    match_selected(
        User.id,
        select(SiteAssignment.user_id).where(SiteAssignment.site_id == bindparam("site_id")),
    ),
)


async def get_presence(session: AsyncSession, caller: Caller, site_id: UUID) -> PresenceResponse:
    await authorize_site(session, caller, site_id, Permission.READ_PRESENCE)
    now = get_current_time()
    parameters = {
        "site_id": site_id,
        "now": now,
        "min_clock_in": now - MAX_CLOCK_IN_AGE,
        "min_position_time": now - MAX_POSITION_AGE,
    }
    rows = await fetch_rows(session, SELECT_PEOPLE, parameters)
    assigned_user_ids = set(await session.scalars(SELECT_ASSIGNED_USER_IDS, {"site_id": site_id}))
    return PresenceResponse(
        items=[_build_person(row) for row in rows],
        crew_count=len(assigned_user_ids | {row["id"] for row in rows}),
    )


def _build_person(row: RowValues) -> PersonOnSite:
    return PersonOnSite.from_row(row, **vars(build_user_summary(row)))
