"""Browser protections. They wrap the back office only, so API requests do not pass through them."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.base import RequestResponseEndpoint
from starlette.middleware.sessions import SessionMiddleware
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

SAFE_METHODS = {"GET", "HEAD"}

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def reject_cross_origin_writes(
    request: Request, call_next: RequestResponseEndpoint
) -> Response:
    if request.method in SAFE_METHODS or _is_same_origin(request.headers):
        return await call_next(request)
    return PlainTextResponse(
        "The request did not come from a page of the back office.", HTTPStatus.FORBIDDEN
    )


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    is_static_file = "ETag" in response.headers
    response.headers["Cache-Control"] = "no-cache" if is_static_file else "no-store"
    return response


class SessionCookieMiddleware:
    """Keeps `request.session` in a signed cookie, which is `Secure` for a request over HTTPS."""

    def __init__(self, app: ASGIApp, secret_key: str, path: str) -> None:
        self._middlewares = {
            scheme: SessionMiddleware(
                app,
                secret_key,
                session_cookie="sitewarden_admin",
                max_age=None,
                path=path,
                https_only=scheme == "https",
            )
            for scheme in ("http", "https")
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        middleware = self._middlewares["http" if scope["scheme"] == "http" else "https"]
        await middleware(scope, receive, send)


def _is_same_origin(headers: Headers) -> bool:
    # No page can set either header. Browsers send the first only over HTTPS or to localhost.
    if "Sec-Fetch-Site" in headers:
        return headers["Sec-Fetch-Site"] == "same-origin"
    _, _, origin_host = headers.get("Origin", "").partition("://")
    return origin_host == headers.get("Host")
