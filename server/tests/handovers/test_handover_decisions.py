import asyncio

import pytest

from sitewarden.users.models import Role
from tests.support.devices import create_device, create_handover
from tests.support.factories import create_site, create_user
from tests.support.responses import get_error, list_field


@pytest.fixture
def post_decision(client, pending_handover):
    return lambda action, headers, handover=pending_handover: client.post(
        f"/handovers/{handover.id}/{action}", headers=headers
    )


async def test_approval_moves_the_device(
    post_decision, supervisor_headers, issued_device, fetch_device
):
    await post_decision("approve", supervisor_headers)

    device = await fetch_device(issued_device)
    assert (device["holderName"], device["receivedFromName"]) == ("Robin Taylor", "Alex Mason")


async def test_approval_logs_who_decided(
    post_decision, supervisor_headers, issued_device, fetch_device_events
):
    await post_decision("approve", supervisor_headers)

    [event] = await fetch_device_events(issued_device)
    assert (event["kind"], event["byUserName"]) == ("handover", "Sam Foreman")


async def test_concurrent_approvals_succeed_once(
    post_decision, supervisor_headers, issued_device, fetch_device_events
):
    responses = await asyncio.gather(
        *(post_decision("approve", supervisor_headers) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(await fetch_device_events(issued_device)) == 1


async def test_rejection_leaves_the_holder(
    post_decision, storekeeper_headers, issued_device, fetch_device
):
    response = await post_decision("reject", storekeeper_headers)

    assert response.json()["state"] == "rejected"
    assert (await fetch_device(issued_device))["holderName"] == "Alex Mason"


async def test_decision_notifies_the_requester(
    post_decision, storekeeper_headers, worker, connect_socket
):
    socket = await connect_socket(worker)

    await post_decision("approve", storekeeper_headers)

    assert (await socket.wait_for_event("handover:updated"))["state"] == "approved"


async def test_requester_cancels(post_decision, worker_headers):
    assert (await post_decision("cancel", worker_headers)).json()["state"] == "cancelled"


async def test_only_the_requester_cancels(post_decision, storekeeper_headers):
    assert get_error(await post_decision("cancel", storekeeper_headers)) == (403, "forbidden")


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_worker_cannot_decide(post_decision, worker_headers, action):
    assert get_error(await post_decision(action, worker_headers)) == (403, "forbidden")


async def test_supervisor_of_neither_person_cannot_decide(session, post_decision, create_headers):
    supervisor = await create_user(
        session, role=Role.SUPERVISOR, sites=[await create_site(session)]
    )

    assert (await post_decision("approve", await create_headers(supervisor))).status_code == 404


async def test_supervisor_of_the_recipient_decides(
    session, post_decision, worker, recipient, supervisor_headers
):
    handover = await create_handover(
        session, await create_device(session, holder=recipient), worker
    )

    assert (await post_decision("approve", supervisor_headers, handover)).status_code == 200


async def test_supervisor_decides_own_request(
    session, post_decision, supervisor, recipient, supervisor_headers
):
    device = await create_device(session, holder=supervisor)
    handover = await create_handover(session, device, recipient)

    assert (await post_decision("approve", supervisor_headers, handover)).status_code == 200


async def test_return_rejects_the_pending_request(
    client, issued_device, pending_handover, worker_headers, post_device_action
):
    await post_device_action(issued_device, "return", condition="good")

    assert list_field(await client.get("/handovers", headers=worker_headers), "state") == [
        "rejected"
    ]


async def test_approval_after_damaged_return_leaves_the_device_in_repair(
    post_decision, supervisor_headers, issued_device, post_device_action, fetch_device
):
    await post_device_action(issued_device, "return", condition="damaged")

    response = await post_decision("approve", supervisor_headers)

    assert get_error(response) == (409, "handover_not_pending")
    assert (await fetch_device(issued_device))["status"] == "repair"


async def test_approval_for_deactivated_recipient_conflicts(
    session, post_decision, recipient, supervisor_headers
):
    recipient.active = False
    await session.commit()

    response = await post_decision("approve", supervisor_headers)

    assert get_error(response) == (409, "recipient_inactive")
