import asyncio

import pytest

from tests.support.factories import create_site
from tests.support.timesheets import build_entry_item, list_entry_hours, request_timesheet


@pytest.fixture
def put_entries(client, back_office_headers):
    return lambda *items: client.put(
        "/integration/timesheets", json={"items": items}, headers=back_office_headers
    )


@pytest.fixture
def build_shift(worker, site):
    def build_worker_shift(start, end, **overrides):
        times = (f"2026-05-11 {start}", end and f"2026-05-11 {end}")
        return build_entry_item(worker, site, *times, **overrides)

    return build_worker_shift


@pytest.fixture
def fetch_hours(client, worker_headers):
    async def fetch_worker_hours():
        return list_entry_hours(await request_timesheet(client, worker_headers))

    return fetch_worker_hours


def list_error_locations(response):
    assert response.status_code == 422
    return [(error["index"], error["field"]) for error in response.json()["errors"]]


def omit_clock_out(item):
    return {name: value for name, value in item.items() if name != "clockOut"}


async def test_upsert_returns_stable_ids_in_request_order(put_entries, build_shift):
    morning, afternoon = build_shift("07:00", "11:00"), build_shift("12:00", "16:00")
    created = await put_entries(morning, afternoon)

    updated = await put_entries(afternoon, morning | {"breakMinutes": 15})

    assert updated.json()["items"] == created.json()["items"][::-1]


async def test_empty_batch_is_accepted(put_entries):
    assert (await put_entries()).json() == {"items": []}


async def test_correction_updates_overtime_of_later_entry(put_entries, build_shift, fetch_hours):
    await put_entries(build_shift("07:00", "12:00", externalId="A"), build_shift("13:00", "18:00"))

    await put_entries(build_shift("08:00", "12:00", externalId="A"))

    assert await fetch_hours() == [(4, 0), (5, 1)]


async def test_deletion_updates_overtime_of_later_entry(
    client, back_office_headers, put_entries, build_shift, fetch_hours
):
    mistaken_entry = build_shift("07:00", "12:00", externalId="2026/17")
    await put_entries(mistaken_entry, build_shift("13:00", "18:00"))

    response = await client.delete("/integration/timesheets/2026/17", headers=back_office_headers)

    assert response.status_code == 204
    assert await fetch_hours() == [(5, 0)]


@pytest.mark.parametrize(("external_id", "expected_status"), [("missing", 404), ("a%00", 422)])
async def test_deletion_rejects_unknown_or_invalid_id(
    client, back_office_headers, external_id, expected_status
):
    path = f"/integration/timesheets/{external_id}"

    response = await client.delete(path, headers=back_office_headers)

    assert response.status_code == expected_status


async def test_omitted_clock_out_keeps_stored_value(put_entries, build_shift, fetch_hours):
    item = build_shift("07:00", "15:00")
    await put_entries(item)

    await put_entries(omit_clock_out(item) | {"breakMinutes": 30})

    assert await fetch_hours() == [(7.5, 0)]


async def test_null_clock_out_reopens_entry(put_entries, build_shift, fetch_hours):
    item = build_shift("07:00", "15:00")
    await put_entries(item)

    await put_entries(item | {"clockOut": None})

    assert await fetch_hours() == [(None, None)]


async def test_clock_in_is_checked_against_stored_clock_out(put_entries, build_shift):
    await put_entries(build_shift("07:00", "15:00", externalId="A"))

    response = await put_entries(omit_clock_out(build_shift("16:00", None, externalId="A")))

    assert list_error_locations(response) == [(0, "clockOut")]


async def test_rejection_names_each_item_and_stores_none(put_entries, build_shift, fetch_hours):
    response = await put_entries(
        build_shift("01:00", "02:00", externalId="A"),
        build_shift("02:00", "03:00", externalId="A"),
        build_shift("03:00", "04:00", userExternalId="missing"),
        build_shift("04:00", "05:00", siteExternalId="missing"),
        build_shift("06:00", "05:59"),
        build_shift("07:00", "08:00", breakMinutes=61),
        build_shift("09:00", "11:00"),
        build_shift("10:00", "12:00"),
    )

    assert list_error_locations(response) == [
        (1, "externalId"),
        (2, "userExternalId"),
        (3, "siteExternalId"),
        (4, "clockOut"),
        (5, "breakMinutes"),
        (6, "clockIn"),
        (7, "clockIn"),
    ]
    assert await fetch_hours() == []


@pytest.mark.parametrize(
    "times", ["06:00-07:01", "14:59-16:00", "08:00-09:00", "06:00-16:00", "07:00-15:00"]
)
async def test_overlap_with_entry_at_another_site_is_rejected(
    session, put_entries, build_shift, times
):
    other_site = await create_site(session)
    await put_entries(
        build_shift("07:00", "15:00", externalId="A", siteExternalId=other_site.external_id)
    )

    response = await put_entries(build_shift(*times.split("-")))

    expected_detail = "items[0].clockIn: The entry overlaps entry 'A' of the same user"
    assert response.json()["detail"] == expected_detail


async def test_adjacent_entries_do_not_overlap(put_entries, build_shift):
    response = await put_entries(build_shift("07:00", "12:00"), build_shift("12:00", "15:00"))

    assert response.status_code == 200


async def test_forgotten_clock_out_blocks_no_later_entry(put_entries, build_shift):
    response = await put_entries(build_shift("07:00", None), build_shift("12:00", "15:00"))

    assert response.status_code == 200


async def test_one_batch_moves_the_boundary_of_two_entries(put_entries, build_shift, fetch_hours):
    for boundary in ("11:00", "13:00"):
        await put_entries(
            build_shift("07:00", boundary, externalId="A"),
            build_shift(boundary, "15:00", externalId="B"),
        )

    assert await fetch_hours() == [(6, 0), (2, 0)]


async def test_concurrent_overlapping_entries_store_one(put_entries, build_shift):
    requests = [put_entries(build_shift("07:00", "15:00")) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_corrected_site_timezone_moves_entry_dates(
    client, site, worker_headers, back_office_headers, put_entries, build_shift
):
    await put_entries(build_shift("20:00", "23:00"))
    site_item = {"externalId": site.external_id, "name": site.name, "lat": 35, "lng": 139}

    body = {"items": [site_item | {"timezone": "Asia/Tokyo"}]}
    await client.put("/integration/sites", json=body, headers=back_office_headers)

    response = await request_timesheet(client, worker_headers)
    assert response.json()["items"][0]["date"] == "2026-05-12"
