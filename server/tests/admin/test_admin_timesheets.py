from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from sitewarden.timesheets.models import TimesheetEntry
from tests.support.admin import get_field_errors, submit_form
from tests.support.factories import create_site, create_user
from tests.support.timesheets import create_entry


@pytest.fixture
def entry_values(worker, site):
    """The site is in Europe/Helsinki, which is UTC+3 in May."""
    return {
        "external_id": "manual-1",
        "user_external_id": worker.external_id,
        "site_external_id": site.external_id,
        "clock_in": "2026-05-11T07:00",
        "clock_out": "2026-05-11T15:30",
        "break_minutes": "30",
    }


@pytest.fixture
async def entry_id(session, worker, site):
    await create_entry(session, worker, site, "2026-05-11 07:00", "2026-05-11 15:00")
    return await session.scalar(select(TimesheetEntry.id))


async def test_form_reads_times_in_site_zone(admin_browser, session, entry_values):
    await submit_form(admin_browser, "/timesheet-entry/create", entry_values)

    entry = await session.scalar(select(TimesheetEntry))
    assert entry.clock_in == datetime(2026, 5, 11, 4, 0, tzinfo=UTC)
    assert entry.clock_out == datetime(2026, 5, 11, 12, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [("/timesheet-entry/list", "07:00 EEST"), ("/timesheet-entry/edit/{}", '"2026-05-11T07:00"')],
)
async def test_page_shows_times_in_site_zone(admin_browser, entry_id, path, expected_text):
    response = await admin_browser.get(path.format(entry_id))

    assert expected_text in response.text


@pytest.mark.parametrize(
    ("field_name", "text", "expected_message"),
    [
        ("clock_in", "", "This field is required."),
        ("clock_in", "seven", "Must be a date and a time."),
        ("clock_in", "2026-03-29T03:30", "The clocks in Europe/Helsinki skip this time."),
        ("clock_out", "2026-05-11T06:00", "The clock-out is before the clock-in."),
        ("break_minutes", "600", "The break is longer than the shift."),
        ("site_external_id", "", "This field is required."),
    ],
)
async def test_form_marks_invalid_field(
    admin_browser, entry_values, field_name, text, expected_message
):
    values = entry_values | {field_name: text}

    response = await submit_form(admin_browser, "/timesheet-entry/create", values)

    assert get_field_errors(response) == {field_name: expected_message}


async def test_edit_keeps_unchanged_time_in_repeated_hour(
    admin_browser, session, worker, site, entry_values
):
    clock_in = datetime(2025, 10, 26, 1, 30, 45, tzinfo=UTC)
    await create_entry(session, worker, site, clock_in, None)
    entry_id = await session.scalar(select(TimesheetEntry.id))
    values = entry_values | {"clock_in": "2025-10-26T03:30", "clock_out": "2025-10-26T11:00"}

    await submit_form(admin_browser, f"/timesheet-entry/edit/{entry_id}", values)

    entry = await session.scalar(select(TimesheetEntry))
    assert (entry.clock_in, entry.clock_out) == (clock_in, datetime(2025, 10, 26, 9, tzinfo=UTC))


async def test_emptying_clock_out_reopens_entry(admin_browser, session, entry_id, entry_values):
    values = entry_values | {"clock_out": ""}

    await submit_form(admin_browser, f"/timesheet-entry/edit/{entry_id}", values)

    assert list(await session.scalars(select(TimesheetEntry.clock_out))) == [None]


@pytest.mark.parametrize(
    "parameters",
    [{"user": "robin"}, {"site": "south"}, {"date": "2026-05-12"}, {"search": "shift-2"}],
)
async def test_list_shows_only_matches(admin_browser, session, entry_id, parameters):
    user = await create_user(session, external_id="robin")
    site = await create_site(session, external_id="south")
    await create_entry(session, user, site, "2026-05-12 09:00", None, externalId="shift-2")

    response = await admin_browser.get("/timesheet-entry/list", params=parameters)

    assert "12 May 2026" in response.text
    assert "11 May 2026" not in response.text


async def test_delete_removes_entry(admin_browser, session, entry_id):
    await admin_browser.post(f"/timesheet-entry/{entry_id}/delete")

    assert await session.get(TimesheetEntry, entry_id) is None
