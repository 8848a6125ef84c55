"""Checks of the services that the server depends on. Each raises if its service is unusable."""

import asyncio
from tempfile import TemporaryFile

from alembic.runtime.migration import MigrationContext
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings
from sitewarden.database import CONNECT_TIMEOUT_SECONDS, open_database
from sitewarden.errors import ServiceUnavailableError
from sitewarden.mail import create_smtp_client
from sitewarden.migrations.runner import get_head_revision


async def assert_database_migrated(session: AsyncSession) -> None:
    connection = await session.connection()
    revision = await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
    if revision != get_head_revision():
        raise ServiceUnavailableError(
            f"The database is at revision {revision}; expected {get_head_revision()}. "
            "Run `sitewarden migrate`."
        )


async def check_database(settings: Settings) -> None:
    async with open_database(settings.database_url) as factory, factory() as session:
        await assert_database_migrated(session)


async def check_redis(settings: Settings) -> None:
    async with Redis.from_url(settings.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as client:
        await client.ping()


async def check_media_directory(settings: Settings) -> None:
    def write_temporary_file() -> None:
        with TemporaryFile(dir=settings.media_directory) as file:
            file.write(b"check")

    await asyncio.to_thread(write_temporary_file)


async def check_smtp(settings: Settings) -> None:
    """Connects and authenticates, without sending a message."""
    async with create_smtp_client(settings) as client:
        await client.noop()
