from datetime import UTC, datetime, timedelta

import pytest

from sitewarden.sites.models import Feature
from tests.support.devices import create_device
from tests.support.factories import create_site, create_user, save_record
from tests.support.timesheets import create_entry, get_totals

# 01:30 on 14 May at the site, while it is still 13 May in UTC.
NOW = datetime(2026, 5, 13, 22, 30, tzinfo=UTC)

pytestmark = pytest.mark.time_machine(NOW)


async def request_statistics(client, headers, site, period="7d"):
    return await client.get("/stats", params={"siteId": site.id, "period": period}, headers=headers)


@pytest.mark.parametrize(
    ("period", "expected"),
    [("today", ("2026-05-14", 1)), ("7d", ("2026-05-08", 3)), ("30d", ("2026-04-15", 5))],
)
async def test_period_is_site_local_days_including_today(
    client, session, site, worker, supervisor_headers, period, expected
):
    for age_days in (-1, 0, 1, 6, 7, 29, 30):
        clock_out = NOW - timedelta(days=age_days)
        await create_entry(session, worker, site, clock_out - timedelta(hours=1), clock_out)

    body = (await request_statistics(client, supervisor_headers, site, period)).json()

    assert (body["firstDate"], body["totalHours"]) == expected


async def test_headcount_counts_distinct_users_largest_trade_first(
    client, session, site, supervisor_headers
):
    for trade in ("Carpenter", "Welder", "Welder"):
        user = await create_user(session, trade=trade)
        await create_entry(session, user, site, "2026-05-11 07:00", "2026-05-11 15:00")
        await create_entry(session, user, site, "2026-05-12 07:00", "2026-05-12 15:00")

    response = await request_statistics(client, supervisor_headers, site)

    assert response.json()["headcountByTrade"] == [
        {"trade": "Welder", "count": 2},
        {"trade": "Carpenter", "count": 1},
    ]


async def test_entry_in_progress_adds_to_headcount_but_not_hours(
    client, session, site, worker, supervisor_headers
):
    await create_entry(session, worker, site, NOW, None)

    body = (await request_statistics(client, supervisor_headers, site)).json()

    assert body["headcountByTrade"] == [{"trade": worker.trade, "count": 1}]
    assert get_totals(body) == (0, 0)


async def test_equipment_counts_devices_of_the_site_users(
    client, session, site, worker, supervisor_headers
):
    await create_device(session, holder=worker)
    await create_device(session, holder=await create_user(session))

    response = await request_statistics(client, supervisor_headers, site)

    expected_counts = {"available": 0, "issued": 1, "repair": 0, "retired": 0}
    assert response.json()["equipmentByStatus"] == expected_counts


async def test_worker_is_forbidden(client, site, worker_headers):
    assert (await request_statistics(client, worker_headers, site)).status_code == 403


async def test_site_without_the_feature_is_forbidden(client, session, site, supervisor_headers):
    site.features = [Feature.TIMESHEETS]
    await save_record(session, site)

    assert (await request_statistics(client, supervisor_headers, site)).status_code == 403


async def test_unassigned_site_is_not_found(client, session, supervisor_headers):
    other_site = await create_site(session)

    assert (await request_statistics(client, supervisor_headers, other_site)).status_code == 404
