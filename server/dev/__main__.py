"""Runs the API with demo data, a mail sink and background jobs: `python -m dev`."""

import asyncio
import os
import secrets
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.apps import create_inbox_app
from dev.background_jobs import run_background_jobs
from dev.databases import DEV_DATABASE_URL, create_temporary_database, prepare_database
from dev.mail_sink import MailSink, ReceivedMail
from dev.paths import DEV_DATA_DIRECTORY, SERVER_DIRECTORY
from dev.ports import LOOPBACK_HOST
from dev.seed.administrator import DEMO_ADMINISTRATOR
from dev.seed.organization import TEST_LOGINS
from dev.seed.runner import seed_empty_database
from dev.simulator import start_simulator
from sitewarden.config import Settings


def run_dev_server(
    host: str = LOOPBACK_HOST,
    port: int = 8000,
    mail_port: Annotated[int, typer.Option(help="HTTP port of the mail sink's inbox.")] = 8025,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database, drop it on exit, and run no background jobs.")
    ] = False,
) -> None:
    # By default SIGTERM ends the process without unwinding the exit stack.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        database_url, data_directory = prepare_storage(stack, temporary=temporary)
        mail_sink = MailSink(on_receive=print_mail)
        stack.enter_context(mail_sink.accept_mail())
        settings = export_settings(database_url, data_directory, mail_sink.port)
        asyncio.run(seed_empty_database(settings))

        inbox_app = create_inbox_app(mail_sink, database_url)
        inbox = uvicorn.Config(inbox_app, port=mail_port, log_level="warning")
        Thread(target=uvicorn.Server(inbox).run, daemon=True).start()
        if not temporary:
            stack.enter_context(run_background_jobs(settings, data_directory))
            start_simulator(database_url, f"http://{LOOPBACK_HOST}:{port}")

        print(f"API: http://localhost:{port}\nTest logins (each code is printed here):")
        for email, description in TEST_LOGINS.items():
            print(f"  {email:<28}{description}")
        print(f"Back office: http://localhost:{port}/admin")
        print(f"  {DEMO_ADMINISTRATOR.email:<28}password {DEMO_ADMINISTRATOR.password}", flush=True)
        uvicorn.run(
            "dev.apps:create_dev_app",
            factory=True,
            host=host,
            port=port,
            log_level="warning",
            reload=not temporary,
            reload_dirs=None if temporary else [str(SERVER_DIRECTORY / "src")],
        )


def prepare_storage(stack: ExitStack, *, temporary: bool) -> tuple[str, Path]:
    """Returns the URL of a migrated database and the directory for files."""
    try:
        if temporary:
            database_url = stack.enter_context(create_temporary_database())
            return database_url, Path(stack.enter_context(TemporaryDirectory()))
        prepare_database(DEV_DATABASE_URL)
        return DEV_DATABASE_URL, DEV_DATA_DIRECTORY
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(DEV_DATABASE_URL)}: start it and create a role "
            f"with CREATEDB, or set DATABASE_URL ({reason})."
        ) from None


def export_settings(database_url: str, data_directory: Path, smtp_port: int) -> Settings:
    """Sets the environment variables that the API and worker processes inherit."""
    media_directory = data_directory / "media"
    media_directory.mkdir(parents=True, exist_ok=True)
    secret_key_path = data_directory / "secret-key"
    if not secret_key_path.exists():
        secret_key_path.write_text(secrets.token_urlsafe(32))

    os.environ.setdefault("SECRET_KEY", secret_key_path.read_text())
    os.environ.update(
        DATABASE_URL=database_url,
        MEDIA_DIRECTORY=str(media_directory),
        SMTP_HOST=LOOPBACK_HOST,
        SMTP_PORT=str(smtp_port),
        SMTP_SECURITY="none",
        SMTP_USERNAME="",
        MAIL_FROM="Sitewarden <sitewarden@example.com>",
    )
    return Settings.load_from_environment()


def print_mail(mail: ReceivedMail) -> None:
    print(f"Mail to {mail.to}: {mail.subject} {mail.code or ''}", flush=True)


if __name__ == "__main__":
    typer.run(run_dev_server)
