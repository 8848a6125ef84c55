"""Subquery forms that PostgreSQL plans as index lookups, where a join might scan a whole table."""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, ScalarSelect, SelectBase, any_, func, select
from sqlalchemy.orm import InstrumentedAttribute

from sitewarden.users.models import User


def select_user_field(
    user_id: InstrumentedAttribute[Any], field: InstrumentedAttribute[Any] = User.display_name
) -> ScalarSelect[Any]:
    return select(field).where(User.id == user_id).correlate_except(User).scalar_subquery()


def match_selected(column: InstrumentedAttribute[Any], values: SelectBase) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but evaluates `values` first, into an array."""
    return column == any_(func.array(values.scalar_subquery(), type_=ARRAY(column.type)))
