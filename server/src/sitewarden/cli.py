"""The `sitewarden` command."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.admin import service as admin_service
from sitewarden.admin.prompts import read_credentials
from sitewarden.api_keys import service as api_key_service
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.config import DatabaseSettings
from sitewarden.database import open_database
from sitewarden.errors import DomainError
from sitewarden.main import create_api
from sitewarden.migrations.runner import upgrade_database

Result = TypeVar("Result")

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    upgrade_database(DatabaseSettings.load_from_environment().database_url)


@app.command()
def create_api_key(name: str, scope: Annotated[ApiKeyScope, typer.Option()]) -> None:
    """Create a key for the integration API and print it. Only its hash is stored."""
    print(run_transaction(lambda session: api_key_service.create_api_key(session, name, scope)))


@app.command()
def create_admin(email: str) -> None:
    """Create a back office administrator. Prompts for the password, or reads it from a pipe."""
    credentials = read_credentials(email)
    run_transaction(lambda session: admin_service.create_administrator(session, credentials))
    print(f"Created administrator {credentials.email}, who can sign in at /admin.")


@app.command()
def reset_admin_password(email: str) -> None:
    """Set an administrator's password, end their sessions and reset their attempt limit."""
    credentials = read_credentials(email)
    run_transaction(lambda session: admin_service.set_password(session, credentials))
    print(f"Changed the password of {credentials.email}.")


@app.command()
def delete_admin(email: str) -> None:
    """Delete an administrator and end their sessions."""
    run_transaction(lambda session: admin_service.delete_administrator(session, email))
    print(f"Deleted administrator {email}.")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Runs `operation` in one transaction, and exits with the message of an expected error."""

    async def run_operation() -> Result:
        database_url = DatabaseSettings.load_from_environment().database_url
        async with open_database(database_url) as factory, factory.begin() as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except DomainError as error:
        raise SystemExit(str(error)) from None
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL is unavailable: {error.orig}") from None
