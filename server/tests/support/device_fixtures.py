import pytest

from sitewarden.users.models import Role
from tests.support.devices import create_device, create_handover
from tests.support.factories import create_user


@pytest.fixture
async def storekeeper(session):
    return await create_user(session, display_name="Stella Keeper", role=Role.STOREKEEPER)


@pytest.fixture
async def storekeeper_headers(storekeeper, create_headers):
    return await create_headers(storekeeper)


@pytest.fixture
async def recipient(session):
    """A worker with no sites."""
    return await create_user(session, display_name="Robin Taylor")


@pytest.fixture
async def issued_device(session, worker):
    return await create_device(session, holder=worker)


@pytest.fixture
async def pending_handover(session, issued_device, recipient):
    return await create_handover(session, issued_device, recipient)


@pytest.fixture
def post_device_action(client, storekeeper_headers):
    """Sends a request as the storekeeper; keyword arguments form the body."""
    return lambda device, action, **body: client.post(
        f"/devices/{device.id}/{action}",
        json={name: str(value) for name, value in body.items()},
        headers=storekeeper_headers,
    )


@pytest.fixture
def fetch_device(client, storekeeper_headers):
    async def fetch_device_body(device):
        return (await client.get(f"/devices/{device.id}", headers=storekeeper_headers)).json()

    return fetch_device_body


@pytest.fixture
def fetch_device_events(client, storekeeper_headers):
    async def fetch_event_items(device):
        response = await client.get(f"/devices/{device.id}/events", headers=storekeeper_headers)
        return response.json()["items"]

    return fetch_event_items
