"""Runs the documented Celery command against a Redis server that the test starts."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from datetime import timedelta

import pytest

from dev.ports import LOOPBACK_HOST, find_free_port
from sitewarden.alerts.models import Severity
from sitewarden.clock import get_current_time
from tests.support.factories import create_alert
from tests.support.sensors import build_reading, create_sensor, save_readings
from tests.support.sockets import wait_until


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def run_redis(redis_port, tmp_path):
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    return lambda: run_process(command, cwd=tmp_path)


@pytest.fixture
def run_celery(settings, gateway, redis_port, tmp_path):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
        "PUSH_GATEWAY_URL": gateway.url,
    }
    command = [sys.executable, "-m", "celery", "-A", "sitewarden.worker", "worker", "--beat"]
    return lambda: run_process(command, cwd=tmp_path, env=environment)


async def test_worker_pushes_new_alert_and_mails_overdue_one(
    session, site, supervisor, register_phone, gateway, mailbox, run_redis, run_celery
):
    await register_phone(supervisor)
    created_at = get_current_time() - timedelta(days=2)
    await create_alert(session, site, severity=Severity.CRITICAL, created_at=created_at)

    with run_redis(), run_celery():
        await save_readings(session, [build_reading(await create_sensor(session, site), 13)])
        await wait_until(gateway.list_messages)
        await wait_until(lambda: mailbox)

    texts = [message["message"] for message in gateway.list_messages()]
    assert texts == ["Wind at 13 m/s, limit 12.5 (Tower crane)"]
    assert [mail.to for mail in mailbox] == [supervisor.email]


async def test_alert_raised_during_redis_outage_is_pushed_afterwards(
    session, site, supervisor, register_phone, gateway, run_redis, run_celery
):
    await register_phone(supervisor)
    await create_alert(session, site, message="Before")

    with ExitStack() as redis_stack, run_celery():
        with run_redis():
            await wait_until(gateway.list_messages)
        await create_alert(session, site, message="During")
        redis_stack.enter_context(run_redis())
        await wait_until(lambda: len(gateway.list_messages()) > 1)

    assert [message["message"] for message in gateway.list_messages()] == ["Before", "During"]
