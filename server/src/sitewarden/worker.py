"""The Celery application. Every task is periodic and finds its work in PostgreSQL."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery

from sitewarden.auth.tasks import delete_expired_sign_in_data
from sitewarden.config import Settings
from sitewarden.database import SessionFactory, open_database
from sitewarden.locations.tasks import delete_expired_locations
from sitewarden.logs import configure_logging
from sitewarden.media.tasks import delete_expired_uploads

Task = Callable[[SessionFactory, Settings], Awaitable[None]]

TASK_INTERVALS: dict[Task, timedelta] = {
    delete_expired_locations: timedelta(minutes=5),
    delete_expired_sign_in_data: timedelta(hours=1),
    delete_expired_uploads: timedelta(hours=6),
}

settings = Settings.load_from_environment()
configure_logging()

app = Celery("sitewarden", broker=settings.redis_url)
app.conf.update(
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    worker_redirect_stdouts=False,
)


def schedule_task(task: Task, interval: timedelta) -> None:
    async def run_with_database() -> None:
        async with open_database(settings.database_url) as session_factory:
            await task(session_factory, settings)

    @app.task(name=task.__name__)
    def run_task() -> None:
        asyncio.run(run_with_database())

    # A run that has not started within its interval expires; the next one finds the same work.
    app.add_periodic_task(interval.total_seconds(), run_task.s(), expires=interval.total_seconds())


for periodic_task, task_interval in TASK_INTERVALS.items():
    schedule_task(periodic_task, task_interval)
