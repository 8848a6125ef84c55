"""Administrators' accounts, passwords and sessions."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from pwdlib import PasswordHash
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.admin.models import Administrator, AdminSession, PasswordAttempts
from sitewarden.admin.schemas import Credentials, NewCredentials
from sitewarden.clock import get_current_time
from sitewarden.database import SessionFactory
from sitewarden.errors import ConflictError, NotFoundError
from sitewarden.rate_limits import RateLimit, lock_address_state

SESSION_LIFETIME = timedelta(hours=12)
ATTEMPT_LIMIT = RateLimit("attempts in 15 minutes", 5, timedelta(minutes=15))

PASSWORD_HASHER = PasswordHash.recommended()
# Each Argon2 call takes 64 MB and much CPU, so a burst of attempts must not run in parallel.
HASH_EXECUTOR = ThreadPoolExecutor(max_workers=1)


class AdministratorNotFoundError(NotFoundError):
    def __init__(self, email: str) -> None:
        super().__init__(f"Administrator {email} does not exist.")


async def create_administrator(session: AsyncSession, credentials: NewCredentials) -> None:
    statement = (
        insert(Administrator)
        .values(email=credentials.email, password_hash=await _hash_password(credentials.password))
        .on_conflict_do_nothing()
        .returning(Administrator.id)
    )
    if await session.scalar(statement) is None:
        raise ConflictError(f"Administrator {credentials.email} already exists.")


async def set_password(session: AsyncSession, credentials: NewCredentials) -> None:
    """Also ends the administrator's sessions and resets the attempt limit."""
    statement = (
        update(Administrator)
        .where(Administrator.email == credentials.email)
        .values(password_hash=await _hash_password(credentials.password))
        .returning(Administrator.id)
    )
    administrator_id = await session.scalar(statement)
    if administrator_id is None:
        raise AdministratorNotFoundError(credentials.email)
    await session.execute(
        delete(AdminSession).where(AdminSession.administrator_id == administrator_id)
    )
    await _reset_attempts(session, credentials.email)


async def delete_administrator(session: AsyncSession, email: str) -> None:
    statement = delete(Administrator).where(Administrator.email == email.lower())
    if await session.scalar(statement.returning(Administrator.id)) is None:
        raise AdministratorNotFoundError(email)


async def verify_credentials(
    session_factory: SessionFactory, credentials: Credentials
) -> Administrator | None:
    """Commits the attempt before hashing, so that no connection waits for `HASH_EXECUTOR`."""
    async with session_factory.begin() as session:
        await _record_attempt(session, credentials.email)
        administrator = await session.scalar(
            select(Administrator).where(Administrator.email == credentials.email)
        )
    if administrator is None:
        # Takes as long as a verification, so that the response time reveals no accounts.
        await _hash_password(credentials.password)
        return None
    is_valid = await asyncio.wrap_future(
        HASH_EXECUTOR.submit(
            PASSWORD_HASHER.verify, credentials.password, administrator.password_hash
        )
    )
    return administrator if is_valid else None


async def start_session(session: AsyncSession, administrator: Administrator) -> UUID | None:
    """Returns the session's id, or None if the password changed since it was verified."""
    statement = select(Administrator.id).filter_by(
        id=administrator.id, password_hash=administrator.password_hash
    )
    if await session.scalar(statement.with_for_update()) is None:
        return None
    await _reset_attempts(session, administrator.email)
    admin_session = AdminSession(
        administrator_id=administrator.id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(admin_session)
    await session.flush()
    return admin_session.id


async def find_session_email(session: AsyncSession, admin_session_id: UUID) -> str | None:
    """Returns the administrator's address, or None if the session has ended."""
    return await session.scalar(
        select(Administrator.email)
        .join(AdminSession)
        .where(AdminSession.id == admin_session_id, AdminSession.expires_at > get_current_time())
    )


async def end_session(session: AsyncSession, admin_session_id: UUID) -> None:
    await session.execute(delete(AdminSession).where(AdminSession.id == admin_session_id))


async def _hash_password(password: str) -> str:
    return await asyncio.wrap_future(HASH_EXECUTOR.submit(PASSWORD_HASHER.hash, password))


async def _record_attempt(session: AsyncSession, email: str) -> None:
    attempts = await lock_address_state(session, PasswordAttempts, email)
    attempts.attempt_times = ATTEMPT_LIMIT.add_event(attempts.attempt_times)


async def _reset_attempts(session: AsyncSession, email: str) -> None:
    await session.execute(delete(PasswordAttempts).where(PasswordAttempts.email == email))
