import asyncio

import pytest
from typer.testing import CliRunner

from sitewarden import cli
from tests.support.admin import ADMIN_CREDENTIALS, is_signed_in, sign_in

PASSWORD = "a piped passphrase"


@pytest.fixture
def run_command(settings):
    async def run_with_input(*arguments, stdin=PASSWORD):
        environment = {"DATABASE_URL": settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, stdin, environment)

    return run_with_input


@pytest.mark.parametrize("line_end", ["", "\n", "\r\n"])
async def test_create_admin_reads_piped_password(browser, run_command, line_end):
    await run_command("create-admin", "new@example.com", stdin=PASSWORD + line_end)

    await sign_in(browser, email="new@example.com", password=PASSWORD)

    assert await is_signed_in(browser)


async def test_create_admin_rejects_short_password(run_command):
    result = await run_command("create-admin", "new@example.com", stdin="short\n")

    assert result.exit_code == 1
    assert "at least 12 characters" in result.output


async def test_create_admin_rejects_existing_email(browser, run_command):
    result = await run_command("create-admin", ADMIN_CREDENTIALS["email"])

    assert result.exit_code == 1
    assert "already exists" in result.output


@pytest.mark.parametrize("command", ["reset-admin-password", "delete-admin"])
async def test_command_ends_sessions(admin_browser, run_command, command):
    await run_command(command, ADMIN_CREDENTIALS["email"])

    assert not await is_signed_in(admin_browser)


@pytest.mark.parametrize("command", ["reset-admin-password", "delete-admin"])
async def test_command_rejects_unknown_email(run_command, command):
    result = await run_command(command, "unknown@example.com")

    assert result.exit_code == 1
    assert "does not exist" in result.output
