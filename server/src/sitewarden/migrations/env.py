from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

from sitewarden.config import DatabaseSettings
from sitewarden.database import Base, build_engine_url

# Importing a domain's models adds its tables to Base.metadata.
for models_path in Path(__file__).parent.parent.glob("*/models.py"):
    import_module(f"sitewarden.{models_path.parent.name}.models")

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings.load_from_environment().database_url
)

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
