"""Concurrent clients that write continuously and record what the server acknowledged."""

import asyncio
import os
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx

from tests.support.media import PDF_CONTENT, post_media
from tests.support.responses import get_error
from tests.support.sockets import wait_until
from tests.support.updates import post_comment

ALERT_BATCH_SIZE = 20
CLIENTS_PER_OPERATION = 2


class Workload:
    def __init__(self, client, site, update, user_headers, api_key_headers):
        self._client = client
        self._site = site
        self._update = update
        self._user_headers = user_headers
        self._api_key_headers = api_key_headers
        self._is_running = False
        self.comment_ids = set()
        self.alert_batch_ids = set()
        self.contents_by_path = {}
        self.errors = set()

    @asynccontextmanager
    async def run_clients(self):
        """Every operation succeeds several times before the block starts, and after it ends."""
        operations = [self._create_comment, self._create_alert_batch, self._upload_file]
        self._is_running = True
        async with asyncio.TaskGroup() as tasks:
            for operation in operations * CLIENTS_PER_OPERATION:
                tasks.create_task(self._repeat_operation(operation))
            await self.wait_for_progress()
            yield
            await self.wait_for_progress()
            self._is_running = False

    async def wait_for_progress(self, write_count=10):
        results = [self.comment_ids, self.alert_batch_ids, self.contents_by_path]
        targets = [(result, len(result) + write_count) for result in results]
        await wait_until(lambda: all(len(result) >= count for result, count in targets))

    async def _repeat_operation(self, operation):
        """Never pauses, so that a fault finds requests in progress."""
        while self._is_running:
            try:
                await operation()
            except httpx.HTTPStatusError as error:
                self.errors.add(get_error(error.response))
            except httpx.TransportError:
                self.errors.add("no response")

    async def _create_comment(self):
        response = await post_comment(self._client, self._user_headers, self._update)
        self.comment_ids.add(response.raise_for_status().json()["id"])

    async def _create_alert_batch(self):
        """The alerts of a batch have its id as their message."""
        batch_id = uuid4().hex
        alert = {"source": "system", "severity": "info", "message": batch_id}
        items = [
            alert | {"externalId": uuid4().hex, "siteExternalId": self._site.external_id}
            for _ in range(ALERT_BATCH_SIZE)
        ]
        response = await self._client.post(
            "/integration/alerts", json={"items": items}, headers=self._api_key_headers
        )
        response.raise_for_status()
        self.alert_batch_ids.add(batch_id)

    async def _upload_file(self):
        content = PDF_CONTENT + os.urandom(200_000)
        response = await post_media(self._client, self._user_headers, content)
        self.contents_by_path[response.raise_for_status().json()["path"]] = content
