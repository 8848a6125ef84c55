from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller
from sitewarden.auth.models import AuthSession
from sitewarden.database import acquire_named_lock


async def set_push_token(session: AsyncSession, caller: Caller, token: str | None) -> None:
    """Moves `token` to the caller's sign-in from any other. None removes the caller's token."""
    if token is not None:
        # Concurrent registrations of one token would otherwise violate its unique constraint.
        await acquire_named_lock(session, f"push-token:{token}")
        await session.execute(
            update(AuthSession).where(AuthSession.push_token == token).values(push_token=None)
        )
    await session.execute(
        update(AuthSession).where(AuthSession.id == caller.auth_session_id).values(push_token=token)
    )
