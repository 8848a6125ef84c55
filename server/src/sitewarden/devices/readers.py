"""Defines who may read a device, for requests and live events alike.

A readers relation holds `(record_id, user_id)` pairs. It omits the storekeepers, who may read
every device and handover request.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Subquery,
    bindparam,
    exists,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import select_grants
from sitewarden.access.table import ACCESS_TABLE, Caller, Permission, has_permission
from sitewarden.database import match_any
from sitewarden.devices.models import Device
from sitewarden.handovers.models import IS_PENDING, HandoverRequest
from sitewarden.sites.models import SiteAssignment
from sitewarden.users.models import User

SELECT_STOREKEEPER_IDS = select(User.id).where(
    User.role.in_(ACCESS_TABLE[Permission.MANAGE_INVENTORY].roles)
)


def select_colleagues(permission: Permission) -> Subquery:
    """Pairs each `user_id` with every `colleague_id` at a site where it holds `permission`."""
    grants = select_grants(permission).subquery()
    return (
        select(grants.c.user_id, SiteAssignment.user_id.label("colleague_id"))
        .join_from(grants, SiteAssignment, SiteAssignment.site_id == grants.c.site_id)
        .subquery()
    )


EQUIPMENT_READERS = select_colleagues(Permission.READ_EQUIPMENT)

DEVICE_READERS = union_all(
    select(Device.id.label("record_id"), Device.holder_id.label("user_id")).where(
        Device.holder_id.is_not(None)
    ),
    select(HandoverRequest.device_id, HandoverRequest.to_user_id).where(IS_PENDING),
    select(Device.id, EQUIPMENT_READERS.c.user_id).where(
        EQUIPMENT_READERS.c.colleague_id == Device.last_holder_id
    ),
).subquery()


def is_storekeeper(caller: Caller) -> bool:
    return has_permission(caller.role, Permission.MANAGE_INVENTORY)


def build_caller_parameters(caller: Caller) -> dict[str, object]:
    return {"user_id": caller.id, "is_storekeeper": is_storekeeper(caller)}


def match_readable(readers: Subquery) -> ColumnElement[bool]:
    """Takes the parameter `record_id` and those of `build_caller_parameters`."""
    return bindparam("is_storekeeper", type_=Boolean) | exists().where(
        readers.c.record_id == bindparam("record_id"), readers.c.user_id == bindparam("user_id")
    )


async def load_audiences(
    session: AsyncSession, readers: Subquery, record_ids: Sequence[UUID]
) -> dict[UUID, set[UUID]]:
    """Maps each of `record_ids` to the ids of its readers, storekeepers included."""
    storekeeper_ids = (await session.scalars(SELECT_STOREKEEPER_IDS)).all()
    audiences = {record_id: set(storekeeper_ids) for record_id in record_ids}
    statement = select(readers).where(match_any(readers.c.record_id, record_ids))
    for record_id, user_id in await session.execute(statement):
        audiences[record_id].add(user_id)
    return audiences
