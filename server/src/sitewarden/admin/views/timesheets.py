import secrets
from typing import Any

from sqladmin import ModelValidationError, expose
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from wtforms import Form, StringField, widgets

from sitewarden.admin.fields import EXTERNAL_ID_DESCRIPTION, OptionalField, PickerField
from sitewarden.admin.filters import build_date_filter, build_reference_filter, build_site_filter
from sitewarden.admin.formatting import Badge, CaptionedText, format_local_time
from sitewarden.admin.local_times import format_input_time, parse_input_time
from sitewarden.admin.pickers import SITE_PICKER, USER_PICKER
from sitewarden.admin.views.base import FormValues, UpsertView
from sitewarden.admin.web import begin_transaction
from sitewarden.sites.models import Site
from sitewarden.timesheets.models import INDEXED_DATE, TimesheetEntry
from sitewarden.timesheets.schemas import TimesheetItem
from sitewarden.timesheets.service import delete_timesheet_entry, upsert_timesheets


class TimesheetForm(Form):
    user_external_id = PickerField("User", USER_PICKER)
    site_external_id = PickerField("Site", SITE_PICKER)
    clock_in = StringField(
        "Clock-in", description="In the site’s local time.", widget=widgets.DateTimeLocalInput()
    )
    clock_out = OptionalField(
        "Clock-out (optional)",
        description="Leave empty while the shift is in progress.",
        widget=widgets.DateTimeLocalInput(),
    )
    break_minutes = StringField("Break in minutes", default="0", render_kw={"inputmode": "numeric"})
    external_id = StringField(
        "Entry ID",
        default=lambda: f"manual-{secrets.token_hex(6)}",
        description=EXTERNAL_ID_DESCRIPTION,
    )


def format_clock_time(entry: TimesheetEntry, attribute_name: str) -> CaptionedText | Badge:
    time = getattr(entry, attribute_name)
    if time is None:
        return Badge("In progress", "info", "clock")
    date_text, time_text = format_local_time(time, entry.site.timezone)
    return CaptionedText(time_text, date_text)


class TimesheetView(UpsertView, model=TimesheetEntry):
    name = "Timesheet entry"
    name_plural = "Timesheets"
    icon = "clock"
    description = "Shifts, newest first, in each site’s local time."
    empty_message = "Entries come from time clocks and imports, or you can add one here."

    column_labels = {
        "user.display_name": "User",
        "site.name": "Site",
        "clock_in": "Clock-in",
        "clock_out": "Clock-out",
        "break_minutes": "Break",
    }
    column_formatters = {
        "user.display_name": lambda entry, _: CaptionedText(
            entry.user.display_name, entry.user.trade
        ),
        "clock_in": format_clock_time,
        "clock_out": format_clock_time,
        "break_minutes": lambda entry, _: f"{entry.break_minutes} min",
    }
    column_default_sort = ("clock_in", True)
    search_label = "Exact entry ID"
    column_filters = [
        build_reference_filter("User", TimesheetEntry.user_id, USER_PICKER),
        build_site_filter(TimesheetEntry.site_id),
        build_date_filter(INDEXED_DATE),
    ]

    form = TimesheetForm
    edit_template = "timesheet_form.html"
    item_schema = TimesheetItem
    upsert_items = upsert_timesheets

    def list_query(self, request: Request) -> Select[Any]:
        # Sorts first by the expression that the applicable index holds.
        is_scoped = request.query_params.get("user") or request.query_params.get("site")
        sort_date = TimesheetEntry.date if is_scoped else INDEXED_DATE
        return super().list_query(request).order_by(sort_date.desc())

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(TimesheetEntry.external_id == term.strip())

    def get_derived_values(self, record: TimesheetEntry) -> FormValues:
        return {
            "user_external_id": record.user.external_id,
            "site_external_id": record.site.external_id,
            "clock_in": format_input_time(record.clock_in, record.site.timezone),
            "clock_out": format_input_time(record.clock_out, record.site.timezone),
        }

    async def build_item(
        self, session: AsyncSession, values: FormValues, record: TimesheetEntry | None
    ) -> TimesheetItem:
        statement = select(Site.timezone).where(Site.external_id == values["site_external_id"])
        # Without a site the item is rejected below, whichever zone its times were read in.
        timezone = await session.scalar(statement) or "UTC"

        times = {}
        for name in ("clock_in", "clock_out"):
            stored_time = getattr(record, name, None)
            if values[name] == format_input_time(stored_time, timezone):
                # The input shows neither seconds nor which occurrence of a repeated hour it is.
                times[name] = stored_time
            elif values[name]:
                try:
                    times[name] = parse_input_time(values[name], timezone)
                except ValueError as error:
                    raise ModelValidationError(**{name: str(error)}) from error
        return TimesheetItem.model_validate(values | times)

    @expose("/{pk}/delete", methods=["POST"])
    async def delete_entry(self, request: Request) -> Response:
        entry = await self.load_record(request)
        async with begin_transaction(request) as session:
            await delete_timesheet_entry(session, entry.external_id)
        return self.redirect_to_list(request, "Timesheet entry deleted.")
