"""Base classes and field types of request and response bodies."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, Self, TypeVar

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

Item = TypeVar("Item")

MAX_FIELD_COUNT = 50
MIN_FLOAT_MAGNITUDE = 1e-12


def flush_to_zero(value: float) -> float:
    """PostgreSQL raises an underflow error when it computes with a number too close to 0."""
    return 0.0 if abs(value) < MIN_FLOAT_MAGNITUDE else value


# Trimmed text without NUL, which PostgreSQL cannot store. Length limits count code points.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, Field(min_length=1, max_length=200)]
SearchText = Annotated[Text, Field(max_length=200)]
ExternalId = ShortText

# The bounds keep date arithmetic and time zone conversion from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


@dataclass
class RowModel:
    """A record in a response or live event. Each subclass must be a dataclass as well.

    Its values come from typed columns, so Pydantic serializes them without validating them first.
    """

    __pydantic_config__ = ResponseModel.model_config

    @classmethod
    def from_row(cls, row: dict[str, Any], **computed_values: object) -> Self:
        """Takes each field from `computed_values` or `row`, and ignores other columns."""
        values = row | computed_values
        return cls(*[values[name] for name in cls.__dataclass_fields__])


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", allow_inf_nan=False
    )

    @model_validator(mode="before")
    @classmethod
    def limit_field_count(cls, data: object) -> object:
        """Each unknown field gets an error of its own, and a body can hold 400,000 of them."""
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            message = "Input should have at most {max_count} fields"
            raise PydanticCustomError("field_count", message, {"max_count": MAX_FIELD_COUNT})
        return data


class QueryModel(RequestModel):
    """Query parameters; declare the handler's parameter as `Annotated[..., Query()]`."""

    model_config = ConfigDict(extra="ignore")


class ItemList(ResponseModel, Generic[Item]):
    items: list[Item]
