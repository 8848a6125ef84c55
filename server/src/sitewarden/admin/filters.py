"""List filters, which implement SQLAdmin's `SimpleColumnFilter` protocol."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, select
from starlette.requests import Request

from sitewarden.admin.fields import Choices
from sitewarden.admin.pickers import SITE_PICKER, Picker
from sitewarden.schemas import CalendarDate

DATE_ADAPTER = TypeAdapter(CalendarDate)


@dataclass
class ListFilter:
    title: str
    template: str
    build_condition: Callable[[str], ColumnElement[bool]]
    choices: Choices = field(default_factory=list)
    picker: Picker | None = None
    default_value: Any = None
    parameter_name: str = field(init=False)

    def __post_init__(self) -> None:
        self.parameter_name = self.title.lower()

    async def lookups(self, request: Request, model: Any, run_query: Any) -> Choices:
        return self.choices

    async def get_filtered_query(self, query: Select[Any], value: Any, model: Any) -> Select[Any]:
        return query.where(self.build_condition(value)) if value else query


def build_choice_filter(title: str, conditions: Mapping[str, ColumnElement[bool]]) -> ListFilter:
    """`conditions` is keyed by the label of each choice."""
    choices = [(label, label) for label in conditions]
    return ListFilter(
        title, "filters/choice.html", lambda label: conditions.get(label, false()), choices=choices
    )


def build_enum_filter(title: str, column: SQLColumnExpression[Any], choices: Choices) -> ListFilter:
    return build_choice_filter(title, {label: column == value for value, label in choices})


def build_reference_filter(
    title: str, foreign_key: SQLColumnExpression[Any], picker: Picker
) -> ListFilter:
    def build_condition(external_id: str) -> ColumnElement[bool]:
        record_id = select(picker.external_id.parent.c.id).where(picker.external_id == external_id)
        return foreign_key == record_id.scalar_subquery()

    return ListFilter(title, "filters/picker.html", build_condition, picker=picker)


def build_site_filter(site_id: SQLColumnExpression[Any]) -> ListFilter:
    return build_reference_filter("Site", site_id, SITE_PICKER)


def build_date_filter(column: SQLColumnExpression[Any]) -> ListFilter:
    return ListFilter(
        "Date", "filters/date.html", lambda text: column == DATE_ADAPTER.validate_python(text)
    )
