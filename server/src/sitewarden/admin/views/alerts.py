from typing import Any
from uuid import uuid4

from sqladmin import Flash
from sqlalchemy import Select
from starlette.requests import Request
from wtforms import Form, HiddenField

from sitewarden.admin.fields import ChoiceField, MultilineField, PickerField, list_enum_choices
from sitewarden.admin.filters import build_enum_filter, build_site_filter
from sitewarden.admin.formatting import Badge, format_local_time
from sitewarden.admin.pickers import SITE_PICKER
from sitewarden.admin.validation import convert_validation_errors
from sitewarden.admin.views.base import FormValues, ListView
from sitewarden.admin.web import begin_transaction
from sitewarden.alerts.models import Alert, AlertSource, Severity
from sitewarden.alerts.schemas import AlertItem
from sitewarden.alerts.service import create_external_alerts

SEVERITY_BADGES = {
    Severity.INFO: Badge("Info", "info", "info-circle"),
    Severity.WARNING: Badge("Warning", "warning", "alert-triangle"),
    Severity.CRITICAL: Badge("Critical", "critical", "alert-hexagon"),
}


class AlertForm(Form):
    site_external_id = PickerField("Site", SITE_PICKER)
    severity = ChoiceField("Severity", list_enum_choices(Severity), default=Severity.INFO)
    message = MultilineField(
        "Message", description="Everyone assigned to the site gets it at once. It can’t be edited."
    )
    # Generated with the page, so that submitting the same form twice raises one alert.
    external_id = HiddenField(default=lambda: f"manual-{uuid4()}")


class AlertView(ListView, model=Alert):
    icon = "bell"
    description = "Unresolved alerts. Supervisors acknowledge and resolve them in the app."
    empty_message = "Nothing is unresolved. Raise an alert to tell everyone at a site."

    list_template = "alert_list.html"
    column_labels = {
        "message": "Message",
        "severity": "Severity",
        "site.name": "Site",
        "source": "Source",
        "created_at": "Raised",
        "state": "Status",
    }
    column_formatters = {
        "severity": lambda alert, _: SEVERITY_BADGES[alert.severity],
        "source": lambda alert, _: alert.source.capitalize(),
        "created_at": lambda alert, _: format_local_time(alert.created_at, alert.site.timezone),
        "state": lambda alert, _: alert.state.capitalize(),
    }
    column_default_sort = ("created_at", True)
    column_sortable_list = ["severity", "created_at"]
    column_filters = [
        build_site_filter(Alert.site_id),
        build_enum_filter("Severity", Alert.severity, list_enum_choices(Severity)),
    ]

    can_create = True
    form = AlertForm
    create_template = "alert_form.html"

    def list_query(self, request: Request) -> Select[Any]:
        return super().list_query(request).where(Alert.resolved_at.is_(None))

    async def insert_model(self, request: Request, data: FormValues) -> Alert:
        with convert_validation_errors():
            item = AlertItem(**data, source=AlertSource.SYSTEM)
            async with begin_transaction(request) as session:
                [alert_id] = await create_external_alerts(session, [item])
                alert = await session.get_one(Alert, alert_id)
        Flash.success(request, "Alert raised.")
        return alert
