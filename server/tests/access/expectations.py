"""The status that each identity gets for each route's valid request.

It is written independently of `sitewarden.access.table`, so that a change there fails a test.
"""

from tests.support.scenario import Identity


def expect_public(status):
    return dict.fromkeys(Identity, status)


def expect_users(worker, colleague, supervisor, storekeeper, other_site_supervisor):
    return expect_public(401) | {
        Identity.WORKER: worker,
        Identity.COLLEAGUE: colleague,
        Identity.SUPERVISOR: supervisor,
        Identity.STOREKEEPER: storekeeper,
        Identity.OTHER_SITE_SUPERVISOR: other_site_supervisor,
        Identity.INACTIVE_USER: 403,
    }


def expect_keys(back_office, telemetry):
    return expect_public(401) | {
        Identity.BACK_OFFICE_KEY: back_office,
        Identity.TELEMETRY_KEY: telemetry,
    }


EXPECTED_STATUSES = {
    "GET /health": expect_public(200),
    "GET /ready": expect_public(200),
    "GET /openapi.json": expect_public(200),
    "POST /auth/start": expect_public(202),
    "POST /auth/verify": expect_public(200),
    "POST /auth/refresh": expect_public(200),
    "POST /auth/sign-out": expect_public(204),
    # Profile. 422: the file is the worker's upload. 409: only the worker shares their location.
    "GET /me": expect_users(200, 200, 200, 200, 200),
    "PATCH /me": expect_users(200, 422, 422, 422, 422),
    "PUT /me/location": expect_users(204, 409, 409, 409, 409),
    "GET /me/documents": expect_users(200, 200, 200, 200, 200),
    "POST /me/documents": expect_users(201, 422, 422, 422, 422),
    "DELETE /me/documents/{document_id}": expect_users(204, 404, 404, 404, 404),
    "GET /users": expect_users(200, 200, 200, 200, 200),
    # Sites
    "GET /sites": expect_users(200, 200, 200, 200, 200),
    "GET /sites/{site_id}": expect_users(200, 200, 200, 200, 404),
    "GET /sites/{site_id}/equipment": expect_users(403, 403, 200, 200, 404),
    "GET /sites/{site_id}/presence": expect_users(403, 403, 200, 403, 404),
    "GET /sites/{site_id}/readings": expect_users(403, 403, 200, 403, 404),
    "GET /sites/{site_id}/forecast": expect_users(403, 403, 200, 403, 404),
    "GET /sites/{site_id}/diary": expect_users(403, 403, 200, 403, 404),
    "GET /diary/recent": expect_users(200, 200, 200, 200, 200),
    "GET /stats": expect_users(403, 403, 200, 403, 404),
    "GET /timesheets": expect_users(200, 403, 200, 403, 404),
    # Alerts
    "GET /alerts": expect_users(200, 200, 200, 200, 200),
    "GET /alerts/unread-count": expect_users(200, 200, 200, 200, 200),
    "POST /alerts/read-all": expect_users(204, 204, 204, 204, 204),
    "GET /alerts/{alert_id}": expect_users(200, 200, 200, 200, 404),
    "POST /alerts/{alert_id}/read": expect_users(204, 204, 204, 204, 404),
    "POST /alerts/{alert_id}/ack": expect_users(403, 403, 200, 403, 404),
    "POST /alerts/{alert_id}/resolve": expect_users(403, 403, 200, 403, 404),
    # Updates
    "GET /sites/{site_id}/updates": expect_users(200, 200, 200, 200, 404),
    "POST /sites/{site_id}/updates": expect_users(201, 201, 201, 201, 404),
    "GET /updates/{update_id}": expect_users(200, 200, 200, 200, 404),
    "GET /updates/{update_id}/comments": expect_users(200, 200, 200, 200, 404),
    "POST /updates/{update_id}/comments": expect_users(201, 201, 201, 201, 404),
    "POST /media": expect_users(201, 201, 201, 201, 201),
    "GET /media/{path}": expect_users(200, 200, 200, 200, 404),
    # Devices
    "GET /devices": expect_users(200, 200, 200, 200, 200),
    "GET /devices/counts": expect_users(403, 403, 403, 200, 403),
    "GET /devices/{device_id}": expect_users(200, 404, 200, 200, 404),
    "GET /devices/{device_id}/events": expect_users(200, 404, 200, 200, 404),
    "POST /devices/{device_id}/confirm-receipt": expect_users(200, 404, 403, 403, 404),
    "POST /devices": expect_users(403, 403, 403, 201, 403),
    "PATCH /devices/{device_id}": expect_users(403, 403, 403, 200, 403),
    "DELETE /devices/{device_id}": expect_users(403, 403, 403, 204, 403),
    "POST /devices/{device_id}/issue": expect_users(403, 403, 403, 200, 403),
    "POST /devices/{device_id}/return": expect_users(403, 403, 403, 200, 403),
    "POST /devices/{device_id}/complete-repair": expect_users(403, 403, 403, 200, 403),
    "POST /devices/{device_id}/retire": expect_users(403, 403, 403, 200, 403),
    # Handovers
    "GET /handovers": expect_users(200, 200, 200, 200, 200),
    "GET /handovers/pending-count": expect_users(200, 200, 200, 200, 200),
    "POST /handovers": expect_users(201, 404, 403, 403, 404),
    "POST /handovers/{handover_id}/approve": expect_users(403, 403, 200, 200, 404),
    "POST /handovers/{handover_id}/reject": expect_users(403, 403, 200, 200, 404),
    "POST /handovers/{handover_id}/cancel": expect_users(200, 404, 403, 403, 404),
    # Integration
    "PUT /integration/sites": expect_keys(200, 403),
    "PUT /integration/users": expect_keys(200, 403),
    "PUT /integration/sensors": expect_keys(200, 403),
    "PUT /integration/diary": expect_keys(200, 403),
    "PUT /integration/devices": expect_keys(200, 403),
    "PUT /integration/timesheets": expect_keys(200, 403),
    "DELETE /integration/timesheets/{external_id}": expect_keys(204, 403),
    "POST /integration/alerts": expect_keys(200, 200),
    "POST /integration/readings": expect_keys(200, 200),
}

# The routes that a site's supervisor loses with each feature.
FEATURE_ROUTES = {
    "updates": {
        "GET /sites/{site_id}/updates",
        "POST /sites/{site_id}/updates",
        "GET /updates/{update_id}",
        "GET /updates/{update_id}/comments",
        "POST /updates/{update_id}/comments",
        "GET /media/{path}",
    },
    "diary": {"GET /sites/{site_id}/diary"},
    "environment": {"GET /sites/{site_id}/readings", "GET /sites/{site_id}/forecast"},
    "equipment": {
        "GET /sites/{site_id}/equipment",
        "GET /devices/{device_id}",
        "GET /devices/{device_id}/events",
    },
    "timesheets": {"GET /timesheets"},
    "stats": {"GET /stats"},
}


def list_authorized_identities(route):
    return [identity for identity, status in EXPECTED_STATUSES[route].items() if status < 300]
