from dataclasses import dataclass
from datetime import datetime

from sitewarden.schemas import ResponseModel
from sitewarden.users.schemas import UserSummary


@dataclass
class PersonOnSite(UserSummary):
    """At least one of `clockedInAt` and `locatedAt` is set."""

    phone: str | None
    clocked_in_at: datetime | None
    located_at: datetime | None


class PresenceResponse(ResponseModel):
    """`crewCount` counts the site's active assigned users, plus anyone else in `items`."""

    items: list[PersonOnSite]
    crew_count: int
