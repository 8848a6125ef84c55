import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sitewarden.admin import service
from sitewarden.admin.models import AdminSession, PasswordAttempts
from sitewarden.admin.schemas import NewCredentials
from sitewarden.admin.tasks import delete_expired_admin_data
from sitewarden.main import close_pooled_connections, create_app
from tests.support.admin import (
    ADMIN_CREDENTIALS,
    create_browser,
    get_field_errors,
    is_signed_in,
    sign_in,
)

NEW_PASSWORD = "a different passphrase"
PASSWORD_VALUES = {
    "current_password": ADMIN_CREDENTIALS["password"],
    "password": NEW_PASSWORD,
    "confirmation": NEW_PASSWORD,
}


async def send_wrong_passwords(browser, count):
    return await asyncio.gather(*(sign_in(browser, password="wrong") for _ in range(count)))


async def test_sign_in_ignores_case_of_email(browser):
    await sign_in(browser, email="Admin@Example.com")

    assert await is_signed_in(browser)


@pytest.mark.parametrize("overrides", [{"password": "wrong"}, {"email": "other@example.com"}])
async def test_wrong_password_and_unknown_email_get_same_message(browser, overrides):
    response = await sign_in(browser, **overrides)

    assert "Wrong email or password." in response.text
    assert not await is_signed_in(browser)


async def test_only_five_concurrent_attempts_are_verified(browser):
    responses = await send_wrong_passwords(browser, 8)

    assert sum("Wrong email or password." in response.text for response in responses) == 5


async def test_attempt_limit_holds_on_another_worker(browser, settings):
    await send_wrong_passwords(browser, 5)
    other_app = create_app(settings)

    async with create_browser(other_app) as other_browser:
        response = await sign_in(other_browser)
    await close_pooled_connections(other_app)

    assert "Too many attempts. Try again in 15 min." in response.text


async def test_attempt_limit_ends_after_15_minutes(browser, advance_time):
    await send_wrong_passwords(browser, 5)
    advance_time(timedelta(minutes=15))

    await sign_in(browser)

    assert await is_signed_in(browser)


async def test_session_expires_after_12_hours(admin_browser, advance_time):
    advance_time(timedelta(hours=12))

    assert not await is_signed_in(admin_browser)


async def test_sign_out_invalidates_copied_cookie(admin_browser):
    copied_cookies = dict(admin_browser.cookies)

    await admin_browser.post("/sign-out")

    admin_browser.cookies = copied_cookies
    assert not await is_signed_in(admin_browser)


async def test_cookie_is_restricted_over_https(app, browser):
    async with create_browser(app, "https://localhost") as secure_browser:
        response = await sign_in(secure_browser)

    _, *attributes = response.headers["Set-Cookie"].split("; ")
    assert set(attributes) == {"path=/admin", "httponly", "samesite=lax", "secure"}


async def test_password_change_ends_other_sessions(app, admin_browser):
    async with create_browser(app) as other_browser:
        await sign_in(other_browser)

        await other_browser.post("/password", data=PASSWORD_VALUES)

    assert not await is_signed_in(admin_browser)


async def test_changed_password_signs_in(admin_browser):
    await admin_browser.post("/password", data=PASSWORD_VALUES)

    response = await sign_in(admin_browser, password=NEW_PASSWORD)

    assert response.headers["Location"] == "/admin/"


@pytest.mark.parametrize("field_name", PASSWORD_VALUES)
async def test_password_change_marks_invalid_field(admin_browser, field_name):
    response = await admin_browser.post("/password", data=PASSWORD_VALUES | {field_name: "wrong"})

    assert list(get_field_errors(response)) == [field_name]


async def test_password_change_during_verification_starts_no_session(
    browser, session_factory, session
):
    credentials = NewCredentials(**ADMIN_CREDENTIALS)
    administrator = await service.verify_credentials(session_factory, credentials)

    await service.set_password(session, credentials.model_copy(update={"password": NEW_PASSWORD}))

    assert await service.start_session(session, administrator) is None


@pytest.mark.parametrize("model", [AdminSession, PasswordAttempts])
@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(0, 1), (13, 0)])
async def test_task_deletes_only_expired_rows(
    admin_browser,
    session_factory,
    session,
    settings,
    advance_time,
    model,
    elapsed_hours,
    expected_count,
):
    await send_wrong_passwords(admin_browser, 1)
    advance_time(timedelta(hours=elapsed_hours))

    await delete_expired_admin_data(session_factory, settings)

    assert await session.scalar(select(func.count()).select_from(model)) == expected_count
