"""Starts, verifies, refreshes and revokes sign-in sessions."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller
from sitewarden.auth.models import AuthSession
from sitewarden.auth.schemas import TokenPair
from sitewarden.auth.tokens import decode_token, issue_tokens
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import fetch_row, match_any
from sitewarden.errors import AccountInactiveError, InvalidTokenError
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.users.models import User

SESSION_LIFETIME = timedelta(days=30)

SELECT_SESSION_USER = (
    select(User.id, User.role, User.active)
    .join(AuthSession)
    .where(
        AuthSession.id == bindparam("auth_session_id"), AuthSession.expires_at > bindparam("now")
    )
)


async def start_session(session: AsyncSession, settings: Settings, user_id: UUID) -> TokenPair:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return issue_tokens(settings, auth_session)


async def authenticate_caller(
    session: AsyncSession, settings: Settings, access_token: str
) -> Caller:
    claims = decode_token(settings, access_token, "access")
    return await _load_caller(session, claims.auth_session_id)


async def refresh_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair | None:
    """Rotates the tokens, or revokes the session and returns None if the token is superseded.

    The previous generation stays valid until the current one is used, because the response that
    carried the current one may have been lost.
    """
    claims = decode_token(settings, refresh_token, "refresh")
    auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        return None
    await _load_caller(session, auth_session.id)

    if claims.generation < auth_session.refresh_generation - 1:
        await _delete_sessions(session, AuthSession.id == auth_session.id)
        return None
    auth_session.refresh_generation = claims.generation + 1
    return issue_tokens(settings, auth_session)


async def revoke_session(session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    """Does nothing if `refresh_token` is invalid or its session has already ended."""
    try:
        claims = decode_token(settings, refresh_token, "refresh")
    except InvalidTokenError:
        return
    await _delete_sessions(session, AuthSession.id == claims.auth_session_id)


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await _delete_sessions(session, AuthSession.user_id == user_id)


async def filter_valid_session_ids(
    session: AsyncSession, auth_session_ids: Collection[UUID]
) -> set[UUID]:
    """Returns the `auth_session_ids` that have not ended and whose user is active."""
    if not auth_session_ids:
        return set()
    statement = (
        select(AuthSession.id)
        .join(User)
        .where(match_any(AuthSession.id, auth_session_ids))
        .where(AuthSession.expires_at > get_current_time(), User.active)
    )
    return set(await session.scalars(statement))


async def _load_caller(session: AsyncSession, auth_session_id: UUID) -> Caller:
    parameters = {"auth_session_id": auth_session_id, "now": get_current_time()}
    user = await fetch_row(session, SELECT_SESSION_USER, parameters)
    if user is None:
        raise InvalidTokenError("The session has ended.")
    if not user["active"]:
        raise AccountInactiveError
    return Caller(id=user["id"], role=user["role"], auth_session_id=auth_session_id)


async def _delete_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(condition).returning(AuthSession.user_id)
    user_ids = set(await session.scalars(statement))
    # Delivering any event to a user disconnects the sockets of their ended sessions.
    await publish_events(session, EventName.USER_UPDATED, list(user_ids))
