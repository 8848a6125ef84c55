"""Runs the migrations that ship inside the package."""

from functools import cache

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def build_alembic_config(database_url: str | None = None) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sitewarden:migrations")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@cache
def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(build_alembic_config()).get_current_head()
