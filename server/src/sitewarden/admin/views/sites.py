from wtforms import BooleanField, Form, StringField

from sitewarden.admin.fields import EXTERNAL_ID_DESCRIPTION, CheckboxListField, ChoiceField
from sitewarden.admin.filters import build_choice_filter
from sitewarden.admin.formatting import Badge, CaptionedText
from sitewarden.admin.views.base import UpsertView
from sitewarden.sites.models import Feature, Site
from sitewarden.sites.schemas import SiteItem, get_timezone_names
from sitewarden.sites.service import upsert_sites

FEATURE_LABELS = {feature: feature.capitalize() for feature in Feature}
FEATURE_LABELS[Feature.STATS] = "Statistics"

OPEN_BADGE = Badge("Open", "success", "circle-check")
CLOSED_BADGE = Badge("Closed", "neutral", "lock")


class SiteForm(Form):
    name = StringField("Name")
    external_id = StringField("Site ID", description=EXTERNAL_ID_DESCRIPTION)
    lat = StringField("Latitude", description="In decimal degrees, such as 60.1699.")
    lng = StringField("Longitude", description="In decimal degrees, such as 24.9384.")
    timezone = ChoiceField(
        "Time zone",
        [(name, name.replace("_", " ")) for name in sorted(get_timezone_names())],
        description="Diary days and timesheet hours follow it.",
        render_kw={"data-searchable": True},
    )
    features = CheckboxListField(
        "Features",
        choices=list(FEATURE_LABELS.items()),
        default=list(Feature),
        description="The app shows these to each person whose role allows them.",
    )
    closed = BooleanField(
        "Closed", description="The site turns grey on the map. Its history stays."
    )


def format_features(site: Site) -> str:
    if set(site.features) == set(Feature):
        return "All"
    return ", ".join(FEATURE_LABELS[feature] for feature in site.features)


class SiteView(UpsertView, model=Site):
    icon = "map-pin"
    description = "Worksites and the features that each one uses."
    empty_message = "Add a site first, then assign users and sensors to it."

    column_labels = {
        "name": "Site",
        "timezone": "Time zone",
        "features": "Features",
        "closed": "Status",
    }
    column_formatters = {
        "name": lambda site, _: CaptionedText(site.name, site.external_id),
        "features": lambda site, _: format_features(site),
        "closed": lambda site, _: CLOSED_BADGE if site.closed else OPEN_BADGE,
    }
    column_default_sort = "name"
    column_sortable_list = ["name", "timezone", "closed"]
    column_searchable_list = ["name", "external_id"]
    search_label = "Name or ID"
    column_filters = [
        build_choice_filter("Status", {"Open": ~Site.closed, "Closed": Site.closed.is_(True)})
    ]

    form = SiteForm
    item_schema = SiteItem
    upsert_items = upsert_sites
