from datetime import UTC, datetime

import pytest

from sitewarden.diary.queries import MAX_RECENT_BYTES
from tests.support.factories import create_site

ENTRY_DATE = "2026-05-13"


@pytest.fixture(autouse=True)
def current_time(time_machine):
    """00:30 on ENTRY_DATE in Helsinki, which is still the previous date in UTC."""
    time_machine.move_to(datetime(2026, 5, 12, 21, 30, tzinfo=UTC))


@pytest.fixture
def put_entries(client, site, back_office_headers):
    async def put_diary_items(*overrides):
        defaults = {
            "siteExternalId": site.external_id,
            "date": ENTRY_DATE,
            "weather": "Cloudy",
            "headcount": 23,
            "workDone": "Poured level 6",
            "incidents": "",
        }
        body = {"items": [defaults | override for override in overrides]}
        return await client.put("/integration/diary", json=body, headers=back_office_headers)

    return put_diary_items


async def get_entry(client, site, headers):
    return await client.get(f"/sites/{site.id}/diary?date={ENTRY_DATE}", headers=headers)


async def test_second_upsert_of_a_date_replaces_the_entry(
    client, site, supervisor_headers, put_entries
):
    [created] = (await put_entries({})).json()["items"]

    await put_entries({"headcount": 25})

    entry = (await get_entry(client, site, supervisor_headers)).json()
    assert (entry["id"], entry["headcount"]) == (created["id"], 25)


async def test_date_repeated_within_batch_is_rejected(put_entries):
    [error] = (await put_entries({}, {})).json()["errors"]

    assert (error["index"], error["field"]) == (1, "date")


async def test_date_without_entry_is_not_found(client, site, supervisor_headers):
    response = await get_entry(client, site, supervisor_headers)

    assert (response.status_code, response.json()["code"]) == (404, "diary_entry_not_found")


async def test_worker_cannot_read_diary(client, site, worker_headers):
    assert (await get_entry(client, site, worker_headers)).status_code == 403


async def test_site_without_feature_has_no_diary(client, session, site, supervisor_headers):
    site.features = []
    await session.commit()

    assert (await get_entry(client, site, supervisor_headers)).status_code == 403


async def test_recent_days_are_seven_site_local_dates(client, supervisor_headers, put_entries):
    await put_entries({}, {"date": "2026-05-06"})

    days = (await client.get("/diary/recent", headers=supervisor_headers)).json()["items"]

    assert (days[0]["date"], days[-1]["date"]) == (ENTRY_DATE, "2026-05-07")
    assert [day["entry"] is not None for day in days] == [True] + [False] * 6


async def test_recent_days_are_empty_for_a_worker(client, worker_headers, put_entries):
    await put_entries({})

    assert (await client.get("/diary/recent", headers=worker_headers)).json() == {"items": []}


async def test_recent_days_stop_at_the_size_limit(
    client, session, supervisor, supervisor_headers, put_entries
):
    supervisor.sites = [await create_site(session) for _ in range(20)]
    await session.commit()
    await put_entries(
        *(
            {"siteExternalId": site.external_id, "workDone": "🚧" * 10_000}
            for site in supervisor.sites
        )
    )

    response = await client.get("/diary/recent", headers=supervisor_headers)

    assert MAX_RECENT_BYTES * 0.9 < len(response.content) < MAX_RECENT_BYTES
