from datetime import UTC, datetime, timedelta

import pytest

from sitewarden.locations.models import LocationPing
from tests.support.factories import create_site, create_user, save_record
from tests.support.timesheets import create_entry

NOW = datetime(2026, 5, 13, 12, tzinfo=UTC)

pytestmark = pytest.mark.time_machine(NOW)


@pytest.fixture
def fetch_presence(client, site, supervisor_headers):
    async def fetch_site_presence():
        return (await client.get(f"/sites/{site.id}/presence", headers=supervisor_headers)).json()

    return fetch_site_presence


async def create_ping(session, user, site, *, age_minutes):
    at = NOW - timedelta(minutes=age_minutes)
    ping = LocationPing(user_id=user.id, site_id=site.id, lat=site.lat, lng=site.lng, at=at)
    await save_record(session, ping)


@pytest.mark.parametrize(("age_hours", "expected_count"), [(-1, 0), (0, 1), (15.9, 1), (16.1, 0)])
async def test_clock_in_counts_for_16_hours(
    session, site, worker, fetch_presence, age_hours, expected_count
):
    await create_entry(session, worker, site, NOW - timedelta(hours=age_hours), None)

    assert len((await fetch_presence())["items"]) == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(29, 1), (31, 0)])
async def test_position_counts_for_30_minutes(
    session, site, worker, fetch_presence, age_minutes, expected_count
):
    await create_ping(session, worker, site, age_minutes=age_minutes)

    assert len((await fetch_presence())["items"]) == expected_count


async def test_user_who_clocked_out_is_absent(session, site, worker, fetch_presence):
    await create_entry(session, worker, site, NOW - timedelta(hours=4), NOW - timedelta(hours=1))

    assert (await fetch_presence())["items"] == []


async def test_user_at_another_site_is_absent(session, worker, fetch_presence):
    other_site = await create_site(session)
    await create_entry(session, worker, other_site, NOW, None)
    await create_ping(session, worker, other_site, age_minutes=1)

    assert (await fetch_presence())["items"] == []


async def test_person_is_listed_once_with_latest_times_and_no_coordinates(
    session, site, fetch_presence
):
    user = await create_user(session, phone="+358 40 123", sites=[site])
    await create_entry(session, user, site, NOW - timedelta(hours=4), None)
    await create_ping(session, user, site, age_minutes=5)
    await create_ping(session, user, site, age_minutes=10)

    assert (await fetch_presence())["items"] == [
        {
            "id": str(user.id),
            "displayName": user.display_name,
            "trade": user.trade,
            "photoUrl": None,
            "phone": "+358 40 123",
            "clockedInAt": "2026-05-13T08:00:00Z",
            "locatedAt": "2026-05-13T11:55:00Z",
        }
    ]


async def test_crew_count_includes_unassigned_person_on_site(session, site, fetch_presence):
    await create_entry(session, await create_user(session), site, NOW, None)

    assert (await fetch_presence())["crewCount"] == 2


async def test_crew_count_excludes_inactive_user(session, site, fetch_presence):
    await create_user(session, sites=[site], active=False)

    assert (await fetch_presence())["crewCount"] == 1


async def test_worker_is_forbidden(client, site, worker_headers):
    response = await client.get(f"/sites/{site.id}/presence", headers=worker_headers)

    assert response.status_code == 403


async def test_unassigned_site_is_not_found(client, session, supervisor_headers):
    other_site = await create_site(session)

    response = await client.get(f"/sites/{other_site.id}/presence", headers=supervisor_headers)

    assert response.status_code == 404
