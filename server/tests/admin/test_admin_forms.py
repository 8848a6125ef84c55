import pytest
from sqlalchemy import select

from sitewarden.devices.models import Device
from sitewarden.diary.models import DiaryEntry
from sitewarden.realtime.events import EventName
from sitewarden.sensors.models import Sensor
from sitewarden.sites.models import Feature, Site
from tests.support.admin import get_field_errors, submit_form

SITE_VALUES = {
    "name": "South Pier",
    "external_id": "south",
    "lat": "60.16",
    "lng": "24.95",
    "timezone": "Europe/Helsinki",
    "features": ["updates", "diary"],
}
USER_VALUES = {
    "display_name": "Robin Rigger",
    "external_id": "robin",
    "email": "robin@example.com",
    "role": "worker",
    "trade": "Rigger",
    "active": "y",
}
DEVICE_VALUES = {"asset_tag": "SW-1", "name": "Two-way radio", "type": "Radio", "serial": ""}

SELECT_THRESHOLDS = select(Sensor.warning_threshold, Sensor.critical_threshold)


@pytest.fixture
def sensor_values(site):
    return {
        "name": "East gate",
        "external_id": "noise-1",
        "site_external_id": site.external_id,
        "metric": "noise",
        "warning_threshold": "",
        "critical_threshold": "",
    }


@pytest.fixture
def diary_values(site):
    return {"site_external_id": site.external_id, "date": "2026-05-11", "headcount": "12"}


async def test_site_form_creates_site(admin_browser, session):
    await submit_form(admin_browser, "/site/create", SITE_VALUES)

    site = await session.scalar(select(Site))
    assert (site.name, site.lat) == ("South Pier", 60.16)
    assert site.features == [Feature.UPDATES, Feature.DIARY]


async def test_unchecking_every_feature_stores_none(admin_browser, session, site):
    await submit_form(admin_browser, f"/site/edit/{site.id}", SITE_VALUES | {"features": None})

    assert await session.scalar(select(Site.features)) == []


async def test_invalid_form_reports_every_field(admin_browser):
    values = SITE_VALUES | {"name": " ", "lat": "91", "lng": "east"}

    response = await submit_form(admin_browser, "/site/create", values)

    assert get_field_errors(response) == {
        "name": "This field is required.",
        "lat": "Must be less than or equal to 90.",
        "lng": "Must be a number, such as 12.5.",
    }


async def test_invalid_form_keeps_input(admin_browser, site):
    values = USER_VALUES | {"email": "robin@", "site_external_ids": [site.external_id]}

    response = await submit_form(admin_browser, "/user/create", values)

    assert 'value="robin@"' in response.text
    assert f'<option value="{site.external_id}" selected>{site.name}' in response.text


async def test_new_site_does_not_overwrite_existing_id(admin_browser, session, site):
    values = SITE_VALUES | {"external_id": site.external_id}

    response = await submit_form(admin_browser, "/site/create", values)

    assert get_field_errors(response) == {"external_id": "This ID is already in use."}
    assert await session.scalar(select(Site.name)) == site.name


async def test_edit_keeps_external_id(admin_browser, session, site):
    await submit_form(admin_browser, f"/site/edit/{site.id}", SITE_VALUES)

    rows = await session.execute(select(Site.external_id, Site.name))
    assert rows.all() == [(site.external_id, "South Pier")]


async def test_closing_site_publishes_live_event(admin_browser, site, worker, connect_socket):
    socket = await connect_socket(worker)

    await submit_form(admin_browser, f"/site/edit/{site.id}", SITE_VALUES | {"closed": "y"})

    assert (await socket.wait_for_event(EventName.SITE_UPDATED))["id"] == str(site.id)


async def test_user_form_rejects_email_in_use(admin_browser, worker):
    values = USER_VALUES | {"email": worker.email}

    response = await submit_form(admin_browser, "/user/create", values)

    assert get_field_errors(response) == {"email": f"'{worker.email}' belongs to another user."}


async def test_removing_every_site_unassigns_user(admin_browser, client, worker, worker_headers):
    await submit_form(admin_browser, f"/user/edit/{worker.id}", USER_VALUES)

    response = await client.get("/sites", headers=worker_headers)
    assert response.json()["items"] == []


async def test_deactivating_user_ends_access(admin_browser, client, worker, worker_headers):
    await submit_form(admin_browser, f"/user/edit/{worker.id}", USER_VALUES | {"active": None})

    response = await client.get("/me", headers=worker_headers)
    assert response.json()["code"] == "account_inactive"


async def test_new_sensor_without_thresholds_gets_defaults(admin_browser, session, sensor_values):
    await submit_form(admin_browser, "/sensor/create", sensor_values)

    assert (await session.execute(SELECT_THRESHOLDS)).one() == (80, 85)


async def test_emptying_thresholds_removes_them(admin_browser, session, sensor_values):
    await submit_form(admin_browser, "/sensor/create", sensor_values)
    sensor_id = await session.scalar(select(Sensor.id))

    await submit_form(admin_browser, f"/sensor/edit/{sensor_id}", sensor_values)

    assert (await session.execute(SELECT_THRESHOLDS)).one() == (None, None)


async def test_sensor_form_rejects_warning_above_critical(admin_browser, sensor_values):
    values = sensor_values | {"warning_threshold": "90", "critical_threshold": "85"}

    response = await submit_form(admin_browser, "/sensor/create", values)

    assert list(get_field_errors(response)) == ["warning_threshold"]


async def test_device_form_rejects_tag_that_differs_only_in_case(admin_browser, session):
    await submit_form(admin_browser, "/device/create", DEVICE_VALUES)
    values = DEVICE_VALUES | {"asset_tag": "sw-1", "name": "Laser level"}

    response = await submit_form(admin_browser, "/device/create", values)

    assert get_field_errors(response) == {"asset_tag": "This asset tag is already in use."}
    assert list(await session.scalars(select(Device.name))) == ["Two-way radio"]


async def test_diary_form_stores_lf_line_ends(admin_browser, session, diary_values):
    values = diary_values | {"work_done": "Poured slab\r\nStruck formwork"}

    await submit_form(admin_browser, "/diary-entry/create", values)

    assert await session.scalar(select(DiaryEntry.work_done)) == "Poured slab\nStruck formwork"


async def test_diary_form_rejects_second_entry_for_date(admin_browser, diary_values):
    await submit_form(admin_browser, "/diary-entry/create", diary_values)

    response = await submit_form(admin_browser, "/diary-entry/create", diary_values)

    assert get_field_errors(response) == {"date": "This site already has an entry for this date."}
