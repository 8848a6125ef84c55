import pytest

from tests.support.sensors import create_sensor


@pytest.fixture
async def sensor(session, site):
    """A wind sensor with thresholds of 9 and 12.5 m/s."""
    return await create_sensor(session, site)
