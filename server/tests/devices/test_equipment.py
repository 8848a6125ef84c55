from sitewarden.devices.models import DeviceStatus
from tests.support.devices import create_device
from tests.support.factories import create_site
from tests.support.responses import list_field


async def test_equipment_follows_current_or_last_holder(
    client, session, site, worker, recipient, supervisor_headers
):
    await create_device(session, asset_tag="A", holder=worker)
    await create_device(session, asset_tag="B", last_holder=worker, status=DeviceStatus.REPAIR)
    await create_device(session, holder=recipient)
    await create_device(session)

    response = await client.get(f"/sites/{site.id}/equipment", headers=supervisor_headers)

    assert list_field(response, "assetTag") == ["A", "B"]
    assert response.json()["counts"] == {"available": 0, "issued": 1, "repair": 1, "retired": 0}


async def test_status_filter_leaves_the_counts_whole(
    client, site, issued_device, supervisor_headers
):
    url = f"/sites/{site.id}/equipment?status=repair"

    body = (await client.get(url, headers=supervisor_headers)).json()

    assert (body["items"], body["counts"]["issued"]) == ([], 1)


async def test_worker_cannot_read_equipment(client, site, worker_headers):
    response = await client.get(f"/sites/{site.id}/equipment", headers=worker_headers)

    assert response.status_code == 403


async def test_equipment_of_unassigned_site_is_not_found(client, session, supervisor_headers):
    site = await create_site(session)

    response = await client.get(f"/sites/{site.id}/equipment", headers=supervisor_headers)

    assert response.status_code == 404
