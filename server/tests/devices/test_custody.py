import asyncio

import pytest

from sitewarden.devices.models import DeviceStatus
from tests.support.devices import create_device
from tests.support.factories import create_user
from tests.support.responses import get_error


async def test_issue_assigns_an_unconfirmed_device(session, worker, post_device_action):
    device = await create_device(session)

    body = (await post_device_action(device, "issue", userId=worker.id)).json()

    assert (body["status"], body["holderId"], body["everIssued"]) == (
        "issued",
        str(worker.id),
        True,
    )
    assert (body["receivedFromName"], body["receiptConfirmedAt"]) == ("Stella Keeper", None)


async def test_issue_rejects_inactive_user(session, post_device_action):
    user = await create_user(session, active=False)

    response = await post_device_action(await create_device(session), "issue", userId=user.id)

    assert get_error(response) == (422, "invalid_recipient")


@pytest.mark.parametrize("status", [DeviceStatus.REPAIR, DeviceStatus.RETIRED])
async def test_issue_needs_an_available_device(session, worker, post_device_action, status):
    device = await create_device(session, status=status)

    response = await post_device_action(device, "issue", userId=worker.id)

    assert get_error(response) == (409, "device_not_available")


async def test_concurrent_issues_succeed_once(session, post_device_action, fetch_device_events):
    device = await create_device(session)
    users = [await create_user(session) for _ in range(4)]

    responses = await asyncio.gather(
        *(post_device_action(device, "issue", userId=user.id) for user in users)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(await fetch_device_events(device)) == 1


@pytest.mark.parametrize(
    ("condition", "expected_status"), [("good", "available"), ("damaged", "repair")]
)
async def test_return_sets_status_from_condition(
    issued_device, post_device_action, condition, expected_status
):
    body = (await post_device_action(issued_device, "return", condition=condition)).json()

    assert (body["status"], body["holderId"]) == (expected_status, None)


async def test_replayed_return_leaves_the_next_holder(
    issued_device, worker, recipient, post_device_action, fetch_device
):
    return_body = {"condition": "good", "expectedHolderId": worker.id}
    await post_device_action(issued_device, "return", **return_body)
    await post_device_action(issued_device, "issue", userId=recipient.id)

    response = await post_device_action(issued_device, "return", **return_body)

    assert get_error(response) == (409, "holder_changed")
    assert (await fetch_device(issued_device))["holderId"] == str(recipient.id)


async def test_issued_device_cannot_be_retired(issued_device, post_device_action):
    response = await post_device_action(issued_device, "retire")

    assert get_error(response) == (409, "device_not_retirable")


async def test_history_lists_every_change_newest_first(
    session, worker, post_device_action, fetch_device_events
):
    device = await create_device(session)
    await post_device_action(device, "issue", userId=worker.id)
    await post_device_action(device, "return", condition="damaged")
    await post_device_action(device, "complete-repair")
    await post_device_action(device, "retire")

    events = await fetch_device_events(device)

    assert [(event["kind"], event["fromUserName"], event["toUserName"]) for event in events] == [
        ("retire", None, None),
        ("repair", None, None),
        ("return", "Alex Mason", None),
        ("issue", None, "Alex Mason"),
    ]


async def test_holder_confirms_receipt(client, issued_device, worker_headers):
    url = f"/devices/{issued_device.id}/confirm-receipt"

    body = (await client.post(url, headers=worker_headers)).json()

    assert body["receiptConfirmedAt"] is not None
    assert body["allowedActions"] == ["request_handover"]


async def test_repeated_confirmation_keeps_the_first_time(client, issued_device, worker_headers):
    url = f"/devices/{issued_device.id}/confirm-receipt"
    first_response = await client.post(url, headers=worker_headers)

    second_response = await client.post(url, headers=worker_headers)

    assert second_response.json() == first_response.json()


async def test_only_the_holder_confirms_receipt(issued_device, post_device_action):
    response = await post_device_action(issued_device, "confirm-receipt")

    assert get_error(response) == (403, "forbidden")
