from typing import Literal

from fastapi import APIRouter

from sitewarden.dependencies import DatabaseSession
from sitewarden.health.checks import assert_database_migrated
from sitewarden.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthStatus(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health() -> HealthStatus:
    """Succeeds while the process serves requests."""
    return HealthStatus(status="ok")


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> HealthStatus:
    """Succeeds while the database is reachable and fully migrated."""
    await assert_database_migrated(session)
    return HealthStatus(status="ok")
