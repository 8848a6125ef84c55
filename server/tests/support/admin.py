import html
import re

import httpx

ADMIN_CREDENTIALS = {"email": "admin@example.com", "password": "correct horse battery"}


def create_browser(app, origin="http://localhost"):
    """Returns a client that keeps cookies and sends `Origin`, as a browser does."""
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url=f"{origin}/admin", headers={"Origin": origin}
    )


async def sign_in(browser, **overrides):
    return await browser.post("/login", data=ADMIN_CREDENTIALS | overrides)


async def is_signed_in(browser):
    return (await browser.get("/")).status_code == 200


async def submit_form(browser, path, values):
    """Omits the values that are None, as a browser omits an unchecked box."""
    form_data = {name: value for name, value in values.items() if value is not None}
    return await browser.post(path, data=form_data | {"save": "Save"})


def get_field_errors(response):
    matches = re.findall(r'id="(\w+)-error">([^<]*)<', response.text)
    return {name: html.unescape(message) for name, message in matches}
