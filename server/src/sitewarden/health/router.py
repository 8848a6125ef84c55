from typing import Literal

from alembic.runtime.migration import MigrationContext
from fastapi import APIRouter

from sitewarden.dependencies import DatabaseSession
from sitewarden.errors import ServiceUnavailableError
from sitewarden.migrations.runner import get_head_revision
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
    connection = await session.connection()
    revision = await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
    if revision != get_head_revision():
        message = f"The database is at revision {revision}; expected {get_head_revision()}."
        raise ServiceUnavailableError(message)
    return HealthStatus(status="ok")
