import pytest

from sitewarden.admin.schemas import NewCredentials
from sitewarden.admin.service import create_administrator
from tests.support.admin import ADMIN_CREDENTIALS, create_browser, sign_in


@pytest.fixture
async def browser(app, session_factory):
    """A signed-out browser, and an administrator with `ADMIN_CREDENTIALS`."""
    async with session_factory.begin() as session:
        await create_administrator(session, NewCredentials(**ADMIN_CREDENTIALS))
    async with create_browser(app) as browser:
        yield browser


@pytest.fixture
async def admin_browser(browser):
    await sign_in(browser)
    return browser
