from uuid import UUID

from sqladmin import ModelValidationError
from sqladmin.authentication import AuthenticationBackend
from sqladmin.templating import Jinja2Templates
from starlette.requests import Request
from starlette.responses import Response
from wtforms import EmailField, Form, PasswordField

from sitewarden.admin import service
from sitewarden.admin.schemas import Credentials
from sitewarden.admin.validation import collect_form_errors
from sitewarden.admin.web import begin_transaction, build_redirect, get_session_factory, render_form

SESSION_ID_KEY = "admin_session_id"


class SignInForm(Form):
    email = EmailField("Email", render_kw={"autocomplete": "username", "autofocus": True})
    password = PasswordField("Password", render_kw={"autocomplete": "current-password"})


class SessionBackend(AuthenticationBackend):
    """Checks the cookie's session against the database on every request."""

    async def authenticate(self, request: Request) -> bool:
        if SESSION_ID_KEY not in request.session:
            return False
        async with begin_transaction(request) as session:
            email = await service.find_session_email(session, get_admin_session_id(request))
        request.state.administrator_email = email
        return email is not None


def get_admin_session_id(request: Request) -> UUID:
    return UUID(request.session[SESSION_ID_KEY])


async def handle_sign_in(request: Request, templates: Jinja2Templates) -> Response:
    form = SignInForm(await request.form())
    if request.method == "POST":
        with collect_form_errors(form):
            admin_session_id = await _start_session(request, Credentials(**form.data))
            if admin_session_id is None:
                raise ModelValidationError("Wrong email or password.")
            request.session[SESSION_ID_KEY] = str(admin_session_id)
            return build_redirect(request, "admin:index")
    return await render_form(request, templates, "sign_in.html", form)


async def _start_session(request: Request, credentials: Credentials) -> UUID | None:
    administrator = await service.verify_credentials(get_session_factory(request), credentials)
    if administrator is None:
        return None
    async with begin_transaction(request) as session:
        return await service.start_session(session, administrator)
