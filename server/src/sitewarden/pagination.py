"""Keyset pagination: a page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Integer, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sitewarden.database import RowValues, fetch_rows
from sitewarden.errors import InvalidInputError
from sitewarden.schemas import Item, QueryModel, ResponseModel, Text, Timestamp

AnySelect = Select[*tuple[Any, ...]]
Statement = TypeVar("Statement", bound=AnySelect)

ROW_LIMIT = bindparam("row_limit", type_=Integer)

# Column types whose Python type admits values that PostgreSQL rejects.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[Text, StringConstraints(strip_whitespace=False)],
    int: Annotated[int, Field(ge=0, lt=2**31)],
    datetime: Timestamp,
}


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"


class PageQuery(QueryModel):
    cursor: Annotated[str, Field(max_length=2000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class Keyset:
    """A sort order over non-null `columns` that are unique together."""

    def __init__(self, *columns: InstrumentedAttribute[Any], descending: bool = False) -> None:
        self._columns = columns
        self._descending = descending
        value_types = [column.type.python_type for column in columns]
        self._adapters: list[TypeAdapter[Any]] = [
            TypeAdapter(CURSOR_VALUE_TYPES.get(value_type, value_type))
            for value_type in value_types
        ]

    def paginate_statement(self, statement: Statement, *, has_cursor: bool) -> Statement:
        """Adds order, limit and cursor condition as parameters, so the result can be cached."""
        if has_cursor:
            row_key = tuple_(*self._columns)
            cursor_key = tuple_(
                *(bindparam(f"cursor_{column.key}", type_=column.type) for column in self._columns)
            )
            statement = statement.where(
                row_key < cursor_key if self._descending else row_key > cursor_key
            )
        order = [column.desc() if self._descending else column.asc() for column in self._columns]
        return statement.order_by(*order).limit(ROW_LIMIT)

    async def fetch_page(
        self,
        session: AsyncSession,
        statement: AnySelect,
        query: PageQuery,
        *,
        parameters: Mapping[str, object],
        build_item: Callable[[RowValues], Item],
    ) -> Page[Item]:
        """Runs a paginated `statement`, which must select the keyset's columns by name."""
        # One extra row reveals whether another page exists.
        page_parameters = {ROW_LIMIT.key: query.limit + 1, **self._decode_cursor(query.cursor)}
        rows = await fetch_rows(session, statement, {**parameters, **page_parameters})
        page_rows = rows[: query.limit]
        next_cursor = self._encode_cursor(page_rows[-1]) if len(rows) > query.limit else None
        return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)

    def _encode_cursor(self, row: RowValues) -> str:
        return urlsafe_b64encode(to_json([row[column.key] for column in self._columns])).decode()

    def _decode_cursor(self, cursor: str | None) -> dict[str, object]:
        if not cursor:
            return {}
        try:
            values = from_json(urlsafe_b64decode(cursor))
            return {
                f"cursor_{column.key}": adapter.validate_python(value)
                for column, adapter, value in zip(
                    self._columns, self._adapters, values, strict=True
                )
            }
        except (TypeError, ValueError) as error:
            raise InvalidCursorError("cursor is not a nextCursor value of this list.") from error
