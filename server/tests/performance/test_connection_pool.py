import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import exc

from sitewarden import database


@pytest.fixture
async def engine(settings, monkeypatch, timeout_seconds):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", timeout_seconds)
    engine = database.create_database_engine(settings.database_url, pool_size=1)
    yield engine
    await engine.dispose()


@pytest.mark.parametrize("timeout_seconds", [60])
async def test_waiting_caller_gets_a_returned_connection_first(engine):
    checkouts = []

    async def check_out_twice(name):
        for _ in range(2):
            connection = await engine.connect()
            checkouts.append(name)
            await connection.close()

    await asyncio.gather(check_out_twice("first"), check_out_twice("second"))

    assert checkouts == ["first", "second", "first", "second"]


@pytest.mark.parametrize("timeout_seconds", [0.01])
async def test_every_waiting_caller_times_out(engine):
    async with engine.connect():
        errors = await asyncio.gather(engine.connect(), engine.connect(), return_exceptions=True)

    assert list(map(type, errors)) == [exc.TimeoutError, exc.TimeoutError]


async def test_read_succeeds_while_writes_hold_every_connection(
    app, client, session, worker_headers
):
    await session.close()
    async with AsyncExitStack() as stack:
        for _ in range(database.POOL_SIZE):
            await stack.enter_async_context(app.state.engine.begin())

        response = await client.get("/alerts", headers=worker_headers)

    assert response.status_code == 200
