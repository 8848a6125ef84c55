from datetime import timedelta

import pytest
from sqlalchemy import select

from sitewarden.locations.models import LocationPing
from sitewarden.locations.tasks import delete_expired_locations
from tests.support.factories import create_site, create_user

METERS_PER_LATITUDE_DEGREE = 111_195


def build_position(site, *, meters_north=0):
    return {"lat": site.lat + meters_north / METERS_PER_LATITUDE_DEGREE, "lng": site.lng}


async def list_ping_site_ids(session):
    return list(await session.scalars(select(LocationPing.site_id).order_by(LocationPing.at)))


@pytest.fixture
async def sharing_headers(session, site, create_headers):
    return await create_headers(await create_user(session, sites=[site], share_location=True))


async def test_position_is_rejected_while_sharing_is_off(client, session, site, worker_headers):
    response = await client.put("/me/location", json=build_position(site), headers=worker_headers)

    assert response.status_code == 409
    assert response.json()["code"] == "location_sharing_off"
    assert await list_ping_site_ids(session) == []


async def test_position_belongs_to_a_site_within_300_meters(client, session, site, sharing_headers):
    for distance in (299, 301):
        position = build_position(site, meters_north=distance)
        await client.put("/me/location", json=position, headers=sharing_headers)

    assert await list_ping_site_ids(session) == [site.id, None]


async def test_position_belongs_to_the_nearest_assigned_site(client, session, site, create_headers):
    position = build_position(site, meters_north=200)
    nearer_site = await create_site(session, **build_position(site, meters_north=250))
    await create_site(session, **position)
    user = await create_user(session, sites=[site, nearer_site], share_location=True)

    await client.put("/me/location", json=position, headers=await create_headers(user))

    assert await list_ping_site_ids(session) == [nearer_site.id]


@pytest.mark.parametrize("position", [{"lat": 91, "lng": 0}, {"lat": 0, "lng": -181}, {"lat": 0}])
async def test_invalid_position_is_rejected(client, sharing_headers, position):
    response = await client.put("/me/location", json=position, headers=sharing_headers)

    assert response.status_code == 422


async def test_positions_are_deleted_after_24_hours(
    client, session, session_factory, settings, site, sharing_headers, advance_time
):
    off_site_position = build_position(site, meters_north=1000)
    await client.put("/me/location", json=off_site_position, headers=sharing_headers)
    advance_time(timedelta(minutes=10))
    await client.put("/me/location", json=build_position(site), headers=sharing_headers)
    advance_time(timedelta(hours=23, minutes=55))

    await delete_expired_locations(session_factory, settings)

    assert await list_ping_site_ids(session) == [site.id]
