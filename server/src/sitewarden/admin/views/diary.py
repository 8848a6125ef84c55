from wtforms import Form, StringField, widgets

from sitewarden.admin.fields import MultilineField, PickerField
from sitewarden.admin.filters import build_date_filter, build_site_filter
from sitewarden.admin.formatting import CaptionedText, format_date
from sitewarden.admin.pickers import SITE_PICKER
from sitewarden.admin.views.base import FormValues, UpsertView
from sitewarden.diary.models import DiaryEntry
from sitewarden.diary.schemas import DiaryItem
from sitewarden.diary.service import upsert_diary_entries


class DiaryForm(Form):
    site_external_id = PickerField("Site", SITE_PICKER)
    date = StringField("Date", widget=widgets.DateInput())
    weather = StringField("Weather (optional)", default="")
    headcount = StringField("Headcount", render_kw={"inputmode": "numeric"})
    work_done = MultilineField("Work done (optional)")
    incidents = MultilineField("Incidents (optional)")


class DiaryView(UpsertView, model=DiaryEntry):
    name = "Diary entry"
    name_plural = "Diaries"
    icon = "notebook"
    description = "One entry a day for each site, newest first."
    empty_message = "Add an entry for supervisors to read in the app."

    column_labels = {
        "site.name": "Entry",
        "weather": "Weather",
        "headcount": "Headcount",
        "work_done": "Work done",
        "incidents": "Incidents",
    }
    column_formatters = {
        "site.name": lambda entry, _: CaptionedText(format_date(entry.date), entry.site.name),
    }
    column_default_sort = ("date", True)
    column_filters = [build_site_filter(DiaryEntry.site_id), build_date_filter(DiaryEntry.date)]

    form = DiaryForm
    item_schema = DiaryItem
    upsert_items = upsert_diary_entries
    key_names = ["site_external_id", "date"]
    duplicate_key_message = "This site already has an entry for this date."

    def get_derived_values(self, record: DiaryEntry) -> FormValues:
        return {"site_external_id": record.site.external_id}
