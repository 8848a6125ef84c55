"""Runs the documented Celery command against a Redis server that the test starts."""

from datetime import timedelta

import pytest

from sitewarden.alerts.models import Severity
from sitewarden.clock import get_current_time
from tests.support.factories import create_alert
from tests.support.sensors import build_reading, create_sensor, save_readings
from tests.support.sockets import wait_until


@pytest.mark.usefixtures("celery")
async def test_worker_pushes_new_alert_and_mails_overdue_one(
    session, site, supervisor, register_phone, gateway, mailbox
):
    await register_phone(supervisor)
    created_at = get_current_time() - timedelta(days=2)

    await create_alert(session, site, severity=Severity.CRITICAL, created_at=created_at)
    await save_readings(session, [build_reading(await create_sensor(session, site), 13)])
    await wait_until(lambda: gateway.list_texts() and mailbox)

    assert gateway.list_texts() == ["Wind at 13 m/s, limit 12.5 (Tower crane)"]
    assert [mail.to for mail in mailbox] == [supervisor.email]
