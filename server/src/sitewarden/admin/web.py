"""Helpers for the back office's request handlers."""

from contextlib import AbstractAsyncContextManager
from http import HTTPStatus

from sqladmin.templating import Jinja2Templates
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from wtforms import Form

from sitewarden.database import SessionFactory


def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


def begin_transaction(request: Request) -> AbstractAsyncContextManager[AsyncSession]:
    return get_session_factory(request).begin()


def build_redirect(request: Request, route_name: str, **path_parameters: str) -> RedirectResponse:
    url = request.url_for(route_name, **path_parameters)
    return RedirectResponse(url.path, HTTPStatus.SEE_OTHER)


async def render_form(
    request: Request, templates: Jinja2Templates, template_name: str, form: Form
) -> Response:
    status = HTTPStatus.BAD_REQUEST if form.errors else HTTPStatus.OK
    return await templates.TemplateResponse(request, template_name, {"form": form}, status)
