import pytest

from sitewarden.sites.models import Feature
from sitewarden.users.models import Role
from tests.support.factories import create_site, create_user, save_record
from tests.support.timesheets import create_entry, get_totals, request_timesheet


def list_values(response, field_name):
    return [item[field_name] for item in response.json()["items"]]


async def test_range_is_inclusive_and_newest_first(client, session, site, worker, worker_headers):
    for day in (10, 11, 17, 18):
        await create_entry(session, worker, site, f"2026-05-{day} 07:00", None)

    response = await request_timesheet(client, worker_headers)

    assert list_values(response, "date") == ["2026-05-17", "2026-05-11"]


@pytest.mark.parametrize(
    ("last_date", "expected_status"),
    [("2026-05-10", 422), ("2026-05-11", 200), ("2026-08-11", 200), ("2026-08-12", 422)],
)
async def test_range_spans_1_to_93_days(client, worker_headers, last_date, expected_status):
    response = await request_timesheet(client, worker_headers, to=last_date)

    assert response.status_code == expected_status


async def test_supervisor_without_filters_gets_own_entries(
    client, session, site, worker, supervisor, supervisor_headers
):
    await create_entry(session, worker, site)
    await create_entry(session, supervisor, site)

    response = await request_timesheet(client, supervisor_headers)

    assert list_values(response, "userId") == [str(supervisor.id)]


async def test_site_filter_shows_a_worker_no_colleagues(
    client, session, site, supervisor, worker_headers
):
    await create_entry(session, supervisor, site)

    response = await request_timesheet(client, worker_headers, siteId=site.id)

    assert response.json()["items"] == []


async def test_crew_totals_keep_namesakes_apart(client, session, site, worker, supervisor_headers):
    namesake = await create_user(session, display_name=worker.display_name, sites=[site])
    await create_entry(session, worker, site, "2026-05-11 07:00", "2026-05-11 16:00")
    await create_entry(session, namesake, site, "2026-05-12 07:00", "2026-05-12 11:00")
    await create_entry(session, worker, site, "2026-05-13 07:00", "2026-05-13 15:00")

    response = await request_timesheet(client, supervisor_headers, siteId=site.id)

    totals = {row["user"]["id"]: get_totals(row) for row in response.json()["totalsByUser"]}
    assert totals == {str(worker.id): (17, 1), str(namesake.id): (4, 0)}


@pytest.mark.parametrize("role", [Role.WORKER, Role.STOREKEEPER])
@pytest.mark.parametrize("has_site_filter", [False, True])
async def test_only_supervisors_read_another_user(
    client, session, site, worker, create_headers, role, has_site_filter
):
    headers = await create_headers(await create_user(session, role=role, sites=[site]))
    site_filter = {"siteId": site.id} if has_site_filter else {}

    response = await request_timesheet(client, headers, userId=worker.id, **site_filter)

    assert response.status_code == 403


async def test_supervisor_reads_a_user_at_assigned_sites_only(
    client, session, site, worker, supervisor_headers
):
    await create_entry(session, worker, site)
    await create_entry(session, worker, await create_site(session), "2026-05-12 07:00", None)

    response = await request_timesheet(client, supervisor_headers, userId=worker.id)

    assert list_values(response, "siteId") == [str(site.id)]


async def test_own_entries_of_a_former_site_stay_listed(client, session, worker, worker_headers):
    await create_entry(session, worker, await create_site(session, name="Former site"))

    response = await request_timesheet(client, worker_headers)

    assert list_values(response, "siteName") == ["Former site"]


async def test_unassigned_site_is_not_found(client, session, supervisor_headers):
    other_site = await create_site(session)

    response = await request_timesheet(client, supervisor_headers, siteId=other_site.id)

    assert response.status_code == 404


@pytest.fixture
async def site_without_timesheets(session, site):
    site.features = [Feature.STATS]
    return await save_record(session, site)


async def test_site_without_the_feature_is_forbidden(
    client, site_without_timesheets, worker_headers
):
    response = await request_timesheet(client, worker_headers, siteId=site_without_timesheets.id)

    assert response.status_code == 403


async def test_entries_of_a_site_without_the_feature_are_omitted(
    client, session, site_without_timesheets, worker, worker_headers
):
    await create_entry(session, worker, site_without_timesheets)

    response = await request_timesheet(client, worker_headers)

    assert response.json()["items"] == []
