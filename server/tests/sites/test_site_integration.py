import asyncio

import pytest
from sqlalchemy import select

from sitewarden.sites.models import Site
from sitewarden.sites.schemas import SiteItem
from sitewarden.sites.service import upsert_sites
from tests.support.locks import wait_for_blocked_transaction
from tests.support.timesheets import create_entry, request_timesheet

SITE_ITEM = {"externalId": "S-1", "name": "Quay", "lat": 60, "lng": 24, "timezone": "Europe/Oslo"}


@pytest.fixture
def put_sites(client, back_office_headers):
    async def put_site_items(*overrides):
        body = {"items": [SITE_ITEM | override for override in overrides]}
        return await client.put("/integration/sites", json=body, headers=back_office_headers)

    return put_site_items


async def test_upsert_returns_stable_ids_in_request_order(put_sites):
    created = await put_sites({"externalId": "A"}, {"externalId": "B"})

    updated = await put_sites({"externalId": "B"}, {"externalId": "A", "name": "Renamed"})

    assert updated.json()["items"] == created.json()["items"][::-1]


async def test_omitted_fields_keep_stored_values(session, put_sites):
    await put_sites({"features": ["diary"], "closed": True})

    await put_sites({"name": "Renamed"})

    site = await session.scalar(select(Site))
    assert (site.name, site.features, site.closed) == ("Renamed", ["diary"], True)


async def test_rejection_names_each_index_and_field(put_sites):
    response = await put_sites({}, {"lat": 91}, {"timezone": "Mars/Base"}, {"colsed": True})

    locations = [(error["index"], error["field"]) for error in response.json()["errors"]]
    assert response.status_code == 422
    assert locations == [(1, "lat"), (2, "timezone"), (3, "colsed")]


async def test_duplicate_external_id_is_rejected(put_sites):
    response = await put_sites({}, {})

    assert response.json()["detail"] == "items[1].externalId: 'S-1' occurs more than once"


async def test_batch_over_5000_items_is_rejected(put_sites):
    response = await put_sites(*({"externalId": str(index)} for index in range(5001)))

    assert response.status_code == 422


async def test_concurrent_upserts_create_one_site(put_sites):
    responses = await asyncio.gather(*(put_sites({}) for _ in range(3)))

    assert len({response.json()["items"][0]["id"] for response in responses}) == 1


@pytest.mark.parametrize("timezone", ["localtime", "Factory"])
async def test_pseudo_time_zone_is_rejected(put_sites, timezone):
    assert (await put_sites({"timezone": timezone})).status_code == 422


async def test_entry_dates_follow_the_last_of_two_concurrent_time_zone_changes(
    client, session, site, worker, worker_headers, put_sites
):
    await create_entry(session, worker, site, "2026-05-12 01:00", "2026-05-12 09:00")
    item = SITE_ITEM | {"externalId": site.external_id}

    await upsert_sites(session, [SiteItem(**item | {"timezone": "America/New_York"})])
    request = asyncio.create_task(put_sites(item | {"timezone": "Europe/Helsinki"}))
    await wait_for_blocked_transaction(session)
    await session.commit()
    await request

    [entry] = (await request_timesheet(client, worker_headers)).json()["items"]
    assert entry["date"] == "2026-05-12"
