import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import redis

from sitewarden.config import Settings


@contextmanager
def run_background_jobs(settings: Settings, data_directory: Path) -> Iterator[None]:
    """Runs the Celery worker and its scheduler until the context exits, if Redis is reachable."""
    if not _is_redis_reachable(settings.redis_url):
        print("Background jobs are off: Redis is unreachable. Start it, or set REDIS_URL.")
        yield
        return

    command = [sys.executable, "-m", "celery", "--quiet", "--app=sitewarden.worker", "worker"]
    options = ["--beat", f"--schedule={data_directory / 'beat-schedule'}"]
    with subprocess.Popen(command + options) as worker:
        try:
            yield
        finally:
            worker.terminate()


def _is_redis_reachable(redis_url: str) -> bool:
    try:
        with redis.Redis.from_url(redis_url, socket_connect_timeout=2) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
