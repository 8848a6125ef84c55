"""The HTTP applications of the development set-up, which the browser preview may call."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.mail_sink import MailSink, ReceivedMail
from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.api_keys.service import create_api_key
from sitewarden.database import open_database
from sitewarden.main import create_app


def create_dev_app() -> ASGIApp:
    return _allow_local_origins(create_app())


def create_inbox_app(mail_sink: MailSink, database_url: str) -> ASGIApp:
    """Gives the preview and the app's tests what a person would get by mail or from the CLI."""
    app = FastAPI(openapi_url=None)

    @app.get("/messages")
    async def list_messages() -> list[ReceivedMail]:
        return list(reversed(mail_sink.messages))

    @app.post("/api-keys")
    async def create_back_office_key() -> str:
        async with open_database(database_url) as factory, factory.begin() as session:
            return await create_api_key(session, "Development", ApiKeyScope.BACK_OFFICE)

    return _allow_local_origins(app)


def _allow_local_origins(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
