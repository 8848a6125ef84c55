import pytest

from tests.support.factories import create_alert
from tests.support.sensors import build_reading, create_sensor
from tests.support.sockets import wait_until


@pytest.mark.usefixtures("celery")
async def test_reading_raises_live_alert_without_redis(
    client, session, redis, site, worker, back_office_headers, connect_socket
):
    body = {"items": [build_reading(await create_sensor(session, site), 13)]}

    with redis.simulate_outage():
        socket = await connect_socket(worker)
        await client.post("/integration/readings", json=body, headers=back_office_headers)

        assert (await socket.wait_for_event("alert:new"))["severity"] == "critical"


async def test_alert_raised_during_each_outage_is_pushed_afterwards(
    session, redis, celery, site, worker, register_phone, gateway
):
    await register_phone(worker)
    await create_alert(session, site, message="Before")
    await wait_until(gateway.list_texts)

    for message in ["First outage", "Second outage"]:
        with redis.simulate_outage():
            await create_alert(session, site, message=message)
            await celery.wait_for_output("Cannot connect to redis")
        await wait_until(lambda message=message: message in gateway.list_texts())

    assert gateway.list_texts() == ["Before", "First outage", "Second outage"]


async def test_celery_that_starts_without_redis_works_once_it_returns(
    session, redis, celery, site, worker, register_phone, gateway
):
    await register_phone(worker)

    with redis.simulate_outage():
        with celery.simulate_outage():
            await create_alert(session, site, message="Gas leak")
        await celery.wait_for_output("Cannot connect to redis")
    await wait_until(gateway.list_texts)

    assert gateway.list_texts() == ["Gas leak"]
