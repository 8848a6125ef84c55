import pytest

from tests.support.factories import create_site, create_user
from tests.support.timesheets import create_entry, get_totals, list_entry_hours, request_timesheet


@pytest.mark.parametrize(
    ("clock_out", "break_minutes", "expected"),
    [
        ("17:30", 30, (10, 2)),
        ("15:30", 30, (8, 0)),
        ("15:07", 0, (8, 0)),
        ("15:07:59", 0, (8, 0)),
        ("15:08", 0, (8.25, 0.25)),
        ("07:30", 30, (0, 0)),
    ],
)
async def test_hours_round_whole_minutes_to_a_quarter(
    client, session, site, worker, worker_headers, clock_out, break_minutes, expected
):
    times = ("2026-05-11 07:00", f"2026-05-11 {clock_out}")
    await create_entry(session, worker, site, *times, breakMinutes=break_minutes)

    response = await request_timesheet(client, worker_headers)

    assert list_entry_hours(response) == [expected]


async def test_night_shift_belongs_to_its_first_date(client, session, site, worker, worker_headers):
    await create_entry(session, worker, site, "2026-05-11 18:30", "2026-05-12 07:10")

    response = await request_timesheet(client, worker_headers)

    assert response.json()["totalsByDate"] == [
        {"date": "2026-05-11", "totalHours": 12.75, "overtimeHours": 4.75}
    ]


async def test_date_is_local_to_the_site(client, session, site, worker, worker_headers):
    await create_entry(session, worker, site, clockIn="2026-05-10T21:30:00Z")

    response = await request_timesheet(client, worker_headers)

    assert response.json()["items"][0]["date"] == "2026-05-11"


@pytest.mark.parametrize(
    ("first_date", "next_date", "expected"),
    [("2026-03-28", "2026-03-29", (6.5, 0)), ("2026-10-24", "2026-10-25", (8.5, 0.5))],
)
async def test_hours_are_elapsed_time_across_a_dst_change(
    client, session, create_headers, first_date, next_date, expected
):
    site = await create_site(session, timezone="Europe/Berlin")
    user = await create_user(session, sites=[site])
    times = (f"{first_date} 22:00", f"{next_date} 06:00")
    await create_entry(session, user, site, *times, breakMinutes=30)

    date_range = {"from": first_date, "to": first_date}
    response = await request_timesheet(client, await create_headers(user), **date_range)

    assert list_entry_hours(response) == [expected]


async def test_site_filter_keeps_overtime_earned_across_sites(
    client, session, site, worker, worker_headers
):
    other_site = await create_site(session)
    await create_entry(session, worker, site, "2026-05-11 13:00", "2026-05-11 18:00")
    await create_entry(session, worker, other_site, "2026-05-11 07:00", "2026-05-11 12:00")

    response = await request_timesheet(client, worker_headers, siteId=site.id)

    assert list_entry_hours(response) == [(5, 2)]


async def test_overtime_goes_to_entries_in_clock_in_order(
    client, session, site, worker, worker_headers
):
    for start, end in [("18:00", "20:00"), ("06:00", "12:00"), ("13:00", "16:00")]:
        await create_entry(session, worker, site, f"2026-05-11 {start}", f"2026-05-11 {end}")

    response = await request_timesheet(client, worker_headers)

    assert list_entry_hours(response) == [(6, 0), (3, 1), (2, 2)]


async def test_overtime_ignores_other_users_and_dates(
    client, session, site, worker, supervisor, supervisor_headers
):
    await create_entry(session, worker, site, "2026-05-11 07:00", "2026-05-11 15:00")
    await create_entry(session, worker, site, "2026-05-12 07:00", "2026-05-12 15:00")
    await create_entry(session, supervisor, site, "2026-05-12 08:00", "2026-05-12 16:00")

    response = await request_timesheet(client, supervisor_headers, siteId=site.id)

    assert get_totals(response.json()) == (24, 0)


async def test_total_is_the_sum_of_rounded_entries(client, session, site, worker, worker_headers):
    await create_entry(session, worker, site, "2026-05-11 07:00", "2026-05-11 08:08")
    await create_entry(session, worker, site, "2026-05-11 09:00", "2026-05-11 10:08")

    response = await request_timesheet(client, worker_headers)

    assert response.json()["totalHours"] == 2.5


async def test_entry_in_progress_adds_no_hours(client, session, site, worker, worker_headers):
    await create_entry(session, worker, site, "2026-05-11 06:00", "2026-05-11 15:00")
    await create_entry(session, worker, site, "2026-05-11 16:00", None)

    response = await request_timesheet(client, worker_headers)

    assert list_entry_hours(response) == [(9, 1), (None, None)]
    assert get_totals(response.json()) == (9, 1)
