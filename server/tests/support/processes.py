"""Starts the documented commands, and the servers that they need, as child processes."""

import os
import subprocess
import sys
from contextlib import contextmanager, suppress

import psutil
import pytest

from dev.ports import LOOPBACK_HOST, find_free_port
from tests.support.sockets import wait_until


class ServerProcess:
    """A command that runs in `directory`, and writes its output to `output.log` there."""

    def __init__(self, command, directory, **popen_options):
        directory.mkdir(exist_ok=True)
        self._command = [str(argument) for argument in command]
        self._popen_options = {"cwd": directory} | popen_options
        self._log_path = directory / "output.log"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()
        # pytest shows this output if the test failed.
        print(self.read_log())

    @property
    def pid(self):
        return self._process.pid

    def start(self):
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command, stdout=log_file, stderr=log_file, **self._popen_options
            )

    def stop(self):
        """Sends SIGKILL to the process and its descendants."""
        if self._process.poll() is not None:
            return
        for process in [self._process, *psutil.Process(self.pid).children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def read_log(self):
        return self._log_path.read_text()

    async def wait_for_output(self, text):
        """Waits for the next occurrence of `text`."""
        start_index = len(self.read_log())
        await wait_until(lambda: text in self.read_log()[start_index:])


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis(redis_port, tmp_path):
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", redis_port, "--save", ""]
    with ServerProcess(command, tmp_path / "redis") as process:
        yield process


@pytest.fixture
def server_environment(settings, session_factory, redis_port, gateway):
    """The environment variables of a server process that uses the emptied test database."""
    values = settings.model_dump(exclude_none=True) | {
        "secret_key": settings.secret_key.get_secret_value(),
        "redis_url": f"redis://{LOOPBACK_HOST}:{redis_port}",
        "push_gateway_url": gateway.url,
    }
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@pytest.fixture
def celery(server_environment, redis, tmp_path):
    command = [sys.executable, "-m", "celery", "-A", "sitewarden.worker", "worker", "--beat"]
    with ServerProcess(command, tmp_path / "celery", env=server_environment) as process:
        yield process
