import asyncio

from sqlalchemy import text

from tests.support.sockets import TIMEOUT_SECONDS

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def wait_for_blocked_transaction(session):
    """Returns once another transaction waits for a lock that `session` holds."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await session.scalar(IS_BLOCKING):
                return
            await asyncio.sleep(0.01)
