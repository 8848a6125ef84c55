import pytest

from tests.support.devices import create_device
from tests.support.responses import list_field


@pytest.fixture
def put_devices(client, back_office_headers):
    return lambda *asset_tags: client.put(
        "/integration/devices",
        json={
            "items": [
                {"assetTag": tag, "type": "Compactor", "name": "Rüttler"} for tag in asset_tags
            ]
        },
        headers=back_office_headers,
    )


async def test_repeated_batch_returns_the_same_ids_in_request_order(put_devices):
    first_ids = list_field(await put_devices("007", "7"), "id")

    assert list_field(await put_devices("7", "007"), "id") == first_ids[::-1]


async def test_upsert_matches_tag_in_any_case(session, put_devices, fetch_device):
    device = await create_device(session, asset_tag="DR-01")

    await put_devices("dr-01 ")

    body = await fetch_device(device)
    assert (body["assetTag"], body["name"]) == ("DR-01", "Rüttler")


async def test_upsert_keeps_holder_and_omitted_serial(session, worker, put_devices, fetch_device):
    device = await create_device(session, serial="SN-1", holder=worker)

    await put_devices(device.asset_tag)

    body = await fetch_device(device)
    assert (body["serial"], body["holderId"]) == ("SN-1", str(worker.id))


async def test_duplicate_tag_rejects_the_batch(client, put_devices, storekeeper_headers):
    response = await put_devices("DR-01", "DR-02", "dr-01")

    [error] = response.json()["errors"]
    assert (response.status_code, error["index"], error["field"]) == (422, 2, "assetTag")
    assert (await client.get("/devices", headers=storekeeper_headers)).json()["items"] == []


async def test_empty_batch_succeeds(put_devices):
    assert (await put_devices()).json() == {"items": []}
