from typing import Any

from sqladmin import Flash, expose
from sqlalchemy import func, select
from starlette.requests import Request
from starlette.responses import Response
from wtforms import BooleanField, EmailField, Form, StringField, widgets

from sitewarden.admin.fields import (
    EXTERNAL_ID_DESCRIPTION,
    ChoiceField,
    MultiplePickerField,
    OptionalField,
    list_enum_choices,
)
from sitewarden.admin.filters import ListFilter, build_choice_filter, build_enum_filter
from sitewarden.admin.formatting import CaptionedText, build_activity_badge
from sitewarden.admin.pickers import SITE_PICKER
from sitewarden.admin.views.base import FormValues, UpsertView
from sitewarden.admin.web import begin_transaction, build_redirect
from sitewarden.auth.codes import reset_sign_in_limits
from sitewarden.auth.models import AuthSession
from sitewarden.auth.sessions import revoke_user_sessions
from sitewarden.clock import get_current_time
from sitewarden.sites.models import Site
from sitewarden.users.models import Role, User
from sitewarden.users.schemas import UserItem
from sitewarden.users.service import upsert_users

MAX_NAMED_SITE_COUNT = 2


class UserForm(Form):
    display_name = StringField("Name")
    external_id = StringField("User ID", description=EXTERNAL_ID_DESCRIPTION)
    email = EmailField("Email", description="Sign-in codes go to this address.")
    phone = OptionalField("Phone (optional)", widget=widgets.TelInput())
    role = ChoiceField("Role", list_enum_choices(Role), default=Role.WORKER)
    trade = StringField("Trade")
    site_external_ids = MultiplePickerField(
        "Sites", SITE_PICKER, description="The app shows this person only these sites."
    )
    active = BooleanField(
        "Active",
        default=True,
        description="Turn off when someone leaves. Their access ends and their history stays.",
    )


def format_sites(user: User) -> str:
    if len(user.sites) > MAX_NAMED_SITE_COUNT:
        return f"{len(user.sites)} sites"
    return ", ".join(sorted(site.name for site in user.sites))


class UserView(UpsertView, model=User):
    icon = "users"
    description = "Everyone who may sign in to the app."
    empty_message = "Add a user, who can then sign in with a code sent by email."

    column_labels = {
        "display_name": "Name",
        "role": "Role",
        "sites": "Sites",
        "external_id": "User ID",
        "active": "Status",
    }
    column_formatters = {
        "display_name": lambda user, _: CaptionedText(user.display_name, user.email),
        "role": lambda user, _: CaptionedText(user.role.capitalize(), user.trade),
        "sites": lambda user, _: format_sites(user),
        "active": lambda user, _: build_activity_badge(user.active),
    }
    column_default_sort = "display_name"
    column_sortable_list = ["display_name", "role", "external_id", "active"]
    column_searchable_list = ["display_name", "email", "trade", "external_id"]
    search_label = "Name, email, trade or ID"
    column_filters = [
        ListFilter(
            "Site",
            "filters/picker.html",
            lambda external_id: User.sites.any(Site.external_id == external_id),
            picker=SITE_PICKER,
        ),
        build_enum_filter("Role", User.role, list_enum_choices(Role)),
        build_choice_filter("Status", {"Active": User.active.is_(True), "Inactive": ~User.active}),
    ]

    form = UserForm
    edit_template = "user_form.html"
    item_schema = UserItem
    upsert_items = upsert_users

    def get_derived_values(self, record: User) -> FormValues:
        return {"site_external_ids": [site.external_id for site in record.sites]}

    async def edit_context(self, request: Request) -> dict[str, Any]:
        user = await self.load_record(request)
        statement = select(func.count()).where(
            AuthSession.user_id == user.id, AuthSession.expires_at > get_current_time()
        )
        async with begin_transaction(request) as session:
            return {"session_count": await session.scalar(statement)}

    @expose("/{pk}/sign-out", methods=["POST"])
    async def revoke_sessions(self, request: Request) -> Response:
        user = await self.load_record(request)
        async with begin_transaction(request) as session:
            await revoke_user_sessions(session, user.id)
        return self._redirect_to_form(request, f"{user.display_name} is signed out everywhere.")

    @expose("/{pk}/reset-limits", methods=["POST"])
    async def reset_limits(self, request: Request) -> Response:
        user = await self.load_record(request)
        async with begin_transaction(request) as session:
            await reset_sign_in_limits(session, user.email)
        return self._redirect_to_form(request, f"{user.display_name} can ask for a new code now.")

    def _redirect_to_form(self, request: Request, message: str) -> Response:
        Flash.success(request, message)
        user_id = request.path_params["pk"]
        return build_redirect(request, "admin:edit", identity=self.identity, pk=user_id)
