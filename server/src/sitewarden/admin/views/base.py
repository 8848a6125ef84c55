"""Base classes of the model views."""

from collections.abc import Awaitable, Callable, Sequence
from http import HTTPStatus
from typing import Any, ClassVar
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqladmin import Flash, ModelValidationError, ModelView
from sqlalchemy import ColumnElement, Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from sitewarden.admin.validation import convert_validation_errors
from sitewarden.admin.web import begin_transaction, build_redirect
from sitewarden.batches import UpsertResult
from sitewarden.database import Record

FormValues = dict[str, Any]

RECORD_ID_ADAPTER = TypeAdapter(UUID)


class ListView(ModelView):
    """A read-only list with one column per entry of `column_labels`."""

    model: ClassVar[type[Record]]
    description: ClassVar[str]
    empty_message: ClassVar[str]
    # The search field's placeholder. A list without one has no search field.
    search_label: ClassVar[str] = ""

    # A list counts and pages through this many rows at most, which bounds its cost.
    max_row_count = 10_000
    page_size = 50

    can_create = False
    can_edit = False
    can_delete = False
    can_export = False
    can_view_details = False

    list_template = "list.html"
    create_template = "form.html"
    edit_template = "form.html"

    def get_list_columns(self) -> list[str]:
        return [str(name) for name in self.column_labels]

    def list_query(self, request: Request) -> Select[Any]:
        return super().list_query(request).limit(self.max_row_count)

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        # Without a unique last key, rows with equal values could repeat across pages.
        return super().sort_query(stmt, request).order_by(self.model.id)

    def search_expression(self, field: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
        return field.icontains(term.strip(), autoescape=True)

    async def get_object_for_details(self, request: Request) -> Any:
        return await self.load_record(request)

    async def get_object_for_edit(self, request: Request) -> Any:
        return await self.load_record(request)

    async def load_record(self, request: Request) -> Any:
        """Returns the record that the path parameter `pk` names, with its relationships."""
        record_id = RECORD_ID_ADAPTER.validate_python(request.path_params["pk"])
        async with begin_transaction(request) as session:
            record = await session.get(self.model, record_id, options=[selectinload("*")])
        if record is None:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        return record

    def redirect_to_list(self, request: Request, message: str) -> Response:
        Flash.success(request, message)
        return build_redirect(request, "admin:list", identity=self.identity)


class UpsertView(ListView):
    """Saves through an integration service. The fields of `form` are those of `item_schema`."""

    item_schema: ClassVar[type[BaseModel]]
    upsert_items: ClassVar[Callable[[AsyncSession, Sequence[Any]], Awaitable[UpsertResult]]]

    # The fields that identify a record to the service. An edit cannot change them.
    key_names: ClassVar[Sequence[str]] = ["external_id"]
    duplicate_key_message = "This ID is already in use."

    can_create = True
    can_edit = True

    def get_derived_values(self, record: Any) -> FormValues:
        """Returns the form values that are not plain attributes of `record`."""
        return {}

    async def build_item(self, session: AsyncSession, values: FormValues, record: Any) -> BaseModel:
        """`record` is the stored record, or None for a new one."""
        return self.item_schema.model_validate(values)

    async def get_form_data_for_edit(self, obj: Any) -> FormValues:
        values = self.get_derived_values(obj)
        attribute_names = self.item_schema.model_fields.keys() - values.keys()
        return values | {name: getattr(obj, name) for name in attribute_names}

    async def insert_model(self, request: Request, data: FormValues) -> Record:
        return await self._save_record(request, data, None)

    async def update_model(self, request: Request, pk: str, data: FormValues) -> Record:
        record = await self.load_record(request)
        stored_values = await self.get_form_data_for_edit(record)
        keys = {name: stored_values[name] for name in self.key_names}
        return await self._save_record(request, data | keys, record)

    async def _save_record(self, request: Request, values: FormValues, record: Any) -> Record:
        with convert_validation_errors():
            async with begin_transaction(request) as session:
                item = await self.build_item(session, values, record)
                result = await type(self).upsert_items(session, [item])
                if record is None and not result.created_ids:
                    # The upsert matched an existing record; raising rolls its changes back.
                    raise ModelValidationError(**{self.key_names[-1]: self.duplicate_key_message})
                saved_record = await session.get_one(self.model, result.ids[0])
        Flash.success(request, f"{self.name} {'saved' if record else 'added'}.")
        return saved_record
