from tests.support.factories import create_alert
from tests.support.media import PDF_CONTENT, post_media
from tests.support.responses import get_error
from tests.support.sockets import wait_until
from tests.support.updates import post_update


async def test_requests_get_503(client, postgres, site, worker, worker_headers, create_tokens):
    refresh_token = (await create_tokens(worker)).refresh_token

    async with postgres.simulate_outage():
        responses = [
            await client.get("/ready"),
            await client.get("/sites", headers=worker_headers),
            await client.post("/auth/refresh", json={"refreshToken": refresh_token}),
            await post_update(client, worker_headers, site),
            await post_media(client, worker_headers, PDF_CONTENT),
        ]

    assert set(map(get_error, responses)) == {(503, "service_unavailable")}


async def test_workers_that_start_without_database_serve_once_it_returns(
    client, api, postgres, site, worker, worker_headers, connect_socket
):
    async with postgres.simulate_outage():
        await api.kill_workers()
    socket = await connect_socket(worker)

    response = await post_update(client, worker_headers, site)

    assert await socket.wait_for_event("update:new") == response.json()


async def test_queued_push_is_sent_after_outage(
    session, postgres, celery, site, worker, register_phone, gateway
):
    await register_phone(worker)
    gateway.response_status = 502
    await create_alert(session, site, message="Gas leak")
    await celery.wait_for_output("notification_failed")

    async with postgres.simulate_outage("immediate"):
        await celery.wait_for_output("OperationalError")
        gateway.response_status = 200
    await wait_until(gateway.list_texts)

    assert gateway.list_texts() == ["Gas leak"]
