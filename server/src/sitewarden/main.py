"""Assembles the application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from sitewarden.admin.application import mount_back_office
from sitewarden.body_limit import BodyLimitMiddleware
from sitewarden.config import Settings
from sitewarden.database import create_database_engine, create_read_engine, create_session_factory
from sitewarden.error_handlers import ErrorResponse, register_error_handlers
from sitewarden.logs import RequestLogMiddleware, configure_logging
from sitewarden.realtime.gateway import SocketGateway
from sitewarden.realtime.listener import run_listener
from sitewarden.realtime.openapi import document_live_events
from sitewarden.registry import EVENT_SOURCES, ROUTERS

MAX_JSON_BODY_BYTES = 5 * 1024 * 1024
# Python's default starts several collections within one list response.
GC_ALLOCATION_THRESHOLD = 20_000


def create_api() -> FastAPI:
    """Builds the routes and the OpenAPI document, which need no settings."""
    app = FastAPI(
        title="Sitewarden API",
        version=version("sitewarden"),
        lifespan=_run_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The built-in documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    document_live_events(app, EVENT_SOURCES)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings.load_from_environment()
    configure_logging()
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.read_engine = create_read_engine(settings.database_url)
    app.state.read_session_factory = create_session_factory(app.state.read_engine)
    app.state.gateway = SocketGateway(settings, app.state.read_session_factory, EVENT_SOURCES)
    app.mount("/socket.io", app.state.gateway.asgi_app)
    mount_back_office(app)
    return app


async def close_pooled_connections(app: FastAPI) -> None:
    await app.state.engine.dispose()
    await app.state.read_engine.dispose()


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise pause all requests to scan the imported modules' objects.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with run_listener(
        app.state.settings.database_url,
        app.state.gateway,
        # A database restart that ends the listener's connection ends the pooled ones as well.
        on_failure=lambda: close_pooled_connections(app),
    ):
        yield
    await close_pooled_connections(app)
