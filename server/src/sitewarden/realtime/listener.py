"""Forwards PostgreSQL notifications to this worker's sockets."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

import psycopg
import structlog

from sitewarden.database import TIMEOUT_OPTIONS, build_libpq_url
from sitewarden.realtime.events import CHANNEL, EventName, Notification
from sitewarden.realtime.gateway import SocketGateway

logger = structlog.get_logger()

APPLICATION_NAME = "sitewarden-listener"
RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_NOTIFICATIONS = 1000


@asynccontextmanager
async def run_listener(
    database_url: str, gateway: SocketGateway, *, on_failure: Callable[[], Awaitable[None]]
) -> AsyncIterator[None]:
    """Listens until the context exits. Entering waits for the first connection attempt."""
    first_attempt = asyncio.Event()

    async def forward_notifications() -> None:
        while True:
            try:
                async with await _open_connection(database_url) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    gateway.accept_sockets()
                    first_attempt.set()
                    await _emit_notifications(connection, gateway)
            except Exception:
                logger.exception("listener_failed")
                first_attempt.set()
                # Events may have been missed. A disconnected app polls, and refetches on reconnect.
                await gateway.drop_sockets()
                await on_failure()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(forward_notifications())
    try:
        await first_attempt.wait()
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _emit_notifications(connection: psycopg.AsyncConnection, gateway: SocketGateway) -> None:
    """Queues all events but alerts, which wait for a batch's events only if the queue is full."""
    queue: asyncio.Queue[Notification] = asyncio.Queue(MAX_QUEUED_NOTIFICATIONS)

    async def drain_queue() -> None:
        while True:
            await gateway.emit_events(await queue.get())

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(drain_queue())
        async for message in connection.notifies():
            notification = Notification.model_validate_json(message.payload)
            if notification.name in (EventName.ALERT_NEW, EventName.ALERT_UPDATED):
                await gateway.emit_events(notification)
            else:
                await queue.put(notification)


async def _open_connection(database_url: str) -> psycopg.AsyncConnection:
    return await psycopg.AsyncConnection.connect(
        build_libpq_url(database_url),
        autocommit=True,
        application_name=APPLICATION_NAME,
        **TIMEOUT_OPTIONS,
    )
