from pathlib import Path

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from psycopg import sql

from dev.databases import create_temporary_database
from sitewarden.database import Base, build_libpq_url
from sitewarden.migrations.runner import upgrade_database

# One file per release, named after its revision.
RELEASE_FIXTURES = sorted(Path(__file__).with_name("fixtures").glob("*.sql"))
SELECT_TABLE_COLUMNS = """
    SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
"""


async def test_migrations_match_models(session):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert await (await session.connection()).run_sync(list_differences) == []


@pytest.mark.parametrize("fixture_path", RELEASE_FIXTURES, ids=lambda path: path.stem)
def test_upgrade_keeps_every_value_of_a_release(fixture_path):
    with (
        create_temporary_database(revision=fixture_path.stem) as database_url,
        psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection,
    ):
        connection.execute(fixture_path.read_bytes())
        tables = connection.execute(SELECT_TABLE_COLUMNS).fetchall()
        expected_rows = [read_rows(connection, *table) for table in tables]

        upgrade_database(database_url)

        assert [read_rows(connection, *table) for table in tables] == expected_rows


def read_rows(connection, table_name, column_names):
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    statement = sql.SQL("SELECT {0} FROM {1} ORDER BY {0}")
    return connection.execute(statement.format(columns, sql.Identifier(table_name))).fetchall()
