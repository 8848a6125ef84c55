"""Puts each kind of bad value into every field and parameter of every route's valid request."""

import json
import re
from base64 import urlsafe_b64encode
from urllib.parse import quote, urlencode

import httpx
import pytest

from tests.access.expectations import list_authorized_identities
from tests.support.routes import (
    API,
    BASE_URL,
    BODIES,
    ROUTES,
    build_batch,
    build_request_template,
    substitute_references,
)

# Each value is JSON source text, because Python cannot serialize all of them.
BAD_JSON_VALUES = {
    "nul": r'"a\u0000b"',
    "lone surrogate": r'"a\ud800b"',
    "deep nesting": "[" * 500 + "]" * 500,
    "huge integer": "9" * 400,
    "infinite number": "1e999",
    "long text": json.dumps("a" * 20_000),
}
BAD_JSON_BODIES = {
    "nesting over the recursion limit": b"[" * 100_000,
    "integer over the digit limit": b"9" * 100_000,
    "lone surrogate in a name": rb'{"\ud800": 1}',
    "invalid UTF-8": b'{"text": "\xff"}',
    "truncated": b'{"text": ',
}
BAD_PARAMETER_VALUES = {"nul": "a\x00b", "lone surrogate": "\ud800", "huge integer": "9" * 5000}
RECORD_ID = "5b1f0c3e-8d0a-4c59-9a57-3f1d2b6c7e10"
FORGED_CURSORS = {
    "not JSON": "{",
    "too many values": "[1, 2, 3]",
    "deep nesting": "[" * 1000,
    "nul": r'["\u0000"]',
    "nul with id": rf'["\u0000", "{RECORD_ID}"]',
    "huge integer": f"[{'9' * 30}]",
    "invalid id": '["2026-05-11T07:00:00Z", "x"]',
}

QUERY_NAMES = {
    f"{method.upper()} {path}": [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "query"
    ]
    for path, operations in API.openapi()["paths"].items()
    for method, operation in operations.items()
}
PAGED_ROUTES = [route for route, names in QUERY_NAMES.items() if "cursor" in names]
SEARCH_ROUTES = [route for route, names in QUERY_NAMES.items() if "search" in names]


@pytest.fixture
def call_route(scenario, send_request):
    async def send_modified_request(route, *, url=None, query=None, body=None):
        """`query` adds to the parameters of the valid request; `url` and `body` replace its own."""
        options = substitute_references(build_request_template(route), scenario.references)
        query_string = urlencode(options["params"] | (query or {}), errors="surrogatepass")
        headers = scenario.headers[list_authorized_identities(route)[0]]
        request = httpx.Request(
            options["method"],
            f"{url or options['url']}?{query_string}",
            headers=headers | {"Content-Type": "application/json"},
            content=substitute_references(body, scenario.references),
        )
        return await send_request(request)

    return send_modified_request


def build_bad_bodies(route, json_value):
    """Maps each field name to the valid body of `route` with `json_value` in that field."""
    body = BODIES[route]
    fields, build_body = (body["items"][0], build_batch) if "items" in body else (body, dict)
    return {
        name: json.dumps(build_body(**fields | {name: "MARKER"})).replace('"MARKER"', json_value)
        for name in fields
    }


def is_rejected(response):
    return response.is_client_error and response.json().keys() >= {"code", "detail"}


def encode_cursor(json_text):
    return urlsafe_b64encode(json_text.encode()).decode()


@pytest.mark.parametrize("route", sorted(BODIES.keys() - {"POST /integration/readings"}))
async def test_bad_field_value_is_rejected(call_route, route):
    for kind, json_value in BAD_JSON_VALUES.items():
        for name, body in build_bad_bodies(route, json_value).items():
            response = await call_route(route, body=body)

            assert response.status_code == 422, (name, kind)
            assert response.json()["errors"][0]["field"] == name


@pytest.mark.parametrize("kind", BAD_JSON_VALUES)
async def test_bad_reading_is_listed_as_rejected(call_route, kind):
    route = "POST /integration/readings"
    for name, body in build_bad_bodies(route, BAD_JSON_VALUES[kind]).items():
        response = await call_route(route, body=body)

        assert [item["index"] for item in response.json()["rejected"]] == [0], name


@pytest.mark.parametrize("kind", BAD_JSON_BODIES)
@pytest.mark.parametrize("route", ["POST /auth/start", "PATCH /me", "POST /integration/readings"])
async def test_unreadable_body_is_rejected(call_route, route, kind):
    assert is_rejected(await call_route(route, body=BAD_JSON_BODIES[kind]))


@pytest.mark.parametrize("route", [route for route, names in QUERY_NAMES.items() if names])
async def test_bad_query_value_is_rejected_or_matches_nothing(call_route, route):
    for kind, value in BAD_PARAMETER_VALUES.items():
        for name in QUERY_NAMES[route]:
            response = await call_route(route, query={name: value})

            assert is_rejected(response) or response.json()["items"] == [], (name, kind)


@pytest.mark.parametrize("route", [route for route in ROUTES if "{" in route])
async def test_bad_path_value_is_rejected(call_route, route):
    for kind, value in BAD_PARAMETER_VALUES.items():
        path = re.sub(r"{\w+}", quote(value, errors="surrogatepass"), route.split()[1])

        response = await call_route(route, url=BASE_URL + path, body=json.dumps(BODIES.get(route)))

        assert is_rejected(response), kind


@pytest.mark.parametrize("term", ["%", "_", "\\", "'"])
@pytest.mark.parametrize("route", SEARCH_ROUTES)
async def test_sql_syntax_in_search_is_plain_text(call_route, route, term):
    response = await call_route(route, query={"search": term})

    assert response.json()["items"] == []


@pytest.mark.parametrize("route", PAGED_ROUTES)
async def test_forged_cursor_is_rejected(call_route, route):
    for kind, json_text in FORGED_CURSORS.items():
        response = await call_route(route, query={"cursor": encode_cursor(json_text)})

        assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor"), kind


async def test_cursor_time_with_extreme_offset_is_a_plain_position(call_route):
    cursor = encode_cursor(json.dumps(["2000-01-01T00:00:00+23:59", RECORD_ID]))

    response = await call_route("GET /alerts", query={"cursor": cursor})

    assert response.json()["items"] == []
