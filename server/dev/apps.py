"""The HTTP applications of the development set-up, which the browser preview may call."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.mail_sink import MailSink, ReceivedMail
from sitewarden.main import create_app


def create_dev_app() -> ASGIApp:
    return _allow_local_origins(create_app())


def create_inbox_app(mail_sink: MailSink) -> ASGIApp:
    app = FastAPI(openapi_url=None)

    @app.get("/messages")
    async def list_messages() -> list[ReceivedMail]:
        return list(reversed(mail_sink.messages))

    return _allow_local_origins(app)


def _allow_local_origins(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
