import re
from uuid import uuid4

import pytest
from starlette.routing import Route

from tests.support.admin import is_signed_in
from tests.support.factories import create_user

PUBLIC_ROUTE_NAMES = {"login", "logout"}


async def test_every_route_requires_sign_in(app, browser):
    admin_mount = next(route for route in app.routes if getattr(route, "name", "") == "admin")
    locations = set()

    for route in admin_mount.routes:
        if isinstance(route, Route) and route.name not in PUBLIC_ROUTE_NAMES:
            path = re.sub(r"{.*?}", "user", route.path)
            for method in route.methods:
                locations.add((await browser.request(method, path)).headers.get("Location"))

    assert locations == {"http://localhost/admin/login"}


@pytest.mark.parametrize(
    "headers",
    [
        {},
        {"Origin": "null"},
        {"Origin": "http://other.example"},
        {"Origin": "http://localhost:8082"},
        {"Origin": "http://localhost", "Sec-Fetch-Site": "same-site"},
        {"Sec-Fetch-Site": "cross-site"},
    ],
)
async def test_post_from_another_origin_changes_nothing(admin_browser, headers):
    del admin_browser.headers["Origin"]

    response = await admin_browser.post("/sign-out", headers=headers)

    assert response.status_code == 403
    assert await is_signed_in(admin_browser)


@pytest.mark.parametrize(
    "path",
    [
        "/user/{}/sign-out",
        "/user/{}/reset-limits",
        "/api-key/{}/revoke",
        "/timesheet-entry/{}/delete",
    ],
)
async def test_actions_reject_get(admin_browser, path):
    response = await admin_browser.get(path.format(uuid4()))

    assert response.status_code == 405


@pytest.mark.parametrize("path", ["/sign-out", "/logout"])
async def test_get_does_not_sign_out(admin_browser, path):
    await admin_browser.get(path)

    assert await is_signed_in(admin_browser)


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", "/user/delete"), ("GET", "/user/export/csv"), ("POST", "/user/import")],
)
async def test_deletion_export_and_import_are_disabled(admin_browser, worker, method, path):
    response = await admin_browser.request(method, path, params={"pks": str(worker.id)})

    assert response.status_code == 403


async def test_pages_allow_only_own_assets_and_no_framing(browser):
    response = await browser.get("/login")

    directives = set(response.headers["Content-Security-Policy"].split("; "))
    assert directives >= {"default-src 'self'", "frame-ancestors 'none'"}


async def test_api_requests_skip_back_office_middleware(client):
    response = await client.get("/health")

    assert "Referrer-Policy" not in response.headers


async def test_flash_message_escapes_name(admin_browser, session):
    user = await create_user(session, display_name="<b>Alex</b>")

    response = await admin_browser.post(f"/user/{user.id}/sign-out", follow_redirects=True)

    assert "&lt;b&gt;Alex&lt;/b&gt; is signed out everywhere." in response.text
