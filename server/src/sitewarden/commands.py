"""Support for the subcommands of `sitewarden`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import DatabaseSettings
from sitewarden.database import open_database
from sitewarden.errors import DomainError
from sitewarden.health.checks import assert_database_migrated

Result = TypeVar("Result")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Runs `operation` in one transaction, and exits with the message of an expected error."""

    async def run_operation() -> Result:
        database_url = DatabaseSettings.load_from_environment().database_url
        async with open_database(database_url) as factory, factory.begin() as session:
            await assert_database_migrated(session)
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except DomainError as error:
        raise SystemExit(str(error)) from None
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL is unavailable: {error.orig}") from None
