import httpx
import pytest

from dev.databases import create_temporary_database
from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.auth.sessions import start_session
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.main import close_pooled_connections, create_app
from sitewarden.users.models import Role
from tests.support.factories import (
    build_bearer_headers,
    create_api_key_headers,
    create_site,
    create_user,
    delete_all_records,
)

pytest_plugins = [
    # First, because pytest must register a plugin before another one imports it.
    "tests.support.sockets",
    "tests.support.commands",
    "tests.support.device_fixtures",
    "tests.support.processes",
    "tests.support.push",
    "tests.support.scenario",
]


@pytest.fixture(scope="session")
def mail_sink():
    sink = MailSink()
    with sink.accept_mail():
        yield sink


@pytest.fixture
def mailbox(mail_sink):
    """The messages that the SMTP server receives during the test."""
    mail_sink.messages.clear()
    return mail_sink.messages


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, mail_sink, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host=LOOPBACK_HOST,
        smtp_port=mail_sink.port,
        smtp_security="none",
        smtp_username=None,
        mail_from="sitewarden@example.com",
        push_gateway_url=None,
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    yield app
    await close_pooled_connections(app)


@pytest.fixture
async def session_factory(app):
    """Opens sessions on a database that is emptied before each test."""
    await delete_all_records(app.state.session_factory)
    return app.state.session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
async def client(app, session_factory):
    """Each request uses its own connection and commits, as in production."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def advance_time(time_machine):
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
async def back_office_headers(session):
    return await create_api_key_headers(session, ApiKeyScope.BACK_OFFICE)


@pytest.fixture
def create_tokens(session, settings):
    async def create_user_tokens(user):
        tokens = await start_session(session, settings, user.id)
        await session.commit()
        return tokens

    return create_user_tokens


@pytest.fixture
def create_headers(create_tokens):
    """Signs a user in and returns the Authorization header."""

    async def create_user_headers(user):
        return build_bearer_headers((await create_tokens(user)).access_token)

    return create_user_headers


@pytest.fixture
async def site(session):
    """A site with every feature."""
    return await create_site(session)


@pytest.fixture
async def worker(session, site):
    return await create_user(session, sites=[site])


@pytest.fixture
async def supervisor(session, site):
    return await create_user(
        session, display_name="Sam Foreman", role=Role.SUPERVISOR, sites=[site]
    )


@pytest.fixture
async def worker_headers(worker, create_headers):
    return await create_headers(worker)


@pytest.fixture
async def supervisor_headers(supervisor, create_headers):
    return await create_headers(supervisor)
