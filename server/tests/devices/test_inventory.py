import asyncio
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from sitewarden.devices.models import DeviceStatus
from tests.support.devices import create_device
from tests.support.responses import get_error


@pytest.fixture
def add_device(client, storekeeper_headers):
    return lambda asset_tag, **fields: client.post(
        "/devices",
        json={"assetTag": asset_tag, "type": "Power tool", "name": "Drill", **fields},
        headers=storekeeper_headers,
    )


@pytest.fixture
def edit_device(client, storekeeper_headers):
    return lambda device_id, **fields: client.patch(
        f"/devices/{device_id}", json=fields, headers=storekeeper_headers
    )


async def test_new_device_is_available_and_deletable(add_device):
    device = (await add_device("DR-01")).json()

    assert (device["status"], device["everIssued"]) == ("available", False)
    assert device["allowedActions"] == ["issue", "edit", "delete"]


async def test_asset_tag_is_unique_without_regard_to_case_or_padding(add_device):
    await add_device("DR-01")

    assert get_error(await add_device("dr-01 ")) == (409, "asset_tag_in_use")


async def test_asset_tag_keeps_leading_zeros(add_device):
    responses = [await add_device("012345"), await add_device("12345")]

    assert [response.json()["assetTag"] for response in responses] == ["012345", "12345"]


async def test_retired_device_keeps_its_tag(session, add_device):
    await create_device(session, asset_tag="DR-01", status=DeviceStatus.RETIRED)

    assert get_error(await add_device("DR-01")) == (409, "asset_tag_in_use")


async def test_concurrent_additions_of_one_tag_succeed_once(add_device):
    responses = await asyncio.gather(*(add_device("DR-01") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_longest_fields_fit_in_the_indexes(add_device):
    text = "".join(chr(0x20000 + index * 199) for index in range(200))

    assert (await add_device(text[:100], name=text, serial=text[100:])).status_code == 201


async def test_edit_keeps_omitted_fields(session, worker, edit_device):
    device = await create_device(session, serial="SN-1", holder=worker)

    body = (await edit_device(device.id, name="Core drill")).json()

    assert (body["name"], body["serial"], body["holderName"]) == (
        "Core drill",
        "SN-1",
        "Alex Mason",
    )


async def test_edit_returns_the_stored_device(
    issued_device, pending_handover, edit_device, fetch_device
):
    response = await edit_device(issued_device.id, assetTag="DR-02")

    assert response.json() == await fetch_device(issued_device)


async def test_empty_edit_changes_no_field(issued_device, edit_device):
    assert (await edit_device(issued_device.id)).json()["name"] == issued_device.name


async def test_edit_rejects_another_devices_tag(session, issued_device, edit_device):
    await create_device(session, asset_tag="DR-01")

    response = await edit_device(issued_device.id, assetTag="dr-01")

    assert get_error(response) == (409, "asset_tag_in_use")


@pytest.mark.parametrize("fields", [{"name": " "}, {"assetTag": None}, {"status": "available"}])
async def test_edit_rejects_invalid_fields(issued_device, edit_device, fields):
    assert (await edit_device(issued_device.id, **fields)).status_code == 422


async def test_edit_of_unknown_device_is_not_found(edit_device):
    assert (await edit_device(uuid4(), name="Drill")).status_code == 404


async def test_unused_device_is_deleted(client, session, storekeeper_headers, fetch_device):
    device = await create_device(session)

    await client.delete(f"/devices/{device.id}", headers=storekeeper_headers)

    assert (await fetch_device(device))["code"] == "not_found"


async def test_previously_issued_device_is_not_deleted(
    client, session, worker, storekeeper_headers
):
    device = await create_device(session, last_holder=worker)

    response = await client.delete(f"/devices/{device.id}", headers=storekeeper_headers)

    assert get_error(response) == (409, "device_not_deletable")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/devices"),
        ("GET", "/devices/counts"),
        ("PATCH", "/devices/{id}"),
        ("DELETE", "/devices/{id}"),
        ("POST", "/devices/{id}/issue"),
        ("POST", "/devices/{id}/return"),
        ("POST", "/devices/{id}/complete-repair"),
        ("POST", "/devices/{id}/retire"),
    ],
)
async def test_supervisor_cannot_manage_inventory(
    client, issued_device, supervisor_headers, method, path
):
    url = path.format(id=issued_device.id)

    response = await client.request(method, url, json={}, headers=supervisor_headers)

    assert get_error(response) == (403, "forbidden")


async def test_database_rejects_issued_device_without_holder(session):
    with pytest.raises(IntegrityError, match="holder_matches_status"):
        await create_device(session, status=DeviceStatus.ISSUED)


async def test_database_rejects_available_device_with_holder(session, worker):
    with pytest.raises(IntegrityError, match="holder_matches_status"):
        await create_device(session, holder=worker, status=DeviceStatus.AVAILABLE)
