"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from sitewarden.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from sitewarden.migrations.runner import upgrade_database

DEV_DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///sitewarden_dev"


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Creates the database if it is missing, and migrates it to `revision`."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    upgrade_database(database_url, revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yields the URL of an empty database at `revision`, and drops it on exit."""
    name = f"sitewarden_temporary_{uuid4().hex}"
    url = build_database_url(name)
    try:
        prepare_database(url, revision)
        yield url
    finally:
        drop_database(name)


def build_database_url(name: str) -> str:
    return make_url(DEV_DATABASE_URL).set(database=name).render_as_string(hide_password=False)


def drop_database(name: str) -> None:
    with connect_to_server(DEV_DATABASE_URL) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        build_libpq_url(database_url),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
