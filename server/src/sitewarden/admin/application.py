"""Assembles the back office, a SQLAdmin application with its own middleware and error pages."""

from http import HTTPStatus
from pathlib import Path

import structlog
from fastapi import FastAPI
from pydantic import ValidationError
from sqladmin import Admin
from sqladmin.authentication import login_required
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.requests import Request
from starlette.responses import Response

from sitewarden.admin.authentication import SessionBackend, handle_sign_in
from sitewarden.admin.middleware import (
    SessionCookieMiddleware,
    add_security_headers,
    reject_cross_origin_writes,
)
from sitewarden.admin.overview import list_tiles
from sitewarden.admin.views.account import AccountView
from sitewarden.admin.views.alerts import AlertView
from sitewarden.admin.views.api_keys import ApiKeyView
from sitewarden.admin.views.devices import DeviceView
from sitewarden.admin.views.diary import DiaryView
from sitewarden.admin.views.options import OptionsView
from sitewarden.admin.views.sensors import SensorView
from sitewarden.admin.views.sites import SiteView
from sitewarden.admin.views.timesheets import TimesheetView
from sitewarden.admin.views.users import UserView
from sitewarden.admin.web import begin_transaction

logger = structlog.get_logger()

BASE_PATH = "/admin"
PACKAGE_DIRECTORY = Path(__file__).parent

VIEWS = [
    SiteView,
    UserView,
    SensorView,
    DeviceView,
    TimesheetView,
    DiaryView,
    AlertView,
    ApiKeyView,
    AccountView,
    OptionsView,
]


class BackOffice(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        async with begin_transaction(request) as session:
            tiles = await list_tiles(session)
        return await self.templates.TemplateResponse(request, "overview.html", {"tiles": tiles})

    async def login(self, request: Request) -> Response:
        return await handle_sign_in(request, self.templates)

    async def logout(self, request: Request) -> Response:
        """Disables SQLAdmin's sign-out by GET. `AccountView` signs out by POST."""
        raise HTTPException(HTTPStatus.NOT_FOUND)

    async def handle_invalid_parameter(self, request: Request, _: Exception) -> Response:
        return await self._render_error(request, HTTPStatus.BAD_REQUEST)

    async def handle_database_error(self, request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", reason=str(error))
        return await self._render_error(request, HTTPStatus.SERVICE_UNAVAILABLE)

    async def _render_error(self, request: Request, status: HTTPStatus) -> Response:
        context = {"status_code": status.value, "message": status.phrase}
        return await self.templates.TemplateResponse(
            request, "sqladmin/error.html", context, status
        )


def mount_back_office(app: FastAPI) -> None:
    secret_key = app.state.settings.secret_key.get_secret_value()
    back_office = BackOffice(
        app,
        # SQLAdmin turns off autoflush on a session factory that it is given, so it gets none.
        engine=app.state.engine,
        base_url=BASE_PATH,
        title="Sitewarden",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_files_kwargs={"directory": PACKAGE_DIRECTORY / "static"},
        authentication_backend=SessionBackend(),
        middlewares=[
            Middleware(BaseHTTPMiddleware, dispatch=add_security_headers),
            Middleware(BaseHTTPMiddleware, dispatch=reject_cross_origin_writes),
            Middleware(SessionCookieMiddleware, secret_key=secret_key, path=BASE_PATH),
        ],
    )
    for view in VIEWS:
        # SQLAdmin stores the engine on the view's class, so each application needs its own.
        back_office.add_view(type(view.__name__, (view,), {}))

    admin_app = back_office.admin
    admin_app.state.session_factory = app.state.session_factory
    admin_app.add_exception_handler(ValidationError, back_office.handle_invalid_parameter)
    admin_app.add_exception_handler(exc.DataError, back_office.handle_invalid_parameter)
    admin_app.add_exception_handler(exc.OperationalError, back_office.handle_database_error)
    admin_app.add_exception_handler(exc.TimeoutError, back_office.handle_database_error)
