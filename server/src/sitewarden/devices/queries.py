from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission
from sitewarden.database import fetch_row, match_selected
from sitewarden.devices.errors import DeviceNotFoundError
from sitewarden.devices.models import Device, DeviceCounter, DeviceEvent, DeviceStatus
from sitewarden.devices.readers import (
    DEVICE_READERS,
    build_caller_parameters,
    is_storekeeper,
    match_readable,
)
from sitewarden.devices.responses import DEVICE_COLUMNS, build_device
from sitewarden.devices.schemas import (
    DeviceCounts,
    DeviceEventResponse,
    DeviceListQuery,
    DeviceResponse,
    EquipmentPage,
    EquipmentQuery,
)
from sitewarden.devices.subqueries import select_user_field
from sitewarden.pagination import AnySelect, Keyset, Page, PageQuery
from sitewarden.search import select_matches
from sitewarden.sites.models import SiteAssignment

DEVICE_KEYSET = Keyset(Device.asset_tag_key)
EVENT_KEYSET = Keyset(DeviceEvent.sequence_number, descending=True)

IS_SITE_EQUIPMENT = match_selected(
    Device.last_holder_id,
    select(SiteAssignment.user_id).where(SiteAssignment.site_id == bindparam("site_id")),
)
# Each condition takes the parameter of the same name.
FILTER_CONDITIONS = {
    "status": Device.status == bindparam("status"),
    "holder_id": Device.holder_id == bindparam("holder_id"),
    "asset_tag": Device.asset_tag_key == func.lower(bindparam("asset_tag", type_=Text)),
    "site_id": IS_SITE_EQUIPMENT,
}

SELECT_DEVICE = select(*DEVICE_COLUMNS).where(
    Device.id == bindparam("record_id"), match_readable(DEVICE_READERS)
)
SELECT_EVENTS = select(
    DeviceEvent.__table__,
    select_user_field(DeviceEvent.from_user_id).label("from_user_name"),
    select_user_field(DeviceEvent.to_user_id).label("to_user_name"),
    select_user_field(DeviceEvent.by_user_id).label("by_user_name"),
).where(DeviceEvent.device_id == bindparam("device_id"))
SELECT_INVENTORY_COUNTS = select(
    DeviceCounter.status, func.sum(DeviceCounter.device_count)
).group_by(DeviceCounter.status)
SELECT_EQUIPMENT_COUNTS = (
    select(Device.status, func.count()).where(IS_SITE_EQUIPMENT).group_by(Device.status)
)


async def list_devices(
    session: AsyncSession, caller: Caller, query: DeviceListQuery
) -> Page[DeviceResponse]:
    holder_id = query.holder_id if is_storekeeper(caller) else caller.id
    if query.holder_id not in (None, holder_id):
        return Page(items=[], next_cursor=None)
    return await _fetch_devices(
        session,
        caller,
        query,
        status=query.status,
        holder_id=holder_id,
        asset_tag=query.asset_tag,
        search=query.search or None,
    )


async def get_device(session: AsyncSession, caller: Caller, device_id: UUID) -> DeviceResponse:
    parameters = {"record_id": device_id, **build_caller_parameters(caller)}
    row = await fetch_row(session, SELECT_DEVICE, parameters)
    if row is None:
        raise DeviceNotFoundError(device_id)
    return build_device(row, caller)


async def list_device_events(
    session: AsyncSession, caller: Caller, device_id: UUID, query: PageQuery
) -> Page[DeviceEventResponse]:
    device = await get_device(session, caller, device_id)
    return await EVENT_KEYSET.fetch_page(
        session,
        EVENT_KEYSET.paginate_statement(SELECT_EVENTS, has_cursor=bool(query.cursor)),
        query,
        parameters={"device_id": device.id},
        build_item=DeviceEventResponse.from_row,
    )


async def list_site_equipment(
    session: AsyncSession, caller: Caller, site_id: UUID, query: EquipmentQuery
) -> EquipmentPage:
    await authorize_site(session, caller, site_id, Permission.READ_EQUIPMENT)
    page = await _fetch_devices(session, caller, query, site_id=site_id, status=query.status)
    counts = await count_site_equipment(session, site_id)
    return EquipmentPage(items=page.items, next_cursor=page.next_cursor, counts=counts)


async def count_site_equipment(session: AsyncSession, site_id: UUID) -> DeviceCounts:
    """Counts the devices whose current or, without one, last holder is assigned to the site."""
    return _build_counts(await session.execute(SELECT_EQUIPMENT_COUNTS, {"site_id": site_id}))


async def count_devices(session: AsyncSession) -> DeviceCounts:
    return _build_counts(await session.execute(SELECT_INVENTORY_COUNTS))


def _build_counts(rows: Iterable[tuple[DeviceStatus, int]]) -> DeviceCounts:
    counts = {status.value: 0 for status in DeviceStatus}
    return DeviceCounts(**counts | {status.value: count for status, count in rows})


async def _fetch_devices(
    session: AsyncSession, caller: Caller, query: PageQuery, **filters: object
) -> Page[DeviceResponse]:
    parameters = {name: value for name, value in filters.items() if value is not None}
    return await DEVICE_KEYSET.fetch_page(
        session,
        _build_page_statement(frozenset(parameters), has_cursor=bool(query.cursor)),
        query,
        parameters=parameters,
        build_item=lambda row: build_device(row, caller),
    )


@cache
def _build_page_statement(filter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    """Finds the page's keys in the indexes, then reads only those devices."""
    conditions = [FILTER_CONDITIONS[name] for name in FILTER_CONDITIONS if name in filter_names]
    page_keys = DEVICE_KEYSET.paginate_statement(
        select(Device.asset_tag_key).where(*conditions).correlate(None), has_cursor=has_cursor
    )
    if "search" in filter_names:
        page_keys = select(select_matches(page_keys, Device.search_text).c.asset_tag_key)
    return (
        select(*DEVICE_COLUMNS)
        .where(match_selected(Device.asset_tag_key, page_keys))
        .order_by(Device.asset_tag_key)
    )
