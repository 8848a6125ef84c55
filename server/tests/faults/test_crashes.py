"""What must hold after either an API worker or PostgreSQL went down and came back."""

import asyncio
from contextlib import suppress

import httpx
import pytest
from sqlalchemy import func, select, text

from sitewarden.alerts.models import Alert
from sitewarden.media.models import MediaFile
from sitewarden.updates.models import Comment, Update
from tests.faults.workload import ALERT_BATCH_SIZE, Workload
from tests.support.locks import wait_for_blocked_transaction
from tests.support.media import list_stored_files
from tests.support.updates import create_update, post_update

UNAVAILABLE_ERROR = (503, "service_unavailable")


@pytest.fixture(params=["worker kill", "database restart", "database crash"])
def fault(request):
    return request.param


@pytest.fixture
def inject_fault(fault, api, postgres):
    return {
        "worker kill": api.kill_workers,
        "database restart": postgres.restart,
        "database crash": lambda: postgres.restart("immediate"),
    }[fault]


@pytest.fixture
async def workload(client, session, site, worker, worker_headers, back_office_headers):
    update = await create_update(session, site, worker)
    return Workload(client, site, update, worker_headers, back_office_headers)


async def test_acknowledged_writes_survive(client, session, worker_headers, workload, inject_fault):
    async with workload.run_clients():
        await inject_fault()

    assert workload.comment_ids <= set(map(str, await session.scalars(select(Comment.id))))
    assert workload.alert_batch_ids <= set(await session.scalars(select(Alert.message)))
    for path, content in workload.contents_by_path.items():
        assert (await client.get(f"/media/{path}", headers=worker_headers)).content == content


async def test_interrupted_writes_fail_cleanly(session, settings, workload, fault, inject_fault):
    async with workload.run_clients():
        await inject_fault()

    assert workload.errors <= {"no response" if fault == "worker kill" else UNAVAILABLE_ERROR}
    batch_sizes = await session.scalars(select(func.count(Alert.id)).group_by(Alert.message))
    assert set(batch_sizes) == {ALERT_BATCH_SIZE}
    comment_count = await session.scalar(select(func.count(Comment.id)))
    assert await session.scalar(select(Update.comment_count)) == comment_count
    recorded_stems = {path.split(".")[0] for path in await session.scalars(select(MediaFile.path))}
    assert {location.stem for location in list_stored_files(settings)} <= recorded_stems


async def test_approval_interrupted_between_its_writes_can_be_repeated(
    client,
    session,
    pending_handover,
    issued_device,
    storekeeper_headers,
    fetch_device_events,
    inject_fault,
):
    url = f"/handovers/{pending_handover.id}/approve"
    # The approval closes the request, then blocks before it can log the device's event.
    await session.execute(text("LOCK TABLE device_events IN SHARE MODE"))
    interrupted_request = asyncio.create_task(client.post(url, headers=storekeeper_headers))
    await wait_for_blocked_transaction(session)
    await inject_fault()
    await session.invalidate()
    with suppress(httpx.TransportError):
        await interrupted_request

    response = await client.post(url, headers=storekeeper_headers)

    assert response.status_code == 200
    assert [event["kind"] for event in await fetch_device_events(issued_device)] == ["handover"]


async def test_sockets_are_dropped_and_get_events_after_reconnecting(
    client, site, worker, worker_headers, connect_socket, inject_fault
):
    dropped_sockets = [await connect_socket(worker) for _ in range(8)]
    await inject_fault()
    for socket in dropped_sockets:
        await socket.wait_for_disconnect()
    sockets = [await connect_socket(worker) for _ in range(8)]

    response = await post_update(client, worker_headers, site)

    for socket in sockets:
        assert await socket.collect_payloads("update:new") == [response.json()]
