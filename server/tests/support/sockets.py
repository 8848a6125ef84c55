"""Fixtures that connect real Socket.IO clients to two workers on the loopback interface."""

import asyncio
from contextlib import asynccontextmanager

import pytest
import socketio
import uvicorn

from dev.ports import LOOPBACK_HOST, find_free_port
from sitewarden.main import create_app
from sitewarden.realtime.events import EventName, publish_events

TIMEOUT_SECONDS = 60


async def wait_until(predicate):
    for _ in range(TIMEOUT_SECONDS * 100):
        if predicate():
            return
        await asyncio.sleep(0.01)
    raise TimeoutError(f"predicate was false for {TIMEOUT_SECONDS} seconds.")


@asynccontextmanager
async def run_worker(settings):
    config = uvicorn.Config(create_app(settings), port=find_free_port(), log_config=None)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://{LOOPBACK_HOST}:{config.port}"
    finally:
        server.should_exit = True
        await task


class RecordingSocket:
    def __init__(self, user, session_factory):
        self._user = user
        self._session_factory = session_factory
        self.events = []
        self.refusal_code = None
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", self._record_refusal)

    async def attempt_connection(self, url, auth):
        await self.client.connect(url, auth=auth, transports=["websocket"], wait=False)
        await wait_until(lambda: self.client.namespaces or self.refusal_code)

    async def wait_for_event(self, name):
        """Removes the oldest event called `name` and returns its payload."""
        await wait_until(lambda: name in dict(self.events))
        index = [event_name for event_name, _ in self.events].index(name)
        return self.events.pop(index)[1]

    async def collect_payloads(self, name):
        """Returns the payloads of all `name` events committed so far, which may be none."""
        # Events arrive in commit order, so the marker follows all earlier ones. It is a
        # pair of events, which a single `user:updated` of the code under test cannot match.
        async with self._session_factory.begin() as session:
            await publish_events(session, EventName.USER_UPDATED, [self._user.id] * 2)
        marker = (EventName.USER_UPDATED, {"id": str(self._user.id)})
        await wait_until(lambda: self.events[-2:] == [marker, marker])
        del self.events[-2:]
        return [payload for event_name, payload in self.events if event_name == name]

    async def wait_for_disconnect(self):
        await wait_until(lambda: not self.client.connected)

    def _record_refusal(self, error):
        self.refusal_code = error["message"]


@pytest.fixture(scope="session")
async def worker_urls(settings):
    async with run_worker(settings) as first_url, run_worker(settings) as second_url:
        yield first_url, second_url


@pytest.fixture
async def connect_socket(worker_urls, session_factory, create_tokens):
    sockets = []

    async def connect_user_socket(user, *, worker_index=0, token=None):
        """Returns a connected or refused socket. Retries while the worker is unavailable."""
        auth = {"token": token or (await create_tokens(user)).access_token}
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                socket = RecordingSocket(user, session_factory)
                sockets.append(socket)
                await socket.attempt_connection(worker_urls[worker_index], auth)
                if socket.refusal_code != "service_unavailable":
                    return socket
                await asyncio.sleep(0.2)

    yield connect_user_socket
    for socket in sockets:
        await socket.client.disconnect()
