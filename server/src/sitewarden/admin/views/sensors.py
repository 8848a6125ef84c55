from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import BooleanField, Form, StringField

from sitewarden.admin.fields import ChoiceField, OptionalField, PickerField
from sitewarden.admin.filters import build_enum_filter, build_site_filter
from sitewarden.admin.formatting import CaptionedText, build_activity_badge, format_local_time
from sitewarden.admin.pickers import SITE_PICKER
from sitewarden.admin.views.base import FormValues, UpsertView
from sitewarden.sensors.metrics import METRICS
from sitewarden.sensors.models import Sensor
from sitewarden.sensors.schemas import SensorItem
from sitewarden.sensors.service import THRESHOLD_FIELDS, upsert_sensors

METRIC_CHOICES = [(key.value, f"{metric.label} ({metric.unit})") for key, metric in METRICS.items()]


class SensorForm(Form):
    name = StringField("Name", description="Where it stands, such as East gate.")
    external_id = StringField(
        "Sensor ID", description="The sensor sends it with each reading. It can’t be changed later."
    )
    site_external_id = PickerField("Site", SITE_PICKER)
    metric = ChoiceField("Measures", METRIC_CHOICES)
    warning_threshold = OptionalField("Warning threshold (optional)")
    critical_threshold = OptionalField("Critical threshold (optional)")
    active = BooleanField(
        "Active", default=True, description="Turn off to remove the sensor from the app."
    )


def format_threshold(sensor: Sensor, attribute_name: str) -> str:
    value = getattr(sensor, attribute_name)
    return "" if value is None else f"{value:g} {METRICS[sensor.metric].unit}"


class SensorView(UpsertView, model=Sensor):
    icon = "activity-heartbeat"
    description = "What each site measures, and the levels that raise an alert."
    empty_message = "Add a sensor before it starts to send readings."

    column_labels = {
        "name": "Sensor",
        "site.name": "Site",
        "metric": "Measures",
        "warning_threshold": "Warning",
        "critical_threshold": "Critical",
        "latest_at": "Last reading",
        "active": "Status",
    }
    column_formatters = {
        "name": lambda sensor, _: CaptionedText(sensor.name, sensor.external_id),
        "metric": lambda sensor, _: METRICS[sensor.metric].label,
        "warning_threshold": format_threshold,
        "critical_threshold": format_threshold,
        "latest_at": lambda sensor, _: (
            sensor.latest_at and format_local_time(sensor.latest_at, sensor.site.timezone)
        ),
        "active": lambda sensor, _: build_activity_badge(sensor.active),
    }
    column_default_sort = [("site.name", False), ("name", False)]
    column_sortable_list = ["name", "site.name", "metric", "latest_at"]
    column_searchable_list = ["name", "external_id"]
    search_label = "Name or ID"
    column_filters = [
        build_site_filter(Sensor.site_id),
        build_enum_filter("Measures", Sensor.metric, METRIC_CHOICES),
    ]

    form = SensorForm
    create_template = "sensor_form.html"
    edit_template = "sensor_form.html"
    item_schema = SensorItem
    upsert_items = upsert_sensors

    def get_derived_values(self, record: Sensor) -> FormValues:
        return {"site_external_id": record.site.external_id}

    async def build_item(
        self, session: AsyncSession, values: FormValues, record: Sensor | None
    ) -> SensorItem:
        if record is None and all(values[name] is None for name in THRESHOLD_FIELDS):
            # Omitted thresholds get the metric's defaults; None would disable its alerts.
            values = {name: values[name] for name in values.keys() - THRESHOLD_FIELDS}
        return SensorItem.model_validate(values)

    async def create_context(self, request: Request) -> dict[str, Any]:
        return {"metrics": METRICS.values()}

    edit_context = create_context
