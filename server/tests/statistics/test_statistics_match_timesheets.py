from collections import Counter, defaultdict
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.timesheets.schemas import TimesheetItem
from sitewarden.timesheets.service import upsert_timesheets
from sitewarden.users.models import Role
from tests.support.factories import create_site, create_user
from tests.support.timesheets import build_entry_item, get_totals, request_timesheet

# The 7-day and 30-day periods contain the end of daylight saving time in Berlin.
NOW = datetime(2026, 10, 26, 21, tzinfo=UTC)
TIMEZONES = ["Europe/Berlin", "Pacific/Auckland"]
TRADES = ["Carpenter", "Carpenter", "Welder"]

SHIFTS = st.fixed_dictionaries(
    {
        "user_index": st.integers(0, len(TRADES) - 1),
        "site_index": st.integers(0, len(TIMEZONES) - 1),
        "duration": st.timedeltas(timedelta(hours=1), timedelta(hours=14)),
        "rest_hours": st.sampled_from([0, 1, 2, 12, 100, 500]),
        "break_minutes": st.integers(0, 60),
        "is_completed": st.sampled_from([True, True, True, False]),
    }
)


@pytest.fixture
async def company(session, create_headers):
    sites = [await create_site(session, timezone=timezone) for timezone in TIMEZONES]
    users = [await create_user(session, trade=trade) for trade in TRADES]
    supervisor = await create_user(session, role=Role.SUPERVISOR, sites=sites)
    return sites, users, await create_headers(supervisor)


async def replace_entries(session, shifts, sites, users):
    """Stores each user's shifts one before the other, backwards from `NOW`."""
    next_clock_ins = defaultdict(lambda: NOW)
    items = []
    for shift in shifts:
        user, site = users[shift["user_index"]], sites[shift["site_index"]]
        end_time = next_clock_ins[user.id] - timedelta(hours=shift["rest_hours"])
        clock_in = next_clock_ins[user.id] = end_time - shift["duration"]
        clock_out = end_time if shift["is_completed"] else None
        item = build_entry_item(
            user, site, clock_in, clock_out, breakMinutes=shift["break_minutes"]
        )
        items.append(TimesheetItem(**item))
    await session.execute(delete(TimesheetEntry))
    await upsert_timesheets(session, items)
    await session.commit()


@pytest.mark.time_machine(NOW)
@seed(1)
# replace_entries resets the only state that examples share through the fixtures.
@settings(deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    shifts=st.lists(SHIFTS, min_size=5, max_size=40), period=st.sampled_from(["today", "7d", "30d"])
)
async def test_statistics_equal_the_sum_of_timesheet_rows(client, session, company, shifts, period):
    sites, users, headers = company
    await replace_entries(session, shifts, sites, users)

    parameters = {"siteId": sites[0].id, "period": period}
    statistics = (await client.get("/stats", params=parameters, headers=headers)).json()
    date_range = {"from": statistics["firstDate"], "to": statistics["lastDate"]}
    timesheet = (await request_timesheet(client, headers, siteId=sites[0].id, **date_range)).json()

    rows = timesheet["items"]
    row_sums = tuple(sum(row[name] or 0 for row in rows) for name in ("hours", "overtimeHours"))
    user_ids = {row["userId"] for row in rows}
    headcounts = {row["trade"]: row["count"] for row in statistics["headcountByTrade"]}
    assert get_totals(statistics) == get_totals(timesheet) == row_sums
    assert headcounts == Counter(user.trade for user in users if str(user.id) in user_ids)
