"""The generator writes SQL, so its derived data is compared with what the services write."""

import pytest
from sqlalchemy import delete, select

from benchmarks.companies import CompanySize, generate_company
from sitewarden.devices.custody import apply_event
from sitewarden.devices.models import Device, DeviceEvent
from sitewarden.sensors.history import Reading, store_readings
from sitewarden.sensors.models import ReadingBucket, SensorReading

SIZE = CompanySize(
    site_count=1,
    user_count=3,
    device_count=11,
    alert_count=0,
    update_count=0,
    timesheet_entry_count=0,
    reading_count=500,
)


@pytest.fixture(autouse=True)
def company(settings, session_factory):
    generate_company(settings.database_url, SIZE)


async def test_buckets_equal_those_of_ingestion(session):
    generated_buckets = await session.execute(
        delete(ReadingBucket).returning(ReadingBucket.__table__)
    )
    readings = await session.execute(delete(SensorReading).returning(SensorReading.__table__))

    await store_readings(session, [Reading(*row) for row in readings])

    assert (
        set(await session.execute(select(ReadingBucket.__table__)))
        == set(generated_buckets)
        != set()
    )


async def test_devices_equal_the_result_of_their_events(session):
    statement = select(Device, DeviceEvent).join(DeviceEvent).order_by(DeviceEvent.sequence_number)
    rows = (await session.execute(statement)).all()

    for device, event in rows:
        apply_event(device, event)

    assert {session.is_modified(device) for device, _ in rows} == {False}
