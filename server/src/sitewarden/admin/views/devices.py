from typing import Any

from anyio import to_thread
from sqladmin import expose
from sqlalchemy import Select, func
from starlette.requests import Request
from starlette.responses import Response
from wtforms import Form, StringField

from sitewarden.admin.fields import list_enum_choices
from sitewarden.admin.filters import build_enum_filter
from sitewarden.admin.formatting import Badge, CaptionedText
from sitewarden.admin.labels import MAX_LABEL_COUNT, build_label_sheets
from sitewarden.admin.views.base import RECORD_ID_ADAPTER, UpsertView
from sitewarden.database import match_any
from sitewarden.devices.models import Device, DeviceStatus
from sitewarden.devices.schemas import DeviceItem
from sitewarden.devices.service import upsert_devices

STATUS_BADGES = {
    DeviceStatus.AVAILABLE: Badge("Available", "success", "circle-check"),
    DeviceStatus.ISSUED: Badge("Issued", "info", "user"),
    DeviceStatus.REPAIR: Badge("Repair", "warning", "tool"),
    DeviceStatus.RETIRED: Badge("Retired", "neutral", "circle-minus"),
}


class DeviceForm(Form):
    name = StringField("Name")
    asset_tag = StringField(
        "Asset tag", description="Printed on the label. A storekeeper can change it in the app."
    )
    type = StringField("Type", description="Such as Radio or Power tool.")
    serial = StringField("Serial number (optional)", default="")


class DeviceView(UpsertView, model=Device):
    icon = "box"
    description = "The inventory and its QR labels. Storekeepers issue devices in the app."
    empty_message = "Add a device, then print its label."

    list_template = "device_list.html"
    page_size_options = [UpsertView.page_size, MAX_LABEL_COUNT]
    column_labels = {
        "asset_tag_key": "Asset tag",
        "name": "Device",
        "serial": "Serial number",
        "status": "Status",
    }
    column_formatters = {
        "asset_tag_key": lambda device, _: device.asset_tag,
        "name": lambda device, _: CaptionedText(device.name, device.type),
        "status": lambda device, _: STATUS_BADGES[device.status],
    }
    column_default_sort = "asset_tag_key"
    column_sortable_list = ["asset_tag_key", "name", "status"]
    search_label = "Name, asset tag or serial"
    column_filters = [build_enum_filter("Status", Device.status, list_enum_choices(DeviceStatus))]

    form = DeviceForm
    item_schema = DeviceItem
    upsert_items = upsert_devices
    key_names = ["asset_tag"]
    duplicate_key_message = "This asset tag is already in use."

    def list_query(self, request: Request) -> Select[Any]:
        statement = super().list_query(request)
        if selected_ids := request.query_params.getlist("id"):
            device_ids = map(RECORD_ID_ADAPTER.validate_python, selected_ids)
            return statement.where(match_any(Device.id, device_ids))
        return statement

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(func.strpos(Device.search_text, func.lower(term.strip())) > 0)

    @expose("/labels")
    async def render_labels(self, request: Request) -> Response:
        """Takes the list's query parameters, so it prints the devices that the list shows."""
        pagination = await self.list(request)
        sheets = await to_thread.run_sync(build_label_sheets, pagination.rows)
        context = {"model_view": self, "pagination": pagination, "sheets": sheets}
        return await self.templates.TemplateResponse(request, "labels.html", context)
