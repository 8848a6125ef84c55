import httpx
import pytest
from sqlalchemy import text

from dev.ports import LOOPBACK_HOST, find_free_port
from sitewarden.main import create_app
from sitewarden.migrations.runner import get_head_revision


@pytest.fixture
async def client_without_database(settings):
    database_url = f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/sitewarden"
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def outdated_revision(session):
    statement = text("UPDATE alembic_version SET version_num = :revision")
    await session.execute(statement, {"revision": "0000"})
    await session.commit()
    yield
    await session.execute(statement, {"revision": get_head_revision()})
    await session.commit()


async def test_ready_succeeds_on_migrated_database(client):
    assert (await client.get("/ready")).status_code == 200


@pytest.mark.usefixtures("outdated_revision")
async def test_ready_fails_on_outdated_revision(client):
    response = await client.get("/ready")

    assert response.status_code == 503
    assert "revision 0000" in response.json()["detail"]


async def test_ready_fails_without_database(client_without_database):
    response = await client_without_database.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_health_succeeds_without_database(client_without_database):
    assert (await client_without_database.get("/health")).status_code == 200
