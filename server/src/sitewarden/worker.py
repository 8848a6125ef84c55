"""The Celery application. Every task is periodic and finds its work in PostgreSQL."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery
from sqlalchemy import func, select

from sitewarden.admin.tasks import delete_expired_admin_data
from sitewarden.auth.tasks import delete_expired_sign_in_data
from sitewarden.config import Settings
from sitewarden.database import SessionFactory, open_database
from sitewarden.locations.tasks import delete_expired_locations
from sitewarden.logs import configure_logging
from sitewarden.media.tasks import delete_expired_uploads
from sitewarden.notifications.tasks import send_escalation_mails, send_push_notifications
from sitewarden.sensors.tasks import delete_expired_reading_buckets, report_silent_sensors

Task = Callable[[SessionFactory, Settings], Awaitable[None]]

TASK_INTERVALS: dict[Task, timedelta] = {
    delete_expired_admin_data: timedelta(hours=1),
    delete_expired_locations: timedelta(minutes=5),
    delete_expired_reading_buckets: timedelta(hours=1),
    delete_expired_sign_in_data: timedelta(hours=1),
    delete_expired_uploads: timedelta(hours=6),
    report_silent_sensors: timedelta(seconds=15),
    send_escalation_mails: timedelta(seconds=10),
    send_push_notifications: timedelta(seconds=2),
}

settings = Settings.load_from_environment()
configure_logging()

app = Celery("sitewarden", broker=settings.redis_url)
app.conf.update(
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    task_ignore_result=True,
    # One thread per task and a spare one, so that a hanging mail server delays no push.
    worker_pool="threads",
    worker_concurrency=len(TASK_INTERVALS) + 1,
    worker_prefetch_multiplier=1,
    worker_redirect_stdouts=False,
)


async def run_exclusive_task(task: Task) -> None:
    """Does nothing while an earlier run of `task` is in progress on any worker."""
    async with open_database(settings.database_url) as factory, factory.begin() as session:
        lock_key = func.hashtext(task.__name__)
        if await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await task(factory, settings)


def schedule_task(task: Task, interval: timedelta) -> None:
    @app.task(name=task.__name__)
    def run_task() -> None:
        asyncio.run(run_exclusive_task(task))

    # A run that has not started within its interval expires; the next one finds the same work.
    app.add_periodic_task(interval.total_seconds(), run_task.s(), expires=interval.total_seconds())


for periodic_task, task_interval in TASK_INTERVALS.items():
    schedule_task(periodic_task, task_interval)
