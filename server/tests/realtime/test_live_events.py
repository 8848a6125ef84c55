from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from sitewarden.alerts.models import AlertSource, Severity
from sitewarden.alerts.service import NewAlert, create_alerts
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.realtime.listener import APPLICATION_NAME
from tests.support.factories import create_alert, create_site, create_user


def build_new_alert(site, message="Gas leak"):
    return NewAlert(
        site_id=site.id, source=AlertSource.SYSTEM, severity=Severity.CRITICAL, message=message
    )


async def raise_alert(session, site, message="Gas leak"):
    await create_alerts(session, [build_new_alert(site, message)])
    await session.commit()


async def test_alert_reaches_sockets_on_both_workers_once(session, site, worker, connect_socket):
    sockets = [await connect_socket(worker, worker_index=index) for index in range(2)]

    await raise_alert(session, site)

    for socket in sockets:
        assert len(await socket.collect_payloads("alert:new")) == 1


async def test_alert_does_not_wait_for_earlier_events(
    session_factory, session, site, worker, connect_socket
):
    socket = await connect_socket(worker)

    async with session_factory.begin() as blocking_session:
        # The lock keeps the workers from loading the payload of the first event.
        await blocking_session.execute(text("LOCK TABLE updates"))
        await publish_events(session, EventName.UPDATE_NEW, [uuid4()])
        await raise_alert(session, site, "Gas leak")

        assert (await socket.wait_for_event("alert:new"))["message"] == "Gas leak"


async def test_alert_does_not_reach_unassigned_user(session, worker, connect_socket):
    socket = await connect_socket(worker)

    await raise_alert(session, await create_site(session))

    assert await socket.collect_payloads("alert:new") == []


async def test_events_stop_when_user_is_unassigned(session, site, worker, connect_socket):
    socket = await connect_socket(worker)
    worker.sites = []

    await raise_alert(session, site)

    assert await socket.collect_payloads("alert:new") == []


async def test_rolled_back_alert_is_not_delivered(session_factory, site, worker, connect_socket):
    socket = await connect_socket(worker)

    async with session_factory() as uncommitted_session:
        await create_alerts(uncommitted_session, [build_new_alert(site)])

    assert await socket.collect_payloads("alert:new") == []


async def test_batch_over_notification_size_is_delivered(session, site, worker, connect_socket):
    socket = await connect_socket(worker)

    await create_alerts(session, [build_new_alert(site)] * 450)
    await session.commit()

    assert len(await socket.collect_payloads("alert:new")) == 450


async def test_payload_omits_caller_specific_fields(
    client, session, site, worker, supervisor_headers, connect_socket
):
    alert = await create_alert(session, site)
    socket = await connect_socket(worker)

    response = await client.post(f"/alerts/{alert.id}/ack", headers=supervisor_headers)

    payload = await socket.wait_for_event("alert:updated")
    assert set(response.json()) - set(payload) == {"readBy", "allowedActions"}


async def test_sign_out_disconnects_only_that_session(
    client, worker, create_tokens, connect_socket
):
    tokens = await create_tokens(worker)
    socket = await connect_socket(worker, token=tokens.access_token)
    other_socket = await connect_socket(worker)

    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})
    await socket.wait_for_disconnect()

    assert await other_socket.wait_for_event("user:updated") == {"id": str(worker.id)}


async def test_expired_token_is_refused(worker, create_tokens, connect_socket, advance_time):
    tokens = await create_tokens(worker)
    advance_time(timedelta(minutes=16))

    socket = await connect_socket(worker, token=tokens.access_token)

    assert socket.refusal_code == "invalid_token"


async def test_inactive_user_is_refused(session, connect_socket):
    socket = await connect_socket(await create_user(session, active=False))

    assert socket.refusal_code == "account_inactive"


async def test_workers_recover_from_lost_listener_connection(session, site, worker, connect_socket):
    dropped_sockets = [await connect_socket(worker, worker_index=index) for index in range(2)]
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE application_name = :name AND datname = current_database()"
        ),
        {"name": APPLICATION_NAME},
    )
    for socket in dropped_sockets:
        await socket.wait_for_disconnect()

    sockets = [await connect_socket(worker, worker_index=index) for index in range(2)]
    await raise_alert(session, site, "After recovery")

    for socket in sockets:
        assert (await socket.wait_for_event("alert:new"))["message"] == "After recovery"
