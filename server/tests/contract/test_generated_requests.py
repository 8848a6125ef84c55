"""Sends the valid and invalid requests that Schemathesis derives from the OpenAPI document."""

import httpx
import requests
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from tests.access.expectations import list_authorized_identities
from tests.support.routes import API, BASE_URL, build_request_template, substitute_references

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {
            "mode": "all",
            "max-examples": 7,
            "database": "none",
            "with-security-parameters": False,
        },
        "phases": {"coverage": {"enabled": False}},
    }
)
SCHEMA = schemathesis.openapi.from_dict(API.openapi(), config=CONFIG)
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

# A random value in one of these fields would end nearly every request with 404 or 422.
STORED_VALUES = {
    "siteId": "{site_id}",
    "userId": "{user_id}",
    "holderId": "{user_id}",
    "toUserId": "{recipient_id}",
    "deviceId": "{device_id}",
    "path": "{photo_path}",
    "photoPath": "{photo_path}",
    "photoPaths": ["{photo_path}"],
    "siteExternalId": "{site_external_id}",
    "siteExternalIds": ["{site_external_id}"],
    "userExternalId": "{user_external_id}",
    "sensorExternalId": "{sensor_external_id}",
    "refreshToken": "{refresh_token}",
    "email": "robin@example.com",
    "timezone": "Europe/Berlin",
    "date": "2026-05-11",
    "from": "2026-05-11",
    "to": "2026-05-17",
    "cursor": "",
}


def replace_fields(value, replacements):
    if isinstance(value, dict):
        return {
            name: replacements.get(name, replace_fields(item, replacements))
            for name, item in value.items()
        }
    if isinstance(value, list):
        return [replace_fields(item, replacements) for item in value]
    return value


def build_request(case, scenario):
    route = case.operation.label
    stored_values = substitute_references(STORED_VALUES, scenario.references)
    case.query = replace_fields(case.query, stored_values)
    case.body = replace_fields(case.body, stored_values)
    headers = scenario.headers[list_authorized_identities(route)[0]]
    url = substitute_references(build_request_template(route)["url"], scenario.references)
    options = case.as_transport_kwargs(BASE_URL, headers) | {"url": url}
    request = requests.Request(**options).prepare()
    return httpx.Request(request.method, request.url, headers=request.headers, content=request.body)


@SCHEMA.parametrize()
@settings(deadline=None, suppress_health_check=list(HealthCheck))
async def test_response_conforms_to_schema(case, scenario, send_request):
    response = await send_request(build_request(case, scenario))

    case.validate_response(response, checks=CHECKS)
