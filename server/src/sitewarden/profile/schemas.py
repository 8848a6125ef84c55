from uuid import UUID

from sitewarden.access.table import Permission
from sitewarden.users.models import Role
from sitewarden.users.schemas import UserSummary


class Profile(UserSummary):
    email: str
    role: Role
    phone: str | None
    site_ids: list[UUID]
    share_location: bool
    active: bool
    permissions: list[Permission]
