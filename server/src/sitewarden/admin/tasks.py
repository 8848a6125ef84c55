from sqlalchemy import delete

from sitewarden.admin.models import AdminSession, PasswordAttempts
from sitewarden.admin.service import ATTEMPT_LIMIT
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import SessionFactory


async def delete_expired_admin_data(session_factory: SessionFactory, _: Settings) -> None:
    now = get_current_time()
    is_outside_window = PasswordAttempts.last_used_at < now - ATTEMPT_LIMIT.window
    async with session_factory.begin() as session:
        await session.execute(delete(AdminSession).where(AdminSession.expires_at < now))
        await session.execute(delete(PasswordAttempts).where(is_outside_window))
