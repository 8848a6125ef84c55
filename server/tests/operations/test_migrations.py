from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from sitewarden.database import Base


async def test_migrations_match_models(session):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert await (await session.connection()).run_sync(list_differences) == []
