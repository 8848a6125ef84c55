import re
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from sitewarden.access.table import Permission
from sitewarden.media.schemas import MediaPath
from sitewarden.notifications.schemas import PushToken
from sitewarden.schemas import RequestModel
from sitewarden.users.models import Role
from sitewarden.users.schemas import PhoneNumber, UserSummary

PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()./-]")
PHONE_DIGITS_PATTERN = re.compile(r"\+?[0-9]{5,17}")


def validate_phone(phone: str | None) -> str | None:
    """Returns `phone` with its separators, or None if it is empty."""
    if not phone:
        return None
    if not PHONE_DIGITS_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", phone)):
        raise PydanticCustomError("phone", "Input should be a phone number of 5 to 17 digits")
    return phone


@dataclass
class Profile(UserSummary):
    email: str
    role: Role
    phone: str | None
    site_ids: list[UUID]
    share_location: bool
    active: bool
    permissions: list[Permission]


class UpdateProfileRequest(RequestModel):
    """An omitted field keeps its value, and null removes it."""

    phone: Annotated[PhoneNumber | None, AfterValidator(validate_phone)] = None
    photo_path: MediaPath | None = None
    share_location: bool = False
    push_token: PushToken | None = None
