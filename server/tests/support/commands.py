import asyncio

import pytest
from typer.testing import CliRunner

from sitewarden import cli


@pytest.fixture
def run_command(settings, session_factory):
    """Runs `sitewarden` on the test database. Keyword arguments are environment variables."""

    async def run_cli(*arguments, **environment):
        environment = {"DATABASE_URL": settings.database_url} | environment
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, arguments, env=environment, catch_exceptions=False
        )

    return run_cli
