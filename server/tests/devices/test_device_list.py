import pytest
from sqlalchemy import insert

from sitewarden.devices.models import Device, DeviceStatus
from sitewarden.search import MAX_INDEXED_ROW_COUNT, MAX_SCANNED_ROW_COUNT
from tests.support.devices import build_device, create_device
from tests.support.responses import collect_pages, list_field


@pytest.fixture
def list_asset_tags(client, storekeeper_headers):
    return lambda **params: collect_pages(
        client, "/devices", storekeeper_headers, "assetTag", **params
    )


async def test_devices_are_paged_in_tag_order(session, list_asset_tags):
    for asset_tag in ["C1", "A1", "b1"]:
        await create_device(session, asset_tag=asset_tag)

    assert await list_asset_tags(limit=2) == ["A1", "b1", "C1"]


@pytest.mark.parametrize("search", ["LASER", "ry las", "sw-01", "142", "7741", "ev", "y"])
async def test_search_matches_any_part_of_name_tag_or_serial(session, list_asset_tags, search):
    await create_device(session, name="Rotary laser level", asset_tag="SW-0142", serial="RL-77410")
    await create_device(session, asset_tag="X")

    assert await list_asset_tags(search=search) == ["SW-0142"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "dr_ll", "'", "abcabc"])
async def test_search_is_literal(session, list_asset_tags, search):
    await create_device(session, name="Drill abcab")

    assert await list_asset_tags(search=search) == []


@pytest.mark.parametrize(
    "match_slice",
    [
        pytest.param(slice(None, None, 2), id="frequent"),
        pytest.param(slice(None, None, 100), id="rare"),
        pytest.param(slice(MAX_SCANNED_ROW_COUNT - 100, None), id="one short of a scanned page"),
        pytest.param(slice(MAX_SCANNED_ROW_COUNT, None), id="after the scanned rows"),
    ],
)
async def test_search_pages_through_every_match(session, list_asset_tags, match_slice):
    asset_tags = [f"T{index:05}" for index in range(MAX_SCANNED_ROW_COUNT * 2)]
    expected_tags = asset_tags[match_slice]
    session.add_all(
        build_device(asset_tag=tag, name="Laser" if tag in expected_tags else "Drill")
        for tag in reversed(asset_tags)
    )
    await session.commit()

    assert await list_asset_tags(search="laser", limit=100) == expected_tags


async def test_search_finds_the_first_of_more_matches_than_the_index_limit(
    client, session, storekeeper_headers
):
    other_tags = [f"A{index}" for index in range(MAX_SCANNED_ROW_COUNT)]
    matching_tags = [f"T{index:05}" for index in range(MAX_INDEXED_ROW_COUNT + 1)]
    rows = [
        {"asset_tag": tag, "type": "Saw", "name": "Saw"}
        for tag in reversed(other_tags + matching_tags)
    ]
    await session.execute(insert(Device).returning(Device.id), rows)
    await session.commit()

    response = await client.get("/devices?search=t&limit=2", headers=storekeeper_headers)

    assert list_field(response, "assetTag") == matching_tags[:2]


async def test_search_combines_with_status(session, list_asset_tags):
    await create_device(session, asset_tag="A1")
    await create_device(session, asset_tag="A2", status=DeviceStatus.REPAIR)

    assert await list_asset_tags(search="drill", status="repair") == ["A2"]


async def test_asset_tag_filter_matches_the_whole_tag_in_any_case(session, list_asset_tags):
    await create_device(session, asset_tag="DR-1")
    await create_device(session, asset_tag="DR-10")

    assert await list_asset_tags(assetTag=" dr-1") == ["DR-1"]


async def test_worker_lists_only_own_devices(
    client, session, issued_device, recipient, worker_headers
):
    await create_device(session, holder=recipient)

    response = await client.get("/devices", headers=worker_headers)

    assert list_field(response, "id") == [str(issued_device.id)]


async def test_worker_cannot_list_another_holders_devices(
    client, session, recipient, worker_headers
):
    await create_device(session, holder=recipient)

    response = await client.get(f"/devices?holderId={recipient.id}", headers=worker_headers)

    assert response.json()["items"] == []


async def test_counts_include_changes_made_beside_an_open_transaction(
    client, session, issued_device, storekeeper_headers, post_device_action
):
    session.add(build_device())
    await session.flush()
    await post_device_action(issued_device, "return", condition="good")
    await session.commit()

    response = await client.get("/devices/counts", headers=storekeeper_headers)

    assert response.json() == {"available": 2, "issued": 0, "repair": 0, "retired": 0}


async def test_counts_omit_a_deleted_device(client, session, storekeeper_headers):
    device = await create_device(session)
    await client.delete(f"/devices/{device.id}", headers=storekeeper_headers)

    response = await client.get("/devices/counts", headers=storekeeper_headers)

    assert response.json()["available"] == 0
