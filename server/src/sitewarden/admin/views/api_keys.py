from sqladmin import expose
from starlette.requests import Request
from starlette.responses import Response

from sitewarden.admin.formatting import CaptionedText, build_activity_badge, format_local_time
from sitewarden.admin.views.base import ListView
from sitewarden.admin.web import begin_transaction
from sitewarden.api_keys.models import ApiKey, ApiKeyScope
from sitewarden.api_keys.service import revoke_api_key

SCOPE_LABELS = {
    ApiKeyScope.BACK_OFFICE: CaptionedText("Back office", "The whole integration API"),
    ApiKeyScope.TELEMETRY: CaptionedText("Telemetry", "Readings and alerts only"),
}


class ApiKeyView(ListView, model=ApiKey):
    name = "API key"
    icon = "key"
    description = "The keys that other systems use for the integration API."
    empty_message = "Create one on the server with “sitewarden create-api-key”."

    list_template = "api_key_list.html"
    column_labels = {
        "name": "Name",
        "scope": "Scope",
        "created_at": "Created",
        "revoked_at": "Status",
    }
    column_formatters = {
        "scope": lambda key, _: SCOPE_LABELS[key.scope],
        "created_at": lambda key, _: format_local_time(key.created_at, "UTC"),
        "revoked_at": lambda key, _: build_activity_badge(key.revoked_at is None, "Revoked"),
    }
    column_default_sort = ("created_at", True)

    @expose("/{pk}/revoke", methods=["POST"])
    async def revoke_key(self, request: Request) -> Response:
        key = await self.load_record(request)
        async with begin_transaction(request) as session:
            await revoke_api_key(session, key.id)
        return self.redirect_to_list(request, "API key revoked.")
