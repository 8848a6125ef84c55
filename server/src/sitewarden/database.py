"""The engine, the declarative base and SQL helpers."""

import enum
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    Integer,
    MetaData,
    SelectBase,
    Text,
    any_,
    func,
    literal,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import (
    DeclarativeBase,
    InstrumentedAttribute,
    Mapped,
    Session,
    mapped_column,
    registry,
)

from sitewarden.connection_pool import FairQueuePool

POOL_SIZE = 10
READ_POOL_SIZE = 5
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# With the system's defaults, a connection waits for hours on a host that vanished.
TIMEOUT_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}

SessionFactory = async_sessionmaker[AsyncSession]
RowValues = dict[str, Any]


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(enum.StrEnum, values_callable=get_enum_values),
        },
    )


class Record(Base):
    """A table whose primary key is a UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    database_url: str, *, pool_size: int = POOL_SIZE, **engine_options: object
) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        poolclass=FairQueuePool,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The most recently used connection is the most likely to have a statement prepared.
        pool_use_lifo=True,
        connect_args={**TIMEOUT_OPTIONS, "options": "-c timezone=UTC"},
        hide_parameters=True,
        **engine_options,
    )


def create_read_engine(database_url: str) -> AsyncEngine:
    """Its sessions save the round trips of BEGIN and COMMIT, so they must not write or lock.

    They read the same data: under READ COMMITTED, each statement has its own snapshot anyway. The
    engine has its own pool, so writes that wait for a lock cannot delay them.
    """
    return create_database_engine(
        database_url,
        pool_size=READ_POOL_SIZE,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yields a session factory for a command or task, and closes its connections on exit."""
    engine = create_database_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


def build_libpq_url(database_url: str) -> str:
    """Returns `database_url` without a SQLAlchemy driver name, for direct psycopg connections."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


async def acquire_named_lock(session: AsyncSession, name: str) -> None:
    """Blocks others that acquire `name` until the transaction ends. The lock is reentrant."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[RowValues]:
    """Returns rows by column name, without the ORM's result processing that entities need."""

    def execute_statement(sync_session: Session) -> list[RowValues]:
        sync_session.flush()
        result = sync_session.connection().execute(statement, parameters)
        column_names = list(result.keys())
        return [dict(zip(column_names, row, strict=True)) for row in result.all()]

    return await session.run_sync(execute_statement)


async def fetch_row(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> RowValues | None:
    rows = await fetch_rows(session, statement, parameters)
    return rows[0] if rows else None


def inline_integer(value: int) -> ColumnElement[int]:
    """Writes `value` into the SQL text, so that a prepared statement's plan can depend on it.

    With a parameter in its place, PostgreSQL may plan the statement again on every execution.
    """
    return literal_column(f"{value:d}", Integer)


def match_any(
    column: InstrumentedAttribute[Any] | ColumnElement[Any], values: Iterable[object]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter; PostgreSQL allows only 65,535."""
    return column == any_(literal(list(set(values)), ARRAY(column.type)))


def match_selected(column: InstrumentedAttribute[Any], values: SelectBase) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but evaluates `values` first, so that no join scans the table."""
    return column == any_(func.array(values.scalar_subquery(), type_=ARRAY(column.type)))
