from sqladmin import BaseView, Flash, ModelValidationError, expose
from starlette.requests import Request
from starlette.responses import Response
from wtforms import Form, PasswordField

from sitewarden.admin import service
from sitewarden.admin.authentication import get_admin_session_id
from sitewarden.admin.schemas import MIN_PASSWORD_LENGTH, Credentials, NewCredentials
from sitewarden.admin.validation import collect_form_errors
from sitewarden.admin.web import begin_transaction, build_redirect, get_session_factory, render_form


class PasswordForm(Form):
    current_password = PasswordField(
        "Current password", render_kw={"autocomplete": "current-password"}
    )
    password = PasswordField(
        "New password",
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField("Repeat new password", render_kw={"autocomplete": "new-password"})


class AccountView(BaseView):
    @expose("/sign-out", methods=["POST"])
    async def end_session(self, request: Request) -> Response:
        async with begin_transaction(request) as session:
            await service.end_session(session, get_admin_session_id(request))
        request.session.clear()
        return build_redirect(request, "admin:login")

    @expose("/password", methods=["GET", "POST"])
    async def change_password(self, request: Request) -> Response:
        form = PasswordForm(await request.form())
        if request.method == "POST":
            with collect_form_errors(form):
                await _save_password(request, form)
                Flash.success(request, "Password changed. Sign in with the new one.")
                return build_redirect(request, "admin:login")
        return await render_form(request, self.templates, "password.html", form)


async def _save_password(request: Request, form: PasswordForm) -> None:
    email = request.state.administrator_email
    new_credentials = NewCredentials(email=email, password=form.password.data)
    if form.confirmation.data != new_credentials.password:
        raise ModelValidationError(confirmation="The two passwords differ.")

    current_password = form.current_password.data
    if not current_password or not await service.verify_credentials(
        get_session_factory(request), Credentials(email=email, password=current_password)
    ):
        raise ModelValidationError(current_password="This isn’t your current password.")

    async with begin_transaction(request) as session:
        await service.set_password(session, new_credentials)
