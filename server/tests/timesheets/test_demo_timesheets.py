from datetime import datetime

import pytest

from dev.seed.organization import seed_organization
from dev.seed.timesheets import seed_timesheets
from tests.support.timesheets import list_entry_hours, request_timesheet


@pytest.fixture(params=["05-11 00:30", "05-11 08:00", "05-13 14:00", "05-17 23:00"])
async def demo_context(request, session, settings, time_machine):
    """The demo data as seeded at a Helsinki time of the week that starts on Monday 11 May."""
    time_machine.move_to(datetime.fromisoformat(f"2026-{request.param}+03:00"))
    context = await seed_organization(session, settings)
    await seed_timesheets(session, context)
    await session.commit()
    return context


async def test_current_week_holds_the_overtime_example(client, demo_context, create_headers):
    headers = await create_headers(demo_context.users["wanda.rebar"])

    assert (10, 2) in list_entry_hours(await request_timesheet(client, headers))


async def test_main_site_has_people_clocked_in(client, demo_context, create_headers):
    headers = await create_headers(demo_context.users["dana.datum"])
    site = demo_context.sites["harbour-point"]

    response = await client.get(f"/sites/{site.id}/presence", headers=headers)

    assert response.json()["items"]
