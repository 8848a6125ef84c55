import asyncio
from datetime import timedelta

import pytest

from sitewarden.alerts.models import AlertState, Severity
from sitewarden.notifications.tasks import send_push_notifications
from tests.support.factories import create_alert, create_user

APNS_TOKEN = "0f" * 32


@pytest.fixture
def run_task(session_factory, settings, gateway):
    gateway_settings = settings.model_copy(update={"push_gateway_url": gateway.url})
    return lambda: send_push_notifications(session_factory, gateway_settings)


@pytest.fixture
async def worker_tokens(worker, register_phone):
    return await register_phone(worker)


pytestmark = pytest.mark.usefixtures("worker_tokens")


async def test_each_platform_gets_its_format(
    session, site, worker, register_phone, gateway, run_task
):
    await register_phone(worker, APNS_TOKEN)
    alert = await create_alert(session, site)

    await run_task()

    data = {"alertId": str(alert.id)}
    content = {"title": "Warning: North Quay", "message": "Gate left open", "priority": "high"}
    ios_options = {"topic": "com.sitewarden.app", "sound": "default", "data": {"body": data}}
    assert gateway.list_messages() == [
        {"platform": 1, "tokens": [APNS_TOKEN], **content, **ios_options},
        {"platform": 2, "tokens": ["fcm:token"], **content, "data": data},
    ]


async def test_alert_is_pushed_once(session, site, gateway, run_task):
    await create_alert(session, site)

    await asyncio.gather(run_task(), run_task())
    await run_task()

    assert gateway.list_tokens() == ["fcm:token"]


@pytest.mark.parametrize("overrides", [{"severity": Severity.INFO}, {"state": AlertState.RESOLVED}])
async def test_alert_without_hazard_is_not_pushed(session, site, gateway, run_task, overrides):
    await create_alert(session, site, **overrides)

    await run_task()

    assert gateway.accepted_requests == []


async def test_token_moves_to_next_sign_in(session, site, register_phone, gateway, run_task):
    await register_phone(await create_user(session, sites=[]))
    await create_alert(session, site)

    await run_task()

    assert gateway.accepted_requests == []


async def test_sign_out_ends_pushes(client, session, site, worker_tokens, gateway, run_task):
    await client.post("/auth/sign-out", json={"refreshToken": worker_tokens.refresh_token})
    await create_alert(session, site)

    await run_task()

    assert gateway.accepted_requests == []


async def test_expired_session_gets_no_push(session, site, gateway, run_task, advance_time):
    advance_time(timedelta(days=31))
    await create_alert(session, site)

    await run_task()

    assert gateway.accepted_requests == []


@pytest.mark.parametrize(("is_active", "expected_tokens"), [(True, ["fcm:token"]), (False, [])])
async def test_failed_push_is_retried_while_user_has_access(
    session, site, worker, gateway, run_task, advance_time, is_active, expected_tokens
):
    await create_alert(session, site)
    gateway.response_status = 503
    await run_task()
    worker.active = is_active
    await session.commit()
    gateway.response_status = 200
    advance_time(timedelta(seconds=2))

    await run_task()

    assert gateway.list_tokens() == expected_tokens


async def test_request_holds_at_most_100_messages(
    session, site, worker, register_phone, gateway, run_task
):
    await register_phone(worker, APNS_TOKEN)
    for _ in range(51):
        await create_alert(session, site)

    await run_task()

    assert [len(request) for request in gateway.accepted_requests] == [100, 2]
