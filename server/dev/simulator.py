"""Sends the demo sensors' readings through the integration API, as a sensor gateway would."""

import asyncio
from threading import Thread

import httpx
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from dev.demo_readings import generate_missing_readings
from sitewarden.api_keys.models import ApiKey, ApiKeyScope
from sitewarden.api_keys.service import create_api_key
from sitewarden.clock import get_current_time
from sitewarden.database import SessionFactory, open_database

API_KEY_NAME = "Sensor simulator"
REPORT_INTERVAL_SECONDS = 30
RETRY_INTERVAL_SECONDS = 1
REQUEST_TIMEOUT_SECONDS = 15


def start_simulator(database_url: str, api_url: str) -> None:
    """Runs until the process exits."""
    Thread(target=lambda: asyncio.run(_run_simulator(database_url, api_url)), daemon=True).start()


async def send_missing_readings(session_factory: SessionFactory, client: httpx.AsyncClient) -> None:
    async with session_factory() as session:
        readings = await generate_missing_readings(session, get_current_time())
    items = [reading.model_dump(mode="json", by_alias=True) for reading in readings]
    (await client.post("/integration/readings", json={"items": items})).raise_for_status()


async def _run_simulator(database_url: str, api_url: str) -> None:
    async with (
        open_database(database_url) as session_factory,
        httpx.AsyncClient(
            base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        client.headers["Authorization"] = f"Bearer {await _replace_api_key(session_factory)}"
        while True:
            try:
                await send_missing_readings(session_factory, client)
            except httpx.TransportError:
                # The API is starting or reloading.
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
                continue
            except (httpx.HTTPStatusError, OperationalError) as error:
                print(f"The sensor simulator sent no readings: {error}", flush=True)
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)


async def _replace_api_key(session_factory: SessionFactory) -> str:
    async with session_factory.begin() as session:
        await session.execute(delete(ApiKey).where(ApiKey.name == API_KEY_NAME))
        return await create_api_key(session, API_KEY_NAME, ApiKeyScope.TELEMETRY)
