import pytest

from sitewarden.admin.models import Administrator
from sitewarden.admin.service import PASSWORD_HASHER
from tests.support.admin import ADMIN_CREDENTIALS, create_browser, sign_in
from tests.support.factories import save_record

PASSWORD_HASH = PASSWORD_HASHER.hash(ADMIN_CREDENTIALS["password"])


@pytest.fixture
async def browser(app, session):
    """A signed-out browser, and an administrator with `ADMIN_CREDENTIALS`."""
    administrator = Administrator(email=ADMIN_CREDENTIALS["email"], password_hash=PASSWORD_HASH)
    await save_record(session, administrator)
    async with create_browser(app) as browser:
        yield browser


@pytest.fixture
async def admin_browser(browser):
    await sign_in(browser)
    return browser
