"""Converts exceptions to `{code, detail}` responses."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from sitewarden.errors import (
    ContentTooLargeError,
    DomainError,
    FieldError,
    InvalidFieldsError,
    NotFoundError,
    ServiceUnavailableError,
)
from sitewarden.schemas import ResponseModel

logger = structlog.get_logger()

HTTP_ERROR_CODES = {
    404: NotFoundError.code,
    405: "method_not_allowed",
    413: ContentTooLargeError.code,
}


class ErrorResponse(ResponseModel):
    code: str
    detail: str
    errors: Sequence[FieldError] | None = None


def build_error_response(error: DomainError) -> Response:
    field_errors = error.errors if isinstance(error, InvalidFieldsError) else None
    body = ErrorResponse(code=error.code, detail=str(error), errors=field_errors)
    return _build_response(error.status, body, error.get_headers())


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        errors = [_build_field_error(item["loc"], item["msg"]) for item in error.errors()]
        return build_error_response(InvalidFieldsError(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, DomainError.code)
        body = ErrorResponse(code=code, detail=error.detail)
        return _build_response(error.status_code, body, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: exc.SQLAlchemyError) -> Response:
        logger.error("database_unavailable", reason=str(error))
        return build_error_response(ServiceUnavailableError("The database is unavailable."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        body = ErrorResponse(code="internal_error", detail="The request failed unexpectedly.")
        return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def _build_field_error(location: Sequence[str | int], message: str) -> FieldError:
    match location:
        case ("body", "items", int(index), str(field), *_):
            return FieldError(index, field, message)
        case (_, str(field), *_):
            return FieldError(None, field, message)
        case _:
            return FieldError(None, str(location[0]), message)


def _build_response(
    status: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(exclude_defaults=True)
    return Response(content, status, headers, "application/json")
