from collections import Counter
from datetime import timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission
from sitewarden.clock import get_current_time, get_local_date
from sitewarden.database import fetch_rows
from sitewarden.devices.queries import count_site_equipment
from sitewarden.statistics.schemas import (
    StatisticsPeriod,
    StatisticsQuery,
    StatisticsResponse,
    TradeHeadcount,
)
from sitewarden.timesheets.hours import HOURS, OVERTIME_HOURS
from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.timesheets.queries import IS_IN_DATE_RANGE, sum_hours
from sitewarden.users.models import User

PERIOD_DAY_COUNTS = {
    StatisticsPeriod.TODAY: 1,
    StatisticsPeriod.SEVEN_DAYS: 7,
    StatisticsPeriod.THIRTY_DAYS: 30,
}

USER_TOTALS = (
    select(
        TimesheetEntry.user_id,
        func.sum(HOURS).label("hours"),
        func.sum(OVERTIME_HOURS).label("overtime_hours"),
    )
    .where(TimesheetEntry.site_id == bindparam("site_id"), IS_IN_DATE_RANGE)
    .group_by(TimesheetEntry.user_id)
    .subquery()
)
# A lookup per user, because PostgreSQL would scan every user for a join.
TRADE = select(User.trade).where(User.id == USER_TOTALS.c.user_id).label("trade")
SELECT_USER_TOTALS = select(USER_TOTALS, TRADE).order_by(TRADE)


async def get_statistics(
    session: AsyncSession, caller: Caller, query: StatisticsQuery
) -> StatisticsResponse:
    site = await authorize_site(session, caller, query.site_id, Permission.READ_STATISTICS)
    last_date = get_local_date(get_current_time(), site.timezone)
    first_date = last_date - timedelta(days=PERIOD_DAY_COUNTS[query.period] - 1)
    parameters = {"site_id": site.id, "first_date": first_date, "last_date": last_date}
    rows = await fetch_rows(session, SELECT_USER_TOTALS, parameters)
    return StatisticsResponse(
        first_date=first_date,
        last_date=last_date,
        headcount_by_trade=[
            TradeHeadcount(trade=trade, count=count)
            for trade, count in Counter(row["trade"] for row in rows).most_common()
        ],
        equipment_by_status=await count_site_equipment(session, site.id),
        **sum_hours(rows),
    )
