"""The access table: which roles hold a permission, and which site feature it needs."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from sitewarden.errors import ForbiddenError
from sitewarden.sites.models import Feature
from sitewarden.users.models import Role


@dataclass(frozen=True, slots=True)
class Caller:
    """The active, signed-in user of a request, as read from the database."""

    id: UUID
    role: Role
    auth_session_id: UUID


class Permission(StrEnum):
    READ_SITE = auto()
    USE_UPDATES = auto()
    READ_OWN_TIMESHEET = auto()
    READ_LATEST_READINGS = auto()
    READ_EQUIPMENT = auto()
    DECIDE_HANDOVERS = auto()
    READ_DIARY = auto()
    READ_ENVIRONMENT = auto()
    READ_CREW_TIMESHEETS = auto()
    READ_STATISTICS = auto()
    READ_PRESENCE = auto()
    MANAGE_ALERTS = auto()
    MANAGE_INVENTORY = auto()


class AccessRule(NamedTuple):
    roles: tuple[Role, ...]
    feature: Feature | None = None


ALL_ROLES = tuple(Role)
SUPERVISORS = (Role.SUPERVISOR,)
STOREKEEPERS = (Role.STOREKEEPER,)

ACCESS_TABLE = {
    Permission.READ_SITE: AccessRule(ALL_ROLES),
    Permission.USE_UPDATES: AccessRule(ALL_ROLES, Feature.UPDATES),
    Permission.READ_OWN_TIMESHEET: AccessRule(ALL_ROLES, Feature.TIMESHEETS),
    Permission.READ_LATEST_READINGS: AccessRule(ALL_ROLES, Feature.ENVIRONMENT),
    Permission.READ_EQUIPMENT: AccessRule(STOREKEEPERS + SUPERVISORS, Feature.EQUIPMENT),
    Permission.DECIDE_HANDOVERS: AccessRule(STOREKEEPERS + SUPERVISORS),
    Permission.READ_DIARY: AccessRule(SUPERVISORS, Feature.DIARY),
    Permission.READ_ENVIRONMENT: AccessRule(SUPERVISORS, Feature.ENVIRONMENT),
    Permission.READ_CREW_TIMESHEETS: AccessRule(SUPERVISORS, Feature.TIMESHEETS),
    Permission.READ_STATISTICS: AccessRule(SUPERVISORS, Feature.STATS),
    Permission.READ_PRESENCE: AccessRule(SUPERVISORS),
    Permission.MANAGE_ALERTS: AccessRule(SUPERVISORS),
    Permission.MANAGE_INVENTORY: AccessRule(STOREKEEPERS),
}

# The permission that opens each feature's tab or screen.
FEATURE_PERMISSIONS = {
    Feature.UPDATES: Permission.USE_UPDATES,
    Feature.DIARY: Permission.READ_DIARY,
    Feature.ENVIRONMENT: Permission.READ_ENVIRONMENT,
    Feature.EQUIPMENT: Permission.READ_EQUIPMENT,
    Feature.TIMESHEETS: Permission.READ_OWN_TIMESHEET,
    Feature.STATS: Permission.READ_STATISTICS,
}


def has_permission(
    role: Role, permission: Permission, site_features: Collection[Feature] = ()
) -> bool:
    rule = ACCESS_TABLE[permission]
    return role in rule.roles and (rule.feature is None or rule.feature in site_features)


def assert_permission(
    role: Role, permission: Permission, site_features: Collection[Feature] = ()
) -> None:
    if not has_permission(role, permission, site_features):
        raise ForbiddenError(f"Permission '{permission}' is denied by role or site features.")


def list_role_permissions(role: Role) -> list[Permission]:
    return [permission for permission, rule in ACCESS_TABLE.items() if role in rule.roles]


def list_usable_features(role: Role, site_features: Collection[Feature]) -> list[Feature]:
    return [
        feature
        for feature, permission in FEATURE_PERMISSIONS.items()
        if has_permission(role, permission, site_features)
    ]
