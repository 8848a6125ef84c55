"""Points the shared fixtures at servers of the tests' own, and adds the server processes."""

from tempfile import TemporaryDirectory

import httpx
import pytest
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from sitewarden.database import build_engine_url, create_session_factory
from sitewarden.migrations.runner import upgrade_database
from tests.faults.servers import ApiServer, HangingMailSink, PostgresCluster
from tests.support.factories import delete_all_records

# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15


@pytest.fixture(scope="session")
def postgres():
    # Other users cannot enter pytest's directory, and as root the cluster has another owner.
    with TemporaryDirectory(prefix="sitewarden-postgres-") as directory:
        cluster = PostgresCluster(directory)
        cluster.start()
        yield cluster
        cluster.stop("immediate")


@pytest.fixture(scope="session")
def database_url(postgres):
    upgrade_database(postgres.url)
    return postgres.url


@pytest.fixture(scope="session")
def mail_sink():
    sink = HangingMailSink()
    with sink.accept_mail():
        yield sink


@pytest.fixture
def settings(settings, tmp_path_factory):
    return settings.model_copy(update={"media_directory": tmp_path_factory.mktemp("media")})


@pytest.fixture
async def session_factory(database_url):
    """Has no pool, so that it outlives a restart of the database."""
    engine = create_async_engine(build_engine_url(database_url), poolclass=NullPool)
    session_factory = create_session_factory(engine)
    await delete_all_records(session_factory)
    return session_factory


@pytest.fixture
def api_command_prefix():
    return []


@pytest.fixture
async def api(server_environment, tmp_path, api_command_prefix):
    with ApiServer(server_environment, tmp_path / "api", api_command_prefix) as server:
        await server.wait_for_workers()
        yield server


@pytest.fixture
def worker_urls(api):
    return [api.url]


@pytest.fixture
async def client(api):
    """Opens one connection per request, which spreads the requests over the workers."""
    async with httpx.AsyncClient(
        base_url=api.url,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        yield client
