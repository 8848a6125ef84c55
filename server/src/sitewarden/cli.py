"""The `sitewarden` command."""

import json
from pathlib import Path
from typing import Annotated

import typer

from sitewarden.admin import service as admin_service
from sitewarden.admin.prompts import read_credentials
from sitewarden.api_keys import service as api_key_service
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.commands import run_transaction
from sitewarden.config import DatabaseSettings
from sitewarden.health.command import check_installation
from sitewarden.imports.command import import_file
from sitewarden.main import create_api
from sitewarden.migrations.runner import upgrade_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("check")(check_installation)
app.command("import")(import_file)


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
