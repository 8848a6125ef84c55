from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Message, Receive, Scope, Send

from sitewarden.error_handlers import build_error_response
from sitewarden.errors import ContentTooLargeError


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Replaces the plain-text 413 of the base class with a `{code, detail}` response."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _starts_plain_text_413(message):
                is_replaced = True
                error = ContentTooLargeError("Content-Length exceeds the limit of this endpoint.")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await super().__call__(scope, receive, send_or_replace)


def _starts_plain_text_413(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(scope=message)["Content-Type"].startswith("text/plain")
