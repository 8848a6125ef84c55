"""Presents the errors of schemas and services beside form fields."""

import math
import re
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqladmin import ModelValidationError
from wtforms import Form

from sitewarden.errors import InvalidFieldsError, RateLimitError

REQUIRED_MESSAGE = "This field is required."

SCHEMA_MESSAGES = {
    "float_parsing": "Must be a number, such as 12.5.",
    "int_parsing": "Must be a whole number.",
    "string_pattern_mismatch": "Contains a character that can’t be stored.",
}


@contextmanager
def convert_validation_errors() -> Iterator[None]:
    """Reraises validation errors as `ModelValidationError`, keyed by form field name."""
    try:
        yield
    except ValidationError as error:
        messages = {to_snake(str(item["loc"][0])): _describe_error(item) for item in error.errors()}
        raise ModelValidationError(**messages) from error
    except InvalidFieldsError as error:
        messages = {to_snake(item.field): _format_sentence(item.message) for item in error.errors}
        raise ModelValidationError(**messages) from error


@contextmanager
def collect_form_errors(form: Form) -> Iterator[None]:
    """Adds validation and rate limit errors to `form` instead of raising them."""
    try:
        with convert_validation_errors():
            yield
    except ModelValidationError as error:
        form.form_errors.extend(error.form_errors)
        for field_name, message in error.field_errors.items():
            form[field_name].errors = [message]
    except RateLimitError as error:
        minutes = math.ceil(error.retry_after.total_seconds() / 60)
        form.form_errors.append(f"Too many attempts. Try again in {minutes} min.")


def _describe_error(error: ErrorDetails) -> str:
    if error["input"] is None or not str(error["input"]).strip():
        return REQUIRED_MESSAGE
    return SCHEMA_MESSAGES.get(error["type"], _format_sentence(error["msg"]))


def _format_sentence(message: str) -> str:
    message = re.sub(r"^(Input|String) should", "Must", message)
    return f"{message[0].upper()}{message[1:]}."
