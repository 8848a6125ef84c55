import pytest

from sitewarden.realtime.events import EventName, publish_events
from sitewarden.users.models import Role
from tests.support.devices import create_device
from tests.support.factories import create_site, create_user

for_each_user = pytest.mark.parametrize(
    ("relation", "is_reader"),
    [
        ("holder", True),
        ("recipient", True),
        ("storekeeper", True),
        ("site supervisor", True),
        ("other supervisor", False),
        ("site worker", False),
    ],
)


@pytest.fixture
async def user(relation, session, site, worker, recipient, storekeeper, supervisor):
    other_site = await create_site(session)
    return {
        "holder": worker,
        "recipient": recipient,
        "storekeeper": storekeeper,
        "site supervisor": supervisor,
        "other supervisor": await create_user(session, role=Role.SUPERVISOR, sites=[other_site]),
        "site worker": await create_user(session, sites=[site]),
    }[relation]


@for_each_user
@pytest.mark.parametrize("suffix", ["", "/events"])
async def test_device_is_visible_to_its_readers(
    client, create_headers, pending_handover, user, is_reader, suffix
):
    url = f"/devices/{pending_handover.device_id}{suffix}"

    response = await client.get(url, headers=await create_headers(user))

    assert response.status_code == (200 if is_reader else 404)


@for_each_user
async def test_request_is_listed_for_its_readers(
    client, create_headers, pending_handover, user, is_reader
):
    response = await client.get("/handovers", headers=await create_headers(user))

    assert len(response.json()["items"]) == int(is_reader)


@for_each_user
async def test_request_is_counted_for_its_readers(
    client, create_headers, pending_handover, user, is_reader
):
    response = await client.get("/handovers/pending-count", headers=await create_headers(user))

    assert response.json() == {"count": int(is_reader)}


@for_each_user
@pytest.mark.parametrize(
    ("event_name", "id_attribute"),
    [(EventName.DEVICE_UPDATED, "device_id"), (EventName.HANDOVER_UPDATED, "id")],
)
async def test_live_event_reaches_the_readers(
    session, connect_socket, pending_handover, user, is_reader, event_name, id_attribute
):
    socket = await connect_socket(user)

    await publish_events(session, event_name, [getattr(pending_handover, id_attribute)])
    await session.commit()

    assert len(await socket.collect_payloads(event_name)) == int(is_reader)


async def test_device_is_hidden_from_supervisor_without_equipment_feature(
    client, session, site, issued_device, supervisor_headers
):
    site.features = []
    await session.commit()

    response = await client.get(f"/devices/{issued_device.id}", headers=supervisor_headers)

    assert response.status_code == 404


async def test_issue_notifies_the_new_holder(session, worker, connect_socket, post_device_action):
    device = await create_device(session)
    socket = await connect_socket(worker)

    await post_device_action(device, "issue", userId=worker.id)

    [payload] = await socket.collect_payloads("device:updated")
    assert (payload["id"], payload["holderId"]) == (str(device.id), str(worker.id))


async def test_return_notifies_the_previous_holder(
    issued_device, worker, connect_socket, post_device_action
):
    socket = await connect_socket(worker)

    await post_device_action(issued_device, "return", condition="good")

    assert await socket.wait_for_event("user:updated") == {"id": str(worker.id)}


async def test_deletion_notifies_storekeepers(
    client, session, storekeeper, storekeeper_headers, connect_socket
):
    device = await create_device(session)
    socket = await connect_socket(storekeeper)

    await client.delete(f"/devices/{device.id}", headers=storekeeper_headers)

    assert await socket.wait_for_event("device:deleted") == {"id": str(device.id)}
