"""The application's routes, and a valid request for each.

A `{name}` in a request is a reference to a value of `Scenario.references`.
"""

from fastapi.routing import iter_route_contexts

from sitewarden.main import create_api
from tests.support.media import PDF_CONTENT
from tests.support.timesheets import WEEK

BASE_URL = "http://localhost"
API = create_api()
ROUTES = sorted(
    f"{method} {route.path_format}"
    for route in iter_route_contexts(API.routes)
    for method in route.methods
)

AT_SITE = {"siteExternalId": "{site_external_id}"}
POSITION = {"lat": 60.17, "lng": 24.94}
DEVICE_ITEM = {"assetTag": "DR-01", "type": "Power tool", "name": "Drill", "serial": "A1"}
DIARY_ITEM = AT_SITE | {
    "date": "2026-05-11",
    "weather": "Dry",
    "headcount": 12,
    "workDone": "Slab poured",
    "incidents": "None",
}


def build_batch(**item):
    return {"items": [item]}


# Any other path parameter is a reference of its own name.
PATH_PARAMETERS = {
    "POST /alerts/{alert_id}/resolve": {"alert_id": "{acknowledged_alert_id}"},
    "DELETE /devices/{device_id}": {"device_id": "{available_device_id}"},
    "POST /devices/{device_id}/issue": {"device_id": "{available_device_id}"},
    "POST /devices/{device_id}/retire": {"device_id": "{available_device_id}"},
    "POST /devices/{device_id}/complete-repair": {"device_id": "{damaged_device_id}"},
    "DELETE /integration/timesheets/{external_id}": {"external_id": "{entry_external_id}"},
    "GET /media/{path}": {"path": "{photo_path}"},
}

QUERIES = {
    "GET /sites/{site_id}/diary": {"date": DIARY_ITEM["date"]},
    "GET /stats": {"siteId": "{site_id}", "period": "7d"},
    "GET /timesheets": {"siteId": "{site_id}", "userId": "{user_id}", **WEEK},
}

BODIES = {
    "POST /auth/start": {"email": "{email}"},
    "POST /auth/verify": {"email": "{email}", "code": "{code}"},
    "POST /auth/refresh": {"refreshToken": "{refresh_token}"},
    "POST /auth/sign-out": {"refreshToken": "{refresh_token}"},
    "PATCH /me": {
        "phone": "+358 40 123 4567",
        "photoPath": "{photo_path}",
        "shareLocation": True,
        "pushToken": "fcm:token",
    },
    "PUT /me/location": POSITION,
    "POST /me/documents": {
        "docType": "license",
        "fileName": "Crane licence.jpg",
        "path": "{photo_path}",
        "expiresOn": "2030-01-31",
    },
    "POST /alerts/{alert_id}/resolve": {"note": "Gate closed"},
    "POST /sites/{site_id}/updates": {
        "id": None,
        "category": "safety",
        "text": "Guard rail missing",
        "photoPaths": [],
    },
    "POST /updates/{update_id}/comments": {"id": None, "text": "On my way"},
    "POST /devices": DEVICE_ITEM,
    "PATCH /devices/{device_id}": DEVICE_ITEM,
    "POST /devices/{device_id}/issue": {"userId": "{user_id}"},
    "POST /devices/{device_id}/return": {"condition": "good", "expectedHolderId": "{user_id}"},
    "POST /handovers": {"deviceId": "{device_id}", "toUserId": "{recipient_id}", "reason": "Leave"},
    "PUT /integration/devices": build_batch(**DEVICE_ITEM),
    "PUT /integration/diary": build_batch(**DIARY_ITEM),
    "PUT /integration/sites": build_batch(
        **POSITION,
        externalId="site-2",
        name="South Quay",
        timezone="Europe/Berlin",
        features=["diary"],
        closed=False,
    ),
    "PUT /integration/users": build_batch(
        externalId="user-2",
        email="robin@example.com",
        displayName="Robin Taylor",
        role="worker",
        trade="Welder",
        phone="+358 40 123 4567",
        active=True,
        siteExternalIds=["{site_external_id}"],
    ),
    "PUT /integration/sensors": build_batch(
        **AT_SITE,
        externalId="sensor-2",
        name="East gate",
        metric="noise",
        warningThreshold=80,
        criticalThreshold=85,
        active=True,
    ),
    "PUT /integration/timesheets": build_batch(
        **AT_SITE,
        externalId="shift-2",
        userExternalId="{user_external_id}",
        clockIn="2026-05-12T07:00:00+03:00",
        clockOut="2026-05-12T15:00:00+03:00",
        breakMinutes=30,
    ),
    "POST /integration/alerts": build_batch(
        **AT_SITE, externalId="alert-2", source="system", severity="info", message="Gate open"
    ),
    "POST /integration/readings": build_batch(
        sensorExternalId="{sensor_external_id}", at="{now}", value=4.5
    ),
}


def build_request_template(route):
    """Returns the arguments of `httpx.Request` for a valid request to `route`."""
    method, path = route.split()
    return {
        "method": method,
        "url": BASE_URL + substitute_references(path, PATH_PARAMETERS.get(route, {})),
        "params": QUERIES.get(route, {}),
        "json": BODIES.get(route),
        "files": {"file": ("card.pdf", PDF_CONTENT)} if route == "POST /media" else None,
    }


def substitute_references(value, references):
    if isinstance(value, dict):
        return {key: substitute_references(item, references) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_references(item, references) for item in value]
    if isinstance(value, str):
        for name, replacement in references.items():
            value = value.replace(f"{{{name}}}", replacement)
    return value
