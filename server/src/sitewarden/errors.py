"""Domain errors. Raising one rolls back the transaction and becomes a `{code, detail}` response."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import ClassVar


class DomainError(Exception):
    status: ClassVar[HTTPStatus] = HTTPStatus.BAD_REQUEST
    code: ClassVar[str] = "bad_request"

    def get_headers(self) -> dict[str, str]:
        return {}


class InvalidTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class AccountInactiveError(ForbiddenError):
    code = "account_inactive"

    def __init__(self) -> None:
        super().__init__("The account is inactive.")


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class ContentTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "content_too_large"


class InvalidInputError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


@dataclass(frozen=True)
class FieldError:
    """`index` is the item's position in a batch, and None outside one. `field` is in camelCase."""

    index: int | None
    field: str
    message: str

    def __str__(self) -> str:
        path = self.field if self.index is None else f"items[{self.index}].{self.field}"
        return f"{path}: {self.message}"


class InvalidFieldsError(InvalidInputError):
    def __init__(self, errors: Sequence[FieldError]) -> None:
        super().__init__("; ".join(map(str, errors)))
        self.errors = errors


class RateLimitError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after: timedelta) -> None:
        super().__init__(message)
        self.retry_after = retry_after

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(math.ceil(self.retry_after.total_seconds()))}


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
