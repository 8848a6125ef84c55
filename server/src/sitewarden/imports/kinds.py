"""The kinds of import file, and the headers that name their fields."""

from collections.abc import Awaitable, Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.batches import UpsertResult
from sitewarden.devices.schemas import DeviceItem
from sitewarden.devices.service import upsert_devices
from sitewarden.diary.schemas import DiaryItem
from sitewarden.diary.service import upsert_diary_entries
from sitewarden.schemas import RequestModel
from sitewarden.sensors.schemas import SensorItem
from sitewarden.sensors.service import upsert_sensors
from sitewarden.sites.schemas import SiteItem
from sitewarden.sites.service import upsert_sites
from sitewarden.timesheets.schemas import TimesheetItem
from sitewarden.timesheets.service import upsert_timesheets
from sitewarden.users.schemas import UserItem
from sitewarden.users.service import upsert_users


class ImportKind(StrEnum):
    SITES = auto()
    USERS = auto()
    SENSORS = auto()
    DEVICES = auto()
    TIMESHEETS = auto()
    DIARY = auto()


def normalize_name(name: object) -> str:
    """Removes case, spaces and punctuation."""
    return "".join(filter(str.isalnum, str(name).casefold()))


@dataclass(frozen=True)
class Importer:
    item_type: type[RequestModel]
    upsert_items: Callable[[AsyncSession, Sequence[Any]], Awaitable[UpsertResult]]
    synonyms: Mapping[str, str]
    key_field: str = "external_id"
    get_key: Callable[[Any], Hashable] = lambda item: item.external_id

    @cached_property
    def fields_by_header(self) -> dict[str, str]:
        """Maps each accepted header, normalized, to a field name of `item_type`."""
        headers = {**self.synonyms, **{name: name for name in self.item_type.model_fields}}
        return {normalize_name(header): name for header, name in headers.items()}


SITE_SYNONYMS = {"Site": "site_external_id", "Site ID": "site_external_id"}

IMPORTERS = {
    ImportKind.SITES: Importer(
        SiteItem,
        upsert_sites,
        synonyms={
            "ID": "external_id",
            "Site ID": "external_id",
            "Site Name": "name",
            "Latitude": "lat",
            "Longitude": "lng",
            "Lon": "lng",
        },
    ),
    ImportKind.USERS: Importer(
        UserItem,
        upsert_users,
        synonyms={
            "ID": "external_id",
            "Employee ID": "external_id",
            "User ID": "external_id",
            "Email Address": "email",
            "Name": "display_name",
            "Full Name": "display_name",
            "Phone Number": "phone",
            "Mobile": "phone",
            "Sites": "site_external_ids",
            "Site IDs": "site_external_ids",
        },
    ),
    ImportKind.SENSORS: Importer(
        SensorItem,
        upsert_sensors,
        synonyms={"ID": "external_id", "Sensor ID": "external_id", **SITE_SYNONYMS},
    ),
    ImportKind.DEVICES: Importer(
        DeviceItem,
        upsert_devices,
        synonyms={
            "Tag": "asset_tag",
            "Category": "type",
            "Serial Number": "serial",
            "Serial No": "serial",
        },
        key_field="asset_tag",
        get_key=lambda item: item.asset_tag.lower(),
    ),
    ImportKind.TIMESHEETS: Importer(
        TimesheetItem,
        upsert_timesheets,
        synonyms={
            "ID": "external_id",
            "Employee ID": "user_external_id",
            "User ID": "user_external_id",
            "Start": "clock_in",
            "End": "clock_out",
            "Break": "break_minutes",
            **SITE_SYNONYMS,
        },
    ),
    ImportKind.DIARY: Importer(
        DiaryItem,
        upsert_diary_entries,
        synonyms=SITE_SYNONYMS,
        key_field="date",
        get_key=lambda item: (item.site_external_id, item.date),
    ),
}
