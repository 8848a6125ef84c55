"""A subquery that PostgreSQL plans as an index lookup, where a join might scan every user."""

from typing import Any

from sqlalchemy import ScalarSelect, select
from sqlalchemy.orm import InstrumentedAttribute

from sitewarden.users.models import User


def select_user_field(
    user_id: InstrumentedAttribute[Any], field: InstrumentedAttribute[Any] = User.display_name
) -> ScalarSelect[Any]:
    return select(field).where(User.id == user_id).correlate_except(User).scalar_subquery()
