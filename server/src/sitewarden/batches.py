"""All-or-none batch writes, shared by the integration API, file import and back office."""

from collections.abc import Container, Hashable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Annotated, Any, Generic, Self
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.orm.interfaces import ORMOption

from sitewarden.database import Record, acquire_named_lock, match_any
from sitewarden.errors import FieldError, InvalidFieldsError
from sitewarden.schemas import Item, RequestModel, ResponseModel, RowModel

MAX_BATCH_SIZE = 5000


class Batch(RequestModel, Generic[Item]):
    items: Annotated[list[Item], Field(max_length=MAX_BATCH_SIZE)]


@dataclass
class RecordId(RowModel):
    id: UUID


class BatchResponse(ResponseModel):
    items: list[RecordId]

    @classmethod
    def from_ids(cls, ids: Iterable[UUID]) -> Self:
        return cls(items=[RecordId(id=record_id) for record_id in ids])


class BatchValidator:
    """Collects the errors of all items, so that one response reports every one."""

    def __init__(self) -> None:
        self._errors: list[FieldError] = []

    def add_error(self, index: int, field_name: str, message: str) -> None:
        self._errors.append(FieldError(index, field_name, message))

    def check_unique(self, field_name: str, values: Iterable[Hashable]) -> None:
        """`values` holds one value per item, in order."""
        seen_values: set[Hashable] = set()
        for index, value in enumerate(values):
            if value in seen_values:
                self.add_error(index, field_name, f"'{value}' occurs more than once")
            seen_values.add(value)

    def check_reference(
        self, index: int, field_name: str, external_id: str, known_ids: Container[str]
    ) -> None:
        if external_id not in known_ids:
            self.add_error(index, field_name, f"'{external_id}' does not exist")

    async def resolve_references(
        self,
        session: AsyncSession,
        field_name: str,
        column: InstrumentedAttribute[Any],
        external_ids: Sequence[str],
    ) -> dict[str, UUID]:
        """Maps `external_ids`, one per item, to record ids. Each unknown one is an error."""
        record_ids = await resolve_external_ids(session, column, external_ids)
        for index, external_id in enumerate(external_ids):
            self.check_reference(index, field_name, external_id, record_ids)
        return record_ids

    def raise_errors(self) -> None:
        if self._errors:
            raise InvalidFieldsError(sorted(self._errors, key=lambda error: error.index or 0))


@dataclass
class UpsertResult:
    """`ids` holds one id per item, in order."""

    ids: list[UUID] = field(default_factory=list)
    created_ids: list[UUID] = field(default_factory=list)
    updated_ids: list[UUID] = field(default_factory=list)


async def lock_batch_writes(session: AsyncSession, model: type[Record]) -> None:
    """Blocks other batch writes to `model` until the transaction ends. The lock is reentrant."""
    await acquire_named_lock(session, model.__tablename__)


async def resolve_external_ids(
    session: AsyncSession, column: InstrumentedAttribute[Any], external_ids: Iterable[str]
) -> dict[str, UUID]:
    """Maps each of `external_ids` that exists in `column` to its record's id."""
    statement = select(column, column.parent.c.id).where(match_any(column, external_ids))
    return dict((await session.execute(statement)).all())


async def upsert_records(
    session: AsyncSession,
    model: type[Record],
    rows: Sequence[Mapping[str, Any]],
    *,
    key_names: Sequence[str] = ("external_id",),
    load_options: Sequence[ORMOption] = (),
) -> UpsertResult:
    """Creates or updates one record per row. Attributes that a row omits keep their value."""
    await lock_batch_writes(session, model)
    conditions = [
        match_any(getattr(model, name), [row[name] for row in rows]) for name in key_names
    ]
    records = {
        tuple(getattr(record, name) for name in key_names): record
        for record in await session.scalars(select(model).where(*conditions).options(*load_options))
    }

    result = UpsertResult()
    for row in rows:
        record = records.get(tuple(row[name] for name in key_names))
        if record is None:
            record = model(id=uuid4(), **row)
            session.add(record)
            result.created_ids.append(record.id)
        else:
            for name, value in row.items():
                setattr(record, name, value)
            if session.is_modified(record):
                result.updated_ids.append(record.id)
        result.ids.append(record.id)
    await session.flush()
    return result
