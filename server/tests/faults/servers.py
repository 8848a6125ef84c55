"""The servers that the fault tests break. Each listens only on a free loopback port."""

import asyncio
import os
import pwd
import shutil
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

import psutil

from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST, find_free_port
from tests.support.processes import ServerProcess
from tests.support.sockets import wait_until

WORKER_COUNT = 2


class PostgresCluster:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._owner_options = {}
        self.url = f"postgresql://sitewarden@{LOOPBACK_HOST}:{self._port}/postgres"
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            owner = pwd.getpwnam("nobody")
            shutil.chown(directory, owner.pw_uid)
            self._owner_options = {"user": owner.pw_uid, "group": owner.pw_gid, "extra_groups": []}
        self._run_program("initdb", "--username=sitewarden", "--auth=trust", "--encoding=UTF8")

    def start(self):
        options = f"-h {LOOPBACK_HOST} -p {self._port} -k ''"
        self._run_program("pg_ctl", "start", "--log=postgres.log", f"--options={options}")

    def stop(self, mode="fast"):
        """Mode `immediate` is a crash: the next start recovers from the write-ahead log."""
        self._run_program("pg_ctl", "stop", f"--mode={mode}")

    @asynccontextmanager
    async def simulate_outage(self, mode="fast"):
        await asyncio.to_thread(self.stop, mode)
        try:
            yield
        finally:
            await asyncio.to_thread(self.start)

    async def restart(self, mode="fast"):
        async with self.simulate_outage(mode):
            pass

    def _run_program(self, name, *arguments):
        program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(program_directory, name), "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self._directory, check=True, **self._owner_options)


class ApiServer(ServerProcess):
    def __init__(self, environment, directory, command_prefix):
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "--factory", "sitewarden.main:create_app"]
        options = ["--workers", WORKER_COUNT, "--host", LOOPBACK_HOST, "--port", port]
        super().__init__([*command_prefix, *command, *options], directory, env=environment)
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        self._expected_start_count = WORKER_COUNT

    async def wait_for_workers(self):
        await wait_until(
            lambda: self.read_log().count("startup complete") >= self._expected_start_count
        )

    async def kill_workers(self):
        """Sends SIGKILL to every worker, and waits until uvicorn has replaced them."""
        for child in psutil.Process(self.pid).children():
            if f"Started server process [{child.pid}]" in self.read_log():
                child.kill()
                self._expected_start_count += 1
        await self.wait_for_workers()


class HangingMailSink(MailSink):
    is_hanging = False
    unanswered_count = 0

    @contextmanager
    def simulate_hang(self):
        """Messages that arrive meanwhile are neither stored nor answered."""
        self.is_hanging = True
        self.unanswered_count = 0
        try:
            yield
        finally:
            self.is_hanging = False

    async def handle_DATA(self, server, session, envelope):
        if self.is_hanging:
            self.unanswered_count += 1
            await asyncio.Event().wait()
        return await super().handle_DATA(server, session, envelope)
