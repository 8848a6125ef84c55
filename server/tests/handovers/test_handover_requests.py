import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from sitewarden.handovers.models import HandoverState
from tests.support.devices import create_device, create_handover
from tests.support.factories import create_user
from tests.support.responses import collect_pages, get_error, list_field


@pytest.fixture
def request_handover(client, issued_device, worker_headers):
    def post_request(recipient, *, reason="Shift change", headers=worker_headers):
        body = {"deviceId": str(issued_device.id), "toUserId": str(recipient.id), "reason": reason}
        return client.post("/handovers", json=body, headers=headers)

    return post_request


async def test_new_request_is_pending_and_cancellable(request_handover, recipient):
    body = (await request_handover(recipient)).json()

    assert (body["state"], body["allowedActions"]) == ("pending", ["cancel"])


async def test_new_request_notifies_the_recipient(request_handover, recipient, connect_socket):
    socket = await connect_socket(recipient)

    await request_handover(recipient)

    assert (await socket.wait_for_event("handover:updated"))["state"] == "pending"


async def test_device_names_its_pending_recipient(issued_device, pending_handover, fetch_device):
    assert (await fetch_device(issued_device))["pendingRecipientName"] == "Robin Taylor"


async def test_second_request_conflicts(request_handover, pending_handover, supervisor):
    assert get_error(await request_handover(supervisor)) == (409, "handover_pending")


async def test_concurrent_requests_succeed_once(request_handover, recipient):
    responses = await asyncio.gather(*(request_handover(recipient) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_database_rejects_second_pending_request(
    session, issued_device, pending_handover, supervisor
):
    with pytest.raises(IntegrityError, match="ix_handover_requests_pending"):
        await create_handover(session, issued_device, supervisor)


async def test_only_the_holder_requests(request_handover, recipient, storekeeper_headers):
    response = await request_handover(recipient, headers=storekeeper_headers)

    assert get_error(response) == (403, "forbidden")


async def test_holder_cannot_be_the_recipient(request_handover, worker):
    assert get_error(await request_handover(worker)) == (422, "invalid_recipient")


async def test_recipient_must_be_active(session, request_handover):
    response = await request_handover(await create_user(session, active=False))

    assert get_error(response) == (422, "invalid_recipient")


async def test_reason_is_required(request_handover, recipient):
    assert (await request_handover(recipient, reason="  ")).status_code == 422


@pytest.mark.parametrize(
    ("direction", "expected_name"), [("incoming", "Alex Mason"), ("outgoing", "Sam Foreman")]
)
async def test_direction_separates_own_requests(
    client,
    session,
    pending_handover,
    supervisor,
    worker,
    supervisor_headers,
    direction,
    expected_name,
):
    await create_handover(session, await create_device(session, holder=supervisor), worker)

    response = await client.get(f"/handovers?direction={direction}", headers=supervisor_headers)

    assert [user["displayName"] for user in list_field(response, "fromUser")] == [expected_name]


@pytest.mark.parametrize(
    ("query", "expected_states"),
    [("state=pending", ["pending"]), ("decided=true", ["cancelled", "rejected", "approved"])],
)
async def test_list_filters_by_state(
    client, session, issued_device, recipient, storekeeper_headers, query, expected_states
):
    for state in HandoverState:
        await create_handover(session, issued_device, recipient, state=state)

    response = await client.get(f"/handovers?{query}", headers=storekeeper_headers)

    assert list_field(response, "state") == expected_states


async def test_requests_within_a_crew_are_paged_once_each_newest_first(
    client, session, site, worker, supervisor_headers
):
    request_ids = []
    for _ in range(5):
        device = await create_device(session, holder=await create_user(session, sites=[site]))
        request_ids.insert(0, str((await create_handover(session, device, worker)).id))

    listed_ids = await collect_pages(client, "/handovers", supervisor_headers, "id", limit=2)

    assert listed_ids == request_ids
