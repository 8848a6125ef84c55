from sqlalchemy import delete

from sitewarden.auth.codes import FAILURE_LIMIT
from sitewarden.auth.models import AuthSession, SignInChallenge
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import SessionFactory


async def delete_expired_sign_in_data(session_factory: SessionFactory, _: Settings) -> None:
    now = get_current_time()
    async with session_factory.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
        await session.execute(
            delete(SignInChallenge).where(SignInChallenge.last_used_at < now - FAILURE_LIMIT.window)
        )
