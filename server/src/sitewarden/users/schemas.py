import re
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sitewarden.pagination import PageQuery
from sitewarden.schemas import (
    ExternalId,
    RequestModel,
    RowModel,
    SearchText,
    ShortText,
    Text,
)
from sitewarden.users.models import Role

# Internal domains such as `.local` are valid here; characters that delimit addresses are not.
EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/^`{|}~-]+@[\w-]+(\.[\w-]+)+")


def normalize_email(email: str) -> str:
    if not EMAIL_PATTERN.fullmatch(email):
        raise PydanticCustomError("email", "Input should be an email address")
    return email.lower()


EmailAddress = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
PhoneNumber = Annotated[Text, Field(max_length=40)]


class UserItem(RequestModel):
    external_id: ExternalId
    email: EmailAddress
    display_name: ShortText
    role: Role
    trade: ShortText
    phone: PhoneNumber | None = None
    active: bool = True
    site_external_ids: list[ExternalId] = Field(default_factory=list)


class UserListQuery(PageQuery):
    search: SearchText = ""


@dataclass
class UserSummary(RowModel):
    """What any signed-in user may know about a colleague."""

    id: UUID
    display_name: str
    trade: str
    photo_url: str | None
