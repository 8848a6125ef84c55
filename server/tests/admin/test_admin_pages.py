from datetime import date

import pytest
from sqlalchemy import select

from dev.ports import LOOPBACK_HOST, find_free_port
from sitewarden.admin.views.sites import SiteView
from sitewarden.alerts.models import AlertState
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.api_keys.service import create_api_key
from sitewarden.diary.models import DiaryEntry
from sitewarden.main import create_app
from sitewarden.sensors.models import Metric, Sensor
from sitewarden.timesheets.models import TimesheetEntry
from sitewarden.users.models import Role
from tests.support.admin import create_browser, sign_in
from tests.support.devices import create_device
from tests.support.factories import create_alert, create_site, create_user, save_record
from tests.support.timesheets import create_entry

MARKUP = '"><b>text</b>'
ESCAPED_MARKUP = "&#34;&gt;&lt;b&gt;text&lt;/b&gt;"

EDITABLE_IDENTITIES = ["site", "user", "sensor", "device", "timesheet-entry", "diary-entry"]
LIST_PATHS = [f"/{identity}/list" for identity in [*EDITABLE_IDENTITIES, "alert", "api-key"]]
CREATE_PATHS = [f"/{identity}/create" for identity in [*EDITABLE_IDENTITIES, "alert"]]
EDIT_PATHS = [f"/{identity}/edit/{{{identity}}}" for identity in EDITABLE_IDENTITIES]


@pytest.fixture
async def markup_record_ids(session):
    """Creates one record of each kind with `MARKUP` as its text, keyed by view identity."""
    site = await create_site(session, name=MARKUP, external_id=MARKUP)
    user = await create_user(session, display_name=MARKUP, trade=MARKUP, sites=[site])
    sensor = Sensor(site_id=site.id, external_id=MARKUP, name=MARKUP, metric=Metric.NOISE)
    diary_texts = dict.fromkeys(["weather", "work_done", "incidents"], MARKUP)
    diary_entry = DiaryEntry(site_id=site.id, date=date(2026, 5, 11), headcount=1, **diary_texts)
    await create_api_key(session, MARKUP, ApiKeyScope.TELEMETRY)
    await create_alert(session, site, message=MARKUP)
    await create_entry(session, user, site)
    return {
        "site": site.id,
        "user": user.id,
        "sensor": (await save_record(session, sensor)).id,
        "device": (await create_device(session, name=MARKUP, asset_tag=MARKUP)).id,
        "diary-entry": (await save_record(session, diary_entry)).id,
        "timesheet-entry": await session.scalar(select(TimesheetEntry.id)),
    }


@pytest.mark.parametrize("path", ["/", "/password", "/device/labels", *LIST_PATHS, *CREATE_PATHS])
async def test_page_renders_without_records(admin_browser, path):
    response = await admin_browser.get(path)

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/device/labels", *LIST_PATHS, *EDIT_PATHS])
async def test_page_escapes_stored_text(admin_browser, markup_record_ids, path):
    response = await admin_browser.get(path.format_map(markup_record_ids))

    assert ESCAPED_MARKUP in response.text
    assert "<b>" not in response.text


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/user/edit/00000000-0000-4000-8000-000000000000", 404),
        ("/user/edit/not-an-id", 400),
        ("/user/list?search=%00", 400),
        ("/diary-entry/list?date=yesterday", 400),
        ("/device/labels?id=1", 400),
        ("/options/users?page=0", 400),
        ("/options/administrators", 404),
    ],
)
async def test_invalid_address_gets_error_page(admin_browser, path, expected_status):
    response = await admin_browser.get(path)

    assert response.status_code == expected_status
    assert "Go to overview" in response.text


async def test_unreachable_database_gets_error_page(settings):
    database_url = f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/sitewarden"
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    async with create_browser(app) as browser:
        response = await sign_in(browser)

    assert response.status_code == 503
    assert "The database isn’t answering" in response.text


@pytest.mark.parametrize(
    "parameters",
    [{"search": "%"}, {"site": "north"}, {"role": "Storekeeper"}, {"status": "Inactive"}],
)
async def test_user_list_shows_only_matches(admin_browser, session, worker, parameters):
    sites = [await create_site(session, external_id="north")]
    matching_user = await create_user(
        session, trade="100% remote", sites=sites, role=Role.STOREKEEPER, active=False
    )

    response = await admin_browser.get("/user/list", params=parameters)

    assert matching_user.email in response.text
    assert worker.email not in response.text


async def test_list_stops_counting_at_max_row_count(admin_browser, session, monkeypatch):
    monkeypatch.setattr(SiteView, "max_row_count", 2)
    for _ in range(3):
        await create_site(session)

    response = await admin_browser.get("/site/list", params={"pageSize": 1})

    assert "1–1 of 2 or more" in response.text


async def test_picker_returns_matching_options(admin_browser, session):
    await create_site(session, name="North Quay", external_id="north")
    await create_site(session, name="South Pier")

    response = await admin_browser.get("/options/sites", params={"term": "quay"})

    assert response.json()["results"] == [{"id": "north", "text": "North Quay"}]


async def test_overview_counts_sites_without_supervisor(admin_browser, session, supervisor):
    await create_site(session)
    await create_site(session, closed=True)

    response = await admin_browser.get("/")

    assert "1 without a supervisor" in response.text


async def test_alert_list_omits_resolved_alerts(admin_browser, session, site):
    await create_alert(session, site, message="Gate left open")
    await create_alert(session, site, message="Hoist fault", state=AlertState.RESOLVED)

    response = await admin_browser.get("/alert/list")

    assert "Gate left open" in response.text
    assert "Hoist fault" not in response.text


async def test_labels_cover_only_selected_devices(admin_browser, session):
    device = await create_device(session, asset_tag="SW-1")
    await create_device(session, asset_tag="SW-2")

    response = await admin_browser.get("/device/labels", params={"id": str(device.id)})

    assert "QR code of SW-1" in response.text
    assert "SW-2" not in response.text


@pytest.mark.parametrize(("device_count", "expected_sheet_count"), [(21, 1), (22, 2)])
async def test_sheet_holds_21_labels(admin_browser, session, device_count, expected_sheet_count):
    for _ in range(device_count):
        await create_device(session)

    response = await admin_browser.get("/device/labels")

    assert response.text.count('class="sheet"') == expected_sheet_count
